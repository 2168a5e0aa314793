import { quantile } from '../raster/quantile';
import { inChunks, type Task } from '../tasks/task';
import { BARE, LISTED_PER_CHUNK, neighbourSteps, type LabelMap } from '../trace/label-map';
import { greyLoss, type Ink } from './measure-ink';

/** The drawn pixels, as a list and as a map that is BARE elsewhere. */
export interface Strokes {
  labels: LabelMap;
  pixels: number[];
}

/** A line ends where it has fallen to this share of its darkest. */
const EDGE_SHARE = 0.42;
/** A stroke must somewhere stand this far above the clutter, as a share of the drawing's boldest ink. */
const BOLD_SHARE = 0.24;
const LEAST_BOLD_LOSS = 20;
/** Grey fainter than this is a smudge or a shadow unless it is a line, with lighter paper on both sides. */
const SMUDGE_DENSITY = 85;
const LINE_REACH_PX = 4;
const SAMPLES = 2000;

const [DRAWN, DOUBTFUL] = [1, 2];

/** Keeps the bold pixels and the faint ones that connect to them, so that a fading line stays whole. */
export function* selectStrokes(ink: Ink): Task<Strokes> {
  const { width, height, density, marked } = ink;
  const labels = { width, height, values: new Uint8Array(width * height) };
  const stride = Math.ceil(marked.length / SAMPLES);
  const sampled = Array.from({ length: marked.length / stride || 0 }, (_, i) => density[marked[i * stride]]);
  const boldLoss = Math.max(LEAST_BOLD_LOSS, BOLD_SHARE * quantile(sampled, 0.95));
  const pixels: number[] = [];
  yield* inChunks(marked.length, LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const at = marked[i];
      if (!isWithinStroke(ink, at)) continue;
      labels.values[at] = aboveClutter(ink, at) >= boldLoss ? DRAWN : DOUBTFUL;
      if (labels.values[at] === DRAWN) pixels.push(at);
    }
  });
  const bold = pixels.length;
  const steps = neighbourSteps(labels);
  // Most pixels are bold, so it is quicker to start from the doubtful ones that touch them.
  yield* inChunks(marked.length, 2 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++)
      if (labels.values[marked[i]] === DOUBTFUL) joinIfTouching(labels, steps, marked[i], pixels);
  });
  for (let head = bold; head < pixels.length; yield) head = spread(labels.values, steps, pixels, head);
  yield* inChunks(marked.length, 8 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) if (labels.values[marked[i]] === DOUBTFUL) labels.values[marked[i]] = BARE;
  });
  return { labels, pixels };
}

function aboveClutter({ losses, clutter }: Ink, at: number): number {
  return Math.max(losses[3 * at] - clutter[0], losses[3 * at + 1] - clutter[1], losses[3 * at + 2] - clutter[2]);
}

function isWithinStroke({ width, density, losses }: Ink, at: number): boolean {
  const own = density[at];
  const most = own / EDGE_SHARE;
  if (most >= 255) return true;
  for (let reach = 1; reach <= 2; reach++) {
    const down = reach * width;
    if (density[at + reach] > most || density[at - reach] > most) return false;
    if (density[at + down] > most || density[at - down] > most) return false;
  }
  if (own >= SMUDGE_DENSITY || 2 * greyLoss(losses, at) < own) return true;
  const paper = 0.6 * own;
  const down = LINE_REACH_PX * width;
  return (
    (density[at + LINE_REACH_PX] < paper && density[at - LINE_REACH_PX] < paper) ||
    (density[at + down] < paper && density[at - down] < paper)
  );
}

function joinIfTouching({ values }: LabelMap, steps: number[], at: number, pixels: number[]): void {
  for (let side = 0; side < 8; side++) {
    if (values[at + steps[side]] !== DRAWN) continue;
    values[at] = DRAWN;
    pixels.push(at);
    return;
  }
}

function spread(values: Uint8Array, steps: number[], pixels: number[], head: number): number {
  for (const stop = head + LISTED_PER_CHUNK; head < pixels.length && head < stop; head++) {
    for (let side = 0; side < 8; side++) {
      const next = pixels[head] + steps[side];
      if (values[next] !== DOUBTFUL) continue;
      values[next] = DRAWN;
      pixels.push(next);
    }
  }
  return head;
}
