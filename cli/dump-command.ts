import { colourBlocks } from '@embroidery/engine/design';
import { Command } from 'commander';
import { entryOption, readDesign, type ReadOptions } from './read-design';

export const dumpCommand = new Command('dump')
  .description("prints a machine file's stitches as JSON, centred, in 0.1 mm with y down")
  .argument('<file>', 'a file in any of the seven formats, or a ZIP')
  .addOption(entryOption())
  .action(async (path: string, options: ReadOptions) => {
    const { stitches: pattern, notes } = await readDesign(path, options);
    const blocks = colourBlocks(pattern).map(({ thread, start, end }) => ({
      rgb: thread.isStandIn ? null : thread.rgb,
      points: Array.from(pattern.x.subarray(start, end), (x, hole) => [x, pattern.y[start + hole]]),
    }));
    console.log(JSON.stringify({ blocks }));
    for (const { message } of notes) console.error(`note: ${message}`);
  });
