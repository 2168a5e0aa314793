import type { Ring } from '../../../lib/geometry/rings';
import { mapInTurns, type Task } from '../../../lib/tasks/task';
import type { Piece } from './piece';
import { pieceAt, type PieceMap } from './piece-map';

/** One edge of a piece's outline: its middle, the unit vector that points out, and what lies on that side. */
export interface Edge {
  x: number;
  y: number;
  outX: number;
  outY: number;
  lengthMm: number;
  neighbour: number;
}

export interface Border {
  /** For each of the piece's rings, one Edge a vertex. */
  edges: Edge[][];
  /** The length shared with each neighbour, bare cloth included. */
  sharedMm: Map<number, number>;
}

function edgesOf(ring: Ring, map: PieceMap): Edge[] {
  const edges = new Array<Edge>(ring.length / 2);
  const step = map.pixelSize;
  for (let i = 0, count = ring.length; i < count; i += 2) {
    const next = i + 2 < count ? i + 2 : 0;
    const dx = ring[next] - ring[i];
    const dy = ring[next + 1] - ring[i + 1];
    const lengthMm = Math.sqrt(dx * dx + dy * dy) || Number.MIN_VALUE;
    const x = ring[i] + dx / 2;
    const y = ring[i + 1] + dy / 2;
    const outX = dy / lengthMm;
    const outY = -dx / lengthMm;
    edges[i >> 1] = { x, y, outX, outY, lengthMm, neighbour: pieceAt(map, x + outX * step, y + outY * step) };
  }
  return edges;
}

function sharedLengths(edges: Edge[][]): Map<number, number> {
  const sharedMm = new Map<number, number>();
  for (const ring of edges) {
    for (let i = 0, lengthMm = 0; i < ring.length; i++) {
      const { neighbour } = ring[i];
      lengthMm += ring[i].lengthMm;
      if (ring[i + 1]?.neighbour === neighbour) continue;
      sharedMm.set(neighbour, (sharedMm.get(neighbour) ?? 0) + lengthMm);
      lengthMm = 0;
    }
  }
  return sharedMm;
}

export function* surveyBorders(pieces: Piece[], map: PieceMap): Task<Border[]> {
  const borders: Border[] = [];
  for (const { rings, index } of pieces) {
    const edges = yield* mapInTurns(rings, (ring) => edgesOf(ring, map));
    const sharedMm = sharedLengths(edges);
    sharedMm.delete(index);
    borders.push({ edges, sharedMm });
  }
  return borders;
}
