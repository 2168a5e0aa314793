import { readdir } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { checkFileSize, decodePattern } from '@embroidery/engine/formats/decode';
import type { Pattern } from '@embroidery/engine/model/pattern';

import { runWithProgress } from './progress';
import { readInput } from './read-input';

/** The `.inf` of the same base name in any case, which holds an EXP's colours. */
async function readInfBeside(path: string): Promise<Uint8Array | undefined> {
  const { dir, name } = parse(path);
  const inf = (await readdir(dir || '.')).find((other) => other.toLowerCase() === `${name.toLowerCase()}.inf`);
  return inf ? readInput(join(dir, inf), checkFileSize) : undefined;
}

export async function readDesign(path: string): Promise<Pattern> {
  const bytes = await readInput(path, checkFileSize);
  return runWithProgress(decodePattern(bytes, { fileName: path, inf: await readInfBeside(path) }));
}
