/** The finishing sees a painting as dots, each of which shows one thread. A dot is named by its index. */
export const DOT_MM = 0.125;
/** Clear dots on each side, so that a stitch may be tried from anywhere unchecked. */
export const MARGIN_DOTS = 32;

/** A place in the canvas's millimetres, in dots. The middle of the first dot is at a half. */
export function dotsOfMm(mm: number): number {
  return mm / DOT_MM + MARGIN_DOTS;
}

export function mmOfDots(dots: number): number {
  return (dots - MARGIN_DOTS) * DOT_MM;
}
