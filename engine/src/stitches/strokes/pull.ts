import { FABRIC_TRAITS } from '../../design/fabric';
import { inChunks, type Task } from '../../lib/tasks/task';
import { FRAME_POINTS } from './delaunay';
import { edgeLength, nextEdge, Zone, type Mesh } from './mesh';
import type { StrokeStyle } from './stroke-network';

/**
 * How far counters and gaps stay open, and the share of the compensation that stays however narrow they are.
 * A picture's gap is often another colour, and its seam must not open. A letter is unreadable once its counter shuts.
 */
const PICTURE_EASING = { leastGapMm: 0.7, leastShare: 0.4 };
const LETTER_EASING = { leastGapMm: 0.8, leastShare: 0.1 };
/** A logo keeps its drawn proportions: its gaps open again as the thread draws in. */
const LOGO_EASING = { leastGapMm: 0.3, leastShare: 0.5 };
/** An edge at least this share of its circle's diameter joins two facing walls. */
const FACING_SHARE = 0.85;
const SPREAD_VERTICES = 2;
const ITEMS_PER_CHUNK = 4096;

function easingOf({ source, isLogo }: StrokeStyle): typeof LETTER_EASING {
  if (isLogo) return LOGO_EASING;
  return source === 'lettering' ? LETTER_EASING : PICTURE_EASING;
}

/** A gap this wide leaves both its walls their full compensation. */
export function roomyGapMm(style: StrokeStyle): number {
  return easingOf(style).leastGapMm + 2 * FABRIC_TRAITS[style.fabric].pullMm;
}

/** The most compensation that a wall may have beside a gap. */
export function pullBeside(gapMm: number, style: StrokeStyle): number {
  const { leastGapMm, leastShare } = easingOf(style);
  return Math.max(leastShare * FABRIC_TRAITS[style.fabric].pullMm, (gapMm - leastGapMm) / 2);
}

/** Not every vertex of a gap has an edge across it, so each limit also holds for its neighbours. */
function* spreadLimits({ vertices }: Mesh, pullMm: number): Task<void> {
  const before = new Float64Array(vertices.length);
  yield* inChunks(vertices.length, ITEMS_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) before[i] = vertices[i].pullMm;
  });
  yield* inChunks(vertices.length, ITEMS_PER_CHUNK, (start, end) => {
    for (let i = Math.max(FRAME_POINTS, start); i < end; i++) {
      const vertex = vertices[i];
      if (before[i] === pullMm && before[vertex.next] === pullMm) continue;
      const next = vertices[vertex.next];
      vertex.pullMm = Math.min(vertex.pullMm, before[vertex.next]);
      next.pullMm = Math.min(next.pullMm, before[i]);
    }
  });
}

function limitBesideGaps(mesh: Mesh, style: StrokeStyle, firstTriangle: number, endTriangle: number): void {
  const { vertices, starts, twins, zones, radiusMm } = mesh;
  const roomyMm = roomyGapMm(style);
  for (let triangle = firstTriangle; triangle < endTriangle; triangle++) {
    if (zones[triangle] !== Zone.Outside || radiusMm[triangle] > roomyMm) continue;
    for (let edge = 3 * triangle; edge < 3 * triangle + 3; edge++) {
      const gapMm = edgeLength(mesh, edge);
      if (twins[edge] < 0 || gapMm < 2 * radiusMm[triangle] * FACING_SHARE) continue;
      const limitMm = pullBeside(gapMm, style);
      const from = vertices[starts[edge]];
      const to = vertices[starts[nextEdge(edge)]];
      from.pullMm = Math.min(from.pullMm, limitMm);
      to.pullMm = Math.min(to.pullMm, limitMm);
    }
  }
}

/** Gives each vertex its pull compensation, less where another wall of the shape faces it closely. */
export function* assignPull(mesh: Mesh, style: StrokeStyle): Task<void> {
  const { vertices, zones } = mesh;
  const { pullMm } = FABRIC_TRAITS[style.fabric];
  yield* inChunks(vertices.length, ITEMS_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) vertices[i].pullMm = pullMm;
  });
  yield* inChunks(zones.length, ITEMS_PER_CHUNK, (start, end) => limitBesideGaps(mesh, style, start, end));
  for (let round = 0; round < SPREAD_VERTICES; round++) yield* spreadLimits(mesh, pullMm);
}
