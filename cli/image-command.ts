import { rm } from 'node:fs/promises';

import { cutOut, STYLE_CHOICES, type StyleChoice } from '@embroidery/engine/cutout/cut-out';
import { makeSubject } from '@embroidery/engine/cutout/subject';
import { subjectNotes } from '@embroidery/engine/cutout/subject-notes';
import { digitizePicture } from '@embroidery/engine/digitize-picture';
import type { Fabric } from '@embroidery/engine/model/fabric';
import {
  DEFAULT_SIZE_MM,
  MAX_SIZE_MM,
  MAX_THREAD_COUNT,
  MIN_SIZE_MM,
  MIN_THREAD_COUNT,
} from '@embroidery/engine/picture/digitize-limits';
import { stitchArtwork } from '@embroidery/engine/stitch-artwork';
import { DEFAULT_CHART_ID, THREAD_CHARTS } from '@embroidery/engine/threads/charts';
import { Command, InvalidArgumentError, Option } from 'commander';

import { cutoutModel } from './cutout-model';
import { fabricOption, numberBetween, outputOption } from './options';
import { runWithProgress } from './progress';
import { readPicture } from './read-picture';
import { writeDesign } from './write-design';
import { writeMask } from './write-mask';

interface ImageOptions {
  output: string;
  size: number;
  keepBackground?: boolean;
  style: StyleChoice;
  colours?: number;
  fabric: Fabric;
  maskOut?: string;
}

const PLAIN_CUT_NOTE = 'The cut-out model could not run, so the background was removed more roughly.';

function threadCountOf(text: string): number {
  const count = numberBetween(MIN_THREAD_COUNT, MAX_THREAD_COUNT)(text);
  if (!Number.isInteger(count)) throw new InvalidArgumentError('Give a whole number.');
  return count;
}

async function digitizeFile(path: string, options: ImageOptions): Promise<void> {
  const { output, size: sizeMm, colours: threadCount, fabric, maskOut } = options;
  const run = runWithProgress;
  const source = await readPicture(path);
  const removeBackground = !options.keepBackground;
  const cut = await cutOut(source, { style: options.style, removeBackground, model: cutoutModel, run });
  const subject = await run(makeSubject(source, cut));
  const chart = THREAD_CHARTS[DEFAULT_CHART_ID];
  const artwork = await run(digitizePicture(subject, { style: cut.style, sizeMm, fabric, chart, threadCount }));
  const pattern = await run(stitchArtwork(artwork, { scalePct: 100, fabric, droppedThreads: [] }));

  if (maskOut) await writeMask(cut.picture, maskOut);
  await writeDesign(pattern, output).catch(async (error: unknown) => {
    if (maskOut) await rm(maskOut);
    throw error;
  });
  const notes = [...(cut.method === 'plain' ? [PLAIN_CUT_NOTE] : []), ...subjectNotes(subject, sizeMm)];
  for (const note of notes) console.error(`note: ${note}`);
}

export const imageCommand = new Command('image')
  .description('digitizes a photo, drawing or logo')
  .argument('<picture>', 'a JPEG, PNG, WebP, GIF or BMP file')
  .addOption(outputOption())
  .option('--size <mm>', 'the longest side of the stitches', numberBetween(MIN_SIZE_MM, MAX_SIZE_MM), DEFAULT_SIZE_MM)
  .option('--keep-background', 'stitch the background too')
  .addOption(new Option('--style <style>', 'what kind of picture it is').choices(STYLE_CHOICES).default('auto'))
  .option('--colours <count>', 'the most threads to use', threadCountOf)
  .addOption(fabricOption())
  .option('--mask-out <png>', 'also write the subject in white on black')
  .action(digitizeFile);
