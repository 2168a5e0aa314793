import type { Point } from '../geometry/point';
import type { Task } from '../tasks/task';
import { findTurns } from './find-turns';
import { findZigzags } from './find-zigzags';
import { lockLength, movedLock } from './locks';
import { scaledPoint } from './measure';
import { sewRun } from './sew-run';
import { sewZigzag } from './sew-zigzag';

/** A stitch this short has no heading that the 0.1 mm grid can show, and would hide the turn that it is part of. */
const TINY_STITCH_MM = 0.29;
const HOLES_PER_STRETCH = 600;
const TURN_SEARCH_HOLES = 100;

function withoutTinyStitches(holes: Point[]): Point[] {
  let last = holes[0];
  return holes.filter((hole, i) => {
    const isKept =
      i === 0 || i === holes.length - 1 || (hole.x - last.x) ** 2 + (hole.y - last.y) ** 2 > TINY_STITCH_MM ** 2;
    if (isKept) last = hole;
    return isKept;
  });
}

/** The resized holes after the first. Each part is sewn where and when it was, so underlay and travel stay hidden. */
function resizeStretch(stretch: Point[], scale: number): Point[] {
  const holes = withoutTinyStitches(stretch);
  const out: Point[] = [];
  let done = 0;
  for (const zigzag of findZigzags(holes)) {
    sewRun(holes.slice(done, zigzag[0] + 1), scale, out);
    sewZigzag(holes, zigzag, scale, out);
    done = zigzag[zigzag.length - 1];
  }
  sewRun(holes.slice(done), scale, out);
  return out;
}

/** Long work is done in stretches. One that ends on a turn joins the next without a seam. */
function stretchEnd(holes: Point[], start: number, end: number): number {
  const earliest = start + HOLES_PER_STRETCH;
  if (earliest + 2 * TURN_SEARCH_HOLES > end) return end;
  return earliest + (findTurns(holes.slice(earliest, earliest + TURN_SEARCH_HOLES))[0] ?? 0);
}

/** Resizes one unbroken thread about the origin, handing its new holes to `sew` in order. */
export function* resizeThread(holes: Point[], scale: number, sew: (holes: Point[]) => void): Task<void> {
  const first = lockLength(holes);
  const last = holes.length - 1 - lockLength(holes.slice(Math.max(first, holes.length - 8)).reverse());
  sew([...movedLock(holes.slice(0, first), holes[first], scale), scaledPoint(holes[first], scale)]);
  for (let start = first, end; start < last; start = end) {
    end = stretchEnd(holes, start, last);
    sew(resizeStretch(holes.slice(start, end + 1), scale));
    yield;
  }
  sew(movedLock(holes.slice(last + 1), holes[last], scale));
}
