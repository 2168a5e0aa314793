import { sumOf } from '../../../lib/sum';
import type { Task } from '../../../lib/tasks/task';
import type { Block, Canvas } from '../canvas';
import { mmOfDots } from './dots';
import { FinishingNeedle } from './finishing-needle';
import { findFlaws } from './flaws';
import { Mender } from './mender';
import { planFinishing, type FinishingPlan } from './plan-finishing';
import { polish } from './polish';
import { SewnRuns } from './sewn-runs';
import { SewnView } from './sewn-view';
import { addSpurs } from './spurs';

const STEP = 'Sewing the details';

/** A block as it lies in the view. */
interface Laid {
  layer: number;
  block: number;
  runs: number[];
}

function* layBlock(view: SewnView, sewn: SewnRuns, { layer, runs }: Block): Task<Laid> {
  const laid: Laid = { layer, block: view.addBlock(layer), runs: [] };
  for (const holes of runs) laid.runs.push(yield* sewn.add(laid.block, holes));
  return laid;
}

/** Adds a run for each of a block's patches that still needs one. */
function* mendPatches(needle: FinishingNeedle, sewn: SewnRuns, plan: FinishingPlan, laid: Laid): Task<void> {
  const mender = new Mender(needle, plan.forRuns[laid.layer]);
  for (const { flaws } of plan.patches.filter((patch) => patch.layer === laid.layer)) {
    const promises = flaws.map((flaw) => mender.promiseOf(flaw));
    yield;
    if (sumOf(promises) < plan.leastGain) continue;
    const holes = yield* mender.runFrom(flaws[promises.indexOf(Math.max(...promises))], plan.leastGain);
    if (!holes) continue;
    const holesMm = holes.flatMap(({ x, y }) => [mmOfDots(x + 0.5), mmOfDots(y + 0.5)]);
    laid.runs.push(yield* sewn.add(laid.block, holesMm));
    needle.lookAgain();
  }
}

/**
 * Simulates the underlay and the layers, compares them with the photo, adds short stitches in any direction where the
 * weighted error is largest, and then polishes those places hole by hole. Returns every block in sewing order.
 */
export function* finishPainting(canvas: Canvas, underlay: Block, layers: Block[]): Task<Block[]> {
  yield { step: STEP, fraction: 0 };
  const view = new SewnView(canvas);
  const sewn = new SewnRuns(view.stacks);
  const under = underlay.runs.length > 0 ? [yield* layBlock(view, sewn, underlay)] : [];
  const blocks: Laid[] = [];
  for (const block of layers) if (block.runs.length > 0) blocks.push(yield* layBlock(view, sewn, block));
  yield* view.compareWithPhoto();
  const plan = yield* planFinishing(yield* findFlaws(view, layers.length), underlay, layers, canvas.lanes.areaMm2);
  const needle = new FinishingNeedle(view, canvas);
  for (const laid of blocks) {
    yield { step: STEP, fraction: 0.25 + (0.25 * laid.layer) / layers.length };
    needle.thread(laid.layer, laid.block);
    yield* addSpurs(needle, sewn, laid.runs, plan.forSpurs[laid.layer], view);
    if (!plan.last.includes(laid.layer)) yield* mendPatches(needle, sewn, plan, laid);
  }
  for (const layer of plan.last) {
    const laid = yield* layBlock(view, sewn, { layer, runs: [] });
    blocks.push(laid);
    needle.thread(layer, laid.block);
    yield* mendPatches(needle, sewn, plan, laid);
  }
  yield* polish(
    view,
    sewn,
    canvas,
    blocks.flatMap(({ runs }) => runs),
  );
  return [...under, ...blocks].map(({ layer, runs }) => ({ layer, runs: runs.map((run) => sewn.millimetresOf(run)) }));
}
