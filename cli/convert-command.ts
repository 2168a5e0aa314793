import { artworkFromPattern, MAX_SCALE_PCT, MIN_SCALE_PCT } from '@embroidery/engine/model/artwork';
import { DEFAULT_FABRIC } from '@embroidery/engine/model/fabric';
import { placePattern } from '@embroidery/engine/placement/place-pattern';
import { stitchArtwork } from '@embroidery/engine/stitch-artwork';
import { Command } from 'commander';

import { numberBetween, outputOption } from './options';
import { runWithProgress } from './progress';
import { readDesign } from './read-design';
import { writeDesign } from './write-design';

interface ConvertOptions {
  output: string;
  scale: number;
  angle: number;
}

export const convertCommand = new Command('convert')
  .description('converts, resizes and turns a machine file')
  .argument('<file>', 'a file in any of the seven formats')
  .addOption(outputOption())
  .option('--scale <percent>', 'the new size', numberBetween(MIN_SCALE_PCT, MAX_SCALE_PCT), 100)
  .option('--angle <degrees>', 'a clockwise turn', numberBetween(-360, 360), 0)
  .action(async (path: string, { output, scale, angle }: ConvertOptions) => {
    const artwork = artworkFromPattern(await readDesign(path));
    const settings = { scalePct: scale, fabric: DEFAULT_FABRIC, droppedThreads: [] };
    const pattern = await runWithProgress(stitchArtwork(artwork, settings));
    await writeDesign(placePattern(pattern, { xMm: 0, yMm: 0, angleDeg: angle }), output);
  });
