import type { AccountSummary, Plan, PlanKind } from '../contract';
import type { Entitlement } from '../db/schema';
import type { Books } from './books';

type PlanPeriod = Entitlement & { kind: PlanKind };

/** In order of time. A pass is not a plan. */
function planPeriods(books: Books): PlanPeriod[] {
  return books.entitlements.filter((period): period is PlanPeriod => period.kind !== 'pass7');
}

/** The last period that is paid for, unless the plan is over. */
export function lastPaidPeriod(books: Books): PlanPeriod | undefined {
  return planPeriods(books).findLast((period) => period.periodEnd > books.now);
}

/** Follows renewals without a gap from one period's end to the last one's. */
export function renewedEnd(books: Books, periodEnd: Date): Date {
  return planPeriods(books).reduce(
    (end, period) => (period.periodStart <= end && period.periodEnd > end ? period.periodEnd : end),
    periodEnd,
  );
}

function describe({ kind, status, periodEnd }: PlanPeriod, now: Date): Plan {
  return { kind, status: periodEnd > now ? status : 'expired', periodEnd: periodEnd.toISOString() };
}

/** Periods of one kind that follow each other are one plan, which ends with the last of them. */
export function describePlans(books: Books): Pick<AccountSummary, 'plan' | 'queuedPlans' | 'passEnd'> {
  const periods = planPeriods(books);
  const ahead = periods.filter(
    ({ kind, periodEnd }, index) => periodEnd > books.now && kind !== periods[index + 1]?.kind,
  );
  const [plan = null, ...queuedPlans] = (ahead.length > 0 ? ahead : periods.slice(-1)).map((period) =>
    describe(period, books.now),
  );
  const pass = books.entitlements.findLast(({ kind, periodEnd }) => kind === 'pass7' && periodEnd > books.now);
  return { plan, queuedPlans, passEnd: pass?.periodEnd.toISOString() ?? null };
}
