import { joinBounds, longestSide, type Bounds } from '../../lib/geometry/bounds';
import { findComponents, type Components } from '../../lib/raster/components';
import type { Mask } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { quantile } from '../../lib/raster/quantile';
import { sumOf } from '../../lib/sum';
import { inChunks, type Task } from '../../lib/tasks/task';
import { Mark } from './mark-codes';
import type { Ink } from './measure-ink';

/** One connected patch that is darker than the paper. */
interface Patch {
  bounds: Bounds;
  areaPx: number;
  /** The sum of its densities, and the greatest. */
  mass: number;
  peak: number;
  /** The length of the sheet's edge that it touches, its pixels near that edge, and those in a colour that no table or shadow has. */
  cutPx: number;
  rimPx: number;
  vividPx: number;
  code: number;
}

/** A mark must somewhere be this many times darker than the faintest ink and the ruling, and this share of the drawing's usual. */
const LEAST_PEAK = { ofFaintest: 1.6, ofRuling: 2, ofUsual: 0.22 };
/** However dark the ruling, a mark this dark is plain. */
const PLAIN_PEAK = 100;
const SCRAP_PEAK = 3.2;
const GRAIN_PX = 4;
/** Shares of the picture's longest side. */
const CUT_SHARE = 0.004;
const RIM_SHARE = 0.09;
const LEAST_RIM_PART = 0.9;
/** A band of table lies along this share of the side, and may reach further in. */
const BAND = { leastCutShare: 0.5, leastRimPart: 0.6 };
const SHORT_RUN_PX = 8;
const VIVID_LEVELS = 50;
const FIGURE = { mostSideShare: 0.15, leastPeakShare: 0.7, mostCover: 0.45, mostCutShare: 0.35 };
/** A mark with this share of the ink, or as long as this share of the longest, is part of the drawing anywhere. */
const BODY_MASS_SHARE = 0.01;
const BODY_LENGTH_SHARE = 0.12;
const BODY_PEAK_SHARE = 0.4;
/** A slighter mark belongs when it is within this share of the drawing's length of the rest. */
const NEAR_SHARE = 0.05;
const GROWTH_ROUNDS = 3;

/** Gives each marked pixel its code: ink, a speck of dirt, or a part of the sheet's surroundings. */
export function* sortMarks(ink: Ink, rulingDepth: number): Task<void> {
  const found = yield* findComponents(yield* markedPixels(ink), { diagonals: true });
  const patches = yield* measurePatches(found, ink);
  const marks = patches.filter(({ code, areaPx }) => code === Mark.Speck && areaPx >= GRAIN_PX);
  const plain = marks.filter(
    ({ peak }) =>
      peak >= Math.max(LEAST_PEAK.ofFaintest * ink.faintest, Math.min(PLAIN_PEAK, LEAST_PEAK.ofRuling * rulingDepth)),
  );
  // A ruled line that only clips a corner of the picture is too short to be found as one.
  for (const mark of plain) if (hugsEdge(mark) && mark.peak < SCRAP_PEAK * rulingDepth) mark.code = Mark.Ruling;
  if (ink.grain > 0) leaveOutSurroundings(plain, Math.max(found.width, found.height));
  yield;
  keepDrawing(plain.filter(({ code }) => code === Mark.Speck));
  const { starts, owners } = found.runs;
  const { rgba } = ink.onWhite;
  yield* inChunks(owners.length, 2048, (start, end) => {
    for (let run = start; run < end; run++) {
      const { code } = patches[owners[run]];
      if (code !== Mark.Nothing) for (let at = 4 * starts[run] + 3; at < 4 * starts[run + 1]; at += 4) rgba[at] = code;
    }
  });
}

function* markedPixels({ density: { width, height, values }, faintest }: Ink): Task<Mask> {
  const marks = new Uint8Array(values.length);
  const words = new Int32Array(values.buffer, 0, values.length >> 2);
  yield* inChunks(Math.ceil(values.length / 4), 8192, (start, end) => {
    for (let word = start; word < end; word++) {
      if (words[word] === 0) continue;
      for (let at = 4 * word; at < 4 * word + 4; at++) if (values[at] > faintest) marks[at] = 1;
    }
  });
  return { width, height, values: marks };
}

function* measurePatches({ components, runs: { starts, owners } }: Components, ink: Ink): Task<Patch[]> {
  const patches = components.map(({ value, bounds, areaPx }): Patch => {
    const code = value ? Mark.Speck : Mark.Nothing;
    return { bounds, areaPx, mass: 0, peak: 0, cutPx: 0, rimPx: 0, vividPx: 0, code };
  });
  yield* inChunks(owners.length, 1024, (start, end) => {
    for (let run = start; run < end; run++) {
      const patch = patches[owners[run]];
      if (patch.code !== Mark.Nothing) addRun(patch, starts[run], starts[run + 1], ink);
    }
  });
  return patches;
}

function addRun(patch: Patch, from: number, to: number, { density, onWhite }: Ink): void {
  const { width, height, rgba } = onWhite;
  const { values } = density;
  let { mass, peak } = patch;
  for (let at = from; at < to; at++) {
    mass += values[at];
    if (values[at] > peak) peak = values[at];
  }
  patch.mass = mass;
  patch.peak = peak;
  const middle = (from + to) >> 1;
  const y = (from / width) | 0;
  const left = from - y * width;
  const right = to - 1 - y * width;
  const sidePx = width > height ? width : height;
  const rimPx = (RIM_SHARE * sidePx + 1) | 0;
  const isMiddleNear = isNearEdge(onWhite, middle - y * width, y, rimPx);
  const isShort = to - from < SHORT_RUN_PX;
  const nearRim = isShort
    ? 3 * +isMiddleNear
    : +isMiddleNear + +isNearEdge(onWhite, left, y, rimPx) + +isNearEdge(onWhite, right, y, rimPx);
  if (nearRim === 0) return;
  patch.rimPx += (nearRim * (to - from)) / 3;
  if (isVivid(rgba[4 * middle], rgba[4 * middle + 1], rgba[4 * middle + 2])) patch.vividPx += to - from;
  const depthPx = Math.ceil(CUT_SHARE * sidePx);
  if (isNearEdge(onWhite, middle - y * width, y, depthPx)) patch.cutPx += (to - from) / depthPx;
  else if (isNearEdge(onWhite, left, y, depthPx) || isNearEdge(onWhite, right, y, depthPx)) patch.cutPx++;
}

function isNearEdge({ width, height, rgba }: Picture, x: number, y: number, px: number): boolean {
  if (x < px || y < px || x + px >= width || y + px >= height) return true;
  const alpha = 4 * (y * width + x) + 3;
  return !(
    rgba[alpha - 4 * px] &&
    rgba[alpha + 4 * px] &&
    rgba[alpha - 4 * px * width] &&
    rgba[alpha + 4 * px * width]
  );
}

function isVivid(red: number, green: number, blue: number): boolean {
  const isBrown = green >= blue && red - green >= (red - blue) / 6 && (red < 200 || red - blue < 2 * VIVID_LEVELS);
  return !isBrown && Math.max(red, green, blue) - Math.min(red, green, blue) > VIVID_LEVELS;
}

function hugsEdge({ areaPx, cutPx, rimPx }: Patch): boolean {
  return cutPx > 0 && rimPx >= LEAST_RIM_PART * areaPx;
}

/** The density that most of the drawing's marks reach. */
function usualPeak(marks: Patch[]): number {
  const heaviest = [...marks].sort((one, other) => other.mass - one.mass).slice(0, 5);
  const peaks = heaviest.filter(({ mass }) => mass > heaviest[0].mass / 10).map(({ peak }) => peak);
  return quantile(peaks, 0.5);
}

/**
 * What is cut by the sheet's edge, stays close to it and has no crayon's colour was not drawn, unless it is a small
 * figure in bold lines.
 */
function leaveOutSurroundings(marks: Patch[], sidePx: number): void {
  const isBand = ({ cutPx, rimPx, areaPx }: Patch): boolean =>
    cutPx > BAND.leastCutShare * sidePx && rimPx > BAND.leastRimPart * areaPx;
  const isAround = (mark: Patch): boolean => (hugsEdge(mark) || isBand(mark)) && mark.vividPx < mark.areaPx / 4;
  if (marks.every(isAround)) return;
  const boldPeak = FIGURE.leastPeakShare * usualPeak(marks.filter((mark) => !isAround(mark)));
  const isFigure = ({ bounds, areaPx, peak, cutPx }: Patch): boolean => {
    const [across, down] = [bounds.maxX - bounds.minX, bounds.maxY - bounds.minY];
    const isCompact = Math.max(across, down) < Math.min(FIGURE.mostSideShare * sidePx, 3 * Math.min(across, down));
    const isOpen = areaPx < FIGURE.mostCover * across * down || cutPx < FIGURE.mostCutShare * Math.max(across, down);
    return isCompact && peak >= boldPeak && isOpen;
  };
  for (const mark of marks) if (isAround(mark) && !isFigure(mark)) mark.code = Mark.Surroundings;
}

/** Keeps the substantial marks, and then the slight ones among and beside them, such as dots and commas. */
function keepDrawing(marks: Patch[]): void {
  const usual = usualPeak(marks);
  const mass = sumOf(marks.map((mark) => mark.mass));
  const longestPx = marks.reduce((most, { bounds }) => Math.max(most, longestSide(bounds)), 0);
  const isSubstantial = (mark: Patch): boolean =>
    mark.mass >= BODY_MASS_SHARE * mass ||
    (longestSide(mark.bounds) >= BODY_LENGTH_SHARE * longestPx && mark.peak >= BODY_PEAK_SHARE * usual);
  const visible = marks.filter(({ peak }) => peak >= LEAST_PEAK.ofUsual * usual);
  let kept = visible.filter(isSubstantial);
  if (kept.length === 0) kept = visible;
  for (let round = 0; round < GROWTH_ROUNDS; round++) {
    const body = joinBounds(kept.map(({ bounds }) => bounds));
    const reach = NEAR_SHARE * longestSide(body);
    const isNear = ({ minX, minY, maxX, maxY }: Bounds): boolean =>
      maxX > body.minX - reach && minX < body.maxX + reach && maxY > body.minY - reach && minY < body.maxY + reach;
    const isInside = ({ minX, minY, maxX, maxY }: Bounds): boolean =>
      maxX > body.minX && minX < body.maxX && maxY > body.minY && minY < body.maxY;
    // Only a plain mark may widen the drawing, or dirt would lead on to more dirt.
    kept = visible.filter(({ bounds, peak }) => (peak >= BODY_PEAK_SHARE * usual ? isNear : isInside)(bounds));
  }
  for (const mark of kept) mark.code = Mark.Ink;
}
