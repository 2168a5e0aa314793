import {
  MAX_SCALE_PCT,
  MIN_SCALE_PCT,
  normalAngleDeg,
  turnOf,
  type HoopField,
  type Pose,
} from '@embroidery/engine/design';
import { clamp } from '@/utils/clamp';
import type { Camera, Point } from '../types';
import type { Grip } from './grip';

const SNAP_POINTS = 5;
const SNAP_DEG = 3;
const SNAP_PCT = 3;

/** How far the design's centre may go from the hoop's: to the edge of the stitchable area, so it is never lost. */
export function travelLimitMm(hoop: HoopField): Point {
  'worklet';
  return { x: hoop.stitchWMm / 2, y: hoop.stitchHMm / 2 };
}

/**
 * Holds a value at `target` while it is within `reach`, then lets it catch up over the same distance, so it never
 * jumps. The reach shrinks for a value that was picked up close to the target, which therefore stays where it was.
 */
function snap(value: number, start: number, target: number, reach: number): number {
  'worklet';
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
export function movedPose(start: Pose, from: Grip, to: Grip, view: { camera: Camera; hoop: HoopField }): Pose {
  'worklet';
  const pinchedPct = clamp((start.scalePct * to.span) / from.span, MIN_SCALE_PCT, MAX_SCALE_PCT);
  const scalePct = snap(pinchedPct, start.scalePct, 100, SNAP_PCT);
  const twistedDeg = start.angleDeg + normalAngleDeg(to.angleDeg - from.angleDeg);
  const angleDeg = snap(twistedDeg, start.angleDeg, 90 * Math.round(twistedDeg / 90), SNAP_DEG);

  const { cos, sin } = turnOf(angleDeg - start.angleDeg);
  const held = hoopPointAt(from, view.camera);
  const fingers = hoopPointAt(to, view.camera);
  const armX = ((start.xMm - held.x) * scalePct) / start.scalePct;
  const armY = ((start.yMm - held.y) * scalePct) / start.scalePct;
  const reachMm = SNAP_POINTS / view.camera.pointsPerMm;
  const limit = travelLimitMm(view.hoop);
  // A design that a smaller hoop has left beyond the limit is not pulled in at a touch.
  const mostX = Math.max(limit.x, Math.abs(start.xMm));
  const mostY = Math.max(limit.y, Math.abs(start.yMm));
  return {
    xMm: clamp(snap(fingers.x + armX * cos - armY * sin, start.xMm, 0, reachMm), -mostX, mostX),
    yMm: clamp(snap(fingers.y + armX * sin + armY * cos, start.yMm, 0, reachMm), -mostY, mostY),
    angleDeg: normalAngleDeg(angleDeg),
    scalePct,
  };
}

/** True when a part of the pose has just come to rest on its snap. */
export function hasSnapped(before: Pose, after: Pose): boolean {
  'worklet';
  return (
    (after.xMm === 0 && before.xMm !== 0) ||
    (after.yMm === 0 && before.yMm !== 0) ||
    (after.angleDeg % 90 === 0 && before.angleDeg !== after.angleDeg) ||
    (after.scalePct === 100 && before.scalePct !== 100)
  );
}

/** The pose as it is saved and shown: tenths of a millimetre and of a degree, and a whole percent. */
export function tidyPose({ xMm, yMm, angleDeg, scalePct }: Pose): Pose {
  'worklet';
  const tenths = (value: number): number => Math.round(value * 10) / 10 || 0;
  return {
    xMm: tenths(xMm),
    yMm: tenths(yMm),
    angleDeg: tenths(normalAngleDeg(angleDeg)),
    scalePct: Math.round(scalePct),
  };
}
