import { joinBounds, type Bounds } from '../lib/geometry/bounds';
import type { Point } from '../lib/geometry/point';
import { inChunks, type Task } from '../lib/tasks/task';
import { patternBounds, type Pattern } from './pattern';

const HOLES_PER_CHUNK = 32_768;

function shiftRange(from: Int32Array, to: Int32Array, shift: number, start: number, end: number): void {
  for (let i = start; i < end; i++) to[i] = from[i] + shift;
}

function* shifted(positions: Int32Array, shift: number): Task<Int32Array> {
  if (shift === 0) return positions;
  const moved = new Int32Array(positions.length);
  yield* inChunks(positions.length, HOLES_PER_CHUNK, (start, end) => shiftRange(positions, moved, shift, start, end));
  return moved;
}

export function* measureBounds(holes: Pick<Pattern, 'x' | 'y'>): Task<Bounds> {
  const boxes: Bounds[] = [];
  yield* inChunks(holes.x.length, HOLES_PER_CHUNK, (start, end) => boxes.push(patternBounds(holes, start, end)));
  return joinBounds(boxes);
}

/** The middle of the extents, in whole units so that moving it to the origin changes no stitch. */
export function centreOf({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) >> 1, y: (minY + maxY) >> 1 };
}

export function* centrePattern(pattern: Pattern, bounds: Bounds): Task<Pattern> {
  const { x, y } = centreOf(bounds);
  return { ...pattern, x: yield* shifted(pattern.x, -x), y: yield* shifted(pattern.y, -y) };
}

export function centreBounds(bounds: Bounds): Bounds {
  const { x, y } = centreOf(bounds);
  return { minX: bounds.minX - x, minY: bounds.minY - y, maxX: bounds.maxX - x, maxY: bounds.maxY - y };
}
