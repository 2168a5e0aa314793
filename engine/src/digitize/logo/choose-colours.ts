import { labOfRgb, rgbOfLab, type Lab, type Rgb } from '../../lib/colour/lab';
import type { PictureColour } from '../../lib/colour/picture-colour';
import { sumOf } from '../../lib/sum';
import { mapInTurns, type Task } from '../../lib/tasks/task';
import { BARE } from '../trace/label-map';
import { relabel, standing, type Patch, type Patchwork } from '../trace/patchwork';
import { areBlacks, SAME_BLACK, SAME_FLAT_COLOUR } from './find-inks';
import { joinAlike } from './join-colours';
import { eachSoftSeam, findFades } from './merge-shades';

/** Without a count from the user. Each is a change of thread by hand on most machines. */
const MOST_COLOURS = 10;
/** In CIEDE2000: the gap that earns a thread for a shade of a gradient, and that no small area needs more than. */
const SAME_SHADE = 8.5;
const ALWAYS_DISTINCT = 22;
/** A colour with less area must differ more, the smaller it is. */
const MINOR_FLAT_MM2 = 40;
const MINOR_SHADE_MM2 = 150;
/** A colour with this share of its border soft is a band of a gradient. */
const SHADING_SOFT_SHARE = 0.12;
/** A colour that covers less is not worth a change of thread. */
const LEAST_COLOUR_MM2 = 0.5;
const MOST_TRACE_SHARE = 0.02;
/** A shade that reaches no deeper than this from its soft seams is texture. */
const MOTTLED_DEPTH_MM = 2.5;
const WIDEST_LINE_MM = 1.3;

export interface LogoColour {
  lab: Lab;
  rgb: Rgb;
  isFlat: boolean;
  /** The labels that it meets in a gradient, not at an edge. */
  fadesInto: number[];
}

interface UsedInk extends PictureColour {
  label: number;
  /** From 0 for broad bands to 1 for blotches and flecks. */
  mottling: number;
  /** If it is found only in lines, the labels that they mostly lie against. */
  groundsOfLines?: number[];
}

function surveyInk(own: Patch[], ink: PictureColour, rgbs: Rgb[], pxPerMm: number, totalPx: number): UsedInk {
  const areaPx = sumOf(own.map((patch) => patch.areaPx));
  const lengthsPx = rgbs.map(() => 0);
  for (const { seams } of own) seams.forEach(({ lengthPx }, { label }) => (lengthsPx[label] += lengthPx));
  const borderPx = sumOf(lengthsPx);
  let softPx = 0;
  for (const patch of own) eachSoftSeam(patch, rgbs, (_, lengthPx) => (softPx += lengthPx));
  const isShading = softPx > SHADING_SOFT_SHARE * borderPx;
  const [red, green, blue] = [0, 1, 2].map((channel) =>
    Math.round(sumOf(own.map(({ colours }) => colours[channel])) / areaPx),
  );
  const isFlat = ink.isFlat && !isShading;
  const share = areaPx / totalPx;
  const pureShare = isFlat ? share : 0;
  const isLines = (2 * areaPx) / borderPx < WIDEST_LINE_MM * pxPerMm;
  return {
    label: own[0].label,
    mottling: Math.min(1, ((MOTTLED_DEPTH_MM * pxPerMm * softPx) / areaPx) ** 2),
    lab: isShading && !isLines ? labOfRgb(red, green, blue) : ink.lab,
    share,
    evenShare: share,
    exactShare: pureShare,
    levelShare: pureShare,
    isFlat,
    groundsOfLines: isLines ? [...rgbs.keys()].filter((label) => lengthsPx[label] > borderPx / 4) : undefined,
  };
}

/**
 * Joins the inks that do not earn a thread, now that their areas are known, and numbers the patches anew.
 * `rgbs` are by label.
 */
export function* chooseColours(
  patchwork: Patchwork,
  inks: PictureColour[],
  rgbs: Rgb[],
  count?: number,
): Task<LogoColour[]> {
  const patches = standing(patchwork).filter(({ label }) => label !== BARE);
  const totalPx = sumOf(patches.map(({ areaPx }) => areaPx));
  const totalMm2 = totalPx / patchwork.pxPerMm ** 2;
  const labels = [...new Set(patches.map(({ label }) => label))];
  const used = yield* mapInTurns(labels, (label) =>
    surveyInk(
      patches.filter((patch) => patch.label === label),
      inks[label - 1],
      rgbs,
      patchwork.pxPerMm,
      totalPx,
    ),
  );
  const neededGap = (minor: UsedInk, major: UsedInk): number => {
    const areaMm2 = minor.share * totalMm2;
    if (areaMm2 < LEAST_COLOUR_MM2 && minor.share < MOST_TRACE_SHARE) return Number.MAX_SAFE_INTEGER;
    if (areBlacks(minor, major)) return SAME_BLACK;
    // A lossy file tints thin lines, so their own shade counts only where it sets them off from the other.
    const isTrue = minor.isFlat && (minor.groundsOfLines?.includes(major.label) ?? true);
    const gap = isTrue
      ? SAME_FLAT_COLOUR * Math.max(1, MINOR_FLAT_MM2 / areaMm2) ** 0.4
      : SAME_SHADE * (count ? 0.7 : 1) * (1 + minor.mottling) * Math.max(0.8, (MINOR_SHADE_MM2 / areaMm2) ** 0.2);
    return Math.min(ALWAYS_DISTINCT, gap);
  };
  const { colours, indices } = yield* joinAlike(used, neededGap, count ?? MOST_COLOURS);
  for (const patch of patches) patch.label = 1 + indices[labels.indexOf(patch.label)];
  for (const patch of patches) if (!patch.host) relabel(patchwork, patch, patch.label);
  const chosenRgbs = [rgbs[BARE], ...colours.map(({ lab }) => rgbOfLab(lab))];
  const fades = yield* findFades(patchwork, chosenRgbs);
  return colours.map(({ lab, isFlat }, index) => ({
    lab,
    rgb: chosenRgbs[index + 1],
    isFlat,
    fadesInto: fades[index + 1],
  }));
}
