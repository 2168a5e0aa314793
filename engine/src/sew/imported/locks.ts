import { distanceBetween, type Point } from '../../lib/geometry/point';
import { across, along, heading, scaledPoint } from '../../lib/geometry/vectors';
import { SHORTEST_STITCH_MM } from '../../stitches/needle';

export const MOST_LOCK_HOLES = 8;
const LOCK_REACH_MM = 3.2;
const LONGEST_LOCK_STITCH_MM = 2.6;
const RETRACE_TOLERANCE_MM = 0.15;
/** Shrunk further, a lock is a pile of holes that holds nothing. */
const SHORTEST_LOCK_STITCH_MM = 0.7;

/** Whether the shorter of the two stitches at `turn` lies along the longer. */
function retraces(before: Point, turn: Point, after: Point): boolean {
  const [short, long] =
    distanceBetween(before, turn) < distanceBetween(after, turn) ? [before, after] : [after, before];
  const way = heading(turn, long);
  return along(way, turn, short) > 0 && Math.abs(across(way, turn, short)) < RETRACE_TOLERANCE_MM;
}

/** How many of the stitches that open `holes` are a lock: they stay by the first hole and go back over themselves. */
export function lockLength(holes: Point[]): number {
  let length = 0;
  for (let i = 1; i < Math.min(holes.length, MOST_LOCK_HOLES); i++) {
    const isRevisit = holes.slice(0, i).some((hole) => distanceBetween(hole, holes[i]) < RETRACE_TOLERANCE_MM);
    if (isRevisit || (i > 1 && retraces(holes[i - 2], holes[i - 1], holes[i]))) length = i;
    if (distanceBetween(holes[0], holes[i]) > LOCK_REACH_MM) break;
    if (distanceBetween(holes[i - 1], holes[i]) > LONGEST_LOCK_STITCH_MM) break;
  }
  return length;
}

/**
 * The opening `lock` at a new size, and the `joint` after it where the run takes over. A lock holds by its own size and
 * line, so it keeps those and moves with the thread's end.
 */
export function resizeLock(lock: Point[], scale: number): { holes: Point[]; joint: Point } {
  const end = lock[0];
  const shortest = Math.min(...lock.slice(1).map((hole, i) => distanceBetween(lock[i], hole)));
  const ownScale = Math.min(1, Math.max(scale, SHORTEST_LOCK_STITCH_MM / shortest));
  const moved = lock.map(({ x, y }) => ({
    x: end.x * scale + (x - end.x) * ownScale,
    y: end.y * scale + (y - end.y) * ownScale,
  }));
  const joint = scaledPoint(lock[lock.length - 1], scale);
  const last = moved[moved.length - 1];
  if (distanceBetween(last, joint) < SHORTEST_STITCH_MM) return { holes: moved.slice(0, -1), joint: last };
  return { holes: scale < 1 ? moved.slice(0, -1) : moved, joint };
}
