import { readdir } from 'node:fs/promises';
import { join, parse } from 'node:path';
import type { ImportedArtwork } from '@embroidery/engine/design';
import { checkFileSize } from '@embroidery/engine/formats';
import { readInput } from './read-input';
import { runJob } from './run-job';

/** The `.inf` of the same base name in any case, which holds an EXP's colours. */
async function readInfBeside(path: string): Promise<Uint8Array | undefined> {
  const { dir, name } = parse(path);
  const inf = (await readdir(dir || '.')).find((other) => other.toLowerCase() === `${name.toLowerCase()}.inf`);
  return inf ? readInput(join(dir, inf), checkFileSize) : undefined;
}

export async function readDesign(path: string): Promise<ImportedArtwork> {
  const bytes = await readInput(path, checkFileSize);
  return (await runJob('read', { bytes, fileName: path, inf: await readInfBeside(path) })).artwork;
}
