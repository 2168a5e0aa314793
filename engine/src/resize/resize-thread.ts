import type { Point } from '../geometry/point';
import type { Task } from '../tasks/task';
import { findTurns } from './find-turns';
import { findZigzags } from './find-zigzags';
import type { Hole } from './ground';
import { resizeLapsAndRuns } from './laps';
import { lockLength, MOST_LOCK_HOLES, movedLock } from './locks';
import { scaledPoint } from './measure';
import { resizeZigzag, type Resizing } from './resize-zigzag';

type Sew = (holes: Point[]) => void;

/** A stitch this short has no heading that the 0.1 mm grid can show, and would hide the turn that it is part of. */
const TINY_STITCH_MM = 0.29;
const HOLES_PER_STRETCH = 600;
const TURN_SEARCH_HOLES = 100;

function withoutTinyStitches(holes: Hole[]): Hole[] {
  let last = holes[0];
  return holes.filter((hole, i) => {
    const isKept =
      i === 0 || i === holes.length - 1 || (hole.x - last.x) ** 2 + (hole.y - last.y) ** 2 > TINY_STITCH_MM ** 2;
    if (isKept) last = hole;
    return isKept;
  });
}

/** Each part is sewn where and when it was, so underlay and travel stay hidden. */
function resizeStretch(stretch: Hole[], resizing: Resizing, sew: Sew): void {
  const holes = withoutTinyStitches(stretch);
  let done = 0;
  for (const zigzag of findZigzags(holes)) {
    sew(resizeLapsAndRuns(holes.slice(done, zigzag.turns[0] + 1), resizing.scale));
    sew(resizeZigzag(holes, zigzag, resizing));
    done = zigzag.turns[zigzag.turns.length - 1];
  }
  sew(resizeLapsAndRuns(holes.slice(done), resizing.scale));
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
  sew([...movedLock(holes.slice(0, first), holes[first], scale), scaledPoint(holes[first], scale)]);
  for (let start = first, end; start < last; start = end) {
    end = stretchEnd(holes, start, last);
    resizeStretch(holes.slice(start, end + 1), resizing, sew);
    yield;
  }
  sew(movedLock(holes.slice(last + 1), holes[last], scale));
}
