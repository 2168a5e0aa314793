import { distanceBetween, type Point } from '../../lib/geometry/point';
import { along, heading } from '../../lib/geometry/vectors';

/** Cosines: a single hole turns back past 120°; a turn by way of the shape's edge ends up past 148°. */
const SHARP_TURN = -0.5;
const U_TURN = -0.85;
const MOST_EDGE_STITCHES = 2;
const LONGEST_EDGE_MM = 8;

const cosine = (one: Point, other: Point): number => one.x * other.x + one.y * other.y;

/** The last hole of a U-turn that begins at `first`, if one does. `ways[i]` is the heading from hole i. */
function endOfUTurn(holes: Point[], ways: Point[], first: number): number | undefined {
  for (let last = first + 1; last <= first + MOST_EDGE_STITCHES && last < ways.length; last++) {
    if (cosine(ways[last - 1], ways[last]) < SHARP_TURN) return undefined;
    if (cosine(ways[first - 1], ways[last]) < U_TURN) {
      return distanceBetween(holes[first], holes[last]) <= LONGEST_EDGE_MM ? last : undefined;
    }
  }
  return undefined;
}

/** The holes at which the thread turns back. Of a U-turn's holes that is the one that reaches farthest. */
export function findTurns(holes: Point[]): number[] {
  const ways: Point[] = [];
  for (let i = 1; i < holes.length; i++) ways.push(heading(holes[i - 1], holes[i]));
  const turns: number[] = [];
  for (let i = 1; i < ways.length; i++) {
    const way = ways[i - 1];
    const bend = cosine(way, ways[i]);
    if (bend < SHARP_TURN) turns.push(i);
    else if (bend < -U_TURN) {
      const last = endOfUTurn(holes, ways, i);
      if (last === undefined) continue;
      let farthest = i;
      while (i++ < last) if (along(way, holes[farthest], holes[i]) > 0) farthest = i;
      turns.push(farthest);
      i = last;
    }
  }
  return turns;
}
