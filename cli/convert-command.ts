import { MAX_SCALE_PCT, MIN_SCALE_PCT } from '@embroidery/engine/design';
import { Command } from 'commander';
import { chartOption } from './chart-option';
import { numberBetween, outputOption } from './options';
import { entryOption, readDesign, type ReadOptions } from './read-design';
import { sewDesign, type SewOptions } from './sew-design';

export const convertCommand = new Command('convert')
  .description('converts, resizes and turns a machine file')
  .argument('<file>', 'a file in any of the seven formats, or a ZIP')
  .addOption(entryOption())
  .addOption(outputOption())
  .option('--scale <percent>', 'the new size', numberBetween(MIN_SCALE_PCT, MAX_SCALE_PCT), 100)
  .option('--angle <degrees>', 'a clockwise turn', numberBetween(-360, 360), 0)
  .addOption(chartOption('change the colours to these threads'))
  .action(async (path: string, options: SewOptions & ReadOptions) =>
    sewDesign(await readDesign(path, options), { kind: 'file', matchesThreads: !!options.chart }, options),
  );
