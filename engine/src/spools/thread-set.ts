import { DEFAULT_CHART_ID } from '../design/choices';
import type { Thread, ThreadSet } from '../design/thread';
import { THREAD_CHARTS } from './charts';
import { nearestSpool } from './rank-spools';
import { trueColourThread } from './true-colour';

export const DEFAULT_THREAD_SET: ThreadSet = { kind: 'chart', chartId: DEFAULT_CHART_ID };

/** The spools of a set that the engine may choose from. With true colours it is free to take any colour. */
export function matchableSpools(set: ThreadSet): Thread[] | undefined {
  if (set.kind === 'true') return undefined;
  return set.kind === 'own' ? set.spools : THREAD_CHARTS[set.chartId].matchable;
}

/** What a set sews one colour with. */
export function threadFor(rgb: string, set: ThreadSet): Thread {
  const spools = matchableSpools(set);
  return spools ? nearestSpool({ rgb }, spools) : trueColourThread(rgb);
}
