import { getDocumentAsync } from 'expo-document-picker';
import { ANY_TYPE, type PickedDocument } from './picked-document';

export async function pickDocuments({ multiple }: { multiple: boolean }): Promise<PickedDocument[]> {
  const { output } = await getDocumentAsync({ type: ANY_TYPE, multiple });
  return Array.from(output ?? [], (file) => ({
    name: file.name,
    sizeBytes: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  }));
}
