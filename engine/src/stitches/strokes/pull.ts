import { FABRIC_TRAITS } from '../../design/fabric';
import { FRAME_POINTS } from './delaunay';
import { edgeLength, nextEdge, Zone, type Mesh } from './mesh';
import type { StrokeStyle } from './stroke-network';

/**
 * How far counters and gaps stay open, and the share of the compensation that stays however narrow they are.
 * A picture's gap is often another colour, and its seam must not open. A letter is unreadable once its counter shuts.
 */
const PICTURE_EASING = { leastGapMm: 0.7, leastShare: 0.4 };
const LETTER_EASING = { leastGapMm: 0.8, leastShare: 0.1 };
/** An edge at least this share of its circle's diameter joins two facing walls. */
const FACING_SHARE = 0.85;
const SPREAD_VERTICES = 2;

function easingOf({ source }: StrokeStyle): typeof LETTER_EASING {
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
function spreadLimits({ vertices }: Mesh, pullMm: number): void {
  const before = vertices.map((vertex) => vertex.pullMm);
  for (let i = FRAME_POINTS; i < vertices.length; i++) {
    const vertex = vertices[i];
    if (before[i] === pullMm && before[vertex.next] === pullMm) continue;
    const next = vertices[vertex.next];
    vertex.pullMm = Math.min(vertex.pullMm, before[vertex.next]);
    next.pullMm = Math.min(next.pullMm, before[i]);
  }
}

/** Gives each vertex its pull compensation, less where another wall of the shape faces it closely. */
export function assignPull(mesh: Mesh, style: StrokeStyle): void {
  const { vertices, starts, twins, zones, radiusMm } = mesh;
  const { pullMm } = FABRIC_TRAITS[style.fabric];
  const roomyMm = roomyGapMm(style);
  for (const vertex of vertices) vertex.pullMm = pullMm;
  for (let triangle = 0; triangle < zones.length; triangle++) {
    if (zones[triangle] !== Zone.Outside || radiusMm[triangle] > roomyMm) continue;
    for (let edge = 3 * triangle; edge < 3 * triangle + 3; edge++) {
      const gapMm = edgeLength(mesh, edge);
      if (twins[edge] < 0 || gapMm < 2 * radiusMm[triangle] * FACING_SHARE) continue;
      const limitMm = pullBeside(gapMm, style);
      for (const vertex of [vertices[starts[edge]], vertices[starts[nextEdge(edge)]]]) {
        vertex.pullMm = Math.min(vertex.pullMm, limitMm);
      }
    }
  }
  for (let round = 0; round < SPREAD_VERTICES; round++) spreadLimits(mesh, pullMm);
}
