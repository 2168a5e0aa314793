import type { KeyColours } from '../../design/artwork';
import type { Thread } from '../../design/thread';
import { labOfHex } from '../../lib/colour/lab';
import type { Task } from '../../lib/tasks/task';
import { tabulateBlends, type BlendTable } from './blend-table';

/** Only spools that are among the best few for some key colour are tried. */
const NEAREST_SPOOLS = 6;
const MOST_CANDIDATES = 64;
/** A thread must lower the picture's mean error by this much to be worth a change of spool. */
const LEAST_GAIN = 0.04;
/** An error this large counts double, so that a small accent is not given up for a finer gradient. */
const GLARING_ERROR = 10;
/** Streaks count for more here than in the table, because a real blend also shows its links. */
const STREAK_WEIGHT = 1.2;
const SWAP_ROUNDS = 2;
const BLEND_ROUNDS = 3;
/** Less of a thread than this would be a few lone strokes, which are not worth their links. */
const LEAST_BLEND_SHARE = 0.1;

interface Problem {
  table: BlendTable;
  weights: Float32Array;
}

/** For each key colour, the four numbers of a BlendTable entry for its best blend so far. */
type Blends = Float32Array;

/** The picture's error once `thread` is mixed in by the best amount. Writes the new blends to `out`, if given. */
function errorWith({ table, weights }: Problem, blends: Blends, thread: number, out?: Blends): number {
  const { values, threadCount } = table;
  const { sqrt } = Math;
  let total = 0;
  for (let key = 0, at = 0, from = 4 * thread; key < weights.length; key++, at += 4, from += 4 * threadCount) {
    const x = blends[at];
    const y = blends[at + 1];
    const z = blends[at + 2];
    const dx = values[from] - x;
    const dy = values[from + 1] - y;
    const dz = values[from + 2] - z;
    const moreStreak = values[from + 3] - blends[at + 3];
    const slope = x * dx + y * dy + z * dz + moreStreak / 2;
    const curve = dx * dx + dy * dy + dz * dz + 1e-9;
    const share = -slope < LEAST_BLEND_SHARE * curve ? 0 : -slope > curve ? 1 : -slope / curve;
    const error = sqrt(x * x + y * y + z * z + blends[at + 3] + share * (2 * slope + share * curve) + 1);
    total += weights[key] * error * (1 + error / GLARING_ERROR);
    if (out === undefined || share === 0) continue;
    out[at] = x + share * dx;
    out[at + 1] = y + share * dy;
    out[at + 2] = z + share * dz;
    out[at + 3] += share * moreStreak;
  }
  return total;
}

function errorAlone({ values, threadCount }: BlendTable, key: number, thread: number): number {
  const at = 4 * (key * threadCount + thread);
  return values[at] * values[at] + values[at + 1] * values[at + 1] + values[at + 2] * values[at + 2] + values[at + 3];
}

/** Starts each key colour from its best single thread, then mixes in each of the others a few times over. */
function blendsOf(problem: Problem, chosen: number[]): { blends: Blends; error: number } {
  const { table, weights } = problem;
  const blends = new Float32Array(4 * weights.length);
  for (let key = 0; key < weights.length; key++) {
    let best = chosen[0];
    let least = Infinity;
    for (let i = 0; i < chosen.length; i++) {
      const error = errorAlone(table, key, chosen[i]);
      if (error >= least) continue;
      least = error;
      best = chosen[i];
    }
    const at = 4 * (key * table.threadCount + best);
    blends.set(table.values.subarray(at, at + 4), 4 * key);
  }
  let error = 0;
  for (let round = 0; round < BLEND_ROUNDS; round++) {
    for (const thread of chosen) error = errorWith(problem, blends, thread, blends);
  }
  return { blends, error };
}

/** The candidate that helps `chosen` most. */
function bestAddition(problem: Problem, chosen: number[], candidates: number[]): number | undefined {
  const blends = chosen.length > 0 ? blendsOf(problem, chosen).blends : undefined;
  let best: number | undefined;
  let least = Infinity;
  for (const thread of candidates) {
    if (chosen.includes(thread)) continue;
    const error = blends ? errorWith(problem, blends, thread) : blendsOf(problem, [thread]).error;
    if (error >= least) continue;
    least = error;
    best = thread;
  }
  return best;
}

function* shortlist({ table, weights }: Problem): Task<number[]> {
  const { values, threadCount } = table;
  const votes = new Float32Array(threadCount);
  const streaks = new Float32Array(threadCount);
  for (let key = 0; key < weights.length; key++) {
    for (let thread = 0; thread < threadCount; thread++) streaks[thread] = values[4 * (key * threadCount + thread) + 3];
    for (let rank = 1; rank <= Math.min(NEAREST_SPOOLS, threadCount); rank++) {
      let nearest = 0;
      for (let thread = 1; thread < threadCount; thread++) if (streaks[thread] < streaks[nearest]) nearest = thread;
      votes[nearest] += Math.sqrt(weights[key]) / rank;
      streaks[nearest] = Infinity;
    }
    yield;
  }
  const voted = Array.from(votes.keys()).filter((thread) => votes[thread] > 0);
  return voted.sort((one, other) => votes[other] - votes[one] || one - other).slice(0, MOST_CANDIDATES);
}

function* improveBySwaps(problem: Problem, first: number[], candidates: number[]): Task<number[]> {
  let chosen = first;
  let { error } = blendsOf(problem, chosen);
  for (let turn = 0; turn < SWAP_ROUNDS * chosen.length; turn++) {
    const [leaving, ...rest] = chosen;
    const others = candidates.filter((thread) => thread !== leaving);
    const swapped = [...rest, bestAddition(problem, rest, others) ?? leaving];
    yield;
    const swappedError = blendsOf(problem, swapped).error;
    chosen = swappedError < error ? swapped : [...rest, leaving];
    error = Math.min(error, swappedError);
    yield;
  }
  return chosen;
}

function* withoutIdle(problem: Problem, all: number[]): Task<number[]> {
  let chosen = all;
  for (const thread of all) {
    const rest = chosen.filter((other) => other !== thread);
    if (rest.length > 0 && blendsOf(problem, rest).error - blendsOf(problem, chosen).error < LEAST_GAIN) chosen = rest;
    yield;
  }
  return chosen;
}

/** Up to `mostThreads` spools, chosen together for how well their blends give the key colours. Lightest first. */
export function* chooseThreads(keys: KeyColours, spools: Thread[], mostThreads: number): Task<Thread[]> {
  const labs = spools.map(({ rgb }) => labOfHex(rgb));
  const problem = { table: yield* tabulateBlends(keys.shadeTable, labs), weights: keys.weights };
  const { values } = problem.table;
  for (let at = 3; at < values.length; at += 4) values[at] *= STREAK_WEIGHT;
  const candidates = yield* shortlist(problem);
  const greedy: number[] = [];
  while (greedy.length < Math.min(mostThreads, candidates.length)) {
    greedy.push(bestAddition(problem, greedy, candidates)!);
    yield;
  }
  const chosen = yield* withoutIdle(problem, yield* improveBySwaps(problem, greedy, candidates));
  return chosen.sort((one, other) => labs[other][0] - labs[one][0]).map((index) => spools[index]);
}
