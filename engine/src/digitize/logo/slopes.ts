import { inBands, inChunks, type Task } from '../../lib/tasks/task';
import { wordGapSquared, type GroundedPicture } from './on-ground';

/** In RGB. A smaller step between neighbours is noise or shading, not an edge. */
const EDGE_STEP = 14;
/** Pixels that agree in these bits differ by less than an edge's step. */
const COARSE_BITS = 0xf8f8f8;
/** A slope ends where it has eased to this share of its steepest step, or turns to another colour by over 60°. */
const SLOPE_END_SHARE = 0.14;
const FLAT_SHARE = 0.04;
const LEAST_COSINE_SQUARED = 0.25;
const MOST_SLOPE_STEPS = 6;
/** A crest falls again on its other side: by this much in RGB, and by this share of its rise. Ringing falls less. */
const LEAST_FALL = 18;
const LEAST_FALL_SHARE = 0.2;
const PIXELS_PER_CHUNK = 1024;

export const Lie = { Even: 0, OnEdge: 1, DarkCrest: 2, LightCrest: 3 } as const;

/**
 * Scaling and compression blur each edge into a slope from one colour to another. A line narrower than the blur is a
 * crest between two slopes, and never reaches its true colour. All but the lists have an entry a pixel.
 */
export interface Slopes {
  lies: Uint8Array;
  /** The offsets to the ends of a pixel's slope: the one nearer to it in colour, and the other. */
  near: Int16Array;
  far: Int16Array;
  /** How much of the far end's colour it holds, in 255ths. */
  farShare: Uint8Array;
  /** The pixels that are not even. */
  edgePixels: number[];
  crestPixels: number[];
  /** For each of `crestPixels`, the mean colour of its two sides as a word. */
  crestSides: number[];
}

function markEdges(words: Int32Array, width: number, { lies, edgePixels }: Slopes, start: number, end: number): void {
  const limit = EDGE_STEP * EDGE_STEP;
  for (let at = start; at < end; at++) {
    const word = words[at];
    const right = words[at + 1];
    const below = words[at + width];
    if (((word ^ right) | (word ^ below)) & COARSE_BITS) {
      if (wordGapSquared(word, right) > limit) lies[at] = lies[at + 1] = 1;
      if (wordGapSquared(word, below) > limit) lies[at] = lies[at + width] = 1;
    }
    if (lies[at]) edgePixels.push(at);
  }
}

/** Walks on from a pixel while the colour keeps moving along the unit vector (red, green, blue). */
function slopeEnd(
  words: Int32Array,
  at: number,
  step: number,
  red: number,
  green: number,
  blue: number,
  steepest: number,
): number {
  let word = words[at];
  for (let count = 0, last = steepest; count < MOST_SLOPE_STEPS; count++) {
    const next = words[at + step];
    const r = (next & 255) - (word & 255);
    const g = ((next >> 8) & 255) - ((word >> 8) & 255);
    const b = ((next >> 16) & 255) - ((word >> 16) & 255);
    const rise = r * red + g * green + b * blue;
    if (rise <= FLAT_SHARE * steepest || rise * rise < LEAST_COSINE_SQUARED * (r * r + g * g + b * b)) break;
    // A slope that steepens again has passed a narrow band of a third colour.
    if (2 * last < steepest && rise > 1.5 * last) break;
    if (rise <= SLOPE_END_SHARE * steepest) return at + step;
    if (rise > steepest) steepest = rise;
    last = rise;
    word = next;
    at += step;
  }
  return at;
}

/** The index step towards the neighbour that differs most, across the edge. */
function steepestStep(words: Int32Array, width: number, at: number): number {
  const word = words[at];
  const left = wordGapSquared(word, words[at - 1]);
  const right = wordGapSquared(word, words[at + 1]);
  const above = wordGapSquared(word, words[at - width]);
  const below = wordGapSquared(word, words[at + width]);
  if (left + right >= above + below) return left > right ? -1 : 1;
  return above > below ? -width : width;
}

function levelOf(word: number, red: number, green: number, blue: number): number {
  return (word & 255) * red + ((word >> 8) & 255) * green + ((word >> 16) & 255) * blue;
}

function followSlope(words: Int32Array, width: number, slopes: Slopes, at: number): void {
  const step = steepestStep(words, width, at);
  const word = words[at];
  const next = words[at + step];
  const steepest = Math.sqrt(wordGapSquared(word, next));
  const red = ((next & 255) - (word & 255)) / steepest;
  const green = (((next >> 8) & 255) - ((word >> 8) & 255)) / steepest;
  const blue = (((next >> 16) & 255) - ((word >> 16) & 255)) / steepest;
  const ahead = slopeEnd(words, at + step, step, red, green, blue, steepest);
  const behind = slopeEnd(words, at, -step, -red, -green, -blue, steepest);
  const level = levelOf(word, red, green, blue);
  const toAhead = levelOf(words[ahead], red, green, blue) - level;
  const toBehind = level - levelOf(words[behind], red, green, blue);
  const isAheadNearer = toAhead < toBehind;
  slopes.near[at] = (isAheadNearer ? ahead : behind) - at;
  slopes.far[at] = (isAheadNearer ? behind : ahead) - at;
  slopes.farShare[at] = (255 * (isAheadNearer ? toAhead : toBehind)) / (toAhead + toBehind);
  if (behind !== at) return;

  // A crest's top may be two pixels wide.
  let beyond = slopeEnd(words, at, -step, red, green, blue, steepest);
  if (Math.abs(beyond - at) <= Math.abs(step) && 4 * wordGapSquared(word, words[at - step]) < steepest * steepest)
    beyond = slopeEnd(words, at - step, -step, red, green, blue, steepest / 2);
  const fall = levelOf(words[beyond], red, green, blue) - level;
  if (fall < LEAST_FALL || fall < LEAST_FALL_SHARE * toAhead) return;
  slopes.lies[at] = red + 2 * green + blue > 0 ? Lie.DarkCrest : Lie.LightCrest;
  slopes.crestPixels.push(at);
  slopes.crestSides.push(((words[ahead] & 0xfefefe) + (words[beyond] & 0xfefefe)) >> 1);
}

/** At a corner, the end of one slope lies on another that runs across it. */
function followOn({ near, edgePixels }: Slopes, start: number, end: number): void {
  for (let i = start; i < end; i++) {
    const at = edgePixels[i];
    const onward = near[at] + near[at + near[at]];
    if (onward > -32768 && onward < 32768) near[at] = onward;
  }
}

/** The picture must have an even margin of at least two pixels. */
export function* findSlopes({ width, height, words }: GroundedPicture): Task<Slopes> {
  const count = words.length;
  const slopes: Slopes = {
    lies: new Uint8Array(count),
    near: new Int16Array(count),
    far: new Int16Array(count),
    farShare: new Uint8Array(count),
    edgePixels: [],
    crestPixels: [],
    crestSides: [],
  };
  const { edgePixels } = slopes;
  yield* inBands(width, height - 1, (top, bottom) => markEdges(words, width, slopes, top * width, bottom * width));
  yield* inChunks(edgePixels.length, PIXELS_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) followSlope(words, width, slopes, edgePixels[i]);
  });
  yield* inChunks(edgePixels.length, 16 * PIXELS_PER_CHUNK, (start, end) => followOn(slopes, start, end));
  return slopes;
}
