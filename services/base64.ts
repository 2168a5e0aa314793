import { File, Paths } from 'expo-file-system';
import { newId } from './crypto';
import { writeWhole } from './write-whole';

// Base64 in JavaScript costs Hermes about 200 ms a megabyte. The file API does it natively, by way of a passing file.
async function throughFile<Result>(work: (file: File) => Promise<Result>): Promise<Result> {
  const file = new File(Paths.cache, `${newId()}.bridge`);
  file.create();
  try {
    return await work(file);
  } finally {
    file.delete();
  }
}

export function toBase64(bytes: Uint8Array): Promise<string> {
  return throughFile((file) => {
    writeWhole(file, bytes);
    return file.base64();
  });
}

export function fromBase64(text: string): Promise<Uint8Array> {
  return throughFile((file) => {
    file.write(text, { encoding: 'base64' });
    return file.bytes();
  });
}
