import type { Point } from '../../lib/geometry/point';
import { blur } from '../../lib/raster/blur';
import type { Grid } from '../../lib/raster/grid';
import { inBands, type Task } from '../../lib/tasks/task';

/** Each size of spot is a blur, and the rings on which its surroundings are read. In pixels of the searched picture. */
const SIZES = [
  { sigmaPx: 0.8, ringsPx: [2.5, 4.5] },
  { sigmaPx: 2, ringsPx: [6.5, 10] },
];
const RING = Array.from({ length: 8 }, (_, i) => [Math.cos((i * Math.PI) / 4), Math.sin((i * Math.PI) / 4)]);
const LEAST_STRENGTH = 3;
/** A glint marks an eye, but so many other things are small and light that such spots count for less. */
const LIGHT_SPOT_SHARE = 0.5;
const MOST_SPOTS = 26;
/** Spots nearer than this are one. */
const APART_PX = 4;

/** A compact place darker or lighter than all around it: a pupil, a glint, a nostril. */
export interface Spot extends Point {
  /** About the step in lightness between the spot and its surroundings. */
  strength: number;
}

/** 1 at a pit, -1 at a peak, else 0. */
function extremeAt({ width, values }: Grid<Float32Array>, at: number): number {
  const value = values[at];
  const way = value < values[at - 1] ? 1 : -1;
  if (way * (values[at + 1] - value) <= 0 || way * (values[at - width] - value) <= 0) return 0;
  return way * (values[at + width] - value) > 0 ? way : 0;
}

/** Judged by the part of the ring that is most like it, so that a point on a line or an edge does not count. */
function strengthOf({ width, values }: Grid<Float32Array>, at: number, radiusPx: number, way: number): number {
  let [least, second, third] = [Infinity, Infinity, Infinity];
  for (let i = 0; i < RING.length; i++) {
    const step =
      way * (values[at + Math.round(radiusPx * RING[i][1]) * width + Math.round(radiusPx * RING[i][0])] - values[at]);
    if (!(step < third)) continue;
    third = step < second ? second : step;
    if (step < second) second = step < least ? least : step;
    if (step < least) least = step;
  }
  return (least + second + third) / 3;
}

function strongestApart(spots: Spot[]): Spot[] {
  const kept: Spot[] = [];
  for (const spot of spots.sort((one, other) => other.strength - one.strength)) {
    const isApart = ({ x, y }: Spot): boolean => Math.hypot(x - spot.x, y - spot.y) > APART_PX;
    if (kept.every(isApart) && kept.push(spot) === MOST_SPOTS) break;
  }
  return kept;
}

/** The strongest spots that lie at least their own radius inside the subject, strongest first. */
export function* findSpots(lightness: Grid<Float32Array>, depthsPx: Float32Array): Task<Spot[]> {
  const { width, height } = lightness;
  const spots: Spot[] = [];
  for (const { sigmaPx, ringsPx } of SIZES) {
    const blurred = yield* blur(lightness, sigmaPx);
    yield* inBands(4 * width, height, (top, bottom) => {
      for (let at = top * width, end = bottom * width; at < end; at++) {
        const way = depthsPx[at] < 2 ? 0 : extremeAt(blurred, at);
        for (let ring = 0; way !== 0 && ring < ringsPx.length && depthsPx[at] > 0.7 * ringsPx[ring]; ring++) {
          const strength = (way > 0 ? 1 : LIGHT_SPOT_SHARE) * strengthOf(blurred, at, ringsPx[ring], way);
          if (strength >= LEAST_STRENGTH)
            spots.push({ x: (at % width) + 0.5, y: Math.floor(at / width) + 0.5, strength });
        }
      }
    });
  }
  return strongestApart(spots);
}
