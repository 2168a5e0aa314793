import type { Rgb } from '../../lib/colour/lab';

/** Sharpening lets a crest overshoot its ink a little. */
const MOST_COVER = 1.1;
/** Lossy files keep brightness and smear colour, so a thin line may keep only this share of its colourfulness. */
const LEAST_COLOUR_SHARE = 0.35;
const COLOUR_WEIGHT = 0.25;
/** In the mixing space: what a wholly faded crest costs against one that has its full ink. */
const FADING_COST = 16;

export interface Leniency {
  /** A crest with less of an ink than this is no line of that ink. */
  leastCover: number;
  /** In the mixing space: how far from the mix of side and ink it may lie. */
  mostMiss: number;
}

/** Brightness and two colour differences, as lossy files store them, scaled to about the units of RGB. */
export function mixingSpace([red, green, blue]: Rgb): Rgb {
  const brightness = 0.299 * red + 0.587 * green + 0.114 * blue;
  return [1.7 * brightness, 0.5 * (blue - brightness), 0.6 * (red - brightness)];
}

/**
 * The index of the ink that, thinned with the colour of its sides, best explains a crest; or -1. All colours are in
 * the mixing space, and inks that are not to be tried are left undefined.
 */
export function inkOfCrest(
  crest: Rgb,
  side: Rgb,
  inks: (Rgb | undefined)[],
  { leastCover, mostMiss }: Leniency,
): number {
  const x = crest[0] - side[0];
  const y = crest[1] - side[1];
  const z = crest[2] - side[2];
  let best = -1;
  let least = Infinity;
  for (let index = 0; index < inks.length; index++) {
    const ink = inks[index];
    if (!ink) continue;
    const inkX = ink[0] - side[0];
    const inkY = ink[1] - side[1];
    const inkZ = ink[2] - side[2];
    const colourAlong = y * inkY + z * inkZ;
    const colourSquared = inkY * inkY + inkZ * inkZ;
    const along = (x * inkX + COLOUR_WEIGHT * colourAlong) / (inkX * inkX + COLOUR_WEIGHT * colourSquared);
    if (!(along >= leastCover)) continue;
    const cover = along > MOST_COVER ? MOST_COVER : along;
    const missX = x - cover * inkX;
    if (missX > mostMiss || missX < -mostMiss) continue;
    const tint = Math.max(LEAST_COLOUR_SHARE * cover, Math.min(MOST_COVER * cover, colourAlong / (colourSquared || 1)));
    const missY = y - tint * inkY;
    const missZ = z - tint * inkZ;
    const miss = Math.sqrt(missX * missX + missY * missY + missZ * missZ);
    const cost = miss + FADING_COST * (Math.abs(1 - cover) + (Math.abs(cover - tint) * Math.sqrt(colourSquared)) / 200);
    if (miss > mostMiss || cost >= least) continue;
    least = cost;
    best = index;
  }
  return best;
}
