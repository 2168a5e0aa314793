import type { Lab } from '../colour/lab';
import { inChunks, type Task } from '../tasks/task';

/**
 * How each thread looks where each shade is wanted: four numbers at `4 * (shade * threadCount + thread)`.
 * The first three are its error as a vector in CIEDE2000-like units, linear in light, so that the errors of threads
 * side by side add up to the error of their blend. The fourth is the cost of seeing it as a streak, in squared units.
 */
export interface BlendTable {
  threadCount: number;
  values: Float32Array;
  /** The shades that it was made from. */
  shadeTable: Float32Array;
}

/** The share of a thread's own squared error that is still seen in a perfect blend. */
const STREAK_LIGHTNESS = 0.03;
const STREAK_DARKER = 0.07;
const FEATURE_FLATNESS = 1.2;
const STREAK_COLOUR = 0.08;
/** A thread further than this from the picture's lightness reads as a stray, whatever lies beside it. */
const STRAY_LIGHTNESS = 22;
const STRAY_COST = 0.3;
/** A thread may be this far off the shade's own hue, in CIELAB units, before it reads as another colour. */
const FOREIGN_HUE = 5;
const LEAST_CHROMA_SHARE = 0.6;
const DULL_COST = 0.08;
const LOUD_COST = 0.2;
const HUE_ROOM_PER_CHROMA = 0.2;
const FOREIGN_COST = 0.3;
const GREEN_ROOM = 3;

const PLAINLY_GREEN = 4;
const GREEN_COST = 5;
/** How much of its squared error is left of a single line once the eye has blurred it. */
const LINE_SHARE = 0.2;
/** Errors that are linear in light overstate a pale line on black, so a line's cost levels off here. */
const DEAREST_LINE = 1200;

function linearOfCurve(curved: number): number {
  return curved > 0.2069 ? curved ** 3 : (curved - 16 / 116) / 7.787;
}

function slopeOfCurve(curved: number): number {
  return curved > 0.2069 ? 1 / (3 * curved * curved) : 7.787;
}

function curvesOf(lightness: number, a: number, b: number): number[] {
  const y = (lightness + 16) / 116;
  return [y + a / 500, y, y - b / 200];
}

/** Above zero for greens, and for the olives that a dark yellow turns into. */
export function greenness(a: number, b: number): number {
  return 0.1 * b - a;
}

function writeShade(
  [lightness, a, b, emphasis]: Float32Array,
  threads: Float32Array,
  values: Float32Array,
  start: number,
): void {
  const curves = curvesOf(lightness, a, b);
  const [x, y, z] = curves.map(linearOfCurve);
  const [slopeX, slopeY, slopeZ] = curves.map(slopeOfCurve);
  const chroma = Math.sqrt(a * a + b * b) + 1e-6;
  const hueA = a / chroma;
  const hueB = b / chroma;
  // As in CIEDE2000, the eye forgives more in a vivid colour, and less red or green in a neutral one.
  const chromaScale = 1 / (1 + 0.045 * chroma);
  const hueScale = 1 / (1 + 0.015 * chroma);
  const redScale = 1 + 0.5 / (1 + (chroma / 25) ** 4);
  const errorScale = Math.sqrt(emphasis);
  const ownGreen = greenness(a, b);
  const greenRoom = GREEN_ROOM + Math.max(0, ownGreen) + 4 * Math.max(0, ownGreen - PLAINLY_GREEN);
  const hueRoom = FOREIGN_HUE + HUE_ROOM_PER_CHROMA * chroma;
  for (let at = 0, to = start; at < threads.length; at += 6, to += 4) {
    const curveY = (threads[at + 4] - y) * slopeY;
    const errorA = 500 * redScale * ((threads[at + 3] - x) * slopeX - curveY);
    const errorB = 200 * (curveY - (threads[at + 5] - z) * slopeZ);
    const along = (errorA * hueA + errorB * hueB) * chromaScale;
    const across = (errorB * hueA - errorA * hueB) * hueScale;
    values[to] = 116 * curveY * errorScale;
    values[to + 1] = (along * hueA - across * hueB) * errorScale;
    values[to + 2] = (along * hueB + across * hueA) * errorScale;

    const lighter = threads[at] - lightness;
    const threadAlong = threads[at + 1] * hueA + threads[at + 2] * hueB;
    const threadAcross = threads[at + 2] * hueA - threads[at + 1] * hueB;
    const colourGap = ((threadAlong - chroma) * chromaScale) ** 2 + (threadAcross * hueScale) ** 2;
    const stray = (lighter < 0 ? -lighter : lighter) - STRAY_LIGHTNESS;
    const duller = LEAST_CHROMA_SHARE * chroma - threadAlong;
    const offHue = threadAcross * threadAcross + (threadAlong < 0 ? threadAlong * threadAlong : 0);
    let streak = (lighter < 0 ? STREAK_DARKER : STREAK_LIGHTNESS) * lighter * lighter + STREAK_COLOUR * colourGap;
    if (duller > 0) streak += DULL_COST * duller * duller;
    const louder = threadAlong - 1.6 * chroma - 14;
    if (louder > 0) streak += LOUD_COST * louder * louder;
    if (stray > 0) streak += STRAY_COST * stray * stray;
    if (offHue > hueRoom * hueRoom) streak += FOREIGN_COST * (Math.sqrt(offHue) - hueRoom) ** 2;
    const green = (threads[at] < 75 ? greenness(threads[at + 1], threads[at + 2]) : 0) - greenRoom;
    if (green > 0) streak += GREEN_COST * Math.min(green * green, 50);
    values[to + 3] = streak * emphasis ** FEATURE_FLATNESS;
  }
}

export function* tabulateBlends(shadeTable: Float32Array, threadLabs: Lab[]): Task<BlendTable> {
  const threadCount = threadLabs.length;
  const threads = Float32Array.from(threadLabs.flatMap((lab) => [...lab, ...curvesOf(...lab).map(linearOfCurve)]));
  const values = new Float32Array(shadeTable.length * threadCount);
  yield* inChunks(shadeTable.length / 4, Math.ceil(4096 / (threadCount + 8)), (start, end) => {
    for (let shade = start; shade < end; shade++) {
      writeShade(shadeTable.subarray(4 * shade, 4 * shade + 4), threads, values, 4 * shade * threadCount);
    }
  });
  return { threadCount, values, shadeTable };
}

/** What it costs to see one step of a lone line of `thread` on `shade`. */
export function lineCost({ values, threadCount, shadeTable }: BlendTable, shade: number, thread: number): number {
  const at = 4 * (shade * threadCount + thread);
  const cost =
    LINE_SHARE * (values[at] * values[at] + values[at + 1] * values[at + 1] + values[at + 2] * values[at + 2]) +
    values[at + 3];
  const emphasis = shadeTable[4 * shade + 3];
  return (emphasis * cost) / (1 + cost / (emphasis * DEAREST_LINE));
}

export function streakCost({ values, threadCount }: BlendTable, shade: number, thread: number): number {
  return values[4 * (shade * threadCount + thread) + 3];
}
