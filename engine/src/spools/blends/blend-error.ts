import type { KeyColours } from '../../design/artwork';
import type { Thread } from '../../design/thread';
import { labOfHex, type Lab } from '../../lib/colour/lab';
import type { Task } from '../../lib/tasks/task';
import { tabulateBlends, type BlendTable } from './blend-table';

/** An error this large counts double, so that a small accent is not given up for a finer gradient. */
const GLARING_ERROR = 10;
const BLEND_ROUNDS = 3;
/** Less of a thread than this would be a few lone strokes, which are not worth their links. */
const LEAST_BLEND_SHARE = 0.2;

/** A picture's key colours against some threads, which are named by their place in the table. */
export interface BlendProblem {
  table: BlendTable;
  weights: Float32Array;
}

/** For each key colour, the four numbers of a BlendTable entry for its best blend so far. */
type Blends = Float32Array;

export function* blendProblem(keys: KeyColours, threadLabs: Lab[]): Task<BlendProblem> {
  const table = yield* tabulateBlends(keys, threadLabs);
  const { values, emphases } = table;
  for (let entry = 0; entry < values.length / 4; entry++)
    values[4 * entry + 3] *= emphases[(entry / threadLabs.length) | 0];
  return { table, weights: keys.weights };
}

/** The picture's error once `thread` is mixed in by the best amount. Writes the new blends to `out`, if given. */
export function errorWith({ table, weights }: BlendProblem, blends: Blends, thread: number, out?: Blends): number {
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
export function blendsOf(problem: BlendProblem, chosen: number[]): { blends: Blends; error: number } {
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
    for (let field = 0; field < 4; field++) blends[4 * key + field] = table.values[at + field];
  }
  let error = 0;
  for (let round = 0; round < BLEND_ROUNDS; round++) {
    for (const thread of chosen) error = errorWith(problem, blends, thread, blends);
  }
  return { blends, error };
}

/**
 * How far the best blends of these spools are from a painting, streaks included, in about CIEDE2000. It takes a few
 * milliseconds for a dozen spools, so give it the ones that `chooseThreads` took and not a whole chart.
 */
export function* paintingError(keys: KeyColours, spools: Thread[]): Task<number> {
  const problem = yield* blendProblem(
    keys,
    spools.map(({ rgb }) => labOfHex(rgb)),
  );
  const { error } = blendsOf(problem, Array.from(spools.keys()));
  // The even error that would cost as much.
  return (GLARING_ERROR / 2) * (Math.sqrt(1 + (4 * error) / GLARING_ERROR) - 1);
}
