import { inChunks, type Task } from '../tasks/task';
import { greenness } from './blend-table';
import type { Shades } from './shades';

const HUE_BINS = 36;
/** Below this chroma a shade has no hue to speak of. */
const LEAST_CHROMA = 12;
/** A hue is rare if it and the two beside it hold less than this share of the picture. */
const RARE_SHARE = 0.05;
const ACCENT_VIVIDNESS = 1.5;
const MOST_ADDED_CHROMA = 10;
/** A hazel or olive iris is moved this far towards green, which a coat of the same colour must not be. */
const IRIS_GREEN = 4;
const ACCENT_WEIGHT = 6;

function hueBin(a: number, b: number): number {
  return a * a + b * b < LEAST_CHROMA ** 2
    ? -1
    : Math.floor((Math.atan2(b, a) / (2 * Math.PI) + 1) * HUE_BINS) % HUE_BINS;
}

/**
 * Strengthens, in place, the colours of features that the rest of the picture lacks: an iris, lips, a tongue.
 * By area alone they would never earn a thread.
 */
export function* strengthenAccents({ shadeTable, weights }: Shades): Task<void> {
  const bins = new Int8Array(weights.length);
  const hueWeights = new Float32Array(HUE_BINS);
  let total = 0;
  yield* inChunks(weights.length, 4096, (start, end) => {
    for (let shade = start; shade < end; shade++) {
      bins[shade] = hueBin(shadeTable[4 * shade + 1], shadeTable[4 * shade + 2]);
      if (bins[shade] >= 0) hueWeights[bins[shade]] += weights[shade];
      total += weights[shade];
    }
  });
  const rarities = hueWeights.map((weight, bin) => {
    const share = (weight + hueWeights[(bin + 1) % HUE_BINS] + hueWeights[(bin + HUE_BINS - 1) % HUE_BINS]) / total;
    return Math.max(0, Math.min(1, 2 - share / RARE_SHARE));
  });
  yield* inChunks(weights.length, 4096, (start, end) => {
    for (let shade = start, at = 4 * start; shade < end; shade++, at += 4) {
      if (bins[shade] < 0 || shadeTable[at + 3] === 1) continue;
      const [a, b, rarity] = [shadeTable[at + 1], shadeTable[at + 2], rarities[bins[shade]]];
      const gain = 1 + rarity * Math.min(ACCENT_VIVIDNESS - 1, MOST_ADDED_CHROMA / Math.hypot(a, b));
      shadeTable[at + 1] = gain * a - (b > 0 && shadeTable[at] < 60 && greenness(a, b) > -2 ? rarity * IRIS_GREEN : 0);
      shadeTable[at + 2] = gain * b;
      if (shadeTable[at] > 20 && shadeTable[at] < 45) shadeTable[at] += rarity * Math.min(10, 45 - shadeTable[at]);
      weights[shade] *= 1 + rarity * (ACCENT_WEIGHT - 1);
    }
  });
}
