import type { ColourBlock } from '../../design/pattern';
import { spoolIndices } from '../../design/same-spool';
import type { Thread } from '../../design/thread';
import { rankSpools } from '../../spools/rank-spools';

/** In CIEDE2000: how much further off a thread's entry may be for the sake of having that entry to itself. */
const WORTH_OF_OWN_ENTRY = 6;

/**
 * A palette index for each block, counted from 1. A machine may sew on without stopping between two blocks of one
 * index, so neighbours differ, unless they are the same thread and `repeatMeansPause` holds for the format.
 */
export function paletteIndices(blocks: ColourBlock[], palette: Thread[], repeatMeansPause: boolean): number[] {
  const { threads, indices: threadOfBlock } = spoolIndices(blocks.map(({ thread }) => thread));
  const rankings = threads.map((thread) => rankSpools(thread, palette));
  const neighbours = threads.map(() => new Set<number>());
  threadOfBlock.slice(1).forEach((thread, before) => {
    neighbours[thread].add(threadOfBlock[before]);
    neighbours[threadOfBlock[before]].add(thread);
  });

  // Where two threads want one entry, the closer keeps it.
  const entries: number[] = [];
  for (const thread of [...threads.keys()].sort((one, other) => rankings[one][0].cost - rankings[other][0].cost)) {
    const beside = [...neighbours[thread]].map((other) => entries[other]);
    const open = rankings[thread].filter(({ index }) => !beside.includes(index));
    const best = open[0] ?? rankings[thread][0];
    const own = open.find(({ index, cost }) => cost <= best.cost + WORTH_OF_OWN_ENTRY && !entries.includes(index));
    entries[thread] = (own ?? best).index;
  }

  let previous = -1;
  return threadOfBlock.map((thread, block) => {
    if (repeatMeansPause && thread === threadOfBlock[block - 1]) return previous + 1;
    const barred = [previous, entries[threadOfBlock[block + 1]]];
    previous =
      entries[thread] === previous
        ? rankings[thread].find(({ index }) => !barred.includes(index))!.index
        : entries[thread];
    return previous + 1;
  });
}
