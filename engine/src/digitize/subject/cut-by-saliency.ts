import { boxBlur } from '../../lib/raster/blur';
import { findComponents, paintComponents } from '../../lib/raster/components';
import type { Grid, Mask } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { framedLike, pictureWithin } from '../../lib/raster/subject-bounds';
import { maskAbove } from '../../lib/raster/threshold';
import { inBands, type Task } from '../../lib/tasks/task';
import type { Saliency } from './saliency-map';
import { keepMainPieces } from './main-pieces';
import { cutAlong, refineEdges } from './refine-edges';
import { roundCutEdges } from './round-cut-edges';
import { trimHalo } from './trim-halo';

/** On the generous side: a missing paw is worse than a little grass. */
const SUBJECT_LEVEL = 0.42;
/** When less than this share of a photo stands out, it is a scene, and all of it is the subject. */
const LEAST_SUBJECT_SHARE = 0.005;

/** Where the map is unsure over a wide area, its detail is noise, and the area is judged as a whole. */
const UNSURE_REACH_PX = 10;

/** A gap in which the model nowhere falls to this level is a white collar or a dark patch of fur. */
const SURE_BACKGROUND_LEVEL = 0.08;

function* fillDoubtfulGaps(mask: Mask, saliency: Uint8Array, sureLevel: number): Task<void> {
  const found = yield* findComponents(mask);
  const { starts, owners } = found.runs;
  const isSubject = found.components.map(() => 1);
  owners.forEach((owner, run) => {
    if (found.components[owner].value || !isSubject[owner]) return;
    if (saliency.subarray(starts[run], starts[run + 1]).some((value) => value <= sureLevel)) isSubject[owner] = 0;
  });
  yield* paintComponents(found, isSubject, mask.values);
}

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
      if (unsure[i] > 0.6) mask.values[i] = broad[i] > SUBJECT_LEVEL * peak ? 1 : 0;
    }
  });
  yield* fillDoubtfulGaps(mask, values, SURE_BACKGROUND_LEVEL * peak);
  return mask;
}

/** Cuts a photo along a coarse map of what stands out in it. Nothing when the photo is a scene without a subject. */
export function* cutBySaliency(photo: Picture, { partPx, square, map }: Saliency): Task<Picture | undefined> {
  const part = pictureWithin(photo, partPx);
  const mask = yield* coarseMask(map);
  const shareOfPart = (yield* keepMainPieces(mask)) / map.values.length;
  const share = (shareOfPart * part.rgba.length) / photo.rgba.length;
  if (share < LEAST_SUBJECT_SHARE) return undefined;
  yield* trimHalo(square, mask);
  const refined = yield* refineEdges(part, square, mask);
  roundCutEdges(refined);
  if ((yield* keepMainPieces(refined)) === 0) return undefined;
  return framedLike(photo, yield* cutAlong(part, refined), partPx);
}
