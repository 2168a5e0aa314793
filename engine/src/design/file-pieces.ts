import { boundsOverlap, joinBounds, type Bounds } from '../lib/geometry/bounds';
import { finish, type Task } from '../lib/tasks/task';
import { Command, patternBounds, type Pattern } from './pattern';

/** Runs of thread that follow each other in one colour block and lie together, such as a letter or a leaf. */
export interface FilePiece {
  block: number;
  /** Its holes are `start` up to, but not including, `end`. */
  start: number;
  end: number;
  bounds: Bounds;
}

const HOLES_PER_PAUSE = 16_384;

const found = new WeakMap<Pattern, FilePiece[]>();

/** In sewing order. */
export function* findPieces(stitches: Pattern): Task<FilePiece[]> {
  if (found.has(stitches)) return found.get(stitches)!;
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
    if (Math.floor(start / HOLES_PER_PAUSE) < Math.floor(end / HOLES_PER_PAUSE)) yield;
  }
  found.set(stitches, pieces);
  return pieces;
}

/** As `findPieces`, at once if that has been run. */
export function filePieces(stitches: Pattern): FilePiece[] {
  return finish(findPieces(stitches));
}
