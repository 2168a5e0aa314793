import type { ShapeArtwork } from '../../../design/artwork';
import { orientRings } from '../../../lib/geometry/offset-ring';
import type { Ring } from '../../../lib/geometry/rings';
import type { Task } from '../../../lib/tasks/task';
import type { PartOrder, SewOrder } from '../../sewing';
import { joinAreas } from './join-areas';
import { layOver } from './lay-over';

/** One connected area that is sewn one way, in the Artwork's millimetres. */
export interface Shape extends Pick<PartOrder, 'threadIndex' | 'stitchType' | 'directionDeg'> {
  rings: Ring[];
  /** It was laid over other shapes, and is sewn after them. */
  isOnTop?: boolean;
}

type PartShape = Shape & { rgb: string };

/** Neighbours of different colours that came to share a spool and a stitch become one shape. */
function* joinAlike(parts: PartShape[]): Task<Shape[]> {
  const groups = new Map<string, { shapes: Shape[]; colours: Set<string> }>();
  for (const { rgb, ...shape } of parts) {
    const key = [shape.threadIndex, shape.stitchType, shape.directionDeg, shape.isOnTop].join();
    const group = groups.get(key) ?? { shapes: [], colours: new Set() };
    groups.set(key, group);
    group.shapes.push(shape);
    group.colours.add(rgb);
  }
  const sewn: Shape[] = [];
  for (const { shapes, colours } of groups.values()) {
    const joined = colours.size > 1 && (yield* joinAreas(shapes.map(({ rings }) => orientRings(rings))));
    sewn.push(...(joined ? joined.map((rings) => ({ ...shapes[0], rings })) : shapes));
  }
  return sewn;
}

/** The Parts that are sewn, as shapes that do not overlap. */
export function* shapesToSew({ parts }: ShapeArtwork, order: SewOrder): Task<Shape[]> {
  const [kept, broughtBack]: PartShape[][] = [[], []];
  parts.forEach(({ rgb, rings, leftOut, ...asked }, index) => {
    const {
      isSewn,
      threadIndex,
      stitchType = asked.stitchType,
      directionDeg = asked.directionDeg,
    } = order.parts[index];
    if (isSewn) (leftOut ? broughtBack : kept).push({ rgb, rings, threadIndex, stitchType, directionDeg });
  });
  return yield* layOver(yield* joinAlike(kept), broughtBack);
}
