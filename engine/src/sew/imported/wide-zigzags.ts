import { distanceBetween } from '../../lib/geometry/point';
import { across, along, heading } from '../../lib/geometry/vectors';
import type { Zigzag } from './find-zigzags';
import type { Ground, Hole } from './ground';

/** The cosine of the least turn: a little under a right angle. */
const LEAST_TURN = 0.2;
const FEWEST_WIDE_ROWS = 5;
const MOST_EXPOSED_SHARE = 0.12;

/** 1 for a marked turn to the right, -1 to the left, 0 for none. */
function turnAt(holes: Hole[], i: number): number {
  const way = heading(holes[i - 1], holes[i]);
  const length = distanceBetween(holes[i], holes[i + 1]);
  const side = across(way, holes[i], holes[i + 1]);
  return along(way, holes[i], holes[i + 1]) < LEAST_TURN * length && Math.abs(side) > length / 4 ? Math.sign(side) : 0;
}

/**
 * The zigzag under a narrow column opens as wide as cross stitch or a decorative border does. It is told from them by
 * being covered later.
 */
export function findWideZigzags(holes: Hole[], ground: Ground): Zigzag[] {
  const zigzags: Zigzag[] = [];
  for (let start = 0, end; start + FEWEST_WIDE_ROWS < holes.length; start = end) {
    end = start + 1;
    for (
      let side = turnAt(holes, end);
      side !== 0 && end + 1 < holes.length && turnAt(holes, end) === side;
      side = -side
    )
      end++;
    if (end - start < FEWEST_WIDE_ROWS) continue;
    if (ground.bareParts(holes.slice(start, end + 1), 1, holes[end].order).share > MOST_EXPOSED_SHARE) continue;
    const turns = Array.from({ length: end - start + 1 }, (_, k) => start + k);
    zigzags.push({
      turns,
      spacingsMm: turns.slice(1, -1).map((turn) => distanceBetween(holes[turn - 1], holes[turn + 1])),
    });
  }
  return zigzags;
}
