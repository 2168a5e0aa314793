import { joinBounds, type Bounds } from '../geometry/bounds';
import { ringBounds } from '../geometry/rings';
import { scanRings } from '../geometry/scanlines';
import { inChunks, mapInTurns, type Task } from '../tasks/task';
import type { Grid, Mask } from './grid';

/** Where a grid lies: its top left corner and the side of a pixel, in the rings' own units. */
export interface Frame {
  width: number;
  height: number;
  originX: number;
  originY: number;
  pixelSize: number;
}

export type FramedGrid<Values> = Grid<Values> & Frame;

export function frameAround({ minX, minY, maxX, maxY }: Bounds, pixelSize: number, marginPx = 1): Frame {
  return {
    width: Math.ceil((maxX - minX) / pixelSize) + 2 * marginPx,
    height: Math.ceil((maxY - minY) / pixelSize) + 2 * marginPx,
    originX: minX - marginPx * pixelSize,
    originY: minY - marginPx * pixelSize,
    pixelSize,
  };
}

/** Sets every pixel whose centre lies inside the rings, by the even-odd rule. */
export function paintRings(
  grid: FramedGrid<Uint8Array | Uint16Array | Int32Array>,
  rings: readonly ArrayLike<number>[],
  value: number,
): void {
  const { width, height, values, originX, originY, pixelSize } = grid;
  const { minY, maxY } = joinBounds(rings.map(ringBounds));
  const top = Math.max(0, Math.floor((minY - originY) / pixelSize));
  const rowCount = Math.min(height, Math.ceil((maxY - originY) / pixelSize)) - top;
  if (!(rowCount > 0)) return;
  const lines = { firstY: originY + (top + 0.5) * pixelSize, pitch: pixelSize, rowCount };
  const { rowStart, left, right } = scanRings(rings, lines);
  for (let row = 0; row < rowCount; row++) {
    const offset = (top + row) * width;
    for (let span = rowStart[row]; span < rowStart[row + 1]; span++) {
      const from = Math.max(0, Math.ceil((left[span] - originX) / pixelSize - 0.5));
      const to = Math.min(width, Math.ceil((right[span] - originX) / pixelSize - 0.5));
      if (from < to) values.fill(value, offset + from, offset + to);
    }
  }
}

/** A shape with more numbers in its rings is painted a band of rows at a time. */
const NUMBERS_PER_BAND = 6000;

/** As `paintRings`, for a shape that may have thousands of holes. */
export function* paintInTurns(
  grid: Parameters<typeof paintRings>[0],
  rings: readonly ArrayLike<number>[],
  value: number,
): Task<void> {
  const { width, height, originY, pixelSize } = grid;
  const bandCount = Math.ceil(rings.slice(1).reduce((sum, ring) => sum + ring.length, 1) / NUMBERS_PER_BAND);
  const boxes = bandCount > 1 ? yield* mapInTurns(rings, ringBounds) : undefined;
  yield* inChunks(height, Math.ceil(height / bandCount), (top, bottom) => {
    const [minY, maxY] = [originY + top * pixelSize, originY + bottom * pixelSize];
    const near = boxes ? rings.filter((_, index) => boxes[index].minY < maxY && boxes[index].maxY > minY) : rings;
    const band = {
      ...grid,
      height: bottom - top,
      originY: minY,
      values: grid.values.subarray(top * width, bottom * width),
    };
    paintRings(band, near, value);
  });
}

export function rasterize(rings: readonly ArrayLike<number>[], frame: Frame): Mask & Frame {
  const mask = { ...frame, values: new Uint8Array(frame.width * frame.height) };
  paintRings(mask, rings, 1);
  return mask;
}
