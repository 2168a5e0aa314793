import { createRequire } from 'node:module';
import {
  DEFAULT_CAP_HEIGHT_MM,
  MAX_CAP_HEIGHT_MM,
  MIN_CAP_HEIGHT_MM,
  type TextRecipe,
} from '@embroidery/engine/design';
import { checkFontSize } from '@embroidery/engine/text';
import { Command } from 'commander';
import { edgeOption, fabricOption, numberBetween, outputOption } from './options';
import { readInput } from './read-input';
import { runJob } from './run-job';
import { sewDesign, type SewOptions } from './sew-design';

const DEFAULT_FONT = '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf';

interface TextOptions extends SewOptions {
  font?: string;
  size: number;
}

async function digitizeText(text: string, options: TextOptions): Promise<void> {
  const fontPath = options.font ?? createRequire(import.meta.url).resolve(DEFAULT_FONT);
  const recipe: TextRecipe = { kind: 'text', text, fontId: fontPath, capHeightMm: options.size };
  const { artwork } = await runJob('digitize', { font: await readInput(fontPath, checkFontSize), recipe });
  await sewDesign(artwork, recipe, options);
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
  .addOption(edgeOption())
  .action(digitizeText);
