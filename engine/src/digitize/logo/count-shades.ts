import { labOfRgb } from '../../lib/colour/lab';
import type { ColourBin } from '../../lib/colour/picture-colour';
import { SUBJECT_ALPHA } from '../../lib/raster/subject-bounds';
import { inChunks, type Task } from '../../lib/tasks/task';
import type { GroundedPicture } from './on-ground';
import { Lie, type Slopes } from './slopes';

/** Five bits a channel. */
export const COLOUR_BIN_COUNT = 1 << 15;
const MOST_SAMPLES = 40_000;
const MOST_BINS = 500;
/** Three bits a channel. */
const POOL_BITS = 0b11100_11100_11100;
/** By how a sample's pure pixel lies. The brink of an edge may still hold a little of the other side. */
const WEIGHTS = [1, 0.1, 0.7, 0.7];
const [RED, GREEN, BLUE, WEIGHT, EVEN, FIELDS] = [0, 1, 2, 3, 4, 5];

interface Tally {
  stride: number;
  sums: Float32Array;
  /** Where in `sums` each bin with samples starts. */
  used: number[];
}

function sampleRow({ width, rgba }: GroundedPicture, { near, lies }: Slopes, tally: Tally, row: number): void {
  const { stride, sums, used } = tally;
  // Rows are staggered, so that no upright line falls between all the samples.
  for (
    let pixel = row * stride * width + (row % stride), end = (row * stride + 1) * width;
    pixel < end;
    pixel += stride
  ) {
    const pure = pixel + near[pixel];
    const at = 4 * pure;
    const lie = lies[pure];
    if (rgba[at + 3] < (lie > Lie.OnEdge ? SUBJECT_ALPHA / 2 : SUBJECT_ALPHA)) continue;
    const weight = WEIGHTS[lie];
    const bin = FIELDS * (((rgba[at] >> 3) << 10) | ((rgba[at + 1] >> 3) << 5) | (rgba[at + 2] >> 3));
    if (sums[bin + WEIGHT] === 0) used.push(bin);
    sums[bin + RED] += weight * rgba[at];
    sums[bin + GREEN] += weight * rgba[at + 1];
    sums[bin + BLUE] += weight * rgba[at + 2];
    sums[bin + WEIGHT] += weight;
    if (lie === Lie.Even) sums[bin + EVEN] += weight;
  }
}

/** The commonest bins, after the others have been pooled with their neighbours, so that no rare colour is lost. */
function pooledBins({ sums, used }: Tally): number[] {
  const byWeight = (one: number, other: number): number => sums[other + WEIGHT] - sums[one + WEIGHT];
  const weights = Float32Array.from(used, (at) => sums[at + WEIGHT]).sort();
  const least = weights.length > MOST_BINS ? weights[weights.length - MOST_BINS] : 0;
  const kept: number[] = [];
  const pools = new Map<number, number>();
  for (const at of used) {
    const key = sums[at + WEIGHT] > least ? -at - 1 : (at / FIELDS) & POOL_BITS;
    const pool = pools.get(key);
    if (pool === undefined) pools.set(key, kept[kept.push(at) - 1]);
    else for (let field = 0; field < FIELDS; field++) sums[pool + field] += sums[at + field];
  }
  return kept.sort(byWeight);
}

/** The subject's colours, commonest first. A pixel on a slope counts as the nearer end of it. */
export function* countShades(picture: GroundedPicture, slopes: Slopes): Task<ColourBin[]> {
  const { width, height } = picture;
  const stride = Math.ceil(Math.sqrt((width * height) / MOST_SAMPLES));
  const tally: Tally = { stride, sums: new Float32Array(COLOUR_BIN_COUNT * FIELDS), used: [] };
  yield* inChunks(Math.ceil(height / stride), Math.ceil((5000 * stride) / width), (start, end) => {
    for (let row = start; row < end; row++) sampleRow(picture, slopes, tally, row);
  });
  const { sums, used } = tally;
  const total = used.reduce((sum, at) => sum + sums[at + WEIGHT], 0);
  const commonest = pooledBins(tally);
  yield;
  return commonest.map((at) => {
    const mean = (channel: number): number => Math.round(sums[at + channel] / sums[at + WEIGHT]);
    const lab = labOfRgb(mean(RED), mean(GREEN), mean(BLUE));
    return { lab, share: sums[at + WEIGHT] / total, evenShare: sums[at + EVEN] / total };
  });
}
