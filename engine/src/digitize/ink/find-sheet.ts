import { findComponents, paintComponents } from '../../lib/raster/components';
import type { Mask } from '../../lib/raster/grid';
import type { Task } from '../../lib/tasks/task';

/** A patch of paper colour with less than this share of the largest is a glint on the table. */
const LEAST_PATCH = 0.1;
/** Something that lies along this share of the picture's edge is around the sheet, not drawn on it. */
const LEAST_EDGE_SHARE = 0.03;
const RIM_CELLS = 2;

/** The cells that lie on the sheet: all but those of a table, a hand or the like that reach in from the edge. */
export function* findSheet(blank: Mask): Task<Uint8Array> {
  const { width, height } = blank;
  const beyond = yield* beyondPaper(blank);
  const found = yield* findComponents({ width, height, values: beyond });
  const edgeCells = found.components.map(() => 0);
  const { starts, owners } = found.runs;
  owners.forEach((owner, run) => {
    const isEdgeRow = starts[run] < width || starts[run] >= (height - 1) * width;
    const ends = Number(starts[run] % width === 0) + Number(starts[run + 1] % width === 0);
    edgeCells[owner] += isEdgeRow ? starts[run + 1] - starts[run] : ends;
  });
  const leastEdgeCells = LEAST_EDGE_SHARE * 2 * (width + height);
  const isTable = found.components.map(({ value }, index) => Number(value && edgeCells[index] >= leastEdgeCells));
  yield* paintComponents(found, isTable, beyond);

  const isOnSheet = new Uint8Array(width * height).fill(1);
  beyond.forEach((isOff, cell) => {
    if (!isOff) return;
    const [x, y] = [cell % width, Math.floor(cell / width)];
    for (let row = Math.max(0, y - RIM_CELLS); row <= y + RIM_CELLS; row++) {
      isOnSheet.fill(0, row * width + Math.max(0, x - RIM_CELLS), row * width + Math.min(width, x + RIM_CELLS + 1));
    }
  });
  return isOnSheet;
}

/** Marks the cells that have paper on both sides neither along their row nor along their column. */
function* beyondPaper(blank: Mask): Task<Uint8Array> {
  const { width, height } = blank;
  const found = yield* findComponents(blank);
  const areas = found.components.map(({ value, areaPx }) => value * areaPx);
  const leastArea = Math.max(1, LEAST_PATCH * areas.reduce((one, other) => Math.max(one, other)));
  const paper = new Uint8Array(width * height);
  yield* paintComponents(
    found,
    areas.map((area) => Number(area >= leastArea)),
    paper,
  );

  const beyond = new Uint8Array(width * height).fill(1);
  const clearBetweenPaper = (first: number, step: number, count: number): void => {
    let last = first + step * (count - 1);
    while (first <= last && !paper[first]) first += step;
    while (first <= last && !paper[last]) last -= step;
    for (let cell = first; cell <= last; cell += step) beyond[cell] = 0;
  };
  for (let y = 0; y < height; y++) clearBetweenPaper(y * width, 1, width);
  for (let x = 0; x < width; x++) clearBetweenPaper(x, width, height);
  return beyond;
}
