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
const FULL_CHROMA = 20;
const BLACK_LIGHTNESS = 15;
const SAME_HUE_DEG = 3;
const COST_PER_HUE_DEG = 0.2;
/** A spool may be this much duller or louder than the colour at no further cost. */
const CHROMA_RATIOS = { least: 0.8, most: 1.5 };
const QUIET_CHROMA = 50;
const COST_PER_CHROMA = 0.15;

const SHADING_HUE_DEG = 10;
const GAP_PER_HUE_DEG = 0.7;

type Range = [least: number, most: number];

/** Colours that people name strictly, though a spool of another name often measures nearer. */
interface Family {
  hueDeg: Range;
  lightness: Range;
  chroma: Range;
  leavingCost: number;
  /** Added for each degree of hue, or half unit of chroma, outside: scarlet can stand for red, but not orange or rose. */
  costPerStep?: number;
}

const BROWN: Family = { hueDeg: [8, 46], lightness: [0, 56], chroma: [NEUTRAL_CHROMA, 58], leavingCost: 10 };
const RED: Family = { hueDeg: [-12, 7], lightness: [22, 56], chroma: [55, 130], leavingCost: 4, costPerStep: 0.7 };
const GREEN: Family = { hueDeg: [70, 165], lightness: [0, 88], chroma: [15, 130], leavingCost: 5 };
const BLUE: Family = { hueDeg: [-155, -115], lightness: [0, 50], chroma: [45, 140], leavingCost: 7 };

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

/** How much two colours of a picture differ in meaning. Shading seldom changes hue, so hue counts for more. */
export function designGap(one: NamedColour, other: NamedColour): number {
  const colourfulness = Math.min(1, Math.min(one.chroma, other.chroma) / QUIET_CHROMA);
  const hueGap = GAP_PER_HUE_DEG * colourfulness * Math.max(0, hueGapDeg(one, other) - SHADING_HUE_DEG);
  return colourDifference(one.lab, other.lab) + hueGap;
}

function hueGapDeg(one: NamedColour, other: NamedColour): number {
  return 180 - Math.abs(Math.abs(one.wheelHueDeg - other.wheelHueDeg) - 180);
}

function familyCost(colour: NamedColour, spool: NamedColour): number {
  if (colour.chroma < NEUTRAL_CHROMA) {
    return Math.max(0, spool.chroma - NEUTRAL_CHROMA) + (isBlack(colour.lab) ? 0.6 * spool.lab[0] : 0);
  }
  const colourfulness = Math.min(1, colour.chroma / FULL_CHROMA);
  const left = [BROWN, RED, GREEN, BLUE].find((family) => belongsTo(family, colour) && !belongsTo(family, spool));
  const leavingCost = left ? colourfulness * costOfLeaving(left, spool) : 0;
  if (spool.chroma < NEUTRAL_CHROMA) return leavingCost + 0.6 * Math.min(FULL_CHROMA, colour.chroma - NEUTRAL_CHROMA);

  const { least, most } = CHROMA_RATIOS;
  const chromaGap = Math.max(
    0,
    least * colour.chroma - spool.chroma,
    spool.chroma - Math.max(QUIET_CHROMA, most * colour.chroma),
  );
  return (
    leavingCost +
    COST_PER_CHROMA * chromaGap +
    COST_PER_HUE_DEG * colourfulness * Math.max(0, hueGapDeg(colour, spool) - SAME_HUE_DEG)
  );
}

function costOfLeaving(family: Family, spool: NamedColour): number {
  const outside = (value: number, [least, most]: Range): number => Math.max(0, least - value, value - most);
  const steps = outside(signedHueDeg(spool), family.hueDeg) + 2 * outside(spool.chroma, family.chroma);
  return family.leavingCost + (family.costPerStep ?? 0) * steps;
}

function signedHueDeg({ wheelHueDeg }: NamedColour): number {
  return wheelHueDeg > 180 ? wheelHueDeg - 360 : wheelHueDeg;
}

function belongsTo(family: Family, colour: NamedColour): boolean {
  const within = (value: number, [least, most]: Range): boolean => value >= least && value <= most;
  return (
    within(signedHueDeg(colour), family.hueDeg) &&
    within(colour.lab[0], family.lightness) &&
    within(colour.chroma, family.chroma)
  );
}
