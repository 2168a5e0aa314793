import { distanceBetween, type Point } from '../../lib/geometry/point';
import { across, along, heading, pointBetween, scaledPoint } from '../../lib/geometry/vectors';
import { firstHoleMm, STAGGER_ROWS, TURN_CLEARANCE_MM } from '../../stitches/fill/stagger';
import { LONGEST_STITCH_MM } from '../../stitches/needle';
import { splitShares } from '../../stitches/satin/split-stitch';
import { parallelEnd, respaced, widened, withoutShortening, withShortening } from './edges';
import type { Hole } from './ground';
import { RowSurface } from './row-surface';
import { rowTexture, turnsSquarely } from './row-texture';

/** A carved row's stitch may grow by this much before it is split. */
const CARVED_GROWTH = 1.33;
/** Satin that was wider than we would sew it may stay so, up to what one record holds. */
const LONGEST_SEWABLE_MM = 12;

/** The shares of the way from `from` to `to` at which the new row `row` has its holes. */
type HoleShares = (from: Point, to: Point, row: number) => number[];

/** As many rows as keep the spacing, odd or even as before so that the last still ends on the same edge. */
function rowCountAt(rowCount: number, scale: number): number {
  const parity = rowCount % 2;
  return Math.max(2 - parity, 2 * Math.round((rowCount * scale - parity) / 2) + parity);
}

function tatamiShares(stitchMm: number): HoleShares {
  // A hole of the row before. Measuring from it, not from a fixed origin, keeps the stagger true where rows turn.
  let anchor: Point | undefined;
  return (from, to, row) => {
    const way = heading(from, to);
    const length = along(way, from, to);
    const shift = (anchor ? along(way, from, anchor) : 0) + (row % 2 === 0 ? stitchMm : -stitchMm) / STAGGER_ROWS;
    anchor = pointBetween(from, to, firstHoleMm((length - stitchMm) / 2, shift, stitchMm) / (length || 1));
    const shares: number[] = [];
    for (let at = firstHoleMm(TURN_CLEARANCE_MM, shift, stitchMm); at <= length - TURN_CLEARANCE_MM; at += stitchMm)
      shares.push(at / length);
    return shares;
  };
}

/** The holes of the nearest old row, so that a motif grows with the design; more go between any too far apart. */
function carvedShares(holes: Point[], rowEnds: number[], rowCount: number, stitchMm: number): HoleShares {
  return (from, to, row) => {
    const old = Math.floor(((row + 0.5) * (rowEnds.length - 1)) / rowCount);
    const oldRow = holes.slice(rowEnds[old], rowEnds[old + 1] + 1);
    if ((old - row) % 2 !== 0) oldRow.reverse();
    const way = heading(oldRow[0], oldRow[oldRow.length - 1]);
    const oldLength = along(way, oldRow[0], oldRow[oldRow.length - 1]);
    const length = distanceBetween(from, to);
    const shares: number[] = [];
    let done = 0;
    for (const hole of oldRow.slice(1)) {
      const at = hole === oldRow[oldRow.length - 1] ? length : (length * along(way, oldRow[0], hole)) / oldLength;
      if (at < length ? at - done < TURN_CLEARANCE_MM || length - at < TURN_CLEARANCE_MM : at > length) continue;
      for (const share of splitShares(at - done, row, CARVED_GROWTH * stitchMm))
        shares.push((done + (at - done) * share) / length);
      if (at < length) shares.push(at / length);
      done = at;
    }
    return shares;
  };
}

function sewSatin(oldTurns: Point[], scale: number, longestMm: number): Point[] {
  const rowCount = rowCountAt(oldTurns.length - 1, scale);
  const spaced = respaced(withoutShortening(oldTurns), rowCount).map((turn) => scaledPoint(turn, scale));
  const turns = withShortening(scale < 1 ? widened(spaced, scale) : spaced);
  const out: Point[] = [];
  for (let row = 0; row < rowCount; row++) {
    const length = distanceBetween(turns[row], turns[row + 1]);
    if (length > longestMm) {
      const from = parallelEnd(turns, row, 1);
      const to = parallelEnd(turns, row + 1, -1);
      for (const share of splitShares(length, row)) out.push(pointBetween(from, to, share));
    }
    out.push(turns[row + 1]);
  }
  return out;
}

function sewFill(holes: Hole[], rowEnds: number[], scale: number, sharesOf: HoleShares): Point[] {
  const surface = new RowSurface(holes, rowEnds, scale);
  const isSquare = turnsSquarely(holes, rowEnds);
  const oldTurns = rowEnds.map((hole) => holes[hole]);
  const oldRowCount = oldTurns.length - 1;
  const rowCount = rowCountAt(oldRowCount, scale);
  const turns = respaced(oldTurns, rowCount, scale > 1).map((turn) => scaledPoint(turn, scale));
  const out: Point[] = [];
  for (let row = 0; row < rowCount; row++) {
    const from = turns[row];
    const to = turns[row + 1];
    const way = heading(from, to);
    const oldRow = ((row + 0.5) * oldRowCount) / rowCount - 0.5;
    const shares = sharesOf(from, to, row);
    for (let i = 0; i < shares.length; i++) {
      const hole = pointBetween(from, to, shares[i]);
      const bow = across(way, hole, surface.pointAt(oldRow, row % 2 === 0 ? shares[i] : 1 - shares[i]));
      hole.x -= way.y * bow;
      hole.y += way.x * bow;
      out.push(hole);
    }
    if (isSquare && row + 1 < rowCount) out.push(parallelEnd(turns, row + 1, -1), parallelEnd(turns, row + 1, 1));
    else out.push(to);
  }
  return out;
}

/** The holes after a zigzag's first, at a new size and its own spacing. `rowEnds` are the indices of its turns. */
export function sewZigzag(holes: Hole[], rowEnds: number[], scale: number): Point[] {
  const texture = rowTexture(holes, rowEnds);
  const turns = rowEnds.map((hole) => holes[hole]);
  if (texture.kind === 'satin')
    return sewSatin(turns, scale, Math.max(LONGEST_STITCH_MM, Math.min(LONGEST_SEWABLE_MM, texture.longestMm)));
  const sharesOf =
    texture.kind === 'tatami'
      ? tatamiShares(texture.stitchMm)
      : carvedShares(holes, rowEnds, rowCountAt(rowEnds.length - 1, scale), texture.stitchMm);
  return sewFill(holes, rowEnds, scale, sharesOf);
}
