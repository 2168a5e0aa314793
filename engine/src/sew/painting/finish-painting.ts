import { sumOf } from '../../lib/sum';
import type { Task } from '../../lib/tasks/task';
import type { Block, Canvas } from './canvas';
import { FinishingNeedle } from './finishing-needle';
import { findFlaws, patchesOf, type Flaw, type Patch } from './flaws';
import { Mender } from './mender';
import { mmOfDots, SewnView } from './sewn-view';
import { addSpurs } from './spurs';

export const MOST_BLOCKS = 16;
const MOST_LAST_BLOCKS = 3;
/** In the view's units: the least that a patch must promise to earn a trim, and a thread to earn a change of spool. */
const LEAST_PATCH_GAIN = 20_000;
const LEAST_BLOCK_GAIN = 120_000;
/** Trims for each millimetre of the painting's side: in all, and at least for the finishing. */
const TRIMS_PER_MM = 0.52;
const LEAST_TRIMS_PER_MM = 0.15;
/** A run is kept if it gains this share of what a patch had to promise. */
const KEPT_SHARE = 0.3;

/** For each layer, the flaws that it mends best. It can reach those that show a lighter one, or any if it is sewn last. */
function shareOut(flaws: Flaw[], layerCount: number, reaches: (layer: number, flaw: Flaw) => boolean): Flaw[][] {
  const shares: Flaw[][] = Array.from({ length: layerCount }, () => []);
  for (const flaw of flaws) {
    let best = -1;
    for (let layer = 0, most = 0; layer < layerCount; layer++) {
      if (flaw.gains[layer] > most && reaches(layer, flaw)) [best, most] = [layer, flaw.gains[layer]];
    }
    shares[best]?.push(flaw);
  }
  return shares;
}

function* richestPatches(shares: Flaw[][], count: number): Task<Patch[]> {
  const patches: Patch[] = [];
  for (const [layer, flaws] of shares.entries()) patches.push(...(yield* patchesOf(flaws, layer)).slice(0, count));
  return patches
    .filter(({ gain }) => gain >= LEAST_PATCH_GAIN)
    .sort((one, other) => other.gain - one.gain)
    .slice(0, count);
}

/** The layers that would add most if they were sewn again last, taken one by one. */
function* chooseLast(flaws: Flaw[], inGround: boolean[], mostLayers: number): Task<number[]> {
  const chosen: number[] = [];
  const gained = flaws.map(({ gains, shown }) =>
    Math.max(0, ...gains.filter((_, layer) => inGround[layer] && layer > shown)),
  );
  while (chosen.length < mostLayers) {
    const extras = inGround.map((_, layer) =>
      sumOf(flaws.map(({ gains }, i) => Math.max(0, gains[layer] - gained[i]))),
    );
    const most = Math.max(...extras);
    if (most < LEAST_BLOCK_GAIN) break;
    const layer = extras.indexOf(most);
    chosen.push(layer);
    flaws.forEach(({ gains }, i) => (gained[i] = Math.max(gained[i], gains[layer])));
    yield;
  }
  return chosen;
}

function* mendPatches(mender: Mender, patches: Patch[], leastGain: number): Task<number[][]> {
  const runs: number[][] = [];
  for (const { flaws } of patches) {
    const promises = flaws.map((flaw) => mender.promiseOf(flaw));
    if (sumOf(promises) < leastGain) continue;
    const holes = yield* mender.runFrom(flaws[promises.indexOf(Math.max(...promises))], leastGain);
    if (holes) runs.push(holes.flatMap(({ x, y }) => [mmOfDots(x), mmOfDots(y)]));
  }
  return runs;
}

/**
 * Simulates the underlay and the layers, compares them with the photo, and adds short stitches in any direction where
 * the weighted error is largest. Returns every block in sewing order.
 */
export function* finishPainting(canvas: Canvas, underlay: Block, layers: Block[]): Task<Block[]> {
  const step = 'Sewing the details';
  yield { step, fraction: 0 };
  const ground = [underlay, ...layers].filter(({ runs }) => runs.length > 0);
  const view = new SewnView(canvas);
  yield* view.show(ground);
  const everyFlaw = yield* findFlaws(view, layers.length);
  const flaws = everyFlaw.filter(({ isDetail }) => isDetail);
  const sideMm = Math.sqrt(canvas.lanes.areaMm2);
  const trims = sumOf(ground.map(({ runs }) => runs.length - 1));
  const runCount = Math.ceil(Math.max(LEAST_TRIMS_PER_MM * sideMm, TRIMS_PER_MM * sideMm - trims));
  const inGround = layers.map(({ runs }) => runs.length > 0);
  const worst = yield* richestPatches(
    shareOut(flaws, layers.length, () => true),
    2 * runCount,
  );
  const last = yield* chooseLast(
    worst.flatMap((patch) => patch.flaws),
    inGround,
    Math.min(MOST_LAST_BLOCKS, MOST_BLOCKS - ground.length),
  );
  const shares = shareOut(
    flaws,
    layers.length,
    (layer, { shown }) => last.includes(layer) || (inGround[layer] && layer > shown),
  );
  const patches = yield* richestPatches(shares, runCount + last.length);
  const leastGain = KEPT_SHARE * Math.min(...patches.map(({ gain }) => gain));
  const needle = new FinishingNeedle(view, canvas);
  const blocks = [underlay, ...layers.map((block) => ({ ...block }))];
  const nearby = shareOut(everyFlaw, layers.length, (layer, { shown }) => inGround[layer] && layer > shown);
  for (const { layer, runs } of layers.filter((block) => block.runs.length > 0)) {
    needle.thread(layer, false);
    const own = last.includes(layer) ? [] : patches.filter((patch) => patch.layer === layer);
    const spurred = yield* addSpurs(needle, runs, nearby[layer], view);
    blocks[layer + 1].runs = [...spurred, ...(yield* mendPatches(new Mender(needle, shares[layer]), own, leastGain))];
  }
  const order = last.sort((one, other) => other - one);
  for (const [turn, layer] of order.entries()) {
    yield { step, fraction: (turn + 1) / (order.length + 1) };
    const own = patches.filter((patch) => patch.layer === layer);
    needle.thread(layer, true);
    blocks.push({ layer, runs: yield* mendPatches(new Mender(needle, shares[layer]), own, leastGain) });
  }
  return blocks;
}
