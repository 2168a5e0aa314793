import { rename, rm, writeFile } from 'node:fs/promises';
import { parse } from 'node:path';
import type { Pattern } from '@embroidery/engine/design';
import { formatOfFileName, MACHINE_FORMATS, type MachineFormat } from '@embroidery/engine/formats';
import { write } from '@embroidery/engine/jobs';
import { InputError } from '@embroidery/engine/lib';
import { fileError } from './file-error';
import { runJob } from './run-job';

export function outputFormat(outputPath: string): MachineFormat {
  const format = formatOfFileName(outputPath);
  if (!format) throw new InputError(`The output's extension must be one of ${MACHINE_FORMATS.join(', ')}.`);
  return format;
}

/** Writes the design centred, with any companion files, and prints Export's warnings. A failure leaves no file behind. */
export async function writeDesign(pattern: Pattern, outputPath: string): Promise<void> {
  const { name, ext } = parse(outputPath);
  const { files, warnings, notes } = await runJob(write({ pattern, format: outputFormat(outputPath), name }));
  const paths = files.map(({ extension }, index) =>
    index === 0 ? outputPath : `${outputPath.slice(0, -ext.length)}.${extension}`,
  );
  // Drafts first, so that a full disk cannot cost the user a file of the same name.
  const written = paths.map((path) => `${path}.${process.pid}.part`);
  try {
    for (const [index, { bytes }] of files.entries()) await writeFile(written[index], bytes);
    for (let index = paths.length - 1; index >= 0; index--) {
      await rename(written[index], paths[index]);
      written[index] = paths[index];
    }
  } catch (error) {
    await Promise.allSettled(written.map((path) => rm(path)));
    throw fileError('write', outputPath, error);
  }
  for (const warning of warnings) console.error(`warning: ${warning}`);
  for (const note of notes) console.error(`note: ${note}`);
}
