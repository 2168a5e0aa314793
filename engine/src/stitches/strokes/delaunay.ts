import type { Point } from '../../lib/geometry/point';

/** The first points of every triangulation are the corners of a frame far outside the rest. */
export const FRAME_POINTS = 3;

/**
 * A Delaunay triangulation that takes one point at a time, so that a drawing with tens of thousands of them can pause
 * in between. Triangle t has the half-edges 3t to 3t + 2, and they run anticlockwise on screen.
 */
export class Delaunay {
  /** The point that each half-edge leaves. */
  readonly starts: number[] = [0, 1, 2];
  /** The same edge in the neighbouring triangle, or -1. */
  readonly twins: number[] = [-1, -1, -1];
  /** A half-edge at or close to each inserted point, where the search for its neighbours starts. */
  private readonly edgeNear = new Map<number, number>();

  constructor(private readonly points: Point[]) {}

  /** Adds the point with an index. Naming an inserted point near it keeps the search short. */
  insert(index: number, near: number): void {
    const { starts, twins } = this;
    const first = locate(this.points, starts, twins, this.edgeNear.get(near) ?? 0, this.points[index]);
    const added = starts.length;
    const a = starts[first];
    const b = starts[first + 1];
    const c = starts[first + 2];
    const acrossSecond = twins[first + 1];
    const acrossThird = twins[first + 2];
    starts[first + 2] = index;
    starts.push(b, c, index, c, a, index);
    twins[first + 1] = added + 2;
    twins[first + 2] = added + 4;
    twins.push(acrossSecond, added + 5, first + 1, acrossThird, first + 2, added + 1);
    if (acrossSecond >= 0) twins[acrossSecond] = added;
    if (acrossThird >= 0) twins[acrossThird] = added + 3;
    restoreCircles(this.points, starts, twins, [first, added, added + 3]);
    this.edgeNear.set(index, first);
  }
}

/** Walks from an edge's triangle to the one that holds a point, and returns its first edge. */
function locate(points: Point[], starts: number[], twins: number[], fromEdge: number, { x, y }: Point): number {
  let first = fromEdge - (fromEdge % 3);
  // Rounding could send the walk round in a circle.
  for (let stepsLeft = starts.length; stepsLeft > 0; stepsLeft--) {
    const a = points[starts[first]];
    const b = points[starts[first + 1]];
    const c = points[starts[first + 2]];
    let exit: number;
    if ((b.x - a.x) * (y - a.y) > (b.y - a.y) * (x - a.x)) exit = twins[first];
    else if ((c.x - b.x) * (y - b.y) > (c.y - b.y) * (x - b.x)) exit = twins[first + 1];
    else if ((a.x - c.x) * (y - c.y) > (a.y - c.y) * (x - c.x)) exit = twins[first + 2];
    else break;
    first = exit - (exit % 3);
  }
  return first;
}

/** Flips edges until no point lies in a triangle's circle. Each suspect is the first edge of a triangle whose third corner is new. */
function restoreCircles(points: Point[], starts: number[], twins: number[], suspects: number[]): void {
  const index = starts[suspects[0] + 2];
  const { x, y } = points[index];
  while (suspects.length > 0) {
    const edge = suspects.pop()!;
    const twin = twins[edge];
    if (twin < 0) continue;
    const other = twin - (twin % 3);
    const afterTwin = other + ((twin + 1) % 3);
    const beforeTwin = other + ((twin + 2) % 3);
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
    suspects.push(edge, other);
  }
}
