import { convertRgbToHsv } from 'culori/fn';
import { chroma, colourDifference } from './difference';
import { rgbOfLab, type Lab } from './lab';

/** A colour with what decides its family. The colour wheel's hue follows colour names better than Lab's does. */
export interface NamedColour {
  lab: Lab;
  chroma: number;
  wheelHueDeg: number;
}

/** In CIELAB. Below this a colour is seen as black, grey or white. */
export const NEUTRAL_CHROMA = 7;
const BLACK_LIGHTNESS = 15;

/** From this chroma on, a change of hue is seen in full. */
const STRONG_CHROMA = 50;
const SHADING_HUE_DEG = 10;
const GAP_PER_HUE_DEG = 0.7;

export function describeColour(lab: Lab): NamedColour {
  const [r, g, b] = rgbOfLab(lab);
  return { lab, chroma: chroma(lab), wheelHueDeg: convertRgbToHsv({ r, g, b }).h ?? 0 };
}

export function isBlack(lab: Lab): boolean {
  return lab[0] < BLACK_LIGHTNESS && chroma(lab) < NEUTRAL_CHROMA;
}

export function hueGapDeg(one: NamedColour, other: NamedColour): number {
  return 180 - Math.abs(Math.abs(one.wheelHueDeg - other.wheelHueDeg) - 180);
}

/** How much two colours of a picture differ in meaning. Shading seldom changes hue, so hue counts for more. */
export function designGap(one: NamedColour, other: NamedColour): number {
  const colourfulness = Math.min(1, Math.min(one.chroma, other.chroma) / STRONG_CHROMA);
  const hueGap = GAP_PER_HUE_DEG * colourfulness * Math.max(0, hueGapDeg(one, other) - SHADING_HUE_DEG);
  return colourDifference(one.lab, other.lab) + hueGap;
}
