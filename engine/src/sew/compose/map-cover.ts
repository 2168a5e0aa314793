import { Command, patternBounds, UNITS_PER_MM, type Pattern } from '../../design/pattern';
import { boundsOverlap, joinBounds, type Bounds } from '../../lib/geometry/bounds';
import { distanceTransform } from '../../lib/raster/distance-transform';
import { frameAround, type FramedGrid } from '../../lib/raster/rasterize';
import { inChunks, type Task } from '../../lib/tasks/task';

/** Solid stitching crosses every cell of this side; shading, a mesh or a line leaves some bare. */
const CELL_UNITS = 0.5 * UNITS_PER_MM;
const STEP_UNITS = CELL_UNITS / 3;
/** Thread this dense, in millimetres a square millimetre, hides what is under it. An open mesh has about 2. */
const LEAST_SOLID_MM_PER_MM2 = 2.5;
const HOLES_PER_CHUNK = 1024;

/** For each cell, how many cells deep it lies under solid stitching. In the patterns' units. */
export type Cover = FramedGrid<Float32Array>;

export function depthMmAt({ values, width, height, originX, originY }: Cover, x: number, y: number): number {
  const column = Math.floor((x - originX) / CELL_UNITS);
  const row = Math.floor((y - originY) / CELL_UNITS);
  const isOnGrid = column >= 0 && row >= 0 && column < width && row < height;
  return isOnGrid ? (values[row * width + column] * CELL_UNITS) / UNITS_PER_MM : 0;
}

function addThread(grid: FramedGrid<Float32Array>, { x, y, commands }: Pattern, start: number, end: number): void {
  const { values, width, originX, originY } = grid;
  for (let i = start; i < end; i++) {
    if (commands[i] !== Command.Stitch) continue;
    const dx = x[i] - x[i - 1];
    const dy = y[i] - y[i - 1];
    const length = Math.sqrt(dx * dx + dy * dy);
    const steps = Math.ceil(length / STEP_UNITS);
    for (let step = 0.5; step < steps; step++) {
      const column = ((x[i - 1] + (dx * step) / steps - originX) / CELL_UNITS) | 0;
      const row = ((y[i - 1] + (dy * step) / steps - originY) / CELL_UNITS) | 0;
      values[row * width + column] += length / steps;
    }
  }
}

/** Where later patterns lie solid. Nothing if none of them reaches into `area`. */
export function* mapCover(later: Pattern[], area: Bounds): Task<Cover | undefined> {
  const over = later.filter((pattern) => boundsOverlap(patternBounds(pattern), area));
  if (over.length === 0) return undefined;
  const frame = frameAround(joinBounds(over.map((pattern) => patternBounds(pattern))), CELL_UNITS);
  const thread = { ...frame, values: new Float32Array(frame.width * frame.height) };
  for (const pattern of over) {
    yield* inChunks(pattern.x.length, HOLES_PER_CHUNK, (start, end) => addThread(thread, pattern, start, end));
  }
  const leastUnits = (LEAST_SOLID_MM_PER_MM2 * CELL_UNITS ** 2) / UNITS_PER_MM;
  const solid = new Uint8Array(thread.values.length);
  yield* inChunks(solid.length, 16 * HOLES_PER_CHUNK, (start, end) => {
    for (let cell = start; cell < end; cell++) solid[cell] = thread.values[cell] >= leastUnits ? 1 : 0;
  });
  return { ...frame, values: (yield* distanceTransform({ ...frame, values: solid })).values };
}
