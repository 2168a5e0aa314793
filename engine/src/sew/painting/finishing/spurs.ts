import type { Point } from '../../../lib/geometry/point';
import { PointGrid } from '../../../lib/geometry/point-grid';
import { inChunks, type Task } from '../../../lib/tasks/task';
import { DOT_MM } from './dots';
import type { FinishingNeedle } from './finishing-needle';
import type { Flaw } from './flaws';
import type { SewnRuns } from './sewn-runs';
import type { SewnView } from './sewn-view';

/** A spur starts at one of this many nearest holes, at most this far from its flaw, and ends this far past it. */
const TRIED_HOLES = 4;
const REACH_DOTS = 1.75 / DOT_MM;
const PAST_DOTS = 4;
const NEAREST_DOTS = 3;
/** In the view's units: what a flaw must still promise, and what a spur must gain to pay for its way back. */
const LEAST_PROMISE = 100;
const LEAST_SPUR_GAIN = 900;

function* indexHoles({ x, y }: SewnRuns, holes: number[], { width, height }: SewnView): Task<PointGrid> {
  const grid = new PointGrid({ minX: 0, minY: 0, maxX: width, maxY: height }, REACH_DOTS, holes.length);
  yield* inChunks(holes.length, 4096, (start, end) => {
    for (let i = start; i < end; i++) grid.add(x[holes[i]] | 0, y[holes[i]] | 0);
  });
  return grid;
}

function bestSpur(
  needle: FinishingNeedle,
  grid: PointGrid,
  flaw: Flaw,
  used: Set<number>,
): { hole: number; tip: Point } | undefined {
  const { x, y, near } = grid;
  const { x: flawX, y: flawY } = flaw;
  const tried: { hole: number; distance: number }[] = [];
  for (let i = 0, count = grid.gather(flawX, flawY), reach = REACH_DOTS * REACH_DOTS; i < count; i++) {
    const hole = near[i];
    const squared = (x[hole] - flawX) * (x[hole] - flawX) + (y[hole] - flawY) * (y[hole] - flawY);
    if (squared <= reach && squared >= NEAREST_DOTS * NEAREST_DOTS && !used.has(hole))
      tried.push({ hole, distance: Math.sqrt(squared) });
  }
  let best: { hole: number; tip: Point } | undefined;
  let most = LEAST_SPUR_GAIN;
  for (const { hole, distance } of tried.sort((one, other) => one.distance - other.distance).slice(0, TRIED_HOLES)) {
    const past = PAST_DOTS / distance;
    const tip = {
      x: Math.round(flaw.x + past * (flaw.x - x[hole])),
      y: Math.round(flaw.y + past * (flaw.y - y[hole])),
    };
    const gain = needle.gainBetween({ x: x[hole], y: y[hole] }, tip);
    if (gain > most) [best, most] = [{ hole, tip }, gain];
  }
  return best;
}

/**
 * Adds to a block's runs a stitch out and back from the nearest hole to each flaw that is worth two stitches. It costs
 * no trim, so it can close a slit of bare cloth or hide a stray link anywhere.
 */
export function* addSpurs(
  needle: FinishingNeedle,
  sewn: SewnRuns,
  runs: number[],
  flaws: Flaw[],
  view: SewnView,
): Task<void> {
  if (flaws.length === 0) return;
  const holes = runs.flatMap((run) => sewn.holesOf(run));
  const grid = yield* indexHoles(sewn, holes, view);
  const used = new Set<number>();
  yield* inChunks(flaws.length, 32, (start, end) => {
    for (const flaw of flaws.slice(start, end)) {
      const spur = needle.gainAt(flaw.dot) >= LEAST_PROMISE ? bestSpur(needle, grid, flaw, used) : undefined;
      if (!spur) continue;
      used.add(spur.hole);
      const root = holes[spur.hole];
      const tip = sewn.addHole(spur.tip.x + 0.5, spur.tip.y + 0.5, sewn.blocks[root]);
      sewn.reroute(root, sewn.next[root], [tip, sewn.addHole(sewn.x[root], sewn.y[root], sewn.blocks[root])]);
      needle.lookAgain();
    }
  });
}
