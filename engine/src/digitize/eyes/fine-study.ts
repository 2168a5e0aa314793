import { labPixels } from '../../lib/colour/lab';
import type { Point } from '../../lib/geometry/point';
import { blur } from '../../lib/raster/blur';
import type { Grid } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { resamplePicture, sizeWithLongestSide } from '../../lib/raster/resample';
import { pictureWithin } from '../../lib/raster/subject-bounds';
import { inBands, type Task } from '../../lib/tasks/task';

/** Clear all round, so that no search has to mind the edges. */
export const MARGIN_PX = 4;

/** A step in lightness tells more on a dark coat, so tone is the root of lightness plus this. */
const DARK_COAT_LIGHTNESS = 6;
const TONE_PER_ROOT = 13;
const LIGHTEST_TONE = TONE_PER_ROOT * Math.sqrt(100 + DARK_COAT_LIGHTNESS);

export type Field = Grid<Float32Array>;

/** A subject without its single hairs. Blurs take in the subject alone, so its silhouette is no edge in them. */
export interface FineStudy {
  width: number;
  height: number;
  /** Its pixels for each of the subject's. */
  scale: number;
  /** From 0 to 1, smoothed. */
  cover: Field;
  /** Tone spans about 100, like lightness. */
  fineTone: Field;
  /** CIELAB's a and b. */
  fineHues: [Field, Field];
  /** Not blurred: alpha, tone times alpha, and lightness. */
  alpha: Field;
  weightedTone: Field;
  lightness: Field;
}

/** A field that was weighted by alpha, blurred within the subject. `cover` is alpha after the same blur. */
export function* blurWithin(weighted: Field, cover: Field, sigmaPx: number): Task<Field> {
  const sums = yield* blur(weighted, sigmaPx);
  const { width, height, values } = sums;
  const shares = cover.values;
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width, end = bottom * width; i < end; i++) values[i] /= shares[i] + 1e-4;
  });
  return sums;
}

/** Alpha; then tone, a and b, each times alpha; then lightness. */
function* weightedPlanes({ width, height, rgba }: Picture): Task<Field[]> {
  const lab = yield* labPixels(rgba);
  const planes = [0, 1, 2, 3, 4].map(() => new Float32Array(width * height));
  yield* inBands(2 * width, height, (top, bottom) => {
    const [alphas, tones, reds, yellows, lightnesses] = planes;
    for (let i = top * width, end = bottom * width; i < end; i++) {
      const alpha = rgba[4 * i + 3] / 255;
      if (alpha === 0) continue;
      alphas[i] = alpha;
      lightnesses[i] = lab[3 * i];
      tones[i] = alpha * TONE_PER_ROOT * Math.sqrt(lab[3 * i] + DARK_COAT_LIGHTNESS);
      reds[i] = alpha * lab[3 * i + 1];
      yellows[i] = alpha * lab[3 * i + 2];
    }
  });
  return planes.map((values) => ({ width, height, values }));
}

export function* studyFinely(subject: Picture, sidePx: number, sigmaPx: number): Task<FineStudy> {
  const inner = yield* resamplePicture(subject, sizeWithLongestSide(subject, sidePx));
  const framed = { minX: -MARGIN_PX, minY: -MARGIN_PX, maxX: inner.width + MARGIN_PX, maxY: inner.height + MARGIN_PX };
  const [alpha, weightedTone, a, b, lightness] = yield* weightedPlanes(pictureWithin(inner, framed));
  const cover = yield* blur(alpha, sigmaPx);
  return {
    width: alpha.width,
    height: alpha.height,
    scale: sidePx / Math.max(subject.width, subject.height),
    cover,
    fineTone: yield* blurWithin(weightedTone, cover, sigmaPx),
    fineHues: [yield* blurWithin(a, cover, sigmaPx), yield* blurWithin(b, cover, sigmaPx)],
    alpha,
    weightedTone,
    lightness,
  };
}

/** Interpolates between pixel centres. */
export function valueAt({ width, values }: Field, x: number, y: number): number {
  const left = (x - 0.5) | 0;
  const top = (y - 0.5) | 0;
  const right = x - 0.5 - left;
  const at = top * width + left;
  const upper = values[at] + right * (values[at + 1] - values[at]);
  const lower = values[at + width] + right * (values[at + width + 1] - values[at + width]);
  return upper + (y - 0.5 - top) * (lower - upper);
}

/** As light as can be off the subject, so that a search for something dark stays on it. */
export function toneAt({ cover, fineTone }: FineStudy, { x, y }: Point): number {
  return valueAt(cover, x, y) > 0.5 ? valueAt(fineTone, x, y) : LIGHTEST_TONE;
}
