import { rootOf } from '../../lib/raster/components';
import { inChunks, type Task } from '../../lib/tasks/task';
import { BARE, LISTED_PER_CHUNK, neighbourSteps, type LabelMap } from '../trace/label-map';
import type { Strokes } from './select-strokes';

export interface LineWidths {
  widths: Float32Array;
  /** Pairs of indices into `widths` that are neighbours on a line. */
  links: number[];
}

const MOST_MEASURED_PX = 32;
const SAMPLES = 3000;
/** A pen is fine when this much of the length that it drew is. */
const FINE_LENGTH_SHARE = 0.35;
/** Each round spreads a width about a pixel further along its line. */
const EVENING_ROUNDS = 120;
const NEARLY_BOLD = 0.8;
const PEN_LABELS = 256;

function runLength(values: Uint8Array, at: number, step: number): number {
  let ahead = 1;
  let behind = 1;
  while (ahead < MOST_MEASURED_PX && values[at + ahead * step] === values[at]) ahead++;
  while (behind < MOST_MEASURED_PX && values[at - behind * step] === values[at]) behind++;
  return ahead + behind - 1;
}

/** The width of the stroke through a pixel, at any slant. */
function widthAt({ width, values }: LabelMap, at: number): number {
  return 1 / Math.hypot(1 / runLength(values, at, 1), 1 / runLength(values, at, width));
}

/** The labels of the pens that drew lines no wider than `widestPx`. */
export function findFinePens({ labels, pixels }: Strokes, widestPx: number): Set<number> {
  const lengths = new Map<number, { fine: number; all: number }>();
  for (let i = 0, stride = Math.ceil(pixels.length / SAMPLES); i < pixels.length; i += stride) {
    const pen = labels.values[pixels[i]];
    if (pen === BARE) continue;
    const widthPx = widthAt(labels, pixels[i]);
    const { fine, all } = lengths.get(pen) ?? { fine: 0, all: 0 };
    lengths.set(pen, { fine: fine + (widthPx <= widestPx ? 1 / widthPx : 0), all: all + 1 / widthPx });
  }
  return new Set([...lengths].filter(([, { fine, all }]) => fine >= FINE_LENGTH_SHARE * all).map(([pen]) => pen));
}

/** The stroke's width at each pixel of its centre line, evened out along that line. */
export function* evenWidths(labels: LabelMap, centres: number[]): Task<LineWidths> {
  const widths = new Float32Array(centres.length);
  const indexOf = new Map<number, number>();
  const links: number[] = [];

  const steps = neighbourSteps(labels);
  yield* inChunks(centres.length, LISTED_PER_CHUNK / 4, (start, end) => {
    for (let i = start; i < end; i++) {
      widths[i] = widthAt(labels, centres[i]);
      for (let side = 0; side < 8; side++) {
        const other = indexOf.get(centres[i] + steps[side]);
        if (other !== undefined) links.push(i, other);
      }
      indexOf.set(centres[i], i);
    }
  });
  for (let round = 0; round < EVENING_ROUNDS; round++) {
    shareAlong(links, widths);
    yield;
  }
  return { widths, links };
}

/** Widens, in place, the slightly finer lines of each pen that mostly drew wider than `finePx`, so that it keeps one stitch. */
export function matchBoldPens(widths: Float32Array, pens: number[], finePx: number): void {
  const boldSurplus = new Int32Array(PEN_LABELS);
  for (let i = 0; i < widths.length; i++) boldSurplus[pens[i]] += widths[i] > finePx ? 1 : -1;
  for (let i = 0; i < widths.length; i++) {
    if (boldSurplus[pens[i]] > 0 && widths[i] > NEARLY_BOLD * finePx)
      widths[i] = Math.max(widths[i], finePx / NEARLY_BOLD);
  }
}

/** Which pixels are wider than `finePx`, leaving out the swellings of a fine line that are shorter than `leastPx`. */
export function boldStretches({ widths, links }: LineWidths, finePx: number, leastPx: number): Uint8Array {
  const parents = Int32Array.from(widths.keys());
  const endsFine: number[] = [];
  for (let i = 0; i < links.length; i += 2) {
    const isOneBold = widths[links[i]] > finePx;
    const isOtherBold = widths[links[i + 1]] > finePx;
    if (isOneBold && isOtherBold) parents[rootOf(parents, links[i])] = rootOf(parents, links[i + 1]);
    else if (isOneBold || isOtherBold) endsFine.push(links[isOneBold ? i : i + 1]);
  }
  const lengths = new Int32Array(widths.length);
  parents.forEach((_, i) => lengths[rootOf(parents, i)]++);
  const swellings = new Set(endsFine.map((i) => rootOf(parents, i)).filter((root) => lengths[root] < leastPx));
  return Uint8Array.from(widths, (widthPx, i) => Number(widthPx > finePx && !swellings.has(rootOf(parents, i))));
}

function shareAlong(links: number[], widths: Float32Array): void {
  for (let i = 0; i < links.length; i += 2) {
    widths[links[i]] = widths[links[i + 1]] = (widths[links[i]] + widths[links[i + 1]]) / 2;
  }
}
