import { DEFAULT_CHART_ID } from '../design/choices';
import type { Thread, ThreadSet } from '../design/thread';
import { THREAD_CHARTS } from './charts';

export const DEFAULT_THREAD_SET: ThreadSet = { kind: 'chart', chartId: DEFAULT_CHART_ID };

/** The spools of a set that the engine may choose from. */
export function matchableSpools({ chartId }: ThreadSet): Thread[] {
  return THREAD_CHARTS[chartId].matchable;
}
