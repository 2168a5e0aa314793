import { chroma, quickDifferenceSquared } from '../../lib/colour/difference';
import { labOfRgb, rgbOfLab, type Lab, type Rgb } from '../../lib/colour/lab';
import { groupShades, type PictureColour } from '../../lib/colour/picture-colour';
import { quantile } from '../../lib/raster/quantile';
import { SUBJECT_ALPHA } from '../../lib/raster/subject-bounds';
import { inChunks, type Task } from '../../lib/tasks/task';
import { rgbAt, rgbGap } from '../picture/pixels';
import { countShades } from './count-shades';
import { joinAlike } from './join-colours';
import { rgbOfWord, type GroundedPicture } from './on-ground';
import type { Slopes } from './slopes';
import { inkOfCrest, mixingSpace } from './unmix';

/** More than are sewn: which of them earn a thread is settled once the shapes are known. */
const MOST_INKS = 20;
/** In CIEDE2000: below these, two flat colours are one, and so are two shades of a gradient or texture. */
export const SAME_FLAT_COLOUR = 4.5;
const SAME_SHADE = 9;
const SAME_TINT = 20;
const TINTED_WHITE = { lightness: 86, chroma: 17 };
/** Thread shows no difference between blacks. */
export const SAME_BLACK = 20;
/** In CIELAB. A lossy file tints black this far. */
const TINTED_BLACK = { lightness: 15, chroma: 15 };
/** A shade with this part and this much of it in even areas is really there. Any other may be a faded line. */
const PROOFS = [
  { evenPart: 0.3, evenMm2: 0.5 },
  { evenPart: 0.1, evenMm2: 8 },
];
/** A shade is a faded ink if this share of its crests is explained by others, each with at least this share of its area. */
const FADED_SHARE = 0.6;
const LEAST_INK_AREA_SHARE = 0.15;
const FADED = { leastCover: 0.2, mostMiss: 13 };
const MOST_CRESTS = 1200;
const CRESTS_PER_SHADE = 16;

interface Crest {
  colour: Rgb;
  side: Rgb;
}

export function nearestIndex(lab: Lab, labs: Lab[]): number {
  let nearest = 0;
  let least = Infinity;
  for (let i = 0; i < labs.length; i++) {
    const gap = quickDifferenceSquared(lab, labs[i]);
    if (gap >= least) continue;
    least = gap;
    nearest = i;
  }
  return nearest;
}

/** A sample of the crests, listed by their nearest shade. */
function* crestsByShade(picture: GroundedPicture, slopes: Slopes, labs: Lab[]): Task<Crest[][]> {
  const { crestPixels, crestSides } = slopes;
  const crests = labs.map((): Crest[] => []);
  const stride = Math.ceil(crestPixels.length / MOST_CRESTS);
  yield* inChunks(Math.floor(crestPixels.length / stride), 50, (start, end) => {
    for (let i = start * stride; i < end * stride; i += stride) {
      const pixel = crestPixels[i];
      if (picture.rgba[4 * pixel + 3] < SUBJECT_ALPHA / 2) continue;
      crests[nearestIndex(labOfRgb(...rgbAt(picture, pixel)), labs)].push({
        colour: mixingSpace(rgbOfWord(picture.words[pixel])),
        side: mixingSpace(rgbOfWord(crestSides[i])),
      });
    }
  });
  return crests;
}

/** Leaves out the shades that are only thin lines of a stronger one, faded by blur. */
function* withoutFaded(
  shades: PictureColour[],
  picture: GroundedPicture,
  slopes: Slopes,
  subjectMm2: number,
): Task<PictureColour[]> {
  const crests = yield* crestsByShade(
    picture,
    slopes,
    shades.map(({ lab }) => lab),
  );
  const mixing = shades.map(({ lab }) => mixingSpace(rgbOfLab(lab)));
  const isProven = ({ share, evenShare }: PictureColour): boolean =>
    PROOFS.some(({ evenPart, evenMm2 }) => evenShare >= evenPart * share && evenShare * subjectMm2 >= evenMm2);
  const strengths = shades.map((shade, index) =>
    isProven(shade)
      ? Infinity
      : quantile(
          crests[index].map(({ side }) => rgbGap(side, mixing[index])),
          0.5,
        ),
  );
  const kept: number[] = [];
  for (const index of [...shades.keys()].sort((one, other) => strengths[other] - strengths[one] || one - other)) {
    const { share } = shades[index];
    const stronger = kept
      .filter((other) => shades[other].share >= LEAST_INK_AREA_SHARE * share)
      .map((other) => mixing[other]);
    if (!picture.isKeyed) stronger.push(mixingSpace(picture.ground));
    const isFaded = ({ colour, side }: Crest): boolean => inkOfCrest(colour, side, stronger, FADED) >= 0;
    const sample = crests[index].filter((_, i, all) => i % Math.ceil(all.length / CRESTS_PER_SHADE) === 0);
    if (isProven(shades[index]) || sample.filter(isFaded).length < FADED_SHARE * sample.length) kept.push(index);
    yield;
  }
  return kept.length > 0 ? kept.map((index) => shades[index]) : shades.slice(0, 1);
}

/** A lossy file tints thin white lines with the colour of their ground. */
function untinted(ink: PictureColour): PictureColour {
  const isTinted =
    ink.evenShare < PROOFS[0].evenPart * ink.share &&
    ink.lab[0] > TINTED_WHITE.lightness &&
    chroma(ink.lab) < TINTED_WHITE.chroma;
  return isTinted ? { ...ink, lab: [ink.lab[0], 0, 0] } : ink;
}

export function areBlacks(one: PictureColour, other: PictureColour): boolean {
  return [one, other].every(({ lab }) => lab[0] < TINTED_BLACK.lightness && chroma(lab) < TINTED_BLACK.chroma);
}

function neededGap(minor: PictureColour, major: PictureColour): number {
  if (areBlacks(minor, major)) return SAME_BLACK;
  // Lossy files smear the colour of thin lines, so there a difference must be more than a tint.
  const isTint =
    minor.evenShare < PROOFS[0].evenPart * minor.share && Math.abs(minor.lab[0] - major.lab[0]) < SAME_SHADE;
  if (isTint) return SAME_TINT;
  return minor.isFlat ? SAME_FLAT_COLOUR : SAME_SHADE;
}

/** The colours that the picture was made with. */
export function* findInks(picture: GroundedPicture, slopes: Slopes, subjectMm2: number): Task<PictureColour[]> {
  const shades = yield* groupShades(yield* countShades(picture, slopes));
  const inks = yield* withoutFaded(shades, picture, slopes, subjectMm2);
  return (yield* joinAlike(inks.map(untinted), neededGap, MOST_INKS)).colours;
}
