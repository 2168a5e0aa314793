import { GRAIN_CELL_PX } from '../../../design/painting-outline';
import type { Canvas } from '../canvas';
import { DOT_MM, MARGIN_DOTS } from './dots';

/** In the view's units, which are squared colour error over one dot: what a hole costs, and each dot of thread. */
export const HOLE_COST = 500;
const THREAD_COST = 12;
/** Added for each dot of thread that lies straight across the grain. */
const CROSSING_COST = 25;

/** Where the grain at a place in dots is, among the grain's values. */
export function grainIndexAt({ grain, pixelMm }: Canvas, x: number, y: number): number {
  const cellsPerDot = DOT_MM / pixelMm / GRAIN_CELL_PX;
  return 2 * ((((y - MARGIN_DOTS) * cellsPerDot) | 0) * grain.width + (((x - MARGIN_DOTS) * cellsPerDot) | 0));
}

/** What one dot of thread costs in a direction. */
export function costOfStep({ grain: { values } }: Canvas, grainIndex: number, cos: number, sin: number): number {
  const along = (values[grainIndex] ?? 0) * (cos * cos - sin * sin) + (values[grainIndex + 1] ?? 0) * 2 * cos * sin;
  return THREAD_COST + (CROSSING_COST * (1 - along / 127)) / 2;
}
