import { inChunks, type Task } from '../../lib/tasks/task';
import type { Detail } from './detail';
import { BARE, type LabelMap } from './label-map';
import { bestNeighbour, findPatches, paintPatches, relabel, standing, type Patch } from './patchwork';

/** The least area to sew, for a pupil that stands out fully and for a patch that barely does. */
const LEAST_BOLD_MM2 = 0.7;
const LEAST_FAINT_MM2 = 12;
const BOLD_CONTRAST = 50;
const LEAST_ISLAND_SOURCE_PIXELS = 3;
const LEAST_HOLE_MM2 = 0.5;

/** The tiniest go first, so that the flecks of one patch can join up before it is judged. */
const ROUNDS = [0.3, 0.6, 1];

/** Where everything is tiny, nothing is a speck. `patches` are smallest first. */
function leastIslandAreaPx(patches: Patch[], detail: Detail): number {
  const largestPx = patches.reduce((most, { label, areaPx }) => (label === BARE ? most : areaPx), 0);
  const leastPx = detail.leastIslandMm2 * detail.pxPerMm ** 2;
  return Math.min(largestPx / 2, Math.max(leastPx, LEAST_ISLAND_SOURCE_PIXELS * detail.sourcePixelPx ** 2));
}

function leastInlayMm2(contrast: number): number {
  return Math.min(LEAST_FAINT_MM2, LEAST_BOLD_MM2 * Math.max(1, BOLD_CONTRAST / contrast) ** 1.5);
}

/**
 * Gives each patch of a drawing that is too small for its contrast to a neighbour, smallest first. `strictness`
 * multiplies the limits for patches within the design.
 */
export function* removeSpecks(labels: LabelMap, detail: Detail, strictness = 1): Task<void> {
  const patchwork = yield* findPatches(labels, detail.pxPerMm);
  const pxPerMm2 = detail.pxPerMm ** 2;
  const patches = standing(patchwork);
  const leastIslandPx = leastIslandAreaPx(patches, detail);
  const small = patches.filter(({ areaPx }) => areaPx < Math.max(leastIslandPx, LEAST_FAINT_MM2 * pxPerMm2));
  const removeIfSpeck = (patch: Patch, round: number): void => {
    const contrasts = detail.contrasts[patch.label];
    // Bare cloth is the last resort.
    const { label } = bestNeighbour(patch, ({ lengthPx }, other) =>
      other.label === BARE ? 0 : lengthPx / (contrasts[other.label] + 1) ** 2,
    );
    const leastMm2 = patch.label === BARE ? LEAST_HOLE_MM2 : round * strictness * leastInlayMm2(contrasts[label]);
    if (patch.areaPx < (label === BARE ? leastIslandPx : leastMm2 * pxPerMm2)) relabel(patchwork, patch, label);
  };
  for (const round of ROUNDS) {
    yield* inChunks(small.length, 256, (start, end) => {
      for (let i = start; i < end; i++) if (!small[i].host) removeIfSpeck(small[i], round);
    });
  }
  yield* paintPatches(patchwork, labels, BARE);
}
