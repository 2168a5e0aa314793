import { MAX_SIZE_MM } from '../../design/digitize-limits';
import type { Note } from '../../design/note';
import { findComponents } from '../../lib/raster/components';
import { quantile } from '../../lib/raster/quantile';
import type { Task } from '../../lib/tasks/task';
import { BARE, type LabelMap } from '../trace/label-map';

/** Thread closes a space between lines that is smaller than this. */
const CLOSED_MM2 = 1.5;
const OPEN_MM2 = 3;
const MOST_CLOSED = { count: 100, share: 0.4 };

/** Says so when most of the spaces between a drawing's lines are too small to stay open. */
export function* fineDetailNotes(labels: LabelMap, pxPerMm: number, sizeMm: number): Task<Note[]> {
  const spacesMm2 = (yield* findComponents(labels)).components
    .filter(({ value, areaPx }) => value === BARE && areaPx > 2)
    .map(({ areaPx }) => areaPx / pxPerMm ** 2);
  const closed = spacesMm2.filter((areaMm2) => areaMm2 < CLOSED_MM2);
  if (closed.length < Math.max(MOST_CLOSED.count, MOST_CLOSED.share * spacesMm2.length)) return [];
  const neededMm = 10 * Math.ceil((sizeMm * Math.sqrt(OPEN_MM2 / quantile(closed, 0.7))) / 10);
  const larger = neededMm <= MAX_SIZE_MM ? `Make it about ${neededMm} mm, or crop it.` : 'Crop it to a part.';
  return [{ message: `The lines are too fine for this size, and will run together. ${larger}` }];
}
