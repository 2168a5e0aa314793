import { labPixels } from '../../lib/colour/lab';
import type { Point } from '../../lib/geometry/point';
import { blur } from '../../lib/raster/blur';
import type { Grid } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { paintRings } from '../../lib/raster/rasterize';
import { resamplePicture, sizeWithLongestSide } from '../../lib/raster/resample';
import { pictureWithin } from '../../lib/raster/subject-bounds';
import { inBands, type Task } from '../../lib/tasks/task';
import { ringOfPoints } from './curves';

/** Lengths in this folder are in pixels of this side, a little more than a thread is wide. */
const PIXEL_MM = 0.28;
/** A larger design gets larger pixels, and so no more lines than it could sew in a few minutes. */
const LONGEST_SIDE_PX = 420;
/** Clear all round, so that no search has to mind the edges. */
export const MARGIN_PX = 4;

/** Single hairs go at the first blur, and stripes and curls at the second. The third is a mark's surroundings. */
const SIGMAS_PX = { fine: 1.2, coarse: 3.2, broad: 11 };
/** A step in lightness tells more on a dark coat, so tone is the root of lightness plus this. */
const DARK_COAT_LIGHTNESS = 6;
const TONE_PER_ROOT = 13;
const LIGHTEST_TONE = TONE_PER_ROOT * Math.sqrt(100 + DARK_COAT_LIGHTNESS);

export type Field = Grid<Float32Array>;

/** A subject, made ready for drawing. Blurs take in the subject alone, so its silhouette is no edge in them. */
export interface Study {
  width: number;
  height: number;
  pixelMm: number;
  /** Its pixels for each of the subject's. */
  scale: number;
  /** From 0 to 1, smoothed. */
  cover: Field;
  coarseCover: Field;
  lightness: Field;
  /** Tone spans about 100, like lightness. */
  fineTone: Field;
  /** CIELAB's a and b. */
  fineHues: [Field, Field];
  coarseTone: Field;
  broadTone: Field;
}

function* dividedBy(sums: Field, weights: Field): Task<Field> {
  const { width, height, values } = sums;
  const shares = weights.values;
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

export function* studySubject(subject: Picture, sizeMm: number): Task<Study> {
  const sidePx = Math.min(LONGEST_SIDE_PX, Math.round(sizeMm / PIXEL_MM));
  const inner = yield* resamplePicture(subject, sizeWithLongestSide(subject, sidePx));
  const framed = { minX: -MARGIN_PX, minY: -MARGIN_PX, maxX: inner.width + MARGIN_PX, maxY: inner.height + MARGIN_PX };
  const [alpha, tone, a, b, lightness] = yield* weightedPlanes(pictureWithin(inner, framed));
  const fineCover = yield* blur(alpha, SIGMAS_PX.fine);
  const cover = yield* blur(alpha, SIGMAS_PX.coarse);
  const fine = function* (plane: Field): Task<Field> {
    return yield* dividedBy(yield* blur(plane, SIGMAS_PX.fine), fineCover);
  };
  return {
    width: alpha.width,
    height: alpha.height,
    pixelMm: sizeMm / sidePx,
    scale: sidePx / Math.max(subject.width, subject.height),
    cover: fineCover,
    coarseCover: cover,
    lightness,
    fineTone: yield* fine(tone),
    fineHues: [yield* fine(a), yield* fine(b)],
    coarseTone: yield* dividedBy(yield* blur(tone, SIGMAS_PX.coarse), cover),
    broadTone: yield* dividedBy(yield* blur(tone, SIGMAS_PX.broad), yield* blur(alpha, SIGMAS_PX.broad)),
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
export function toneAt({ cover, fineTone }: Study, { x, y }: Point): number {
  return valueAt(cover, x, y) > 0.5 ? valueAt(fineTone, x, y) : LIGHTEST_TONE;
}

export function paintRing(grid: Grid<Uint8Array | Int32Array>, ring: Point[], value: number): void {
  paintRings({ ...grid, originX: 0, originY: 0, pixelSize: 1 }, [ringOfPoints(ring)], value);
}
