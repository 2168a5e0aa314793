import type { Point } from '../geometry/point';
import { FEWEST_ROWS, type Zigzag } from './find-zigzags';
import type { Ground, Hole } from './ground';
import { quantile, scaledPoint } from './measure';
import { OPEN_SPACING_MM } from './row-spacing';
import { sewRun } from './sew-run';
import { sewZigzag } from './sew-zigzag';

export interface Resizing {
  scale: number;
  ground: Ground;
}

/** Fewer rows than this could be chance turns of a run. */
const FEWEST_SURE_ROWS = 10;
const LEAST_EXPOSED_SHARE = 0.3;
const WIDEST_VARIATION = 3;
const LONGEST_STRAY_MM = 1;

function isSolid({ turns, spacingsMm }: Zigzag): boolean {
  return turns.length > FEWEST_SURE_ROWS && spacingsMm.every((spacing) => spacing <= OPEN_SPACING_MM);
}

/** Shading and lace: many even rows that are meant to be seen. Spokes and blanket stitch are not even. */
function isOpenField(holes: Hole[], { turns, spacingsMm }: Zigzag, ground: Ground): boolean {
  if (turns.length <= FEWEST_SURE_ROWS) return false;
  if (quantile(spacingsMm, 0.9) > WIDEST_VARIATION * quantile(spacingsMm, 0.2)) return false;
  const last = turns[turns.length - 1];
  return ground.bareParts(holes.slice(turns[0], last + 1), 1, holes[last].order).share >= LEAST_EXPOSED_SHARE;
}

function halves({ turns, spacingsMm }: Zigzag): Zigzag[] {
  const middle = turns.length >> 1;
  return [
    { turns: turns.slice(0, middle + 1), spacingsMm: spacingsMm.slice(0, middle - 1) },
    { turns: turns.slice(middle), spacingsMm: spacingsMm.slice(middle) },
  ];
}

/**
 * The holes after a zigzag's first, at the new size. Where it could be underlay or a chance likeness, its new rows must
 * lie under later stitching or, if dense, on its own old thread. Parts that would stray into view are only scaled.
 */
export function resizeZigzag(holes: Hole[], zigzag: Zigzag, resizing: Resizing): Point[] {
  const { scale, ground } = resizing;
  const { turns } = zigzag;
  if (turns.length <= FEWEST_ROWS) return sewRun(holes.slice(turns[0], turns[turns.length - 1] + 1), scale);
  const sewn = sewZigzag(holes, turns, scale);
  if (isSolid(zigzag)) return sewn;
  const first = holes[turns[0]];
  const isOpen = quantile(zigzag.spacingsMm, 0.75) > OPEN_SPACING_MM;
  const coveredAfter = isOpen ? holes[turns[turns.length - 1]] : first;
  const { longestMm } = ground.bareParts([scaledPoint(first, scale), ...sewn], scale, coveredAfter.order);
  if (longestMm <= LONGEST_STRAY_MM || isOpenField(holes, zigzag, ground)) return sewn;
  return halves(zigzag).flatMap((half) => resizeZigzag(holes, half, resizing));
}
