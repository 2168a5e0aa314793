import type { Picture } from '../raster/picture';
import { SUBJECT_ALPHA } from '../raster/subject-bounds';
import { inChunks, type Task } from '../tasks/task';
import { labOfRgb, type Lab } from './lab';

export interface ColourBin {
  lab: Lab;
  /** Of all the subject's samples. */
  share: number;
  /** The part of `share` that lay in an even area, not on a thin line. */
  evenShare: number;
}

/** Five bits a channel. */
export const COLOUR_BIN_COUNT = 1 << 15;
const MOST_SAMPLES = 60_000;
const MOST_BINS = 1200;
/** A neighbour further away than this in RGB is another colour, not noise. */
const EDGE_SQUARED = 14 ** 2;
const EVEN_WEIGHT = 1;
/** A thin line may never reach its full colour, so it counts for less. */
const LINE_WEIGHT = 0.5;
const [RED, GREEN, BLUE, WEIGHT, EVEN, FIELDS] = [0, 1, 2, 3, 4, 5];

/** The subject's colours, commonest first, leaving out the blends where one colour meets another. */
export function* colourHistogram(picture: Picture): Task<ColourBin[]> {
  const { width, height } = picture;
  const stride = Math.ceil(Math.sqrt((width * height) / MOST_SAMPLES));
  const reachPx = Math.max(width, height) > 400 ? 2 : 1;
  const tally: Tally = { picture, stride, reachPx, sums: new Float32Array(COLOUR_BIN_COUNT * FIELDS), used: [] };
  yield* inChunks(Math.ceil(height / stride), Math.ceil((3000 * stride) / width), (start, end) => {
    for (let row = start; row < end; row++) sampleRow(tally, row);
  });
  const { sums, used } = tally;
  const total = used.reduce((sum, at) => sum + sums[at + WEIGHT], 0);
  const commonest = commonestOf(tally);
  yield;
  return commonest.map((at) => {
    const mean = (channel: number): number => Math.round(sums[at + channel] / sums[at + WEIGHT]);
    const lab = labOfRgb(mean(RED), mean(GREEN), mean(BLUE));
    return { lab, share: sums[at + WEIGHT] / total, evenShare: sums[at + EVEN] / total };
  });
}

interface Tally {
  picture: Picture;
  stride: number;
  reachPx: number;
  sums: Float32Array;
  /** Where in `sums` each bin with samples starts. */
  used: number[];
}

function commonestOf({ sums, used }: Tally): number[] {
  const weights = Float32Array.from(used, (at) => sums[at + WEIGHT]).sort();
  const least = weights[Math.max(0, weights.length - MOST_BINS)];
  const above = used.filter((at) => sums[at + WEIGHT] > least).sort((a, b) => sums[b + WEIGHT] - sums[a + WEIGHT]);
  return above.concat(used.filter((at) => sums[at + WEIGHT] === least)).slice(0, MOST_BINS);
}

function sampleRow({ picture, stride, reachPx, sums, used }: Tally, row: number): void {
  const { width, rgba } = picture;
  // Rows are staggered, so that no upright line falls between all the samples.
  const start = 4 * (row * stride * width + (row % stride));
  for (let at = start, end = 4 * (row * stride + 1) * width; at < end; at += 4 * stride) {
    if (rgba[at + 3] < SUBJECT_ALPHA) continue;
    const weight = Math.min(weightAlong(rgba, at, 4 * reachPx), weightAlong(rgba, at, 4 * reachPx * width));
    const bin = FIELDS * (((rgba[at] >> 3) << 10) | ((rgba[at + 1] >> 3) << 5) | (rgba[at + 2] >> 3));
    if (sums[bin + WEIGHT] === 0) used.push(bin);
    sums[bin + RED] += weight * rgba[at];
    sums[bin + GREEN] += weight * rgba[at + 1];
    sums[bin + BLUE] += weight * rgba[at + 2];
    sums[bin + WEIGHT] += weight;
    if (weight === EVEN_WEIGHT) sums[bin + EVEN] += weight;
  }
}

/** Not zero, so that a picture of nothing but blends still has colours. */
const BLEND_WEIGHT = 0.002;

function weightAlong(rgba: Uint8Array, at: number, step: number): number {
  const before = rgba[at - step + 3] >= SUBJECT_ALPHA ? at - step : at;
  const after = rgba[at + step + 3] >= SUBJECT_ALPHA ? at + step : at;
  let rise = 0;
  let fall = 0;
  let onward = 0;
  for (let channel = 0; channel < 3; channel++) {
    const into = rgba[at + channel] - rgba[before + channel];
    const out = rgba[after + channel] - rgba[at + channel];
    rise += into * into;
    fall += out * out;
    onward += into * out;
  }
  if (rise < EDGE_SQUARED && fall < EDGE_SQUARED) return EVEN_WEIGHT;
  if (before === at || after === at) return BLEND_WEIGHT;
  return onward > 0 && rise >= EDGE_SQUARED && fall >= EDGE_SQUARED ? BLEND_WEIGHT : LINE_WEIGHT;
}
