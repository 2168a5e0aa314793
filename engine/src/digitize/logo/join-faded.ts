import type { Rgb } from '../../lib/colour/lab';
import { inChunks, type Task } from '../../lib/tasks/task';
import { rgbGap } from '../picture/pixels';
import { borderPx, meanColour, meanWidthPx, relabel, standing, type Patch, type Patchwork } from '../trace/patchwork';
import { inkOfCrest, mixingSpace } from './unmix';

/** Any wider, and a patch shows its true colour. */
const WIDEST_FADED_PX = 2.4;
const FADED = { leastCover: 0.27, mostMiss: 26 };
/** With this share of its border on the stronger patch it runs beside it, and does not continue it. */
const BESIDE_SHARE = 0.33;

function joinIfFaded(patchwork: Patchwork, patch: Patch, inks: Rgb[], mixing: Rgb[], widestPx: number): void {
  if (patch.host || patch.seams.size < 2 || meanWidthPx(patch) > widestPx) return;
  const lengthsPx = inks.map(() => 0);
  const areasPx = inks.map(() => 0);
  patch.seams.forEach(({ lengthPx }, { label, areaPx }) => {
    lengthsPx[label] += lengthPx;
    areasPx[label] += areaPx;
  });
  const ground = lengthsPx.indexOf(Math.max(...lengthsPx));
  const colour = meanColour(patch);
  const others = mixing.map((ink, label) => (label !== ground && areasPx[label] >= patch.areaPx ? ink : undefined));
  const label = inkOfCrest(mixingSpace(colour), mixing[ground], others, FADED);
  if (label < 0) return;
  const own = inks[patch.label];
  const isRim = lengthsPx[label] > BESIDE_SHARE * borderPx(patch);
  relabel(patchwork, patch, isRim && rgbGap(own, inks[ground]) < rgbGap(own, inks[label]) ? ground : label);
}

/**
 * A thin patch whose colour is a mix of its ground's and a neighbour's is no colour of its own: it is where that
 * neighbour's stroke grows thin, or its blurred rim. `inks` are by label.
 */
export function* joinFaded(patchwork: Patchwork, inks: Rgb[], sourcePixelPx: number): Task<void> {
  const mixing = inks.map(mixingSpace);
  const patches = standing(patchwork);
  yield* inChunks(patches.length, 64, (start, end) => {
    for (let i = start; i < end; i++)
      joinIfFaded(patchwork, patches[i], inks, mixing, WIDEST_FADED_PX * Math.sqrt(sourcePixelPx));
  });
}
