import type { Point } from '../../../lib/geometry/point';
import { inChunks, type Task } from '../../../lib/tasks/task';
import { DOT_MM, MARGIN_DOTS } from './dots';
import type { SewnView } from './sewn-view';
import { MOST_BLOCKS } from './thread-stacks';

/** The view is sampled every half millimetre, so each sample stands for this many dots each way. */
const SAMPLE_DOTS = 4;
/** A squared, weighted error under this is not worth a stitch, and neither is this gain. */
const LEAST_ERROR = 100;
const LEAST_MENDING = 60;
/** Lines, marks and features have at least this emphasis. */
export const DETAIL_EMPHASIS = 1.5;
/** A patch is the flaws in a square of three tiles each way. */
const TILE_DOTS = 2.5 / DOT_MM;

/** A place, in dots, where the sewn painting is far from the photo. */
export interface Flaw extends Point {
  dot: number;
  /** For each layer, what a stitch of it would gain around here. */
  gains: number[];
  /** The layer on top, or -1 for bare cloth. */
  shown: number;
  /** Whether the photo has a feature or a line here, and not just a plain surface. */
  isDetail: boolean;
}

/** Flaws that lie together and that one thread would mend. */
export interface Patch {
  layer: number;
  gain: number;
  flaws: Flaw[];
}

/** A slit of bare cloth is finer than the samples, and can be closed only on the very dot. It is -1 if there is none. */
function bareDotNear(view: SewnView, sample: number): number {
  const { width } = view;
  const { top } = view.stacks;
  for (let row = sample - 2 * width - 2, end = row + SAMPLE_DOTS * width; row < end; row += width) {
    for (let dot = row; dot < row + SAMPLE_DOTS; dot++) if (top[dot] === 0 && view.emphasisAt(dot) > 0) return dot;
  }
  return -1;
}

/** `error` is the dot's, and the last that the view worked out. */
function addFlaw(
  flaws: Flaw[],
  view: SewnView,
  dot: number,
  error: number,
  layerCount: number,
  isDetail: boolean,
): void {
  const hopeful = view.hopefulLayers(dot, error);
  const gains: number[] = [];
  let most = 0;
  for (let layer = 0; layer < layerCount; layer++) {
    const gain = (hopeful & (1 << layer)) === 0 ? 0 : view.gainAt(dot, layer, MOST_BLOCKS);
    if (gain > most) most = gain;
    gains.push(gain > 0 ? gain * SAMPLE_DOTS * SAMPLE_DOTS : 0);
  }
  if (most >= LEAST_MENDING)
    flaws.push({ x: dot % view.width, y: (dot / view.width) | 0, dot, gains, shown: view.layerAt(dot), isDetail });
}

function surveyRow(view: SewnView, y: number, layerCount: number, flaws: Flaw[]): void {
  const { width } = view;
  // Rows are staggered, so that no upright line falls between all the samples.
  for (let x = MARGIN_DOTS + ((y >> 1) & 2); x < width - MARGIN_DOTS; x += SAMPLE_DOTS) {
    const dot = y * width + x;
    const emphasis = view.emphasisAt(dot);
    if (emphasis === 0) continue;
    const error = view.errorAt(dot);
    if (error < LEAST_ERROR) continue;
    addFlaw(flaws, view, dot, error, layerCount, emphasis >= DETAIL_EMPHASIS);
    const bare = view.layerAt(dot) < 0 ? -1 : bareDotNear(view, dot);
    if (bare >= 0) addFlaw(flaws, view, bare, view.errorAt(bare), layerCount, false);
  }
}

export function* findFlaws(view: SewnView, layerCount: number): Task<Flaw[]> {
  const flaws: Flaw[] = [];
  const rowCount = Math.floor((view.height - 2 * MARGIN_DOTS) / SAMPLE_DOTS);
  yield* inChunks(rowCount, Math.ceil(4000 / view.width), (start, end) => {
    for (let row = start; row < end; row++) surveyRow(view, MARGIN_DOTS + row * SAMPLE_DOTS, layerCount, flaws);
  });
  return flaws;
}

/** A tile's key has its row in the high bits and its column in the low. */
const NEAR_TILES = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * 4096 + column));

/** Gathers one layer's flaws into patches, the richest first. */
export function* patchesOf(flaws: Flaw[], layer: number): Task<Patch[]> {
  const tiles = new Map<number, Patch>();
  yield* inChunks(flaws.length, 4096, (start, end) => {
    for (const flaw of flaws.slice(start, end)) {
      const key = ((flaw.y / TILE_DOTS) << 12) + ((flaw.x / TILE_DOTS) | 0);
      const tile = tiles.get(key) ?? { layer, gain: 0, flaws: [] };
      tiles.set(key, tile);
      tile.gain += flaw.gains[layer];
      tile.flaws.push(flaw);
    }
  });
  const patches: Patch[] = [];
  for (const [key] of [...tiles].sort((one, other) => other[1].gain - one[1].gain)) {
    if (!tiles.has(key)) continue;
    const patch: Patch = { layer, gain: 0, flaws: [] };
    for (const offset of NEAR_TILES) {
      const tile = tiles.get(key + offset);
      if (!tile) continue;
      tiles.delete(key + offset);
      patch.gain += tile.gain;
      patch.flaws.push(...tile.flaws);
    }
    if (patches.push(patch) % 64 === 0) yield;
  }
  return patches.sort((one, other) => other.gain - one.gain);
}
