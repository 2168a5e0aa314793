import type { Grid } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { resamplePicture } from '../../lib/raster/resample';
import { inBands, type Task } from '../../lib/tasks/task';
import type { Backdrop } from './find-backdrop';

/** An uneven backdrop counts as one colour over this many pixels. */
const SHADE_PX = 8;

function measureRange(
  words: Int32Array,
  base: number,
  toneGap: number,
  gaps: Uint8Array,
  start: number,
  end: number,
): void {
  const red = base & 255;
  const green = (base >> 8) & 255;
  const blue = (base >> 16) & 255;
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
export function* backdropGaps(
  { width, height, rgba }: Picture,
  { dark, light, shades }: Backdrop,
): Task<Grid<Uint8Array>> {
  const values = new Uint8Array(width * height);
  const words = new Int32Array(rgba.buffer, rgba.byteOffset, values.length);
  const size = { width: Math.ceil(width / SHADE_PX), height: Math.ceil(height / SHADE_PX) };
  const bases = shades && new Int32Array((yield* resamplePicture(shades, size)).rgba.buffer);
  const base = dark[0] | (dark[1] << 8) | (dark[2] << 16);
  yield* inBands(width, height, (top, bottom) => {
    if (!bases) return measureRange(words, base, light[1] - dark[1], values, top * width, bottom * width);
    for (let y = top; y < bottom; y++) {
      for (let x = 0, shade = Math.floor(y / SHADE_PX) * size.width; x < width; x += SHADE_PX)
        measureRange(words, bases[shade++], 0, values, y * width + x, y * width + Math.min(width, x + SHADE_PX));
    }
  });
  return { width, height, values };
}
