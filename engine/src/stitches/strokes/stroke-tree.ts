import { distanceBetween, type Point } from '../../lib/geometry/point';
import { PointGrid } from '../../lib/geometry/point-grid';
import { ringBounds } from '../../lib/geometry/rings';
import { sumOf } from '../../lib/sum';
import { nearestStation } from './find-strokes';
import type { Link, Stroke, StrokeNetwork } from './stroke-network';

export interface Place {
  stroke: Stroke;
  station: number;
}

/** For each stroke but the root, the stroke that it is reached from and that stroke's link to it. */
export type StrokeTree = Map<Stroke, { parent: Stroke; link: Link }>;

/** Some of a network's stations, and the stroke of each. */
interface StationIndex {
  grid: PointGrid;
  owners: Stroke[];
}

/** A colouring page is one network of thousands of strokes, and is asked for a place for every mark inside it. */
const INDEXED_FROM_STROKES = 24;
const INDEX_REACH_MM = 4;
const INDEX_STEP_STATIONS = 4;
/** Every station is nearer than this to an indexed one. */
const INDEX_SLACK_MM = 1;
const indexes = new WeakMap<StrokeNetwork, StationIndex>();

function indexOf(network: StrokeNetwork): StationIndex {
  const known = indexes.get(network);
  if (known) return known;
  const count = sumOf(network.strokes.map(({ stations }) => Math.ceil(stations.length / INDEX_STEP_STATIONS)));
  const { minX, minY, maxX, maxY } = ringBounds(network.spine);
  const bounds = { minX: minX - 2, minY: minY - 2, maxX: maxX + 2, maxY: maxY + 2 };
  const index: StationIndex = { grid: new PointGrid(bounds, INDEX_REACH_MM, count), owners: [] };
  for (const stroke of network.strokes) {
    for (let i = 0; i < stroke.stations.length; i += INDEX_STEP_STATIONS) {
      index.grid.add(stroke.stations[i].x, stroke.stations[i].y);
      index.owners.push(stroke);
    }
  }
  indexes.set(network, index);
  return index;
}

function nearestAmong(strokes: Iterable<Stroke>, point: Point): { place?: Place; distanceMm: number } {
  const nearest: { place?: Place; distanceMm: number } = { distanceMm: Infinity };
  for (const stroke of strokes) {
    const station = nearestStation(stroke.stations, point);
    const distanceMm = distanceBetween(stroke.stations[station], point);
    if (!nearest.place || distanceMm < nearest.distanceMm)
      Object.assign(nearest, { place: { stroke, station }, distanceMm });
  }
  return nearest;
}

export function nearestPlace(network: StrokeNetwork, point: Point): Place {
  if (network.strokes.length >= INDEXED_FROM_STROKES) {
    const { grid, owners } = indexOf(network);
    const near = new Set<Stroke>();
    for (let i = 0, count = grid.gather(point.x, point.y); i < count; i++) near.add(owners[grid.near[i]]);
    const { place, distanceMm } = nearestAmong(near, point);
    if (place && distanceMm <= INDEX_REACH_MM - INDEX_SLACK_MM) return place;
  }
  return nearestAmong(network.strokes, point).place!;
}

/** The fewest links from one stroke to another. The search ends there, so a short way costs little. */
export function linksBetween(from: Stroke, to: Stroke): Link[] {
  const tree: StrokeTree = new Map();
  const queue = [from];
  for (let head = 0; head < queue.length && from !== to && !tree.has(to); head++) {
    for (const link of queue[head].links) {
      if (link.other === from || tree.has(link.other)) continue;
      tree.set(link.other, { parent: queue[head], link });
      queue.push(link.other);
    }
  }
  return linksTo(tree, to);
}

/** A way to every stroke. It goes from a stroke to those that end under it where it can, since they are sewn first. */
export function growTree(root: Stroke): StrokeTree {
  const tree: StrokeTree = new Map();
  const downwards: { parent: Stroke; link: Link }[] = [];
  const upwards: typeof downwards = [];
  let down = 0;
  let up = 0;
  const reach = (parent: Stroke): void => {
    for (const link of parent.links) (link.liesOverOther ? downwards : upwards).push({ parent, link });
  };
  reach(root);
  while (down < downwards.length || up < upwards.length) {
    const branch = down < downwards.length ? downwards[down++] : upwards[up++];
    const { other } = branch.link;
    if (other === root || tree.has(other)) continue;
    tree.set(other, branch);
    reach(other);
  }
  return tree;
}

/** The links that lead from the tree's root to a stroke. */
export function linksTo(tree: StrokeTree, stroke: Stroke): Link[] {
  const links: Link[] = [];
  for (let branch = tree.get(stroke); branch; branch = tree.get(branch.parent)) links.push(branch.link);
  return links.reverse();
}
