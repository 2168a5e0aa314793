import { distanceBetween, type Point } from '../geometry/point';
import { across, along, heading } from './measure';

export const MOST_LOCK_HOLES = 8;
const LOCK_REACH_MM = 2.2;
const RETRACE_TOLERANCE_MM = 0.12;
/** Shrunk further, a lock is a pile of holes that holds nothing. */
const LEAST_LOCK_REACH_MM = 0.7;

/** Whether the stitch after `turn` goes back along the one before it. */
function retraces(before: Point, turn: Point, after: Point): boolean {
  const back = heading(turn, before);
  return along(back, turn, after) > 0 && Math.abs(across(back, turn, after)) < RETRACE_TOLERANCE_MM;
}

/** How many of the stitches that open `holes` are a lock: they stay by the first hole and go back over themselves. */
export function lockLength(holes: Point[]): number {
  let length = 0;
  for (let i = 1; i < Math.min(holes.length, MOST_LOCK_HOLES); i++) {
    if (distanceBetween(holes[0], holes[i]) > LOCK_REACH_MM) break;
    const isRevisit = holes.slice(0, i).some((hole) => distanceBetween(hole, holes[i]) < RETRACE_TOLERANCE_MM);
    if (isRevisit || (i > 1 && retraces(holes[i - 2], holes[i - 1], holes[i]))) length = i;
  }
  return length;
}

/** A lock's holes beside the resized `anchor`, the hole where it joins the run. A lock holds by its size, so it keeps that. */
export function movedLock(lock: Point[], anchor: Point, scale: number): Point[] {
  const reach = Math.max(...lock.map((hole) => distanceBetween(hole, anchor)));
  const ownScale = Math.min(1, Math.max(scale, LEAST_LOCK_REACH_MM / reach));
  return lock.map(({ x, y }) => ({
    x: anchor.x * scale + (x - anchor.x) * ownScale,
    y: anchor.y * scale + (y - anchor.y) * ownScale,
  }));
}
