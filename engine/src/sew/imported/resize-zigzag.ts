import type { Point } from '../../lib/geometry/point';
import { scaledPoint } from '../../lib/geometry/vectors';
import { quantile } from '../../lib/raster/quantile';
import { FEWEST_ROWS, type Zigzag } from './find-zigzags';
import type { Ground, Hole } from './ground';
import { OPEN_SPACING_MM } from './row-spacing';
import { sewRun } from './sew-run';
import { sewZigzag } from './sew-zigzag';

export interface Resizing {
  scale: number;
  ground: Ground;
  /** 1 for each hole of the opened file that has proved to be part of satin, fill or laps. */
  recognized: Uint8Array;
  /** Takes the next new holes. `isRun` says that they were only scaled. */
  sew: (holes: Point[], isRun?: boolean) => void;
}

/** Fewer rows than this could be chance turns of a run. */
const FEWEST_SURE_ROWS = 10;
const LEAST_EXPOSED_SHARE = 0.3;
const WIDEST_VARIATION = 3;
const LONGEST_STRAY_MM = 1;

function isSolid({ turns, spacingsMm }: Zigzag): boolean {
  return turns.length > FEWEST_SURE_ROWS && spacingsMm.every((spacing) => spacing <= OPEN_SPACING_MM);
}

/** As shading and lace are, and spokes and blanket stitch are not. */
function isEven({ turns, spacingsMm }: Zigzag): boolean {
  return turns.length > FEWEST_SURE_ROWS && quantile(spacingsMm, 0.9) <= WIDEST_VARIATION * quantile(spacingsMm, 0.2);
}

/**
 * Whether new rows can take the place of a zigzag that could be underlay or a chance likeness. They must lie under
 * later stitching or, if dense, on its own old thread. Open rows that are meant to be seen must be an even field.
 */
function canReplace(old: Hole[], sewn: Point[], zigzag: Zigzag, { scale, ground }: Resizing): boolean {
  const first = old[0];
  const last = old[old.length - 1];
  const isOpen = quantile(zigzag.spacingsMm, 0.75) > OPEN_SPACING_MM;
  const isExposed = (): boolean => ground.bareParts(old, 1, last.order).share >= LEAST_EXPOSED_SHARE;
  if (isOpen && isExposed()) return isEven(zigzag);
  const { longestMm } = ground.bareParts([scaledPoint(first, scale), ...sewn], scale, (isOpen ? last : first).order);
  return longestMm <= LONGEST_STRAY_MM || (!isOpen && isEven(zigzag) && isExposed());
}

function halves({ turns, spacingsMm }: Zigzag): Zigzag[] {
  const middle = turns.length >> 1;
  return [
    { turns: turns.slice(0, middle + 1), spacingsMm: spacingsMm.slice(0, middle - 1) },
    { turns: turns.slice(middle), spacingsMm: spacingsMm.slice(middle) },
  ];
}

/** Sews the holes after a zigzag's first, at the new size. Parts where new rows would stray into view are only scaled. */
export function resizeZigzag(holes: Hole[], zigzag: Zigzag, resizing: Resizing): void {
  const { scale, sew, recognized } = resizing;
  const { turns } = zigzag;
  const old = holes.slice(turns[0], turns[turns.length - 1] + 1);
  if (turns.length <= FEWEST_ROWS) return sew(sewRun(old, scale), true);
  const sewn = sewZigzag(holes, turns, scale);
  if (isSolid(zigzag) || canReplace(old, sewn, zigzag, resizing)) {
    if (turns.length > FEWEST_SURE_ROWS) recognized.fill(1, old[1].order, old[old.length - 1].order + 1);
    sew(sewn);
  } else for (const half of halves(zigzag)) resizeZigzag(holes, half, resizing);
}
