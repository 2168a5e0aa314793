import { distanceBetween, type Point } from '../geometry/point';
import { findTurns } from './find-turns';
import { across, along, distanceToPath, heading } from './measure';

/**
 * Rows that go to and fro while the work moves sideways: satin, fill, and the underlay of both. These are the indices
 * of the holes that begin and end its rows, so the even ones lie on one edge and the odd ones on the other.
 */
export type Zigzag = number[];

/** Same edge to same edge. Closer than this, the thread is going over one line again. */
const LEAST_SPACING_MM = 0.12;
/** Beyond this the cloth is meant to show, and a few chance turns of a run look much the same. */
const OPEN_SPACING_MM = 0.9;
const WIDEST_SPACING_MM = 8;
const FEWEST_DENSE_ROWS = 3;
const FEWEST_OPEN_ROWS = 4;
/** As a share of a row's length. Just under the 45° of cross stitch. */
const WIDEST_OPENING = 0.66;
const WIDEST_BOW = 0.4;
/** What the 0.1 mm grid and a digitizer's small irregularities can account for. */
const SLACK_MM = 0.5;
const SAME_HOLE_MM = 0.11;
const SUDDEN_WIDENING = 2.5;
/** The cosine within which an unbounded first or last row must follow its neighbour. */
const PARALLEL = 0.85;

/** Whether the holes between two turns lead steadily from one to the other. */
function isRow(holes: Point[], start: number, end: number): boolean {
  if (end - start === 1) return true;
  const way = heading(holes[start], holes[end]);
  const widestBow = SLACK_MM + WIDEST_BOW * along(way, holes[start], holes[end]);
  for (let i = start + 1; i <= end; i++) {
    if (along(way, holes[i - 1], holes[i]) < -2 * SLACK_MM) return false;
    if (Math.abs(across(way, holes[start], holes[i])) > widestBow) return false;
  }
  return true;
}

/** How far apart the two rows that meet at `turn` have drawn by the end of the shorter; Infinity if they part ways. */
function spacingAt(holes: Point[], before: number, turn: number, after: number): number {
  const lengthBefore = distanceBetween(holes[before], holes[turn]);
  const lengthAfter = distanceBetween(holes[after], holes[turn]);
  const isBeforeShorter = lengthBefore < lengthAfter;
  const far = isBeforeShorter ? before : after;
  const start = isBeforeShorter ? turn : before;
  const end = isBeforeShorter ? after : turn;
  const spacing = distanceToPath(holes[far], holes, start, end);
  const widest = Math.max(SLACK_MM, WIDEST_OPENING * Math.min(lengthBefore, lengthAfter));
  if (spacing > widest || spacing > WIDEST_SPACING_MM) return Infinity;
  if (after - before === 2) return spacing;
  const midway = distanceToPath(holes[(far + turn) >> 1], holes, start, end);
  return midway <= 1.5 * spacing + SLACK_MM && isRow(holes, before, turn) && isRow(holes, turn, after)
    ? spacing
    : Infinity;
}

/** Bean stitch and locks also turn back, but go over one stitch three times. */
function isRetraced(holes: Point[], turn: number): boolean {
  const repeats = (i: number): boolean =>
    i >= 0 && i + 2 < holes.length && distanceBetween(holes[i], holes[i + 2]) < SAME_HOLE_MM;
  return repeats(turn - 1) && (repeats(turn - 2) || repeats(turn));
}

/** Where a row really begins or ends when no turn bounds it: as far from `turn` as it keeps beside its neighbour. */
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

/** For each turn, the spacing of the rows that meet there, or Infinity where they are not neighbours in a zigzag. */
function spacingsAt(holes: Point[], turns: number[]): number[] {
  return turns.map((turn, k) =>
    k === 0 || k === turns.length - 1 || isRetraced(holes, turn)
      ? Infinity
      : spacingAt(holes, turns[k - 1], turn, turns[k + 1]),
  );
}

/** A move from one shape to the next can pass for a row, but it opens suddenly, or shares no ground with both. */
function withoutCrossings(holes: Point[], turns: number[], spacings: number[]): number[] {
  const widerOf = (k: number): number =>
    k < 0 || k + 1 >= turns.length ? Infinity : Math.max(spacings[k], spacings[k + 1]);
  const kept = spacings.map((spacing, k) =>
    spacing > SUDDEN_WIDENING * Math.min(widerOf(k - 2), widerOf(k + 1)) + SLACK_MM ? Infinity : spacing,
  );
  for (let k = 1; k + 2 < turns.length; k++) {
    if (spacings[k] === Infinity || spacings[k + 1] === Infinity) continue;
    const from = holes[turns[k]];
    const to = holes[turns[k + 1]];
    const way = heading(from, to);
    const before = holes[turns[k - 1]];
    const after = holes[turns[k + 2]];
    const sharesGround = along(way, after, before) > 0;
    // A star's points all turn the same way; a zigzag's turn left and right by turns.
    const circles =
      Math.min(spacings[k], spacings[k + 1]) > OPEN_SPACING_MM / 2 &&
      across(way, from, before) * across(way, from, after) > 0;
    if (!sharesGround || circles) kept[k] = kept[k + 1] = Infinity;
  }
  return kept;
}

function isConvincing(spacings: number[], rowCount: number): boolean {
  const mean = spacings.reduce((sum, spacing) => sum + spacing, 0) / spacings.length;
  if (mean <= OPEN_SPACING_MM) return mean >= LEAST_SPACING_MM && rowCount >= FEWEST_DENSE_ROWS;
  // Spokes and blanket stitch go out and back along one line. More of them would be another motif.
  const spokes = spacings.filter((spacing) => spacing < SAME_HOLE_MM).length;
  return rowCount >= FEWEST_OPEN_ROWS && spokes < spacings.length / 3;
}

/** The zigzags in a stretch of thread, in sewing order and never overlapping. */
export function findZigzags(holes: Point[]): Zigzag[] {
  const turns = [0, ...findTurns(holes), holes.length - 1];
  const spacings = withoutCrossings(holes, turns, spacingsAt(holes, turns));
  const zigzags: Zigzag[] = [];
  let taken = 0;
  for (let first = 1; first < turns.length - 1; first++) {
    if (spacings[first] === Infinity) continue;
    let last = first;
    while (spacings[last + 1] < Infinity) last++;
    const zigzag = turns.slice(first - 1, last + 2);
    const count = zigzag.length;
    if (first > 1 && zigzag[0] > taken) {
      const start = rowEnd(holes, zigzag[0], zigzag[1], Math.max(taken, turns[first - 2]));
      if (
        start < zigzag[0] &&
        spacingAt(holes, start, zigzag[0], zigzag[1]) < SUDDEN_WIDENING * spacings[first] + SLACK_MM
      )
        zigzag.unshift(start);
    }
    if (last + 2 < turns.length && !(spacings[last + 2] < Infinity)) {
      const turn = turns[last + 1];
      const end = rowEnd(holes, turn, turns[last], turns[last + 2]);
      if (end > turn && spacingAt(holes, turns[last], turn, end) < SUDDEN_WIDENING * spacings[last] + SLACK_MM)
        zigzag.push(end);
    }
    void count;
    if (isConvincing(spacings.slice(first, last + 1), zigzag.length - 1)) {
      zigzags.push(zigzag);
      taken = zigzag[zigzag.length - 1];
    }
    first = last;
  }
  return zigzags;
}
