import { format } from 'date-fns/format';
import type { LedgerLine, Plan, PlanKind } from '@embroidery/server/contract';
import type { Plans } from './standing';

export const PLAN_NAMES = { monthly: 'Monthly plan', yearly: 'Yearly plan' };

export const PASS_NAME = '7-day pass';

export const LEDGER_LABELS: Record<LedgerLine['reason'], string> = {
  welcome: 'Welcome credits',
  pass: PASS_NAME,
  period: 'Plan credits',
  topup: 'Top-up',
  coupon: 'Coupon',
  spend: 'Design made',
  refund: 'Refund',
};

const PLAN_ENDINGS = { active: 'Active. Renews on', cancelled: 'Cancelled. Ends on', expired: 'Ended on' };

export function formatDay(isoTime: string): string {
  return format(new Date(isoTime), 'd MMM yyyy');
}

function describePlanStatus({ status, periodEnd }: Plan, before?: Plan, after?: Plan): string {
  const end = formatDay(periodEnd);
  if (before) {
    const start = `Starts on ${formatDay(before.periodEnd)}`;
    return status === 'active' && !after ? start : `${start}. Ends on ${end}`;
  }
  return after ? `Active until ${end}` : `${PLAN_ENDINGS[status]} ${end}`;
}

/** The plan that runs or last ran, then each that follows it. */
export function describePlans({ plan, queuedPlans }: Plans): { kind: PlanKind; status: string }[] {
  const plans = plan ? [plan, ...queuedPlans] : [];
  return plans.map((each, index) => ({
    kind: each.kind,
    status: describePlanStatus(each, plans[index - 1], plans[index + 1]),
  }));
}

export function describeLedgerLine({ createdAt, expiresAt, lapsed }: LedgerLine): string {
  const day = formatDay(createdAt);
  if (!expiresAt) return day;
  return `${day} · ${lapsed > 0 ? `${lapsed} expired on` : 'valid until'} ${formatDay(expiresAt)}`;
}
