import { distanceBetween, type Point } from '../../lib/geometry/point';
import { pointBetween } from '../../lib/geometry/vectors';
import type { Hole } from './ground';
import type { Resizing } from './resize-zigzag';
import { sewRun } from './sew-run';

/** One figure sewn again and again, each time a little larger or smaller: a solid star, or rings. */
interface Laps {
  start: number;
  holesPerLap: number;
  count: number;
}

const FEWEST_HOLES_PER_LAP = 3;
const MOST_HOLES_PER_LAP = 36;
const FEWEST_LAPS = 3;
const WIDEST_PITCH_MM = 0.6;
/** Below this the laps are one line sewn several times. */
const LEAST_PITCH_MM = 0.12;

function follows(holes: Point[], i: number, holesPerLap: number): boolean {
  if (i + holesPerLap >= holes.length) return false;
  const dx = holes[i + holesPerLap].x - holes[i].x;
  const dy = holes[i + holesPerLap].y - holes[i].y;
  return dx * dx + dy * dy <= WIDEST_PITCH_MM * WIDEST_PITCH_MM;
}

function drifts(holes: Point[], { start, holesPerLap, count }: Laps): boolean {
  const lastLap = start + holesPerLap * (count - 1);
  const drift = holes
    .slice(start, start + holesPerLap)
    .reduce((sum, hole, i) => sum + distanceBetween(hole, holes[lastLap + i]), 0);
  return drift >= LEAST_PITCH_MM * holesPerLap * (count - 1);
}

/** The laps that the hole `at` is among, going back no further than `earliest`. */
function lapsAround(holes: Point[], at: number, earliest: number): Laps | undefined {
  for (let holesPerLap = FEWEST_HOLES_PER_LAP; holesPerLap <= MOST_HOLES_PER_LAP; holesPerLap++) {
    if (earliest + FEWEST_LAPS * holesPerLap > holes.length) break;
    if (!follows(holes, at, holesPerLap)) continue;
    const reach = Math.max(earliest, at - 2 * holesPerLap);
    let start = at;
    let end = at;
    while (start > reach && follows(holes, start - 1, holesPerLap)) start--;
    while (follows(holes, end, holesPerLap)) end++;
    const laps = { start, holesPerLap, count: Math.floor((end - start) / holesPerLap) + 1 };
    if (laps.count >= FEWEST_LAPS && drifts(holes, laps)) return laps;
  }
  return undefined;
}

/** As many laps as keep the pitch, from the same first to the same last, still at the old size. */
function relaid(holes: Point[], { start, holesPerLap, count }: Laps, scale: number): Point[] {
  const newCount = Math.max(2, Math.round((count - 1) * scale) + 1);
  return Array.from({ length: newCount * holesPerLap }, (_, i) => {
    const place = (Math.floor(i / holesPerLap) * (count - 1)) / (newCount - 1);
    const lap = Math.min(count - 2, Math.floor(place));
    const hole = start + lap * holesPerLap + (i % holesPerLap);
    return pointBetween(holes[hole], holes[hole + holesPerLap], place - lap);
  });
}

/** Sews the holes after the first at a new size, for thread that holds no zigzag. */
export function resizeLapsAndRuns(holes: Hole[], { scale, sew, recognized }: Resizing): void {
  const sewRunOf = (start: number, end?: number): void =>
    sew(sewRun(holes.slice(Math.max(0, start - 1), end), scale), true);
  let done = 0;
  for (let at = 0; at < holes.length; at = Math.max(done, at + 2 * FEWEST_HOLES_PER_LAP)) {
    const laps = lapsAround(holes, at, done);
    if (!laps) continue;
    sewRunOf(done, laps.start + 1);
    sew(sewRun(relaid(holes, laps, scale), scale));
    done = laps.start + laps.holesPerLap * laps.count;
    recognized.fill(1, holes[laps.start].order, holes[done - 1].order + 1);
  }
  sewRunOf(done);
}
