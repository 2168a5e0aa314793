import { outlineOfMask } from '../../design/outline-of-mask';
import type { Grid } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { inBands, type Task } from '../../lib/tasks/task';

/** The smooth silhouette of a picture's alpha, without specks or pinholes under `smallestPx` pixels in area. */
export function* findOutline({ width, height, rgba }: Picture, smallestPx: number): Task<Grid<Uint8Array>> {
  const values = new Uint8Array(width * height);
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width, end = bottom * width; i < end; i++) values[i] = rgba[4 * i + 3] >> 7;
  });
  return yield* outlineOfMask({ width, height, values }, smallestPx);
}
