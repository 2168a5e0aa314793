import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The bytes of a file that ships with the app. */
export async function readAsset(assetId: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
