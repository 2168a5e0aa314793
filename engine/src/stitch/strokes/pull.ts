import { edgeLength, nextEdge, Zone, type Mesh } from './mesh';

/** Counters and gaps stay this far open. */
const LEAST_GAP_MM = 0.7;
/** The cloth still draws in beside a narrow gap, so some compensation stays. */
const LEAST_PULL_SHARE = 0.4;
/** An edge at least this share of its circle's diameter joins two facing walls. */
const FACING_SHARE = 0.85;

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
}
