import type { Point } from './point';
import type { Ring } from './rings';

function turnsClockwise(a: Point, b: Point, c: Point): boolean {
  return (b.x - a.x) * (c.y - a.y) > (b.y - a.y) * (c.x - a.x);
}

function halfHull(sorted: Point[]): Point[] {
  const half: Point[] = [];
  for (const point of sorted) {
    while (half.length > 1 && !turnsClockwise(half[half.length - 2], half[half.length - 1], point)) half.pop();
    half.push(point);
  }
  return half.slice(0, -1);
}

/** The smallest convex ring round the points, clockwise on screen. */
export function convexHull(points: Point[]): Ring {
  const sorted = [...points].sort((a, b) => a.x - b.x || a.y - b.y);
  return Float32Array.from([...halfHull(sorted), ...halfHull(sorted.reverse())].flatMap(({ x, y }) => [x, y]));
}
