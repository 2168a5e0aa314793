import type { Ring } from '../geometry/rings';
import { inBands, type Task } from '../tasks/task';
import type { Grid } from './grid';

type Field = Grid<Uint8Array | Float32Array>;

interface Tracing {
  field: Field;
  level: number;
  /** For the left edge of each pixel and the right edge of each row: one more than the piece whose ring crosses it. */
  crossedBy: Int32Array;
  pieces: Ring[][];
}

/** Keeps a point off the pixel's centre, where two rings could meet. */
const LEAST_SHARE = 0.01;

/**
 * Outlines where a field of coverage or distance passes `level`, to a fraction of a pixel, about one point a pixel.
 * Each piece is its outer ring and then its holes. Everything beyond the grid is outside, and pixels that touch only
 * at a corner stay apart. No two rings touch or cross.
 */
export function* traceContours(field: Field, level: number): Task<Ring[][]> {
  const { width, height } = field;
  const tracing: Tracing = { field, level, crossedBy: new Int32Array((width + 1) * height), pieces: [] };
  yield* inBands(width, height, (top, bottom) => {
    for (let y = top; y < bottom; y++) scanRow(tracing, y);
  });
  return tracing.pieces;
}

function scanRow(tracing: Tracing, y: number): void {
  const { field, level, crossedBy, pieces } = tracing;
  const { width, values } = field;
  let wasInside = false;
  let piece = 0;
  for (let x = 0, at = y * width; x < width; x++, at++) {
    if (values[at] > level === wasInside) continue;
    wasInside = !wasInside;
    if (crossedBy[at + y]) {
      piece = crossedBy[at + y] - 1;
    } else if (wasInside) {
      piece = pieces.length;
      pieces.push([followRing(tracing, piece, x, y, -1)]);
    } else {
      pieces[piece].push(followRing(tracing, piece, x - 1, y, 1));
    }
  }
}

function isInside({ width, height, values }: Field, level: number, x: number, y: number): boolean {
  return x >= 0 && y >= 0 && x < width && y < height && values[y * width + x] > level;
}

/** Walks from an inside pixel whose neighbour at `x + side` is outside, keeping the inside on the right. */
function followRing({ field, level, crossedBy }: Tracing, piece: number, startX: number, startY: number, side: number) {
  const { width, height, values } = field;
  const points: number[] = [];
  let x = startX;
  let y = startY;
  let outX = side;
  let outY = 0;
  do {
    const isOnGrid = x + outX >= 0 && y + outY >= 0 && x + outX < width && y + outY < height;
    const here = values[y * width + x];
    const crossing = isOnGrid ? (here - level) / (here - values[(y + outY) * width + x + outX]) : 0.5;
    const share = Math.min(1 - LEAST_SHARE, Math.max(LEAST_SHARE, crossing));
    points.push(x + 0.5 + outX * share, y + 0.5 + outY * share);
    if (outX) crossedBy[y * (width + 1) + x + (outX > 0 ? 1 : 0)] = piece + 1;

    const aheadX = 0 - outY;
    const aheadY = outX;
    if (!isInside(field, level, x + aheadX, y + aheadY)) {
      outX = aheadX;
      outY = aheadY;
    } else if (isInside(field, level, x + aheadX + outX, y + aheadY + outY)) {
      x += aheadX + outX;
      y += aheadY + outY;
      outX = 0 - aheadX;
      outY = 0 - aheadY;
    } else {
      x += aheadX;
      y += aheadY;
    }
  } while (x !== startX || y !== startY || outX !== side);
  return new Float32Array(points);
}
