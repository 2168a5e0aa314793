import { EDGE_LEVEL } from '../../design/painting-outline';
import { blur } from '../../lib/raster/blur';
import type { Grid } from '../../lib/raster/grid';
import { resampleGrid, sizeWithin } from '../../lib/raster/resample';
import { inBands, type Task } from '../../lib/tasks/task';

const SEARCH_SIDE_PX = 200;
/** Each size of spot is a blur, and the rings on which its surroundings are read. In search pixels. */
const SIZES = [
  { sigmaPx: 0.8, ringsPx: [3, 4.5] },
  { sigmaPx: 2, ringsPx: [7, 11] },
];
const RING_POINTS = 8;
const LEAST_STRENGTH = 8;
const MOST_SPOTS = 10;
/** A step in lightness tells more on a dark coat than on a light one. */
export const DARK_COAT_LIGHTNESS = 25;

/** A compact place darker than all around it: an eye, a nostril, a nose. In the picture's pixels. */
export interface Spot {
  x: number;
  y: number;
  radiusPx: number;
  /** About the step in lightness from the spot to its surroundings. */
  strength: number;
}

function isLowest({ width, values }: Grid<Float32Array>, at: number): boolean {
  const value = values[at];
  if (value > values[at - 1] || value >= values[at + 1] || value > values[at - width] || value >= values[at + width])
    return false;
  return (
    value <= Math.min(values[at - width - 1], values[at - width + 1], values[at + width - 1], values[at + width + 1])
  );
}

/** Judged by the darker part of the ring, so that a point on a dark line or edge does not count. */
function strengthOf(
  lightness: Grid<Float32Array>,
  isInside: (x: number, y: number) => boolean,
  { x, y, radiusPx }: Spot,
): number {
  const { width, values } = lightness;
  const ring: number[] = [];
  for (let i = 0; i < RING_POINTS; i++) {
    const ringX = Math.round(x + radiusPx * Math.cos((2 * Math.PI * i) / RING_POINTS));
    const ringY = Math.round(y + radiusPx * Math.sin((2 * Math.PI * i) / RING_POINTS));
    if (isInside(ringX, ringY)) ring.push(values[ringY * width + ringX]);
  }
  if (ring.length < RING_POINTS - 1) return 0;
  const [darkest, second, third] = ring.sort((one, other) => one - other);
  const around = (darkest + second + third) / 3;
  return ((around - values[y * width + x]) * (50 + DARK_COAT_LIGHTNESS)) / (around + DARK_COAT_LIGHTNESS);
}

function strongestApart(spots: Spot[]): Spot[] {
  const kept: Spot[] = [];
  for (const spot of spots.sort((one, other) => other.strength - one.strength)) {
    const isApart = ({ x, y, radiusPx }: Spot): boolean =>
      Math.hypot(x - spot.x, y - spot.y) > Math.max(radiusPx, spot.radiusPx);
    if (kept.every(isApart) && kept.push(spot) === MOST_SPOTS) break;
  }
  return kept;
}

/** The strongest dark spots inside the outline, strongest first. */
export function* findDarkSpots(lightness: Grid<Float32Array>, outline: Grid<Uint8Array>): Task<Spot[]> {
  const small = yield* resampleGrid(lightness, sizeWithin(lightness, SEARCH_SIDE_PX));
  const { width, height } = small;
  const [scaleX, scaleY] = [outline.width / width, outline.height / height];
  const isInside = (x: number, y: number): boolean =>
    x >= 0 &&
    x < width &&
    outline.values[(((y + 0.5) * scaleY) | 0) * outline.width + (((x + 0.5) * scaleX) | 0)] > 2 * EDGE_LEVEL;
  const spots: Spot[] = [];
  for (const { sigmaPx, ringsPx } of SIZES) {
    const blurred = yield* blur(small, sigmaPx);
    yield* inBands(4 * width, height, (top, bottom) => {
      for (let at = top * width, end = bottom * width; at < end; at++) {
        if (!isLowest(blurred, at)) continue;
        const [x, y] = [at % width, Math.floor(at / width)];
        for (const radiusPx of isInside(x, y) ? ringsPx : []) {
          const strength = strengthOf(blurred, isInside, { x, y, radiusPx, strength: 0 });
          if (strength >= LEAST_STRENGTH)
            spots.push({ x: (x + 0.5) * scaleX, y: (y + 0.5) * scaleY, radiusPx: radiusPx * scaleX, strength });
        }
      }
    });
  }
  return strongestApart(spots);
}
