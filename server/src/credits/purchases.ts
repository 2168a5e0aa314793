import { tz } from '@date-fns/tz';
import { addDays, addMonths, differenceInCalendarMonths } from 'date-fns';
import { eq } from 'drizzle-orm';
import { PASS_CREDITS, PASS_DAYS, PLAN_CREDITS_PER_MONTH, Refusal, TOP_UP_CREDITS } from '../contract';
import type { PlanKind, Sale } from '../contract';
import { entitlements, type Entitlement } from '../db/schema';
import { appendEntries, type Books } from './books';
import { lastPaidPeriod } from './plans';

const PLAN_MONTHS: Record<PlanKind, number> = { monthly: 1, yearly: 12 };

async function addPeriod(books: Books, period: Omit<Entitlement, 'id' | 'accountId' | 'status'>): Promise<void> {
  const row = { ...period, accountId: books.accountId, status: 'active' as const };
  books.entitlements.push(...(await books.db.insert(entitlements).values(row).returning()));
}

async function grantPass(books: Books, { purchaseId, timeZone }: Sale): Promise<void> {
  const expiresAt = new Date(addDays(books.now, PASS_DAYS, { in: tz(timeZone) }));
  await addPeriod(books, { kind: 'pass7', anchor: books.now, timeZone, periodStart: books.now, periodEnd: expiresAt });
  await appendEntries(books, { delta: PASS_CREDITS, reason: 'pass', bucket: 'pass', expiresAt, purchaseId });
}

/** While a plan runs, another purchase is its renewal: the new period begins where the last one ends. */
async function grantPlan(books: Books, kind: PlanKind, sale: Sale): Promise<void> {
  const renewed = lastPaidPeriod(books);
  const { anchor, timeZone } = renewed ?? { anchor: books.now, timeZone: sale.timeZone };
  const inZone = { in: tz(timeZone) };
  const periodStart = renewed?.periodEnd ?? books.now;
  const monthsBefore = differenceInCalendarMonths(periodStart, anchor, inZone);
  // An hour that the clocks repeat would not come back from `addMonths` as the same moment.
  const monthStart = (month: number) =>
    month === 0 ? periodStart : new Date(addMonths(anchor, monthsBefore + month, inZone));
  await addPeriod(books, { kind, anchor, timeZone, periodStart, periodEnd: monthStart(PLAN_MONTHS[kind]) });
  const months = Array.from({ length: PLAN_MONTHS[kind] }, (_, month) => ({
    delta: PLAN_CREDITS_PER_MONTH,
    reason: 'period' as const,
    bucket: 'plan' as const,
    startsAt: monthStart(month) > books.now ? monthStart(month) : null,
    expiresAt: monthStart(month + 1),
    purchaseId: sale.purchaseId,
  }));
  await appendEntries(books, ...months);
}

async function grantTopUp(books: Books, { purchaseId }: Sale): Promise<void> {
  const expiresAt = lastPaidPeriod(books)?.periodEnd;
  if (!expiresAt) throw new Refusal('needs-plan');
  await appendEntries(books, { delta: TOP_UP_CREDITS, reason: 'topup', bucket: 'topup', expiresAt, purchaseId });
}

/** Grants what a store has sold. A purchase that is reported twice counts once. */
export async function recordPurchase(books: Books, sale: Sale): Promise<void> {
  if (books.entries.some((entry) => entry.purchaseId === sale.purchaseId)) return;
  if (sale.productId === 'pass7') return grantPass(books, sale);
  if (sale.productId === 'topup') return grantTopUp(books, sale);
  return grantPlan(books, sale.productId, sale);
}

/** What is paid for stays, to the end of its period. */
export async function cancelPlan(books: Books): Promise<void> {
  const plan = lastPaidPeriod(books);
  if (!plan) throw new Refusal('needs-plan');
  plan.status = 'cancelled';
  await books.db.update(entitlements).set({ status: plan.status }).where(eq(entitlements.id, plan.id));
}
