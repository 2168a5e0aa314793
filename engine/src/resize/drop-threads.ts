import type { ImportedArtwork } from '../model/artwork';
import { colourBlocks, type Pattern } from '../model/pattern';

/** The import without the blocks of some threads. Each block that stays still opens with its own cut and stop. */
export function dropThreads({ stitches, threads }: ImportedArtwork, droppedThreads: number[]): Pattern {
  const kept = colourBlocks({ ...stitches, threads }).filter(
    ({ threadIndex }) => !droppedThreads.includes(threadIndex),
  );
  const count = kept.reduce((sum, { start, end }) => sum + end - start, 0);
  const holes = { x: new Int32Array(count), y: new Int32Array(count), commands: new Uint8Array(count) };
  let at = 0;
  for (const { start, end } of kept) {
    for (const field of ['x', 'y', 'commands'] as const) holes[field].set(stitches[field].subarray(start, end), at);
    at += end - start;
  }
  return { ...holes, threads, blockThreads: kept.map(({ threadIndex }) => threadIndex) };
}
