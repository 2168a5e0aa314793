import { colourBlocks, type Pattern } from '../design/pattern';
import { spoolIndices } from '../design/same-spool';
import type { Thread } from '../design/thread';
import type { Task } from '../lib/tasks/task';
import { matchSpools } from './match-spools';

/** A spool for each block of an opened file. Without spools to choose from it keeps its own, as appliqué steps do. */
export function* matchBlocks(stitches: Pattern, spools: Thread[] | undefined): Task<Thread[]> {
  const blocks = colourBlocks(stitches);
  if (!spools) return blocks.map(({ thread }) => thread);
  const { threads, indices } = spoolIndices(blocks.map(({ thread }) => thread));
  const colours = threads.map((thread) => ({ ...thread, share: 0 }));
  blocks.forEach(({ start, end }, block) => (colours[indices[block]].share += (end - start) / stitches.x.length));
  const wanted = colours.filter(({ appliqueStep }) => !appliqueStep).sort((one, other) => other.share - one.share);
  const matched = yield* matchSpools(wanted, spools);
  return indices.map((index) => matched[wanted.indexOf(colours[index])] ?? threads[index]);
}
