import { distanceBetween, type Point } from '../../lib/geometry/point';
import { across, along, distanceToPath, heading, scaledPoint } from '../../lib/geometry/vectors';
import { SHORTEST_STITCH_MM } from '../../stitches/needle';

export const MOST_LOCK_HOLES = 8;
const LOCK_REACH_MM = 3.2;
const LONGEST_LOCK_STITCH_MM = 2.6;
const RETRACE_TOLERANCE_MM = 0.15;
/** Shrunk further, a lock is a pile of holes that holds nothing. */
const SHORTEST_LOCK_STITCH_MM = 0.7;
const MOST_STRAY_MM = 0.15;
/** How much of its own size a lock keeps, in the order tried. */
const KEPT_SHARES = [1, 0.6, 0.3];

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

/** The lock with its first hole in its new place, and itself at `ownScale`. */
function placed(lock: Point[], scale: number, ownScale: number): Point[] {
  const [end] = lock;
  return lock.map(({ x, y }) => ({
    x: end.x * scale + (x - end.x) * ownScale,
    y: end.y * scale + (y - end.y) * ownScale,
  }));
}

/**
 * The first `length` stitches of `opening` at a new size, and the `joint` after them where the run takes over. A lock
 * holds by its own size, so it keeps as much of that as it can without leaving the line that the thread is scaled to.
 */
export function resizeLock(opening: Point[], length: number, scale: number): { holes: Point[]; joint: Point } {
  const lock = opening.slice(0, length + 1);
  const line = opening.map((hole) => scaledPoint(hole, scale));
  const lengths = lock.slice(1).map((hole, i) => distanceBetween(lock[i], hole));
  const shortestMm = Math.min(...lengths.filter((mm) => mm > RETRACE_TOLERANCE_MM));
  const wanted = Math.min(1, Math.max(scale, SHORTEST_LOCK_STITCH_MM / shortestMm));
  // A shrunk lock's last hole gives way to the joint.
  const keepsToLine = (holes: Point[]): boolean =>
    holes
      .slice(0, scale < 1 ? -1 : undefined)
      .every((hole) => distanceToPath(hole, line, 0, line.length - 1) <= MOST_STRAY_MM);
  const moved =
    KEPT_SHARES.map((share) => placed(lock, scale, scale + (wanted - scale) * share)).find(keepsToLine) ??
    line.slice(0, length + 1);
  const joint = line[length];
  const last = moved[length];
  const isNear = distanceBetween(last, joint) < (scale < 1 ? MOST_STRAY_MM : SHORTEST_STITCH_MM);
  if (isNear) return { holes: moved.slice(0, -1), joint: last };
  return { holes: scale < 1 ? moved.slice(0, -1) : moved, joint };
}
