import type { Point } from '../../lib/geometry/point';
import { heading, pointBetween } from '../../lib/geometry/vectors';
import { inChunks, type Task } from '../../lib/tasks/task';
import type { Resizing } from './resize-zigzag';

/** In the ground's cells: an area is judged in squares of about 4 mm, placed every third of that. */
const STEP = 3;
const WINDOW = 9;
const LEAST_COVERED_SHARE = 0.93;
const LEAST_RUN_SHARE = 0.65;
/** Just clear of the cells that a stroke touches itself, in the opened file. */
const BESIDE_MM = 0.6;
/** The cosine of about 35°. */
const PARALLEL = 0.82;
const LEAST_PARALLEL_SHARE = 0.33;

/**
 * Where running stitch is itself what covers the cloth, as in photo stitch and contour fills. A line covers too little
 * to count, and underlay is not on top. Places are given at the new size.
 */
export class RunAreas {
  constructor(
    private readonly inside: Uint8Array,
    private readonly resizing: Resizing,
  ) {}

  has(x: number, y: number): boolean {
    const { ground, scale } = this.resizing;
    return this.inside[ground.grid.cellAt(x / scale, y / scale)] === 1;
  }

  /** Whether the holes `first` to `last` lie along their neighbours, as travel and lines drawn over the area do not. */
  followsGrain(holes: Point[], first: number, last: number): boolean {
    const beside = BESIDE_MM * this.resizing.scale;
    let parallel = 0;
    for (let i = first; i < last; i++) {
      const way = heading(holes[i], holes[i + 1]);
      const { x, y } = pointBetween(holes[i], holes[i + 1], 0.5);
      if (this.runsAlong(way, x - way.y * beside, y + way.x * beside)) parallel++;
      if (this.runsAlong(way, x + way.y * beside, y - way.x * beside)) parallel++;
    }
    return parallel >= LEAST_PARALLEL_SHARE * 2 * (last - first);
  }

  private runsAlong(way: Point, x: number, y: number): boolean {
    const { ground, scale } = this.resizing;
    const top = ground.latest[ground.grid.cellAt(x / scale, y / scale)];
    if (!top) return false;
    const dx = ground.pattern.x[top] - ground.pattern.x[top - 1];
    const dy = ground.pattern.y[top] - ground.pattern.y[top - 1];
    const gain = dx * way.x + dy * way.y;
    return gain * gain >= PARALLEL * PARALLEL * (dx * dx + dy * dy);
  }
}

/** Gives up at the first row that rules the square out, which keeps bare cloth and plain fill quick. */
function isRunSquare(corner: number, { ground: { latest, grid }, recognized }: Resizing): boolean {
  const { width } = grid;
  let bareLeft = (1 - LEAST_COVERED_SHARE) * WINDOW * WINDOW;
  let othersLeft = (1 - LEAST_RUN_SHARE) * WINDOW * WINDOW;
  for (let row = corner; row < corner + WINDOW * width; row += width) {
    for (let cell = row, end = row + WINDOW; cell < end; cell++) {
      const top = latest[cell];
      if (top === 0) bareLeft--;
      else othersLeft -= recognized[top];
    }
    if (bareLeft < 0 || othersLeft < 0) return false;
  }
  return true;
}

/** Call it once every thread is resized, so that what is recognized is known. Most designs have no such area. */
export function* findRunAreas(resizing: Resizing): Task<RunAreas | undefined> {
  const { width, height } = resizing.ground.grid;
  const inside = new Uint8Array(width * height);
  let isAny = false;
  yield* inChunks(height - WINDOW + 1, STEP, (top) => {
    for (let corner = top * width; corner + WINDOW <= (top + 1) * width; corner += STEP) {
      if (!isRunSquare(corner, resizing)) continue;
      isAny = true;
      for (let row = corner; row < corner + WINDOW * width; row += width) inside.fill(1, row, row + WINDOW);
    }
  });
  return isAny ? new RunAreas(inside, resizing) : undefined;
}
