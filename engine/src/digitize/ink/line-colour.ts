import type { Rgb } from '../../lib/colour/lab';
import { crayonGain, fullStrength, greyLike, hueLevels, isGrey, toneOf, WHITE } from './pen-colour';

/** How much a line may be deepened: a broad one shows nearly its true colour, and a fine one is mixed with paper. */
const MOST_GAIN = { fine: 2.3, pencil: 6, overColour: 2.5 };
export const SHOW_THROUGH = { mostLevel: 95, leastCosine: 0.85, mostSpread: 0.75 };
const BROAD_MM = 1.4;
export const FINE_MM = 0.7;

/** A dark line that has only the hue of the colouring under it is pencil or black ink, which the colouring shows through. */
export function colourOver(seen: Rgb, ground: Rgb): Rgb {
  const rgb = fullStrength(seen, ground, MOST_GAIN.overColour);
  const isDuller = hueLevels(seen) < SHOW_THROUGH.mostSpread * hueLevels(ground);
  const showsThrough =
    isDuller && Math.max(...rgb) < SHOW_THROUGH.mostLevel && hueCosine(rgb, ground) > SHOW_THROUGH.leastCosine;
  // Taking the colouring's hue out of a grey line can overshoot into the opposite one.
  const overshoots = hueCosine(rgb, ground) < 0 && hueCosine(seen, ground) > 0;
  return showsThrough || overshoots ? greyLike(rgb) : rgb;
}

function hueCosine(one: Rgb, other: Rgb): number {
  const [[, a, b], [, otherA, otherB]] = [one, other].map(toneOf);
  return (a * otherA + b * otherB) / (Math.hypot(a, b) * Math.hypot(otherA, otherB));
}

/** The share by which a line's darkness changes within a few pixels: next to none for a marker. */
export function graininessAlong(pixels: number[], density: Uint8Array, apart: number): number {
  let change = 0;
  let total = 1;
  for (let i = apart; i < pixels.length; i += 2) {
    change += Math.abs(density[pixels[i]] - density[pixels[i - apart]]);
    total += density[pixels[i]];
  }
  return change / total;
}

export function colourOnPaper(seen: Rgb, widthMm: number, graininess: number): Rgb {
  const breadth = Math.max(0, Math.min(1, (widthMm - FINE_MM) / (BROAD_MM - FINE_MM)));
  if (isGrey(seen)) return greyLike(fullStrength(seen, WHITE, breadth < 1 ? MOST_GAIN.pencil : MOST_GAIN.fine));
  return fullStrength(seen, WHITE, MOST_GAIN.fine + breadth * (crayonGain(seen, graininess) - MOST_GAIN.fine));
}
