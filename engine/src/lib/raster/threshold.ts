import { inBands, type Task } from '../tasks/task';
import type { Grid, Mask } from './grid';

function markAbove(values: ArrayLike<number>, level: number, out: Uint8Array, start: number, end: number): void {
  for (let i = start; i < end; i++) if (values[i] > level) out[i] = 1;
}

/** One where the grid's value is greater than `level`, zero elsewhere. */
export function* maskAbove({ width, height, values }: Grid<ArrayLike<number>>, level: number): Task<Mask> {
  const marks = new Uint8Array(width * height);
  yield* inBands(width, height, (top, bottom) => markAbove(values, level, marks, top * width, bottom * width));
  return { width, height, values: marks };
}
