import type { Vertex } from './sample-outline';
import type { Rung } from './stroke-network';

export const Zone = { Outside: 0, Narrow: 1, Wide: 2 } as const;

/**
 * A shape tiled by the Delaunay triangles of its outline. Triangle t has the half-edges 3t to 3t + 2.
 * The circle round a triangle is nearly the largest that fits there, so it gives the centre line and the local width.
 */
export interface Mesh {
  vertices: Vertex[];
  /** The vertex that each half-edge leaves. */
  starts: Int32Array;
  /** The same edge in the neighbouring triangle, or -1 where it is on the outline. */
  twins: Int32Array;
  zones: Uint8Array;
  centreX: Float32Array;
  centreY: Float32Array;
  radiusMm: Float32Array;
  stepMm: number;
}

export function nextEdge(edge: number): number {
  return 3 * ((edge / 3) | 0) + 2 === edge ? edge - 2 : edge + 1;
}

export function triangleOf(edge: number): number {
  return (edge / 3) | 0;
}

/** The edge as a rung that heads into its own triangle. */
export function rungAt({ vertices, starts }: Mesh, edge: number): Rung {
  return { left: vertices[starts[edge]], right: vertices[starts[nextEdge(edge)]] };
}

export function edgeLength({ vertices, starts }: Mesh, edge: number): number {
  const from = vertices[starts[edge]];
  const to = vertices[starts[3 * ((edge / 3) | 0) + 2 === edge ? edge - 2 : edge + 1]];
  return Math.sqrt((to.x - from.x) * (to.x - from.x) + (to.y - from.y) * (to.y - from.y));
}

/** Spreads from a triangle through its neighbours. `enter` is given the edge crossed, and must refuse a second visit. */
export function flood({ twins }: Mesh, seeds: number[], enter: (triangle: number, edge: number) => boolean): number[] {
  const reached = seeds.slice();
  for (let i = 0, count = reached.length; i < count; i++) {
    for (let edge = 3 * reached[i], end = edge + 3; edge < end; edge++) {
      const twin = twins[edge];
      if (twin >= 0 && enter((twin / 3) | 0, twin)) reached[count++] = (twin / 3) | 0;
    }
  }
  return reached;
}

/** The edges round an area in order, from one of them. Marks each in `traced`. */
export function traceBorder(
  { twins }: Mesh,
  first: number,
  isBorder: (edge: number) => boolean,
  traced: Uint8Array,
): number[] {
  const border: number[] = [];
  for (let edge = first; !traced[edge];) {
    traced[edge] = 1;
    border.push(edge);
    edge = nextEdge(edge);
    while (!isBorder(edge)) edge = nextEdge(twins[edge]);
  }
  return border;
}
