import type { Point } from '../../lib/geometry/point';
import { appendPoints } from '../../lib/geometry/polyline';
import { centreRun } from './centre-run';
import type { StrokeNetwork } from './stroke-network';
import { linksBetween, nearestPlace } from './stroke-tree';

/** A run along the centre lines of a network that is still to be sewn, between its places nearest two points. */
export function crossNetwork(network: StrokeNetwork, from: Point, to: Point): number[] {
  let { stroke, station } = nearestPlace(network, from);
  const end = nearestPlace(network, to);
  const holes: number[] = [];
  for (const link of linksBetween(stroke, end.stroke)) {
    appendPoints(holes, centreRun(stroke, station, link.station));
    stroke = link.other;
    station = link.otherStation;
  }
  appendPoints(holes, centreRun(stroke, station, end.station));
  return holes;
}
