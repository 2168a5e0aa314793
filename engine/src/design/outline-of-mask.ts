import { blur } from '../lib/raster/blur';
import { findComponents, largestPiecePx, paintComponents } from '../lib/raster/components';
import { distanceTransform } from '../lib/raster/distance-transform';
import type { Grid, Mask } from '../lib/raster/grid';
import { inBands, type Task } from '../lib/tasks/task';
import { EDGE_LEVEL, LEVELS_PER_PX } from './painting-outline';

const SMOOTHING_PX = 0.8;

function* clearSpecks(mask: Mask, smallestPx: number): Task<void> {
  const found = yield* findComponents(mask, { diagonals: true });
  const largestPx = largestPiecePx(found.components);
  const isSpeck = (areaPx: number): boolean => areaPx < Math.min(smallestPx, largestPx);
  const cleaned = found.components.map(({ value, areaPx }) => (isSpeck(areaPx) ? 1 - value : value));
  yield* paintComponents(found, cleaned, mask.values);
}

/** The smooth silhouette of a mask, which it tidies, without specks or pinholes under `smallestPx` pixels in area. */
export function* outlineOfMask(mask: Mask, smallestPx: number): Task<Grid<Uint8Array>> {
  const { width, height } = mask;
  yield* clearSpecks(mask, smallestPx);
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
