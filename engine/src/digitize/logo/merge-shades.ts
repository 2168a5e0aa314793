import { labOfRgb, type Rgb } from '../../lib/colour/lab';
import { inChunks, type Task } from '../../lib/tasks/task';
import { rgbGap } from '../picture/pixels';
import { BARE } from '../trace/label-map';
import { meanColour, meanWidthPx, relabel, standing, type Patch, type Patchwork } from '../trace/patchwork';
import { nearestIndex } from './find-inks';

/** In RGB. A seam with a smaller step is no edge. */
const FAINTEST_EDGE = 17;
/** Nor is one whose step is under these shares of the gap between its inks, and of the mean step round the patch. */
const SOFT_SHARE_OF_INKS = 0.55;
const SOFT_SHARE_OF_BORDER = 0.6;
/** A shade is sewn apart from the rest of its shape only from this area, and this depth from its soft seams. */
const LEAST_SHADE_MM2 = 16;
const LEAST_SHADE_DEPTH_MM = 0.9;
/** A merged patch this wide shows its true colour, with the noise averaged out, and takes the ink nearest to that. */
const TRUE_COLOUR_WIDTH_PX = 5;
const FADING_SOFT_SHARE = 0.6;
/** The tiniest go first, so that the flecks of one shade can join up before it is judged. */
const ROUNDS = [0.02, 0.1, 0.3, 0.6, 1, 1];

/** Visits the seams of a patch where the picture has no edge, only a gradient, noise or texture that tipped to another ink. */
export function eachSoftSeam(patch: Patch, inks: Rgb[], visit: (other: Patch, lengthPx: number) => void): void {
  let borderPx = 0;
  let borderSteps = 0;
  patch.seams.forEach(({ lengthPx, steps }) => {
    borderPx += lengthPx;
    borderSteps += steps;
  });
  const weakStep = Math.max(FAINTEST_EDGE, (SOFT_SHARE_OF_BORDER * borderSteps) / borderPx);
  patch.seams.forEach(({ lengthPx, steps }, other) => {
    const step = steps / lengthPx;
    if (step >= weakStep) return;
    if (step < SOFT_SHARE_OF_INKS * Math.max(rgbGap(inks[patch.label], inks[other.label]), FAINTEST_EDGE))
      visit(other, lengthPx);
  });
}

/** Of the inks that a patch was made from, the one that is least far from them all. */
function middleInk({ inkAreasPx, areaPx, label }: Patch, inks: Rgb[]): number {
  if (!inkAreasPx || 2 * (inkAreasPx.get(label) ?? 0) > areaPx) return label;
  let middle = label;
  let least = Infinity;
  inkAreasPx.forEach((_, tried) => {
    let error = 0;
    inkAreasPx.forEach((partPx, other) => (error += partPx * rgbGap(inks[tried], inks[other])));
    if (tried === BARE || error >= least) return;
    middle = tried;
    least = error;
  });
  return middle;
}

function mergeIfShade(patchwork: Patchwork, patch: Patch, inks: Rgb[], strictness: number): void {
  const { pxPerMm } = patchwork;
  const colour = meanColour(patch);
  let host = patch;
  let softPx = 0;
  let best = 0;
  eachSoftSeam(patch, inks, (other, lengthPx) => {
    softPx += lengthPx;
    const gap = FAINTEST_EDGE + rgbGap(colour, meanColour(other));
    const affinity = Math.sqrt(lengthPx) / (gap * gap);
    if (affinity <= best) return;
    host = other;
    best = affinity;
  });
  const isSmall = patch.areaPx < strictness * LEAST_SHADE_MM2 * pxPerMm * pxPerMm;
  if (softPx === 0 || (!isSmall && patch.areaPx / softPx >= strictness * LEAST_SHADE_DEPTH_MM * pxPerMm)) return;
  const whole =
    host.areaPx >= patch.areaPx ? relabel(patchwork, patch, host.label) : relabel(patchwork, host, patch.label);
  if (whole.label === BARE) return;
  const label = middleInk(whole, inks);
  if (label !== whole.label) relabel(patchwork, whole, label);
}

/**
 * Makes one patch of what the eye sees as one shape: a letter that shades from gold to brown, a grainy field. Only the
 * broad bands of a gradient stay apart. `inks` are by label.
 */
export function* mergeShades(patchwork: Patchwork, inks: Rgb[]): Task<void> {
  for (const strictness of ROUNDS) {
    const patches = standing(patchwork);
    yield;
    yield* inChunks(patches.length, 128, (start, end) => {
      for (let i = start; i < end; i++) if (!patches[i].host) mergeIfShade(patchwork, patches[i], inks, strictness);
    });
  }
  const labs = inks.slice(1).map((rgb) => labOfRgb(...rgb));
  const patches = standing(patchwork);
  yield* inChunks(patches.length, 128, (start, end) => {
    for (const patch of patches.slice(start, end)) {
      if (patch.host || patch.label === BARE || !patch.inkAreasPx || meanWidthPx(patch) < TRUE_COLOUR_WIDTH_PX)
        continue;
      const [red, green, blue] = meanColour(patch).map(Math.round);
      relabel(patchwork, patch, 1 + nearestIndex(labOfRgb(red, green, blue), labs));
    }
  });
}

/** By label: the other labels that it mostly meets with no edge at all. */
export function* findFades(patchwork: Patchwork, inks: Rgb[]): Task<number[][]> {
  const surplusPx = inks.map(() => inks.map(() => 0));
  const patches = standing(patchwork);
  yield* inChunks(patches.length, 128, (start, end) => {
    for (const patch of patches.slice(start, end)) {
      const row = surplusPx[patch.label];
      patch.seams.forEach(({ lengthPx }, { label }) => (row[label] -= FADING_SOFT_SHARE * lengthPx));
      patch.seams.forEach(
        ({ lengthPx, steps }, { label }) => (row[label] += steps < FAINTEST_EDGE * lengthPx ? lengthPx : 0),
      );
    }
  });
  const labels = [...inks.keys()];
  return labels.map((one) =>
    labels.filter((other) => one !== BARE && other !== BARE && surplusPx[one][other] + surplusPx[other][one] > 0),
  );
}
