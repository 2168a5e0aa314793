import type { Bounds } from '../geometry/bounds';
import type { Thread } from './thread';

/** Every machine format counts in tenths of a millimetre. */
export const UNITS_PER_MM = 10;

/** How the needle gets to a hole. Each later value implies the ones before it: a colour change also trims. */
export const Command = { Stitch: 0, Jump: 1, Trim: 2, ColourChange: 3 } as const;
export type Command = (typeof Command)[keyof typeof Command];

/**
 * What the machine sews: one entry per needle hole, in tenths of a millimetre with y down.
 * Each colour block opens with `ColourChange`, the first one too, so no block is empty.
 */
export interface Pattern {
  x: Int32Array;
  y: Int32Array;
  commands: Uint8Array;
  /** The same list as the Artwork's, so it may hold threads that no block uses. */
  threads: Thread[];
  /** For each colour block in sewing order, its index into `threads`. */
  blockThreads: number[];
}

export interface ColourBlock {
  thread: Thread;
  threadIndex: number;
  /** The block's holes are `start` up to, but not including, `end`. */
  start: number;
  end: number;
}

export function colourBlocks(pattern: Pattern): ColourBlock[] {
  let end = 0;
  return pattern.blockThreads.map((threadIndex) => {
    const start = end;
    const next = pattern.commands.indexOf(Command.ColourChange, start + 1);
    end = next < 0 ? pattern.commands.length : next;
    return { thread: pattern.threads[threadIndex], threadIndex, start, end };
  });
}

/** The box around a range of holes, in the pattern's own units. */
export function patternBounds({ x, y }: Pick<Pattern, 'x' | 'y'>, start = 0, end = x.length): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let i = start; i < end; i++) {
    const holeX = x[i];
    const holeY = y[i];
    if (holeX < minX) minX = holeX;
    if (holeX > maxX) maxX = holeX;
    if (holeY < minY) minY = holeY;
    if (holeY > maxY) maxY = holeY;
  }
  return { minX, minY, maxX, maxY };
}
