import type { ImportedArtwork } from '../model/artwork';
import { copyHoles } from '../model/copy-holes';
import { colourBlocks, type Pattern } from '../model/pattern';

/** The import without the blocks of some threads. Each block that stays still opens with its own cut and stop. */
export function dropThreads({ stitches, threads }: ImportedArtwork, droppedThreads: number[]): Pattern {
  const kept = colourBlocks({ ...stitches, threads }).filter(
    ({ threadIndex }) => !droppedThreads.includes(threadIndex),
  );
  const count = kept.reduce((sum, { start, end }) => sum + end - start, 0);
  const holes = { x: new Int32Array(count), y: new Int32Array(count), commands: new Uint8Array(count) };
  let at = 0;
  for (const block of kept) {
    copyHoles(stitches, block, holes, at);
    at += block.end - block.start;
  }
  return { ...holes, threads, blockThreads: kept.map(({ threadIndex }) => threadIndex) };
}
