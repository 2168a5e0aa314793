import { boundsOverlap, joinBounds, type Bounds } from '../lib/geometry/bounds';
import { Command, patternBounds, type Pattern } from './pattern';

/** Runs of thread that follow each other in one colour block and lie together, such as a letter or a leaf. */
export interface FilePiece {
  block: number;
  /** Its holes are `start` up to, but not including, `end`. */
  start: number;
  end: number;
  bounds: Bounds;
}

const found = new WeakMap<Pattern, FilePiece[]>();

function findPieces(stitches: Pattern): FilePiece[] {
  const { commands } = stitches;
  const pieces: FilePiece[] = [];
  let block = -1;
  for (let start = 0, end = 1; start < commands.length; start = end++) {
    while (commands[end] === Command.Stitch) end++;
    if (commands[start] === Command.ColourChange) block++;
    const bounds = patternBounds(stitches, start, end);
    const last = pieces[pieces.length - 1];
    if (last?.block === block && boundsOverlap(last.bounds, bounds)) {
      last.end = end;
      last.bounds = joinBounds([last.bounds, bounds]);
    } else pieces.push({ block, start, end, bounds });
  }
  return pieces;
}

/** In sewing order. */
export function filePieces(stitches: Pattern): FilePiece[] {
  if (!found.has(stitches)) found.set(stitches, findPieces(stitches));
  return found.get(stitches)!;
}
