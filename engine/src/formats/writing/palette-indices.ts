import type { ColourBlock } from '../../design/pattern';
import type { Thread } from '../../design/thread';
import { rankEntries } from '../palette-match';

/** How much further off in colour a thread's entry may be for the sake of having that entry to itself. */
const WORTH_OF_OWN_ENTRY = 6;

/** Each thread's entries, best first. Where two threads want one entry, the closer keeps it. */
function entriesByThread(blocks: ColourBlock[], palette: Thread[]): Map<number, number[]> {
  const rankings = [...new Map(blocks.map(({ threadIndex, thread }) => [threadIndex, thread]))]
    .map(([threadIndex, thread]) => ({ threadIndex, matches: rankEntries(thread, palette) }))
    .sort(
      (first, second) =>
        first.matches[0].distance - second.matches[0].distance || first.threadIndex - second.threadIndex,
    );
  const taken = new Set<number>();
  const entries = new Map<number, number[]>();
  for (const { threadIndex, matches } of rankings) {
    const limit = matches[0].distance + WORTH_OF_OWN_ENTRY;
    const best = matches.find(({ index, distance }) => distance <= limit && !taken.has(index)) ?? matches[0];
    taken.add(best.index);
    entries.set(
      threadIndex,
      [best, ...matches].map(({ index }) => index),
    );
  }
  return entries;
}

/**
 * A palette index for each block. A machine may sew on without stopping between two blocks of one index, so
 * neighbours differ, unless they are the same thread and `repeatMeansPause` holds for the format.
 */
export function paletteIndices(blocks: ColourBlock[], palette: Thread[], repeatMeansPause: boolean): number[] {
  const entries = entriesByThread(blocks, palette);
  let previous = 0;
  return blocks.map(({ threadIndex }, at) => {
    const isPause = repeatMeansPause && threadIndex === blocks[at - 1]?.threadIndex;
    if (!isPause) previous = entries.get(threadIndex)!.find((index) => index !== previous)!;
    return previous;
  });
}
