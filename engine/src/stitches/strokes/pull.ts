import { FRAME_POINTS } from './delaunay';
import { edgeLength, nextEdge, Zone, type Mesh } from './mesh';

/** Counters and gaps stay this far open. */
const LEAST_GAP_MM = 0.7;
/** The cloth still draws in beside a narrow gap, so some compensation stays. */
const LEAST_PULL_SHARE = 0.4;
/** An edge at least this share of its circle's diameter joins two facing walls. */
const FACING_SHARE = 0.85;
const SPREAD_VERTICES = 2;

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
export function assignPull(mesh: Mesh, pullMm: number): void {
  const { vertices, starts, twins, zones, radiusMm } = mesh;
  const roomyMm = LEAST_GAP_MM + 2 * pullMm;
  for (const vertex of vertices) vertex.pullMm = pullMm;
  for (let triangle = 0; triangle < zones.length; triangle++) {
    if (zones[triangle] !== Zone.Outside || radiusMm[triangle] > roomyMm) continue;
    for (let edge = 3 * triangle; edge < 3 * triangle + 3; edge++) {
      const gapMm = edgeLength(mesh, edge);
      if (twins[edge] < 0 || gapMm < 2 * radiusMm[triangle] * FACING_SHARE) continue;
      const limitMm = Math.max(LEAST_PULL_SHARE * pullMm, (gapMm - LEAST_GAP_MM) / 2);
      for (const vertex of [vertices[starts[edge]], vertices[starts[nextEdge(edge)]]]) {
        vertex.pullMm = Math.min(vertex.pullMm, limitMm);
      }
    }
  }
  for (let round = 0; round < SPREAD_VERTICES; round++) spreadLimits(mesh, pullMm);
}
