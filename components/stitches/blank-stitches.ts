import { Command, type Pattern } from '@embroidery/engine/design';
import type { Task } from '@embroidery/engine/lib';
import type { LiveStitches } from './draw-stitches';
import { makeLiveStitches } from './stitch-art';

/** Half of an ordinary design, so that the cloth shows at its usual scale. */
const REACH_UNITS = 500;

/** One stitch: drawing it has the GPU compile all that a real pattern needs. */
const ONE_STITCH: Pattern = {
  x: Int32Array.of(0, REACH_UNITS),
  y: Int32Array.of(0, REACH_UNITS),
  commands: Uint8Array.of(Command.ColourChange, Command.Stitch),
  threads: [{ rgb: '#000000', name: '', code: '', brand: '' }],
  blockThreads: [0],
};

/** That stitch before it is sewn, so that nothing shows. */
export function* blankStitches(): Task<LiveStitches> {
  return { ...(yield* makeLiveStitches(ONE_STITCH, 'thread')), holeCount: 1 };
}
