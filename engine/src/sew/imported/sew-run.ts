import { distanceBetween, type Point } from '../../lib/geometry/point';
import { along, distanceToPath, heading, pointBetween, scaledPoint } from '../../lib/geometry/vectors';
import { LONGEST_STITCH_MM, SHORTEST_STITCH_MM } from '../../stitches/needle';

/** A running stitch may grow to this before it is split, or to a little over its old length if that is more. */
const LONGEST_RUN_MM = 3.5;
const ALLOWED_GROWTH = 1.25;
/** Shrunk stitches are joined up to this length where that hardly moves the line. */
const JOINED_BELOW_MM = 1;
const JOIN_TOLERANCE_MM = 0.1;
const TINY_JOIN_TOLERANCE_MM = 0.25;

/** Whether the hole `i` can go, so that one stitch leads from the hole `from` to the one after `i`. */
function isSpare(holes: Point[], from: number, i: number, scale: number): boolean {
  const length = scale * Math.min(distanceBetween(holes[from], holes[i]), distanceBetween(holes[i], holes[i + 1]));
  if (length >= JOINED_BELOW_MM) return false;
  const joined = scale * distanceBetween(holes[from], holes[i + 1]);
  if (joined > LONGEST_RUN_MM || along(heading(holes[from], holes[i]), holes[i], holes[i + 1]) < 0) return false;
  const tolerance = (length < SHORTEST_STITCH_MM ? TINY_JOIN_TOLERANCE_MM : JOIN_TOLERANCE_MM) / scale;
  const stitch = [holes[from], holes[i + 1]];
  return holes.slice(from + 1, i + 1).every((hole) => distanceToPath(hole, stitch, 0, 1) <= tolerance);
}

/**
 * The holes after `holes[0]` at a new size, for running stitch, bean and whatever was not recognized.
 * Corners stay; stitches that have grown long are split, and those that have shrunk too far are joined.
 */
export function sewRun(holes: Point[], scale: number): Point[] {
  const out: Point[] = [];
  for (let from = 0, i = 1; i < holes.length; i++) {
    if (scale < 1 && i < holes.length - 1 && isSpare(holes, from, i, scale)) continue;
    const oldLength = distanceBetween(holes[from], holes[i]);
    const longest = Math.max(LONGEST_RUN_MM, Math.min(oldLength * ALLOWED_GROWTH, LONGEST_STITCH_MM), oldLength);
    const parts = Math.ceil((oldLength * scale) / longest);
    for (let part = 1; part < parts; part++)
      out.push(scaledPoint(pointBetween(holes[from], holes[i], part / parts), scale));
    out.push(scaledPoint(holes[i], scale));
    from = i;
  }
  return out;
}
