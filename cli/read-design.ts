import { readdir } from 'node:fs/promises';
import { join, parse } from 'node:path';
import type { ImportedArtwork } from '@embroidery/engine/design';
import { checkDownloadSize, checkFileSize, isZip } from '@embroidery/engine/formats';
import { read, unzip, type JobRequest } from '@embroidery/engine/jobs';
import { InputError } from '@embroidery/engine/lib';
import { Option } from 'commander';
import { readInput } from './read-input';
import { runJob } from './run-job';

/** The `.inf` of the same base name in any case, which holds an EXP's colours. */
async function readInfBeside(path: string): Promise<Uint8Array | undefined> {
  const { dir, name } = parse(path);
  const inf = (await readdir(dir || '.')).find((other) => other.toLowerCase() === `${name.toLowerCase()}.inf`);
  return inf ? readInput(join(dir, inf), checkFileSize) : undefined;
}

export interface ReadOptions {
  entry?: string;
}

export function entryOption(): Option {
  return new Option('--entry <path>', 'which design to take from a ZIP that holds several');
}

async function readZipped(bytes: Uint8Array, fileName: string, path?: string): Promise<JobRequest<'read'>> {
  const opened = await runJob(unzip({ bytes, fileName, path }));
  if (!('choices' in opened)) return opened;
  const paths = opened.choices.map((choice) => JSON.stringify(choice.path));
  throw new InputError(`This ZIP holds ${paths.length} designs. Name one with --entry: ${paths.join(', ')}`);
}

export async function readDesign(fileName: string, { entry }: ReadOptions): Promise<ImportedArtwork> {
  const bytes = await readInput(fileName, checkDownloadSize);
  if (entry !== undefined && !isZip(bytes)) throw new InputError('--entry is only for a ZIP.');
  const file = isZip(bytes)
    ? await readZipped(bytes, fileName, entry)
    : { bytes, fileName, inf: await readInfBeside(fileName) };
  return (await runJob(read(file))).artwork;
}
