import { clamp } from '@/utils/clamp';
import type { Camera, Point, Tilt } from '../types';
import type { Grip } from './grip';
import { hoopPointAt } from './move-design';

/** A thread is then about ten points wide. */
export const MOST_POINTS_PER_MM = 26;
const MOST_TILT_DEG = 48;
const TILT_DEG_PER_POINT = 0.25;

export interface CameraLimits {
  leastPointsPerMm: number;
  /** How far from the hoop's centre the camera may look. */
  reachMm: Point;
}

/** Pans and zooms, so that what was between the fingers at `from` is between them at `to`. */
export function movedCamera(start: Camera, from: Grip, to: Grip, { leastPointsPerMm, reachMm }: CameraLimits): Camera {
  'worklet';
  const pointsPerMm = clamp((start.pointsPerMm * to.span) / from.span, leastPointsPerMm, MOST_POINTS_PER_MM);
  const held = hoopPointAt(from, start);
  return {
    ...start,
    pointsPerMm,
    xMm: clamp(held.x - (to.x - start.screenX) / pointsPerMm, -reachMm.x, reachMm.x),
    yMm: clamp(held.y - (to.y - start.screenY) / pointsPerMm, -reachMm.y, reachMm.y),
  };
}

/** The side that the finger moves towards leans away. */
export function movedTilt(start: Tilt, from: Grip, to: Grip): Tilt {
  'worklet';
  const x = start.x + (to.x - from.x) * TILT_DEG_PER_POINT;
  const y = start.y + (to.y - from.y) * TILT_DEG_PER_POINT;
  const share = Math.min(1, MOST_TILT_DEG / Math.hypot(x, y));
  return { x: x * share, y: y * share };
}
