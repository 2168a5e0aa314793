import { distanceBetween, type Point } from '../../lib/geometry/point';
import { across, along, heading, pointBetween } from '../../lib/geometry/vectors';
import { NARROWEST_SHORTENED_MM, shortenedShare } from '../../stitches/satin/shortening';

/** A stitch that ends this far short of both its neighbours was shortened on purpose. */
const LEAST_SHORTENING_MM = 0.25;
const MOST_SHORTENED_IN_A_ROW = 3;
/** On the inside of a bend the holes lie this much closer than on the outside, or more. */
const INNER_SHARE = 0.75;
/** Narrower satin sinks into the cloth. */
const NARROWEST_MM = 0.8;
const MOST_WIDENING_MM = 0.3;
/** At twice the size, a new hole then lies at most half of this past the zigzag's end. */
const FARTHEST_BEYOND_MM = 0.45;
const LEAST_LEDGE_MM = 3;

/**
 * In all of these, `turns` are the ends of a zigzag's rows in sewing order, so that every second one is on the same edge.
 * This puts the stitches that were ended early on the inside of a bend back on the edge.
 */
export function withoutShortening(turns: Point[]): Point[] {
  const full = turns.slice();
  for (let k = 2; k + 2 < turns.length; k++) {
    const before = full[k - 2];
    const outward = heading(turns[k - 1], before);
    if (along(outward, turns[k], before) < LEAST_SHORTENING_MM) continue;
    for (let gaps = 2; gaps <= MOST_SHORTENED_IN_A_ROW + 1 && k + 2 * gaps - 2 < turns.length; gaps++) {
      const next = k + 2 * gaps - 2;
      const outerStep = distanceBetween(turns[k - 1], turns[next - 1]) / (gaps - 1);
      if (distanceBetween(before, turns[next]) / gaps > INNER_SHARE * outerStep) continue;
      const onEdge = pointBetween(before, turns[next], 1 / gaps);
      if (along(outward, turns[k], onEdge) >= LEAST_SHORTENING_MM) full[k] = onEdge;
      break;
    }
  }
  return full;
}

/** One more turn before the first of `turns`, beside the second, so that both edges reach the zigzag's end. */
function turnBeyond(first: Point, second: Point, fourth: Point): Point {
  const way = heading(first, second);
  const step = Math.max(-FARTHEST_BEYOND_MM, Math.min(FARTHEST_BEYOND_MM, across(way, second, fourth)));
  return { x: second.x + way.y * step, y: second.y - way.x * step };
}

/**
 * A point between two turns of one edge. Where rows suddenly lengthen, another section of the fill usually lies beside
 * the short ones, so the longer reach is held for half the way: a plain taper would open a wedge between the two.
 */
function lappingPoint(near: Point, opposite: Point, far: Point, share: number): Point {
  const point = pointBetween(near, far, share);
  const gain = distanceBetween(opposite, far) - distanceBetween(opposite, near);
  if (gain < LEAST_LEDGE_MM && gain > -LEAST_LEDGE_MM) return point;
  const outward = heading(opposite, gain > 0 ? far : near);
  const lap = Math.abs(gain) * Math.min(share, 1 - share);
  return { x: point.x + outward.x * lap, y: point.y + outward.y * lap };
}

/** The ends of `rowCount` rows along the same two edges, from the same first hole to the same last. Needs three rows. */
export function respaced(turns: Point[], rowCount: number, lapsAtLedges = false): Point[] {
  const last = turns.length - 1;
  const extended = [
    turnBeyond(turns[0], turns[1], turns[3]),
    ...turns,
    turnBeyond(turns[last], turns[last - 1], turns[last - 3]),
  ];
  const spaced = [turns[0]];
  for (let k = 1; k < rowCount; k++) {
    const place = (k * last) / rowCount + 1;
    const edge = (k + 1) % 2;
    const before = edge + 2 * Math.floor((place - edge) / 2);
    const near = extended[before];
    const far = extended[before + 2];
    const share = (place - before) / 2;
    spaced.push(lapsAtLedges ? lappingPoint(near, extended[before + 1], far, share) : pointBetween(near, far, share));
  }
  spaced.push(turns[last]);
  return spaced;
}

/** Gives back some of the width that shrinking took from a narrow column. */
export function widened(turns: Point[], scale: number): Point[] {
  return turns.map((turn, k) => {
    if (k === 0 || k === turns.length - 1) return turn;
    const opposite = pointBetween(turns[k - 1], turns[k + 1], 0.5);
    const width = distanceBetween(opposite, turn);
    const gain = Math.min(NARROWEST_MM - width, width / scale - width, MOST_WIDENING_MM);
    return gain > 0 ? pointBetween(opposite, turn, 1 + gain / 2 / width) : turn;
  });
}

/** Ends stitches early where the inside of a bend would crowd the holes. */
export function withShortening(turns: Point[]): Point[] {
  return turns.map((turn, k) => {
    if (k < 2 || k + 2 >= turns.length) return turn;
    const inner = distanceBetween(turns[k - 2], turns[k + 2]) / 2;
    const outer = distanceBetween(turns[k - 1], turns[k + 1]);
    // The file's grid makes straight satin seem to bend a little.
    const share = inner > INNER_SHARE * outer ? 0 : shortenedShare(k >> 1, inner, outer - inner);
    if (share === 0) return turn;
    const opposite = pointBetween(turns[k - 1], turns[k + 1], 0.5);
    return distanceBetween(opposite, turn) < NARROWEST_SHORTENED_MM ? turn : pointBetween(turn, opposite, share);
  });
}

/**
 * Where the row that meets `turns[k]` would end if rows lay parallel instead of meeting in a V: half a pitch on for
 * the row that leaves (`side` 1), half a pitch back for the one that arrives (-1).
 */
export function parallelEnd(turns: Point[], k: number, side: 1 | -1): Point {
  const turn = turns[k];
  const neighbour = turns[k + 2 * side];
  if (!neighbour) return turn;
  const way = heading(turn, turns[k + side]);
  const shift = across(way, turn, neighbour) / 4;
  return { x: turn.x - way.y * shift, y: turn.y + way.x * shift };
}
