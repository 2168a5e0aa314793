import { distanceBetween, type Point } from '../../lib/geometry/point';
import { across, along, distanceToPath, heading } from '../../lib/geometry/vectors';

/** Same edge to same edge. Beyond this the cloth is meant to show, and a few chance turns of a run look much the same. */
export const OPEN_SPACING_MM = 0.9;
/** What the 0.1 mm grid and a digitizer's small irregularities can account for. */
export const SLACK_MM = 0.5;
export const SAME_HOLE_MM = 0.11;

const WIDEST_SPACING_MM = 8;
/** As a share of a row's length. Just under the 45° of cross stitch. */
const WIDEST_OPENING = 0.66;
const WIDEST_BOW = 0.4;
const SUDDEN_WIDENING = 2.5;

/** How far the holes between two turns stray from the straight line; Infinity where they are no row at all. */
function bowOf(holes: Point[], start: number, end: number): number {
  if (end - start === 1) return 0;
  const way = heading(holes[start], holes[end]);
  let bow = 0;
  for (let i = start + 1; i <= end; i++) {
    if (along(way, holes[i - 1], holes[i]) < -2 * SLACK_MM) return Infinity;
    const off = across(way, holes[start], holes[i]);
    if (off * off > bow * bow) bow = off < 0 ? -off : off;
  }
  return bow <= SLACK_MM + WIDEST_BOW * along(way, holes[start], holes[end]) ? bow : Infinity;
}

/** How far apart the two rows that meet at `turn` have drawn by the end of the shorter; Infinity if they part ways. */
export function spacingAt(holes: Point[], before: number, turn: number, after: number): number {
  const lengthBefore = distanceBetween(holes[before], holes[turn]);
  const lengthAfter = distanceBetween(holes[after], holes[turn]);
  const isBeforeShorter = lengthBefore < lengthAfter;
  const far = isBeforeShorter ? before : after;
  const start = isBeforeShorter ? turn : before;
  const end = isBeforeShorter ? after : turn;
  const spacing = distanceToPath(holes[far], holes, start, end);
  const shorter = isBeforeShorter ? lengthBefore : lengthAfter;
  if (spacing > WIDEST_SPACING_MM || (spacing > SLACK_MM && spacing > WIDEST_OPENING * shorter)) return Infinity;
  if (after - before === 2) return spacing;
  const shorterBow = isBeforeShorter ? bowOf(holes, before, turn) : bowOf(holes, turn, after);
  const bowsAlike = shorterBow < Infinity && bowOf(holes, start, end) <= 2 * shorterBow + spacing + SLACK_MM;
  const midway = distanceToPath(holes[(far + turn) >> 1], holes, start, end);
  return bowsAlike && midway <= 1.5 * spacing + SLACK_MM ? spacing : Infinity;
}

export function widensSuddenly(spacing: number, from: number): boolean {
  return spacing > SUDDEN_WIDENING * from + SLACK_MM;
}

function repeatsAt(holes: Point[], i: number): boolean {
  return i >= 0 && i + 2 < holes.length && distanceBetween(holes[i], holes[i + 2]) < SAME_HOLE_MM;
}

/** Bean stitch, locks and the branches of an outline also turn back, but into the holes they came by. */
function isRetraced(holes: Point[], before: number, turn: number, after: number): boolean {
  if (!repeatsAt(holes, turn - 1)) return false;
  return after - before > 2 || repeatsAt(holes, turn - 2) || repeatsAt(holes, turn);
}

/** Whether the row between two good turns lies between its neighbours, as a move from one shape to the next does not. */
function liesBetween(holes: Point[], turns: number[], k: number, isOpen: boolean): boolean {
  const from = holes[turns[k]];
  const way = heading(from, holes[turns[k + 1]]);
  const before = holes[turns[k - 1]];
  const after = holes[turns[k + 2]];
  // A star's points all turn the same way, and a zigzag's turn left and right.
  const circles = isOpen && across(way, from, before) * across(way, from, after) > 0;
  return along(way, after, before) > 0 && !circles;
}

/** For each turn, the spacing of the rows that meet there, or Infinity where they are not neighbours in a zigzag. */
export function rowSpacings(holes: Point[], turns: number[]): number[] {
  const last = turns.length - 1;
  const spacings = turns.map((turn, k) =>
    k === 0 || k === last || isRetraced(holes, turns[k - 1], turn, turns[k + 1])
      ? Infinity
      : spacingAt(holes, turns[k - 1], turn, turns[k + 1]),
  );
  const widerOf = (k: number): number => (k < 0 || k >= last ? Infinity : Math.max(spacings[k], spacings[k + 1]));
  const kept = spacings.map((spacing, k) =>
    spacing > SLACK_MM && widensSuddenly(spacing, Math.min(widerOf(k - 2), widerOf(k + 1))) ? Infinity : spacing,
  );
  for (let k = 1; k + 1 < last; k++) {
    if (spacings[k] === Infinity || spacings[k + 1] === Infinity) continue;
    if (!liesBetween(holes, turns, k, spacings[k] > SLACK_MM && spacings[k + 1] > SLACK_MM))
      kept[k] = kept[k + 1] = Infinity;
  }
  return kept;
}
