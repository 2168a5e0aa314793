import { differenceCiede2000, modeLab65, useMode as registerMode } from 'culori/fn';
import type { Lab } from './lab';

registerMode(modeLab65);
const ciede2000 = differenceCiede2000();

/** CIEDE2000: about 2 is just visible and 10 is plainly another shade. Too slow for a pixel loop. */
export function colourDifference(one: Lab, other: Lab): number {
  return ciede2000(
    { mode: 'lab65', l: one[0], a: one[1], b: one[2] },
    { mode: 'lab65', l: other[0], a: other[1], b: other[2] },
  );
}

export function chroma(lab: Lab): number {
  return Math.sqrt(lab[1] * lab[1] + lab[2] * lab[2]);
}

/** The square of a difference much like CIEDE2000 (it is CIE94, made symmetric), at a fraction of the cost. */
export function quickDifferenceSquared(one: Lab, other: Lab): number {
  const oneChroma = Math.sqrt(one[1] * one[1] + one[2] * one[2]);
  const otherChroma = Math.sqrt(other[1] * other[1] + other[2] * other[2]);
  const lightness = one[0] - other[0];
  const a = one[1] - other[1];
  const b = one[2] - other[2];
  const chromaSquared = (oneChroma - otherChroma) * (oneChroma - otherChroma);
  const chromaScale = 1 + 0.0225 * (oneChroma + otherChroma);
  const hueScale = 1 + 0.0075 * (oneChroma + otherChroma);
  return (
    0.7 * lightness * lightness +
    chromaSquared / (chromaScale * chromaScale) +
    (a * a + b * b - chromaSquared) / (hueScale * hueScale)
  );
}
