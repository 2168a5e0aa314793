import type { Point } from '../../lib/geometry/point';

/** The first points of every triangulation are the corners of a frame far outside the rest. */
export const FRAME_POINTS = 3;
const EDGES_PER_POINT = 6;
const SPARE_ROOM = 1.2;

/**
 * A Delaunay triangulation that takes one point at a time, so that a drawing with tens of thousands of them can pause
 * in between. Triangle t has the half-edges 3t to 3t + 2, and they run anticlockwise on screen.
 */
export class Delaunay {
  edgeCount = 3;
  /** The point that each half-edge leaves. It has room to spare after `edgeCount`, as has `twins`. */
  starts: Int32Array = Int32Array.of(0, 1, 2);
  /** The same edge in the neighbouring triangle, or -1. */
  twins: Int32Array = Int32Array.of(-1, -1, -1);
  private room = 3;
  /** A half-edge at or close to each inserted point, where the search for its neighbours starts. */
  private edgeNear: Int32Array = new Int32Array(0);
  private readonly suspects = [0, 0, 0];

  constructor(private readonly points: Point[]) {}

  /** Adds the point with an index. Naming an inserted point near it keeps the search short. */
  insert(index: number, near: number): void {
    if (EDGES_PER_POINT * (index + 1) > this.room) this.makeRoom();
    const { points, starts, twins, edgeNear, suspects, edgeCount: added } = this;
    const first = locate(points, starts, twins, edgeNear[near], points[index], added);
    const c = starts[first + 2];
    const acrossSecond = twins[first + 1];
    const acrossThird = twins[first + 2];
    starts[added] = starts[first + 1];
    starts[added + 1] = starts[added + 3] = c;
    starts[added + 4] = starts[first];
    starts[first + 2] = starts[added + 2] = starts[added + 5] = index;
    twins[first + 1] = added + 2;
    twins[first + 2] = added + 4;
    twins[added] = acrossSecond;
    twins[added + 1] = added + 5;
    twins[added + 2] = first + 1;
    twins[added + 3] = acrossThird;
    twins[added + 4] = first + 2;
    twins[added + 5] = added + 1;
    if (acrossSecond >= 0) twins[acrossSecond] = added;
    if (acrossThird >= 0) twins[acrossThird] = added + 3;
    this.edgeCount += EDGES_PER_POINT;
    suspects[0] = edgeNear[index] = first;
    suspects[1] = added;
    suspects[2] = added + 3;
    restoreCircles(points, starts, twins, suspects);
  }

  private makeRoom(): void {
    const pointCount = Math.ceil(SPARE_ROOM * this.points.length);
    const enlarged = (values: Int32Array, length: number): Int32Array => {
      const larger = new Int32Array(length);
      larger.set(values);
      return larger;
    };
    this.room = EDGES_PER_POINT * pointCount;
    this.starts = enlarged(this.starts, this.room);
    this.twins = enlarged(this.twins, this.room);
    this.edgeNear = enlarged(this.edgeNear, pointCount);
  }
}

/** Walks from a triangle's first edge to the one that holds a point, and returns its first edge. */
function locate(
  points: Point[],
  starts: Int32Array,
  twins: Int32Array,
  fromEdge: number,
  { x, y }: Point,
  mostSteps: number,
): number {
  let first = fromEdge;
  // Rounding could send the walk round in a circle.
  for (let stepsLeft = mostSteps; stepsLeft > 0; stepsLeft--) {
    const a = points[starts[first]];
    const b = points[starts[first + 1]];
    const c = points[starts[first + 2]];
    let exit: number;
    if ((b.x - a.x) * (y - a.y) > (b.y - a.y) * (x - a.x)) exit = twins[first];
    else if ((c.x - b.x) * (y - b.y) > (c.y - b.y) * (x - b.x)) exit = twins[first + 1];
    else if ((a.x - c.x) * (y - c.y) > (a.y - c.y) * (x - c.x)) exit = twins[first + 2];
    else break;
    first = 3 * ((exit / 3) | 0);
  }
  return first;
}

/** Flips edges until no point lies in a triangle's circle. Each of three suspects is the first edge of a triangle whose third corner is new. */
function restoreCircles(points: Point[], starts: Int32Array, twins: Int32Array, suspects: number[]): void {
  const index = starts[suspects[0] + 2];
  const { x, y } = points[index];
  for (let count = 3; count > 0;) {
    const edge = suspects[--count];
    const twin = twins[edge];
    if (twin < 0) continue;
    const other = 3 * ((twin / 3) | 0);
    const afterTwin = twin === other + 2 ? other : twin + 1;
    const beforeTwin = twin === other ? other + 2 : twin - 1;
    const far = starts[beforeTwin];
    const a = points[starts[edge]];
    const b = points[starts[edge + 1]];
    const c = points[far];
    const ax = a.x - x;
    const ay = a.y - y;
    const bx = b.x - x;
    const by = b.y - y;
    const cx = c.x - x;
    const cy = c.y - y;
    const lifted =
      (ax * ax + ay * ay) * (bx * cy - by * cx) +
      (bx * bx + by * by) * (cx * ay - cy * ax) +
      (cx * cx + cy * cy) * (ax * by - ay * bx);
    if (lifted <= 0) continue;
    const acrossA = twins[afterTwin];
    const acrossB = twins[beforeTwin];
    const besideB = twins[edge + 1];
    starts[other] = far;
    starts[other + 1] = starts[edge + 1];
    starts[other + 2] = index;
    starts[edge + 1] = far;
    twins[edge] = acrossA;
    twins[edge + 1] = other + 2;
    twins[other] = acrossB;
    twins[other + 1] = besideB;
    twins[other + 2] = edge + 1;
    twins[besideB] = other + 1;
    if (acrossA >= 0) twins[acrossA] = edge;
    if (acrossB >= 0) twins[acrossB] = other;
    suspects[count++] = edge;
    suspects[count++] = other;
  }
}
