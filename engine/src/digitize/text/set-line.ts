import { joinBounds, type Bounds } from '../../lib/geometry/bounds';
import { mergeRings } from '../../lib/geometry/merge-rings';
import { ringBounds, signedRingArea, transformRing, type Ring } from '../../lib/geometry/rings';
import { mapInTurns, type Task } from '../../lib/tasks/task';
import type { Font } from './open-font';
import { shapeLine, type LineStyle } from './shape-line';

/** Slivers that overlapping contours leave behind. The smallest dot is far larger. */
const SLIVER_MM2 = 0.01;
/** A line is joined writing when merging its glyphs leaves fewer pieces than this share of theirs. */
const JOINED_PIECE_SHARE = 0.7;

/** One connected area: its outer ring, then its holes. */
export type Piece = Ring[];

/** In millimetres, with y down from the baseline. */
export interface Line {
  /** From left to right. Glyphs that overlap, as in a joined script, are one piece. */
  pieces: Piece[];
  bounds: Bounds;
  isJoined: boolean;
  /** The pieces of each glyph on its own. */
  glyphs: Piece[][];
}

export function boundsOfPieces(pieces: Piece[]): Bounds {
  return joinBounds(pieces.map(([outer]) => ringBounds(outer)));
}

export function shiftPieces(pieces: Piece[], xMm: number, yMm: number): Piece[] {
  return pieces.map((rings) => rings.map((ring) => transformRing(ring, 1, xMm, yMm)));
}

function solidPieces(rings: Ring[]): Piece[] {
  const isSolid = (ring: Ring): boolean => Math.abs(signedRingArea(ring)) > SLIVER_MM2;
  return mergeRings(rings)
    .filter(([outer]) => isSolid(outer))
    .map((piece) => piece.filter(isSolid));
}

/** Runs of glyphs whose boxes overlap from side to side. Only these can touch. */
function overlappingRuns(glyphs: Piece[][]): Piece[][][] {
  const runs: Piece[][][] = [];
  let reachMm = -Infinity;
  const boxed = glyphs.map((glyph) => ({ glyph, ...boundsOfPieces(glyph) }));
  for (const { glyph, minX, maxX } of boxed.sort((a, b) => a.minX - b.minX)) {
    if (minX > reachMm) runs.push([]);
    runs[runs.length - 1].push(glyph);
    reachMm = Math.max(reachMm, maxX);
  }
  return runs;
}

export function* setLine(text: string, font: Font, style: LineStyle): Task<Line> {
  // Merging a glyph alone first makes the winding of mirrored glyphs agree with the others.
  const merged = yield* mapInTurns(yield* shapeLine(text, font, style), solidPieces);
  const glyphs = merged.filter((pieces) => pieces.length > 0);
  const runs = yield* mapInTurns(overlappingRuns(glyphs), (run) =>
    run.length > 1 ? solidPieces(run.flat(2)) : run[0],
  );
  const pieces = runs.flatMap((run) => [...run].sort((a, b) => ringBounds(a[0]).minX - ringBounds(b[0]).minX));
  const isJoined = pieces.length < JOINED_PIECE_SHARE * glyphs.flat().length;
  return { pieces, bounds: boundsOfPieces(pieces), isJoined, glyphs };
}
