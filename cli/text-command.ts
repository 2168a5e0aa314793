import { createRequire } from 'node:module';
import {
  ALIGNMENTS,
  DEFAULT_CAP_HEIGHT_MM,
  MAX_ARC_DEG,
  MAX_CAP_HEIGHT_MM,
  MAX_LINE_SPACING_PCT,
  MAX_SPACING_PCT,
  MIN_CAP_HEIGHT_MM,
  MIN_LINE_SPACING_PCT,
  MIN_SPACING_PCT,
  type Alignment,
  type TextRecipe,
} from '@embroidery/engine/design';
import { digitizeText } from '@embroidery/engine/jobs';
import { checkFontSize } from '@embroidery/engine/text';
import { Command, Option } from 'commander';
import { clothOption, edgeOption, fabricOption, numberBetween, outputOption } from './options';
import { readInput } from './read-input';
import { runJob } from './run-job';
import { sewDesign, type SewOptions } from './sew-design';

const DEFAULT_FONT = '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf';

interface TextOptions extends SewOptions {
  font?: string;
  weight?: string;
  size: number;
  arc?: number;
  monogram?: boolean;
  frame?: 'ring' | 'diamond';
  align?: Alignment;
  spacing?: number;
  lineSpacing?: number;
}

function recipeOf(text: string, fontId: string, options: TextOptions): TextRecipe {
  return {
    kind: 'text',
    text,
    fontId,
    fontWeight: options.weight,
    capHeightMm: options.size,
    arcDeg: options.arc,
    monogram: options.frame ?? (options.monogram ? 'plain' : undefined),
    align: options.align,
    spacingPct: options.spacing,
    lineSpacingPct: options.lineSpacing,
  };
}

async function sewText(text: string, options: TextOptions): Promise<void> {
  const fontPath = options.font ?? createRequire(import.meta.url).resolve(DEFAULT_FONT);
  const recipe = recipeOf(text, fontPath, options);
  const artwork = await runJob(digitizeText({ font: await readInput(fontPath, checkFontSize), recipe }));
  await sewDesign(artwork, recipe, options);
}

export const textCommand = new Command('text')
  .description('sets text as satin lettering, in black')
  .argument('<text>', 'up to 60 characters; line breaks are kept')
  .addOption(outputOption())
  .option('--font <file>', 'a .ttf or .otf file (default: Montserrat Bold)')
  .option('--weight <name>', "one of a variable font's named weights, such as Bold")
  .option(
    '--size <mm>',
    'the height of a capital',
    numberBetween(MIN_CAP_HEIGHT_MM, MAX_CAP_HEIGHT_MM),
    DEFAULT_CAP_HEIGHT_MM,
  )
  .option(
    '--arc <degrees>',
    'the angle that the line spans: positive arches, negative smiles',
    numberBetween(-MAX_ARC_DEG, MAX_ARC_DEG),
  )
  .addOption(new Option('--monogram', 'up to three letters, the middle one large').conflicts('arc'))
  .addOption(new Option('--frame <frame>', 'a monogram in this frame').choices(['ring', 'diamond']).conflicts('arc'))
  .addOption(new Option('--align <side>', 'how lines are aligned (default: centre)').choices(ALIGNMENTS))
  .option(
    '--spacing <percent>',
    "added between letters, as a percentage of a capital's height (default: 0)",
    numberBetween(MIN_SPACING_PCT, MAX_SPACING_PCT),
  )
  .option(
    '--line-spacing <percent>',
    'the distance between lines (default: 100)',
    numberBetween(MIN_LINE_SPACING_PCT, MAX_LINE_SPACING_PCT),
  )
  .addOption(fabricOption())
  .addOption(clothOption())
  .addOption(edgeOption())
  .action(sewText);
