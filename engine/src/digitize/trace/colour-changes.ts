import { inChunks, type Task } from '../../lib/tasks/task';
import type { LabelMap } from './label-map';

const SAMPLED_ROW_STEP = 7;
const ROWS_PER_CHUNK = 32;

/** Estimates from a sample of rows how often the label changes along them. */
export function* countColourChanges({ width, height, values }: LabelMap): Task<number> {
  let changes = 0;
  yield* inChunks(Math.floor(height / SAMPLED_ROW_STEP), ROWS_PER_CHUNK, (start, end) => {
    for (let row = start; row < end; row++) {
      const first = row * SAMPLED_ROW_STEP * width;
      for (let at = first + 1; at < first + width; at++) if (values[at] !== values[at - 1]) changes++;
    }
  });
  return changes * SAMPLED_ROW_STEP;
}
