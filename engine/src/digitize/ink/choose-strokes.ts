import { quantile } from '../../lib/raster/quantile';
import { sumOf } from '../../lib/sum';
import type { Task } from '../../lib/tasks/task';
import { Mark } from '../paper/mark-codes';
import type { InkField } from './ink-field';
import { fullStrength, isGrey, toneGapSquared, toneOf, WHITE } from './pen-colour';
import type { PenStroke, Stretch } from './pen-strokes';

export interface ChosenStrokes {
  sewn: PenStroke[];
  /** Marks on bare paper that are too slight to be meant. */
  specks: PenStroke[];
}

/** Strokes that touch. */
interface Whole {
  lengthMm: number;
  areaMm2: number;
  peak: number;
  longest: PenStroke;
}

/** In tone. A line over colouring stands out from it by this, and by more the shorter it is. */
const LINE_OVER_COLOUR = { gap: 15, shortGap: 27, longMm: 7 };
/** Its ground is measured at its palest, and is usually this much stronger. */
const GROUND_GAIN = 1.3;
/** A line with less than this share of its ground's hue is no streak of the same crayon, and counts for more. */
const OTHER_PEN = { chromaShare: 0.6, factor: 1.7 };
/** So does one along the edge of an area that is not dark, and one on pale colouring, whose own streaks are slight. */
const PLAINER = { asOutline: 1.7, onPale: 1.45, leastGroundTone: 0 };
/** A mark by itself is meant when it is this share as dark as the drawing's lines: a dot must be nearly as dark. */
const LEAST_STRENGTH = { dot: 0.55, long: 0.2, longMm: 7 };
/** A dot is about as wide as the pen that made it, and larger than a camera's noise. */
const LEAST_DOT_MM2 = 0.1;
const SURE_DOT_MM2 = 0.6;
const LEAST_DOT_SOURCE_PX = 8;

/** More dots than this around colouring are mostly the crayon's crumbs, so each must be this much plainer. */
const CRUMBS = { count: 12, lengthMm: 2, factor: 1.6 };
/** On a page with more specks than this, a small dot that is further than this from any line is one of them. */
const DIRTY = { count: 60, mostMm2: 1.5, nearMm: 2.5 };
/** A slight mark this near a letter is its dot, comma or accent, and need be only this share as plain. */
const IN_WRITING = { nearMm: 1.5, letterMm: 2.5, factor: 0.6 };
/** Among lines alone, fainter grey than this may be a coloured pen that the camera drained. */
const SURE_GREY_DENSITY = 120;
const STROKES_PER_PAUSE = 200;

const densityOf = ({ seen }: Stretch): number => 255 - Math.min(...seen);

/** Tells lines from a crayon's streaks and from dirt. */
export function* chooseStrokes(strokes: PenStroke[], field: InkField, isColouredIn: boolean): Task<ChosenStrokes> {
  const { density: usualDensity, widthMm } = usualLine(strokes, field);
  const sureGreyDensity = isColouredIn ? usualDensity : Math.max(usualDensity, SURE_GREY_DENSITY);
  const noiseMm2 = LEAST_DOT_SOURCE_PX * (field.sourcePixelPx / field.pxPerMm) ** 2;
  const leastDotMm2 = Math.max(LEAST_DOT_MM2, noiseMm2, Math.min(SURE_DOT_MM2, widthMm ** 2));
  const neededDensity = (lengthMm: number): number => {
    const { dot, long, longMm } = LEAST_STRENGTH;
    return usualDensity * (dot + Math.min(1, lengthMm / longMm) * (long - dot));
  };
  const isPlain = ({ peak, lengthMm, areaMm2 }: Whole, factor: number): boolean =>
    peak >= factor * neededDensity(lengthMm) && areaMm2 >= factor * leastDotMm2;
  const wholes = yield* measureWholes(strokes);
  const dotCount = [...wholes.values()].filter((whole) => whole.lengthMm < CRUMBS.lengthMm && isPlain(whole, 1)).length;
  const crumbFactor = isColouredIn && dotCount > CRUMBS.count ? CRUMBS.factor : 1;
  const isBesideLine = nearnessTo(isColouredIn ? [] : strokes, IN_WRITING.nearMm * field.pxPerMm);
  const isDirty = [...wholes.values()].filter((whole) => whole.areaMm2 < leastDotMm2).length > DIRTY.count;
  const isAmongLines = nearnessTo(isDirty ? strokes : [], DIRTY.nearMm * field.pxPerMm);
  const factorFor = ({ longest, lengthMm, areaMm2 }: Whole): number => {
    if (lengthMm < IN_WRITING.letterMm && isBesideLine(longest)) return IN_WRITING.factor;
    if (isDirty && areaMm2 < DIRTY.mostMm2 && !isAmongLines(longest)) return Infinity;
    return lengthMm < CRUMBS.lengthMm ? crumbFactor : 1;
  };
  const chosen: ChosenStrokes = { sewn: [], specks: [] };
  for (const [index, stroke] of strokes.entries()) {
    if (index % STROKES_PER_PAUSE === 0) yield;
    const { stretches, lengthMm, isFree } = stroke;
    for (const stretch of stretches) {
      if (stretch.ground || !isGrey(stretch.rgb)) continue;
      stretch.certainty = Math.min(1, densityOf(stretch) / sureGreyDensity) ** 3;
      stretch.areaMm2 *= stretch.certainty;
      stretch.doubt += 2 * (1 - stretch.certainty);
    }
    const overColour = stretches.filter(({ ground }) => ground);
    if (2 * overColour.length > stretches.length) {
      if (standsOut(stroke, overColour)) chosen.sewn.push(stroke);
      // A line that runs into its own colour is still a line up to there.
      else if (overColour.length < stretches.length)
        chosen.sewn.push({ ...stroke, isFree: [false, false], stretches: stretches.filter((one) => one.touchesPaper) });
      continue;
    }
    const whole = wholes.get(stroke.group)!;
    const peak = Math.max(...stretches.map(densityOf));
    // A line that joins two others need only be seen, while a dead end must be plain for its length.
    const isSeen = peak >= neededDensity(isFree[0] || isFree[1] ? lengthMm + LEAST_STRENGTH.longMm / 2 : Infinity);
    const isAskedFor = whole.areaMm2 >= noiseMm2 && stroke.pixels.every((at) => field.rgba[4 * at + 3] === Mark.Kept);
    if ((isSeen && isPlain(whole, factorFor(whole))) || isAskedFor) chosen.sewn.push(stroke);
    else if (whole.longest === stroke) chosen.specks.push(stroke);
  }
  return chosen;
}

/** Asks whether a stroke starts within about `cellPx` of one of these that is long enough to be a letter. */
function nearnessTo(strokes: PenStroke[], cellPx: number): (stroke: PenStroke) => boolean {
  const cellOf = ({ xs, ys }: PenStroke, i: number): number => ((ys[i] / cellPx) << 12) + ((xs[i] / cellPx) | 0);
  const taken = new Map<number, number>();
  for (const stroke of strokes) {
    if (stroke.lengthMm < IN_WRITING.letterMm) continue;
    for (let i = 0; i < stroke.xs.length; i += 4) taken.set(cellOf(stroke, i), stroke.group);
  }
  const steps = [-1, 0, 1].flatMap((down) => [-1, 0, 1].map((across) => down * 4096 + across));
  return (stroke) => steps.some((step) => (taken.get(cellOf(stroke, 0) + step) ?? stroke.group) !== stroke.group);
}

function* measureWholes(strokes: PenStroke[]): Task<Map<number, Whole>> {
  const wholes = new Map<number, Whole>();
  for (const [index, stroke] of strokes.entries()) {
    if (index % STROKES_PER_PAUSE === 0) yield;
    const whole = wholes.get(stroke.group) ?? { lengthMm: 0, areaMm2: 0, peak: 0, longest: stroke };
    wholes.set(stroke.group, whole);
    if (stroke.lengthMm > whole.longest.lengthMm) whole.longest = stroke;
    // A tangle of grain has much line in it, and gets nowhere.
    const { xs, ys } = stroke;
    const spanPx = Math.max(...[xs.length >> 1, xs.length - 1].map((i) => Math.hypot(xs[i] - xs[0], ys[i] - ys[0])));
    whole.lengthMm += (stroke.lengthMm * spanPx) / Math.max(xs.length, spanPx) / (stroke.lengthMm < 2 ? 3 : 1);
    whole.areaMm2 += stroke.lengthMm * stroke.usualWidthMm;
    whole.peak = Math.max(whole.peak, ...stroke.stretches.map(densityOf));
  }
  return wholes;
}

/** Judged by the long lines and the colouring, since dirt may outnumber the lines. */
function usualLine(strokes: PenStroke[], { marked, density }: InkField): { density: number; widthMm: number } {
  const [densities, widthsMm, everywhere]: number[][] = [[], [], []];
  for (const { lengthMm, usualWidthMm, stretches } of strokes) {
    for (const stretch of lengthMm >= LEAST_STRENGTH.longMm ? stretches : []) {
      densities.push(densityOf(stretch));
      widthsMm.push(usualWidthMm);
    }
  }
  for (let i = 0; i < marked.length; i += Math.ceil(marked.length / 2000)) everywhere.push(density[marked[i]]);
  const usual = Math.max(quantile(densities, 0.4), 0.75 * quantile(everywhere, 0.5));
  return { density: usual, widthMm: quantile(widthsMm, 0.4) };
}

function standsOut({ lengthMm, usualWidthMm, edgeShare }: PenStroke, stretches: Stretch[]): boolean {
  const { gap, shortGap, longMm } = LINE_OVER_COLOUR;
  const otherPenFactor = 1 + (OTHER_PEN.factor - 1) * Math.min(1, lengthMm / longMm) ** 2;
  const asOutline = 1 + (PLAINER.asOutline - 1) * edgeShare * Math.min(1, lengthMm / longMm);
  const gaps = stretches.map(({ seen, tone, ground: under }) => {
    const [line, ground] = [toneOf(seen), toneOf(fullStrength(under!, WHITE, GROUND_GAIN))];
    const isOtherPen =
      tone[1] * ground[1] + tone[2] * ground[2] < OTHER_PEN.chromaShare * (ground[1] ** 2 + ground[2] ** 2);
    const onPale = 1 + (PLAINER.onPale - 1) * Math.max(0, Math.min(1, (Math.min(...under!) - 110) / 70));
    const factor = Math.max(
      isOtherPen ? otherPenFactor : 1,
      onPale,
      ground[0] > PLAINER.leastGroundTone ? asOutline : 1,
    );
    return line[0] < ground[0] ? factor * Math.sqrt(toneGapSquared(line, ground)) : 0;
  });
  const size = Math.min(1, (lengthMm * Math.max(1, usualWidthMm / 0.5)) / longMm);
  return lengthMm * usualWidthMm > 0.4 && sumOf(gaps) / gaps.length >= shortGap + size * (gap - shortGap);
}
