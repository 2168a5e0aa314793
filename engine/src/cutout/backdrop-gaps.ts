import type { Picture } from '../model/picture';
import type { Grid } from '../raster/grid';
import { inBands, type Task } from '../tasks/task';
import type { Backdrop } from './find-backdrop';

const LEAST_TOLERANCE = 4;
const MOST_TOLERANCE = 44;
const BINS_PER_STEP = 4;
/** Compression noise thins out steadily away from the backdrop's colour. Smooth edges and pale parts do not. */
const NOISE_FALLOFF = 0.88;
const HISTOGRAM_STEP_PX = 5;

function measureRange(picture: Picture, { dark, light }: Backdrop, gaps: Uint8Array, start: number, end: number): void {
  const { rgba } = picture;
  const words = new Int32Array(rgba.buffer, rgba.byteOffset, gaps.length);
  const [red, green, blue] = dark;
  const toneGap = light[1] - dark[1];
  for (let i = start, last = ~words[start], gap = 0; i < end; i++) {
    const word = words[i];
    if (word !== last) {
      last = word;
      const r = (word & 255) - red;
      const g = ((word >> 8) & 255) - green;
      const b = ((word >> 16) & 255) - blue;
      const high = r > g ? (r > b ? r : b) : g > b ? g : b;
      const low = r < g ? (r < b ? r : b) : g < b ? g : b;
      const middle = (high + low) >> 1;
      const tone = middle < 0 ? 0 : middle > toneGap ? toneGap : middle;
      gap = high - tone > tone - low ? high - tone : tone - low;
    }
    gaps[i] = gap;
  }
}

/** For each pixel, how far its colour lies from the nearest colour of the backdrop. */
export function* backdropGaps(picture: Picture, backdrop: Backdrop): Task<Grid<Uint8Array>> {
  const { width, height } = picture;
  const values = new Uint8Array(width * height);
  yield* inBands(width, height, (top, bottom) => measureRange(picture, backdrop, values, top * width, bottom * width));
  return { width, height, values };
}

/** The largest gap that is still backdrop: tight for a clean picture, so pale parts survive, and wide for a noisy one. */
export function backdropTolerance({ values }: Grid<Uint8Array>, { noise }: Backdrop): number {
  const counts = new Int32Array(256);
  for (let i = 0, end = values.length; i < end; i += HISTOGRAM_STEP_PX) counts[values[i]]++;
  const countAbove = (gap: number): number =>
    counts.subarray(gap + 1, gap + 1 + BINS_PER_STEP).reduce((sum, count) => sum + count);
  let tolerance = Math.max(LEAST_TOLERANCE, 2 * noise);
  while (tolerance < MOST_TOLERANCE && countAbove(tolerance + BINS_PER_STEP) < NOISE_FALLOFF * countAbove(tolerance)) {
    tolerance += BINS_PER_STEP;
  }
  return tolerance;
}
