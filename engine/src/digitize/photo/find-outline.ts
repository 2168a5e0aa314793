import { EDGE_LEVEL, LEVELS_PER_PX } from '../../design/painting-outline';
import type { Bounds } from '../../lib/geometry/bounds';
import { blur } from '../../lib/raster/blur';
import { findComponents, paintComponents } from '../../lib/raster/components';
import { distanceTransform } from '../../lib/raster/distance-transform';
import type { Grid, Mask } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { inBands, type Task } from '../../lib/tasks/task';

const SMOOTHING_PX = 0.8;

function* solidMask({ width, height, rgba }: Picture, smallestPx: number): Task<Mask> {
  const values = new Uint8Array(width * height);
  const mask = { width, height, values };
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width, end = bottom * width; i < end; i++) values[i] = rgba[4 * i + 3] >> 7;
  });
  const found = yield* findComponents(mask, { diagonals: true });
  const largestPx = found.components.reduce((most, { value, areaPx }) => Math.max(most, value * areaPx), 0);
  const isSpeck = (areaPx: number): boolean => areaPx < Math.min(smallestPx, largestPx);
  const cleaned = found.components.map(({ value, areaPx }) => (isSpeck(areaPx) ? 1 - value : value));
  yield* paintComponents(found, cleaned, values);
  return mask;
}

/** The smooth silhouette of a picture's alpha, without specks or pinholes under `smallestPx` pixels in area. */
export function* findOutline(picture: Picture, smallestPx: number): Task<Grid<Uint8Array>> {
  const { width, height } = picture;
  const mask = yield* solidMask(picture, smallestPx);
  const distances = (yield* distanceTransform(mask)).values;
  const softened = (yield* blur(mask, SMOOTHING_PX)).values;
  const values = new Uint8Array(width * height);
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width, end = bottom * width; i < end; i++) {
      const depthPx = distances[i] >= 2 ? distances[i] - 0.5 : 2.6 * (softened[i] - 0.45);
      const level = EDGE_LEVEL + LEVELS_PER_PX * depthPx;
      values[i] = level > 255 ? 255 : level;
    }
  });
  return { width, height, values };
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
