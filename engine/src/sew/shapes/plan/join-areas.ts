import { edgeKey } from '../../../lib/geometry/edge-key';
import { signedRingArea, type Ring } from '../../../lib/geometry/rings';
import { rootOf } from '../../../lib/raster/components';
import type { Task } from '../../../lib/tasks/task';

/** Every edge of some rings by the point that it starts at, chained both ways. */
interface Chains {
  x: number[];
  y: number[];
  area: number[];
  next: number[];
  previous: number[];
  isGone: boolean[];
  /** Edges by their middle, which is the same from either side. */
  byMiddle: Map<number, number>;
  groups: number[];
}

function addRing(chains: Chains, ring: Ring, area: number): void {
  const first = chains.x.length;
  for (let i = 0, count = ring.length / 2; i < count; i++) {
    chains.x.push(ring[2 * i]);
    chains.y.push(ring[2 * i + 1]);
    chains.area.push(area);
    chains.next.push(first + ((i + 1) % count));
    chains.previous.push(first + ((i + count - 1) % count));
    chains.isGone.push(false);
  }
}

function cancelSharedEdges(chains: Chains, first: number): void {
  const { x, y, area, next, previous, isGone, byMiddle, groups } = chains;
  for (let edge = first; edge < x.length; edge++) {
    const end = next[edge];
    const key = edgeKey(x[edge], y[edge], x[end], y[end]);
    const twin = byMiddle.get(key);
    byMiddle.set(key, edge);
    if (twin === undefined || isGone[twin] || x[twin] !== x[end] || y[twin] !== y[end]) continue;
    const [before, twinBefore, twinEnd] = [previous[edge], previous[twin], next[twin]];
    next[before] = twinEnd;
    previous[twinEnd] = before;
    next[twinBefore] = end;
    previous[end] = twinBefore;
    isGone[edge] = isGone[twin] = true;
    groups[rootOf(groups, area[edge])] = rootOf(groups, area[twin]);
  }
}

function takeRing({ x, y, next, isGone }: Chains, first: number): Ring {
  const points: number[] = [];
  for (let edge = first; !isGone[edge]; edge = next[edge]) {
    points.push(x[edge], y[edge]);
    isGone[edge] = true;
  }
  return new Float32Array(points);
}

/** Joins oriented areas by removing the edges that they share. Unlike a clipper, it can pause. */
export function* joinAreas(areas: Ring[][]): Task<Ring[][]> {
  const groups = areas.map((_, area) => area);
  const chains: Chains = { x: [], y: [], area: [], next: [], previous: [], isGone: [], byMiddle: new Map(), groups };
  for (const [area, rings] of areas.entries()) {
    for (const ring of rings) {
      const first = chains.x.length;
      addRing(chains, ring, area);
      cancelSharedEdges(chains, first);
      yield;
    }
  }
  const joined: Ring[][] = areas.map(() => []);
  for (let edge = 0; edge < chains.x.length; edge++) {
    if (!chains.isGone[edge]) joined[rootOf(groups, chains.area[edge])].push(takeRing(chains, edge));
  }
  return joined
    .filter((rings) => rings.length > 0)
    .map((rings) => rings.sort((a, b) => signedRingArea(b) - signedRingArea(a)));
}
