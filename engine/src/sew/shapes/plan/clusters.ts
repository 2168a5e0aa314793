import type { ShapePart } from '../../../design/artwork';
import { joinBounds, longestSide } from '../../../lib/geometry/bounds';
import { ringBounds } from '../../../lib/geometry/rings';
import { rootOf } from '../../../lib/raster/components';
import type { Contacts } from '../../../spools/part-contacts';
import type { PartOrder } from '../../sewing';

export type Stitching = Pick<PartOrder, 'threadIndex' | 'stitchType' | 'directionDeg'>;

/** Parts that touch and are sewn alike, so that they are one area. In the Artwork's millimetres. */
export interface Cluster {
  stitching: Stitching;
  /** Equal for clusters that are sewn alike. */
  key: string;
  /** Indices of the Parts. */
  members: number[];
  areaMm2: number;
  borderMm: number;
  sideMm: number;
  sharedMm: Map<Cluster, number>;
}

/** `stitchings` and `contacts` have an entry a Part, and a Part that is not sewn has no stitching. */
export function clusterParts(
  parts: ShapePart[],
  stitchings: (Stitching | undefined)[],
  contacts: Contacts[],
): Cluster[] {
  const keys = stitchings.map((each) => each && [each.threadIndex, each.stitchType, each.directionDeg].join());
  const parents = [...parts.keys()];
  const sewn = parents.filter((index) => keys[index]);
  for (const index of sewn) {
    for (const other of contacts[index].sharedMm.keys())
      if (keys[other] === keys[index]) parents[rootOf(parents, other)] = rootOf(parents, index);
  }
  const clusters = new Map<number, Cluster>();
  const clusterOf = (index: number): Cluster => {
    const root = rootOf(parents, index);
    if (!clusters.has(root))
      clusters.set(root, {
        stitching: stitchings[root]!,
        key: keys[root]!,
        members: [],
        areaMm2: 0,
        borderMm: 0,
        sideMm: 0,
        sharedMm: new Map(),
      });
    return clusters.get(root)!;
  };
  for (const index of sewn) clusterOf(index).members.push(index);
  for (const cluster of clusters.values()) {
    cluster.sideMm = longestSide(joinBounds(cluster.members.map((index) => ringBounds(parts[index].rings[0]))));
    for (const { areaMm2, borderMm, sharedMm } of cluster.members.map((index) => contacts[index])) {
      cluster.areaMm2 += areaMm2;
      cluster.borderMm += borderMm;
      sharedMm.forEach((lengthMm, index) => {
        const other = keys[index] && clusterOf(index);
        if (other === cluster) cluster.borderMm -= lengthMm;
        else if (other) cluster.sharedMm.set(other, (cluster.sharedMm.get(other) ?? 0) + lengthMm);
      });
    }
  }
  return [...clusters.values()];
}
