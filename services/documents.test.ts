import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { disk } from '@/test/phone-disk';
import { pickDocuments } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);
const ORIGINAL = 'content://documents/document/rose';

test("a picked document is read, its copy removed, and the user's own file left alone", async () => {
  disk.files.set(ORIGINAL, BYTES);
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory = true }) => {
    const uri = copyToCacheDirectory ? 'file:///cache/DocumentPicker/1.pes' : ORIGINAL;
    // Android's Expo Go copies to a cache that the project may not read.
    if (Platform.OS === 'ios') disk.files.set(uri, BYTES);
    return { assets: [{ name: 'Rose.pes', uri, size: 3 }] };
  });
  const [document] = await pickDocuments({ multiple: false });
  expect([document.sizeBytes, await document.read()]).toEqual([3, BYTES]);
  expect([...disk.files.keys()]).toEqual([ORIGINAL]);
});
