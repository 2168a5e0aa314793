import { inBands, inChunks, type Task } from '../../lib/tasks/task';
import { wordGapSquared } from '../picture/pixels';
import type { GroundedPicture } from './on-ground';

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
  edgePixels: Int32Array;
  crestPixels: number[];
  /** For each of `crestPixels`, the mean colour of its two sides as a word. */
  crestSides: number[];
}

/** For each pixel, the squared step in RGB to its right and lower neighbour, in quarters. Tiny steps count as none. */
interface Steps {
  right: Uint16Array;
  down: Uint16Array;
}

function markEdges(words: Int32Array, width: number, lies: Uint8Array, steps: Steps, start: number, end: number): void {
  const limit = EDGE_STEP * EDGE_STEP;
  const coarseBits = COARSE_BITS;
  const { right, down } = steps;
  for (let at = start, next = words[start]; at < end; at++) {
    const word = next;
    const below = words[at + width];
    next = words[at + 1];
    if (word === next && word === below) continue;
    if ((word ^ next) & coarseBits) {
      const gap = wordGapSquared(word, next);
      right[at] = gap >> 2;
      if (gap > limit) lies[at] = lies[at + 1] = 1;
    }
    if ((word ^ below) & coarseBits) {
      const gap = wordGapSquared(word, below);
      down[at] = gap >> 2;
      if (gap > limit) lies[at] = lies[at + width] = 1;
    }
  }
}

/** Looks at four pixels at a time, since most are even. */
function listEdges(lies: Uint8Array, listed: Int32Array, count: number, start: number, end: number): number {
  const fours = new Int32Array(lies.buffer);
  for (let four = start >> 2, last = end >> 2; four < last; four++) {
    for (let marks = fours[four], at = 4 * four; marks !== 0; marks >>= 8, at++) if (marks & 1) listed[count++] = at;
  }
  return count;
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
    if (next === word) break;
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

function levelOf(word: number, red: number, green: number, blue: number): number {
  return (word & 255) * red + ((word >> 8) & 255) * green + ((word >> 16) & 255) * blue;
}

function followSlope(words: Int32Array, width: number, slopes: Slopes, { right, down }: Steps, at: number): void {
  // The step leads across the edge, to the neighbour that differs most.
  const toLeft = right[at - 1];
  const toRight = right[at];
  const toAbove = down[at - width];
  const toBelow = down[at];
  const step = toLeft + toRight >= toAbove + toBelow ? (toLeft > toRight ? -1 : 1) : toAbove > toBelow ? -width : width;
  const word = words[at];
  const back = words[at - step];
  if (back === word && words[at - 2 * step] === word) return;
  const next = words[at + step];
  let red = (next & 255) - (word & 255);
  let green = ((next >> 8) & 255) - ((word >> 8) & 255);
  let blue = ((next >> 16) & 255) - ((word >> 16) & 255);
  const steepest = Math.sqrt(red * red + green * green + blue * blue);
  red /= steepest;
  green /= steepest;
  blue /= steepest;
  const behind = slopeEnd(words, at, -step, -red, -green, -blue, steepest);
  const level = levelOf(word, red, green, blue);
  let beyond = at;
  let fall = 0;
  if (behind === at) {
    // A crest's top may be two pixels wide.
    beyond = slopeEnd(words, at, -step, red, green, blue, steepest);
    if ((beyond === at || beyond === at - step) && 4 * wordGapSquared(word, back) < steepest * steepest)
      beyond = slopeEnd(words, at - step, -step, red, green, blue, steepest / 2);
    fall = levelOf(words[beyond], red, green, blue) - level;
    if (fall < LEAST_FALL) return;
  }
  const ahead = slopeEnd(words, at + step, step, red, green, blue, steepest);
  const toAhead = levelOf(words[ahead], red, green, blue) - level;
  const toBehind = level - levelOf(words[behind], red, green, blue);
  const isAheadNearer = toAhead < toBehind;
  slopes.near[at] = (isAheadNearer ? ahead : behind) - at;
  slopes.far[at] = (isAheadNearer ? behind : ahead) - at;
  slopes.farShare[at] = (255 * (isAheadNearer ? toAhead : toBehind)) / (toAhead + toBehind);
  if (behind !== at || fall < LEAST_FALL_SHARE * toAhead) return;
  slopes.lies[at] = red + 2 * green + blue > 0 ? Lie.DarkCrest : Lie.LightCrest;
  slopes.crestPixels.push(at);
  slopes.crestSides.push(((words[ahead] & 0xfefefe) + (words[beyond] & 0xfefefe)) >> 1);
}

/** At a corner, the end of one slope lies on another that runs across it. */
function followOn({ near, edgePixels }: Slopes, start: number, end: number): void {
  for (let i = start; i < end; i++) {
    const at = edgePixels[i];
    const offset = near[at];
    if (offset === 0) continue;
    const onward = offset + near[at + offset];
    if (onward > -32768 && onward < 32768) near[at] = onward;
  }
}

/** The picture must have an even margin of at least two pixels, and a width that is a multiple of four. */
export function* findSlopes({ width, height, words }: GroundedPicture): Task<Slopes> {
  const count = words.length;
  const lies = new Uint8Array(count);
  const steps = { right: new Uint16Array(count), down: new Uint16Array(count) };
  const listed = new Int32Array(count);
  let edgeCount = 0;
  yield* inBands(width, height - 1, (top, bottom) => {
    markEdges(words, width, lies, steps, top * width, bottom * width);
    edgeCount = listEdges(lies, listed, edgeCount, top * width, bottom * width);
  });
  const edgePixels = listed.slice(0, edgeCount);
  const slopes: Slopes = {
    lies,
    near: new Int16Array(count),
    far: new Int16Array(count),
    farShare: new Uint8Array(count),
    edgePixels,
    crestPixels: [],
    crestSides: [],
  };
  yield* inChunks(edgeCount, PIXELS_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) followSlope(words, width, slopes, steps, edgePixels[i]);
  });
  yield* inChunks(edgePixels.length, 16 * PIXELS_PER_CHUNK, (start, end) => followOn(slopes, start, end));
  return slopes;
}
