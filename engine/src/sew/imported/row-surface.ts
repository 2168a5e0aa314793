import { distanceBetween, type Point } from '../../lib/geometry/point';
import { along, heading } from '../../lib/geometry/vectors';

const SAMPLE_MM = 2.5;
const FEWEST_STEPS = 4;
const MOST_STEPS = 32;

/** Points at even steps along a row, as x0, y0, x1, y1, …; from `first` to `last`, which may run against the sewing. */
function sampleRow(holes: Point[], first: number, last: number, steps: number): Float32Array {
  const samples = new Float32Array(2 * steps + 2);
  const way = heading(holes[first], holes[last]);
  const length = along(way, holes[first], holes[last]);
  const next = last > first ? 1 : -1;
  let hole = first;
  let from = 0;
  let to = along(way, holes[first], holes[first + next]);
  for (let step = 0; step <= steps; step++) {
    const wanted = (length * step) / steps;
    while (to < wanted && hole + next !== last) {
      hole += next;
      from = to;
      to = along(way, holes[first], holes[hole + next]);
    }
    const share = to > from ? (wanted - from) / (to - from) : 0;
    samples[2 * step] = holes[hole].x + (holes[hole + next].x - holes[hole].x) * share;
    samples[2 * step + 1] = holes[hole].y + (holes[hole + next].y - holes[hole].y) * share;
  }
  return samples;
}

/** Evens out the 0.1 mm grid, and the difference between the rows that go and those that return. */
function evened(row: Float32Array, before: Float32Array, after: Float32Array): Float32Array {
  const even = new Float32Array(row.length);
  for (let i = 0; i < row.length; i++) even[i] = (before[i] + 2 * row[i] + after[i]) / 4;
  return even;
}

/** The sheet that a fill's rows sweep out, which tells how a row between two of them would run, straight or curved. */
export class RowSurface {
  private readonly rows: Float32Array[];
  private readonly steps: number;

  constructor(
    holes: Point[],
    rowEnds: number[],
    private readonly scale: number,
  ) {
    const ends = rowEnds.slice(1);
    const longest = ends.reduce(
      (most, end, row) => Math.max(most, distanceBetween(holes[rowEnds[row]], holes[end])),
      0,
    );
    this.steps = Math.min(MOST_STEPS, Math.max(FEWEST_STEPS, Math.ceil(longest / SAMPLE_MM)));
    const rows = ends.map((end, row) =>
      row % 2 === 0 ? sampleRow(holes, rowEnds[row], end, this.steps) : sampleRow(holes, end, rowEnds[row], this.steps),
    );
    this.rows = rows.map((row, k) => (k > 0 && k < rows.length - 1 ? evened(row, rows[k - 1], rows[k + 1]) : row));
  }

  /** At the new size. `row` may be fractional; `share` runs from 0 on the edge where the fill starts to 1 on the other. */
  pointAt(row: number, share: number): Point {
    const { rows, steps, scale } = this;
    const whole = row > rows.length - 2 ? rows.length - 2 : row | 0;
    const step = share < 1 ? (share * steps) | 0 : steps - 1;
    const near = rows[whole];
    const far = rows[whole + 1];
    const down = row - whole;
    const on = share * steps - step;
    const at = 2 * step;
    const nearX = near[at] + (near[at + 2] - near[at]) * on;
    const nearY = near[at + 1] + (near[at + 3] - near[at + 1]) * on;
    const farX = far[at] + (far[at + 2] - far[at]) * on;
    const farY = far[at + 1] + (far[at + 3] - far[at + 1]) * on;
    return { x: (nearX + (farX - nearX) * down) * scale, y: (nearY + (farY - nearY) * down) * scale };
  }
}
