import { findComponents, largestPiecePx, paintComponents } from '../../lib/raster/components';
import type { Mask } from '../../lib/raster/grid';
import type { Task } from '../../lib/tasks/task';
import { touchesBorder } from './nesting';

/** As shares of the largest piece: smaller pieces are clutter, and smaller holes are slips. */
const LEAST_PIECE_SHARE = 0.1;
const LEAST_HOLE_SHARE = 0.006;

/** Clears a photo's mask of specks and pinholes, in place. Returns the area of its largest piece. */
export function* keepMainPieces(mask: Mask): Task<number> {
  const found = yield* findComponents(mask);
  const largestPx = largestPiecePx(found.components);
  const isKept = found.components.map((component) =>
    component.value
      ? component.areaPx >= LEAST_PIECE_SHARE * largestPx
      : component.areaPx < LEAST_HOLE_SHARE * largestPx && !touchesBorder(component, found),
  );
  yield* paintComponents(found, isKept.map(Number), mask.values);
  return largestPx;
}
