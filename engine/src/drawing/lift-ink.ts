import type { Picture } from '../model/picture';
import { blur } from '../raster/blur';
import { inChunks, type Task } from '../tasks/task';

/** Takes a drawing off its paper: the result's alpha is the ink. */
export function* liftInk({ width, height, rgba }: Picture): Task<Picture> {
  const values = new Uint8Array(width * height);
  yield* inChunks(values.length, 16_384, (start, end) => {
    for (let i = start; i < end; i++) values[i] = rgba[4 * i + 3] < 128 ? 255 : rgba[4 * i + 1];
  });
  const paper = (yield* blur({ width, height, values }, width / 20)).values;
  const ink = rgba.slice();
  yield* inChunks(values.length, 16_384, (start, end) => {
    for (let i = start; i < end; i++) ink[4 * i + 3] = values[i] < 0.8 * paper[i] ? 255 : 0;
  });
  return { width, height, rgba: ink };
}
