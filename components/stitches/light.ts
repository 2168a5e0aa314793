import { turnOf } from '@embroidery/engine/design';

/** The part of the unit vector towards the light that lies in the cloth's plane, with y down. */
export interface Light {
  x: number;
  y: number;
}

/** A window above and to the left. */
export const RESTING_LIGHT: Light = { x: -0.33, y: -0.58 };

/** The same light as a design that is turned clockwise by `angleDeg` meets it. */
export function lightOnTurned(light: Light, angleDeg: number): Light {
  'worklet';
  const { cos, sin } = turnOf(angleDeg);
  return { x: light.x * cos + light.y * sin, y: light.y * cos - light.x * sin };
}
