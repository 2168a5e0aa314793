import { inChunks, type Task } from '../tasks/task';
import type { Shades } from './shades';

const MOST_KEY_COLOURS = 180;
const LIGHTNESS_STEP = 7;
const COLOUR_STEP = 9;
/** Under 1, so that a small patch of its own colour, such as an iris, counts for more than its area. */
const AREA_EXPONENT = 0.7;
const SKIN_WEIGHT = 2.5;

/** The few colours that stand for a picture when its threads are chosen. */
export interface KeyColours {
  /** Laid out like a painting's shades. */
  shadeTable: Float32Array;
  /** They add up to 1. */
  weights: Float32Array;
}

type Group = [sumL: number, sumA: number, sumB: number, weight: number];

/** People notice a wrong complexion sooner than any other wrong colour. */
function isSkin(lightness: number, a: number, b: number): boolean {
  return lightness > 60 && lightness < 90 && a > 5 && a < 28 && b > 0.6 * a && b < Math.min(35, 3 * a);
}

/** Steps widen away from grey, as the eye's do. */
function colourBin(value: number): number {
  return Math.round((Math.sign(value) * Math.log1p(Math.abs(value) / 40) * 50) / COLOUR_STEP) + 16;
}

export function* findKeyColours({ shadeTable, weights }: Shades): Task<KeyColours> {
  const groups = new Map<number, Group>();
  yield* inChunks(weights.length, 1024, (start, end) => {
    for (let shade = start; shade < end; shade++) {
      const weight = weights[shade];
      if (weight === 0) continue;
      const [lightness, a, b] = [shadeTable[4 * shade], shadeTable[4 * shade + 1], shadeTable[4 * shade + 2]];
      const emphasis = Math.min(2, Math.ceil(shadeTable[4 * shade + 3]));
      const bin = emphasis + 16 * ((Math.floor(lightness / LIGHTNESS_STEP) * 32 + colourBin(a)) * 32 + colourBin(b));
      const [sumL, sumA, sumB, sum] = groups.get(bin) ?? [0, 0, 0, 0];
      groups.set(bin, [sumL + weight * lightness, sumA + weight * a, sumB + weight * b, sum + weight]);
    }
  });
  const keys = [...groups]
    .map(([bin, [sumL, sumA, sumB, weight]]) => {
      const lab = [sumL / weight, sumA / weight, sumB / weight] as const;
      return { lab, emphasis: bin % 16, weight: weight ** AREA_EXPONENT * (isSkin(...lab) ? SKIN_WEIGHT : 1) };
    })
    .sort((one, other) => other.weight - one.weight)
    .slice(0, MOST_KEY_COLOURS);
  const total = keys.reduce((sum, { weight }) => sum + weight, 0);
  return {
    shadeTable: Float32Array.from(keys.flatMap(({ lab, emphasis }) => [...lab, emphasis])),
    weights: Float32Array.from(keys, ({ weight }) => weight / total),
  };
}
