import { FABRIC_TRAITS, type Fabric } from './fabric';

export const MIN_CAP_HEIGHT_MM = 3;
export const MAX_CAP_HEIGHT_MM = 150;
/** More than twice the longest hoop, so no scale would make it fit. */
export const MAX_TEXT_SIDE_MM = 1000;
export const DEFAULT_CAP_HEIGHT_MM = 15;

/** What to tell the user when capitals of this finished height are too small for the fabric. */
export function smallLetterWarning(capHeightMm: number, fabric: Fabric): string | undefined {
  const { leastLetterMm } = FABRIC_TRAITS[fabric];
  if (capHeightMm >= leastLetterMm - 1e-6) return undefined;
  return `Letters this small may not be readable on ${fabric} fabric. Make them at least ${leastLetterMm} mm tall.`;
}
