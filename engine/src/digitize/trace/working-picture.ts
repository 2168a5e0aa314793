import type { Picture } from '../../lib/raster/picture';
import { resamplePicture, sizeWithLongestSide } from '../../lib/raster/resample';
import { pictureWithin } from '../../lib/raster/subject-bounds';
import type { Task } from '../../lib/tasks/task';
import { MARGIN_PX, paddedSize } from './label-map';

const MOST_SIDE_PX = 1100;
/** A smaller picture is enlarged towards this, so that its edges are placed between its pixels. */
const SMOOTH_SIDE_PX = 560;
const MOST_ENLARGEMENT = 8;
/** Finer pixels than this add only work. */
const MOST_PX_PER_MM = 24;

/** The longest side at which to trace a picture that will be sewn `sizeMm` long. */
export function workingSidePx(sourceSidePx: number, sizeMm: number): number {
  if (sourceSidePx < 0.75 * SMOOTH_SIDE_PX) return Math.min(SMOOTH_SIDE_PX, MOST_ENLARGEMENT * sourceSidePx);
  const ampleSidePx = Math.max(0.75 * SMOOTH_SIDE_PX, Math.round((MOST_PX_PER_MM * sizeMm) / 2));
  return Math.min(MOST_SIDE_PX, sourceSidePx > MOST_PX_PER_MM * sizeMm ? ampleSidePx : sourceSidePx);
}

/** The picture at this longest side, framed as a label map is. */
export function* workingPicture(subject: Picture, sidePx: number): Task<Picture> {
  const scaled = yield* resamplePicture(subject, sizeWithLongestSide(subject, sidePx));
  const { width, height } = paddedSize(scaled);
  return pictureWithin(scaled, {
    minX: -MARGIN_PX,
    minY: -MARGIN_PX,
    maxX: width - MARGIN_PX,
    maxY: height - MARGIN_PX,
  });
}
