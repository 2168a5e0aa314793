import simplify from 'simplify-js';
import { distanceBetween, type Point } from '../../lib/geometry/point';
import type { Joint } from './joints';
import { depthAlong, directionTo, offsetFrom, pointBetween, shifted } from './rungs';

const ROUGHNESS_MM = 0.2;
const LEAST_NOTCH_RAD = 0.45;
/** How much of an arm's wall is taken in, so that a notch at its mouth shows. */
const ARM_WALL_MM = 1.5;
/** A chord ends on another notch that lies within this share of its length. */
const SNAP_SHARE = 0.4;
const ARM_MIDDLE_SHARE = 0.3;

/** A place where a joint's outline bends inwards, sharply or round a fillet. */
export interface Notch {
  index: number;
  turnRad: number;
  /** The directions of the outline before and after it. */
  before: Point;
  after: Point;
}

type Mark = Point & { index?: number };

/** The stretches of outline between mouths. */
function wallsOf(joint: Joint): Mark[][] {
  const count = joint.length;
  const markAt = (i: number): Mark => ({ x: joint[i % count].from.x, y: joint[i % count].from.y, index: i % count });
  if (!joint.some(({ arm }) => arm)) {
    const leftmost = joint.reduce((best, { from }, i) => (from.x < joint[best].from.x ? i : best), 0);
    return [Array.from({ length: count + 1 }, (_, i) => markAt(leftmost + i))];
  }
  return joint.flatMap(({ arm }, mouth) => {
    if (!arm) return [];
    const wall: Mark[] = [shifted(arm.mouth.right, arm.heading, -ARM_WALL_MM)];
    let i = mouth;
    do wall.push(markAt(++i));
    while (!joint[i % count].arm);
    const next = joint[i % count].arm!;
    return [[...wall, shifted(next.mouth.left, next.heading, -ARM_WALL_MM)]];
  });
}

/** Sharpest first. */
export function findNotches(joint: Joint): Notch[] {
  const notches: Notch[] = [];
  for (const wall of wallsOf(joint)) {
    const bends: Mark[] = simplify(wall, ROUGHNESS_MM, true);
    for (let i = 1; i < bends.length - 1; i++) {
      const before = directionTo(bends[i - 1], bends[i]);
      const after = directionTo(bends[i], bends[i + 1]);
      const turnRad = Math.atan2(before.x * after.y - before.y * after.x, before.x * after.x + before.y * after.y);
      if (turnRad > LEAST_NOTCH_RAD) notches.push({ index: bends[i].index!, turnRad, before, after });
    }
  }
  return notches.sort((a, b) => b.turnRad - a.turnRad);
}

export interface Landing {
  /** The nearest point of the outline, or a notch close by. */
  index: number;
  /** The line itself goes on up the middle of an arm. */
  entersArm: boolean;
}

/** Where a line from one of a joint's points first reaches its outline again. */
export function landingOf(joint: Joint, index: number, direction: Point, notches: Notch[]): Landing | undefined {
  const origin = joint[index].from;
  let landing: Landing | undefined;
  let lengthMm = Infinity;
  let toOffset = offsetFrom(direction, origin, joint[(index + 1) % joint.length].from);
  for (let step = 1; step < joint.length - 1; step++) {
    const side = (index + step) % joint.length;
    const next = (side + 1) % joint.length;
    const fromOffset = toOffset;
    const to = joint[next].from;
    toOffset = (to.y - origin.y) * direction.x - (to.x - origin.x) * direction.y;
    if (fromOffset < 0 === toOffset < 0) continue;
    const share = fromOffset / (fromOffset - toOffset);
    const depthMm = depthAlong(direction, origin, pointBetween(joint[side].from, joint[next].from, share));
    if (depthMm <= 0 || depthMm >= lengthMm) continue;
    lengthMm = depthMm;
    landing = {
      index: share < 0.5 ? side : next,
      entersArm: !!joint[side].arm && Math.abs(share - 0.5) < ARM_MIDDLE_SHARE,
    };
  }
  if (!landing) return undefined;
  const reached = joint[landing.index].from;
  const notch = notches.find((other) => distanceBetween(joint[other.index].from, reached) < SNAP_SHARE * lengthMm);
  return notch ? { ...landing, index: notch.index } : landing;
}
