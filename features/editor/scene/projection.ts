import { RESTING_LIGHT, type Light } from '@/components/stitches/light';
import type { Camera, Tilt } from '../types';

/** How far the light swings across the cloth for each degree of tilt. */
const LIGHT_SWING = 0.022;
const LOWEST_LIGHT = 0.88;

/**
 * The 3 × 3 matrix from the hoop's millimetres to the screen, for the plane that lies `heightMm` above the cloth and
 * an eye `eyePoints` from the screen. Without tilt or height it is a plain scale and shift.
 */
export function projection(camera: Camera, tilt: Tilt, eyePoints: number, heightMm: number): number[] {
  'worklet';
  const { xMm, yMm, screenX, screenY, pointsPerMm } = camera;
  const leanDeg = Math.hypot(tilt.x, tilt.y);
  const cos = Math.cos((leanDeg * Math.PI) / 180);
  const sin = Math.sin((leanDeg * Math.PI) / 180);
  const wayX = leanDeg > 0 ? tilt.x / leanDeg : 0;
  const wayY = leanDeg > 0 ? tilt.y / leanDeg : 0;
  // A row of the rotation, applied to (x - xMm, y - yMm, heightMm) and turned into points.
  const row = (ofX: number, ofY: number, ofHeight: number): number[] =>
    [ofX, ofY, ofHeight * heightMm - ofX * xMm - ofY * yMm].map((value) => value * pointsPerMm);
  const across = row(1 + (cos - 1) * wayX * wayX, (cos - 1) * wayX * wayY, sin * wayX);
  const down = row((cos - 1) * wayX * wayY, 1 + (cos - 1) * wayY * wayY, sin * wayY);
  const depth = row(sin * wayX, sin * wayY, -cos).map((away, i) => away / eyePoints + (i === 2 ? 1 : 0));
  return across
    .map((value, i) => value + screenX * depth[i])
    .concat(
      down.map((value, i) => value + screenY * depth[i]),
      depth,
    );
}

/** The light stays in the room, so on a leaning hoop it comes from the side that is raised. */
export function lightOnTilted(tilt: Tilt): Light {
  'worklet';
  const x = RESTING_LIGHT.x - tilt.x * LIGHT_SWING;
  const y = RESTING_LIGHT.y - tilt.y * LIGHT_SWING;
  const share = Math.min(1, LOWEST_LIGHT / Math.hypot(x, y));
  return { x: x * share, y: y * share };
}
