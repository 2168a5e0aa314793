import { copyHoles } from '../../design/copy-holes';
import { colourBlocks, type Pattern } from '../../design/pattern';
import type { SewOrder } from '../sewing';

/** The blocks that are sewn, in their spools. Each still opens with its own cut and stop. */
export function keptBlocks(stitches: Pattern, { parts, threads }: Pick<SewOrder, 'parts' | 'threads'>): Pattern {
  const kept = colourBlocks(stitches).filter((_, block) => parts[block].isSewn);
  const count = kept.reduce((sum, { start, end }) => sum + end - start, 0);
  const holes = { x: new Int32Array(count), y: new Int32Array(count), commands: new Uint8Array(count) };
  let at = 0;
  for (const block of kept) {
    copyHoles(stitches, block, holes, at);
    at += block.end - block.start;
  }
  return {
    ...holes,
    threads,
    blockThreads: parts.filter(({ isSewn }) => isSewn).map(({ threadIndex }) => threadIndex),
  };
}
