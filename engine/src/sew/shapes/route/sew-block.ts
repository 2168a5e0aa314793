import { distanceBetween, type Point } from '../../../lib/geometry/point';
import { nearestPointIndex } from '../../../lib/geometry/polyline';
import type { Task } from '../../../lib/tasks/task';
import type { Sewer } from '../../../stitches/fill/sew-fill';
import { leavesFirst, type Branch } from '../../../stitches/leaves-first';
import type { Needle } from '../../../stitches/needle';
import type { Block } from '../plan/sewing-order';
import type { StitchPlan } from '../plan/stitch-plan';
import type { LinkForest } from './link-forest';
import { sewerOf } from './piece-sewer';

export interface Sewing {
  plan: StitchPlan;
  forest: LinkForest;
  needle: Needle;
  /** Lettering is sewn in reading order, and anything else nearest first. */
  keepsOrder: boolean;
  /** Fills that were passed through and wait for their turn. */
  sewers: Map<number, Sewer>;
  sewnCount: number;
}

function firstPoint(holes: ArrayLike<number>): Point {
  return { x: holes[0], y: holes[1] };
}

function lastPoint(holes: number[]): Point {
  return { x: holes[holes.length - 2], y: holes[holes.length - 1] };
}

/** The linked piece that takes the most travel to reach. Ending there, the longest way is sewn only once. */
function farthestFrom(forest: LinkForest, start: number): number {
  const reached = new Map<number, { distanceMm: number; at?: Point }>([[start, { distanceMm: 0 }]]);
  let farthest = start;
  for (const [piece, { distanceMm, at }] of reached) {
    if (distanceMm >= reached.get(farthest)!.distanceMm) farthest = piece;
    for (const [next, link] of forest.linksFrom(piece)) {
      if (reached.has(next)) continue;
      const acrossMm = at ? distanceBetween(at, firstPoint(link)) : 0;
      const alongMm = distanceBetween(firstPoint(link), lastPoint(link));
      reached.set(next, { distanceMm: distanceMm + acrossMm + alongMm, at: lastPoint(link) });
    }
  }
  return farthest;
}

/** A piece's neighbours in a short round that ends beside the link to `parent`. */
function neighboursInTurn(forest: LinkForest, piece: number, parent?: number): number[] {
  const links = forest.linksFrom(piece);
  const waiting = [...links.keys()].filter((next) => next !== parent);
  const doors = waiting.flatMap((next) => links.get(next)!.slice(0, 2));
  const round: number[] = [];
  for (let [x, y] = parent === undefined ? doors : links.get(parent)!; waiting.length > 0;) {
    const nearest = nearestPointIndex(doors, x, y);
    [x, y] = doors.splice(nearest, 2);
    round.push(waiting.splice(nearest / 2, 1)[0]);
  }
  return round.reverse();
}

function* sewerFor({ plan, sewers }: Sewing, piece: number): Task<Sewer> {
  if (!sewers.has(piece)) sewers.set(piece, yield* sewerOf(plan, plan.pieces[piece]));
  return sewers.get(piece)!;
}

/** Runs from the unsewn piece that the needle is in, down the tree to `goal`. */
function* travelDown(sewing: Sewing, from: Branch<number>, goal: Branch<number>): Task<void> {
  const { forest, needle } = sewing;
  const path: Branch<number>[] = [];
  for (let branch = goal; branch !== from; branch = branch.parent!) path.push(branch);
  for (const { node, parent } of path.reverse()) {
    const link = forest.linksFrom(parent!.node).get(node)!;
    const sewer = yield* sewerFor(sewing, parent!.node);
    const crossing = needle.position && sewer.cross(needle.position, firstPoint(link));
    if (crossing) needle.sew(crossing);
    else needle.trim();
    needle.sew(link);
  }
}

function* sewPiece(sewing: Sewing, { node, parent }: Branch<number>): Task<void> {
  const { plan, forest, needle, sewers } = sewing;
  const link = parent && forest.linksFrom(node).get(parent.node)!;
  const sewer = yield* sewerFor(sewing, node);
  sewers.delete(node);
  for (const [index, run] of (yield* sewer.sew(needle.position, link && firstPoint(link))).entries()) {
    if (index > 0 || run.length === 0) needle.trim();
    yield* needle.sewInChunks(run);
  }
  if (link) needle.sew(link);
  yield { step: 'Laying stitches', fraction: ++sewing.sewnCount / plan.pieces.length };
}

/** Sews `first` and every piece linked to it with one thread, and returns them. */
function* sewLinked(sewing: Sewing, first: number): Task<number[]> {
  const { forest, keepsOrder } = sewing;
  const start = keepsOrder ? first : farthestFrom(forest, farthestFrom(forest, first));
  const order = leavesFirst(farthestFrom(forest, start), start, (piece, parent) =>
    neighboursInTurn(forest, piece, parent),
  );
  for (const [place, branch] of order.entries()) {
    if (place > 0) yield* travelDown(sewing, order[place - 1].parent!, branch);
    yield* sewPiece(sewing, branch);
  }
  return order.map(({ node }) => node);
}

/** Sews one colour block, with a trim only between pieces that no link joins. */
export function* sewBlock(sewing: Sewing, block: Block): Task<void> {
  const { needle, keepsOrder } = sewing;
  const placeOf = new Map(block.map(({ index }, place) => [index, place]));
  // A point on each piece, moved out of reach once the piece is sewn.
  const marks = new Float32Array(block.flatMap(({ rings }) => [rings[0][0], rings[0][1]]));
  needle.useThread(block[0].threadIndex);
  while (placeOf.size > 0) {
    const from = keepsOrder ? undefined : needle.position;
    const place = from ? nearestPointIndex(marks, from.x, from.y) / 2 : placeOf.values().next().value!;
    needle.trim();
    for (const piece of yield* sewLinked(sewing, block[place].index)) {
      marks[2 * placeOf.get(piece)!] = Infinity;
      placeOf.delete(piece);
    }
  }
}
