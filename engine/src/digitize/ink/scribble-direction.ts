import { ringBounds } from '../../lib/geometry/rings';
import type { LabelMap } from '../trace/label-map';
import type { OutlinedRegion } from '../trace/outline-regions';
import type { InkField } from './ink-field';

const LEAST_AREA_MM2 = 40;
/** Samples keep this far from edges and lines, which are no streaks. */
const CLEAR_MM = 1;
/** An area with less than this share clear of its edges is a stroke, which turns with its shape. */
const LEAST_CLEAR_SHARE = 0.42;
const SAMPLES = 1500;
/** The streaks must agree this well, from 0 to 1, and change by this many levels. */
const LEAST_AGREEMENT = 0.2;
const LEAST_STREAK_LEVELS = 4;

/** The way that the hand went to and fro in a coloured area, clockwise from level. Nothing where it shows no streaks. */
export function scribbleDirectionDeg(region: OutlinedRegion, labels: LabelMap, field: InkField): number | undefined {
  const { width, density, pxPerMm, sourcePixelPx } = field;
  if (region.areaPx < LEAST_AREA_MM2 * pxPerMm ** 2) return undefined;
  const { minX, minY, maxX, maxY } = ringBounds(region.rings[0]);
  const clearPx = Math.round(CLEAR_MM * pxPerMm);
  const step = Math.round(sourcePixelPx);
  const isOwn = (at: number): boolean => labels.values[at] === region.label;
  const sums = { inside: 0, clear: 0, energy: 0, level: 0, slanted: 0 };
  for (let i = 0; i < SAMPLES; i++) {
    const x = minX + ((i * 0.6180339887) % 1) * (maxX - minX);
    const y = minY + (i / SAMPLES) * (maxY - minY);
    const at = Math.floor(y) * width + Math.floor(x);
    if (!isOwn(at)) continue;
    sums.inside++;
    if (!(isOwn(at - clearPx) && isOwn(at + clearPx) && isOwn(at - clearPx * width) && isOwn(at + clearPx * width)))
      continue;
    sums.clear++;
    const across = density[at + step] - density[at - step];
    const down = density[at + step * width] - density[at - step * width];
    // The root keeps one hard line from outvoting the streaks.
    const weight = 1 / (Math.hypot(across, down) + LEAST_STREAK_LEVELS);
    sums.energy += weight * (across * across + down * down);
    sums.level += weight * (down * down - across * across);
    sums.slanted -= weight * 2 * across * down;
  }
  if (sums.clear < LEAST_CLEAR_SHARE * sums.inside || sums.energy < (LEAST_STREAK_LEVELS / 2) * sums.clear)
    return undefined;
  if (!(Math.hypot(sums.level, sums.slanted) > LEAST_AGREEMENT * sums.energy)) return undefined;
  return Math.round((Math.atan2(sums.slanted, sums.level) * 90) / Math.PI + 180) % 180;
}
