import type { Plan, PlanKind } from '../contract';
import type { Entitlement } from '../db/schema';
import type { Books } from './books';

type PlanPeriod = Entitlement & { kind: PlanKind };

/** In order of time. A pass is not a plan. */
function planPeriods(books: Books): PlanPeriod[] {
  return books.entitlements.filter((period): period is PlanPeriod => period.kind !== 'pass7');
}

/** The last period that is paid for, if the plan still runs. */
export function runningPlan(books: Books): PlanPeriod | undefined {
  return planPeriods(books).findLast((period) => period.periodEnd > books.now);
}

/** Follows renewals without a gap from one period's end to the last one's. */
export function renewedEnd(books: Books, periodEnd: Date): Date {
  return planPeriods(books).reduce(
    (end, period) => (period.periodStart <= end && period.periodEnd > end ? period.periodEnd : end),
    periodEnd,
  );
}

export function describePlan(books: Books): Plan | null {
  const last = planPeriods(books).at(-1);
  if (!last) return null;
  const status = last.periodEnd > books.now ? last.status : 'expired';
  return { kind: last.kind, status, periodEnd: last.periodEnd.toISOString() };
}
