import { PointGrid } from '../../lib/geometry/point-grid';

/** A stroke is traced in steps of this length, and can change thread at each. */
export const STEP_MM = 0.5;

const SEARCHED_MM = 0.25;
const HALF_STEP_MM = 0.52 * STEP_MM;

/** The points of the lanes traced so far, for finding the one beside a place. */
export class LaneIndex extends PointGrid {
  constructor(widthMm: number, heightMm: number, capacity: number) {
    super({ minX: 0, minY: 0, maxX: widthMm, maxY: heightMm }, SEARCHED_MM, capacity);
  }

  /** Whether a point is within half a step along the line through (x, y) in the direction (dx, dy), and `reachMm` across it. */
  isBeside(point: number, x: number, y: number, dx: number, dy: number, reachMm: number): boolean {
    const offX = this.x[point] - x;
    const offY = this.y[point] - y;
    const across = offX * dy - offY * dx;
    const along = offX * dx + offY * dy;
    return point < this.count && across * across < reachMm * reachMm && along * along <= HALF_STEP_MM * HALF_STEP_MM;
  }

  /** The point nearest the line through (x, y) along (dx, dy): within half a step along it and `reachMm` across. Else -1. */
  beside(x: number, y: number, dx: number, dy: number, reachMm: number): number {
    const { x: xs, y: ys, near } = this;
    let nearest = -1;
    let least = reachMm;
    for (let i = 0, count = this.gather(x, y); i < count; i++) {
      const point = near[i];
      const offX = xs[point] - x;
      const offY = ys[point] - y;
      const across = offX * dy - offY * dx;
      if (across >= least || -across >= least) continue;
      const along = offX * dx + offY * dy;
      if (along > HALF_STEP_MM || along < -HALF_STEP_MM) continue;
      least = across < 0 ? -across : across;
      nearest = point;
    }
    return nearest;
  }
}
