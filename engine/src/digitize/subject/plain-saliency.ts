import { labPixels } from '../../lib/colour/lab';
import { blur } from '../../lib/raster/blur';
import type { Picture } from '../../lib/raster/picture';
import { resampleGrid, resamplePicture } from '../../lib/raster/resample';
import { inChunks, type Task } from '../../lib/tasks/task';

const SIDE = 96;
const COUNT = SIDE * SIDE;
const SIZE = { width: SIDE, height: SIDE };
const BARRIER_SWEEPS = 4;
const COLOUR_ROUNDS = 4;
const SMOOTHING_SWEEPS = 4;
/** Shade changes within one surface, so it counts for less than hue. */
const CHANNEL_WEIGHTS = [0.6, 1.2, 1.2];
const BIN_SIZES = [12, 7, 7];
const BINS_PER_CHANNEL = 32;
const CENTRE_SPREAD = 0.38;
const NEIGHBOUR_PULL = 1.6;
const EDGE_GAP = 9;
const PRIOR_WEIGHT = 2.5;

/** Subjects often stand on the bottom edge, so only the other three are taken for background. */
function isSeed(pixel: number): boolean {
  return pixel < SIDE || pixel % SIDE === 0 || pixel % SIDE === SIDE - 1;
}

/** For each pixel, the least range of values that a path from the border has to cross. */
function* barriers(values: Float32Array): Task<Float32Array> {
  const range = Float32Array.from(values, (_, pixel) => (isSeed(pixel) ? 0 : Infinity));
  const [highs, lows] = [values.slice(), values.slice()];
  const relax = (pixel: number, from: number): void => {
    if (!(range[from] < range[pixel])) return;
    const high = Math.max(highs[from], values[pixel]);
    const low = Math.min(lows[from], values[pixel]);
    if (high - low >= range[pixel]) return;
    range[pixel] = high - low;
    highs[pixel] = high;
    lows[pixel] = low;
  };
  for (let sweep = 0; sweep < BARRIER_SWEEPS; sweep++) {
    const step = sweep % 2 ? -1 : 1;
    for (let pixel = step > 0 ? 0 : COUNT - 1; pixel >= 0 && pixel < COUNT; pixel += step) {
      relax(pixel, pixel - step);
      relax(pixel, pixel - step * SIDE);
    }
    yield;
  }
  return range;
}

/** From 0 to 1: high for what is central and walled off from the border by colour. */
function* priorOf(channels: Float32Array[]): Task<Float32Array> {
  const prior = new Float32Array(COUNT);
  for (const channel of channels) {
    const range = yield* barriers((yield* blur({ ...SIZE, values: channel }, 0.8)).values);
    range.forEach((value, pixel) => (prior[pixel] += value));
  }
  prior.forEach((value, pixel) => {
    const offCentre = Math.hypot((pixel % SIDE) / SIDE - 0.5, pixel / COUNT - 0.5);
    prior[pixel] = value * Math.exp(-((offCentre / CENTRE_SPREAD) ** 2) / 2);
  });
  yield;
  const sample = prior.filter((_, pixel) => pixel % 7 === 0).sort();
  const high = sample[Math.floor(0.95 * sample.length)] || 1;
  return prior.map((value) => Math.min(1, value / high));
}

/** For each pixel, the log odds that its colour belongs to the subject as it is now believed to be. */
function colourOdds(bins: Int32Array, belief: Float32Array): Float32Array {
  const [inner, outer] = [0, 1].map(() => new Float32Array(BINS_PER_CHANNEL ** 3));
  let innerTotal = 1;
  belief.forEach((share, pixel) => {
    inner[bins[pixel]] += share;
    outer[bins[pixel]] += 1 - share;
    innerTotal += share;
  });
  const balance = Math.sqrt((COUNT + 2 - innerTotal) / innerTotal);
  return belief.map((_, pixel) => Math.log((balance * (inner[bins[pixel]] + 1)) / (outer[bins[pixel]] + 1)));
}

/** How strongly each pixel is tied to the one `offset` further on: fully within a surface, hardly across an edge. */
function tiesTo(channels: Float32Array[], offset: number): Float32Array {
  const [first, second, third] = channels;
  return first.map((_, at) => {
    const to = Math.min(COUNT - 1, at + offset);
    const gap = Math.hypot(first[at] - first[to], second[at] - second[to], third[at] - third[to]);
    return NEIGHBOUR_PULL * Math.exp(-((gap / EDGE_GAP) ** 2) / 2);
  });
}

function agreeWithNeighbours(belief: Float32Array, odds: Float32Array, [right, down]: Float32Array[]): void {
  for (let at = 0; at < COUNT; at++) {
    if (isSeed(at)) continue;
    let sum = odds[at] + right[at - 1] * (2 * belief[at - 1] - 1) + right[at] * (2 * belief[at + 1] - 1);
    sum += down[at - SIDE] * (2 * belief[at - SIDE] - 1);
    if (at + SIDE < COUNT) sum += down[at] * (2 * belief[at + SIDE] - 1);
    belief[at] = 1 / (1 + Math.exp(-sum));
  }
}

/** Stands in for the model, with the same input and output. It suits a central subject whose colours differ from its surroundings. */
export function* plainSaliency(square: Picture): Task<Uint8Array> {
  const lab = yield* labPixels((yield* resamplePicture(square, SIZE)).rgba);
  const channels = CHANNEL_WEIGHTS.map((weight, channel) =>
    new Float32Array(COUNT).map((_, pixel) => weight * lab[3 * pixel + channel]),
  );
  const bins = new Int32Array(COUNT);
  yield* inChunks(COUNT, 2048, (start, end) => {
    for (let at = 3 * start; at < 3 * end; at++) {
      const pixel = Math.floor(at / 3);
      bins[pixel] = bins[pixel] * BINS_PER_CHANNEL + (Math.round(lab[at] / BIN_SIZES[at % 3]) & (BINS_PER_CHANNEL - 1));
    }
  });
  const prior = yield* priorOf(channels);
  const ties: Float32Array[] = [];
  for (const offset of [1, SIDE]) {
    yield;
    ties.push(tiesTo(channels, offset));
  }
  const belief = prior.map((value) => Math.max(0, Math.min(1, 3 * value - 0.9)));
  for (let round = 0; round < COLOUR_ROUNDS; round++) {
    yield;
    const odds = colourOdds(bins, belief).map((value, pixel) => value + PRIOR_WEIGHT * (2 * prior[pixel] - 1));
    yield* inChunks(SMOOTHING_SWEEPS, 1, () => agreeWithNeighbours(belief, odds, ties));
  }
  const smooth = yield* blur({ ...SIZE, values: belief.map((share) => 255 * share) }, 1);
  return new Uint8Array((yield* resampleGrid(smooth, square)).values);
}
