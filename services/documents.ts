import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { ANY_TYPE, type PickedDocument } from './picked-document';

// Android's Expo Go copies into a cache that the project may not read, so there the user's own file is read in place.
const IS_COPIED = Platform.OS === 'ios';

/** Opens the system's document picker. Empty if the user backs out. */
export async function pickDocuments({ multiple }: { multiple: boolean }): Promise<PickedDocument[]> {
  const { assets } = await getDocumentAsync({ type: ANY_TYPE, multiple, copyToCacheDirectory: IS_COPIED });
  return (assets ?? []).map(({ name, uri, size }) => {
    const file = new File(uri);
    return { name, sizeBytes: size ?? file.size, read: () => file.bytes().finally(() => IS_COPIED && file.delete()) };
  });
}
