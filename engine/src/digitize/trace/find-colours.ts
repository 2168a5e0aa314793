import { colourHistogram } from '../../lib/colour/colour-histogram';
import { describeColour, designGap, isBlack, type NamedColour } from '../../lib/colour/family';
import type { Lab } from '../../lib/colour/lab';
import { groupShades, joinColours, type PictureColour } from '../../lib/colour/picture-colour';
import type { Picture } from '../../lib/raster/picture';
import type { Task } from '../../lib/tasks/task';

export interface ColourLimits {
  /** The most colours wanted. Without it, only those that the picture needs are kept. */
  count?: number;
  /** A colour with less of the subject than this is too small to sew. */
  leastShare: number;
}

const MOST_COLOURS = 12;
/** Colour differences, in CIEDE2000, below which two colours are one: flat areas, and bands of a gradient. */
const SAME_FLAT_COLOUR = 4.5;
const SAME_BAND = 11;
/** A shade of less than this share must differ more, the smaller it is, to earn a thread. */
const MINOR_SHARE = 0.04;
/** A shade that is found only in fine texture must differ this much more again. */
const TEXTURE_FACTOR = 0.5;
/** Thread hides differences between shades this dark. */
const DARK_LIGHTNESS = 25;
/** Above this difference a colour is kept, however small. */
const ALWAYS_DISTINCT = 20;

/** The colours that a picture really has, commonest first. */
export function* findColours(picture: Picture, { count, leastShare }: ColourLimits): Task<PictureColour[]> {
  const colours = yield* groupShades(yield* colourHistogram(picture));
  const named = colours.map(({ lab }) => describeColour(lab));
  const gaps = named.map((one, i) => named.slice(0, i).map((other) => designGap(one, other)));
  yield;
  const neededGap = (one: PictureColour, other: PictureColour): number => gapToDiffer(one, other, count !== undefined);
  while (colours.length > 1) {
    const { first, second, distinctness } = closestPair(colours, gaps, neededGap, leastShare);
    if (distinctness >= 1 && colours.length <= (count ?? MOST_COLOURS)) break;
    colours[first] = joinColours(colours[first], colours[second]);
    named[first] = describeColour(colours[first].lab);
    colours.splice(second, 1);
    named.splice(second, 1);
    gaps.splice(second, 1);
    gaps.forEach((row) => row.splice(second, 1));
    refreshGaps(named, gaps, first);
    yield;
  }
  return colours.sort((one, other) => other.share - one.share);
}

function gapToDiffer(one: PictureColour, other: PictureColour, isCountGiven: boolean): number {
  const minor = one.share < other.share ? one : other;
  if (isBlack(one.lab) && isBlack(other.lab)) return ALWAYS_DISTINCT;
  if (minor.isFlat) return SAME_FLAT_COLOUR * Math.max(1, (MINOR_SHARE / 4 / minor.share) ** 0.35);
  const texture = 1 + TEXTURE_FACTOR * (1 - minor.evenShare / minor.share);
  const areDark = Math.max(one.lab[0], other.lab[0]) < DARK_LIGHTNESS;
  const band = SAME_BAND * (isCountGiven ? 0.6 : 1) * (areDark ? 1.5 : 1);
  return Math.min(ALWAYS_DISTINCT, texture * band * Math.max(0.8, (MINOR_SHARE / minor.share) ** 0.25));
}

function closestPair(
  colours: PictureColour[],
  gaps: number[][],
  neededGap: (one: PictureColour, other: PictureColour) => number,
  leastShare: number,
) {
  const closest = { first: 0, second: 1, distinctness: Infinity };
  const isTrace = colours.map((colour) => colour.share < leastShare || isBlend(colour, colours));
  for (let second = 1; second < colours.length; second++) {
    for (let first = 0; first < second; first++) {
      const gap = gaps[second][first];
      const needed =
        isTrace[first] || isTrace[second]
          ? Math.max(gap + 1, ALWAYS_DISTINCT)
          : neededGap(colours[first], colours[second]);
      if (gap / needed < closest.distinctness) Object.assign(closest, { first, second, distinctness: gap / needed });
    }
  }
  return closest;
}

function refreshGaps(colours: NamedColour[], gaps: number[][], changed: number): void {
  colours.forEach((colour, index) => {
    if (index === changed) return;
    gaps[Math.max(index, changed)][Math.min(index, changed)] = designGap(colour, colours[changed]);
  });
}

const BLEND_EVEN_PART = 0.15;
const BLEND_DISTANCE = 12;

/** A colour that is found only on lines and edges, and is a mix of two commoner ones. */
function isBlend({ lab, share, evenShare }: PictureColour, colours: PictureColour[]): boolean {
  if (evenShare > BLEND_EVEN_PART * share) return false;
  const commoner = colours.filter((other) => other.share > 2 * share).slice(0, 8);
  return commoner.some((one, i) => commoner.slice(0, i).some((other) => liesBetween(lab, one.lab, other.lab)));
}

function liesBetween(lab: Lab, one: Lab, other: Lab): boolean {
  const span = one.map((value, axis) => other[axis] - value);
  const offset = one.map((value, axis) => lab[axis] - value);
  const along = (span[0] * offset[0] + span[1] * offset[1] + span[2] * offset[2]) / Math.hypot(...span) ** 2;
  return (
    along > 0 && along < 1 && Math.hypot(...offset.map((value, axis) => value - along * span[axis])) < BLEND_DISTANCE
  );
}
