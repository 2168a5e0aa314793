import { distanceBetween } from '../../lib/geometry/point';
import { along, heading, pointBetween } from '../../lib/geometry/vectors';
import type { Hole } from './ground';

/** A stitch this short has no heading that the 0.1 mm grid can show, and would hide the turn that it is part of. */
const TINY_STITCH_MM = 0.29;
/** A fill's step from one row to the next may be a little longer. */
const ROW_STEP_MM = 0.45;
const LEVEL_MM = 0.08;

function isRowStep(holes: Hole[], i: number): boolean {
  const way = heading(holes[i - 2], holes[i - 1]);
  return Math.abs(along(way, holes[i - 1], holes[i])) < LEVEL_MM && along(way, holes[i + 1], holes[i]) > 0;
}

/** Makes one hole of the two ends of each tiny stitch: the one that reaches farther, or their middle if they are level. */
export function mergeTinyStitches(holes: Hole[]): Hole[] {
  const merged = [holes[0]];
  let anchor = holes[0];
  for (let i = 1; i < holes.length - 1; i++) {
    const hole = holes[i];
    const length = distanceBetween(anchor, hole);
    if (length > ROW_STEP_MM || (length > TINY_STITCH_MM && !(i > 1 && isRowStep(holes, i)))) {
      merged.push((anchor = hole));
    } else if (merged.length > 1) {
      const [before, kept] = merged.slice(-2);
      const gain = distanceBetween(before, hole) - distanceBetween(before, kept);
      const share = gain > LEVEL_MM ? 1 : gain > -LEVEL_MM ? 0.5 : 0;
      merged[merged.length - 1] = { ...pointBetween(kept, hole, share), order: kept.order };
    }
  }
  const end = holes[holes.length - 1];
  if (merged.length > 1 && distanceBetween(merged[merged.length - 1], end) <= TINY_STITCH_MM) merged.pop();
  merged.push(end);
  return merged;
}
