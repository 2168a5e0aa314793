import type { Position } from './design';
import { patternBounds, UNITS_PER_MM, type Pattern } from './pattern';
import { turnOf } from './turn';

/** An Element's stitches, and where they go in the hoop. */
export interface PlacedPattern {
  pattern: Pattern;
  position: Position;
}

/** Turns a centred pattern and shifts it, so that its origin is the hoop's centre. No stitch is added or removed. */
export function placePattern(pattern: Pattern, { xMm, yMm, angleDeg }: Position): Pattern {
  if (xMm === 0 && yMm === 0 && angleDeg === 0) return pattern;
  const { cos, sin } = turnOf(angleDeg);
  const shiftX = Math.round(xMm * UNITS_PER_MM);
  const shiftY = Math.round(yMm * UNITS_PER_MM);
  const { minX, minY, maxX, maxY } = patternBounds(pattern);
  const x = new Int32Array(pattern.x.length);
  const y = new Int32Array(pattern.y.length);
  for (let i = 0; i < x.length; i++) {
    const holeX = pattern.x[i];
    const holeY = pattern.y[i];
    // Rounding to the nearest could carry a hole on the design's box out of the hoop; towards the hoop's centre cannot.
    const isOnBox = holeX === minX || holeX === maxX || holeY === minY || holeY === maxY;
    const toGrid = isOnBox ? Math.trunc : Math.round;
    x[i] = toGrid(holeX * cos - holeY * sin + shiftX);
    y[i] = toGrid(holeX * sin + holeY * cos + shiftY);
  }
  return { ...pattern, x, y };
}
