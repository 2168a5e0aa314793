import { quantile } from '../../lib/raster/quantile';
import { Mark } from '../paper/mark-codes';
import type { InkField } from './ink-field';

/** A place on a line, in pixels, and the way that it runs. */
export interface Bearing {
  x: number;
  y: number;
  heading: number;
}

const STEP_MM = 0.5;
/** Summed over this length, a line that no single pixel shows stands out from the paper's grain. */
const LOOK_MM = 1.3;
const SIDE_MM = 0.45;
const SAMPLES = 7;
const TURNS = [0, -0.2, 0.2, -0.45, 0.45];
/** The share of its depth that a way loses for each radian that it turns. */
const TURN_COST = 0.5;
const LONGEST_MM = 25;
/** A faded line keeps this share of its depth, and this many levels. Bare paper shows as much at this few places. */
const LEAST_DEPTH = { share: 0.22, levels: 4, paperShare: 0.03 };
const PAPER_SAMPLES = 200;

/** How many levels darker the way ahead is than its darker side. No place counts for more than `most`. */
function depthAhead(field: InkField, { x, y }: Bearing, heading: number, most: number): number {
  const { width, rgba, pxPerMm, sourcePixelPx } = field;
  const wayX = Math.cos(heading);
  const wayY = Math.sin(heading);
  const sidePx = Math.max(SIDE_MM * pxPerMm, 2.5 * sourcePixelPx);
  const toSide = 4 * (Math.round(sidePx * wayX) * width - Math.round(sidePx * wayY));
  let left = 0;
  let right = 0;
  for (let i = 1, stepPx = (LOOK_MM * pxPerMm) / SAMPLES; i <= SAMPLES; i++) {
    const at = 4 * (((y + i * stepPx * wayY) | 0) * width + ((x + i * stepPx * wayX) | 0)) + 1;
    const code = rgba[at + 2];
    if (!code || code === Mark.Ruling || code === Mark.Surroundings) continue;
    left += Math.min(most, (rgba[at + toSide + 2] ? rgba[at + toSide] : 255) - rgba[at]);
    right += Math.min(most, (rgba[at - toSide + 2] ? rgba[at - toSide] : 255) - rgba[at]);
  }
  return Math.min(left, right) / SAMPLES;
}

function deepestWay(field: InkField, from: Bearing, most = 255): { depth: number; heading: number } {
  const { heading } = from;
  const best = { depth: 0, heading };
  for (let i = 0; i < TURNS.length; i++) {
    const depth = depthAhead(field, from, heading + TURNS[i], most) * (1 - TURN_COST * Math.abs(TURNS[i]));
    if (depth <= best.depth) continue;
    best.depth = depth;
    best.heading = heading + TURNS[i];
  }
  return best;
}

/** The depth that this page's grain seldom reaches. */
export function grainDepth(field: InkField): number {
  const { width, height, rgba, density } = field;
  const depths: number[] = [];
  for (let i = 0; i < PAPER_SAMPLES; i++) {
    const [x, y] = [Math.floor(((i * 0.6180339887) % 1) * width), Math.floor((i / PAPER_SAMPLES) * height)];
    if (rgba[4 * (y * width + x) + 3] && !density[y * width + x])
      depths.push(deepestWay(field, { x, y, heading: i }).depth);
  }
  return Math.max(LEAST_DEPTH.levels, quantile(depths, 1 - LEAST_DEPTH.paperShare));
}

/** Follows a line on from where it grew too faint to be a mark, until it is lost or `hasArrived`. */
export function followFaded(
  field: InkField,
  end: Bearing,
  leastDepth: number,
  hasArrived: (place: Bearing) => boolean,
): Bearing[] {
  const ownDepth = deepestWay(field, { ...end, heading: end.heading + Math.PI }).depth;
  const needed = Math.max(leastDepth, LEAST_DEPTH.share * ownDepth);
  const stepPx = STEP_MM * field.pxPerMm;
  const way = [end];
  for (let last = end; way.length < LONGEST_MM / STEP_MM && !hasArrived(last);) {
    const { depth, heading } = deepestWay(field, last);
    // A bold mark beyond a clean gap is another letter or a dot.
    if (depth < needed || depthAhead(field, last, heading, 1.25 * needed) < 0.9 * needed) break;
    last = { x: last.x + stepPx * Math.cos(heading), y: last.y + stepPx * Math.sin(heading), heading };
    way.push(last);
  }
  return way;
}
