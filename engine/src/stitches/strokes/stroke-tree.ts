import { distanceBetween, type Point } from '../../lib/geometry/point';
import { nearestStation } from './find-strokes';
import type { Link, Stroke, StrokeNetwork } from './stroke-network';

export interface Place {
  stroke: Stroke;
  station: number;
}

/** For each stroke but the root, the stroke that it is reached from and that stroke's link to it. */
export type StrokeTree = Map<Stroke, { parent: Stroke; link: Link }>;

export function nearestPlace({ strokes }: StrokeNetwork, point: Point): Place {
  const places = strokes.map((stroke) => ({ stroke, station: nearestStation(stroke.stations, point) }));
  const distance = ({ stroke, station }: Place): number => distanceBetween(stroke.stations[station], point);
  return places.reduce((best, place) => (distance(place) < distance(best) ? place : best));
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
