import { distanceBetween, type Point } from '../../lib/geometry/point';
import type { Arm, Joint } from './joints';
import { depthAlong, directionTo, offsetFrom, rungHeading, rungMiddle } from './rungs';

/** Following the outline counts a little less than cutting across, so that a cut runs from corner to corner. */
const OUTLINE_DISCOUNT = 0.9;
/** A wall has left its line once it moves this much further aside than ahead. */
const DEPARTURE_SLOPE = 2;
const TOLERATED_POKE_MM = 0.15;
/** Arms under 50° apart are mitred if their widths are alike and their point lies on the line between them. */
const MITRE_COSINE = 0.64;
const MITRE_WIDTH_DOUBLINGS = 0.4;
const MITRE_OFFSET_WIDTHS = 0.2;
/** A cut goes this share of its stroke's width out of its way to end on a corner. */
const CORNER_PULL_WIDTHS = 0.25;

/** A straight cut between two of a joint's points, which parts off the sides from `start` up to `end`. */
export interface Cut {
  start: number;
  end: number;
}

function pointAt(joint: Joint, index: number): Point {
  return joint[index % joint.length].from;
}

/** The indices of the mouths among the sides from `first` up to `end`. */
function mouthsWithin(joint: Joint, first: number, end: number): number[] {
  const mouths: number[] = [];
  for (let i = first; i < end; i++) if (joint[i].arm) mouths.push(i);
  return mouths;
}

function lowest(first: number, last: number, cost: (index: number) => number): number {
  let best = first;
  let bestCost = Infinity;
  for (let i = first; i <= last; i++) {
    const value = cost(i);
    if (value < bestCost) {
      best = i;
      bestCost = value;
    }
  }
  return best;
}

/** Bends a cut round any notch that pokes across it, and keeps the parts that have an arm behind them. */
function tautCuts(joint: Joint, start: number, end: number): Cut[] {
  if (mouthsWithin(joint, start, end).length === 0) return [];
  if (end - start < 2) return [{ start, end }];
  const from = joint[start].from;
  const to = joint[end % joint.length].from;
  const inward = rungHeading({ left: from, right: to });
  const clearance = (i: number): number => -depthAlong(inward, from, pointAt(joint, i));
  const notch = lowest(start + 1, end - 1, clearance);
  if (clearance(notch) > -TOLERATED_POKE_MM) return [{ start, end }];
  return [...tautCuts(joint, start, notch), ...tautCuts(joint, notch, end)];
}

/** The cuts that free one wall of a stroke that runs through, from the point `first` to the point `last`. */
function wallCuts(joint: Joint, first: number, last: number): Cut[] {
  const mouths = mouthsWithin(joint, first, last);
  if (mouths.length === 0) return [];
  const alongMm = [0];
  for (let i = first; i < last; i++) {
    alongMm.push(alongMm[i - first] + OUTLINE_DISCOUNT * distanceBetween(pointAt(joint, i), pointAt(joint, i + 1)));
  }
  const pull = (i: number): number =>
    joint[i % joint.length].corner === 'inner' ? CORNER_PULL_WIDTHS * joint[0].arm!.widthMm : 0;
  const cost = (start: number, end: number): number =>
    alongMm[start - first] +
    distanceBetween(pointAt(joint, start), pointAt(joint, end)) -
    alongMm[end - first] -
    pull(start) -
    pull(end);
  let start = first;
  let end = last;
  for (let round = 0; round < 2; round++) {
    start = lowest(first, mouths[0], (i) => cost(i, end));
    end = lowest(mouths[mouths.length - 1] + 1, last, (i) => cost(start, i));
  }
  return tautCuts(joint, start, end);
}

/** Frees the stroke that runs from the joint's first side to the side `farMouth`. */
export function cutsBesidePair(joint: Joint, farMouth: number): Cut[] {
  return [...wallCuts(joint, 1, farMouth), ...wallCuts(joint, farMouth + 1, joint.length)];
}

/** Frees the arm at the joint's first side to run straight on, by carrying its walls across the other arms. */
export function cutsBesideLeader(joint: Joint, { mouth, heading, widthMm }: Arm): Cut[] {
  const count = joint.length;
  const middle = rungMiddle(mouth);
  const mouths = mouthsWithin(joint, 1, count);
  const rightCount = mouths.filter((i) => offsetFrom(heading, middle, rungMiddle(joint[i].arm!.mouth)) > 0).length;
  const departure = (wall: Point, side: number) => (i: number) =>
    DEPARTURE_SLOPE * Math.max(0, side * offsetFrom(heading, wall, pointAt(joint, i))) -
    depthAlong(heading, wall, pointAt(joint, i));
  const miss = (corner: Point) => (i: number) =>
    Math.abs(offsetFrom(heading, corner, pointAt(joint, i))) +
    Math.max(0, -depthAlong(heading, corner, pointAt(joint, i))) -
    (joint[i % count].corner ? CORNER_PULL_WIDTHS * widthMm : 0);
  const cuts: Cut[] = [];
  let reached = 1;
  if (rightCount > 0) {
    const start = lowest(1, mouths[0], departure(mouth.right, 1));
    reached = lowest(mouths[rightCount - 1] + 1, mouths[rightCount] ?? count - 1, miss(pointAt(joint, start)));
    cuts.push(...tautCuts(joint, start, reached));
  }
  if (rightCount < mouths.length) {
    const end = lowest(mouths[mouths.length - 1] + 1, count, departure(mouth.left, -1));
    const start = lowest(
      Math.min(Math.max(2, reached), mouths[rightCount]),
      mouths[rightCount],
      miss(pointAt(joint, end)),
    );
    cuts.push(...tautCuts(joint, start, end));
  }
  return cuts;
}

/** For two like arms that meet in a sharp point, the cut from their crotch to that point. */
export function mitreCuts(joint: Joint, arm: Arm): Cut[] | undefined {
  const mouths = mouthsWithin(joint, 1, joint.length);
  const other = joint[mouths[0]]?.arm;
  if (!other || mouths.length > 1 || Math.abs(Math.log2(arm.widthMm / other.widthMm)) > MITRE_WIDTH_DOUBLINGS)
    return undefined;
  if (arm.heading.x * other.heading.x + arm.heading.y * other.heading.y < MITRE_COSINE) return undefined;
  const axis = directionTo({ x: -arm.heading.x, y: -arm.heading.y }, other.heading);
  const shortfall = (i: number): number => -depthAlong(axis, arm.mouth.left, pointAt(joint, i));
  const rightTip = lowest(1, mouths[0], shortfall);
  const leftTip = lowest(mouths[0] + 1, joint.length, shortfall);
  const [crotch, tip] = shortfall(rightTip) > shortfall(leftTip) ? [rightTip, leftTip] : [leftTip, rightTip];
  const isPointed =
    Math.abs(offsetFrom(axis, pointAt(joint, crotch), pointAt(joint, tip))) < MITRE_OFFSET_WIDTHS * arm.widthMm;
  return isPointed && joint[tip % joint.length].corner ? [{ start: rightTip, end: leftTip }] : undefined;
}

/** How far the outline that a cut leaves behind pokes across it, so that the cut passes over bare cloth. */
export function overshootMm(joint: Joint, { start, end }: Cut): number {
  const from = pointAt(joint, start);
  const along = directionTo(from, pointAt(joint, end));
  const lengthMm = distanceBetween(from, pointAt(joint, end));
  let worstMm = 0;
  for (let i = end + 1; i < start + joint.length; i++) {
    const aheadMm = depthAlong(along, from, pointAt(joint, i));
    if (aheadMm > 0 && aheadMm < lengthMm) worstMm = Math.max(worstMm, offsetFrom(along, from, pointAt(joint, i)));
  }
  return worstMm;
}
