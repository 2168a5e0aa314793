import { CHART_IDS, type Thread, type ThreadSet } from '@embroidery/engine/design';
import { CHART_SPOOLS, THREAD_CHARTS } from '@embroidery/engine/spools';
import { choiceOf } from './set-choices';

/** One list that the spool picker can show. */
export interface Shelf {
  label: string;
  spools: Thread[];
}

export const CHART_SHELVES: Shelf[] = CHART_IDS.map((id) => ({
  label: THREAD_CHARTS[id].brand,
  spools: THREAD_CHARTS[id].threads,
}));

/** The design's own set first. True colours have no spools of their own, so they start with every chart. */
export function shelvesFor(set: ThreadSet, mySpools: Thread[]): Shelf[] {
  const mine = mySpools.length > 0 ? [{ label: 'My spools', spools: mySpools }] : [];
  if (set.kind === 'true') return [{ label: 'All charts', spools: CHART_SPOOLS }, ...mine, ...CHART_SHELVES];
  if (set.kind === 'chart') {
    const own = CHART_SHELVES[CHART_IDS.indexOf(set.chartId)];
    return [own, ...mine, ...CHART_SHELVES.filter((shelf) => shelf !== own)];
  }
  const kept = choiceOf(set, mySpools) ? [] : [{ label: 'This design', spools: set.spools }];
  return [...kept, ...mine, ...CHART_SHELVES];
}
