import { inChunks, type Task } from '../tasks/task';
import { quickDifferenceSquared } from './difference';
import type { Lab } from './lab';

export interface ColourBin {
  lab: Lab;
  /** Of all the subject's samples. */
  share: number;
  /** The part of `share` that lay in an even area, not on a thin line. */
  evenShare: number;
}

export interface PictureColour extends ColourBin {
  /** The part of `share` that is exactly this colour, give or take noise. */
  exactShare: number;
  /** The part that has exactly its lightness. */
  levelShare: number;
  /** One flat colour, as against a band of a gradient or texture. */
  isFlat: boolean;
}

const MOST_SHADES = 48;
const SHADE_RADIUS = 4;
const EXACT_RADIUS = 1.5;
const NARROW_EVEN_PART = 0.85;
/** Lossy files smear the hue of a narrow area, so there only lightness is judged. */
const LEVEL_LIGHTNESS = 2.6;
const FLAT_PART = 0.6;
/** An exact colour that lies mostly in flecks and lines is a shade of some texture. */
const FLAT_EVEN_PART = 0.6;

/** Gathers bins around the commonest ones into a few dozen narrow shades. */
export function* groupShades(bins: ColourBin[]): Task<PictureColour[]> {
  const shades: PictureColour[] = [];
  yield* inChunks(bins.length, 200, (start, end) => bins.slice(start, end).forEach((bin) => addBin(shades, bin)));
  return shades.map(withFlatness);
}

function addBin(shades: PictureColour[], bin: ColourBin): void {
  let nearest = shades[0];
  let least = Infinity;
  for (let i = 0; i < shades.length; i++) {
    const gap = quickDifferenceSquared(shades[i].lab, bin.lab);
    if (gap >= least) continue;
    least = gap;
    nearest = shades[i];
  }
  // The radius grows as the list fills, which leaves room for small colours that are far from all others.
  const radius = SHADE_RADIUS * (1 + 4 * (shades.length / MOST_SHADES) ** 3);
  if (least > radius ** 2 && shades.length < MOST_SHADES) {
    shades.push({ ...bin, exactShare: bin.share, levelShare: bin.share, isFlat: false });
    return;
  }
  nearest.share += bin.share;
  nearest.evenShare += bin.evenShare;
  if (least < EXACT_RADIUS ** 2) nearest.exactShare += bin.share;
  if (Math.abs(nearest.lab[0] - bin.lab[0]) < LEVEL_LIGHTNESS) nearest.levelShare += bin.share;
}

/** Whether a colour lies mostly in narrow areas, such as outlines. */
export function isNarrow({ share, evenShare }: ColourBin): boolean {
  return evenShare < NARROW_EVEN_PART * share;
}

function withFlatness<Colour extends PictureColour>(colour: Colour): Colour {
  const { share, exactShare, levelShare, evenShare } = colour;
  const pureShare = isNarrow(colour) ? levelShare : exactShare;
  return { ...colour, isFlat: pureShare > FLAT_PART * share && evenShare > FLAT_EVEN_PART * share };
}

/** A flat colour that outweighs the other stays as it is; otherwise the two meet at their mean. */
export function joinColours<Colour extends PictureColour>(one: Colour, other: Colour): Colour {
  const [major, minor] = one.share >= other.share ? [one, other] : [other, one];
  const share = major.share + minor.share;
  const joined = withFlatness({ ...major, share, evenShare: major.evenShare + minor.evenShare });
  if (joined.isFlat) return joined;
  const lab = major.lab.map((value, axis) => value + ((minor.lab[axis] - value) * minor.share) / share) as Lab;
  return { ...joined, lab };
}
