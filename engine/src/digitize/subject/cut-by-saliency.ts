import { boxBlur } from '../../lib/raster/blur';
import type { Grid, Mask } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { maskAbove } from '../../lib/raster/threshold';
import { inBands, type Task } from '../../lib/tasks/task';
import { keepMainPieces } from './main-pieces';
import { refineEdges } from './refine-edges';
import { trimHalo } from './trim-halo';

/** On the generous side: a missing paw is worse than a little grass. */
const SUBJECT_LEVEL = 0.45;
/** When less than this share of a photo stands out, it is a scene, and all of it is the subject. */
const LEAST_SUBJECT_SHARE = 0.005;

/** Where the map is unsure over a wide area, its detail is noise, and the area is judged as a whole. */
const UNSURE_REACH_PX = 10;
const UNSURE_SUBJECT_LEVEL = 0.28;

function* coarseMask(saliency: Grid<Uint8Array>): Task<Mask> {
  const { width, height, values } = saliency;
  let peak = 255;
  while (!values.includes(peak)) peak--;
  const mask = yield* maskAbove(saliency, SUBJECT_LEVEL * peak);
  const isUnsure = new Uint8Array(values.length);
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width; i < bottom * width; i++) isUnsure[i] = Math.abs(values[i] / peak - 0.5) < 0.42 ? 1 : 0;
  });
  const unsure = (yield* boxBlur({ width, height, values: isUnsure }, UNSURE_REACH_PX)).values;
  const broad = (yield* boxBlur(saliency, UNSURE_REACH_PX / 2)).values;
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width; i < bottom * width; i++) {
      if (unsure[i] > 0.6) mask.values[i] = broad[i] > UNSURE_SUBJECT_LEVEL * peak ? 1 : 0;
    }
  });
  return mask;
}

/** Cuts a photo along a coarse map of what stands out in it. `square` is the photo at the map's size. */
export function* cutBySaliency(photo: Picture, square: Picture, saliency: Uint8Array): Task<Picture> {
  const mask = yield* coarseMask({ width: square.width, height: square.height, values: saliency });
  const largestPx = yield* keepMainPieces(mask);
  if (largestPx < LEAST_SUBJECT_SHARE * saliency.length) return photo;
  yield* trimHalo(square, mask);
  return yield* refineEdges(photo, square, mask);
}
