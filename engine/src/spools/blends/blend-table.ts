import type { ShadeList } from '../../design/artwork';
import type { Lab } from '../../lib/colour/lab';
import { inChunks, type Task } from '../../lib/tasks/task';
import { isOnSkinLadder, priceStreaks, shadeScales, type StreakThreads } from './streak';

/** How each thread looks where each shade is wanted. */
export interface BlendTable {
  threadCount: number;
  /**
   * Four numbers at `4 * (shade * threadCount + thread)`. The first three are the thread's error as a vector in
   * CIEDE2000-like units, linear in light, so that the errors of threads side by side add up to that of their blend.
   * The fourth is the cost of seeing it as a streak, in those units squared.
   */
  values: Float32Array;
  /** For each shade: the streak cost of its plainest thread, how many times an error counts there, and whether it is skin. */
  leastStreaks: Float32Array;
  emphases: Float32Array;
  isSkin: Uint8Array;
}

/**
 * Avoiding streaks pulls a blend towards grey, so a warm shade that no thread is near is aimed richer by this share: by
 * half of it where its plainest thread streaks this much. Not so a lawn's green or the sky's blue on a pale coat.
 */
const ENRICHING = { share: 0.25, halfAtStreak: 3.5 };
/** How much of its squared error is left of a single line once the eye has blurred it. */
const LINE_SHARE = 0.21;
/** Errors that are linear in light overstate a pale line on black, so a line's cost levels off here. */
const DEAREST_LINE = 1200;
/** In a blend, the lanes on either side make up for about this share of a thread's error. */
const MADE_UP_SHARE = 0.7;

function linearOfCurve(curved: number): number {
  return curved > 0.2069 ? curved ** 3 : (curved - 16 / 116) / 7.787;
}

function slopeOfCurve(curved: number): number {
  return curved > 0.2069 ? 1 / (3 * curved * curved) : 7.787;
}

/** CIELAB's three cube roots, of X, Y and Z. */
function curvesOf(lightness: number, a: number, b: number): number[] {
  const y = (lightness + 16) / 116;
  return [y + a / 500, y, y - b / 200];
}

/** X, Y and Z as shares of white's. Unlike CIELAB, they add up where threads mix. */
export function lightOf(lab: Lab): number[] {
  return curvesOf(lab[0], lab[1], lab[2]).map(linearOfCurve);
}

interface Threads extends StreakThreads {
  /** X, Y and Z for each. */
  light: Float32Array;
}

function writeShade(table: BlendTable, shade: number, lab: Lab, threads: Threads): void {
  const { light, streaks } = threads;
  const { values, leastStreaks } = table;
  const scales = shadeScales(lab);
  priceStreaks(lab, scales, table.isSkin[shade] !== 0, threads);
  let least = Infinity;
  for (let thread = 0; thread < streaks.length; thread++) if (streaks[thread] < least) least = streaks[thread];
  leastStreaks[shade] = least;
  const need = lab[1] > 0 && lab[2] > 0 ? 1 / (1 + (ENRICHING.halfAtStreak / least) ** 2) : 0;
  const richness = 1 + ENRICHING.share * need;
  const curves = curvesOf(lab[0], richness * lab[1], richness * lab[2]);
  const linear = curves.map(linearOfCurve);
  const slopes = curves.map(slopeOfCurve);
  const { chroma, hueA, hueB, redScale } = scales;
  // As in CIEDE2000, the eye forgives more in a vivid colour.
  const [chromaScale, hueScale] = [1 / (1 + 0.05 * chroma), 1 / (1 + 0.01 * chroma)];
  for (let at = 0, to = 4 * shade * table.threadCount; at < light.length; at += 3, to += 4) {
    const curveY = (light[at + 1] - linear[1]) * slopes[1];
    const errorA = 500 * redScale * ((light[at] - linear[0]) * slopes[0] - curveY);
    const errorB = 200 * (curveY - (light[at + 2] - linear[2]) * slopes[2]);
    const along = (errorA * hueA + errorB * hueB) * chromaScale;
    const across = (errorB * hueA - errorA * hueB) * hueScale;
    values[to] = 116 * curveY;
    values[to + 1] = along * hueA - across * hueB;
    values[to + 2] = along * hueB + across * hueA;
    values[to + 3] = streaks[at / 3];
  }
}

export function shadeLab({ shadeTable }: ShadeList, shade: number): Lab {
  return [shadeTable[4 * shade], shadeTable[4 * shade + 1], shadeTable[4 * shade + 2]];
}

export function* tabulateBlends(shades: ShadeList, threadLabs: Lab[]): Task<BlendTable> {
  const { shadeTable, skinShades } = shades;
  const [shadeCount, threadCount] = [shadeTable.length / 4, threadLabs.length];
  const threads = {
    labs: Float32Array.from(threadLabs.flat()),
    light: Float32Array.from(threadLabs.flatMap(lightOf)),
    onSkinLadder: threadLabs.map(isOnSkinLadder),
    streaks: new Float32Array(threadCount),
  };
  const table = {
    threadCount,
    values: new Float32Array(4 * shadeCount * threadCount),
    leastStreaks: new Float32Array(shadeCount),
    emphases: new Float32Array(shadeCount),
    isSkin: new Uint8Array(shadeCount),
  };
  yield* inChunks(shadeCount, Math.ceil(4096 / (threadCount + 8)), (start, end) => {
    for (let shade = start, at = 4 * start; shade < end; shade++, at += 4) {
      table.emphases[shade] = shadeTable[at + 3];
      table.isSkin[shade] = skinShades?.[shade] ?? 0;
      writeShade(table, shade, shadeLab(shades, shade), threads);
    }
  });
  return table;
}

export function streakCost({ values, threadCount }: BlendTable, shade: number, thread: number): number {
  return values[4 * (shade * threadCount + thread) + 3];
}

/** What it costs to see one step of a lone line of `thread` on `shade`. */
export function lineCost({ values, threadCount }: BlendTable, shade: number, thread: number): number {
  const at = 4 * (shade * threadCount + thread);
  const error = values[at] * values[at] + values[at + 1] * values[at + 1] + values[at + 2] * values[at + 2];
  const cost = LINE_SHARE * error + values[at + 3];
  return cost / (1 + cost / DEAREST_LINE);
}

/** What it costs to see one step of `other` on `shade`, where a blend was planned with `thread`. */
export function swapCost({ values, threadCount }: BlendTable, shade: number, thread: number, other: number): number {
  const planned = 4 * (shade * threadCount + thread);
  const at = 4 * (shade * threadCount + other);
  const x = values[at] - MADE_UP_SHARE * values[planned];
  const y = values[at + 1] - MADE_UP_SHARE * values[planned + 1];
  const z = values[at + 2] - MADE_UP_SHARE * values[planned + 2];
  const cost = LINE_SHARE * (x * x + y * y + z * z) + values[at + 3];
  return cost / (1 + cost / DEAREST_LINE);
}
