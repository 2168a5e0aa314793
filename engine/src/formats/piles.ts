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

/** The most stitches in a row that stay on one spot. */
export function* longestStay({ x, y }: Holes): Task<number> {
  const squaredRadius = (SPOT_RADIUS_MM * UNITS_PER_MM) ** 2;
  let longest = 0;
  let arrival = 0;
  yield* inChunks(x.length, HOLES_PER_CHUNK, (start, end) => {
    let first = arrival;
    for (let i = start; i < end; i++) {
      const dx = x[i] - x[first];
      const dy = y[i] - y[first];
      if (dx * dx + dy * dy > squaredRadius) first = i;
      else if (i - first >= longest) longest = i - first + 1;
    }
    arrival = first;
  });
  return longest;
}

/** The most holes in any square millimetre, whenever they are sewn. */
export function* fullestSquare({ x, y }: Holes, bounds: Bounds): Task<number> {
  const grid = new StitchGrid(bounds, UNITS_PER_MM, 0);
  const counts = new Int32Array(grid.cellCount);
  let most = 0;
  yield* inChunks(x.length, HOLES_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const count = ++counts[grid.cellAt(x[i], y[i])];
      if (count > most) most = count;
    }
  });
  return most;
}
