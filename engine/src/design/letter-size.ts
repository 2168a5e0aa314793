import type { LetterWidths } from './artwork';
import { FABRIC_TRAITS, type Fabric } from './fabric';

export const MIN_CAP_HEIGHT_MM = 3;
export const MAX_CAP_HEIGHT_MM = 150;
/** More than twice the longest hoop, so no scale would make it fit. */
export const MAX_TEXT_SIDE_MM = 1000;
export const DEFAULT_CAP_HEIGHT_MM = 15;

/** A thinner satin cuts the cloth, so a thin stroke is widened to this, partly into its counters. */
export const THINNEST_SATIN_MM = 1;
const WIDENING_INTO_COUNTER = 0.5;
/** Thread closes a narrower counter. A towel's loops close a wider one. */
const OPEN_COUNTER_MM: Record<Fabric, number> = { woven: 0.65, denim: 0.65, knit: 0.75, towel: 1 };
/** A stroke that had to be widened to over twice its own width no longer looks like the font. */
const LEAST_STROKE_MM: Record<Fabric, number> = { woven: 0.45, denim: 0.45, knit: 0.5, towel: 0.7 };

/** The smallest capital, in whole millimetres, at which letters of these proportions still read on the fabric. */
export function leastCapHeightMm(fabric: Fabric, widths?: LetterWidths): number {
  const { leastLetterMm } = FABRIC_TRAITS[fabric];
  if (!widths) return leastLetterMm;
  const { counterCaps, strokeCaps } = widths;
  const openMm = OPEN_COUNTER_MM[fabric];
  const whenWidenedMm =
    (openMm + WIDENING_INTO_COUNTER * THINNEST_SATIN_MM) / (counterCaps + WIDENING_INTO_COUNTER * strokeCaps);
  return Math.max(
    leastLetterMm,
    Math.round(Math.max(openMm / counterCaps, whenWidenedMm, LEAST_STROKE_MM[fabric] / strokeCaps)),
  );
}

/** What to tell the user when capitals of this finished height are too small for the font and the fabric. */
export function smallLetterWarning(capHeightMm: number, fabric: Fabric, widths?: LetterWidths): string | undefined {
  const leastMm = leastCapHeightMm(fabric, widths);
  if (capHeightMm >= leastMm - 1e-6) return undefined;
  return leastMm > FABRIC_TRAITS[fabric].leastLetterMm
    ? `At this size this font may lose its loops and fine lines on ${fabric} fabric. Make the capitals at least ${leastMm} mm tall, or choose a plainer font.`
    : `Letters this small may not be readable on ${fabric} fabric. Make them at least ${leastMm} mm tall.`;
}
