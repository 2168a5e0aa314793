import { sumOf } from '../../../lib/sum';
import { inChunks, type Task } from '../../../lib/tasks/task';
import type { Block } from '../canvas';
import { patchesOf, type Flaw, type Patch } from './flaws';
import { MOST_BLOCKS } from './thread-stacks';

const MOST_LAST_BLOCKS = 3;
/** In the view's units: the least that a patch must promise to earn a trim, and a thread to earn a change of spool. */
const LEAST_PATCH_GAIN = 20_000;
const LEAST_BLOCK_GAIN = 140_000;
/** Trims for each millimetre of the painting's side: in all, and at least for the finishing. */
const TRIMS_PER_MM = 0.54;
const LEAST_TRIMS_PER_MM = 0.15;
/** A run is kept if it gains this share of what the poorest patch promised. */
const KEPT_SHARE = 0.17;
const FLAWS_PER_CHUNK = 2048;

/** Which thread mends which flaws. The lists by layer share the flaws out, each to the thread that mends it best. */
export interface FinishingPlan {
  /** The layers whose threads are sewn again after all the others, darkest first, so that a glint ends on top. */
  last: number[];
  /** The places that get a run of their own, and what such a run must gain. */
  patches: Patch[];
  leastGain: number;
  /** By layer: the flaws that its runs may go to, and those that its spurs may. */
  forRuns: Flaw[][];
  forSpurs: Flaw[][];
}

/** Whether a layer's thread can be laid over a flaw. */
type Reach = (layer: number, flaw: Flaw) => boolean;

function bestLayer(flaw: Flaw, reaches: Reach): number {
  let best = -1;
  for (let layer = 0, most = 0; layer < flaw.gains.length; layer++) {
    if (flaw.gains[layer] <= most || !reaches(layer, flaw)) continue;
    best = layer;
    most = flaw.gains[layer];
  }
  return best;
}

function* shareOut(flaws: Flaw[], layerCount: number, reaches: Reach): Task<Flaw[][]> {
  const shares: Flaw[][] = Array.from({ length: layerCount }, () => []);
  yield* inChunks(flaws.length, FLAWS_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) shares[bestLayer(flaws[i], reaches)]?.push(flaws[i]);
  });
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

function extraGain(flaws: Flaw[], gained: number[], layer: number): number {
  let extra = 0;
  for (let i = 0; i < flaws.length; i++)
    if (flaws[i].gains[layer] > gained[i]) extra += flaws[i].gains[layer] - gained[i];
  return extra;
}

/** The layers that would add most if they were sewn again last, taken one by one. */
function* chooseLast(flaws: Flaw[], layerCount: number, inOwnBlock: Reach, mostLayers: number): Task<number[]> {
  const chosen: number[] = [];
  let gained = flaws.map((flaw) => flaw.gains[bestLayer(flaw, inOwnBlock)] ?? 0);
  while (chosen.length < mostLayers) {
    yield;
    const extras = Array.from({ length: layerCount }, (_, layer) => extraGain(flaws, gained, layer));
    const layer = extras.indexOf(Math.max(...extras));
    if (extras[layer] < LEAST_BLOCK_GAIN) break;
    chosen.push(layer);
    gained = gained.map((gain, i) => Math.max(gain, flaws[i].gains[layer]));
  }
  return chosen.sort((one, other) => other - one);
}

/** Spends the trims and colour blocks that the underlay and the layers have left. Only details are worth them. */
export function* planFinishing(flaws: Flaw[], underlay: Block, layers: Block[], areaMm2: number): Task<FinishingPlan> {
  const ground = [underlay, ...layers].filter(({ runs }) => runs.length > 0);
  const trims = sumOf(ground.map(({ runs }) => runs.length - 1));
  const sideMm = Math.sqrt(areaMm2);
  const runCount = Math.ceil(Math.max(LEAST_TRIMS_PER_MM * sideMm, TRIMS_PER_MM * sideMm - trims));
  // In its own block a thread covers only the lighter ones.
  const inOwnBlock: Reach = (layer, { shown }) => layer > shown && layers[layer].runs.length > 0;
  const details = flaws.filter(({ isDetail }) => isDetail);
  const worst = yield* richestPatches(yield* shareOut(details, layers.length, () => true), 2 * runCount);
  const worstFlaws = worst.flatMap((patch) => patch.flaws);
  const spareBlocks = Math.min(MOST_LAST_BLOCKS, MOST_BLOCKS - ground.length);
  const last = yield* chooseLast(worstFlaws, layers.length, inOwnBlock, spareBlocks);
  const forRuns = yield* shareOut(
    details,
    layers.length,
    (layer, flaw) => last.includes(layer) || inOwnBlock(layer, flaw),
  );
  const patches = yield* richestPatches(forRuns, runCount + last.length);
  const leastGain = KEPT_SHARE * Math.min(...patches.map(({ gain }) => gain));
  return { last, patches, leastGain, forRuns, forSpurs: yield* shareOut(flaws, layers.length, inOwnBlock) };
}
