import type { Bounds } from '../../lib/geometry/bounds';
import type { Grid } from '../../lib/raster/grid';
import { boundsOfPicture, type Picture } from '../../lib/raster/picture';
import { resampleGrid } from '../../lib/raster/resample';
import { inBands, type Task } from '../../lib/tasks/task';

/** The model was trained at 320 pixels, but then often takes a head or a toy for the whole subject. */
export const SIDE_PX = 256;
export const SQUARE = { width: SIDE_PX, height: SIDE_PX };

/** All that scored this, out of 255, may belong to the subject. Its box takes in so much of its size again on each side. */
const MAYBE_LEVEL = 50;
const MARGIN_SHARE = 0.15;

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

export interface Survey {
  /** Of the subject. */
  doubtShare: number;
  /** The share of the square that may belong to the subject, and the part that holds all of that. */
  maybeShare: number;
  box: Bounds;
}

export function* survey(values: Uint8Array): Task<Survey> {
  let [subject, doubt, maybePx, minX, minY, maxX, maxY] = [1, 0, 0, SIDE_PX, SIDE_PX, 0, 0];
  yield* inBands(SIDE_PX, SIDE_PX, (top, bottom) => {
    for (let y = top, at = top * SIDE_PX; y < bottom; y++) {
      for (let x = 0; x < SIDE_PX; x++, at++) {
        const value = values[at];
        subject += value;
        doubt += 2 * (value < 128 ? value : 255 - value);
        if (value < MAYBE_LEVEL) continue;
        maybePx++;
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
  return {
    doubtShare: doubt / subject,
    maybeShare: maybePx / SIDE_PX ** 2,
    box: maxX > 0 ? box : boundsOfPicture(SQUARE),
  };
}

export function* enlarged(values: Uint8Array, { minX, minY, maxX, maxY }: Bounds): Task<Float32Array> {
  const [width, height] = [maxX - minX, maxY - minY];
  const part = new Uint8Array(width * height);
  for (let y = minY; y < maxY; y++)
    part.set(values.subarray(y * SIDE_PX + minX, y * SIDE_PX + maxX), (y - minY) * width);
  return (yield* resampleGrid({ width, height, values: part }, SQUARE)).values;
}
