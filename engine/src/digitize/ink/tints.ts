import { greyLoss, type Ink } from './measure-ink';

/**
 * Pressing harder changes how much light a pen takes, but not the proportions between the channels. Those
 * proportions are a pixel's tint: an index into a square grid with grey in the middle and pure hues at the rim.
 */
const REACH = 10;
const SIDE = 2 * REACH + 1;
export const TINT_COUNT = SIDE * SIDE;
export const GREY_TINT = REACH * SIDE + REACH;

const LEAST_GAP = 2.5;
const MOST_PEAKS = 8;
/** A pen must have drawn this share of the ink, or less the further its tint lies from the others. */
const LEAST_SHARE = 0.1;
const LEAST_FAR_SHARE = 0.004;
/** Between two pens the ink must thin out to this share of the lesser. */
const MOST_SADDLE = 0.7;
/** Compression drains thin lines of colour, so beyond this distance from grey, saturation counts for less than hue. */
const COLOURFUL = 3;
const SATURATION_WEIGHT = 0.4;

/** A line over crayon is this much greyer than both its sides. */
const OVERDRAWN_LOSS = 20;
const RULING_ALLOWANCE = 0.7;

const OVERDRAWN_REACH_PX = 4;
const LEAST_CRAYON_DENSITY = 60;

export function tintAt(ink: Ink, at: number): number {
  const { losses, density } = ink;
  const red = losses[3 * at];
  const green = losses[3 * at + 1];
  const blue = losses[3 * at + 2];
  if (red === green && green === blue) return GREY_TINT;
  if (red > OVERDRAWN_LOSS && isOverdrawn(ink, at, OVERDRAWN_LOSS)) return GREY_TINT;
  const scale = REACH / density[at];
  return ((scale * (red - green) + REACH + 0.5) | 0) * SIDE + ((scale * ((red + green) / 2 - blue) + REACH + 0.5) | 0);
}

/** Whether the pixel is on a dark line that lies over or beside crayon, and so has borrowed its tint. */
export function isOverdrawn(ink: Ink, at: number, leastLoss: number): boolean {
  const { losses, density, clutter } = ink;
  const grey = greyLoss(losses, at);
  const mostSideGrey = grey - leastLoss - RULING_ALLOWANCE * Math.max(clutter[0], clutter[1]);
  for (let step = OVERDRAWN_REACH_PX, axis = 0; axis < 2; axis++, step *= ink.width) {
    const side = density[at - step] > density[at + step] ? at - step : at + step;
    if (density[side] < LEAST_CRAYON_DENSITY || density[2 * side - at] < LEAST_CRAYON_DENSITY) continue;
    const sideGrey = greyLoss(losses, side);
    // A heavier streak of the same crayon is darker too, but more colourful, where a dark line is less so.
    if (density[at] - grey > density[side] - sideGrey) continue;
    if (mostSideGrey > sideGrey && mostSideGrey > greyLoss(losses, 2 * at - side)) return true;
  }
  return false;
}

export function tintGap(one: number, other: number): number {
  const across = (one % SIDE) - (other % SIDE);
  const down = Math.floor(one / SIDE) - Math.floor(other / SIDE);
  return Math.sqrt(across * across + down * down);
}

export function nearestTint(tint: number, others: number[]): number {
  return others.reduce((best, other) => (tintGap(tint, other) < tintGap(tint, best) ? other : best));
}

/** The tints that stand out from those around them, commonest first. */
export function tintPeaks(weights: Float32Array): number[] {
  const total = weights.reduce((sum, weight) => sum + weight);
  const beside = (tint: number): number[] => [-SIDE, -1, 1, SIDE].map((step) => weights[tint + step] ?? 0);
  const summits = [...weights.keys()]
    .filter((tint) => weights[tint] > 0 && weights[tint] >= Math.max(...beside(tint)))
    .map((tint) => ({ tint, share: beside(tint).reduce((sum, weight) => sum + weight, weights[tint]) / total }))
    .sort((one, other) => other.share - one.share);
  const peaks: number[] = [];
  for (const { tint, share } of summits) {
    const standsApartFrom = (peak: number): boolean => {
      const gap = penGap(tint, peak);
      const isCommon = share >= Math.max(LEAST_FAR_SHARE, LEAST_SHARE * (LEAST_GAP / gap) ** 3);
      return gap >= LEAST_GAP && isCommon && saddleBetween(weights, tint, peak) <= MOST_SADDLE * weights[tint];
    };
    if (peaks.length < MOST_PEAKS && peaks.every(standsApartFrom)) peaks.push(tint);
  }
  return peaks;
}

function penGap(one: number, other: number): number {
  const saturations = [tintGap(one, GREY_TINT), tintGap(other, GREY_TINT)];
  const discounted = Math.min(...saturations) > COLOURFUL ? saturations[0] - saturations[1] : 0;
  return Math.sqrt(tintGap(one, other) ** 2 - (1 - SATURATION_WEIGHT ** 2) * discounted ** 2);
}

function saddleBetween(weights: Float32Array, one: number, other: number): number {
  const steps = Math.ceil(tintGap(one, other));
  const along = (from: number, to: number, step: number): number => Math.round(from + ((to - from) * step) / steps);
  const path = Array.from({ length: steps }, (_, step) => {
    const row = along(Math.floor(one / SIDE), Math.floor(other / SIDE), step);
    return weights[row * SIDE + along(one % SIDE, other % SIDE, step)];
  });
  return Math.min(...path);
}
