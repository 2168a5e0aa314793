import { NEUTRAL_CHROMA, type NamedColour } from '../lib/colour/family';

/** How far a spool takes a colour from its family: not at all, to a neighbouring one or to grey, or to a wrong hue. */
export const Drift = { None: 0, Near: 1, Far: 2 } as const;
export type Drift = (typeof Drift)[keyof typeof Drift];

export interface NamedSpool extends NamedColour {
  name: string;
}

type Range = [least: number, most: number];

/** Hue on the colour wheel, with red at 0 and negative towards purple; lightness and chroma in CIELAB. */
interface Region {
  hueDeg?: Range;
  lightness: Range;
  chroma: Range;
}

/** Colours that people name strictly, though a spool of another name often measures nearer. */
interface Family {
  /** What everyone calls by this name. */
  core: Region;
  /** What passes for it. The margin spares a colour on the border a poor match. */
  reach: Region;
  /** Thread is truer to its name than to its screen colour, and the name is what a machine shows. */
  misnamed?: RegExp;
}

const ANY = 200;
/** Charts list their greys with a slight cast. A spool with more chroma than this shows a hue. */
export const TINTED_CHROMA = 10;

const BROWNS: Region = { hueDeg: [0, 48], lightness: [0, 68], chroma: [TINTED_CHROMA, 80] };
const QUIET_BROWNS: Region = { ...BROWNS, chroma: [TINTED_CHROMA, 66] };

const FAMILIES: Record<string, Family> = {
  white: {
    core: { lightness: [93.5, ANY], chroma: [0, 6] },
    reach: { lightness: [93, ANY], chroma: [0, 8] },
    misnamed: /gr[ae]y|silver|pink/i,
  },
  black: { core: { lightness: [0, 15], chroma: [0, NEUTRAL_CHROMA] }, reach: { lightness: [0, 14], chroma: [0, 8] } },
  grey: {
    core: { lightness: [0, ANY], chroma: [0, NEUTRAL_CHROMA] },
    reach: { lightness: [0, ANY], chroma: [0, TINTED_CHROMA] },
    misnamed: /pink|rose|purple|violet|lilac|lavender|mauve|orchid|berry|plum/i,
  },
  red: {
    core: { hueDeg: [-15, 7], lightness: [20, 58], chroma: [40, ANY] },
    reach: { hueDeg: [-21, 12], lightness: [0, 62], chroma: [28, ANY] },
    misnamed: /orange|fuchsia|pink|purple|magenta|mauve/i,
  },
  maroon: {
    core: { hueDeg: [-15, 7], lightness: [20, 32], chroma: [40, ANY] },
    reach: { lightness: [0, 48], chroma: [0, ANY] },
  },
  brown: { core: { hueDeg: [14, 40], lightness: [10, 52], chroma: [14, 56] }, reach: BROWNS },
  dullBrown: { core: { hueDeg: [6, 40], lightness: [10, 52], chroma: [14, 36] }, reach: QUIET_BROWNS },
  darkBrown: { core: { hueDeg: [14, 40], lightness: [10, 40], chroma: [14, 56] }, reach: QUIET_BROWNS },
  orange: {
    core: { hueDeg: [22, 36], lightness: [58, 80], chroma: [60, ANY] },
    reach: { hueDeg: [12, 45], lightness: [45, 88], chroma: [45, ANY] },
  },
  yellow: {
    core: { hueDeg: [48, 62], lightness: [78, ANY], chroma: [45, ANY] },
    reach: { hueDeg: [40, 66], lightness: [68, ANY], chroma: [30, ANY] },
    misnamed: /green/i,
  },
  green: {
    core: { hueDeg: [80, 155], lightness: [12, 92], chroma: [18, ANY] },
    reach: { hueDeg: [64, 178], lightness: [0, ANY], chroma: [TINTED_CHROMA, ANY] },
  },
  blue: {
    core: { hueDeg: [-162, -116], lightness: [8, 85], chroma: [18, ANY] },
    reach: { hueDeg: [-175, -114], lightness: [0, ANY], chroma: [TINTED_CHROMA, ANY] },
    misnamed: /purple|violet|lilac|lavender/i,
  },
  purple: {
    core: { hueDeg: [-95, -60], lightness: [12, 70], chroma: [25, ANY] },
    reach: { hueDeg: [-116, -32], lightness: [0, ANY], chroma: [TINTED_CHROMA, ANY] },
  },
  pink: {
    core: { hueDeg: [-40, -6], lightness: [64, 92], chroma: [18, ANY] },
    reach: { hueDeg: [-60, 12], lightness: [54, ANY], chroma: [TINTED_CHROMA, ANY] },
  },
};

/** The cosine of 35°: two hues further apart in CIELAB are told apart at a glance. */
const SAME_HUE_COSINE = 0.82;
/** The cosine of 60°, the width of a family's neighbourhood. */
const NEAR_HUE_COSINE = 0.5;
/** A colour with less chroma is a tinted grey, which a grey can stand for and a loud spool cannot. */
const DULL_CHROMA = 14;
const LOUD_CHROMA = 30;
/** With more chroma, a colour has lost its meaning in grey. */
const PLAIN_CHROMA = 22;
/** Past these gaps a shared hue no longer helps: baby blue is no navy, and white no charcoal. */
const MOST_LIGHTNESS_GAP = { coloured: 40, neutral: 52 };

function holds({ hueDeg, lightness, chroma }: Region, colour: NamedColour): boolean {
  const signedHueDeg = colour.wheelHueDeg > 180 ? colour.wheelHueDeg - 360 : colour.wheelHueDeg;
  return (
    Math.max(0, colour.lab[0]) >= lightness[0] &&
    colour.lab[0] <= lightness[1] &&
    colour.chroma >= chroma[0] &&
    colour.chroma <= chroma[1] &&
    (!hueDeg || (signedHueDeg >= hueDeg[0] && signedHueDeg <= hueDeg[1]))
  );
}

/** The hue rule for one colour, to be asked of many spools. */
export function driftFrom(colour: NamedColour): (spool: NamedSpool) => Drift {
  const families = Object.values(FAMILIES).filter(({ core }) => holds(core, colour));
  const isNamed = families.some(({ core }) => core.hueDeg);
  const keepsName = (spool: NamedSpool): boolean =>
    families.every(({ reach, misnamed }) => holds(reach, spool) && !misnamed?.test(spool.name));
  const [lightness, a, b] = colour.lab;
  return (spool) => {
    const lightnessGap = Math.abs(lightness - spool.lab[0]);
    if (spool.chroma <= TINTED_CHROMA) {
      if (lightnessGap > MOST_LIGHTNESS_GAP.neutral) return Drift.Far;
      return colour.chroma < PLAIN_CHROMA && keepsName(spool) ? Drift.None : Drift.Near;
    }
    if (colour.chroma < NEUTRAL_CHROMA || (colour.chroma < DULL_CHROMA && spool.chroma > LOUD_CHROMA)) return Drift.Far;
    const cosine = (a * spool.lab[1] + b * spool.lab[2]) / (colour.chroma * spool.chroma);
    if (!keepsName(spool)) return cosine >= SAME_HUE_COSINE ? Drift.Near : Drift.Far;
    const isTint = isNamed && colour.chroma < PLAIN_CHROMA;
    if (cosine < SAME_HUE_COSINE && !isTint) return isNamed || cosine >= NEAR_HUE_COSINE ? Drift.Near : Drift.Far;
    return lightnessGap > MOST_LIGHTNESS_GAP.coloured ? Drift.Near : Drift.None;
  };
}
