import type { ToneFamily } from '../../design/choices';
import { labOfRgb } from '../../lib/colour/lab';
import type { Picture } from '../../lib/raster/picture';
import { quantile } from '../../lib/raster/quantile';
import { toneAt } from '../../spools/blends/tone-ladder';
import type { Shades } from './shades';

/** A photo is underexposed if all but its brightest specks are under this lightness, to which they are then lifted. */
const EXPOSURE = { lightness: 80, brightestShare: 0.995, mostGain: 1.6, samples: 4000 };
/** A coat is taken for white if its lit half is at least this light and at most this coloured; fully so by the second. */
const WHITE_COAT = { lightness: [52, 64], chroma: [24, 16] };
/** Where its brightest part ends up, which is about the whitest thread. */
const WHITE_LIGHTNESS = 96;
const MOST_BRIGHTENING = 1.35;
/** A coat is taken for black if its median lightness is under the first of these; fully so by the second. */
const BLACK_COAT = [30, 16];
/** The power to which lightness is raised on a black coat. It spreads the dark shades over more threads. */
const BLACK_GAMMA = 0.72;
/** In tones, lightness is drawn this share of the way towards using every tone equally. */
const EQUALIZING = 0.2;
/** And no picture's range is stretched by more than this, or a plain wall would turn to noise. */
const MOST_STRETCH = 2.2;

/** From 0 at `none` to 1 at `full`. */
function ramp(value: number, [none, full]: number[]): number {
  return Math.max(0, Math.min(1, (value - none) / (full - none)));
}

/** For each whole lightness, the share of the subject that is no lighter. What matters more counts for more. */
function sharesBelow({ shadeTable, areasPx }: Shades): Float32Array {
  const shares = new Float32Array(101);
  for (let shade = 0; shade < areasPx.length; shade++)
    shares[Math.round(shadeTable[4 * shade])] += areasPx[shade] * shadeTable[4 * shade + 3];
  for (let lightness = 1; lightness <= 100; lightness++) shares[lightness] += shares[lightness - 1];
  return shares.map((sum) => sum / shares[100]);
}

function lightnessAt(shares: Float32Array, share: number): number {
  return shares.findIndex((below) => below >= share);
}

/** The mean colour of the shades at least this light. */
function meanAbove({ shadeTable, areasPx }: Shades, lightness: number): number[] {
  const sums = [0, 0, 0];
  let total = 0;
  for (let shade = 0; shade < areasPx.length; shade++) {
    if (shadeTable[4 * shade] < lightness - 0.5) continue;
    for (let axis = 0; axis < 3; axis++) sums[axis] += areasPx[shade] * shadeTable[4 * shade + axis];
    total += areasPx[shade];
  }
  return sums.map((sum) => sum / total);
}

/** The background has its say too, so that a dark coat or complexion in good light is not taken for a dim photo. */
function expose({ shadeTable }: Shades, { rgba }: Picture): void {
  const stride = 4 * Math.ceil(rgba.length / 4 / EXPOSURE.samples);
  const levels: number[] = [];
  for (let at = 0; at < rgba.length; at += stride) levels.push(Math.max(rgba[at], rgba[at + 1], rgba[at + 2]));
  const brightest = Math.round(quantile(levels, EXPOSURE.brightestShare));
  // More light multiplies a, b and lightness from -16 alike, except that black stays black.
  const gain = Math.min(
    EXPOSURE.mostGain,
    (EXPOSURE.lightness + 16) / (labOfRgb(brightest, brightest, brightest)[0] + 16),
  );
  for (let at = 0; gain > 1 && at < shadeTable.length; at += 4) {
    shadeTable[at] = Math.min(100, gain * shadeTable[at] + (gain - 1) * Math.min(16, shadeTable[at]));
    shadeTable[at + 1] *= gain;
    shadeTable[at + 2] *= gain;
  }
}

/**
 * Corrects the light, in place, as a person would before digitizing. A dim photo is brightened. Then a white coat loses
 * the room's tint, and a black one has its shadows opened.
 */
export function flatter(shades: Shades, photo: Picture): void {
  const { shadeTable, skinShades } = shades;
  expose(shades, photo);
  const shares = sharesBelow(shades);
  const [litLightness, castA, castB] = meanAbove(shades, lightnessAt(shares, 0.6));
  const isPerson = skinShades.includes(1);
  const whiteness = isPerson
    ? 0
    : ramp(litLightness, WHITE_COAT.lightness) * ramp(Math.hypot(castA, castB), WHITE_COAT.chroma);
  const blackness = isPerson ? 0 : ramp(lightnessAt(shares, 0.5), BLACK_COAT);
  const brightening = Math.max(1, Math.min(MOST_BRIGHTENING, WHITE_LIGHTNESS / lightnessAt(shares, 0.9)));
  const gain = 1 + whiteness * (brightening - 1);
  const gamma = 1 + blackness * (BLACK_GAMMA - 1);
  const black = (blackness * lightnessAt(shares, 0.01)) / 2;
  for (let at = 0; at < shadeTable.length; at += 4) {
    const lightness = shadeTable[at];
    const tinted = whiteness * Math.min(1, lightness / (litLightness + 1));
    shadeTable[at] = Math.min(100, 100 * gain * (Math.max(0, lightness - black) / (100 - black)) ** gamma);
    shadeTable[at + 1] -= tinted * castA;
    shadeTable[at + 2] -= tinted * castB;
  }
}

/** Turns every shade, in place, into a tone of one family, over the whole range from black to white. */
export function toTones(shades: Shades, family: ToneFamily): void {
  const { shadeTable, skinShades } = shades;
  const shares = sharesBelow(shades);
  const [darkest, lightest] = [lightnessAt(shares, 0.01), lightnessAt(shares, 0.99)];
  const range = Math.max(lightest - darkest, 100 / MOST_STRETCH);
  const black = (darkest * (100 - range)) / Math.max(1, 100 - (lightest - darkest));
  const equalizing = (EQUALIZING * (lightest - darkest)) / range;
  for (let at = 0; at < shadeTable.length; at += 4) {
    const stretched = ramp(shadeTable[at], [black, black + range]);
    const equalized = shares[Math.round(shadeTable[at])];
    shadeTable.set(toneAt(family, 100 * (stretched + equalizing * (equalized - stretched))), at);
  }
  skinShades.fill(0);
}
