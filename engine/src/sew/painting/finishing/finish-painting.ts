import { sumOf } from '../../../lib/sum';
import type { Task } from '../../../lib/tasks/task';
import type { Block, Canvas } from '../canvas';
import { FinishingNeedle } from './finishing-needle';
import { findFlaws } from './flaws';
import { Mender } from './mender';
import { planFinishing, type FinishingPlan } from './plan-finishing';
import { mmOfDots, SewnView } from './sewn-view';
import { addSpurs } from './spurs';

const STEP = 'Sewing the details';

/** A run for each of a layer's patches that still needs one. */
function* mendPatches(needle: FinishingNeedle, plan: FinishingPlan, layer: number): Task<number[][]> {
  const mender = new Mender(needle, plan.forRuns[layer]);
  const runs: number[][] = [];
  for (const { flaws } of plan.patches.filter((patch) => patch.layer === layer)) {
    const promises = flaws.map((flaw) => mender.promiseOf(flaw));
    yield;
    if (sumOf(promises) < plan.leastGain) continue;
    const holes = yield* mender.runFrom(flaws[promises.indexOf(Math.max(...promises))], plan.leastGain);
    if (holes) runs.push(holes.flatMap(({ x, y }) => [mmOfDots(x), mmOfDots(y)]));
  }
  return runs;
}

/**
 * Simulates the underlay and the layers, compares them with the photo, and adds short stitches in any direction where
 * the weighted error is largest. Returns every block in sewing order.
 */
export function* finishPainting(canvas: Canvas, underlay: Block, layers: Block[]): Task<Block[]> {
  yield { step: STEP, fraction: 0 };
  const view = new SewnView(canvas);
  yield* view.show([underlay, ...layers]);
  const plan = yield* planFinishing(yield* findFlaws(view, layers.length), underlay, layers, canvas.lanes.areaMm2);
  const needle = new FinishingNeedle(view, canvas);
  const blocks = [underlay];
  for (const { layer, runs } of layers.filter((block) => block.runs.length > 0)) {
    yield { step: STEP, fraction: 0.5 + (0.5 * layer) / layers.length };
    needle.thread(layer, false);
    const spurred = yield* addSpurs(needle, runs, plan.forSpurs[layer], view);
    const mended = plan.last.includes(layer) ? [] : yield* mendPatches(needle, plan, layer);
    blocks.push({ layer, runs: [...spurred, ...mended] });
  }
  for (const layer of plan.last) {
    needle.thread(layer, true);
    blocks.push({ layer, runs: yield* mendPatches(needle, plan, layer) });
  }
  return blocks;
}
