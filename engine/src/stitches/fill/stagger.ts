/** Each row's holes move on by one part in this many of a stitch, so that they form no groove. */
export const STAGGER_ROWS = 4;
/** No hole goes nearer than this to the turn at a row's end. */
export const TURN_CLEARANCE_MM = 0.8;

/** Along a row with a hole at `shiftMm` and every `stitchMm` from there: the first at or past `startMm`. */
export function firstHoleMm(startMm: number, shiftMm: number, stitchMm: number): number {
  return Math.ceil((startMm - shiftMm) / stitchMm) * stitchMm + shiftMm;
}
