import Constrainautor from '@kninnug/constrainautor';
import Delaunator from 'delaunator';
import { inChunks, type Task } from '../../tasks/task';
import type { Vertex } from './sample-outline';
import type { Rung } from './stroke-network';

const EDGES_PER_CHUNK = 6000;

export const Zone = { Outside: 0, Narrow: 1, Wide: 2 } as const;

/**
 * A shape tiled by the constrained Delaunay triangles of its outline. Triangle t has the half-edges 3t to 3t + 2.
 * The circle round a triangle is nearly the largest that fits there, so it gives the centre line and the local width.
 */
export interface Mesh {
  vertices: Vertex[];
  /** The vertex that each half-edge leaves. */
  starts: Uint32Array;
  /** The same edge in the neighbouring triangle, or -1 where it is on the outline. */
  twins: Int32Array;
  zones: Uint8Array;
  centreX: Float32Array;
  centreY: Float32Array;
  radiusMm: Float32Array;
  stepMm: number;
}

export function nextEdge(edge: number): number {
  return edge % 3 === 2 ? edge - 2 : edge + 1;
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
  const to = vertices[starts[edge % 3 === 2 ? edge - 2 : edge + 1]];
  return Math.sqrt((to.x - from.x) * (to.x - from.x) + (to.y - from.y) * (to.y - from.y));
}

/** Spreads from a triangle through its neighbours. `enter` is given the edge crossed, and must refuse a second visit. */
export function flood({ twins }: Mesh, seeds: number[], enter: (triangle: number, edge: number) => boolean): number[] {
  const reached = [...seeds];
  for (let i = 0; i < reached.length; i++) {
    for (let edge = 3 * reached[i], end = edge + 3; edge < end; edge++) {
      const twin = twins[edge];
      if (twin >= 0 && enter((twin / 3) | 0, twin)) reached.push((twin / 3) | 0);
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

/** Parts the triangles along the outline, and returns those that lie just inside it. */
function cutAlongOutline({ vertices, starts, twins }: Mesh, isSide: Uint8Array): number[] {
  const inside: number[] = [];
  for (let edge = 0; edge < starts.length; edge++) {
    const from = starts[edge];
    if (vertices[from].next !== starts[edge % 3 === 2 ? edge - 2 : edge + 1]) continue;
    if (twins[edge] >= 0) twins[twins[edge]] = -1;
    twins[edge] = -1;
    isSide[from] = 1;
    inside.push((edge / 3) | 0);
  }
  return inside;
}

function measureCircles({ vertices, starts, centreX, centreY, radiusMm }: Mesh, first: number, end: number): void {
  for (let triangle = first; triangle < end; triangle++) {
    const a = vertices[starts[3 * triangle]];
    const b = vertices[starts[3 * triangle + 1]];
    const c = vertices[starts[3 * triangle + 2]];
    const bx = b.x - a.x;
    const by = b.y - a.y;
    const cx = c.x - a.x;
    const cy = c.y - a.y;
    const bSquared = bx * bx + by * by;
    const cSquared = cx * cx + cy * cy;
    const scale = 0.5 / (bx * cy - by * cx || 1e-9);
    const x = (cy * bSquared - by * cSquared) * scale;
    const y = (bx * cSquared - cx * bSquared) * scale;
    centreX[triangle] = a.x + x;
    centreY[triangle] = a.y + y;
    // A sliver against the outline has a huge circle that says nothing about the width.
    const longestSquared = Math.max(bSquared, cSquared, (bx - cx) * (bx - cx) + (by - cy) * (by - cy));
    radiusMm[triangle] = Math.sqrt(Math.min(x * x + y * y, 4 * longestSquared));
  }
}

function missingSides(vertices: Vertex[], starts: Uint32Array): [number, number][] {
  const isSide = new Uint8Array(vertices.length);
  for (let edge = 0; edge < starts.length; edge++) {
    if (vertices[starts[edge]].next === starts[edge % 3 === 2 ? edge - 2 : edge + 1]) isSide[starts[edge]] = 1;
  }
  return vertices.flatMap(({ next }, from): [number, number][] => (isSide[from] ? [] : [[from, next]]));
}

/** Gives nothing for an outline that crosses itself. */
export function* triangulate(vertices: Vertex[], stepMm: number): Task<Mesh | undefined> {
  const coordinates = new Float64Array(2 * vertices.length);
  vertices.forEach(({ x, y }, i) => {
    coordinates[2 * i] = x;
    coordinates[2 * i + 1] = y;
  });
  const delaunay = new Delaunator(coordinates);
  const { triangles: starts, halfedges: twins } = delaunay;
  yield;
  const missing = missingSides(vertices, starts);
  if (missing.length > 0) {
    try {
      const constrainer = new Constrainautor(delaunay);
      yield* inChunks(missing.length, 100, (start, end) => constrainer.constrainAll(missing.slice(start, end)));
      const undone = missingSides(vertices, starts);
      constrainer.constrainAll(undone);
    } catch {
      return undefined;
    }
  }
  const count = starts.length / 3;
  const [centreX, centreY, radiusMm] = [0, 1, 2].map(() => new Float32Array(count));
  const mesh = { vertices, starts, twins, zones: new Uint8Array(count), centreX, centreY, radiusMm, stepMm };
  const isSide = new Uint8Array(vertices.length);
  const enter = (triangle: number): boolean => !mesh.zones[triangle] && (mesh.zones[triangle] = Zone.Narrow) > 0;
  const inside = flood(mesh, cutAlongOutline(mesh, isSide).filter(enter), enter);
  const ringCount = vertices.filter(({ next }, i) => next < i).length;
  if (inside.length !== vertices.length + 2 * ringCount - 4) return undefined;
  yield* inChunks(count, EDGES_PER_CHUNK, (start, end) => measureCircles(mesh, start, end));
  return mesh;
}
