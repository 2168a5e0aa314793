import type { ShapeArtwork, ShapePart } from '../../../design/artwork';
import { orientRings } from '../../../lib/geometry/offset-ring';
import type { Ring } from '../../../lib/geometry/rings';
import { rootOf } from '../../../lib/raster/components';
import { rememberEach } from '../../../lib/tasks/remember';
import type { Task } from '../../../lib/tasks/task';
import { surveyContacts, type Contacts } from '../../../spools/part-contacts';
import type { SewOrder } from '../../sewing';
import { clusterParts, type Cluster, type Stitching } from './clusters';
import { joinAreas } from './join-areas';
import { layOver } from './lay-over';
import { findOverlays } from './overlays';

/** One connected area that is sewn one way, in the Artwork's millimetres. */
export interface Shape extends Stitching {
  /** The same object for as long as the shape is made of the same Parts. */
  rings: Ring[];
  /** The threads of the shapes that it lies on, which must be sewn before it. */
  overThreads?: number[];
  /** The threads that it meets in a gradient. */
  fadeThreads?: number[];
  /** It is an even ground for what lies on it. */
  isGround?: boolean;
}

const lastContacts = rememberEach<Contacts[]>();
const lastJoined = rememberEach<Ring[][]>();
const lastJoinedGround = rememberEach<Ring[][]>();

function* areasOf(parts: ShapePart[], members: number[], isGround: boolean): Task<Ring[][]> {
  const first = parts[members[0]];
  if (members.length === 1) return [first.rings];
  return yield* (isGround ? lastJoinedGround : lastJoined)(first, members, () =>
    joinAreas(members.map((index) => orientRings(parts[index].rings))),
  );
}

/** The clusters that are no overlays, in groups that overlays join: a ground, what lies on it, and their counters. */
function groundGroups(clusters: Cluster[], overlays: Map<Cluster, Cluster>): Cluster[][] {
  const places = new Map(clusters.map((cluster, place) => [cluster, place]));
  const parents = [...clusters.keys()];
  for (const [overlay, { key }] of overlays) {
    for (const side of overlay.sharedMm.keys()) {
      if (side.key === key) parents[rootOf(parents, places.get(side)!)] = rootOf(parents, places.get(overlay)!);
    }
  }
  const groups = clusters.map((): Cluster[] => []);
  clusters.forEach((cluster, place) => groups[rootOf(parents, place)].push(cluster));
  return groups.filter((group) => group.length > 0).sort((one, other) => places.get(one[0])! - places.get(other[0])!);
}

function fadeThreadsOf(parts: ShapePart[], clusters: Cluster[]): number[] | undefined {
  const colours = clusters.flatMap(({ members }) => members.flatMap((index) => parts[index].fadesInto ?? []));
  if (colours.length === 0) return undefined;
  const fading = clusters.flatMap(({ sharedMm }) =>
    [...sharedMm.keys()].filter(({ members }) => members.some((index) => colours.includes(parts[index].rgb))),
  );
  return fading.length > 0 ? [...new Set(fading.map(({ stitching }) => stitching.threadIndex))] : undefined;
}

/** The Parts that are sewn, as shapes. Neighbours that came to share a spool and a stitch are one shape. */
export function* shapesToSew({ parts, source }: ShapeArtwork, order: SewOrder): Task<Shape[]> {
  const stitchings = parts.map((part, index): Stitching | undefined => {
    const { isSewn, threadIndex, stitchType = part.stitchType, directionDeg = part.directionDeg } = order.parts[index];
    return isSewn ? { threadIndex, stitchType, directionDeg } : undefined;
  });
  const contacts = yield* lastContacts(parts, [], () =>
    surveyContacts(parts.map(({ rings, leftOut }) => (leftOut ? [new Float32Array()] : rings))),
  );
  const clusters = clusterParts(
    parts,
    stitchings.map((each, index) => (parts[index].leftOut ? undefined : each)),
    contacts,
  );
  yield;
  const overlays = source === 'logo' ? findOverlays(clusters, order.scale) : new Map<Cluster, Cluster>();
  yield;
  const shapes: Shape[] = [];
  for (const group of groundGroups(clusters, overlays)) {
    const own = group.filter((cluster) => !overlays.has(cluster));
    const isGround = group.length > 1;
    const fadeThreads = fadeThreadsOf(parts, own);
    const areas = yield* areasOf(
      parts,
      group.flatMap(({ members }) => members),
      isGround,
    );
    shapes.push(...areas.map((rings) => ({ ...own[0].stitching, rings, isGround, fadeThreads })));
  }
  for (const [{ members, stitching }, ground] of overlays) {
    const overThreads = [ground.stitching.threadIndex];
    shapes.push(...(yield* areasOf(parts, members, false)).map((rings) => ({ ...stitching, rings, overThreads })));
  }
  const broughtBack = parts.flatMap(({ rings, leftOut }, index) =>
    leftOut && stitchings[index] ? [{ ...stitchings[index], rings }] : [],
  );
  return yield* layOver(shapes, broughtBack);
}
