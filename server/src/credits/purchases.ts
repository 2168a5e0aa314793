import { tz } from '@date-fns/tz';
import { addDays, addMonths, differenceInCalendarMonths } from 'date-fns';
import { eq } from 'drizzle-orm';
import { PASS_CREDITS, PASS_DAYS, PLAN_CREDITS_PER_MONTH, Refusal, TOP_UP_CREDITS } from '../contract';
import type { PlanKind, ProductId } from '../contract';
import { entitlements, type Entitlement } from '../db/schema';
import { appendEntries, type Books } from './books';
import { runningPlan } from './plans';

const PLAN_MONTHS: Record<PlanKind, number> = { monthly: 1, yearly: 12 };
// The server's own time zone must not move a period's end.
const IN_UTC = { in: tz('UTC') };

async function addPeriod(books: Books, period: Omit<Entitlement, 'id' | 'accountId' | 'status'>): Promise<void> {
  const row = { ...period, accountId: books.accountId, status: 'active' as const };
  books.entitlements.push(...(await books.db.insert(entitlements).values(row).returning()));
}

async function grantPass(books: Books, purchaseId: string): Promise<void> {
  const expiresAt = new Date(addDays(books.now, PASS_DAYS, IN_UTC));
  await addPeriod(books, { kind: 'pass7', anchor: books.now, periodStart: books.now, periodEnd: expiresAt });
  await appendEntries(books, { delta: PASS_CREDITS, reason: 'pass', bucket: 'pass', expiresAt, purchaseId });
}

/** While a plan runs, another purchase is its renewal: the new period begins where the last one ends. */
async function grantPlan(books: Books, kind: PlanKind, purchaseId: string): Promise<void> {
  const renewed = runningPlan(books);
  const anchor = renewed?.anchor ?? books.now;
  const monthsBefore = renewed ? differenceInCalendarMonths(renewed.periodEnd, anchor, IN_UTC) : 0;
  const monthStart = (month: number) => new Date(addMonths(anchor, monthsBefore + month, IN_UTC));
  await addPeriod(books, { kind, anchor, periodStart: monthStart(0), periodEnd: monthStart(PLAN_MONTHS[kind]) });
  const months = Array.from({ length: PLAN_MONTHS[kind] }, (_, month) => ({
    delta: PLAN_CREDITS_PER_MONTH,
    reason: 'period' as const,
    bucket: 'plan' as const,
    startsAt: monthStart(month) > books.now ? monthStart(month) : null,
    expiresAt: monthStart(month + 1),
    purchaseId,
  }));
  await appendEntries(books, ...months);
}

async function grantTopUp(books: Books, purchaseId: string): Promise<void> {
  const expiresAt = runningPlan(books)?.periodEnd;
  if (!expiresAt) throw new Refusal('needs-plan');
  await appendEntries(books, { delta: TOP_UP_CREDITS, reason: 'topup', bucket: 'topup', expiresAt, purchaseId });
}

/** Grants what a store has sold. A purchase that is reported twice counts once. */
export async function recordPurchase(books: Books, productId: ProductId, purchaseId: string): Promise<void> {
  if (books.entries.some((entry) => entry.purchaseId === purchaseId)) return;
  if (productId === 'pass7') return grantPass(books, purchaseId);
  if (productId === 'topup') return grantTopUp(books, purchaseId);
  return grantPlan(books, productId, purchaseId);
}

/** What is paid for stays, to the end of its period. */
export async function cancelPlan(books: Books): Promise<void> {
  const plan = runningPlan(books);
  if (!plan) throw new Refusal('needs-plan');
  plan.status = 'cancelled';
  await books.db.update(entitlements).set({ status: plan.status }).where(eq(entitlements.id, plan.id));
}
