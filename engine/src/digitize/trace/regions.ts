import type { Components } from '../../lib/raster/components';
import { mapInTurns, type Task } from '../../lib/tasks/task';
import type { LabelMap } from './label-map';
import { findPatches } from './patchwork';

export interface Regions extends Components {
  /** For each component, the length of its border with each neighbour, in pixel sides. */
  borders: Map<number, number>[];
}

/** The patches by number, for work that merges none. The bare margin is always the first. */
export function* findRegions(labels: LabelMap): Task<Regions> {
  const { found, patches } = yield* findPatches(labels, 1);
  const borders = yield* mapInTurns(patches, ({ seams }) => {
    const lengthsPx = new Map<number, number>();
    seams.forEach(({ lengthPx }, { index }) => lengthsPx.set(index, lengthPx));
    return lengthsPx;
  });
  return { ...found, borders };
}
