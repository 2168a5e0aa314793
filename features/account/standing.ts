// What the server last said, brought forward by the phone's clock, so that it stays true offline.
import type { AccountSummary, Credits, Plan, Voucher } from '@embroidery/server/contract';
import type { Wallet } from './types';

export type Plans = Pick<AccountSummary, 'plan' | 'queuedPlans' | 'passEnd'>;

function isValidAt(atMs: number, from: string | null | undefined, until: string | null): boolean {
  return (!from || Date.parse(from) <= atMs) && (!until || Date.parse(until) > atMs);
}

function creditsAt(credits: Credits[], atMs: number): Credits[] {
  return credits.filter(({ count, startsAt, expiresAt }) => count > 0 && isValidAt(atMs, startsAt, expiresAt));
}

/** The credits that are valid now, less the offline designs that the server has not heard of. */
export function balanceOf({ summary, queue }: Wallet, nowMs = Date.now()): number | null {
  if (!summary) return null;
  const credits = summary.credits.map((each) => ({ ...each }));
  for (const { contentHash, spentAt } of queue) {
    const [first] = creditsAt(credits, Date.parse(spentAt));
    if (first && !summary.ledger.some((line) => line.contentHash === contentHash)) first.count -= 1;
  }
  return creditsAt(credits, nowMs).reduce((sum, { count }) => sum + count, 0);
}

export function usableVouchers({ vouchers }: Wallet, nowMs = Date.now()): Voucher[] {
  return vouchers.filter(({ usableFrom, expiresAt }) => isValidAt(nowMs, usableFrom, expiresAt));
}

/** The server has said that the daily cap is reached. */
export function hasVouchersForTomorrow({ vouchers }: Wallet): boolean {
  return vouchers.some(({ usableFrom }) => !isValidAt(Date.now(), usableFrom, null));
}

export function plansOf({ summary }: Wallet, nowMs: number): Plans {
  const isAhead = (end: string) => Date.parse(end) > nowMs;
  const paid = summary?.plan ? [summary.plan, ...summary.queuedPlans] : [];
  const ended = paid.slice(-1).map((last): Plan => ({ ...last, status: 'expired' }));
  const [plan = ended[0] ?? null, ...queuedPlans] = paid.filter(({ periodEnd }) => isAhead(periodEnd));
  return { plan, queuedPlans, passEnd: summary?.passEnd && isAhead(summary.passEnd) ? summary.passEnd : null };
}
