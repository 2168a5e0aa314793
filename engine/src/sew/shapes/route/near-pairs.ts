import { joinBounds } from '../../../lib/geometry/bounds';
import { PointGrid } from '../../../lib/geometry/point-grid';
import { ringBounds } from '../../../lib/geometry/rings';
import { sumOf } from '../../../lib/sum';
import { inChunks, type Task } from '../../../lib/tasks/task';
import type { Piece } from '../plan/piece';

/** The nearest two outline points of two pieces. */
export interface NearPair {
  from: number;
  to: number;
  holes: number[];
  gapMm: number;
}

/** The outline points met so far, and the piece of each. */
interface Outlines {
  reachMm: number;
  grid: PointGrid;
  piece: number[];
}

const POINTS_PER_CHUNK = 1024;

function findNear(
  { reachMm, grid, piece }: Outlines,
  from: number,
  ring: Float32Array,
  pairs: Map<number, NearPair>,
): void {
  for (let i = 0; i < ring.length; i += 2) {
    const x = ring[i];
    const y = ring[i + 1];
    for (let k = 0, count = grid.gather(x, y); k < count; k++) {
      const at = grid.near[k];
      const dx = grid.x[at] - x;
      const dy = grid.y[at] - y;
      if (dx * dx + dy * dy > reachMm * reachMm) continue;
      const to = piece[at];
      const gapMm = Math.sqrt(dx * dx + dy * dy);
      if (gapMm < (pairs.get(to)?.gapMm ?? Infinity)) pairs.set(to, { from, to, holes: [x, y, x + dx, y + dy], gapMm });
    }
  }
}

function addPoints(outlines: Outlines, piece: number, ring: Float32Array): void {
  for (let i = 0; i < ring.length; i += 2) {
    outlines.grid.add(ring[i], ring[i + 1]);
    outlines.piece.push(piece);
  }
}

function* inStretches(rings: Float32Array[], work: (points: Float32Array) => void): Task<void> {
  for (const ring of rings)
    yield* inChunks(ring.length, 2 * POINTS_PER_CHUNK, (from, to) => work(ring.subarray(from, to)));
}

/** Every two pieces whose outlines come within reach of each other, nearest first. */
export function* nearPairs(pieces: Piece[], reachMm: number): Task<NearPair[]> {
  const allRings = pieces.flatMap(({ rings }) => rings);
  const pointCount = sumOf(allRings.map(({ length }) => length / 2));
  const grid = new PointGrid(joinBounds(allRings.map(ringBounds)), reachMm, pointCount);
  const outlines: Outlines = { reachMm, grid, piece: [] };
  const found: NearPair[] = [];
  for (const [place, { index, rings }] of pieces.entries()) {
    const pairs = new Map<number, NearPair>();
    if (place > 0) yield* inStretches(rings, (points) => findNear(outlines, index, points, pairs));
    if (place < pieces.length - 1) yield* inStretches(rings, (points) => addPoints(outlines, index, points));
    found.push(...pairs.values());
  }
  return found.sort((a, b) => a.gapMm - b.gapMm);
}
