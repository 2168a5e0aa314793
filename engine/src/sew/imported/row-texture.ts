import { distanceBetween, type Point } from '../../lib/geometry/point';
import { across, along, heading } from '../../lib/geometry/vectors';
import { quantile } from '../../lib/raster/quantile';
import { sumOf } from '../../lib/sum';
import type { Hole } from './ground';

/** How the holes lie along a zigzag's rows. */
export type RowTexture =
  /** None but where a row is too long for one stitch. */
  | { kind: 'satin'; longestMm: number }
  /** At one length, staggered from row to row. */
  | { kind: 'tatami'; stitchMm: number }
  /** In a pattern of their own, such as a carved motif or a random split. */
  | { kind: 'carved'; stitchMm: number };

/** Shorter stitches at a row's end only follow the shape's edge. */
const SHORTEST_COUNTED_MM = 0.7;
const LEAST_SHARE_OF_SPLIT_ROWS = 0.3;
const SHORTEST_TATAMI_MM = 1.5;
/** Lengths this near the usual one count as the same. */
const LENGTH_TOLERANCE_MM = 0.25;
/** Above the middle, because edges add short stitches and never long ones. */
const USUAL_QUANTILE = 0.65;
const FEWEST_FOR_A_PATTERN = 24;
const LEAST_REGULAR_SHARE = 0.6;

export function rowTexture(holes: Point[], rowEnds: number[]): RowTexture {
  const lengths: number[] = [];
  const innerLengths: number[] = [];
  let splitRows = 0;
  for (let row = 0; row + 1 < rowEnds.length; row++) {
    const start = rowEnds[row];
    const end = rowEnds[row + 1];
    if (end - start === 1) {
      lengths.push(distanceBetween(holes[start], holes[end]));
      continue;
    }
    const way = heading(holes[start], holes[end]);
    const first = lengths.length;
    for (let i = start; i < end; i++) {
      if (along(way, holes[i], holes[i + 1]) >= SHORTEST_COUNTED_MM)
        lengths.push(distanceBetween(holes[i], holes[i + 1]));
    }
    if (lengths.length - first > 1) splitRows++;
    for (let i = first + 1; i < lengths.length - 1; i++) innerLengths.push(lengths[i]);
  }
  const longestMm = lengths.length > 0 ? quantile(lengths, 0.95) : 0;
  if (splitRows < LEAST_SHARE_OF_SPLIT_ROWS * (rowEnds.length - 1)) return { kind: 'satin', longestMm };
  const usualMm = innerLengths.length > splitRows / 2 ? quantile(innerLengths, USUAL_QUANTILE) : longestMm;
  const regular = innerLengths.filter((length) => Math.abs(length - usualMm) <= LENGTH_TOLERANCE_MM);
  if (
    innerLengths.length >= Math.max(FEWEST_FOR_A_PATTERN, splitRows) &&
    sumOf(regular) < LEAST_REGULAR_SHARE * sumOf(innerLengths)
  ) {
    return { kind: 'carved', stitchMm: Math.max(SHORTEST_TATAMI_MM, longestMm) };
  }
  return { kind: 'tatami', stitchMm: Math.max(SHORTEST_TATAMI_MM, usualMm) };
}

/** Whether a fill steps along its edge from row to row, with two holes at each turn, instead of turning in a V. */
export function turnsSquarely(holes: Hole[], rowEnds: number[]): boolean {
  const square = rowEnds.slice(1, -1).filter((turn, row) => {
    // The step may have been too tiny to keep, which shows as a gap in the sewing order.
    if (holes[turn + 1].order - holes[turn].order > 1) return true;
    const way = heading(holes[rowEnds[row]], holes[turn]);
    const isSideways = (hole: Hole): boolean =>
      Math.abs(across(way, holes[turn], hole)) > along(way, hole, holes[turn]);
    return isSideways(holes[turn - 1]) || isSideways(holes[turn + 1]);
  });
  return square.length > rowEnds.length / 2;
}
