import type { FramedGrid } from '../../../lib/raster/rasterize';
import { inBands, type Task } from '../../../lib/tasks/task';
import type { StitchPlan } from '../plan/stitch-plan';

const PIXELS_PER_CELL = 2;

/**
 * For each cell, how late travel through it is still covered: see `hidingLevel`. A cell must lie under a later piece,
 * and the four beside it under nothing earlier, which keeps travel clear of edges. The outermost cells are bare.
 */
export type CoverGrid = FramedGrid<Uint8Array>;

/** Travel in the block of this rank is hidden in the cells whose value is at least this. */
export function hidingLevel(rank: number): number {
  return 2 * (rank + 1) + 1;
}

function sampleTurns({ map }: StitchPlan, turnOf: Uint8Array, turns: CoverGrid, top: number, bottom: number): void {
  const { width, values } = turns;
  const pixels = map.values;
  for (let row = top; row < bottom; row++) {
    let pixel = row * PIXELS_PER_CELL * map.width;
    for (let cell = row * width, end = cell + width; cell < end; cell++, pixel += PIXELS_PER_CELL) {
      values[cell] = turnOf[pixels[pixel]];
    }
  }
}

function findLevels({ width, values }: CoverGrid, levels: Uint8Array, top: number, bottom: number): void {
  for (let cell = top * width, end = bottom * width; cell < end; cell++) {
    const own = values[cell];
    if (own === 0) continue;
    let earliest = own;
    if (values[cell - 1] < earliest) earliest = values[cell - 1];
    if (values[cell + 1] < earliest) earliest = values[cell + 1];
    if (values[cell - width] < earliest) earliest = values[cell - width];
    if (values[cell + width] < earliest) earliest = values[cell + width];
    levels[cell] = own > earliest ? 2 * earliest + 1 : 2 * earliest;
  }
}

export function* mapCover(plan: StitchPlan): Task<CoverGrid> {
  const { map, ranks } = plan;
  const width = Math.floor(map.width / PIXELS_PER_CELL);
  const height = Math.floor(map.height / PIXELS_PER_CELL);
  const pixelSize = map.pixelSize * PIXELS_PER_CELL;
  // A cell is centred on the pixel that it samples.
  const shift = (map.pixelSize - pixelSize) / 2;
  const frame = { width, height, pixelSize, originX: map.originX + shift, originY: map.originY + shift };
  const turns = { ...frame, values: new Uint8Array(width * height) };
  const turnOf = new Uint8Array(ranks.length + 1);
  ranks.forEach((rank, piece) => (turnOf[piece + 1] = rank + 1));
  const values = new Uint8Array(width * height);
  yield* inBands(width, height, (top, bottom) => sampleTurns(plan, turnOf, turns, top, bottom));
  yield* inBands(width, height, (top, bottom) => findLevels(turns, values, top, bottom));
  return { ...frame, values };
}
