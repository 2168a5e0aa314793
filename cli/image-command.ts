import { rm } from 'node:fs/promises';
import {
  DEFAULT_SIZE_MM,
  MAX_SIZE_MM,
  MAX_THREAD_COUNT,
  MIN_SIZE_MM,
  MIN_THREAD_COUNT,
  STYLE_CHOICES,
  TONE_FAMILIES,
  type PictureRecipe,
  type StyleChoice,
  type ToneFamily,
} from '@embroidery/engine/design';
import { digitize, subject } from '@embroidery/engine/jobs';
import { Command, InvalidArgumentError, Option } from 'commander';
import { chartOption } from './chart-option';
import { sizeInsideEdgeMm } from './edge-size';
import { askModel } from './models';
import { clothOption, edgeOption, fabricOption, numberBetween, outputOption } from './options';
import { readPicture } from './read-picture';
import { runJob } from './run-job';
import { sewDesign, type SewOptions } from './sew-design';
import { writeMask } from './write-mask';

interface ImageOptions extends SewOptions {
  size: number;
  keepBackground?: boolean;
  style: StyleChoice;
  colours?: number;
  tones?: ToneFamily;
  flatter?: boolean;
  maskOut?: string;
}

function threadCountOf(text: string): number {
  const count = numberBetween(MIN_THREAD_COUNT, MAX_THREAD_COUNT)(text);
  if (!Number.isInteger(count)) throw new InvalidArgumentError('Give a whole number.');
  return count;
}

async function digitizeFile(path: string, options: ImageOptions): Promise<void> {
  const { colours: threadCount, style, tones: toneFamily, flatter: flatters, keepBackground, maskOut } = options;
  const sizeMm = sizeInsideEdgeMm(options);
  const recipe: PictureRecipe = {
    kind: 'picture',
    removeBackground: !keepBackground,
    style,
    sizeMm,
    threadCount,
    toneFamily,
    flatters,
  };
  const picture = await readPicture(path);
  const { artwork, cutOut } = await runJob(digitize({ picture, recipe }), askModel);
  if (maskOut) await writeMask((await runJob(subject({ picture, recipe, cutOut }), askModel)).picture, maskOut);
  await sewDesign(artwork, recipe, options).catch(async (error: unknown) => {
    if (maskOut) await rm(maskOut);
    throw error;
  });
}

export const imageCommand = new Command('image')
  .description('digitizes a photo, drawing or logo')
  .argument('<picture>', 'a JPEG, PNG, WebP, GIF, BMP or SVG file')
  .addOption(outputOption())
  .option('--size <mm>', 'the longest side of the stitches', numberBetween(MIN_SIZE_MM, MAX_SIZE_MM), DEFAULT_SIZE_MM)
  .option('--keep-background', 'stitch the background too')
  .addOption(new Option('--style <style>', 'what kind of picture it is').choices(STYLE_CHOICES).default('auto'))
  .option('--colours <count>', 'the most threads to use', threadCountOf)
  .addOption(new Option('--tones <family>', 'the spools of --style tones (default: sepia)').choices(TONE_FAMILIES))
  .option(
    '--flatter',
    "correct a photo's light, so that it is not dim, a white coat is white and a black one shows its features",
  )
  .addOption(fabricOption())
  .addOption(clothOption())
  .addOption(chartOption('the threads to sew from (default: brother)'))
  .addOption(edgeOption())
  .option('--mask-out <png>', 'also write the subject in white on black')
  .action(digitizeFile);
