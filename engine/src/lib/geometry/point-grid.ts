import type { Bounds } from './bounds';

/**
 * Points in square cells, for finding those near a place. Unlike a k-d tree it takes points between searches, and gives
 * them back. Points and searches must lie within the bounds.
 */
export class PointGrid {
  readonly x: Float32Array;
  readonly y: Float32Array;
  count = 0;
  /** What the last `gather` found. */
  readonly near: number[] = [];
  private readonly cellsPerUnit: number;
  private readonly left: number;
  private readonly top: number;
  private readonly columns: number;
  /** For each cell its latest point, and for each point the one before it in its cell; both plus one. */
  private readonly latest: Int32Array;
  private readonly earlier: Int32Array;

  constructor({ minX, minY, maxX, maxY }: Bounds, reach: number, capacity: number) {
    // With cells twice the reach, a search overlaps at most two of them each way.
    this.cellsPerUnit = 1 / (2 * reach);
    this.left = minX - 2 * reach;
    this.top = minY - 2 * reach;
    this.x = new Float32Array(capacity);
    this.y = new Float32Array(capacity);
    this.earlier = new Int32Array(capacity);
    this.columns = Math.ceil(Math.max(0, maxX - minX) * this.cellsPerUnit) + 3;
    this.latest = new Int32Array(this.columns * (Math.ceil(Math.max(0, maxY - minY) * this.cellsPerUnit) + 3));
  }

  add(x: number, y: number): void {
    const point = this.count++;
    this.x[point] = x;
    this.y[point] = y;
    const cell = this.cellOf(point);
    this.earlier[point] = this.latest[cell];
    this.latest[cell] = point + 1;
  }

  /** Forgets the points from `count` on. */
  truncate(count: number): void {
    while (this.count > count) {
      const point = --this.count;
      this.latest[this.cellOf(point)] = this.earlier[point];
    }
  }

  /** Puts at the start of `near` every point within reach of a place, and some farther off. Returns how many. */
  gather(x: number, y: number): number {
    const { latest, earlier, columns, cellsPerUnit, near } = this;
    const corner = (((y - this.top) * cellsPerUnit - 0.5) | 0) * columns + (((x - this.left) * cellsPerUnit - 0.5) | 0);
    let found = 0;
    for (let quarter = 0; quarter < 4; quarter++) {
      const cell = corner + (quarter >> 1) * columns + (quarter & 1);
      for (let point = latest[cell] - 1; point >= 0; point = earlier[point] - 1) near[found++] = point;
    }
    return found;
  }

  private cellOf(point: number): number {
    const { cellsPerUnit } = this;
    return (
      (((this.y[point] - this.top) * cellsPerUnit) | 0) * this.columns +
      (((this.x[point] - this.left) * cellsPerUnit) | 0)
    );
  }
}
