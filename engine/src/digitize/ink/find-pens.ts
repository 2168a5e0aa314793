import type { Rgb } from '../../lib/colour/lab';
import { quantile } from '../../lib/raster/quantile';
import { inChunks, type Task } from '../../lib/tasks/task';
import { BARE, LISTED_PER_CHUNK, neighbourSteps } from '../trace/label-map';
import type { Ink } from './measure-ink';
import type { Strokes } from './select-strokes';
import { GREY_TINT, isOverdrawn, nearestTint, TINT_COUNT, tintAt, tintGap, tintPeaks } from './tints';

/** A pen or crayon, as the light that it takes from white paper in red, green and blue, from 0 to 255. */
export type Pen = Rgb;

const SAMPLES = 8000;
/** Pixels this near a pen's tint give its colour, and a pen this near grey is grey. */
const OWN_TINT_GAP = 1.5;
/** A dark line over crayon goes on while it is this much greyer than its sides. */
const FADING_LOSS = 10;

/** Finds the pens and gives each drawn pixel its pen's number, from 1 up. */
export function* findPens(ink: Ink, strokes: Strokes): Task<Pen[]> {
  const { labels, pixels } = strokes;
  const stride = Math.ceil(pixels.length / SAMPLES);
  const samples = Array.from({ length: pixels.length / stride }, (_, i) => pixels[i * stride]);
  const weights = new Float32Array(TINT_COUNT);
  const tints: number[] = [];
  yield* inChunks(samples.length, LISTED_PER_CHUNK / 2, (start, end) => {
    for (let i = start; i < end; i++) {
      tints.push(tintAt(ink, samples[i]));
      weights[tints[i]] += ink.density[samples[i]] ** 2;
    }
  });
  const peaks = tintPeaks(weights);
  yield;
  const penOfTint = Uint8Array.from(weights, (_, tint) => peaks.indexOf(nearestTint(tint, peaks)) + 1);
  yield* inChunks(pixels.length, LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) labels.values[pixels[i]] = penOfTint[tintAt(ink, pixels[i])];
  });
  if (peaks.length > 1) yield* followDarkLines(ink, strokes, penOfTint[GREY_TINT]);

  const pens: Pen[] = [];
  for (const peak of peaks) {
    const own = samples.filter((_, i) => tintGap(tints[i], peak) < OWN_TINT_GAP);
    const pen = boldestLoss(ink, own);
    pens.push(tintGap(peak, GREY_TINT) <= 1 ? pen.fill(Math.max(...pen)) : pen);
    yield;
  }
  return pens;
}

/** Carries the darkest pen on through the stretches where it shows only faintly over crayon. */
function* followDarkLines(ink: Ink, { labels, pixels }: Strokes, darkPen: number): Task<void> {
  const { values } = labels;
  const steps = neighbourSteps(labels);
  const queue = pixels.filter((at) => values[at] === darkPen);
  const follow = (at: number): void => {
    for (let side = 0; side < 8; side++) {
      const next = at + steps[side];
      if (values[next] === BARE || values[next] === darkPen || !isOverdrawn(ink, next, FADING_LOSS)) continue;
      values[next] = darkPen;
      queue.push(next);
    }
  };
  for (let head = 0; head < queue.length; yield) {
    for (const end = Math.min(queue.length, head + LISTED_PER_CHUNK); head < end; head++) follow(queue[head]);
  }
}

/** A pen shows its true colour only where it was pressed hard. */
function boldestLoss({ losses, density }: Ink, pixels: number[]): Pen {
  const least = quantile(
    pixels.map((at) => density[at]),
    0.6,
  );
  const boldest = pixels.filter((at) => density[at] >= least);
  return [0, 1, 2].map((channel) =>
    quantile(
      boldest.map((at) => losses[3 * at + channel]),
      0.5,
    ),
  ) as Pen;
}
