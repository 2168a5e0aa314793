import { inChunks, type Task } from '../../lib/tasks/task';
import { LISTED_PER_CHUNK, MARGIN_PX, type LabelMap } from '../trace/label-map';
import { DISSOLVED, refill } from '../trace/refill';
import { flagThinPixels, THIN_FLAG } from '../trace/thin-pixels';
import { centreLines } from './centre-lines';
import { boldStretches, evenWidths, findFinePens, matchBoldPens } from './line-widths';
import type { Strokes } from './select-strokes';

/** Lengths as shares of the drawing's. At the usual size, a fine nib becomes a bean stitch and any other a satin. */
const FINE_PEN_SHARE = 0.0105;
const FINE_LINE_SHARE = 0.0068;
const SWELLING_SHARE = 0.14;
const WIDEST_LINE_SHARE = 0.027;
const FINE_NIB_SHARE = 0.0048;
const SPUR_SHARE = 0.018;
const WIDEST_NIB_PX = 2 * MARGIN_PX;

/** Draws the lines of fine pens again along their centres, free of the swellings and whiskers of a sketch. */
export function* redrawLines(strokes: Strokes, crayons: Set<number>, drawingSidePx: number): Task<void> {
  const { labels } = strokes;
  const { values } = labels;
  const finePens = findFinePens(strokes, FINE_PEN_SHARE * drawingSidePx);
  crayons.forEach((pen) => finePens.delete(pen));
  if (finePens.size === 0) return;
  const drawn = { ...labels, values: values.slice() };
  const thin = yield* flagLines(labels, finePens, Math.min(WIDEST_NIB_PX, WIDEST_LINE_SHARE * drawingSidePx));
  const centres = yield* centreLines(labels, thin, SPUR_SHARE * drawingSidePx);
  const lines = yield* evenWidths(drawn, centres);
  matchBoldPens(
    lines.widths,
    centres.map((at) => drawn.values[at]),
    FINE_LINE_SHARE * drawingSidePx,
  );
  yield;
  const isBold = boldStretches(lines, FINE_LINE_SHARE * drawingSidePx, SWELLING_SHARE * drawingSidePx);
  for (const at of centres) values[at] = DISSOLVED;
  yield* refill(labels, thin, { mayBeBare: true });

  const nibs = Array.from({ length: WIDEST_NIB_PX + 1 }, (_, diameterPx) => nibSteps(labels, Math.max(2, diameterPx)));
  yield* inChunks(centres.length, LISTED_PER_CHUNK / 8, (start, end) => {
    for (let i = start; i < end; i++) {
      const diameterPx = isBold[i] ? lines.widths[i] : FINE_NIB_SHARE * drawingSidePx;
      stamp(values, centres[i], nibs[Math.min(WIDEST_NIB_PX, Math.round(diameterPx))], drawn.values[centres[i]]);
    }
  });
}

function* flagLines(labels: LabelMap, pens: Set<number>, widestPx: number): Task<number[]> {
  const { values } = labels;
  const flagged = yield* flagThinPixels(labels, widestPx);
  const thin: number[] = [];
  yield* inChunks(flagged.length, 4 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      if (pens.has(values[flagged[i]] - THIN_FLAG)) thin.push(flagged[i]);
      else values[flagged[i]] -= THIN_FLAG;
    }
  });
  return thin;
}

/** Index steps to the pixels of a round nib. */
function nibSteps({ width }: LabelMap, diameterPx: number): number[] {
  const middle = (diameterPx - 1) / 2;
  const steps: number[] = [];
  for (let y = 0; y < diameterPx; y++) {
    for (let x = 0; x < diameterPx; x++) {
      const isInside = Math.hypot(x - middle, y - middle) <= diameterPx / 2 - 0.1;
      if (isInside) steps.push((y - Math.floor(middle)) * width + x - Math.floor(middle));
    }
  }
  return steps;
}

function stamp(values: Uint8Array, at: number, nib: number[], pen: number): void {
  for (let i = 0; i < nib.length; i++) values[at + nib[i]] = pen;
}
