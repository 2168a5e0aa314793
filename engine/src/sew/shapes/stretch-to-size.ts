import { measureBounds } from '../../design/centre-pattern';
import type { SizeMm } from '../../design/design-box';
import type { Pattern } from '../../design/pattern';
import { inChunks, type Task } from '../../lib/tasks/task';
import { reachUnits } from '../../stitches/needle';

/** Less is not worth moving holes off the places chosen for them. */
const LEAST_SHORTFALL_UNITS = 3;
/** More would open the spacing, and lengthen the longest stitches too far. */
const MOST_STRETCH = 1.015;
const HOLES_PER_CHUNK = 16_384;

function stretchAxis(values: Int32Array, low: number, high: number, reach: number, stretch: number): Task<void> {
  const span = Math.min(2 * reach, Math.round((high - low) * stretch));
  const factor = span / (high - low || 1);
  return inChunks(values.length, HOLES_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) values[i] = Math.round((values[i] - low) * factor) - (span >> 1);
  });
}

/**
 * A line is sewn along its middle and without compensation, so line art comes out up to a millimetre smaller than
 * its box. This stretches it, in place, to the size that the user asked for.
 */
export function* stretchToSize(pattern: Pattern, { widthMm, heightMm }: SizeMm): Task<void> {
  const { minX, minY, maxX, maxY } = yield* measureBounds(pattern);
  const sewn = widthMm > heightMm ? maxX - minX : maxY - minY;
  const wanted = 2 * reachUnits(Math.max(widthMm, heightMm));
  if (wanted - sewn < LEAST_SHORTFALL_UNITS) return;
  const stretch = Math.min(MOST_STRETCH, wanted / sewn);
  yield* stretchAxis(pattern.x, minX, maxX, reachUnits(widthMm), stretch);
  yield* stretchAxis(pattern.y, minY, maxY, reachUnits(heightMm), stretch);
}
