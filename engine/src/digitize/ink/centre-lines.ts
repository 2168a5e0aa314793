import { inChunks, type Task } from '../../lib/tasks/task';
import { LISTED_PER_CHUNK } from '../trace/label-map';
import { emptyList, listed, type PixelList } from './pixel-list';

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
  pixels: Int32Array;
}

/** Wears the listed pixels down to their centre lines, which stay joined as they were. */
export function* centreLines(pixels: Int32Array, width: number, height: number): Task<Skeleton> {
  const around = [1, width + 1, width, width - 1, -1, -width - 1, -width, 1 - width];
  const values = new Uint8Array(width * height);
  yield* inChunks(pixels.length, 16 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) values[pixels[i]] = 1;
  });
  const [next, worn, exposed] = [0, 1, 2].map(() => emptyList(pixels.length));
  // A pixel is looked at again only when a neighbour has gone, so a thick line costs no more than its area.
  const listedIn = new Uint8Array(values.length);
  for (let round = 1, waiting = pixels; waiting.length > 0; round = (round % 255) + 1) {
    worn.count = next.count = 0;
    for (const side of [-width, width, 1, -1]) {
      exposed.count = 0;
      yield* inChunks(waiting.length, 8 * LISTED_PER_CHUNK, (start, end) =>
        listExposed(values, waiting.subarray(start, end), side, exposed),
      );
      yield* inChunks(exposed.count, 2 * LISTED_PER_CHUNK, (start, end) =>
        wear(values, width, exposed.items.subarray(start, end), worn),
      );
    }
    yield* inChunks(worn.count, 2 * LISTED_PER_CHUNK, (start, end) => {
      const [gone, steps, left, rounds, now] = [worn.items, around, values, listedIn, round];
      for (let i = start; i < end; i++) {
        for (let side = 0, from = gone[i]; side < 8; side++) {
          const at = from + steps[side];
          if (left[at] !== 0 && rounds[at] !== now) rounds[(next.items[next.count++] = at)] = now;
        }
      }
    });
    waiting = listed(next);
  }
  exposed.count = 0;
  yield* inChunks(pixels.length, 16 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) if (values[pixels[i]]) exposed.items[exposed.count++] = pixels[i];
  });
  return { width, values, around, pixels: listed(exposed) };
}

function listExposed(values: Uint8Array, pixels: Int32Array, side: number, exposed: PixelList): void {
  for (let i = 0, count = pixels.length; i < count; i++) {
    const at = pixels[i];
    if (values[at + side] === 0 && values[at] === 1) exposed.items[exposed.count++] = at;
  }
}

function wear(values: Uint8Array, width: number, exposed: Int32Array, worn: PixelList): void {
  for (let i = 0, count = exposed.length; i < count; i++) {
    const at = exposed[i];
    const below = (values[at + width + 1] << 1) | (values[at + width] << 2) | (values[at + width - 1] << 3);
    const above = (values[at - width - 1] << 5) | (values[at - width] << 6) | (values[at - width + 1] << 7);
    if (IS_SPARE[values[at + 1] | below | (values[at - 1] << 4) | above]) values[(worn.items[worn.count++] = at)] = 0;
  }
}
