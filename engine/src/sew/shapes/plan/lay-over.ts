import { subtractRings } from '../../../lib/geometry/merge-rings';
import { orientRings } from '../../../lib/geometry/offset-ring';
import { areaOfRings } from '../../../lib/geometry/ring-queries';
import { ringBounds, type Ring } from '../../../lib/geometry/rings';
import type { Task } from '../../../lib/tasks/task';

/** Shapes that only share a border overlap by a rounding error, which is far under this share of the upper one. */
const LEAST_OVERLAP_SHARE = 0.05;

interface Layer {
  rings: Ring[];
  threadIndex: number;
  overThreads?: number[];
}

function mayOverlap([first]: Ring[], [second]: Ring[]): boolean {
  const [a, b] = [ringBounds(first), ringBounds(second)];
  return a.minX < b.maxX && b.minX < a.maxX && a.minY < b.maxY && b.minY < a.maxY;
}

/** Adds shapes one over another, and cuts away what each hides, so that no two fills are stacked. */
export function* layOver<Shape extends Layer>(shapes: Shape[], added: Shape[]): Task<Shape[]> {
  for (const top of added) {
    const covering = orientRings(top.rings);
    const laid: Shape[] = [];
    const overThreads: number[] = [];
    for (const shape of shapes) {
      const rest = mayOverlap(shape.rings, covering)
        ? subtractRings(orientRings(shape.rings), covering)
        : [shape.rings];
      const hiddenMm2 = rest.reduce((left, rings) => left - areaOfRings(rings), areaOfRings(shape.rings));
      const isHidden = hiddenMm2 > LEAST_OVERLAP_SHARE * Math.min(areaOfRings(covering), areaOfRings(shape.rings));
      laid.push(...(isHidden ? rest.map((rings) => ({ ...shape, rings })) : [shape]));
      if (isHidden) overThreads.push(shape.threadIndex);
      yield;
    }
    shapes = [...laid, overThreads.length > 0 ? { ...top, overThreads } : top];
  }
  return shapes;
}
