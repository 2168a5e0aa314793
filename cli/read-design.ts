import { readdir, readFile, stat } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { checkFileSize, decodePattern } from '@embroidery/engine/formats/decode';
import type { Pattern } from '@embroidery/engine/model/pattern';

import { runWithProgress } from './progress';

async function readWithinLimit(path: string): Promise<Uint8Array> {
  checkFileSize((await stat(path)).size);
  return readFile(path);
}

/** The `.inf` of the same base name in any case, which holds an EXP's colours. */
async function readInfBeside(path: string): Promise<Uint8Array | undefined> {
  const { dir, name } = parse(path);
  const inf = (await readdir(dir || '.')).find((other) => other.toLowerCase() === `${name.toLowerCase()}.inf`);
  return inf ? readWithinLimit(join(dir, inf)) : undefined;
}

export async function readDesign(path: string): Promise<Pattern> {
  const bytes = await readWithinLimit(path);
  return runWithProgress(decodePattern(bytes, { fileName: path, inf: await readInfBeside(path) }));
}
