import { reframed } from '../../design/source-place';
import type { Bounds } from '../../lib/geometry/bounds';
import type { Grid } from '../../lib/raster/grid';
import { boundsOfPicture, type Picture } from '../../lib/raster/picture';
import { resampleGrid, resamplePicture } from '../../lib/raster/resample';
import { pictureWithin } from '../../lib/raster/subject-bounds';
import { askModel } from '../../lib/tasks/ask-model';
import { inBands, type Task } from '../../lib/tasks/task';
import { plainSaliency } from './plain-saliency';

/** The model was trained at 320 pixels, but then often takes a head or a toy for the whole subject. */
const SIDE_PX = 256;
const SQUARE = { width: SIDE_PX, height: SIDE_PX };
const WHOLE_SQUARE = boundsOfPicture(SQUARE);

/** A second look is worth its time when this much of the subject is in doubt, or when it fills so little of the photo. */
const MOST_DOUBT_SHARE = 0.13;
const LEAST_FILLED_SHARE = 0.4;
/** The second look takes in all that scored this, out of 255, and so much of its size again on each side. */
const MAYBE_LEVEL = 50;
const MARGIN_SHARE = 0.15;
/** With this much in doubt the subject may fill the frame, and the model has taken only its eyes. */
const LOST_DOUBT_SHARE = 0.3;
/** It then sees the photo with this margin, and is believed if it doubts at most this share as much. */
const STEP_BACK = { marginPx: 32, mostDoubtRatio: 0.5 };

/** What stands out in a part of a photo. Nothing does outside it. */
export interface Saliency {
  partPx: Bounds;
  /** The part, squeezed into a square. */
  square: Picture;
  /** For each of the square's pixels, 255 for the surest subject. */
  map: Grid<Uint8Array>;
  /** Why the model could not run, so that the map is only a rough one. */
  failure?: string;
}

/** The share of the subject that is in doubt, and the part of the square that holds all that may belong to it. */
function* survey(values: Uint8Array): Task<{ doubtShare: number; box: Bounds }> {
  let [subject, doubt, minX, minY, maxX, maxY] = [1, 0, SIDE_PX, SIDE_PX, 0, 0];
  yield* inBands(SIDE_PX, SIDE_PX, (top, bottom) => {
    for (let y = top, at = top * SIDE_PX; y < bottom; y++) {
      for (let x = 0; x < SIDE_PX; x++, at++) {
        const value = values[at];
        subject += value;
        doubt += 2 * (value < 128 ? value : 255 - value);
        if (value < MAYBE_LEVEL) continue;
        if (x < minX) minX = x;
        if (x >= maxX) maxX = x + 1;
        if (y < minY) minY = y;
        maxY = y + 1;
      }
    }
  });
  const [across, down] = [maxX - minX, maxY - minY].map((sidePx) => Math.ceil(MARGIN_SHARE * sidePx));
  const box = {
    minX: Math.max(0, minX - across),
    minY: Math.max(0, minY - down),
    maxX: Math.min(SIDE_PX, maxX + across),
    maxY: Math.min(SIDE_PX, maxY + down),
  };
  return { doubtShare: doubt / subject, box: maxX > 0 ? box : WHOLE_SQUARE };
}

function mirrorRows(pixels: Uint8Array | Uint32Array): void {
  for (let start = 0; start < pixels.length; start += SIDE_PX) pixels.subarray(start, start + SIDE_PX).reverse();
}

function* enlarged(values: Uint8Array, { minX, minY, maxX, maxY }: Bounds): Task<Float32Array> {
  const [width, height] = [maxX - minX, maxY - minY];
  const part = new Uint8Array(width * height);
  for (let y = minY; y < maxY; y++)
    part.set(values.subarray(y * SIDE_PX + minX, y * SIDE_PX + maxX), (y - minY) * width);
  return (yield* resampleGrid({ width, height, values: part }, SQUARE)).values;
}

/** Asks about the box alone, and mirrored, since the model then errs in other places. The two answers are averaged. */
function* lookAgain(photo: Picture, first: Saliency, box: Bounds): Task<Saliency> {
  const { minX, minY, maxX, maxY } = reframed(box, WHOLE_SQUARE, first.partPx);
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

/** Asks about the photo from further off, with its rim drawn out into a margin, so that a close-up has an outside. */
function* stepBack(first: Saliency, firstDoubtShare: number): Task<Saliency | undefined> {
  const { marginPx, mostDoubtRatio } = STEP_BACK;
  const innerPx = SIDE_PX - 2 * marginPx;
  const { rgba } = yield* resamplePicture(first.square, { width: innerPx, height: innerPx });
  const [inner, framed] = [new Uint32Array(rgba.buffer), new Uint32Array(SIDE_PX * SIDE_PX)];
  for (let y = 0; y < SIDE_PX; y++) {
    const from = innerPx * Math.max(0, Math.min(innerPx - 1, y - marginPx));
    const row = framed.subarray(y * SIDE_PX, (y + 1) * SIDE_PX);
    row.fill(inner[from], 0, marginPx).fill(inner[from + innerPx - 1], marginPx + innerPx);
    row.set(inner.subarray(from, from + innerPx), marginPx);
  }
  const reply = yield* askModel('saliency', new Uint8Array(framed.buffer));
  if ('failure' in reply) return undefined;
  const photoPx = { minX: marginPx, minY: marginPx, maxX: marginPx + innerPx, maxY: marginPx + innerPx };
  const values = Uint8Array.from(yield* enlarged(reply.answer, photoPx));
  if ((yield* survey(values)).doubtShare > mostDoubtRatio * firstDoubtShare) return undefined;
  const before = first.map.values;
  yield* inBands(SIDE_PX, SIDE_PX, (top, bottom) => {
    for (let at = top * SIDE_PX; at < bottom * SIDE_PX; at++) if (before[at] > values[at]) values[at] = before[at];
  });
  return { ...first, map: { ...SQUARE, values } };
}

export function* askSaliency(photo: Picture, step: string): Task<Saliency> {
  yield { step, fraction: 0.4 };
  const square = yield* resamplePicture(photo, SQUARE);
  const reply = yield* askModel('saliency', square.rgba);
  yield { step, fraction: 0.65 };
  const values = 'answer' in reply ? reply.answer : yield* plainSaliency(square);
  const first = { partPx: boundsOfPicture(photo), square, map: { ...SQUARE, values } };
  if ('failure' in reply) return { ...first, failure: reply.failure };
  const { doubtShare, box } = yield* survey(values);
  const closeUp = doubtShare > LOST_DOUBT_SHARE ? yield* stepBack(first, doubtShare) : undefined;
  if (closeUp) return closeUp;
  const filledShare = ((box.maxX - box.minX) * (box.maxY - box.minY)) / SIDE_PX ** 2;
  const isSettled = doubtShare <= MOST_DOUBT_SHARE && filledShare >= LEAST_FILLED_SHARE;
  return isSettled ? first : yield* lookAgain(photo, first, box);
}
