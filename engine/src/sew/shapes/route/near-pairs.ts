import { inChunks, type Task } from '../../../lib/tasks/task';
import type { Piece } from '../plan/piece';

/** The nearest two outline points of two pieces. */
export interface NearPair {
  from: number;
  to: number;
  holes: number[];
  gapMm: number;
}

/** Outline points in square cells twice as wide as the reach, each cell's points chained through `next`. */
interface PointGrid {
  reachMm: number;
  heads: Map<number, number>;
  next: number[];
  x: number[];
  y: number[];
  piece: number[];
}

const CELLS_PER_ROW = 8192;
const POINTS_PER_CHUNK = 1024;

function cellOf(x: number, y: number, reachMm: number): number {
  return Math.floor(y / reachMm) * CELLS_PER_ROW + Math.floor(x / reachMm);
}

function findNear(grid: PointGrid, from: number, ring: Float32Array, pairs: Map<number, NearPair>): void {
  const { reachMm, heads, next } = grid;
  for (let i = 0; i < ring.length; i += 2) {
    const x = ring[i];
    const y = ring[i + 1];
    // A point's reach overlaps at most two cells each way.
    const corner = cellOf(x - reachMm, y - reachMm, 2 * reachMm);
    for (let quarter = 0; quarter < 4; quarter++) {
      for (let at = heads.get(corner + (quarter & 1) + (quarter >> 1) * CELLS_PER_ROW) ?? -1; at >= 0; at = next[at]) {
        const dx = grid.x[at] - x;
        const dy = grid.y[at] - y;
        if (dx * dx + dy * dy > reachMm * reachMm) continue;
        const to = grid.piece[at];
        const gapMm = Math.sqrt(dx * dx + dy * dy);
        if (gapMm < (pairs.get(to)?.gapMm ?? Infinity))
          pairs.set(to, { from, to, holes: [x, y, x + dx, y + dy], gapMm });
      }
    }
  }
}

function addPoints(grid: PointGrid, piece: number, ring: Float32Array): void {
  for (let i = 0; i < ring.length; i += 2) {
    const cell = cellOf(ring[i], ring[i + 1], 2 * grid.reachMm);
    grid.next.push(grid.heads.get(cell) ?? -1);
    grid.heads.set(cell, grid.x.length);
    grid.x.push(ring[i]);
    grid.y.push(ring[i + 1]);
    grid.piece.push(piece);
  }
}

function* inStretches(rings: Float32Array[], work: (points: Float32Array) => void): Task<void> {
  for (const ring of rings)
    yield* inChunks(ring.length, 2 * POINTS_PER_CHUNK, (from, to) => work(ring.subarray(from, to)));
}

/** Every two pieces whose outlines come within reach of each other, nearest first. */
export function* nearPairs(pieces: Piece[], reachMm: number): Task<NearPair[]> {
  const grid: PointGrid = { reachMm, heads: new Map(), next: [], x: [], y: [], piece: [] };
  const found: NearPair[] = [];
  for (const [place, { index, rings }] of pieces.entries()) {
    const pairs = new Map<number, NearPair>();
    if (place > 0) yield* inStretches(rings, (points) => findNear(grid, index, points, pairs));
    if (place < pieces.length - 1) yield* inStretches(rings, (points) => addPoints(grid, index, points));
    found.push(...pairs.values());
  }
  return found.sort((a, b) => a.gapMm - b.gapMm);
}
