import type { Point } from '../../lib/geometry/point';
import { blur } from '../../lib/raster/blur';
import { inBands, type Task } from '../../lib/tasks/task';
import { MARGIN_PX, type Field } from '../eyes/fine-study';
import type { Study } from './study';

/** Edges agree on their way over this distance, which is what makes the lines flow. */
const FLOW_SIGMA_PX = 2.5;
/** A change of hue counts this much beside one of tone. */
const HUE_WEIGHT = 1.1;
/** What turns the curve of tone across a dark line into the slope of an edge that is as plain to see. */
const FINE_LINE_GAIN_PX = 2.2;
const COARSE_LINE_GAIN_PX = 5;
/** A sharp edge is this many times steeper at the fine blur than at the coarse. Shading is as steep at both. */
const SHARP_EDGE_RATIO = 2.5;
const SHADING_SHARE = 0.8;
/** An edge among many, as in a tabby's coat, says less than one alone. This share of their mean is taken off. */
const CROWD_SHARE = 0.6;
const CROWD_SIGMA_PX = 12;

/** Where a pen would go: along steps in colour, and along the middle of dark lines. */
export interface EdgeField {
  /** In tone a pixel. It has one crest for a step and for a line alike. */
  strength: Field;
  /** The unit vector across the edge, of either sign. */
  acrossX: Float32Array;
  acrossY: Float32Array;
  /** How much an edge counts at each pixel, in hundredths. It decides where a line ends, but never steers it. */
  interest: Uint8Array;
}

/** How plain and how telling an edge is at a point. */
export function worthAt({ strength: { width, values }, interest }: EdgeField, { x, y }: Point): number {
  const at = (y | 0) * width + (x | 0);
  return (Math.max(0, values[at]) * interest[at]) / 100;
}

/** The steepest way at each pixel, as a doubled angle, so that the two sides of a line add up. */
function addSlopes({ width, values }: Field, weight: number, [cosines, sines]: Float32Array[], y: number): void {
  for (let i = y * width + 1, end = i + width - 2; i < end; i++) {
    const dx = values[i + 1] - values[i - 1];
    const dy = values[i + width] - values[i - width];
    cosines[i] += weight * (dx * dx - dy * dy);
    sines[i] += weight * 2 * dx * dy;
  }
}

function measureRow({ width, cover, fineTone, coarseTone, fineHues }: Study, edges: EdgeField, y: number): void {
  const { acrossX, acrossY } = edges;
  const [fine, tone, reds, yellows] = [fineTone, coarseTone, ...fineHues].map(({ values }) => values);
  const [covers, strengths] = [cover.values, edges.strength.values];
  const { sqrt } = Math;
  for (let i = y * width + MARGIN_PX, end = i + width - 2 * MARGIN_PX; i < end; i++) {
    if (covers[i] < 0.5) continue;
    const cosine = acrossX[i] / (sqrt(acrossX[i] * acrossX[i] + acrossY[i] * acrossY[i]) + 1e-6);
    const x = (acrossX[i] = sqrt((1 + cosine) / 2));
    const down = (acrossY[i] = acrossY[i] < 0 ? -sqrt((1 - cosine) / 2) : sqrt((1 - cosine) / 2));
    const above = i - width;
    const below = i + width;
    const red = x * (reds[i + 1] - reds[i - 1]) + down * (reds[below] - reds[above]);
    const yellow = x * (yellows[i + 1] - yellows[i - 1]) + down * (yellows[below] - yellows[above]);
    const hue = (HUE_WEIGHT * HUE_WEIGHT * (red * red + yellow * yellow)) / 4;
    const fineEnergy = toneEnergy(fine, i, width, x, down, FINE_LINE_GAIN_PX) + hue;
    const coarseEnergy = toneEnergy(tone, i, width, x, down, COARSE_LINE_GAIN_PX) + hue / SHARP_EDGE_RATIO ** 2;
    // Fur has only the one, and soft shading only the other.
    const sharpness = sqrt(fineEnergy) - SHADING_SHARE * sqrt(coarseEnergy);
    if (sharpness > 0) strengths[i] = sqrt(sharpness * sqrt(coarseEnergy));
  }
}

/** The squared slope across an edge, with the squared curve where that is a dark line's. */
function toneEnergy(tones: Float32Array, i: number, width: number, x: number, y: number, gainPx: number): number {
  const above = i - width;
  const below = i + width;
  const slope = (x * (tones[i + 1] - tones[i - 1]) + y * (tones[below] - tones[above])) / 2;
  const twist = (tones[below + 1] - tones[below - 1] - tones[above + 1] + tones[above - 1]) / 2;
  const curve =
    x * x * (tones[i + 1] + tones[i - 1]) + y * y * (tones[below] + tones[above]) - 2 * tones[i] + x * y * twist;
  return slope * slope + (curve > 0 ? gainPx * gainPx * curve * curve : 0);
}

export function* findEdges(study: Study, interest: Uint8Array): Task<EdgeField> {
  const { width, height, fineTone, coarseTone, fineHues } = study;
  const doubled = [0, 1].map(() => new Float32Array(width * height));
  yield* inBands(4 * width, height - 2, (top, bottom) => {
    for (let y = top + 1; y <= bottom; y++) {
      addSlopes(fineTone, 0.5, doubled, y);
      addSlopes(coarseTone, 1, doubled, y);
      for (const plane of fineHues) addSlopes(plane, 0.5, doubled, y);
    }
  });
  const acrossX = (yield* blur({ width, height, values: doubled[0] }, FLOW_SIGMA_PX)).values;
  const acrossY = (yield* blur({ width, height, values: doubled[1] }, FLOW_SIGMA_PX)).values;
  const edges = { strength: { width, height, values: new Float32Array(width * height) }, acrossX, acrossY, interest };
  yield* inBands(6 * width, height - 2 * MARGIN_PX, (top, bottom) => {
    for (let y = top; y < bottom; y++) measureRow(study, edges, y + MARGIN_PX);
  });
  const crowd = (yield* blur(edges.strength, CROWD_SIGMA_PX)).values;
  const { values } = edges.strength;
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width, end = bottom * width; i < end; i++) values[i] -= CROWD_SHARE * crowd[i];
  });
  return edges;
}
