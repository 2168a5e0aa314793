import {
  boxAround,
  carriedPose,
  groupBox,
  groupScaleRange,
  normalAngleDeg,
  turnOf,
  type HoopField,
  type Pose,
  type ScaleRange,
} from '@embroidery/engine/design';
import { clamp } from '@/utils/clamp';
import { boxOf } from '../element-space';
import type { Camera, Point, Poses, Stitched } from '../types';
import type { Grip } from './grip';

const SNAP_POINTS = 5;
const SNAP_DEG = 3;
const SNAP_PCT = 3;

/** What the fingers move as one: an Element, or the whole design. */
export interface Held extends ScaleRange {
  pose: Pose;
  members: Poses;
  /** Where its centre is in line with the hoop's, or its centre or sides with another Element's. */
  snapsX: number[];
  snapsY: number[];
  limitMm: Point;
}

/** How far the design's centre may go from the hoop's: to the edge of the stitchable area, so it is never lost. */
export function travelLimitMm(hoop: HoopField): Point {
  return { x: hoop.stitchWMm / 2, y: hoop.stitchHMm / 2 };
}

export function heldGroup(selection: Stitched[], all: Stitched[], hoop: HoopField): Held {
  const boxes = selection.map(boxOf);
  const own = boxAround(boxes, 0, 100).extent;
  const others = all.filter((other) => !selection.includes(other)).map((other) => boxAround([boxOf(other)], 0, 100));
  const inLine = (centreMm: number, spareMm: number): number[] => [
    centreMm,
    centreMm - spareMm / 2,
    centreMm + spareMm / 2,
  ];
  return {
    ...groupScaleRange(boxes),
    pose: groupBox(boxes).pose,
    members: Object.fromEntries(selection.map(({ element }) => [element.id, element.pose])),
    snapsX: [0, ...others.flatMap(({ pose, extent }) => inLine(pose.xMm, extent.widthMm - own.widthMm))],
    snapsY: [0, ...others.flatMap(({ pose, extent }) => inLine(pose.yMm, extent.heightMm - own.heightMm))],
    limitMm: travelLimitMm(hoop),
  };
}

/**
 * Holds a value at the nearest target while it is within `reach`, then lets it catch up over the same distance, so it
 * never jumps. The reach shrinks for a value that was picked up close to the target, which therefore stays where it was.
 */
function snap(value: number, start: number, targets: number[], reach: number): number {
  'worklet';
  const target = targets.reduce((best, each) => (Math.abs(each - value) < Math.abs(best - value) ? each : best));
  const hold = start === target ? reach : Math.min(reach, Math.abs(start - target) / 2);
  const distance = Math.abs(value - target);
  if (distance >= 2 * hold) return value;
  return target + Math.sign(value - target) * 2 * Math.max(0, distance - hold);
}

export function hoopPointAt({ x, y }: Point, camera: Camera): Point {
  'worklet';
  return {
    x: camera.xMm + (x - camera.screenX) / camera.pointsPerMm,
    y: camera.yMm + (y - camera.screenY) / camera.pointsPerMm,
  };
}

/** Drags, turns and resizes at once, so that what was between the fingers at `from` is between them at `to`. */
export function movedPose(start: Pose, from: Grip, to: Grip, camera: Camera, held: Held): Pose {
  'worklet';
  const pinchedPct = (start.scalePct * to.span) / from.span;
  const scalePct = clamp(snap(pinchedPct, start.scalePct, [100], SNAP_PCT), held.leastPct, held.mostPct);
  const twistedDeg = start.angleDeg + normalAngleDeg(to.angleDeg - from.angleDeg);
  const angleDeg = snap(twistedDeg, start.angleDeg, [90 * Math.round(twistedDeg / 90)], SNAP_DEG);

  const { cos, sin } = turnOf(angleDeg - start.angleDeg);
  const taken = hoopPointAt(from, camera);
  const fingers = hoopPointAt(to, camera);
  const armX = ((start.xMm - taken.x) * scalePct) / start.scalePct;
  const armY = ((start.yMm - taken.y) * scalePct) / start.scalePct;
  const reachMm = SNAP_POINTS / camera.pointsPerMm;
  // A design that a smaller hoop has left beyond the limit is not pulled in at a touch.
  const mostX = Math.max(held.limitMm.x, Math.abs(start.xMm));
  const mostY = Math.max(held.limitMm.y, Math.abs(start.yMm));
  return {
    xMm: clamp(snap(fingers.x + armX * cos - armY * sin, start.xMm, held.snapsX, reachMm), -mostX, mostX),
    yMm: clamp(snap(fingers.y + armX * sin + armY * cos, start.yMm, held.snapsY, reachMm), -mostY, mostY),
    angleDeg: normalAngleDeg(angleDeg),
    scalePct,
  };
}

/** Every Element's pose once the held ones have been moved to `pose`. */
export function posesWith(poses: Poses, held: Held, pose: Pose): Poses {
  'worklet';
  const moved = Object.assign({}, poses);
  for (const id of Object.keys(held.members)) moved[id] = carriedPose(held.members[id], held.pose, pose);
  return moved;
}

/** True when a part of the pose has just come to rest on its snap. */
export function hasSnapped(before: Pose, after: Pose, held: Held): boolean {
  'worklet';
  return (
    (before.xMm !== after.xMm && held.snapsX.includes(after.xMm)) ||
    (before.yMm !== after.yMm && held.snapsY.includes(after.yMm)) ||
    (after.angleDeg % 90 === 0 && before.angleDeg !== after.angleDeg) ||
    (after.scalePct === 100 && before.scalePct !== 100)
  );
}
