import type { Bounds } from '../lib/geometry/bounds';
import type { Grid } from '../lib/raster/grid';
import { inBands, type Task } from '../lib/tasks/task';

/** An outline's pixel holds `EDGE_LEVEL` on the silhouette, and `LEVELS_PER_PX` more for each pixel further in. */
export const EDGE_LEVEL = 16;
export const LEVELS_PER_PX = 12;
/** A pixel at this level or under has no part of the subject beside it. */
export const CLEAR_LEVEL = 2;

export const TOO_THIN = 'Nothing to stitch: no part of the subject is wide enough for thread.';

export interface ScaledOutline {
  outline: Grid<Uint8Array>;
  pixelMm: number;
}

/** The outline's level at a point given in pixels, between the four pixels around it. */
export function levelAt({ width, height, values }: Grid<Uint8Array>, xPx: number, yPx: number): number {
  const x = xPx - 0.5;
  const y = yPx - 0.5;
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return 0;
  const column = x | 0;
  const row = y | 0;
  const at = row * width + column;
  const upper = values[at] + (values[at + 1] - values[at]) * (x - column);
  const lower = values[at + width] + (values[at + width + 1] - values[at + width]) * (x - column);
  return upper + (lower - upper) * (y - row);
}

/** Of a pixel and the eight around it, the one furthest inside. */
export function deepestNeighbour({ width, values }: Grid<Uint8Array>, at: number): number {
  let deepest = at;
  for (let row = at - width; row <= at + width; row += width) {
    for (let i = row - 1; i <= row + 1; i++) if (values[i] > values[deepest]) deepest = i;
  }
  return deepest;
}

/** How far inside the silhouette a point lies; a little under zero anywhere outside. All in millimetres. */
export function depthMmAt({ outline, pixelMm }: ScaledOutline, x: number, y: number): number {
  return ((levelAt(outline, x / pixelMm, y / pixelMm) - EDGE_LEVEL) * pixelMm) / LEVELS_PER_PX;
}

export function levelOfDepth(depthPx: number): number {
  return Math.min(254, EDGE_LEVEL + LEVELS_PER_PX * depthPx);
}

/** The box around the silhouette, in pixel edges. It is inside out if nothing is left of the subject. */
export function* outlineBounds({ width, height, values }: Grid<Uint8Array>): Task<Bounds> {
  const box = { minX: width, minY: height, maxX: 0, maxY: 0 };
  yield* inBands(width, height, (top, bottom) => {
    for (let y = top; y < bottom; y++) {
      let [left, right] = [0, width];
      while (left < width && values[y * width + left] < EDGE_LEVEL) left++;
      if (left === width) continue;
      while (right > box.maxX && values[y * width + right - 1] < EDGE_LEVEL) right--;
      box.minX = Math.min(box.minX, left);
      box.maxX = right;
      box.minY = Math.min(box.minY, y);
      box.maxY = y + 1;
    }
  });
  return box;
}

/**
 * A grain cell covers this many pixels each way. It holds the cosine and sine of twice its angle, times 127,
 * because a stitch runs the same way in both directions.
 */
export const GRAIN_CELL_PX = 2;
