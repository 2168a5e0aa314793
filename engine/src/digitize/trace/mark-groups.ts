import { joinBounds, type Bounds } from '../../lib/geometry/bounds';
import { divideRing } from '../../lib/geometry/polyline';
import { ringBounds, type Ring } from '../../lib/geometry/rings';
import { componentIds, findComponents } from '../../lib/raster/components';
import type { Grid } from '../../lib/raster/grid';
import { inChunks, type Task } from '../../lib/tasks/task';
import type { OutlinedRegion } from './outline-regions';

/** Marks in neighbouring cells of this size are near enough to be sewn without a trim. */
const CELL_MM = 0.8;

/** Marks that one unbroken thread can sew. */
export interface MarkGroup {
  regions: OutlinedRegion[];
  bounds: Bounds;
  areaMm2: number;
  /** Whether other marks lie on all four sides of it. */
  isEnclosed: () => boolean;
}

export function boundsOfRegions(regions: OutlinedRegion[]): Bounds {
  return joinBounds(regions.map(({ rings }) => ringBounds(rings[0])));
}

export function* groupMarks(regions: OutlinedRegion[], pxPerMm: number): Task<MarkGroup[]> {
  const frame = boundsOfRegions(regions);
  const cellPx = CELL_MM * pxPerMm;
  const width = Math.floor((frame.maxX - frame.minX) / cellPx) + 1;
  const height = Math.floor((frame.maxY - frame.minY) / cellPx) + 1;
  const cellAt = (x: number, y: number): number =>
    Math.floor((y - frame.minY) / cellPx) * width + Math.floor((x - frame.minX) / cellPx);
  const values = new Uint8Array(width * height);
  const mark = (ring: Ring): void => {
    const points = divideRing(ring, cellPx);
    for (let i = 0; i < points.length; i += 2) values[cellAt(points[i], points[i + 1])] = 1;
  };
  const rings = regions.flatMap((region) => region.rings);
  yield* inChunks(rings.length, 8, (start, end) => rings.slice(start, end).forEach(mark));
  const ids = yield* componentIds(yield* findComponents({ width, height, values }, { diagonals: true }));

  const members = new Map<number, OutlinedRegion[]>();
  const cellOf = ({ rings: [outer] }: OutlinedRegion): number => cellAt(outer[0], outer[1]);
  for (const region of regions) {
    const id = ids[cellOf(region)];
    if (!members.has(id)) members.set(id, []);
    members.get(id)!.push(region);
  }
  yield;
  return [...members.values()].map((own) => ({
    regions: own,
    bounds: boundsOfRegions(own),
    areaMm2: own.reduce((sum, { areaPx }) => sum + areaPx, 0) / pxPerMm ** 2,
    isEnclosed: () => seesOthersAllRound({ width, height, values }, ids, cellOf(own[0])),
  }));
}

function seesOthersAllRound({ width, height, values }: Grid<Uint8Array>, ids: Int32Array, cell: number): boolean {
  const seesOther = (step: number, count: number): boolean => {
    for (let at = cell + step; count > 0; at += step, count--) if (values[at] && ids[at] !== ids[cell]) return true;
    return false;
  };
  const [x, y] = [cell % width, Math.floor(cell / width)];
  return seesOther(-1, x) && seesOther(1, width - 1 - x) && seesOther(-width, y) && seesOther(width, height - 1 - y);
}
