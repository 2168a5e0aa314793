import { PatternBuilder } from '@embroidery/engine/design';
import type { Task } from '@embroidery/engine/lib';
import type { LiveStitches } from './draw-stitches';
import { makeLiveStitches } from './stitch-art';

/** Half of an ordinary design, so that the cloth shows at its usual scale. */
const REACH_UNITS = 500;

/** A stitch that is not sewn yet. It shows nothing, but has the GPU compile all that real ones need. */
export function* blankStitches(): Task<LiveStitches> {
  const builder = new PatternBuilder();
  builder.hole(0, 0);
  builder.hole(REACH_UNITS, REACH_UNITS);
  const pattern = builder.build([{ rgb: '#000000', name: '', code: '', brand: '' }]);
  return { ...(yield* makeLiveStitches(pattern, 'thread')), holeCount: 1 };
}
