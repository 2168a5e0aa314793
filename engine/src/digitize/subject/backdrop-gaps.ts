import type { Grid } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { inBands, type Task } from '../../lib/tasks/task';
import type { Backdrop } from './find-backdrop';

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
