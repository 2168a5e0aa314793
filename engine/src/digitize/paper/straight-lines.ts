import { quantile } from '../../lib/raster/quantile';
import type { Task } from '../../lib/tasks/task';

/** A density map as seen along one axis, so that the same code serves level and upright lines. */
export interface View {
  values: Uint8Array;
  length: number;
  breadth: number;
  /** Index steps. */
  along: number;
  across: number;
}

/** A thin line that keeps its heading, by where it crosses each cut through the view. */
export interface StraightLine {
  alongs: number[];
  acrosses: number[];
  /** How much darker than its sides it is at each. */
  depths: number[];
}

const CUTS = 72;
/** A line's sides are this far from its middle. */
export const SIDE_PX = 3;
const MOST_SLOPE = 0.4;
/** Paper is never quite flat: a line may miss its course by this, and by a share of the way since it was last seen. */
const MISS = { px: 1.3, share: 0.012 };
/** A line may hide behind the drawing for this many times the cuts in which it was seen. */
const HIDDEN_PER_SEEN = 2;
const LEAST_CUTS = 5;
const HEADING_CUTS = 12;

export function slopeOf({ alongs, acrosses }: StraightLine, from = 0): number {
  const last = alongs.length - 1;
  return last > from ? (acrosses[last] - acrosses[from]) / (alongs[last] - alongs[from]) : 0;
}

export function depthOf({ depths }: StraightLine): number {
  return quantile(depths, 0.5);
}

/** Follows the thin lines that run along a view, from cut to cut. */
export function* findStraightLines(view: View, leastDepth: number): Task<StraightLine[]> {
  const stepPx = Math.max(3, view.length / CUTS);
  const lines: StraightLine[] = [];
  let open: StraightLine[] = [];
  for (let place = 2; place < view.length - 2; place += stepPx) {
    const along = Math.floor(place);
    const depths = crossingDepths(view, along, leastDepth);
    open = open.filter(({ alongs }) => {
      const mostHidden = alongs.length < LEAST_CUTS ? alongs.length / 3 : HIDDEN_PER_SEEN * alongs.length;
      return along - alongs[alongs.length - 1] <= stepPx * (mostHidden + 1.2);
    });
    // Older lines come first, and so have first claim.
    for (const line of open) extend(line, along, depths);
    for (let across = 0; across < depths.length; across++) {
      if (depths[across] === 0) continue;
      open.push({ alongs: [along], acrosses: [across], depths: [depths[across]] });
      lines.push(open[open.length - 1]);
    }
    yield;
  }
  return lines.filter(({ alongs }) => alongs.length >= LEAST_CUTS);
}

/** Zero but at the middles of the thin lines that a cut meets. */
function crossingDepths({ values, breadth, along: step, across }: View, along: number, least: number): Float32Array {
  const sums = new Int32Array(breadth);
  for (let i = 0, at = along * step; i < breadth; i++, at += across)
    sums[i] = values[at - step] + values[at] + values[at + step];
  const depths = new Float32Array(breadth);
  for (let i = SIDE_PX; i < breadth - SIDE_PX; i++) {
    if (sums[i] < 3 * least || sums[i] <= sums[i - 1] || sums[i] < sums[i + 1]) continue;
    const side = Math.max(sums[i - SIDE_PX], sums[i + SIDE_PX]);
    if (sums[i] - side >= 3 * least && side < 0.6 * sums[i]) depths[i] = (sums[i] - side) / 3;
  }
  return depths;
}

function extend(line: StraightLine, along: number, depths: Float32Array): void {
  const { alongs, acrosses } = line;
  const last = alongs.length - 1;
  const gapPx = along - alongs[last];
  const expected = acrosses[last] + gapPx * slopeOf(line, Math.max(0, last - HEADING_CUTS));
  const slackPx = last === 0 ? MOST_SLOPE * gapPx : MISS.px + MISS.share * gapPx + 1 / last;
  let best = -1;
  for (let across = Math.max(0, Math.ceil(expected - slackPx)); across <= expected + slackPx; across++)
    if (depths[across] > 0 && (best < 0 || Math.abs(across - expected) < Math.abs(best - expected))) best = across;
  if (best < 0) return;
  alongs.push(along);
  acrosses.push(best);
  line.depths.push(depths[best]);
  depths[best] = 0;
}
