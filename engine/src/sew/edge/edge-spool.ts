import type { EdgeSettings } from '../../design/edge';
import type { Pattern } from '../../design/pattern';
import type { Thread } from '../../design/thread';
import { labOfHex } from '../../lib/colour/lab';
import { threadFor } from '../../spools/thread-set';

/** Most towels are white. */
const USUAL_CLOTH_RGB = '#ffffff';

/** The user's spool. Failing that, a knockdown vanishes into the cloth, and a border takes the design's darkest thread. */
export function edgeSpool({ threads, blockThreads }: Pattern, edge: EdgeSettings): Thread {
  if (edge.spool) return edge.spool;
  if (edge.kind === 'knockdown') return threadFor(edge.clothRgb ?? USUAL_CLOTH_RGB, edge.threadSet);
  const lightness = blockThreads.map((index) => labOfHex(threads[index].rgb)[0]);
  return threads[blockThreads[lightness.indexOf(Math.min(...lightness))]];
}
