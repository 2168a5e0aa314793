import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ANY_TYPE, type PickedDocument } from './picked-document';

/** Opens the system's document picker. Empty if the user backs out. */
export async function pickDocuments({ multiple }: { multiple: boolean }): Promise<PickedDocument[]> {
  const { assets } = await getDocumentAsync({ type: ANY_TYPE, multiple });
  return (assets ?? []).map(({ name, uri }) => {
    const copy = new File(uri);
    return { name, sizeBytes: copy.size, read: () => copy.bytes().finally(() => copy.delete()) };
  });
}
