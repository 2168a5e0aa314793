import type { Bounds } from '../lib/geometry/bounds';
import type { Pattern } from './pattern-schema';
import type { Thread } from './thread';

export type { Pattern };

/** Every machine format counts in tenths of a millimetre. */
export const UNITS_PER_MM = 10;

export const MAX_STITCHES = 2_000_000;

/** How the needle gets to a hole. Each later value implies the ones before it: a colour change also trims. */
export const Command = { Stitch: 0, Jump: 1, Trim: 2, ColourChange: 3 } as const;
export type Command = (typeof Command)[keyof typeof Command];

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
export function patternBounds({ x, y }: Record<'x' | 'y', ArrayLike<number>>, start = 0, end = x.length): Bounds {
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
