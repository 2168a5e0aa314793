import { readFile, stat } from 'node:fs/promises';

import { InputError } from '@embroidery/engine/model/input-error';

/** Reads a file that the user named. `checkSize` may refuse it before it is read. */
export async function readInput(path: string, checkSize?: (byteCount: number) => void): Promise<Uint8Array> {
  const refuse = ({ code }: NodeJS.ErrnoException): never => {
    throw new InputError(`Could not read ${path} (${code}).`);
  };
  checkSize?.((await stat(path).catch(refuse)).size);
  return readFile(path).catch(refuse);
}
