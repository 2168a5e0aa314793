import type { Point } from './point';

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function joinBounds(boxes: Bounds[]): Bounds {
  const joined = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const box of boxes) {
    joined.minX = Math.min(joined.minX, box.minX);
    joined.minY = Math.min(joined.minY, box.minY);
    joined.maxX = Math.max(joined.maxX, box.maxX);
    joined.maxY = Math.max(joined.maxY, box.maxY);
  }
  return joined;
}

export function longestSide({ minX, minY, maxX, maxY }: Bounds): number {
  return Math.max(maxX - minX, maxY - minY);
}

export function centreOf({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** Moves `origin` to zero, then scales. */
export function transformBounds({ minX, minY, maxX, maxY }: Bounds, { x, y }: Point, scale: number): Bounds {
  return { minX: (minX - x) * scale, minY: (minY - y) * scale, maxX: (maxX - x) * scale, maxY: (maxY - y) * scale };
}

/** Zero inside. */
export function distanceToBounds({ minX, minY, maxX, maxY }: Bounds, { x, y }: Point): number {
  return Math.hypot(Math.max(0, minX - x, x - maxX), Math.max(0, minY - y, y - maxY));
}

export function boundsOverlap(one: Bounds, other: Bounds): boolean {
  return one.minX <= other.maxX && other.minX <= one.maxX && one.minY <= other.maxY && other.minY <= one.maxY;
}

/** The corners of the oval that fills a box. */
export function ovalIn({ minX, minY, maxX, maxY }: Bounds, cornerCount: number): Point[] {
  return Array.from({ length: cornerCount }, (_, i) => ({
    x: (minX + maxX + (maxX - minX) * Math.cos((2 * Math.PI * i) / cornerCount)) / 2,
    y: (minY + maxY + (maxY - minY) * Math.sin((2 * Math.PI * i) / cornerCount)) / 2,
  }));
}
