import { convertRgbToHsv } from 'culori/fn';
import { chroma, colourDifference } from './difference';
import { rgbOfLab, type Lab } from './lab';

/** A colour with what decides its family. The colour wheel's hue follows colour names better than Lab's does. */
export interface NamedColour {
  lab: Lab;
  chroma: number;
  wheelHueDeg: number;
}

const NEUTRAL_CHROMA = 7;
const BLACK_LIGHTNESS = 15;
const FAMILY_HUE_DEG = 5;
const BROWN = { leastHueDeg: 8, mostHueDeg: 46, mostLightness: 60, mostChroma: 58 };
const NOT_BROWN_COST = 10;

export function describeColour(lab: Lab): NamedColour {
  const [r, g, b] = rgbOfLab(lab);
  return { lab, chroma: chroma(lab), wheelHueDeg: convertRgbToHsv({ r, g, b }).h ?? 0 };
}

export function isBlack(lab: Lab): boolean {
  return lab[0] < BLACK_LIGHTNESS && chroma(lab) < NEUTRAL_CHROMA;
}

/** How badly `spool` stands for `colour`: their difference, and more when it would go by another name. */
export function standInCost(colour: NamedColour, spool: NamedColour): number {
  return colourDifference(colour.lab, spool.lab) + familyCost(colour, spool);
}

function familyCost(colour: NamedColour, spool: NamedColour): number {
  if (colour.chroma < NEUTRAL_CHROMA) {
    return 0.5 * Math.max(0, spool.chroma - NEUTRAL_CHROMA) + (isBlack(colour.lab) ? 0.6 * spool.lab[0] : 0);
  }
  const colourfulness = Math.min(1, colour.chroma / 20);
  const brownCost =
    isBrown(colour) && !(hasBrownHue(spool) && spool.chroma < BROWN.mostChroma) ? NOT_BROWN_COST * colourfulness : 0;
  if (spool.chroma < NEUTRAL_CHROMA) return brownCost + 0.6 * Math.min(20, colour.chroma - NEUTRAL_CHROMA);
  const hueGapDeg = 180 - Math.abs(Math.abs(colour.wheelHueDeg - spool.wheelHueDeg) - 180);
  const dullness = Math.max(0, 0.8 * colour.chroma - spool.chroma);
  return brownCost + 0.15 * dullness + 0.2 * colourfulness * Math.max(0, hueGapDeg - FAMILY_HUE_DEG);
}

function hasBrownHue(colour: NamedColour): boolean {
  const { wheelHueDeg } = colour;
  return colour.chroma >= NEUTRAL_CHROMA && wheelHueDeg >= BROWN.leastHueDeg && wheelHueDeg <= BROWN.mostHueDeg;
}

function isBrown(colour: NamedColour): boolean {
  return hasBrownHue(colour) && colour.lab[0] < BROWN.mostLightness && colour.chroma < BROWN.mostChroma;
}
