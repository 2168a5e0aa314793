import { format } from 'date-fns/format';
import type { LedgerLine, Plan } from '@embroidery/server/contract';

export const PLAN_NAMES = { monthly: 'Monthly plan', yearly: 'Yearly plan' };

export const LEDGER_LABELS: Record<LedgerLine['reason'], string> = {
  welcome: 'Welcome credits',
  pass: '7-day pass',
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

export function describePlanStatus({ status, periodEnd }: Plan): string {
  return `${PLAN_ENDINGS[status]} ${formatDay(periodEnd)}`;
}

export function describeLedgerLine({ createdAt, expiresAt, lapsed }: LedgerLine): string {
  const day = formatDay(createdAt);
  if (!expiresAt) return day;
  return `${day} · ${lapsed > 0 ? `${lapsed} expired on` : 'valid until'} ${formatDay(expiresAt)}`;
}
