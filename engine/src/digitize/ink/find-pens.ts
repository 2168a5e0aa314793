import { joinClosest } from '../../lib/colour/join-closest';
import type { Rgb } from '../../lib/colour/lab';
import { sumOf } from '../../lib/sum';
import type { Task } from '../../lib/tasks/task';
import { unlikeness } from './crayon-patches';
import { greyLike, isGrey, toneGapSquared, toneOf, type PenTone } from './pen-colour';

/** Some of a drawing in one colour, at full strength. As a pen, all that it drew. */
export interface Swatch {
  rgb: Rgb;
  tone: PenTone;
  areaMm2: number;
  /** How badly a camera sees its colour: 0 for an area, a half for a broad line, 1 or more for a fine one. */
  doubt: number;
}

const MOST_PENS = 10;
/** Distances between tones: swatches this near start as one, and pens this near end as one. */
const SHADE_GAP = 7;
const SAME_PEN_GAP = 15.5;
/** A pen that drew less than this share must differ more, the less it drew, to earn a change of thread. */
const MINOR_SHARE = 0.025;
const MOST_MINOR_FACTOR = 1.55;
/** Areas need this share of the gap when they cannot be one crayon, as yellow and olive, and this when they can. */
const AREA_FACTOR = { least: 0.55, most: 1.15, perUnlikeness: 0.5, lightness: 56 };
/** A pen with less doubt than this drew mostly areas. */
const AREA_DOUBT = 0.3;
/** The least share applies in full only to a pen that drew this share of everything. */
const BULK_SHARE = 0.16;
const GAP_PER_DOUBT = 0.65;
/** A line that is still this vivid, as a tone's chroma, has not been blurred into the paper, and its doubt is gone. */
const VIVID = { from: 40, fully: 48 };
const LEAST_PEN_MM2 = 3.5;
const LIGHTER_TOUCH = { areaFactor: 1.45, perDoubt: 2, mostShare: 0.25, leastCosine: 0.985 };
/** Any length of line in proportions this alike is one pen that faded. */
const FADED_COSINE = 0.995;
const DOUBTFUL_SAY = 0.15;
const STRAY_SAY = 0.4;
const MOST_SHADES = 60;

export function swatchOf(rgb: Rgb, areaMm2: number, doubt = 0): Swatch {
  const own = isGrey(rgb) ? greyLike(rgb) : rgb;
  return { rgb: own, tone: toneOf(own), areaMm2, doubt };
}

export function nearestPen(pens: Swatch[], tone: PenTone): number {
  let nearest = 0;
  for (let pen = 1, least = toneGapSquared(pens[0].tone, tone); pen < pens.length; pen++) {
    const gap = toneGapSquared(pens[pen].tone, tone);
    if (gap >= least) continue;
    least = gap;
    nearest = pen;
  }
  return nearest;
}

/** The pens and crayons that a drawing was made with: no more than `count`, and fewer where it needs no more. */
export function* findPens(swatches: Swatch[], count = MOST_PENS): Task<Swatch[]> {
  const pens: Swatch[] = [];
  for (const [index, swatch] of [...swatches].sort((one, other) => other.areaMm2 - one.areaMm2).entries()) {
    const nearest = pens.length > 0 ? nearestPen(pens, swatch.tone) : -1;
    const reach = SHADE_GAP * (1 + 3 * (pens.length / MOST_SHADES) ** 4);
    if (nearest < 0 || toneGapSquared(pens[nearest].tone, swatch.tone) > reach ** 2) pens.push(swatch);
    else pens[nearest] = blend(pens[nearest], swatch, 1);
    if (index % 256 === 255) yield;
  }
  const totalMm2 = sumOf(pens.map(({ areaMm2 }) => areaMm2));
  const { colours } = yield* joinClosest(pens, {
    distinctness: (one, other) => gapBetween(one, other) / neededGap(...byArea(one, other), totalMm2),
    // Shades of one pen meet at their mean, but a stray colour that is given up must not muddy the one that takes it.
    join: (one, other) => blend(...byArea(one, other), gapBetween(one, other) < SAME_PEN_GAP ? 1 : STRAY_SAY),
    mostCount: count,
  });
  return colours.map(({ rgb, areaMm2 }) => swatchOf(rgb.map(Math.round) as Rgb, areaMm2));
}

function gapBetween(one: Swatch, other: Swatch): number {
  return Math.sqrt(toneGapSquared(one.tone, other.tone));
}

function byArea(one: Swatch, other: Swatch): [major: Swatch, minor: Swatch] {
  return one.areaMm2 >= other.areaMm2 ? [one, other] : [other, one];
}

/** Whether a few marks may be only the other pen, pressed less hard: they take less light, in the same proportions. */
function isLighterTouch(major: Swatch, minor: Swatch): boolean {
  const [bold, light] = [major, minor].map(({ rgb }) => rgb.map((level) => 255 - level));
  const [boldLoss, lightLoss] = [Math.hypot(...bold), Math.hypot(...light)];
  const alike = sumOf(bold.map((loss, channel) => loss * light[channel])) / (boldLoss * lightLoss);
  const isFew = minor.areaMm2 < LIGHTER_TOUCH.mostShare * major.areaMm2;
  return (
    lightLoss < boldLoss && alike > (isFew ? LIGHTER_TOUCH.leastCosine : minor.doubt > AREA_DOUBT ? FADED_COSINE : 1)
  );
}

function neededGap(major: Swatch, minor: Swatch, totalMm2: number): number {
  const { areaMm2 } = minor;
  const doubt = minor.doubt < AREA_DOUBT ? 0 : minor.doubt;
  if (areaMm2 < Math.min(LEAST_PEN_MM2, MINOR_SHARE * totalMm2)) return 100 * SAME_PEN_GAP;
  const touch = isLighterTouch(major, minor) ? LIGHTER_TOUCH.areaFactor + LIGHTER_TOUCH.perDoubt * doubt : 1;
  const rarity = Math.max(1, Math.min(MOST_MINOR_FACTOR, ((MINOR_SHARE * totalMm2) / areaMm2) ** 0.25));
  const losses = [...major.rgb, ...minor.rgb].map((level) => 255 - level);
  const isPencil = isGrey(major.rgb) && isGrey(minor.rgb);
  const { least, most, perUnlikeness, lightness } = AREA_FACTOR;
  const bulk = Math.min(1, areaMm2 / totalMm2 / BULK_SHARE);
  const asAreas = isPencil
    ? 1
    : Math.max(1 + bulk * (least - 1), Math.min(most, 1.5 - perUnlikeness * unlikeness(losses, 0, 1, lightness)));
  // A camera may make a line paler than its pen, but never blacker.
  const ownDoubt = isPencil && minor.tone[0] < major.tone[0] ? doubt / 3 : doubt;
  const chroma = Math.min(...[major, minor].map(({ tone: [, a, b] }) => Math.hypot(a, b)));
  const dullness = Math.max(0, Math.min(1, (VIVID.fully - chroma) / (VIVID.fully - VIVID.from)));
  const crayon = asAreas + Math.min(1, 2 * doubt) * (1 - asAreas);
  return SAME_PEN_GAP * crayon * touch * (rarity + GAP_PER_DOUBT * ownDoubt * dullness);
}

/** An area shows its crayon truly and a pencil shows itself where it is darkest, so other marks must not drag them off. */
function weightOf(own: Swatch, partner: Swatch): number {
  if (own.doubt <= AREA_DOUBT || partner.areaMm2 < own.areaMm2 / 4) return own.areaMm2;
  const isPalerPencil = isGrey(own.rgb) && isGrey(partner.rgb) && own.tone[0] > partner.tone[0] + SHADE_GAP;
  return own.areaMm2 * (partner.doubt <= AREA_DOUBT || isPalerPencil ? DOUBTFUL_SAY : 1);
}

function blend(one: Swatch, other: Swatch, say: number): Swatch {
  const areaMm2 = one.areaMm2 + other.areaMm2;
  const share = (say * weightOf(other, one)) / (weightOf(one, other) + say * weightOf(other, one));
  const doubt = one.doubt + share * (other.doubt - one.doubt);
  const mix = (from: number[], to: number[]): Rgb => from.map((value, i) => value + share * (to[i] - value)) as Rgb;
  return { rgb: mix(one.rgb, other.rgb), tone: mix(one.tone, other.tone), areaMm2, doubt };
}
