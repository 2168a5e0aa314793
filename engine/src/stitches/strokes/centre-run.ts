import { appendPoints, reversePoints } from '../../lib/geometry/polyline';
import { runHoles } from '../run';
import type { Stroke } from './stroke-network';

const LINE_RUN = { stitchMm: 2.2, toleranceMm: 0.09 };
/** Under satin a run may cut bends a little more. */
const HIDDEN_RUN = { stitchMm: 2.5, toleranceMm: 0.15 };

function runUp({ stations }: Stroke, low: number, high: number): number[] {
  const line: number[] = [];
  for (let i = low; i <= high; i++) line.push(stations[i].x, stations[i].y);
  return runHoles(line, stations[(low + high) >> 1].kind === 'satin' ? HIDDEN_RUN : LINE_RUN);
}

/**
 * A run along a stroke's centre line. It is always laid out upwards, from link to link, so that every pass over a
 * line that shows uses the same holes and the line stays single.
 */
export function centreRun(stroke: Stroke, from: number, to: number): number[] {
  const { stations, links } = stroke;
  const low = Math.min(from, to);
  const high = Math.max(from, to);
  const stops = new Set(links.map(({ station }) => station).filter((station) => stations[station].kind !== 'satin'));
  const holes = [stations[low].x, stations[low].y];
  for (let start = low, i = low + 1; i <= high; i++) {
    if (i < high && !stops.has(i) && stations[i - 1].kind === stations[i + 1].kind) continue;
    appendPoints(holes, runUp(stroke, start, i).slice(2));
    start = i;
  }
  return from <= to ? holes : reversePoints(holes);
}
