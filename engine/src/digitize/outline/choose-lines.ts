import FlatQueue from 'flatqueue';
import type { Point } from '../../lib/geometry/point';
import type { Task } from '../../lib/tasks/task';
import { smoothed } from './curves';
import { worthAt, type EdgeField } from './edge-field';
import type { Sheet } from './sheet';

/** From the least detail to the most. Each is passed through in equal ratios. */
const LIMITS = {
  /** The least worth of a line. */
  worth: [160, 10],
  /** All inner lines together, in lengths of the design. */
  length: [2.5, 17],
  /** Lines that touch no other, each of which costs a trim. */
  loose: [7, 28],
};
/** A line's worth grows with its length, and with its strength to this power: long and faint beats short and sharp. */
const STRENGTH_POWER = 0.75;
const LOOSE_WORTH_SHARE = 0.8;
/** Ten minutes, less what the estimate may be out by. A design with larger pixels takes longer in proportion. */
const MOST_SEWING_SECONDS = 530;
const SHORTEST_PX = 9;
const SMOOTHING_PX = 8;

/** Draws the lines that say most, each as far as there is room for it, until the detail is spent. */
export function* chooseLines(sheet: Sheet, edges: EdgeField, candidates: Point[][], detailPct: number): Task<void> {
  const sidePx = Math.max(edges.strength.width, edges.strength.height);
  const atDetail = ([least, most]: number[]): number => least * (most / least) ** (detailPct / 100);
  const leastWorth = atDetail(LIMITS.worth);
  let [leftPx, leftLoose] = [atDetail(LIMITS.length) * sidePx, atDetail(LIMITS.loose)];
  const worthOf = (line: Point[]): number =>
    line.length * (line.reduce((sum, point) => sum + worthAt(edges, point), 0) / line.length) ** STRENGTH_POWER;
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
  for (let line = queue.pop(); line && leftPx > 0 && sheet.sewingSeconds < MOST_SEWING_SECONDS; line = queue.pop()) {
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
