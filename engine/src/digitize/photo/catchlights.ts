import type { Point } from '../../lib/geometry/point';
import type { Grid } from '../../lib/raster/grid';
import type { Spot } from './dark-spots';

/** Only the strongest spots are taken for eyes. */
const MOST_EYES = 5;
/** A glint is this much lighter than the eye around it, which is no lighter than `DARK_EYE`. */
const LEAST_GLINT = 12;
const DARK_EYE = 32;
/** It is sought within this share of the spot's radius, and the eye is read this many pixels from it. */
const SEARCH_SHARE = 0.5;
const AROUND_PX = 3;

/** How far a pixel stands out from most of its surroundings; zero unless it is a peak and they are dark. */
function glintAt({ width, values }: Grid<Float32Array>, at: number): number {
  if (!(values[at] >= Math.max(values[at - 1], values[at + 1], values[at - width], values[at + width]))) return 0;
  const straight = [1, -1, width, -width].map((step) => AROUND_PX * step);
  const slanting = [width + 1, width - 1, 1 - width, -1 - width].map((step) => (AROUND_PX - 1) * step);
  const around = [...straight, ...slanting].map((step) => values[at + step]).sort((one, other) => other - one);
  return around[2] <= DARK_EYE ? values[at] - around[2] : 0;
}

function glintIn(lightness: Grid<Float32Array>, { x, y, radiusPx }: Spot): Point | undefined {
  const reach = SEARCH_SHARE * radiusPx;
  let found: Point | undefined;
  let best = LEAST_GLINT;
  for (let row = Math.ceil(y - reach); row < y + reach; row++) {
    for (let column = Math.ceil(x - reach); column < x + reach; column++) {
      // Glints lie high in the eye and near its middle; the wet lower lid is not one.
      const offCentre = ((column - x) ** 2 + (row - y + reach / 4) ** 2) / reach ** 2;
      if (offCentre > 1) continue;
      const glint = glintAt(lightness, row * lightness.width + column) * (1 - offCentre / 2);
      if (glint > best) [best, found] = [glint, { x: column + 0.5, y: row + 0.5 }];
    }
  }
  return found;
}

/** The glint in each eye that has one, as x0, y0, x1, y1, … in pixels. */
export function findCatchlights(lightness: Grid<Float32Array>, spots: Spot[]): Float32Array {
  const glints = spots.slice(0, MOST_EYES).map((spot) => glintIn(lightness, spot));
  return Float32Array.from(glints.flatMap((glint) => (glint ? [glint.x, glint.y] : [])));
}
