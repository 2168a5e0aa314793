import type { Bounds } from './bounds';

/** A closed outline as x0, y0, x1, y1, … with y down. The first point is not repeated; either winding is allowed. */
export type Ring = Float32Array;

export function ringBounds(ring: ArrayLike<number>): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let i = 0, count = ring.length; i < count; i += 2) {
    const x = ring[i];
    const y = ring[i + 1];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

/** Positive for a ring that runs clockwise on screen. */
export function signedRingArea(ring: ArrayLike<number>): number {
  let doubled = 0;
  for (let i = 0, count = ring.length, previous = count - 2; i < count; previous = i, i += 2) {
    doubled += ring[previous] * ring[i + 1] - ring[i] * ring[previous + 1];
  }
  return doubled / 2;
}

/** Scales about the origin, then shifts. */
export function transformRing(ring: Ring, scale: number, shiftX: number, shiftY: number): Ring {
  const moved = new Float32Array(ring.length);
  for (let i = 0, count = ring.length; i < count; i += 2) {
    moved[i] = ring[i] * scale + shiftX;
    moved[i + 1] = ring[i + 1] * scale + shiftY;
  }
  return moved;
}
