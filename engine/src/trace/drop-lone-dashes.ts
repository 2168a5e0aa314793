import { joinBounds } from '../geometry/bounds';
import { divideRing } from '../geometry/polyline';
import { ringBounds, type Ring } from '../geometry/rings';
import { componentIds, findComponents } from '../raster/components';
import { inChunks, type Task } from '../tasks/task';
import type { OutlinedRegion } from './outline-regions';

/** Marks in neighbouring cells of this size are near enough to be sewn without a trim. */
const CELL_MM = 0.8;
const DASH_MM2 = 1.8;
/** Up to this many lone dashes are details, such as eyes. More are shading. */
const MOST_LONE_DASHES = 20;
/** A drawing with this share of its marks in dashes is made of them. */
const STIPPLE_SHARE = 0.8;

/** Leaves out a drawing's shading dashes that would each cost a trim. Its outermost marks stay, and so does its size. */
export function* dropLoneDashes(regions: OutlinedRegion[], pxPerMm: number): Task<OutlinedRegion[]> {
  if (regions.length <= MOST_LONE_DASHES) return regions;
  const boxes = regions.map(({ rings }) => ringBounds(rings[0]));
  const frame = joinBounds(boxes);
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
  yield* inChunks(regions.length, 8, (start, end) =>
    regions.slice(start, end).forEach(({ rings }) => rings.forEach(mark)),
  );
  const ids = yield* componentIds(yield* findComponents({ width, height, values }, { diagonals: true }));

  const groups = regions.map(({ rings: [outer] }) => ids[cellAt(outer[0], outer[1])]);
  const areasMm2 = new Map<number, number>();
  regions.forEach(({ areaPx }, index) => {
    const { minX, minY, maxX, maxY } = boxes[index];
    const isOutermost = minX === frame.minX || minY === frame.minY || maxX === frame.maxX || maxY === frame.maxY;
    areasMm2.set(groups[index], (areasMm2.get(groups[index]) ?? 0) + (isOutermost ? Infinity : areaPx / pxPerMm ** 2));
  });
  const lone = new Set([...areasMm2].flatMap(([group, areaMm2]) => (areaMm2 < DASH_MM2 ? [group] : [])));
  const isShading = lone.size > MOST_LONE_DASHES && lone.size < STIPPLE_SHARE * areasMm2.size;
  return isShading ? regions.filter((_, index) => !lone.has(groups[index])) : regions;
}
