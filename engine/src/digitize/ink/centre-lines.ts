import { inChunks, type Task } from '../../lib/tasks/task';
import { LISTED_PER_CHUNK } from '../trace/label-map';

/** For each pattern of eight neighbours, clockwise from the right: the middle can go without parting or shortening them. */
const IS_SPARE = Uint8Array.from({ length: 256 }, (_, pattern) => {
  const has = (side: number): number => (pattern >> (side % 8)) & 1;
  const groups = [0, 2, 4, 6].filter((side) => !has(side) && (has(side + 1) || has(side + 2))).length;
  return Number(groups === 1 && (pattern & (pattern - 1)) !== 0);
});

/** Lines one pixel wide. */
export interface Skeleton {
  width: number;
  /** 1 on a line. */
  values: Uint8Array;
  /** Index steps to the eight neighbours, clockwise from the right. */
  around: number[];
  pixels: number[];
}

/** Wears the listed pixels down to their centre lines, which stay joined as they were. */
export function* centreLines(pixels: number[], width: number, height: number): Task<Skeleton> {
  const around = [1, width + 1, width, width - 1, -1, -width - 1, -width, 1 - width];
  const skeleton = { width, values: new Uint8Array(width * height), around, pixels };
  for (let i = 0; i < pixels.length; i++) skeleton.values[pixels[i]] = 1;
  for (let count = Infinity; skeleton.pixels.length < count;) {
    count = skeleton.pixels.length;
    for (const side of [-width, width, 1, -1]) skeleton.pixels = yield* wearSide(skeleton, side);
  }
  return skeleton;
}

function* wearSide({ values, width, pixels }: Skeleton, side: number): Task<number[]> {
  const exposed: number[] = [];
  const kept: number[] = [];
  yield* inChunks(pixels.length, 8 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) (values[pixels[i] + side] ? kept : exposed).push(pixels[i]);
  });
  yield* inChunks(exposed.length, 2 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const at = exposed[i];
      const below = (values[at + width + 1] << 1) | (values[at + width] << 2) | (values[at + width - 1] << 3);
      const above = (values[at - width - 1] << 5) | (values[at - width] << 6) | (values[at - width + 1] << 7);
      if (IS_SPARE[values[at + 1] | below | (values[at - 1] << 4) | above]) values[at] = 0;
      else kept.push(at);
    }
  });
  return kept;
}
