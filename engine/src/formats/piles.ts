import { UNITS_PER_MM, type Pattern } from '../design/pattern';
import type { Bounds } from '../lib/geometry/bounds';
import { inChunks, type Task } from '../lib/tasks/task';
import { StitchGrid } from '../stitches/density/stitch-grid';

type Holes = Pick<Pattern, 'x' | 'y'>;

const SPOT_RADIUS_MM = 0.45;
/** A lock or a knot takes about a dozen. The smallest sector of a disk, left blank, reads as 64. */
export const MOST_IN_A_ROW_ON_ONE_SPOT = 48;
/** Dense bought designs reach 30, and the hub of a wheel of spokes a few times that. */
export const MOST_HOLES_IN_ONE_MM2 = 250;
const HOLES_PER_CHUNK = 16_384;

interface Stay {
  /** The hole at which the needle came to its present spot. */
  arrival: number;
  longest: number;
}

function followStays({ x, y }: Holes, start: number, end: number, stay: Stay): void {
  const squaredRadius = (SPOT_RADIUS_MM * UNITS_PER_MM) ** 2;
  let { arrival, longest } = stay;
  for (let i = start, spotX = x[arrival], spotY = y[arrival]; i < end; i++) {
    const dx = x[i] - spotX;
    const dy = y[i] - spotY;
    if (dx * dx + dy * dy > squaredRadius) {
      arrival = i;
      spotX += dx;
      spotY += dy;
    } else if (i - arrival >= longest) longest = i - arrival + 1;
  }
  Object.assign(stay, { arrival, longest });
}

/** The most stitches in a row that stay on one spot. */
export function* longestStay(holes: Holes): Task<number> {
  const stay = { arrival: 0, longest: 0 };
  yield* inChunks(holes.x.length, HOLES_PER_CHUNK, (start, end) => followStays(holes, start, end, stay));
  return stay.longest;
}

/** Returns the highest count that it reached. */
function countHoles({ x, y }: Holes, start: number, end: number, grid: StitchGrid, counts: Int32Array): number {
  let most = 0;
  for (let i = start; i < end; i++) {
    const count = ++counts[grid.cellAt(x[i], y[i])];
    if (count > most) most = count;
  }
  return most;
}

/** The most holes in any square millimetre, whenever they are sewn. */
export function* fullestSquare(holes: Holes, bounds: Bounds): Task<number> {
  const grid = new StitchGrid(bounds, UNITS_PER_MM, 0);
  const counts = new Int32Array(grid.cellCount);
  let most = 0;
  yield* inChunks(holes.x.length, HOLES_PER_CHUNK, (start, end) => {
    most = Math.max(most, countHoles(holes, start, end, grid, counts));
  });
  return most;
}
