import { LONGEST_STITCH_MM } from '../needle';

/** Leaves room for rounding. */
export const LONGEST_SATIN_MM = LONGEST_STITCH_MM - 0.15;
/** Parts are this much shorter than the longest stitch, or they would have no room to be staggered. */
const STAGGER_ROOM_MM = 0.7;
/** Where a long stitch is split, from -1 to 1 of the room that it has. Neighbours differ, or they would draw a groove. */
const STAGGER = [0, 0.9, -0.6, 0.35, -1, 0.65, -0.3];
const STAGGER_SHARE = 0.45;

/** The shares of its length at which satin's row `row` gets holes, so that no part is longer than `longestMm`. */
export function splitShares(lengthMm: number, row: number, longestMm = LONGEST_SATIN_MM): number[] {
  const parts = lengthMm > longestMm ? Math.ceil(lengthMm / (longestMm - STAGGER_ROOM_MM)) : 1;
  const partMm = lengthMm / parts;
  const staggerMm = STAGGER[row % STAGGER.length] * Math.min(longestMm - partMm, STAGGER_SHARE * partMm);
  const shares: number[] = [];
  for (let part = 1; part < parts; part++)
    shares.push((part * partMm + (row % 2 === 0 ? staggerMm : -staggerMm)) / lengthMm);
  return shares;
}

/** Stitches to a hole, in staggered parts if it is too far for one. */
export function addLongStitch(holes: number[], x: number, y: number, row: number): void {
  const fromX = holes[holes.length - 2];
  const fromY = holes[holes.length - 1];
  const lengthMm = Math.sqrt((x - fromX) * (x - fromX) + (y - fromY) * (y - fromY));
  if (lengthMm > LONGEST_SATIN_MM) {
    for (const share of splitShares(lengthMm, row))
      holes.push(fromX + (x - fromX) * share, fromY + (y - fromY) * share);
  }
  holes.push(x, y);
}
