import type { Rgb } from '../colour/lab';
import { quantile } from '../raster/quantile';
import { inChunks, type Task } from '../tasks/task';
import { LISTED_PER_CHUNK } from '../trace/label-map';
import { greyLoss, type Ink } from './measure-ink';
import type { Strokes } from './select-strokes';

/** A pen or crayon, as the light that it takes from white paper in red, green and blue, from 0 to 255. */
export type Pen = Rgb;

/**
 * Pressing harder changes how much light a pen takes, but not the proportions between the channels. Those
 * proportions are a pixel's tint, a point on a square grid with grey in the middle.
 */
const TINT_REACH = 10;
const TINT_SIDE = 2 * TINT_REACH + 1;
const GREY_TINT = TINT_REACH * TINT_SIDE + TINT_REACH;
const LEAST_TINT_GAP = 2.5;
const MOST_PENS = 8;
/** A pen must have drawn this share of the ink, or less the further its tint lies from the others. */
const LEAST_PEN_SHARE = 0.1;
const LEAST_FAR_PEN_SHARE = 0.004;
/** A line over crayon is this much greyer than both its sides. */
const OVERDRAWN_LOSS = 36;
const OVERDRAWN_REACH_PX = 4;
const SAMPLES = 8000;

/** Finds the pens and gives each drawn pixel its pen's number, from 1 up. */
export function* findPens(ink: Ink, { labels, pixels }: Strokes): Task<Pen[]> {
  const stride = Math.ceil(pixels.length / SAMPLES);
  const samples = Array.from({ length: pixels.length / stride }, (_, i) => pixels[i * stride]);
  const weights = new Float32Array(TINT_SIDE ** 2);
  const tints: number[] = [];
  yield* inChunks(samples.length, LISTED_PER_CHUNK / 2, (start, end) => {
    for (const at of samples.slice(start, end))
      weights[(tints[tints.length] = tintAt(ink, at))] += ink.density[at] ** 2;
  });
  const peaks = tintPeaks(weights);
  yield;
  const penOfTint = Uint8Array.from(weights, (_, tint) => peaks.indexOf(nearestTint(tint, peaks)) + 1);
  yield* inChunks(pixels.length, LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) labels.values[pixels[i]] = penOfTint[tintAt(ink, pixels[i])];
  });
  const pens: Pen[] = [];
  for (const peak of peaks) {
    pens.push(
      boldestLoss(
        ink,
        samples.filter((_, i) => tintGap(tints[i], peak) < LEAST_TINT_GAP),
      ),
    );
    yield;
  }
  return pens;
}

function tintAt(ink: Ink, at: number): number {
  const { losses, density, width } = ink;
  const red = losses[3 * at];
  const green = losses[3 * at + 1];
  const blue = losses[3 * at + 2];
  if (red === green && green === blue) return GREY_TINT;
  const grey = red < green ? (red < blue ? red : blue) : green < blue ? green : blue;
  if (
    grey > OVERDRAWN_LOSS &&
    (isOverdrawn(ink, at, OVERDRAWN_REACH_PX, grey) || isOverdrawn(ink, at, OVERDRAWN_REACH_PX * width, grey))
  ) {
    return GREY_TINT;
  }
  const scale = TINT_REACH / density[at];
  return (
    ((scale * (red - green) + TINT_REACH + 0.5) | 0) * TINT_SIDE +
    ((scale * ((red + green) / 2 - blue) + TINT_REACH + 0.5) | 0)
  );
}

/** Crayon lends its tint to a dark line that it lies under or beside. */
function isOverdrawn({ losses, density }: Ink, at: number, step: number, grey: number): boolean {
  const side = density[at - step] > density[at + step] ? at - step : at + step;
  const sideGrey = greyLoss(losses, side);
  if (density[side] - sideGrey < density[at] - grey + 10 || density[side] < 60) return false;
  return grey - OVERDRAWN_LOSS > Math.max(sideGrey, greyLoss(losses, 2 * at - side));
}

function tintGap(one: number, other: number): number {
  const across = (one % TINT_SIDE) - (other % TINT_SIDE);
  const down = Math.floor(one / TINT_SIDE) - Math.floor(other / TINT_SIDE);
  return Math.sqrt(across * across + down * down);
}

function nearestTint(tint: number, others: number[]): number {
  return others.reduce((best, other) => (tintGap(tint, other) < tintGap(tint, best) ? other : best));
}

/** The tints that stand out from those around them, commonest first. */
function tintPeaks(weights: Float32Array): number[] {
  const around = (values: Float32Array, tint: number): number[] =>
    [-TINT_SIDE, 0, TINT_SIDE].flatMap((down) => [-1, 0, 1].map((across) => values[tint + down + across] ?? 0));
  const total = weights.reduce((sum, weight) => sum + weight);
  const near = weights.map((own, tint) => around(weights, tint).reduce((sum, weight) => sum + weight, own) / total);
  const summits = [...near.keys()]
    .filter((tint) => weights[tint] > 0 || near[tint] > 0)
    .sort((one, other) => near[other] - near[one]);
  const peaks = summits.slice(0, 1);
  for (const tint of summits) {
    const gap = tintGap(tint, nearestTint(tint, peaks));
    if (peaks.length === MOST_PENS || gap < LEAST_TINT_GAP || near[tint] < Math.max(...around(near, tint))) continue;
    if (near[tint] >= Math.max(LEAST_FAR_PEN_SHARE, LEAST_PEN_SHARE * (LEAST_TINT_GAP / gap) ** 4)) peaks.push(tint);
  }
  return peaks;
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
