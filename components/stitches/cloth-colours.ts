import { colourBlocks, type Fabric, type Pattern } from '@embroidery/engine/design';
import { labOfHex } from '@embroidery/engine/lib';

export const CLOTH_COLOURS = {
  White: '#f6f5f1',
  Natural: '#e9e1d1',
  Grey: '#c9cacc',
  Charcoal: '#45474b',
  Black: '#1d1d20',
  Indigo: '#2f4a73',
  Sky: '#b4cfe6',
  Sage: '#b3c2a6',
  Forest: '#2c4a38',
  Yellow: '#f1dc8e',
  Pink: '#efc4c8',
  Red: '#a92a2f',
} as const;

const USUAL_COLOURS: Record<Fabric, string> = {
  woven: CLOTH_COLOURS.Natural,
  knit: CLOTH_COLOURS.Grey,
  towel: CLOTH_COLOURS.White,
  denim: CLOTH_COLOURS.Indigo,
};

/** Thread that is closer than this to the cloth, in CIELAB, is hard to make out. */
const LEAST_DIFFERENCE = 22;
const MOST_HIDDEN_SHARE = 0.6;

export function isDarkCloth(rgb: string): boolean {
  return labOfHex(rgb)[0] < 50;
}

/** The cloth to show until the user picks one: the fabric's usual colour, unless most of the design would vanish on it. */
export function defaultClothColour(pattern: Pattern | undefined, fabric: Fabric): string {
  const usual = USUAL_COLOURS[fabric];
  if (!pattern) return usual;
  const cloth = labOfHex(usual);
  const hiddenHoles = colourBlocks(pattern)
    .filter(({ thread }) => Math.hypot(...labOfHex(thread.rgb).map((value, i) => value - cloth[i])) < LEAST_DIFFERENCE)
    .reduce((sum, { start, end }) => sum + end - start, 0);
  if (hiddenHoles <= MOST_HIDDEN_SHARE * pattern.x.length) return usual;
  return isDarkCloth(usual) ? CLOTH_COLOURS.Sky : CLOTH_COLOURS.Charcoal;
}
