import type { Point } from '../types';

/** Fingers that are nearly on one spot give no usable distance or direction. */
const LEAST_SPAN = 8;

/** The fingers as one thing: their middle, their distance and the direction between them. */
export interface Grip extends Point {
  fingerCount: number;
  span: number;
  angleDeg: number;
}

export function gripOf(touches: (Point & { id: number })[]): Grip {
  'worklet';
  // The platforms list fingers in no fixed order.
  const sorted = touches.slice().sort((a, b) => a.id - b.id);
  const first = sorted[0];
  const second = sorted[1] ?? first;
  return {
    fingerCount: touches.length,
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    span: Math.max(LEAST_SPAN, Math.hypot(second.x - first.x, second.y - first.y)),
    angleDeg: (Math.atan2(second.y - first.y, second.x - first.x) * 180) / Math.PI,
  };
}
