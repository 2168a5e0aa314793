import type { Point } from '../geometry/point';
import type { Task } from '../tasks/task';
import { findTurns } from './find-turns';
import { findZigzags, type Zigzag } from './find-zigzags';
import type { Hole } from './ground';
import { resizeLapsAndRuns } from './laps';
import { lockLength, MOST_LOCK_HOLES, resizeLock } from './locks';
import { scaledPoint } from './measure';
import { resizeZigzag, type Resizing } from './resize-zigzag';
import { mergeTinyStitches } from './tiny-stitches';
import { findWideZigzags } from './wide-zigzags';

type Sew = (holes: Point[]) => void;

const HOLES_PER_STRETCH = 600;
const TURN_SEARCH_HOLES = 100;

/** Each part is sewn where and when it was, so underlay and travel stay hidden. `sewGap` takes what lies between zigzags. */
function sewInOrder(
  holes: Hole[],
  zigzags: Zigzag[],
  sewZigzag: (zigzag: Zigzag) => void,
  sewGap: (gap: Hole[]) => void,
): void {
  let done = 0;
  for (const zigzag of zigzags) {
    sewGap(holes.slice(done, zigzag.turns[0] + 1));
    sewZigzag(zigzag);
    done = zigzag.turns[zigzag.turns.length - 1];
  }
  sewGap(holes.slice(done));
}

function resizeStretch(stretch: Hole[], resizing: Resizing, sew: Sew): void {
  const sewZigzagOf = (holes: Hole[]) => (zigzag: Zigzag) => sew(resizeZigzag(holes, zigzag, resizing));
  const sewRuns = (run: Hole[]): void => sew(resizeLapsAndRuns(run, resizing.scale));
  const sewGap = (gap: Hole[]): void =>
    sewInOrder(gap, findWideZigzags(gap, resizing.ground), sewZigzagOf(gap), sewRuns);
  const holes = mergeTinyStitches(stretch);
  sewInOrder(holes, findZigzags(holes), sewZigzagOf(holes), sewGap);
}

/** Long work is done in stretches. One that ends on a turn joins the next without a seam. */
function stretchEnd(holes: Point[], start: number, end: number): number {
  const earliest = start + HOLES_PER_STRETCH;
  if (earliest + 2 * TURN_SEARCH_HOLES > end) return end;
  return earliest + (findTurns(holes.slice(earliest, earliest + TURN_SEARCH_HOLES))[0] ?? 0);
}

/** Resizes one unbroken thread about the origin, handing its new holes to `sew` in order. */
export function* resizeThread(holes: Hole[], resizing: Resizing, sew: Sew): Task<void> {
  const { scale } = resizing;
  const first = lockLength(holes);
  const last = holes.length - 1 - lockLength(holes.slice(Math.max(first, holes.length - MOST_LOCK_HOLES)).reverse());
  sew([...resizeLock(holes.slice(0, first + 1), scale), scaledPoint(holes[first], scale)]);
  for (let start = first, end; start < last; start = end) {
    end = stretchEnd(holes, start, last);
    resizeStretch(holes.slice(start, end + 1), resizing, sew);
    yield;
  }
  sew(resizeLock(holes.slice(last).reverse(), scale).reverse());
}
