import { turnOf } from '@embroidery/engine/design';
import type { Handle, Point } from '../types';

export const HANDLE_ARM_POINTS = 52;
const KNOB_REACH_POINTS = 26;

export function knobsOf({ x, y, angleDeg }: Handle, pointsPerMm: number): Point[] {
  'worklet';
  const { cos, sin } = turnOf(angleDeg);
  return [-1, 1].map((side) => ({
    x: x + (side * cos * HANDLE_ARM_POINTS) / pointsPerMm,
    y: y + (side * sin * HANDLE_ARM_POINTS) / pointsPerMm,
  }));
}

export function isOnKnob(pointMm: Point, handle: Handle, pointsPerMm: number): boolean {
  'worklet';
  return knobsOf(handle, pointsPerMm).some(
    ({ x, y }) => Math.hypot(x - pointMm.x, y - pointMm.y) * pointsPerMm <= KNOB_REACH_POINTS,
  );
}

export function turnedTowards({ x, y }: Handle, pointMm: Point): Handle {
  'worklet';
  return { x, y, angleDeg: (Math.atan2(pointMm.y - y, pointMm.x - x) * 180) / Math.PI };
}
