import type { Picture } from '../model/picture';
import { findComponents, paintComponents } from '../raster/components';
import type { Grid, Mask } from '../raster/grid';
import { maskAbove } from '../raster/threshold';
import type { Task } from '../tasks/task';
import { touchesBorder } from './holes';
import { refineEdges } from './refine-edges';

/** Pieces smaller than this share of the largest are clutter, and holes smaller than this are slips. */
const LEAST_PIECE_SHARE = 0.12;
const LEAST_HOLE_SHARE = 0.004;
/** When less than this share of a photo stands out, it is a scene, and all of it is the subject. */
const LEAST_SUBJECT_SHARE = 0.005;

function* mainPieces(saliency: Grid<Uint8Array>): Task<Mask | undefined> {
  const peak = saliency.values.reduce((most, value) => Math.max(most, value));
  const mask = yield* maskAbove(saliency, 0.4 * peak);
  const found = yield* findComponents(mask);
  const largestPx = found.components.reduce((most, { value, areaPx }) => Math.max(most, value * areaPx), 0);
  if (largestPx < LEAST_SUBJECT_SHARE * mask.values.length) return undefined;
  const isKept = found.components.map((component) =>
    component.value
      ? component.areaPx >= LEAST_PIECE_SHARE * largestPx
      : component.areaPx < LEAST_HOLE_SHARE * largestPx && !touchesBorder(component, found),
  );
  yield* paintComponents(found, isKept.map(Number), mask.values);
  return mask;
}

/** Cuts a photo along a coarse map of what stands out in it. `square` is the photo at the map's size. */
export function* cutBySaliency(photo: Picture, square: Picture, saliency: Uint8Array): Task<Picture> {
  const mask = yield* mainPieces({ width: square.width, height: square.height, values: saliency });
  return mask ? yield* refineEdges(photo, square, mask) : photo;
}
