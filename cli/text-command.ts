import { createRequire } from 'node:module';

import {
  DEFAULT_CAP_HEIGHT_MM,
  MAX_CAP_HEIGHT_MM,
  MIN_CAP_HEIGHT_MM,
  smallLetterWarning,
} from '@embroidery/engine/lettering/letter-size';
import { checkFontSize, openFont } from '@embroidery/engine/lettering/open-font';
import { setText } from '@embroidery/engine/lettering/set-text';
import type { Fabric } from '@embroidery/engine/model/fabric';
import { stitchArtwork } from '@embroidery/engine/stitch-artwork';
import { DEFAULT_CHART_ID, THREAD_CHARTS } from '@embroidery/engine/threads/charts';
import { Command } from 'commander';

import { fabricOption, numberBetween, outputOption } from './options';
import { runWithProgress } from './progress';
import { readInput } from './read-input';
import { writeDesign } from './write-design';

const DEFAULT_FONT = '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf';

interface TextOptions {
  output: string;
  font?: string;
  size: number;
  fabric: Fabric;
}

async function digitizeText(
  text: string,
  { output, font: fontPath, size: capHeightMm, fabric }: TextOptions,
): Promise<void> {
  const font = openFont(
    await readInput(fontPath ?? createRequire(import.meta.url).resolve(DEFAULT_FONT), checkFontSize),
  );
  const thread = THREAD_CHARTS[DEFAULT_CHART_ID].threads.find(({ name }) => name === 'Black')!;
  const artwork = await runWithProgress(setText(text, font, { capHeightMm, thread }));
  await writeDesign(
    await runWithProgress(stitchArtwork(artwork, { scalePct: 100, fabric, droppedThreads: [] })),
    output,
  );
  const warning = smallLetterWarning(capHeightMm, fabric);
  if (warning) console.error(`note: ${warning}`);
}

export const textCommand = new Command('text')
  .description('sets text as satin lettering, in black')
  .argument('<text>', 'up to 60 characters; line breaks are kept')
  .addOption(outputOption())
  .option('--font <file>', 'a .ttf or .otf file (default: Montserrat Bold)')
  .option(
    '--size <mm>',
    'the height of a capital',
    numberBetween(MIN_CAP_HEIGHT_MM, MAX_CAP_HEIGHT_MM),
    DEFAULT_CAP_HEIGHT_MM,
  )
  .addOption(fabricOption())
  .action(digitizeText);
