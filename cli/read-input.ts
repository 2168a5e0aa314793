import { readFile, stat } from 'node:fs/promises';
import { fileError } from './file-error';

/** Reads a file that the user named. `checkSize` may refuse it before it is read. */
export async function readInput(path: string, checkSize?: (byteCount: number) => void): Promise<Uint8Array> {
  const refuse = (error: unknown): never => {
    throw fileError('read', path, error);
  };
  checkSize?.((await stat(path).catch(refuse)).size);
  return readFile(path).catch(refuse);
}
