import { labOfRgb, type Rgb } from '../../lib/colour/lab';

/** A colour in a space where distance says how surely two marks are different pens. Hue counts most. */
export type PenTone = [lightness: number, a: number, b: number];

/** A thin or waxy mark lets paper through, which thread does not, so it is deepened towards this loss of light. */
const FULL_LOSS = 212;
/** Ink that is this dark in every channel, or this dull, is stronger than it looks: it shines. */
const SHEEN = { level: 130, hueShare: 0.35 };
/** A camera alone makes an even mark this grainy. */
const CRAYON_GAIN = { most: 1.3, perGraininess: 3, camera: 0.025 };
/** Channels that differ by less than this share of the loss, plus a camera's cast, are pencil or black ink. */
const NEUTRAL_SPREAD = { share: 0.12, levels: 7 };
/** Less pressure makes a pen paler and never darker, so lightness says more among dark colours, down to black. */
const LIGHTNESS = { black: 16, dark: 45, darkWeight: 0.95, paleWeight: 0.58 };
/** Chroma counts for less and less beyond this, since it follows pressure. */
const HALF_CHROMA = 26;
const FULL_CHROMA = 68;
/** A camera gives grey this much chroma. */
const CAST_CHROMA = 4;

export const WHITE: Rgb = [255, 255, 255];

/** The colour of the pen that made `seen` over `ground`, had it covered fully: at most `mostGain` times as strong. */
export function fullStrength(seen: ArrayLike<number>, ground: ArrayLike<number>, mostGain: number): Rgb {
  const losses = [ground[0] - seen[0], ground[1] - seen[1], ground[2] - seen[2]];
  const most = Math.max(...losses);
  const room = ground[losses.indexOf(most)] - (255 - FULL_LOSS);
  const gain = Math.max(1, Math.min(mostGain, room / Math.max(1, most)));
  const rgb = losses.map((loss, channel) => Math.round(Math.max(0, Math.min(255, ground[channel] - gain * loss))));
  return rgb as Rgb;
}

/** The grainier a mark, the more paper shows in it. `graininess` is the share by which its strength varies. */
export function crayonGain(seen: number[], graininess: number): number {
  const { most, perGraininess, camera } = CRAYON_GAIN;
  const [highest, lowest] = [Math.max(...seen), Math.min(...seen)];
  if (highest < SHEEN.level || (!isGrey(seen) && highest - lowest < SHEEN.hueShare * (255 - lowest))) return most;
  return Math.min(most, 1 + perGraininess * Math.max(0, graininess - camera));
}

export function crayonColour(boldest: number[], mean: number[]): Rgb {
  const excess = (255 - Math.min(...boldest)) / (255 - Math.min(...mean)) - 1;
  return fullStrength(boldest, WHITE, crayonGain(boldest, excess / 2));
}

/** The levels between the highest and the lowest channel of the colour that starts at `at`. */
export function hueLevels(rgb: ArrayLike<number>, at = 0): number {
  return Math.max(rgb[at], rgb[at + 1], rgb[at + 2]) - Math.min(rgb[at], rgb[at + 1], rgb[at + 2]);
}

export function isGrey(rgb: ArrayLike<number>): boolean {
  const least = Math.min(rgb[0], rgb[1], rgb[2]);
  return hueLevels(rgb) < NEUTRAL_SPREAD.share * (255 - least) + NEUTRAL_SPREAD.levels;
}

export function greyLike(rgb: Rgb): Rgb {
  const level = Math.round(0.3 * rgb[0] + 0.6 * rgb[1] + 0.1 * rgb[2]);
  return [level, level, level];
}

export function toneOf(rgb: Rgb): PenTone {
  const [lightness, a, b] = labOfRgb(rgb[0], rgb[1], rgb[2]);
  const chroma = Math.sqrt(a * a + b * b);
  const own = Math.max(0, chroma - CAST_CHROMA);
  const scale = (FULL_CHROMA * own) / ((own + HALF_CHROMA) * chroma || 1);
  const overDark = Math.max(lightness, LIGHTNESS.black) - LIGHTNESS.dark;
  return [overDark * (overDark < 0 ? LIGHTNESS.darkWeight : LIGHTNESS.paleWeight), scale * a, scale * b];
}

export function toneGapSquared(one: PenTone, other: PenTone): number {
  const lightness = one[0] - other[0];
  const a = one[1] - other[1];
  const b = one[2] - other[2];
  return lightness * lightness + a * a + b * b;
}
