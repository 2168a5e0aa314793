import { distanceBetween, type Point } from '../../lib/geometry/point';
import { distanceToPath } from '../../lib/geometry/vectors';
import { SHORTEST_STITCH_MM } from '../../stitches/needle';
import type { RunAreas } from './run-areas';
import type { ThreadTally } from './thread-tally';

/** The stitch that takes a loop's place. A longer one would show across the grain. */
const LONGEST_SHORT_CUT_MM = 1.5;
const LEAST_SAVING_MM = 1;
/** Enough for one lap of a contour fill. */
const MOST_LOOP_HOLES = 150;
/** By the threads that would be left: bare cloth counts heavily against dropping a loop. */
const WORTH_BY_THREADS = [-3, 0.7, 1];
const LONGEST_JOINED_MM = 3.2;
const JOIN_TOLERANCE_MM = 0.12;

/** The length of thread up to each hole. */
function mileage(holes: Point[]): number[] {
  let sum = 0;
  return holes.map((hole, i) => (sum += i > 0 ? distanceBetween(holes[i - 1], hole) : 0));
}

/** The hole at which the thread first comes back beside the hole `first`, or `first` if it does not. */
function loopEnd(holes: Point[], threadMm: number[], first: number): number {
  const limit = Math.min(holes.length - 1, first + MOST_LOOP_HOLES);
  let end = first;
  let bestSavingMm = LEAST_SAVING_MM;
  for (let last = first + 2; last <= limit; last++) {
    const cutMm = distanceBetween(holes[first], holes[last]);
    const savingMm = threadMm[last] - threadMm[first] - cutMm;
    if (cutMm <= LONGEST_SHORT_CUT_MM && savingMm > cutMm && savingMm > bestSavingMm) {
      end = last;
      bestSavingMm = savingMm;
    } else if (end > first) break;
    // It cannot be back before it has come the whole way.
    const soonestMm = threadMm[last] + cutMm - LONGEST_SHORT_CUT_MM;
    while (last < limit && threadMm[last + 1] < soonestMm) last++;
  }
  return end;
}

/** Takes a loop off the tally, if what lies there can do without it. */
function tryDrop(loop: Point[], lengthMm: number, tally: ThreadTally): boolean {
  tally.count(loop, -1);
  const savingMm = lengthMm - distanceBetween(loop[0], loop[loop.length - 1]);
  const isDropped = tally.accepts(tally.meanOf(WORTH_BY_THREADS, loop), savingMm);
  tally.count(isDropped ? [loop[0], loop[loop.length - 1]] : loop, 1);
  return isDropped;
}

/** Shrinking halves the stitches too, and holes break needles as thread does. */
function joined(holes: Point[], areas: RunAreas): Point[] {
  const out = [holes[0]];
  for (let i = 1; i < holes.length - 1; i++) {
    const stitch = [out[out.length - 1], holes[i + 1]];
    const isSpare =
      areas.has(holes[i].x, holes[i].y) &&
      (distanceBetween(stitch[0], holes[i]) < SHORTEST_STITCH_MM ||
        (distanceBetween(stitch[0], stitch[1]) <= LONGEST_JOINED_MM &&
          distanceToPath(holes[i], stitch, 0, 1) <= JOIN_TOLERANCE_MM));
    if (!isSpare) out.push(holes[i]);
  }
  return [...out.slice(1), holes[holes.length - 1]];
}

/** The holes after the first of a shrunk run, without some of its loops and pairs of rows, the most crowded first. */
export function dropLoops(holes: Point[], areas: RunAreas, tally: ThreadTally): Point[] {
  const threadMm = mileage(holes);
  const isInside = holes.map(({ x, y }) => areas.has(x, y));
  const drops = (first: number, last: number): boolean =>
    isInside.slice(first, last).every(Boolean) &&
    areas.followsGrain(holes, first, last) &&
    tryDrop(holes.slice(first, last + 1), threadMm[last] - threadMm[first], tally);
  const kept = [holes[0]];
  for (let first = 0, next; first + 1 < holes.length; first = next) {
    const last = isInside[first] && tally.isOwed ? loopEnd(holes, threadMm, first) : first;
    next = last > first && drops(first, last) ? last : first + 1;
    if (isInside[first]) tally.owe(threadMm[next] - threadMm[first]);
    kept.push(holes[next]);
  }
  return joined(kept, areas);
}
