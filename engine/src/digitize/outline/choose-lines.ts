import FlatQueue from 'flatqueue';
import type { Point } from '../../lib/geometry/point';
import type { Task } from '../../lib/tasks/task';
import { smoothed } from './curves';
import type { Sheet } from './sheet';

/** From the least detail to the most. Each is passed through in equal ratios. */
const LIMITS = {
  /** The least worth of a line. */
  worth: [130, 9],
  /** All inner lines together, in lengths of the design. */
  length: [4, 17],
  /** Lines that touch no other, each of which costs a trim. */
  loose: [7, 28],
};
/** A line's worth grows with its length, and with its strength to this power: long and faint beats short and sharp. */
const STRENGTH_POWER = 0.75;
const LOOSE_WORTH_SHARE = 0.8;
const SHORTEST_PX = 9;
const SMOOTHING_PX = 8;

interface Choice {
  sheet: Sheet;
  candidates: Point[][];
  /** How plain and how telling an edge is at a point. */
  strengthAt: (point: Point) => number;
  sidePx: number;
  detailPct: number;
}

/** Draws the lines that say most, each as far as there is room for it, until the detail is spent. */
export function* chooseLines({ sheet, candidates, strengthAt, sidePx, detailPct }: Choice): Task<void> {
  const atDetail = ([least, most]: number[]): number => least * (most / least) ** (detailPct / 100);
  const leastWorth = atDetail(LIMITS.worth);
  let [leftPx, leftLoose] = [atDetail(LIMITS.length) * sidePx, atDetail(LIMITS.loose)];
  const worthOf = (line: Point[]): number =>
    line.length *
    (line.reduce((sum, point) => sum + Math.max(0, strengthAt(point)), 0) / line.length) ** STRENGTH_POWER;
  const queue = new FlatQueue<Point[]>();
  const offer = (line: Point[]): void => {
    const worth = line.length >= SHORTEST_PX ? worthOf(line) : 0;
    if (worth >= leastWorth) queue.push(line, -worth);
  };
  for (const line of candidates) {
    offer(line);
    yield;
  }
  const putOff = new Set<Point[]>();
  for (let line = queue.pop(); line && leftPx > 0; line = queue.pop()) {
    yield;
    const stretches = sheet.stretchesWithRoom(line);
    if (stretches[0]?.length !== line.length) {
      stretches.forEach(offer);
      continue;
    }
    const [before, after] = [sheet.bridgeFrom([...line].reverse()).reverse(), sheet.bridgeFrom(line)];
    if (before.length + after.length === 0) {
      // It waits its turn again as a loose line, by when another may have come near enough to join.
      const looseWorth = LOOSE_WORTH_SHARE * worthOf(line);
      const isDue = putOff.has(line);
      if (!isDue) queue.push(line, -looseWorth);
      putOff.add(line);
      if (!isDue || looseWorth < leastWorth || leftLoose-- < 1) continue;
    }
    sheet.drawLine(smoothed([...before, ...line, ...after], SMOOTHING_PX));
    leftPx -= line.length;
  }
}
