import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest, getRandomBytes } from 'expo-crypto';
import { customRandom } from 'nanoid';

// Lower case only, because an id names a folder and some file systems ignore case.
const ID_ALPHABET = '0123456789abcdefghijklmnopqrstuvwxyz';

// nanoid's default needs a global `crypto`, which phones lack.
export const newId: () => string = customRandom(ID_ALPHABET, 16, getRandomBytes);

export async function sha256Hex(bytes: Uint8Array): Promise<string> {
  return bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)));
}
