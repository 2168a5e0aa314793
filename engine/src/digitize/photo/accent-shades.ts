import { inChunks, type Task } from '../../lib/tasks/task';
import { greenness } from '../../spools/blends/streak';
import type { Shades } from './shades';

const HUE_BINS = 36;
const LIGHT_FROM = 50;
/** Below this chroma a shade has no hue to speak of. */
const LEAST_CHROMA = 9;
/** Any hue but pink is only the light's tint below this chroma, and so is a dark blue. */
const TINT_CHROMA = 17;
/** A hue is rare if it and the two beside it hold less than this share of the picture. */
const RARE_SHARE = 0.025;
const ACCENT_VIVIDNESS = 1.5;
const MOST_ADDED_CHROMA = 10;
/** A hazel or olive iris is moved this far towards green, which a coat of the same colour must not be. */
const IRIS_GREEN = 4;
/** A dark iris is lifted towards this lightness, clear of its pupil and lids. */
const ACCENT_LIGHTNESS = 45;
const MOST_LIFT = 10;
const BLACKISH_LIGHTNESS = 20;
/** How many times more an accent counts when threads are chosen. */
const ACCENT_WEIGHT = 1;
const FEATURE_ACCENT_WEIGHT = 5;

/** Dark and light shades are counted apart, so that a cream chest does not make a hazel iris common. Greys have no bin. */
function hueBin(lightness: number, a: number, b: number): number {
  if (a * a + b * b < LEAST_CHROMA ** 2) return -1;
  const hue = Math.floor((Math.atan2(b, a) / (2 * Math.PI) + 1) * HUE_BINS) % HUE_BINS;
  return 2 * hue + (lightness > LIGHT_FROM ? 1 : 0);
}

/** `rarity` runs from 0 to 1. Outside the features only pinks and reds count: a rare green there is left-over grass. */
function strengthen({ shadeTable, weights }: Shades, shade: number, rarity: number): void {
  const at = 4 * shade;
  const [lightness, a, b] = [shadeTable[at], shadeTable[at + 1], shadeTable[at + 2]];
  const isFeature = shadeTable[at + 3] > 1;
  const isPink = a >= Math.abs(b);
  const isTint = Math.hypot(a, b) < TINT_CHROMA || (b < 0 && lightness < ACCENT_LIGHTNESS);
  if (lightness < BLACKISH_LIGHTNESS || !(isPink || (isFeature && !isTint))) return;
  const gain = 1 + rarity * Math.min(ACCENT_VIVIDNESS - 1, MOST_ADDED_CHROMA / Math.hypot(a, b));
  const isOlive = b > 0 && lightness < 60 && greenness(a, b) > -2;
  const lift = Math.max(0, Math.min(MOST_LIFT, ACCENT_LIGHTNESS - lightness));
  shadeTable[at] += rarity * lift;
  shadeTable[at + 1] = gain * a - (isOlive ? rarity * IRIS_GREEN : 0);
  shadeTable[at + 2] = gain * b;
  weights[shade] *= 1 + rarity * (isFeature ? FEATURE_ACCENT_WEIGHT : ACCENT_WEIGHT);
}

/**
 * Strengthens, in place, the small colours that the rest of the picture lacks: an iris, lips, a tongue.
 * By area alone they would never earn a thread.
 */
export function* strengthenAccents(shades: Shades): Task<void> {
  const { shadeTable, weights } = shades;
  const bins = new Int8Array(weights.length);
  const hueWeights = new Float32Array(2 * HUE_BINS);
  let total = 0;
  yield* inChunks(weights.length, 4096, (start, end) => {
    for (let shade = start; shade < end; shade++) {
      bins[shade] = hueBin(shadeTable[4 * shade], shadeTable[4 * shade + 1], shadeTable[4 * shade + 2]);
      if (bins[shade] >= 0) hueWeights[bins[shade]] += weights[shade];
      total += weights[shade];
    }
  });
  const rarities = hueWeights.map((weight, bin, all) => {
    const share = (weight + all[(bin + 2) % all.length] + all[(bin + all.length - 2) % all.length]) / total;
    return Math.max(0, Math.min(1, 2 - share / RARE_SHARE));
  });
  yield* inChunks(weights.length, 2048, (start, end) => {
    for (let shade = start; shade < end; shade++)
      if (bins[shade] >= 0) strengthen(shades, shade, rarities[bins[shade]]);
  });
}
