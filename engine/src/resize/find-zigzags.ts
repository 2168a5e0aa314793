import { distanceBetween, type Point } from '../geometry/point';
import { findTurns } from './find-turns';
import { along, heading } from './measure';
import { rowSpacings, SLACK_MM, spacingAt, widensSuddenly } from './row-spacing';

/** Rows that go to and fro while the work moves sideways: satin, fill, and the underlay of both. */
export interface Zigzag {
  /** The indices of the holes that begin and end its rows. The even ones lie on one edge, the odd ones on the other. */
  turns: number[];
  /** Same edge to same edge, at each turn but the first and the last. */
  spacingsMm: number[];
}

export const FEWEST_ROWS = 3;
/** Closer than this, the thread is going over one line again. */
const LEAST_SPACING_MM = 0.12;
/** The cosine within which a first or last row must follow its neighbour. */
const PARALLEL = 0.85;

/** Where a first or last row ends and travel takes over: as far from `turn` as the thread keeps beside the next row. */
function rowEnd(holes: Point[], turn: number, neighbourEnd: number, limit: number): number {
  const step = limit > turn ? 1 : -1;
  const way = heading(holes[turn], holes[neighbourEnd]);
  const reach = along(way, holes[turn], holes[neighbourEnd]);
  let end = turn;
  for (; end !== limit; end += step) {
    const length = distanceBetween(holes[end], holes[end + step]);
    const gain = along(way, holes[end], holes[end + step]);
    const excess = along(way, holes[turn], holes[end + step]) - reach;
    if (excess > Math.max(SLACK_MM, gain / 2)) break;
    if (gain < PARALLEL * length && (end !== turn || length > 2 * SLACK_MM)) break;
  }
  return end;
}

/** Adds a row beyond the zigzag's first or last turn, if the thread between there and the hole `limit` holds one. */
function extend(holes: Point[], { turns, spacingsMm }: Zigzag, side: 'start' | 'end', limit: number): void {
  const isStart = side === 'start';
  const [turn, neighbour] = isStart ? turns : turns.slice(-2).reverse();
  if (isStart ? limit >= turn : limit <= turn) return;
  const end = rowEnd(holes, turn, neighbour, limit);
  if (end === turn) return;
  const spacing = isStart ? spacingAt(holes, end, turn, neighbour) : spacingAt(holes, neighbour, turn, end);
  const usual = Math.max(...(isStart ? spacingsMm.slice(0, 2) : spacingsMm.slice(-2)));
  if (spacing === Infinity || (spacingsMm.length > 0 && widensSuddenly(spacing, usual))) return;
  turns[isStart ? 'unshift' : 'push'](end);
  spacingsMm[isStart ? 'unshift' : 'push'](spacing);
}

function advances({ turns, spacingsMm }: Zigzag): boolean {
  const total = spacingsMm.reduce((sum, spacing) => sum + spacing, 0);
  return turns.length > FEWEST_ROWS && total >= LEAST_SPACING_MM * spacingsMm.length;
}

/** The zigzags in a stretch of thread, in sewing order and never overlapping. */
export function findZigzags(holes: Point[]): Zigzag[] {
  const turns = [0, ...findTurns(holes), holes.length - 1];
  const spacings = rowSpacings(holes, turns);
  const zigzags: Zigzag[] = [];
  let taken = 0;
  for (let first = 1, last; first < turns.length - 1; first = last + 1) {
    last = first;
    if (spacings[first] === Infinity) continue;
    while (spacings[last + 1] < Infinity) last++;
    if (last === first) continue;
    // The outer rows may run on as travel, and beyond them may lie one more that no turn bounds.
    const zigzag = { turns: turns.slice(first, last + 1), spacingsMm: spacings.slice(first + 1, last) };
    extend(holes, zigzag, 'start', Math.max(taken, turns[first - 1]));
    if (first > 1 && zigzag.turns[0] === turns[first - 1])
      extend(holes, zigzag, 'start', Math.max(taken, turns[first - 2]));
    extend(holes, zigzag, 'end', turns[last + 1]);
    const isFollowed = spacings[last + 2] !== Infinity;
    if (!isFollowed && zigzag.turns[zigzag.turns.length - 1] === turns[last + 1])
      extend(holes, zigzag, 'end', turns[last + 2]);
    if (!advances(zigzag)) continue;
    zigzags.push(zigzag);
    taken = zigzag.turns[zigzag.turns.length - 1];
  }
  return zigzags;
}
