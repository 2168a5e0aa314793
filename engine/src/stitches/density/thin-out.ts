import { measureBounds } from '../../design/centre-pattern';
import { Command, UNITS_PER_MM, type Pattern } from '../../design/pattern';
import { inChunks, type Task } from '../../lib/tasks/task';
import { LONGEST_STITCH_MM, SHORTEST_STITCH_MM } from '../needle';
import { Crowding, type CrowdingLimits } from './crowding';

/** Each pass takes loops that lie at least this much in a crowded patch, so the least harmful go first. */
const CROWDED_SHARES = [0.7, 0.5, 0.3, 0.1, 0.1];
/** A loop is up to this many stitches that end near where they began: a zigzag, split or not, or a bean's back stitch. */
const MOST_LOOP_STITCHES = 6;
const LOOP_GAP_UNITS = 0.9 * UNITS_PER_MM;
const LOCK_HOLES = 4;
const SAMPLES_PER_STITCH = 3;
const HOLES_PER_CHUNK = 2048;
const CELLS_PER_CHUNK = 1024;

interface Thinning {
  pattern: Pattern;
  crowding: Crowding;
  /** For each hole, the next one that is kept. */
  next: Int32Array;
}

function unitsApart({ x, y }: Pattern, a: number, b: number): number {
  return Math.hypot(x[a] - x[b], y[a] - y[b]);
}

function crowdedSamples({ pattern: { x, y }, crowding }: Thinning, from: number, to: number): number {
  let count = 0;
  for (let sample = 0; sample < SAMPLES_PER_STITCH; sample++) {
    const share = (sample + 0.5) / SAMPLES_PER_STITCH;
    if (crowding.isCrowded(x[from] + (x[to] - x[from]) * share, y[from] + (y[to] - y[from]) * share)) count++;
  }
  return count;
}

function isNearLock({ commands }: Pattern, first: number, last: number): boolean {
  for (let hole = first - LOCK_HOLES + 2; hole < last + LOCK_HOLES; hole++) {
    if (commands[hole] !== Command.Stitch) return true;
  }
  return false;
}

/** Skips the loop that begins at `start` if enough of it is crowded. Returns how many stitches it had, or zero. */
function skipLoop(thinning: Thinning, start: number, leastShare: number): number {
  const { pattern, crowding, next } = thinning;
  const holes = [start, next[start]];
  do holes.push(next[holes[holes.length - 1]]);
  while (holes.length <= MOST_LOOP_STITCHES && unitsApart(pattern, start, holes[holes.length - 1]) > LOOP_GAP_UNITS);
  const end = holes[holes.length - 1];
  const rejoin = next[end];
  const newMm = unitsApart(pattern, start, rejoin) / UNITS_PER_MM;
  const isLoop = unitsApart(pattern, start, end) <= LOOP_GAP_UNITS;
  if (!(isLoop && newMm >= SHORTEST_STITCH_MM && newMm <= LONGEST_STITCH_MM) || isNearLock(pattern, start, rejoin))
    return 0;
  const stitches = holes.slice(0, -1);
  const crowded = stitches.reduce((sum, hole) => sum + crowdedSamples(thinning, hole, next[hole]), 0);
  if (crowded < leastShare * SAMPLES_PER_STITCH * stitches.length) return 0;
  for (const hole of holes) crowding.count(hole, next[hole], -1);
  crowding.count(start, rejoin, 1);
  next[start] = rejoin;
  return stitches.length;
}

/** Goes in sewing order, so that the buried layers are thinned before the one that shows. */
function* thinOnce(thinning: Thinning, leastShare: number): Task<void> {
  const { next } = thinning;
  const last = next.length - 1;
  let hole = 0;
  yield* inChunks(last, HOLES_PER_CHUNK / 4, (_, end) => {
    while (hole < end) {
      const skipped = crowdedSamples(thinning, hole, next[hole]) > 0 ? skipLoop(thinning, hole, leastShare) : 0;
      // The loop after a skipped one stays, so that no gap is wider than one thread.
      for (let step = Math.max(1, skipped); step > 0; step--) hole = next[hole];
    }
  });
}

function* keptHoles({ pattern, next }: Thinning): Task<Pattern> {
  const { x, y, commands } = pattern;
  let count = 0;
  for (let hole = 0, last = -1; hole !== last; last = hole, hole = next[hole], count++) {
    x[count] = x[hole];
    y[count] = y[hole];
    commands[count] = commands[hole];
    if (count % HOLES_PER_CHUNK === 0) yield;
  }
  return { ...pattern, x: x.slice(0, count), y: y.slice(0, count), commands: commands.slice(0, count) };
}

/** Takes zigzags out of any spot where layers have piled up enough to break a needle. The given pattern is used up. */
export function* thinOut(pattern: Pattern, limits?: CrowdingLimits): Task<Pattern> {
  const { commands } = pattern;
  if (commands.length === 0) return pattern;
  const crowding = new Crowding(pattern, yield* measureBounds(pattern), limits);
  const next = new Int32Array(commands.length);
  yield* inChunks(commands.length, HOLES_PER_CHUNK, (start, end) => {
    for (let hole = start; hole < end; hole++) {
      next[hole] = Math.min(hole + 1, next.length - 1);
      crowding.count(commands[hole] === Command.Stitch ? hole - 1 : hole, hole, 1);
    }
  });
  const thinning = { pattern, crowding, next };
  let isThinned = false;
  for (const leastShare of CROWDED_SHARES) {
    let isCrowded = false;
    yield* inChunks(
      crowding.cellCount,
      CELLS_PER_CHUNK,
      (start, end) => (isCrowded = crowding.mark(start, end) || isCrowded),
    );
    if (!isCrowded) break;
    yield* thinOnce(thinning, leastShare);
    isThinned = true;
  }
  return isThinned ? yield* keptHoles(thinning) : pattern;
}
