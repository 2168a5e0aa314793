/** A stroke is traced in steps of this length, and can change thread at each. */
export const STEP_MM = 0.4;

const CELL_MM = 0.5;
const HALF_STEP_MM = 0.52 * STEP_MM;

/** The points of the lanes traced so far, with a grid for finding the one beside a place. */
export class LaneIndex {
  readonly x: Float32Array;
  readonly y: Float32Array;
  count = 0;
  private readonly columns: number;
  /** For each cell its latest point, and for each point the one before it in its cell; both plus one. */
  private readonly latest: Int32Array;
  private readonly earlier: Int32Array;

  constructor(widthMm: number, heightMm: number, capacity: number) {
    this.x = new Float32Array(capacity);
    this.y = new Float32Array(capacity);
    this.earlier = new Int32Array(capacity);
    this.columns = Math.ceil(widthMm / CELL_MM) + 3;
    this.latest = new Int32Array(this.columns * (Math.ceil(heightMm / CELL_MM) + 3));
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

  /** The point nearest the line through (x, y) along (dx, dy): within half a step along it and `reachMm` across. Else -1. */
  beside(x: number, y: number, dx: number, dy: number, reachMm: number): number {
    const { x: xs, y: ys, latest, earlier, columns } = this;
    const corner = ((y / CELL_MM + 0.5) | 0) * columns + ((x / CELL_MM + 0.5) | 0);
    let nearest = -1;
    let least = reachMm;
    for (let quarter = 0; quarter < 4; quarter++) {
      const cell = corner + (quarter >> 1) * columns + (quarter & 1);
      for (let point = latest[cell] - 1; point >= 0; point = earlier[point] - 1) {
        const offX = xs[point] - x;
        const offY = ys[point] - y;
        const across = offX * dy - offY * dx;
        if (across >= least || -across >= least) continue;
        const along = offX * dx + offY * dy;
        if (along > HALF_STEP_MM || along < -HALF_STEP_MM) continue;
        least = across < 0 ? -across : across;
        nearest = point;
      }
    }
    return nearest;
  }

  private cellOf(point: number): number {
    return ((this.y[point] / CELL_MM + 1) | 0) * this.columns + ((this.x[point] / CELL_MM + 1) | 0);
  }
}
