import type { Bounds } from '../geometry/bounds';
import type { Point } from '../geometry/point';
import { patternBounds, type Pattern } from '../model/pattern';

function shifted(positions: Int32Array, shift: number): Int32Array {
  if (shift === 0) return positions;
  const moved = new Int32Array(positions.length);
  for (let i = 0, count = positions.length; i < count; i++) moved[i] = positions[i] + shift;
  return moved;
}

/** The middle of the extents, in whole units so that moving it to the origin changes no stitch. */
export function centreOf({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) >> 1, y: (minY + maxY) >> 1 };
}

export function centrePattern(pattern: Pattern, bounds = patternBounds(pattern)): Pattern {
  const { x, y } = centreOf(bounds);
  return { ...pattern, x: shifted(pattern.x, -x), y: shifted(pattern.y, -y) };
}

export function centreBounds(bounds: Bounds): Bounds {
  const { x, y } = centreOf(bounds);
  return { minX: bounds.minX - x, minY: bounds.minY - y, maxX: bounds.maxX - x, maxY: bounds.maxY - y };
}
