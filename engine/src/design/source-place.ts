import type { Bounds } from '../lib/geometry/bounds';
import type { Point } from '../lib/geometry/point';

/** The point at a place, which runs from 0 to 1 across and down the source that lies in `frame`. */
export function pointOfPlace({ x, y }: Point, { minX, minY, maxX, maxY }: Bounds): Point {
  return { x: minX + x * (maxX - minX), y: minY + y * (maxY - minY) };
}

export function placeOfPoint({ x, y }: Point, { minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (x - minX) / (maxX - minX || 1), y: (y - minY) / (maxY - minY || 1) };
}

/** Where `box` lies once the area `from` has been stretched over `to`. */
export function reframed(box: Bounds, from: Bounds, to: Bounds): Bounds {
  const move = (x: number, y: number): Point => pointOfPlace(placeOfPoint({ x, y }, from), to);
  const [least, most] = [move(box.minX, box.minY), move(box.maxX, box.maxY)];
  return { minX: least.x, minY: least.y, maxX: most.x, maxY: most.y };
}

export const WHOLE_SOURCE: Bounds = { minX: 0, minY: 0, maxX: 1, maxY: 1 };
