import { shareAsync } from 'expo-sharing';
import { disk, File } from '@/test/phone-disk';
import { listFolder, writeNewFile } from './files';
import { shareFile } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array(8);

beforeEach(() => {
  disk.reset();
  jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    disk.files.set(this.uri, bytes.slice(0, 4));
  });
});

test('a file that was silently cut short is not saved', async () => {
  await expect(writeNewFile('folder/file', BYTES)).rejects.toThrow('out of space');
  expect(await listFolder('folder')).not.toContain('file');
});

test('a machine file that was silently cut short is not shared', async () => {
  await expect(shareFile({ name: 'A.pes', bytes: BYTES })).rejects.toThrow('out of space');
  expect(shareAsync).not.toHaveBeenCalled();
});
