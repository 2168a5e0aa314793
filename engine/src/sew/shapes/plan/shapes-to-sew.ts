import type { ShapeArtwork } from '../../../design/artwork';
import { orientRings } from '../../../lib/geometry/offset-ring';
import type { Ring } from '../../../lib/geometry/rings';
import type { Task } from '../../../lib/tasks/task';
import type { PartOrder, SewOrder } from '../../sewing';
import { joinAreas } from './join-areas';

/** One connected area that is sewn one way, in the Artwork's millimetres. */
export interface Shape extends Pick<PartOrder, 'threadIndex' | 'stitchType' | 'directionDeg'> {
  rings: Ring[];
}

/** The Parts that are sewn. Neighbours of different colours that came to share a spool and a stitch become one shape. */
export function* shapesToSew({ parts }: ShapeArtwork, order: SewOrder): Task<Shape[]> {
  const groups = new Map<string, { shapes: Shape[]; colours: Set<string> }>();
  parts.forEach((part, index) => {
    const { isSewn, threadIndex, stitchType = part.stitchType, directionDeg = part.directionDeg } = order.parts[index];
    if (!isSewn) return;
    const key = [threadIndex, stitchType, directionDeg].join();
    const group = groups.get(key) ?? { shapes: [], colours: new Set() };
    groups.set(key, group);
    group.shapes.push({ threadIndex, stitchType, directionDeg, rings: part.rings });
    group.colours.add(part.rgb);
  });
  const sewn: Shape[] = [];
  for (const { shapes, colours } of groups.values()) {
    const joined = colours.size > 1 && (yield* joinAreas(shapes.map(({ rings }) => orientRings(rings))));
    sewn.push(...(joined ? joined.map((rings) => ({ ...shapes[0], rings })) : shapes));
  }
  return sewn;
}
