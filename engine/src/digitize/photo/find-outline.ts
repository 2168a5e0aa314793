import { EDGE_LEVEL, LEVELS_PER_PX } from '../../design/painting-outline';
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
