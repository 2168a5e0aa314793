import type { EdgeSettings } from '../../design/edge';
import type { Pattern } from '../../design/pattern';
import type { Thread } from '../../design/thread';
import { labOfHex } from '../../lib/colour/lab';
import type { Task } from '../../lib/tasks/task';
import { matchSpools } from '../../spools/match-spools';
import { matchableSpools } from '../../spools/thread-set';
import { trueColourThread } from '../../spools/true-colour';

/** Most towels are white. */
const USUAL_CLOTH_RGB = '#ffffff';

/** The user's spool. Failing that, a knockdown vanishes into the cloth, and a border takes the design's darkest thread. */
export function* edgeSpool({ threads, blockThreads }: Pattern, edge: EdgeSettings): Task<Thread> {
  if (edge.spool) return edge.spool;
  if (edge.kind === 'knockdown') {
    const rgb = edge.clothRgb ?? USUAL_CLOTH_RGB;
    const offered = matchableSpools(edge.threadSet);
    if (!offered) return trueColourThread(rgb);
    return (yield* matchSpools([{ rgb, share: 1 }], offered))[0];
  }
  const lightness = blockThreads.map((index) => labOfHex(threads[index].rgb)[0]);
  return threads[blockThreads[lightness.indexOf(Math.min(...lightness))]];
}
