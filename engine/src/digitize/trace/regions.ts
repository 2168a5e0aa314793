import { findComponents, type Components } from '../../lib/raster/components';
import { inChunks, type Task } from '../../lib/tasks/task';
import type { LabelMap } from './label-map';

export interface Regions extends Components {
  /** For each component, the length of its border with each neighbour, in pixel sides. */
  borders: Map<number, number>[];
}

const ROWS_PER_CHUNK = 32;

/** The connected areas of one label, and which ones touch. The bare margin is always the first. */
export function* findRegions(labels: LabelMap): Task<Regions> {
  const found = yield* findComponents(labels);
  const regions = { ...found, borders: found.components.map(() => new Map<number, number>()) };
  yield* inChunks(labels.height - 1, ROWS_PER_CHUNK, (top, bottom) => {
    for (let y = top; y < bottom; y++) measureRow(regions, y + 1);
  });
  return regions;
}

export function addBorder(borders: Map<number, number>[], one: number, other: number, length: number): void {
  const total = (borders[one].get(other) ?? 0) + length;
  borders[one].set(other, total);
  borders[other].set(one, total);
}

function measureRow({ width, runs: { starts, firstOfRow, owners }, borders }: Regions, y: number): void {
  const first = firstOfRow[y];
  let above = firstOfRow[y - 1];
  for (let run = first, end = firstOfRow[y + 1]; run < end; run++) {
    const owner = owners[run];
    if (run > first) addBorder(borders, owner, owners[run - 1], 1);
    for (let at = starts[run] - width, last = starts[run + 1] - width; at < last;) {
      const aboveEnd = starts[above + 1];
      const to = aboveEnd < last ? aboveEnd : last;
      if (owners[above] !== owner) addBorder(borders, owner, owners[above], to - at);
      if (to === aboveEnd) above++;
      at = to;
    }
  }
}
