import { rootOf } from '../../lib/raster/components';
import { inChunks, type Task } from '../../lib/tasks/task';

/** The light that the colouring takes in each cell. */
export interface CellLosses {
  width: number;
  /** The cells that have colouring and no line. */
  cells: Int32Array;
  /** 1 for each of those. Joining counts a patch's cells here, at its first. */
  sizes: Int32Array;
  /** Three levels a cell. Joining leaves a patch's mean here. */
  losses: Float32Array;
}

/**
 * A crayon takes the three channels in the same proportions however hard it is pressed. Two patches are one crayon
 * while the paler is off those proportions by these levels and this share, and their lightness is this close.
 */
const ONE_CRAYON = { levels: 5, share: 0.09, lightness: 62 };
/** A patch of one cell may be this many times further off, and a larger one by less. */
const GRAIN_SLACK = 3.4;
const STEPS_PER_UNIT = 8;
const STEP_COUNT = 40;
const PER_CHUNK = 2048;

/** How unlike two colours in `losses` are: 1 at the limit for one crayon. */
export function unlikeness(
  losses: ArrayLike<number>,
  one: number,
  other: number,
  lightness = ONE_CRAYON.lightness,
): number {
  const red = losses[3 * one];
  const green = losses[3 * one + 1];
  const blue = losses[3 * one + 2];
  const otherRed = losses[3 * other];
  const otherGreen = losses[3 * other + 1];
  const otherBlue = losses[3 * other + 2];
  const own = red * red + green * green + blue * blue + 1;
  const theirs = otherRed * otherRed + otherGreen * otherGreen + otherBlue * otherBlue + 1;
  const shared = red * otherRed + green * otherGreen + blue * otherBlue;
  const paler = own < theirs ? own : theirs;
  const offSquared = paler - (shared * shared) / (own + theirs - paler);
  const lighter = (0.3 * (red - otherRed) + 0.6 * (green - otherGreen) + 0.1 * (blue - otherBlue)) / lightness;
  const allowedSquared = ONE_CRAYON.levels * ONE_CRAYON.levels + ONE_CRAYON.share * ONE_CRAYON.share * paler;
  return Math.sqrt(offSquared / allowedSquared + lighter * lighter);
}

/**
 * Joins cells into patches of one crayon, the most alike first, and never across a line. Returns each listed cell's
 * patch, by the first cell of it.
 */
export function* joinPatches({ width, cells, sizes, losses }: CellLosses): Task<Int32Array> {
  const parents = new Int32Array(sizes.length);
  // A pair is a cell's number doubled, plus one for the neighbour below. Pairs as unlike as each other form a chain.
  const firstPairs = new Int32Array(STEP_COUNT).fill(-1);
  const nextPairs = new Int32Array(2 * sizes.length);
  yield* inChunks(cells.length, PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const cell = (parents[cells[i]] = cells[i]);
      for (let pair = 2 * cell, other = cell + 1; pair < 2 * cell + 2; pair++, other = cell + width) {
        if (!sizes[other]) continue;
        const step = (STEPS_PER_UNIT * unlikeness(losses, cell, other)) | 0;
        if (step >= STEP_COUNT) continue;
        nextPairs[pair] = firstPairs[step];
        firstPairs[step] = pair;
      }
    }
  });
  const joinChain = (first: number): number => {
    let pair = first;
    for (let left = 2 * PER_CHUNK; pair >= 0 && left > 0; pair = nextPairs[pair], left--) {
      const one = rootOf(parents, pair >> 1);
      const other = rootOf(parents, (pair >> 1) + (pair & 1 ? width : 1));
      if (one === other) continue;
      const minor = sizes[one] < sizes[other] ? one : other;
      const major = one + other - minor;
      if (unlikeness(losses, one, other) > 1 + GRAIN_SLACK / Math.sqrt(sizes[minor])) continue;
      parents[minor] = major;
      const share = sizes[minor] / (sizes[major] += sizes[minor]);
      for (let channel = 0; channel < 3; channel++)
        losses[3 * major + channel] += share * (losses[3 * minor + channel] - losses[3 * major + channel]);
    }
    return pair;
  };
  for (const first of firstPairs) for (let pair = first; pair >= 0; yield) pair = joinChain(pair);
  yield* inChunks(cells.length, 4 * PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) parents[cells[i]] = rootOf(parents, cells[i]);
  });
  return parents;
}
