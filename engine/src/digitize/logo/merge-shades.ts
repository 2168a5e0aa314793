import type { Rgb } from '../../lib/colour/lab';
import { inChunks, type Task } from '../../lib/tasks/task';
import { rgbGap } from '../picture/pixels';
import { BARE } from '../trace/label-map';
import { meanColour, relabel, standing, type Patch, type Patchwork, type Seam } from './patchwork';

/** In RGB. A seam with a smaller step is no edge. */
const FAINTEST_EDGE = 17;
/** Nor is one whose step is under these shares of the gap between its inks, and of the mean step round the patch. */
const SOFT_SHARE_OF_INKS = 0.55;
const SOFT_SHARE_OF_BORDER = 0.6;
/** A shade is sewn apart from the rest of its shape only from this area, and this depth from its soft seams. */
const LEAST_SHADE_MM2 = 16;
const LEAST_SHADE_DEPTH_MM = 0.9;
const FADING_SOFT_SHARE = 0.6;
/** The tiniest go first, so that the flecks of one shade can join up before it is judged. */
const ROUNDS = [0.02, 0.1, 0.3, 0.6, 1, 1];

/** The seams of a patch where the picture has no edge, only a gradient, noise or texture that tipped to another ink. */
export function softSeams(patch: Patch, inks: Rgb[]): [Patch, Seam][] {
  let [lengthPx, steps] = [0, 0];
  patch.seams.forEach((seam) => {
    lengthPx += seam.lengthPx;
    steps += seam.steps;
  });
  const soft: [Patch, Seam][] = [];
  patch.seams.forEach((seam, other) => {
    const step = seam.steps / seam.lengthPx;
    const inkGap = rgbGap(inks[patch.label], inks[other.label]);
    const isWeak = step < FAINTEST_EDGE || step < (SOFT_SHARE_OF_BORDER * steps) / lengthPx;
    if (isWeak && step < SOFT_SHARE_OF_INKS * Math.max(inkGap, FAINTEST_EDGE)) soft.push([other, seam]);
  });
  return soft;
}

/** Of the inks that a patch was made from, the one that is least far from them all. */
function middleInk({ inkAreasPx, label }: Patch, inks: Rgb[]): number {
  let [middle, least] = [label, Infinity];
  inkAreasPx.forEach((_, tried) => {
    const error = inkAreasPx.reduce((sum, areaPx, other) => sum + areaPx * rgbGap(inks[tried], inks[other]), 0);
    if (tried !== BARE && error < least) [middle, least] = [tried, error];
  });
  return middle;
}

function mergeIfShade(patchwork: Patchwork, patch: Patch, inks: Rgb[], strictness: number): void {
  const { pxPerMm } = patchwork;
  const soft = softSeams(patch, inks);
  if (soft.length === 0) return;
  const depthMm = patch.areaPx / soft.reduce((sum, [, { lengthPx }]) => sum + lengthPx, 0) / pxPerMm;
  const isSmall = patch.areaPx < strictness * LEAST_SHADE_MM2 * pxPerMm ** 2;
  if (!isSmall && depthMm >= strictness * LEAST_SHADE_DEPTH_MM) return;
  const colour = meanColour(patch);
  const affinityOf = ([other, { lengthPx }]: [Patch, Seam]): number =>
    Math.sqrt(lengthPx) / (FAINTEST_EDGE + rgbGap(colour, meanColour(other))) ** 2;
  const [host] = soft.reduce((one, other) => (affinityOf(other) > affinityOf(one) ? other : one));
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
    yield* inChunks(patches.length, 128, (start, end) => {
      for (let i = start; i < end; i++) if (!patches[i].host) mergeIfShade(patchwork, patches[i], inks, strictness);
    });
  }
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
