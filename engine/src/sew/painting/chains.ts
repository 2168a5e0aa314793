import { patternBounds } from '../../design/pattern';
import { PointGrid } from '../../lib/geometry/point-grid';
import { inChunks, type Task } from '../../lib/tasks/task';
import type { Strokes } from './strokes';
import type { TravelMap } from './travel-map';

/** Ends within this distance may be joined by a single straight stitch. */
const LONGEST_LINK_MM = 2.5;
/** Added for each millimetre of a link, so that even a hidden one goes to the nearest end. */
const LINK_COST = 40;
const DEAREST_LINK = 900;
/** Links are taken cheapest first, from this many classes of cost. */
const COST_CLASSES = 48;

/** Strokes joined end to end. */
export interface Chains {
  /** For each end, the end of another stroke that it is linked to, or -1. */
  partners: Int32Array;
  /** For each unlinked end: the other unlinked end of its chain, and the chain's worth. */
  farEnds: Int32Array;
  worth: Float32Array;
}

/** Pairs of ends, listed by class of cost. */
function* findLinks({ x, y, points }: Strokes, map: TravelMap): Task<number[][]> {
  const links: number[][] = Array.from({ length: COST_CLASSES }, () => []);
  const grid = new PointGrid(patternBounds({ x, y }), LONGEST_LINK_MM, x.length);
  const { sqrt } = Math;
  function addEnd(end: number): void {
    const endX = x[end];
    const endY = y[end];
    const endCell = map.cellOfPoint(points[end]);
    for (let i = 0, count = grid.gather(endX, endY); i < count; i++) {
      const other = grid.near[i];
      const dx = x[other] - endX;
      const dy = y[other] - endY;
      const squared = dx * dx + dy * dy;
      if (squared > LONGEST_LINK_MM * LONGEST_LINK_MM || other >> 1 === end >> 1) continue;
      const lengthMm = sqrt(squared) + 1e-6;
      const cell = lengthMm < 1 ? endCell : map.cellAt(endX + dx / 2, endY + dy / 2);
      const cost = map.moveCost(cell, dx, dy, lengthMm) + LINK_COST * lengthMm;
      if (cost < DEAREST_LINK) links[(COST_CLASSES * sqrt(cost / DEAREST_LINK)) | 0].push(end, other);
    }
    grid.add(endX, endY);
  }
  yield* inChunks(x.length, 512, (start, stop) => {
    for (let end = start; end < stop; end++) addEnd(end);
  });
  return links;
}

function join({ partners, farEnds, worth }: Chains, one: number, other: number): void {
  if (partners[one] >= 0 || partners[other] >= 0 || farEnds[one] === other) return;
  partners[one] = other;
  partners[other] = one;
  const head = farEnds[one];
  const tail = farEnds[other];
  farEnds[head] = tail;
  farEnds[tail] = head;
  worth[head] = worth[tail] = worth[one] + worth[other];
}

/** Joins each end to a near one, the least visible links first, without closing any chain into a loop. */
export function* chainStrokes(strokes: Strokes, map: TravelMap): Task<Chains> {
  const count = strokes.x.length;
  const chains = {
    partners: new Int32Array(count).fill(-1),
    farEnds: new Int32Array(count),
    worth: new Float32Array(count),
  };
  for (let end = 0; end < count; end++) {
    chains.farEnds[end] = end ^ 1;
    chains.worth[end] = strokes.worth[end >> 1];
  }
  for (const pairs of yield* findLinks(strokes, map)) {
    yield* inChunks(pairs.length, 32_768, (start, stop) => {
      for (let i = start; i < stop; i += 2) join(chains, pairs[i], pairs[i + 1]);
    });
  }
  return chains;
}

/** The end at which each stroke of a chain is entered, starting from one of its unlinked ends. */
export function entriesFrom({ partners }: Chains, first: number): number[] {
  const entries: number[] = [];
  for (let end = first; end >= 0; end = partners[end ^ 1]) entries.push(end);
  return entries;
}
