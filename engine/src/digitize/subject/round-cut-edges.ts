import type { Mask } from '../../lib/raster/grid';

/** How far the curve rises at its ends, as a share of the cut's length: a bust's hem. */
const RISE_SHARE = 0.13;
/** But no farther than this share of the picture, so that it stays clear of a face. */
const MOST_RISE_SHARE = 0.12;
/** The model grows unsure at the frame, so a subject this near it, as a share of the picture, is cut by it. */
const TOUCH_SHARE = 0.008;

/** One side of the frame: the pixel at `along` and `depth` is at `first + along * step + depth * inwards`. */
interface Side {
  first: number;
  step: number;
  inwards: number;
  length: number;
  depth: number;
}

/** Positions along a side, from the first up to just past the last. */
type Span = [from: number, to: number];

function spansAt(values: Uint8Array, { first, step, inwards, length }: Side, depth: number): Span[] {
  const spans: Span[] = [];
  const isSubject = (along: number): boolean => values[first + along * step + depth * inwards] !== 0;
  for (let along = 0; along < length; along++) {
    if (!isSubject(along)) continue;
    const from = along;
    while (along < length && isSubject(along)) along++;
    spans.push([from, along]);
  }
  return spans;
}

/** Clears what lies between the frame and half an ellipse that touches it, and ends on the subject's outline. */
function roundCut(values: Uint8Array, side: Side, [from, to]: Span): void {
  const { first, step, inwards, depth } = side;
  const risePx = Math.floor(Math.min(RISE_SHARE * (to - from), MOST_RISE_SHARE * depth));
  const [middle, half] = [(from + to) / 2, (to - from) / 2];
  const [left, right] = spansAt(values, side, risePx).find(([a, b]) => a <= middle && middle < b) ?? [from, to];
  // A leg that widens into the body is rounded alone, without eating into the body.
  const start = Math.max(Math.min(from, left), from - risePx);
  const end = Math.min(Math.max(to, right), to + risePx);
  for (let along = start; along < end; along++) {
    const reach = along < middle ? half + from - start : half + end - to;
    const cutPx = risePx * (1 - Math.sqrt(1 - ((along + 0.5 - middle) / reach) ** 2));
    for (let inset = 0; inset + 0.5 < cutPx; inset++) values[first + along * step + inset * inwards] = 0;
  }
}

/** Where the subject leaves the frame, ends it on a curve and not on a ruler line. Changes the mask in place. */
export function roundCutEdges({ width, height, values }: Mask): void {
  const rows = { step: 1, length: width, depth: height };
  const columns = { step: width, length: height, depth: width };
  const sides: Side[] = [
    { ...rows, first: (height - 1) * width, inwards: -width },
    { ...rows, first: 0, inwards: width },
    { ...columns, first: 0, inwards: 1 },
    { ...columns, first: width - 1, inwards: -1 },
  ];
  for (const side of sides) {
    for (const cut of spansAt(values, side, Math.floor(TOUCH_SHARE * side.depth))) roundCut(values, side, cut);
  }
}
