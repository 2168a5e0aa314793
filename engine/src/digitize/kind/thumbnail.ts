import type { Picture } from '../../lib/raster/picture';
import { sizeWithin } from '../../lib/raster/resample';
import { SUBJECT_ALPHA } from '../../lib/raster/subject-bounds';
import { inChunks, type Task } from '../../lib/tasks/task';

/** A small opaque copy on white. At this size a camera's grain and compression are gone, and lines are not. */
export interface Thumbnail extends Picture {
  /** The share of the picture that was transparent. */
  clearShare: number;
}

const SIDE_PX = 160;
const SAMPLES_PER_SIDE = 3;

/** Averages a few samples for each pixel, so that its cost does not grow with the picture. */
export function* thumbnailOf(picture: Picture): Task<Thumbnail> {
  const { width, height } = sizeWithin(picture, SIDE_PX);
  const places = (count: number, lengthPx: number, stride: number): Int32Array =>
    new Int32Array(SAMPLES_PER_SIDE * count).map(
      (_, i) => stride * Math.floor(((i + 0.5) * lengthPx) / (SAMPLES_PER_SIDE * count)),
    );
  const columns = places(width, picture.width, 4);
  const rows = places(height, picture.height, 4 * picture.width);
  const rgba = new Uint8Array(4 * width * height).fill(255);
  let clear = 0;
  yield* inChunks(height, 12, (top, bottom) => {
    for (let y = top; y < bottom; y++) {
      const sampled = rows.subarray(SAMPLES_PER_SIDE * y, SAMPLES_PER_SIDE * (y + 1));
      clear += shrinkRow(picture.rgba, sampled, columns, rgba.subarray(4 * y * width, 4 * (y + 1) * width));
    }
  });
  return { width, height, rgba, clearShare: clear / (width * height) };
}

/** Returns how many of the row's pixels are clear. */
function shrinkRow(source: Uint8Array, rows: Int32Array, columns: Int32Array, out: Uint8Array): number {
  const count = SAMPLES_PER_SIDE ** 2;
  let clear = 0;
  for (let to = 0, first = 0; to < out.length; to += 4, first += SAMPLES_PER_SIDE) {
    let red = 0;
    let green = 0;
    let blue = 0;
    let cover = 0;
    for (let row = 0; row < SAMPLES_PER_SIDE; row++) {
      for (let column = first; column < first + SAMPLES_PER_SIDE; column++) {
        const at = rows[row] + columns[column];
        const alpha = source[at + 3];
        red += alpha * source[at];
        green += alpha * source[at + 1];
        blue += alpha * source[at + 2];
        cover += alpha;
      }
    }
    const white = 255.5 - cover / count;
    out[to] = white + red / (255 * count);
    out[to + 1] = white + green / (255 * count);
    out[to + 2] = white + blue / (255 * count);
    if (cover < SUBJECT_ALPHA * count) clear++;
  }
  return clear;
}
