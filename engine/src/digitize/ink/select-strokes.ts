import { quantile } from '../../lib/raster/quantile';
import { inChunks, type Task } from '../../lib/tasks/task';
import { BARE, LISTED_PER_CHUNK, neighbourSteps, type LabelMap } from '../trace/label-map';
import { greyLoss, type Ink } from './measure-ink';

/** The drawn pixels, as a list and as a map that is BARE elsewhere. */
export interface Strokes {
  labels: LabelMap;
  pixels: number[];
}

/** A line ends where it has fallen to this share of its darkest. A lens spreads it further. */
const EDGE_SHARE = { crisp: 0.42, photographed: 0.55 };
/** A stroke must somewhere stand this far above the clutter, as a share of the drawing's boldest ink. */
const BOLD_SHARE = 0.24;
const LEAST_BOLD_LOSS = 20;
/** Grey fainter than this is a smudge or a shadow unless it is a line, with lighter paper on both sides. */
const SMUDGE_DENSITY = 85;
const LINE_REACH_PX = 4;
const STILL_FALLING = 0.85;
const CREST_FOOT = 0.7;
const SAMPLES = 2000;

const [DRAWN, DOUBTFUL] = [1, 2];

/** Keeps the bold pixels and the faint ones that connect to them, so that a fading line stays whole. */
export function* selectStrokes(ink: Ink, isCrisp: boolean): Task<Strokes> {
  const { width, height, density, marked } = ink;
  const labels = { width, height, values: new Uint8Array(width * height) };
  const stride = Math.ceil(marked.length / SAMPLES);
  const sampled = Array.from({ length: marked.length / stride || 0 }, (_, i) => density[marked[i * stride]]);
  const boldLoss = Math.max(LEAST_BOLD_LOSS, BOLD_SHARE * quantile(sampled, 0.95));
  const edgeShare = EDGE_SHARE[isCrisp ? 'crisp' : 'photographed'];
  const pixels: number[] = [];
  yield* inChunks(marked.length, LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const at = marked[i];
      if (!isWithinStroke(ink, at, edgeShare)) continue;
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

function isWithinStroke({ width, density, losses }: Ink, at: number, edgeShare: number): boolean {
  const own = density[at];
  const most = own / edgeShare;
  if (most >= 255) return true;
  const isCrest = isCrestAcross(density, at, 1) || isCrestAcross(density, at, width);
  if (!isCrest && (isFlank(density, at, 1, most) || isFlank(density, at, width, most))) return false;
  if (own >= SMUDGE_DENSITY || 2 * greyLoss(losses, at) < own) return true;
  const paper = 0.6 * own;
  const down = LINE_REACH_PX * width;
  return (
    (density[at + LINE_REACH_PX] < paper && density[at - LINE_REACH_PX] < paper) ||
    (density[at + down] < paper && density[at - down] < paper)
  );
}

/** The middle of a faint line belongs to it even where it meets a bold one. */
function isCrestAcross(density: Uint8Array, at: number, step: number): boolean {
  const own = density[at];
  const foot = CREST_FOOT * own;
  return (
    own >= density[at - step] &&
    own >= density[at + step] &&
    density[at - 2 * step] < foot &&
    density[at + 2 * step] < foot
  );
}

/** Whether the ink falls away past this pixel from something darker than `most`. Pale crayon beside a line does not. */
function isFlank(density: Uint8Array, at: number, step: number, most: number): boolean {
  const ahead = Math.max(density[at + step], density[at + 2 * step], density[at + 3 * step]);
  const behind = Math.max(density[at - step], density[at - 2 * step], density[at - 3 * step]);
  if (ahead > most && behind > most) return true;
  const lighter = ahead > most ? at - 2 * step : at + 2 * step;
  return (ahead > most || behind > most) && density[lighter] < STILL_FALLING * density[at];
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
