import { copyHoles } from '../../design/copy-holes';
import {
  colourBlocks,
  Command,
  patternBounds,
  UNITS_PER_MM,
  type ColourBlock,
  type Pattern,
} from '../../design/pattern';
import type { SewOrder } from '../sewing';

/** An appliqué's placement line goes once or twice round a piece, and the next block goes round it again. */
const PLACEMENT_LINE = { leastSideMm: 10, mostRounds: 3, slackMm: 3 };

function isPlacementLine(stitches: Pattern, block: ColourBlock, next: ColourBlock): boolean {
  const [own, other] = [block, next].map(({ start, end }) => patternBounds(stitches, start, end));
  const [width, height] = [own.maxX - own.minX, own.maxY - own.minY];
  const sides = ['minX', 'minY', 'maxX', 'maxY'] as const;
  if (Math.min(width, height) < PLACEMENT_LINE.leastSideMm * UNITS_PER_MM) return false;
  if (sides.some((side) => Math.abs(own[side] - other[side]) > PLACEMENT_LINE.slackMm * UNITS_PER_MM)) return false;
  const { x, y } = stitches;
  let length = 0;
  for (let i = block.start + 1; i < block.end; i++) length += Math.hypot(x[i] - x[i - 1], y[i] - y[i - 1]);
  return length <= PLACEMENT_LINE.mostRounds * 2 * (width + height);
}

/** Whether the file stops between two blocks for the sewer's hands, and not just for another colour. */
function hasStopBetween(stitches: Pattern, one: ColourBlock, next: ColourBlock): boolean {
  if (one.thread.appliqueStep || next.thread.appliqueStep) return true;
  return (one.end === next.start && one.threadIndex === next.threadIndex) || isPlacementLine(stitches, one, next);
}

/** The blocks that are sewn, in their spools. Neighbours of one spool become one block, unless the file stops there. */
export function keptBlocks(stitches: Pattern, { parts, threads }: Pick<SewOrder, 'parts' | 'threads'>): Pattern {
  const kept = colourBlocks(stitches).flatMap((block, index) =>
    parts[index].isSewn ? [{ block, spool: parts[index].threadIndex }] : [],
  );
  const count = kept.reduce((sum, { block }) => sum + block.end - block.start, 0);
  const holes = { x: new Int32Array(count), y: new Int32Array(count), commands: new Uint8Array(count) };
  const blockThreads: number[] = [];
  let at = 0;
  kept.forEach(({ block, spool }, index) => {
    const before = kept[index - 1];
    copyHoles(stitches, block, holes, at);
    if (before?.spool === spool && !hasStopBetween(stitches, before.block, block)) holes.commands[at] = Command.Trim;
    else blockThreads.push(spool);
    at += block.end - block.start;
  });
  return { ...holes, threads, blockThreads };
}
