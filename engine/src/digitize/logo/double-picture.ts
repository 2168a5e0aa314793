import { resamplePicture } from '../../lib/raster/resample';
import { inBands, type Task } from '../../lib/tasks/task';
import type { GroundedPicture } from './on-ground';

/** Catmull-Rom a quarter of a pixel past the second of four, sharpened a little, in 128ths. */
const TAPS = [-12, 116, 29, -5];

function mixed(before: number, own: number, after: number, beyond: number): number {
  if (before === own && own === after && after === beyond) return own;
  let word = 255 << 24;
  for (let shift = 0; shift < 24; shift += 8) {
    const sum =
      TAPS[0] * ((before >> shift) & 255) +
      TAPS[1] * ((own >> shift) & 255) +
      TAPS[2] * ((after >> shift) & 255) +
      TAPS[3] * ((beyond >> shift) & 255);
    word |= (sum < 0 ? 0 : sum > 255 << 7 ? 255 : (sum + 64) >> 7) << shift;
  }
  return word;
}

/** Doubles rows and writes them as columns, so that a second pass does the other direction. */
function* doubleAndTranspose(words: Int32Array, width: number, height: number): Task<Int32Array> {
  const out = new Int32Array(2 * words.length).fill(words[0]);
  yield* inBands(8 * width, height, (top, bottom) => {
    for (let y = top; y < bottom; y++) {
      for (let x = 2, at = y * width + 2; x < width - 2; x++, at++) {
        out[2 * x * height + y] = mixed(words[at + 1], words[at], words[at - 1], words[at - 2]);
        out[(2 * x + 1) * height + y] = mixed(words[at - 1], words[at], words[at + 1], words[at + 2]);
      }
    }
  });
  return out;
}

/** Twice the size, with thin lines as strong as they were. The picture must have an even margin. */
export function* doublePicture(picture: GroundedPicture): Task<GroundedPicture> {
  const { width, height } = picture;
  const words = yield* doubleAndTranspose(yield* doubleAndTranspose(picture.words, width, height), height, 2 * width);
  const doubled = yield* resamplePicture(picture, { width: 2 * width, height: 2 * height });
  const pixels = new Int32Array(doubled.rgba.buffer);
  yield* inBands(2 * width, 2 * height, (top, bottom) => {
    for (let at = top * 2 * width; at < bottom * 2 * width; at++) if (pixels[at] >>> 24 === 255) pixels[at] = words[at];
  });
  return { ...picture, ...doubled, words };
}
