import { patternBounds, type Pattern } from '../model/pattern';

function shifted(positions: Int32Array, shift: number): Int32Array {
  if (shift === 0) return positions;
  const moved = new Int32Array(positions.length);
  for (let i = 0, count = positions.length; i < count; i++) moved[i] = positions[i] + shift;
  return moved;
}

/** Moves the middle of the extents to the origin, by whole units so that no stitch changes. */
export function centrePattern(pattern: Pattern): Pattern {
  const { minX, minY, maxX, maxY } = patternBounds(pattern);
  return { ...pattern, x: shifted(pattern.x, -((minX + maxX) >> 1)), y: shifted(pattern.y, -((minY + maxY) >> 1)) };
}
