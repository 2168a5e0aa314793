import { joinBounds } from '../../lib/geometry/bounds';
import { ringBounds, type Ring } from '../../lib/geometry/rings';
import { inChunks, type Task } from '../../lib/tasks/task';
import { Delaunay, FRAME_POINTS } from './delaunay';
import { flood, Zone, type Mesh } from './mesh';
import { midwayVertex, sampleOutline, type Sampling, type Vertex } from './sample-outline';

const POINTS_PER_CHUNK = 800;
const TRIANGLES_PER_CHUNK = 5000;
/** Enough to part walls that are a few thousandths of a millimetre apart. */
const MOST_HALVINGS = 9;
const FRAME_SIZES = 4;

function frameVertices(rings: Ring[]): Vertex[] {
  const { minX, minY, maxX, maxY } = joinBounds(rings.map((ring) => ringBounds(ring)));
  const reach = FRAME_SIZES * (maxX - minX + maxY - minY + 1);
  const at = (x: number, y: number): Vertex => ({
    x,
    y,
    pullMm: 0,
    next: -1,
    corner: undefined,
    tangentX: 0,
    tangentY: 0,
  });
  return [at(minX, minY - reach), at(minX - reach, minY + reach), at(minX + reach, minY + reach)];
}

/** Goes from every few hundredth point down to every one, so that each lands beside a neighbour and disturbs little. */
function* insertAll(delaunay: Delaunay, count: number): Task<void> {
  delaunay.insert(FRAME_POINTS, 0);
  for (let stride = 1 << Math.floor(Math.log2(count)); stride >= 1; stride >>= 1) {
    yield* inChunks(Math.ceil((count - stride) / (2 * stride)), POINTS_PER_CHUNK, (start, end) => {
      for (let n = start; n < end; n++) {
        const near = FRAME_POINTS + 2 * n * stride;
        delaunay.insert(near + stride, near);
      }
    });
  }
}

/** For each vertex, the half-edge along the side that leaves it, or -1. */
function* findSides(vertices: Vertex[], { starts, edgeCount }: Delaunay): Task<Int32Array> {
  const sides = new Int32Array(vertices.length).fill(-1);
  yield* inChunks(edgeCount / 3, 2 * TRIANGLES_PER_CHUNK, (start, end) => {
    for (let edge = 3 * start; edge < 3 * end; edge += 3) {
      const a = starts[edge];
      const b = starts[edge + 1];
      const c = starts[edge + 2];
      if (vertices[a].next === b) sides[a] = edge;
      if (vertices[b].next === c) sides[b] = edge + 1;
      if (vertices[c].next === a) sides[c] = edge + 2;
    }
  });
  return sides.subarray(FRAME_POINTS);
}

/** Halves the outline's sides until each is an edge of a triangle. That never happens where sides cross. */
function* conform(delaunay: Delaunay, vertices: Vertex[]): Task<Int32Array | undefined> {
  for (let round = 0; round <= MOST_HALVINGS; round++) {
    const sides = yield* findSides(vertices, delaunay);
    if (!sides.includes(-1)) return sides;
    for (let missing = sides.indexOf(-1); missing >= 0; missing = sides.indexOf(-1, missing + 1)) {
      const from = vertices[FRAME_POINTS + missing];
      from.next = vertices.push(midwayVertex(from, vertices[from.next])) - 1;
      delaunay.insert(from.next, FRAME_POINTS + missing);
      yield;
    }
  }
  return undefined;
}

/** Parts the triangles along the outline and marks those inside it. Returns how many there are. */
function markInside(mesh: Mesh, sides: Int32Array): number {
  const { twins, zones } = mesh;
  const enter = (triangle: number): boolean => !zones[triangle] && (zones[triangle] = Zone.Narrow) > 0;
  const seeds: number[] = [];
  let seedCount = 0;
  for (let i = 0, count = sides.length; i < count; i++) {
    const edge = sides[i];
    twins[twins[edge]] = -1;
    twins[edge] = -1;
    if (enter((edge / 3) | 0)) seeds[seedCount++] = (edge / 3) | 0;
  }
  return flood(mesh, seeds, enter).length;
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
    // A sliver against the outline can have a huge circle that says nothing about the width.
    radiusMm[triangle] = Math.sqrt(Math.min(x * x + y * y, 4 * (bSquared + cSquared)));
  }
}

/** Meshes a shape whose outer ring comes first. Gives nothing if its rings cross, or enclose nothing. */
export function* triangulate(rings: Ring[], sampling: Sampling): Task<Mesh | undefined> {
  const { stepMm } = sampling;
  const vertices = frameVertices(rings);
  let ringCount = 0;
  for (const [i, ring] of rings.entries()) {
    const before = vertices.length;
    sampleOutline(ring, i > 0, sampling, vertices);
    if (vertices.length > before) ringCount++;
    yield;
  }
  if (ringCount === 0) return undefined;
  const delaunay = new Delaunay(vertices);
  yield* insertAll(delaunay, vertices.length - FRAME_POINTS);
  const sides = yield* conform(delaunay, vertices);
  if (!sides) return undefined;
  const starts = delaunay.starts.subarray(0, delaunay.edgeCount);
  const twins = delaunay.twins.subarray(0, delaunay.edgeCount);
  const count = starts.length / 3;
  const [centreX, centreY, radiusMm] = [0, 1, 2].map(() => new Float32Array(count));
  const mesh = { vertices, starts, twins, zones: new Uint8Array(count), centreX, centreY, radiusMm, stepMm };
  // Euler's count for one piece with holes. Any other means that a hole lies outside, or inside another.
  if (markInside(mesh, sides) !== sides.length + 2 * ringCount - 4) return undefined;
  yield;
  yield* inChunks(count, TRIANGLES_PER_CHUNK, (start, end) => measureCircles(mesh, start, end));
  return mesh;
}
