import { distanceBetween, type Point } from '../../lib/geometry/point';
import { across, along, heading } from '../../lib/geometry/vectors';
import { sumOf } from '../../lib/sum';
import { findTurns } from './find-turns';
import { rowSpacings, SLACK_MM, spacingAt, widensSuddenly } from './row-spacing';

/** Rows that go to and fro while the work moves sideways: satin, fill, and the underlay of both. */
export interface Zigzag {
  /** The indices of the holes that begin and end its rows. The even ones lie on one edge, the odd ones on the other. */
  turns: number[];
  /** Same edge to same edge, at each turn but the first and the last. */
  spacingsMm: number[];
}

export const FEWEST_ROWS = 3;
const FEWEST_STITCHES_IN_LONE_ROW = 4;
/** Closer than this, the thread is going over one line again. */
const LEAST_SPACING_MM = 0.12;
/** The cosine within which a first or last row must follow its neighbour. */
const PARALLEL = 0.85;

/** Where a first or last row ends and travel takes over: as far from `turn` as the thread keeps beside the next row. */
function rowEnd(holes: Point[], turn: number, neighbourEnd: number, limit: number): number {
  const step = limit > turn ? 1 : -1;
  const way = heading(holes[turn], holes[neighbourEnd]);
  const reach = along(way, holes[turn], holes[neighbourEnd]);
  const isFill = Math.abs(neighbourEnd - turn) > 2;
  let end = turn;
  for (; end !== limit; end += step) {
    const length = distanceBetween(holes[end], holes[end + step]);
    const gain = along(way, holes[end], holes[end + step]);
    const excess = along(way, holes[turn], holes[end + step]) - reach;
    // A fill's row may be far longer than the one beside it, where it passes a hole in the shape.
    const isStraightOn = isFill && Math.abs(across(way, holes[turn], holes[end + step])) <= SLACK_MM;
    if (excess > Math.max(SLACK_MM, gain / 2) && !isStraightOn) break;
    const isStepAlongEdge = (end === turn || end + step === limit) && length <= 2 * SLACK_MM;
    if (gain < PARALLEL * length && !isStepAlongEdge) break;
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
  return turns.length > FEWEST_ROWS && sumOf(spacingsMm) >= LEAST_SPACING_MM * spacingsMm.length;
}

/**
 * The turns from `first` on that surely belong to one zigzag, as the index of the last. Two sections of a fill can leave
 * between them a few rows that run on as travel at both ends, so one long row is also worth a look.
 */
function coreEnd(turns: number[], spacings: number[], first: number): number {
  const isGood = (k: number): boolean => spacings[k] < Infinity;
  let last = first;
  while (isGood(last) && isGood(last + 1)) last++;
  if (last > first) return last;
  const isLongRow = first + 2 < turns.length && turns[first + 1] - turns[first] >= FEWEST_STITCHES_IN_LONE_ROW;
  return isLongRow && !(isGood(first + 1) && isGood(first + 2)) ? first + 1 : first;
}

/** The zigzags in a stretch of thread, in sewing order and never overlapping. */
export function findZigzags(holes: Point[]): Zigzag[] {
  const turns = [0, ...findTurns(holes), holes.length - 1];
  const spacings = rowSpacings(holes, turns);
  const zigzags: Zigzag[] = [];
  let taken = 0;
  for (let first = 1; first < turns.length - 1; first++) {
    const last = coreEnd(turns, spacings, first);
    if (last === first || turns[first] < taken) continue;
    // The outer rows may run on as travel, and beyond them may lie one more that no turn bounds.
    const zigzag = { turns: turns.slice(first, last + 1), spacingsMm: spacings.slice(first + 1, last) };
    for (let k = first; k > 0 && k > first - 2 && zigzag.turns[0] === turns[k]; k--) {
      extend(holes, zigzag, 'start', Math.max(taken, turns[k - 1]));
    }
    const outermost = Math.min(turns.length - 1, spacings[last + 2] === Infinity ? last + 2 : last + 1);
    for (let k = last; k < outermost && zigzag.turns[zigzag.turns.length - 1] === turns[k]; k++) {
      extend(holes, zigzag, 'end', turns[k + 1]);
    }
    if (advances(zigzag)) {
      zigzags.push(zigzag);
      taken = zigzag.turns[zigzag.turns.length - 1];
    }
    first = last - 1;
  }
  return zigzags;
}
