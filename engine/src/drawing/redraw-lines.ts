import { inChunks, type Task } from '../tasks/task';
import { BARE, LISTED_PER_CHUNK, MARGIN_PX, type LabelMap } from '../trace/label-map';
import { DISSOLVED, refill } from '../trace/refill';
import { flagThinPixels, THIN_FLAG } from '../trace/thin-pixels';
import { centreLines } from './centre-lines';
import type { Strokes } from './select-strokes';

/** Lengths as shares of the drawing's. At the usual size a fine line becomes a bean stitch. */
const FINE_PEN_SHARE = 0.0095;
const WIDEST_LINE_SHARE = 0.015;
const REDRAWN_SHARE = 0.0058;
const SPUR_SHARE = 0.012;
/** A pen is fine when this much of the length that it drew is. */
const FINE_LENGTH_SHARE = 0.35;
const SAMPLES = 3000;
const MOST_MEASURED_PX = 32;

/** Draws the lines of fine pens again at one even width, free of the swellings and whiskers that a camera adds. */
export function* redrawLines(strokes: Strokes, crayons: Set<number>, drawingSidePx: number): Task<void> {
  const { labels } = strokes;
  const { values } = labels;
  const finePens = findFinePens(strokes, FINE_PEN_SHARE * drawingSidePx);
  crayons.forEach((pen) => finePens.delete(pen));
  if (finePens.size === 0) return;
  const flagged = yield* flagThinPixels(labels, WIDEST_LINE_SHARE * drawingSidePx);
  const thin: number[] = [];
  yield* inChunks(flagged.length, 4 * LISTED_PER_CHUNK, (start, end) => {
    for (const at of flagged.slice(start, end)) {
      if (finePens.has(values[at] - THIN_FLAG)) thin.push(at);
      else values[at] -= THIN_FLAG;
    }
  });
  const centres = yield* centreLines(labels, thin, SPUR_SHARE * drawingSidePx);
  const pens = centres.map((at) => values[at] - THIN_FLAG);
  for (const at of centres) values[at] = DISSOLVED;
  yield* refill(labels, thin, { mayBeBare: true });
  const nib = nibSteps(labels, Math.min(MARGIN_PX, Math.max(2, Math.round(REDRAWN_SHARE * drawingSidePx))));
  yield* inChunks(centres.length, LISTED_PER_CHUNK / 4, (start, end) => {
    for (let i = start; i < end; i++) for (let n = 0; n < nib.length; n++) values[centres[i] + nib[n]] = pens[i];
  });
}

function findFinePens({ labels: { width, values }, pixels }: Strokes, widestPx: number): Set<number> {
  const widthAlong = (at: number, step: number): number => {
    let [ahead, behind] = [1, 1];
    while (ahead < MOST_MEASURED_PX && values[at + ahead * step] === values[at]) ahead++;
    while (behind < MOST_MEASURED_PX && values[at - behind * step] === values[at]) behind++;
    return ahead + behind - 1;
  };
  const lengths = new Map<number, { fine: number; all: number }>();
  for (let i = 0, stride = Math.ceil(pixels.length / SAMPLES); i < pixels.length; i += stride) {
    const at = pixels[i];
    if (values[at] === BARE) continue;
    const widthPx = 1 / Math.hypot(1 / widthAlong(at, 1), 1 / widthAlong(at, width));
    const { fine, all } = lengths.get(values[at]) ?? { fine: 0, all: 0 };
    lengths.set(values[at], { fine: fine + (widthPx <= widestPx ? 1 / widthPx : 0), all: all + 1 / widthPx });
  }
  return new Set([...lengths].filter(([, { fine, all }]) => fine >= FINE_LENGTH_SHARE * all).map(([pen]) => pen));
}

/** Index steps to the pixels of a round nib. */
function nibSteps({ width }: LabelMap, diameterPx: number): number[] {
  const middle = (diameterPx - 1) / 2;
  const steps: number[] = [];
  for (let y = 0; y < diameterPx; y++) {
    for (let x = 0; x < diameterPx; x++) {
      if (Math.hypot(x - middle, y - middle) <= diameterPx / 2 - 0.1)
        steps.push((y - Math.floor(middle)) * width + x - Math.floor(middle));
    }
  }
  return steps;
}
