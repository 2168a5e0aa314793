import { reframed } from '../../design/source-place';
import type { Bounds } from '../../lib/geometry/bounds';
import { boundsOfPicture, type Picture } from '../../lib/raster/picture';
import { resamplePicture } from '../../lib/raster/resample';
import { pictureWithin } from '../../lib/raster/subject-bounds';
import { askModel } from '../../lib/tasks/ask-model';
import { inBands, type Task } from '../../lib/tasks/task';
import { closeUpSaliency } from './close-up';
import { plainSaliency } from './plain-saliency';
import { enlarged, SIDE_PX, SQUARE, survey, type Saliency } from './saliency-map';

/** A second look is worth its time when this much of the subject is in doubt, or when it fills so little of the photo. */
const MOST_DOUBT_SHARE = 0.13;
const LEAST_FILLED_SHARE = 0.4;

function mirrorRows(pixels: Uint8Array | Uint32Array): void {
  for (let start = 0; start < pixels.length; start += SIDE_PX) pixels.subarray(start, start + SIDE_PX).reverse();
}

/** Asks about the box alone, and mirrored, since the model then errs in other places. The two answers are averaged. */
function* lookAgain(photo: Picture, first: Saliency, box: Bounds): Task<Saliency> {
  const { minX, minY, maxX, maxY } = reframed(box, boundsOfPicture(SQUARE), first.partPx);
  const partPx = { minX: Math.floor(minX), minY: Math.floor(minY), maxX: Math.ceil(maxX), maxY: Math.ceil(maxY) };
  const square = yield* resamplePicture(pictureWithin(photo, partPx), SQUARE);
  const mirrored = square.rgba.slice();
  mirrorRows(new Uint32Array(mirrored.buffer));
  const reply = yield* askModel('saliency', mirrored);
  if ('failure' in reply) return first;
  const values = reply.answer.slice();
  mirrorRows(values);
  const before = yield* enlarged(first.map.values, box);
  yield* inBands(SIDE_PX, SIDE_PX, (top, bottom) => {
    for (let at = top * SIDE_PX; at < bottom * SIDE_PX; at++) values[at] = (values[at] + before[at]) / 2;
  });
  return { partPx, square, map: { ...SQUARE, values } };
}

export function* askSaliency(photo: Picture, step: string): Task<Saliency> {
  yield { step, fraction: 0.4 };
  const square = yield* resamplePicture(photo, SQUARE);
  const reply = yield* askModel('saliency', square.rgba);
  yield { step, fraction: 0.65 };
  const values = 'answer' in reply ? reply.answer : yield* plainSaliency(square);
  const first = { partPx: boundsOfPicture(photo), square, map: { ...SQUARE, values } };
  if ('failure' in reply) return { ...first, failure: reply.failure };
  const surveyed = yield* survey(values);
  const closeUp = yield* closeUpSaliency(first, surveyed);
  if (closeUp) return closeUp;
  const { doubtShare, box } = surveyed;
  const filledShare = ((box.maxX - box.minX) * (box.maxY - box.minY)) / SIDE_PX ** 2;
  const isSettled = doubtShare <= MOST_DOUBT_SHARE && filledShare >= LEAST_FILLED_SHARE;
  return isSettled ? first : yield* lookAgain(photo, first, box);
}
