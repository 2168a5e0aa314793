import type { Point } from '../../lib/geometry/point';
import { inBands, type Task } from '../../lib/tasks/task';
import { MARGIN_PX, valueAt } from '../eyes/fine-study';
import type { EdgeField } from './edge-field';

/** In tone a pixel: where a line may start, and where it fades out. */
const LEAST_SEED_STRENGTH = 0.55;
const LEAST_STRENGTH = 0.22;
/** A bold edge has ended when it is down to this share. Going on would wander into the fur. */
const FADED_SHARE = 0.2;
/** A line carries on through so long a faint stretch, as a hand would. */
const LONGEST_GAP_PX = 9;
/** A pen keeps this share of its heading at each pixel, and stops where the edge turns off it by more than 55°. */
const INERTIA = 0.6;
const LEAST_AGREEMENT = 0.57;
/** How far a pen drifts towards the crest at each step. */
const MOST_DRIFT_PX = 0.25;
const SHORTEST_PX = 8;

/** One for each pixel that a line has passed, and two beside it, where no other starts. */
const [PASSED, BESIDE] = [1, 2];

/** The points, a pixel apart, from a seed one way along its edge. */
function walk(edges: EdgeField, visits: Uint8Array, seed: number, sign: number): Point[] {
  const { strength, acrossX, acrossY, interest } = edges;
  const { width } = strength;
  const points: Point[] = [];
  let [x, y] = [(seed % width) + 0.5, Math.floor(seed / width) + 0.5];
  let [wayX, wayY] = [-sign * acrossY[seed], sign * acrossX[seed]];
  const firmStrength = Math.max(LEAST_STRENGTH, (FADED_SHARE * strength.values[seed] * interest[seed]) / 100);
  let [at, firmCount] = [seed, 0];
  while (points.length - firmCount < LONGEST_GAP_PX) {
    const agreement = wayY * acrossX[at] - wayX * acrossY[at];
    if (Math.abs(agreement) < LEAST_AGREEMENT) break;
    const pull = agreement < 0 ? INERTIA - 1 : 1 - INERTIA;
    wayX = INERTIA * wayX - pull * acrossY[at];
    wayY = INERTIA * wayY + pull * acrossX[at];
    const length = Math.sqrt(wayX * wayX + wayY * wayY);
    x += wayX /= length;
    y += wayY /= length;
    if (x < MARGIN_PX || y < MARGIN_PX || x > width - MARGIN_PX || y > strength.height - MARGIN_PX) break;
    const here = valueAt(strength, x, y);
    const rise = valueAt(strength, x - wayY, y + wayX) - valueAt(strength, x + wayY, y - wayX);
    const drift = Math.max(-MOST_DRIFT_PX, Math.min(MOST_DRIFT_PX, rise / (Math.abs(here) + LEAST_STRENGTH)));
    x -= drift * wayY;
    y += drift * wayX;
    const next = (y | 0) * width + (x | 0);
    if (next !== at && visits[next] === PASSED) break;
    visits[(at = next)] = PASSED;
    points.push({ x, y });
    if ((here * interest[at]) / 100 >= firmStrength) firmCount = points.length;
  }
  return points.slice(0, firmCount);
}

function isCrest({ strength, acrossX, acrossY }: EdgeField, at: number): boolean {
  const { width, values } = strength;
  const step = Math.round(acrossY[at]) * width + Math.round(acrossX[at]);
  return values[at] >= values[at + step] && values[at] >= values[at - step];
}

/** Every line that a pen could follow, strongest first. */
export function* followEdges(edges: EdgeField): Task<Point[][]> {
  const { width, height, values } = edges.strength;
  const { interest } = edges;
  const seeds: number[] = [];
  yield* inBands(width, height, (top, bottom) => {
    // Every other pixel will do.
    for (let at = top * width; at < bottom * width; at += 2) {
      if (values[at] * interest[at] >= 100 * LEAST_SEED_STRENGTH && isCrest(edges, at)) seeds.push(at);
    }
  });
  seeds.sort((a, b) => values[b] * interest[b] - values[a] * interest[a]);
  const visits = new Uint8Array(width * height);
  const around = [-1, 1, -width, width, -width - 1, -width + 1, width - 1, width + 1];
  const lines: Point[][] = [];
  for (const seed of seeds) {
    if (visits[seed]) continue;
    const start = { x: (seed % width) + 0.5, y: Math.floor(seed / width) + 0.5 };
    const line = [...walk(edges, visits, seed, -1).reverse(), start, ...walk(edges, visits, seed, 1)];
    for (const { x, y } of line) for (const step of around) visits[(y | 0) * width + (x | 0) + step] ||= BESIDE;
    if (line.length >= SHORTEST_PX) lines.push(line);
    yield;
  }
  return lines;
}
