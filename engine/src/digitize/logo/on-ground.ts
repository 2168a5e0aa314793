import type { Rgb } from '../../lib/colour/lab';
import type { Picture } from '../../lib/raster/picture';
import { SUBJECT_ALPHA } from '../../lib/raster/subject-bounds';
import { inBands, type Task } from '../../lib/tasks/task';
import { channelGap, rgbAt } from '../picture/pixels';

/** A subject, and the same laid on one colour, so that its rim is an edge like any other. */
export interface GroundedPicture extends Picture {
  /** A pixel each: red in the lowest byte, then green and blue. */
  words: Int32Array;
  ground: Rgb;
  /** The ground is a stand-in for transparency, and no colour of the picture. */
  isKeyed: boolean;
}

const KEYS: Rgb[] = Array.from({ length: 8 }, (_, bits) => [
  255 * (bits & 1),
  255 * ((bits >> 1) & 1),
  255 * (bits >> 2),
]);
const KEY_SAMPLES = 1009;

export function rgbOfWord(word: number): Rgb {
  return [word & 255, (word >> 8) & 255, (word >> 16) & 255];
}

/** The corner of the colour cube that the subject stays farthest from. */
function keyFor(picture: Picture): Rgb {
  const count = picture.width * picture.height;
  const colours = Array.from({ length: KEY_SAMPLES }, (_, i) => Math.floor((i * count) / KEY_SAMPLES))
    .filter((pixel) => picture.rgba[4 * pixel + 3] >= SUBJECT_ALPHA)
    .map((pixel) => rgbAt(picture, pixel));
  const nearness = KEYS.map((key) => colours.reduce((sum, colour) => sum + 1 / (10 + channelGap(key, colour)) ** 2, 0));
  return KEYS[nearness.indexOf(Math.min(...nearness))];
}

function layOnGround(words: Int32Array, [red, green, blue]: Rgb, mixedAlpha: number, start: number, end: number): void {
  const opaque = 255 << 24;
  const ground = opaque | red | (green << 8) | (blue << 16);
  for (let at = start; at < end; at++) {
    const word = words[at];
    const alpha = word >>> 24;
    if (alpha > mixedAlpha) continue;
    const share = alpha / 255;
    words[at] =
      alpha === 0
        ? ground
        : opaque |
          (red + ((word & 255) - red) * share) |
          ((green + (((word >> 8) & 255) - green) * share) << 8) |
          ((blue + (((word >> 16) & 255) - blue) * share) << 16);
  }
}

/** Lays a subject back on the ground that it was cut from, or on a key colour if it came transparent. */
export function* onGround(picture: Picture, cutFrom?: Rgb): Task<GroundedPicture> {
  const { width, height, rgba } = picture;
  const ground = cutFrom ?? keyFor(picture);
  // The rim of a cut-out still has the ground in its colour.
  const mixedAlpha = cutFrom ? 0 : 254;
  const words = new Int32Array(rgba.slice().buffer);
  yield* inBands(width / 4, height, (top, bottom) =>
    layOnGround(words, ground, mixedAlpha, top * width, bottom * width),
  );
  return { ...picture, words, ground, isKeyed: !cutFrom };
}
