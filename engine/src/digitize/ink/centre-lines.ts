import { inChunks, type Task } from '../../lib/tasks/task';
import { LISTED_PER_CHUNK, type LabelMap } from '../trace/label-map';
import { DISSOLVED } from '../trace/refill';
import { THIN_FLAG } from '../trace/thin-pixels';

/** For each pattern of eight neighbours, clockwise from the right: the middle can go without parting or shortening them. */
const IS_SPARE = Uint8Array.from({ length: 256 }, (_, pattern) => {
  const has = (side: number): number => (pattern >> (side % 8)) & 1;
  const groups = [0, 2, 4, 6].filter((side) => !has(side) && (has(side + 1) || has(side + 2))).length;
  return Number(groups === 1 && (pattern & (pattern - 1)) !== 0);
});

interface Thinning {
  values: Uint8Array;
  /** Index steps to the eight neighbours, clockwise from the right. */
  around: number[];
}

/**
 * Wears the listed pixels, flagged thin, down to lines one pixel wide that stay joined to each other and to the wide
 * parts. Spurs shorter than `spurPx` go too. Worn pixels become DISSOLVED; the rest are returned.
 */
export function* centreLines({ width, values }: LabelMap, thin: number[], spurPx: number): Task<number[]> {
  const thinning = { values, around: [1, width + 1, width, width - 1, -1, -width - 1, -width, 1 - width] };
  let left = thin;
  for (let count = Infinity; left.length < count;) {
    count = left.length;
    for (const side of [-width, width, 1, -1]) left = yield* wearSide(thinning, left, side);
  }
  const spurs: number[][] = [];
  yield* inChunks(left.length, LISTED_PER_CHUNK / 2, (start, end) => {
    for (let i = start; i < end; i++)
      if (neighboursOf(thinning, left[i]).length === 1) spurs.push(spurFrom(thinning, left[i], spurPx));
  });
  for (const at of spurs.flat()) values[at] = DISSOLVED;
  return left.filter((at) => values[at] !== DISSOLVED);
}

function* wearSide({ values, around }: Thinning, pixels: number[], side: number): Task<number[]> {
  const exposed: number[] = [];
  const kept: number[] = [];
  yield* inChunks(pixels.length, 4 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const at = pixels[i];
      ((values[at + side] | THIN_FLAG) === values[at] ? kept : exposed).push(at);
    }
  });
  yield* inChunks(exposed.length, LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const at = exposed[i];
      let pattern = 0;
      for (let bit = 0; bit < 8; bit++) if ((values[at + around[bit]] | THIN_FLAG) === values[at]) pattern |= 1 << bit;
      if (IS_SPARE[pattern]) values[at] = DISSOLVED;
      else kept.push(at);
    }
  });
  return kept;
}

function neighboursOf({ values, around }: Thinning, at: number): number[] {
  const neighbours: number[] = [];
  for (let bit = 0; bit < 8; bit++)
    if ((values[at + around[bit]] | THIN_FLAG) === values[at]) neighbours.push(at + around[bit]);
  return neighbours;
}

/** The pixels from a line's end to a fork or a wide part, if that is near. A dash that meets neither is no spur. */
function spurFrom(thinning: Thinning, end: number, spurPx: number): number[] {
  const spur: number[] = [];
  for (let at = end; spur.length <= spurPx;) {
    const onward = neighboursOf(thinning, at).filter((next) => !spur.includes(next));
    if (onward.length === 0) break;
    if (onward.length > 1 || thinning.values[at] < THIN_FLAG) return spur;
    spur.push(at);
    at = onward[0];
  }
  return [];
}
