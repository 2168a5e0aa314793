import { addPointsTowards } from '../lib/geometry/polyline';
import { SHORTEST_STITCH_MM } from './needle';

export interface RunStyle {
  stitchMm?: number;
  /** How far a stitch may cut a bend. */
  toleranceMm?: number;
}

export const RUN_STITCH_MM = 2.5;
const RUN_TOLERANCE_MM = 0.15;
// Clear of the length that the needle merges, even after rounding.
const SHORTEST_RUN_MM = SHORTEST_STITCH_MM + 0.2;

function staysNear(line: ArrayLike<number>, from: number, to: number, toleranceMm: number): boolean {
  const x = line[from];
  const y = line[from + 1];
  const dx = line[to] - x;
  const dy = line[to + 1] - y;
  const squared = dx * dx + dy * dy || 1;
  for (let i = from + 2; i < to; i += 2) {
    const along = ((line[i] - x) * dx + (line[i + 1] - y) * dy) / squared;
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const offX = line[i] - x - share * dx;
    const offY = line[i + 1] - y - share * dy;
    if (offX * offX + offY * offY > toleranceMm * toleranceMm) return false;
  }
  return true;
}

function lengthBetween(line: ArrayLike<number>, from: number, to: number): number {
  return Math.hypot(line[to] - line[from], line[to + 1] - line[from + 1]);
}

/** The farthest point that a straight stretch from `from` can reach. Stretches are capped so that the search stays linear. */
function nextCorner(line: ArrayLike<number>, from: number, stitchMm: number, toleranceMm: number): number {
  let to = from + 2;
  for (let next = to + 2; next < line.length; to = next, next += 2) {
    const isTooShort = lengthBetween(line, from, to) < SHORTEST_RUN_MM;
    if (lengthBetween(line, from, next) > stitchMm && !isTooShort) break;
    if (!staysNear(line, from, next, isTooShort ? SHORTEST_RUN_MM : toleranceMm)) break;
  }
  return to;
}

/** Holes along a polyline (x0, y0, x1, y1, … in mm), both ends included: shorter on bends, and with one at each corner. */
export function runHoles(line: ArrayLike<number>, style: RunStyle = {}): number[] {
  const { stitchMm = RUN_STITCH_MM, toleranceMm = RUN_TOLERANCE_MM } = style;
  if (line.length === 0) return [];
  const holes = [line[0], line[1]];
  for (let from = 0; from < line.length - 2;) {
    const to = nextCorner(line, from, stitchMm, toleranceMm);
    const parts = Math.ceil(lengthBetween(line, from, to) / stitchMm - 1e-6);
    addPointsTowards(holes, line[to], line[to + 1], parts);
    if (parts > 0) holes.push(line[to], line[to + 1]);
    from = to;
  }
  return holes;
}

/** A run with every stitch sewn forward, back and forward again, for a bolder line. */
export function tripled(run: number[]): number[] {
  const holes = run.slice(0, 2);
  for (let i = 2; i < run.length; i += 2) holes.push(run[i], run[i + 1], run[i - 2], run[i - 1], run[i], run[i + 1]);
  return holes;
}
