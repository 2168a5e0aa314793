import type { Point } from '../geometry/point';
import type { Spot } from './dark-spots';
import type { Tones } from './tones';

/** A glint is this much lighter than the eye on every side of it. */
const LEAST_GLINT = 9;
/** The eye around a glint is no lighter than this. */
const DARK_EYE_LIGHTNESS = 42;
/** The glint is sought within this share of the spot's ring, and the eye read this share of it away. */
const SEARCH_SHARE = 0.55;
const GLINT_SHARE = 0.2;
const SIDES = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
  [0.7, 0.7],
  [-0.7, 0.7],
  [0.7, -0.7],
  [-0.7, -0.7],
];

function lightestContrast(
  { lightness: { width, values }, contrast }: Tones,
  { x, y, radiusPx }: Spot,
): Point | undefined {
  const reach = SEARCH_SHARE * radiusPx;
  const step = Math.max(2, GLINT_SHARE * radiusPx);
  let found: Point | undefined;
  let best = LEAST_GLINT;
  for (let row = Math.ceil(y - reach); row < y + reach; row++) {
    for (let column = Math.ceil(x - reach); column < x + reach; column++) {
      const at = row * width + column;
      if (
        !(contrast[at] > 0) ||
        values[at] < Math.max(values[at - 1], values[at + 1], values[at - width], values[at + width])
      )
        continue;
      const around = SIDES.map(([dx, dy]) => values[at + Math.round(dy * step) * width + Math.round(dx * step)]).sort(
        (one, other) => other - one,
      );
      const glint = values[at] - around[1];
      if (glint > best && around[3] <= DARK_EYE_LIGHTNESS && around[7] <= 15)
        [best, found] = [glint, { x: column + 0.5, y: row + 0.5 }];
    }
  }
  return found;
}

/** The glint in each eye that has one, as x0, y0, x1, y1, … in pixels. */
export function findCatchlights(tones: Tones, eyes: Spot[]): Float32Array {
  const glints = eyes.map((eye) => lightestContrast(tones, eye));
  return Float32Array.from(glints.flatMap((glint) => (glint ? [glint.x, glint.y] : [])).slice(0, 8));
}
