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
  const values = new Uint8Array(width * height);
  for (let i = 0; i < pixels.length; i++) values[pixels[i]] = 1;
  // A pixel is looked at again only when a neighbour has gone, so a thick line costs no more than its area.
  const listedIn = new Uint8Array(values.length);
  for (let round = 1, waiting = pixels; waiting.length > 0; round = (round % 255) + 1) {
    const worn: number[] = [];
    for (const side of [-width, width, 1, -1]) yield* wearSide(values, width, waiting, side, worn);
    const next: number[] = [];
    yield* inChunks(worn.length, 2 * LISTED_PER_CHUNK, (start, end) => {
      for (let i = start; i < end; i++) {
        for (let side = 0; side < 8; side++) {
          const at = worn[i] + around[side];
          if (values[at] === 0 || listedIn[at] === round) continue;
          listedIn[at] = round;
          next.push(at);
        }
      }
    });
    waiting = next;
  }
  return { width, values, around, pixels: pixels.filter((at) => values[at]) };
}

function* wearSide(values: Uint8Array, width: number, pixels: number[], side: number, worn: number[]): Task<void> {
  const exposed: number[] = [];
  yield* inChunks(pixels.length, 8 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const at = pixels[i];
      if (values[at + side] < values[at]) exposed.push(at);
    }
  });
  yield* inChunks(exposed.length, 2 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const at = exposed[i];
      const below = (values[at + width + 1] << 1) | (values[at + width] << 2) | (values[at + width - 1] << 3);
      const above = (values[at - width - 1] << 5) | (values[at - width] << 6) | (values[at - width + 1] << 7);
      if (IS_SPARE[values[at + 1] | below | (values[at - 1] << 4) | above] === 0) continue;
      values[at] = 0;
      worn.push(at);
    }
  });
}
