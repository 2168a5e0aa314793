import { colourBlocks, type Pattern } from '../design/pattern';
import type { Thread } from '../design/thread';
import { labOfHex } from '../lib/colour/lab';
import type { Task } from '../lib/tasks/task';
import { matchSpools } from './match-spools';

/** A spool for each block of an opened file. Without spools to choose from, it keeps its own. */
export function* matchBlocks(stitches: Pattern, spools: Thread[] | undefined): Task<Thread[]> {
  const blocks = colourBlocks(stitches);
  if (!spools) return blocks.map(({ thread }) => thread);
  const shares = new Map<string, number>();
  for (const { thread, start, end } of blocks) {
    shares.set(thread.rgb, (shares.get(thread.rgb) ?? 0) + (end - start) / stitches.x.length);
  }
  const colours = [...shares]
    .map(([rgb, share]) => ({ rgb, lab: labOfHex(rgb), share, evenShare: share, isFlat: true }))
    .sort((one, other) => other.share - one.share);
  const matched = yield* matchSpools(colours, spools);
  return blocks.map(({ thread }) => matched[colours.findIndex(({ rgb }) => rgb === thread.rgb)]);
}
