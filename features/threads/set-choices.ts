import { CHART_IDS, spoolKey, type Thread, type ThreadSet } from '@embroidery/engine/design';
import { DEFAULT_THREAD_SET, THREAD_CHARTS } from '@embroidery/engine/spools';
import { formatCount } from '@/utils/format';

export const SET_CHOICES = ['own', ...CHART_IDS, 'true'] as const;
/** A set by name. `own` follows My spools, where a ThreadSet holds a copy of them. */
export type SetChoice = (typeof SET_CHOICES)[number];

export function threadSetOf(choice: SetChoice, mySpools: Thread[]): ThreadSet {
  if (choice === 'true') return { kind: 'true' };
  if (choice !== 'own') return { kind: 'chart', chartId: choice };
  return mySpools.length > 0 ? { kind: 'own', spools: mySpools } : DEFAULT_THREAD_SET;
}

/** Undefined for a design's own spools that are not today's My spools. */
export function choiceOf(set: ThreadSet, mySpools: Thread[]): SetChoice | undefined {
  if (set.kind !== 'own') return set.kind === 'true' ? 'true' : set.chartId;
  const isSame = (spool: Thread, index: number): boolean => spoolKey(spool) === spoolKey(mySpools[index]);
  return set.spools.length === mySpools.length && set.spools.every(isSame) ? 'own' : undefined;
}

export function setName(set: ThreadSet, mySpools: Thread[]): string {
  if (set.kind !== 'own') return set.kind === 'true' ? 'True colours' : THREAD_CHARTS[set.chartId].name;
  return choiceOf(set, mySpools) ? 'My spools' : "This design's spools";
}

export function setDetail(set: ThreadSet): string {
  if (set.kind === 'true') return 'The best likeness. Match spools to them by eye.';
  return formatCount((set.kind === 'own' ? set.spools : THREAD_CHARTS[set.chartId].threads).length, 'spool');
}
