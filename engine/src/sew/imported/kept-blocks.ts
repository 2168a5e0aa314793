import { copyHoles } from '../../design/copy-holes';
import { filePieces, type FilePiece } from '../../design/file-pieces';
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

interface KeptBlock {
  block: ColourBlock;
  spool: number;
  pieces: FilePiece[];
}

/** A block whose pieces were given different spools becomes one block for each. */
function blocksBySpool(stitches: Pattern, parts: SewOrder['parts']): KeptBlock[] {
  const blocks = colourBlocks(stitches);
  const kept = new Map<string, KeptBlock>();
  filePieces(stitches).forEach((piece, index) => {
    const { isSewn, threadIndex: spool } = parts[index];
    if (!isSewn) return;
    const key = `${piece.block} ${spool}`;
    if (!kept.has(key)) kept.set(key, { block: blocks[piece.block], spool, pieces: [] });
    kept.get(key)!.pieces.push(piece);
  });
  return [...kept.values()];
}

/** The pieces that are sewn, in their spools. Neighbours of one spool become one block, unless the file stops there. */
export function keptBlocks(stitches: Pattern, { parts, threads }: Pick<SewOrder, 'parts' | 'threads'>): Pattern {
  const kept = blocksBySpool(stitches, parts);
  const count = kept.flatMap(({ pieces }) => pieces).reduce((sum, { start, end }) => sum + end - start, 0);
  const holes = { x: new Int32Array(count), y: new Int32Array(count), commands: new Uint8Array(count) };
  const blockThreads: number[] = [];
  let at = 0;
  kept.forEach(({ block, spool, pieces }, index) => {
    const before = kept[index - 1];
    const continues = before?.spool === spool && !hasStopBetween(stitches, before.block, block);
    if (!continues) blockThreads.push(spool);
    pieces.forEach((piece, place) => {
      copyHoles(stitches, piece, holes, at);
      if (place === 0 && !continues) holes.commands[at] = Command.ColourChange;
      else if (pieces[place - 1]?.end !== piece.start) holes.commands[at] = Command.Trim;
      at += piece.end - piece.start;
    });
  });
  return { ...holes, threads, blockThreads };
}
