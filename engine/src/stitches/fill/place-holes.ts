import { UNITS_PER_MM } from '../../design/pattern';
import { inChunks, type Task } from '../../lib/tasks/task';

const ROW_SLIDE_UNITS = 1.5;
/** Any more would roughen the edge. */
const EDGE_SLIDE_UNITS = 0.75;
const HOLES_PER_CHUNK = 2048;

/** Of the grid lines within reach of `major`, the one where a row through (major, minor) passes nearest a grid point. */
function bestGridLine(major: number, minor: number, slope: number, reach: number): number {
  let best = 0;
  let leastMiss = 1;
  for (let line = Math.ceil(major - reach); line <= major + reach; line++) {
    const crossing = minor + (line - major) * slope;
    const miss = Math.abs(crossing - Math.round(crossing));
    if (miss < leastMiss - 1e-6) {
      leastMiss = miss;
      best = line;
    }
  }
  return best;
}

function turnBack(level: number[], angleRad: number, holes: number[], start: number, end: number): void {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  const isSteep = Math.abs(sin) > Math.abs(cos);
  const slope = isSteep ? cos / sin : sin / cos;
  for (let i = start; i < end; i += 2) {
    const along = level[i];
    const across = level[i + 1];
    const x = along * cos - across * sin;
    const y = along * sin + across * cos;
    const isWithinRow = across === level[i + 3] && (along - level[i - 2]) * (level[i + 2] - along) > 0;
    const major = (isSteep ? y : x) * UNITS_PER_MM;
    const line = bestGridLine(
      major,
      (isSteep ? x : y) * UNITS_PER_MM,
      slope,
      isWithinRow ? ROW_SLIDE_UNITS : EDGE_SLIDE_UNITS,
    );
    const slide = (line - major) / UNITS_PER_MM;
    holes.push(x + (isSteep ? slide * slope : slide), y + (isSteep ? slide : slide * slope));
  }
}

/**
 * Turns holes from level rows back to their angle. Plain rounding to the file's grid would move a row by a third of
 * its pitch and streak the fill, so each hole first slides along its row to where it meets the grid.
 */
export function* placeHoles(level: number[], angleRad: number): Task<number[]> {
  const holes: number[] = [];
  yield* inChunks(level.length, 2 * HOLES_PER_CHUNK, (start, end) => turnBack(level, angleRad, holes, start, end));
  return holes;
}
