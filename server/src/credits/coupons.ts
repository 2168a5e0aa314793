import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { normalizeCode, Refusal, type CallBody } from '../contract';
import type { Database } from '../db/database';
import { coupons } from '../db/schema';
import { randomCode } from '../secrets';
import { appendEntries, type Books } from './books';

const COUPON_GROUPS = 3;

/** `expiresAt` ends both the code and the credits that it gave. */
export async function createCoupon(db: Database, terms: { credits: number; expiresAt?: Date }): Promise<string> {
  const code = randomCode(COUPON_GROUPS);
  await db.insert(coupons).values({ ...terms, code: normalizeCode(code) });
  return code;
}

/** Returns the credits added. The attempt that redeemed a code may be repeated, and adds nothing more. */
export async function redeemCoupon(books: Books, { code, attemptId }: CallBody<'redeemCoupon'>): Promise<number> {
  const hasCode = eq(coupons.code, normalizeCode(code));
  const [earlier] = await books.db
    .select()
    .from(coupons)
    .where(and(hasCode, eq(coupons.redeemedBy, books.accountId)));
  if (earlier && earlier.attemptId === attemptId) return earlier.credits;

  const isUsable = and(isNull(coupons.redeemedAt), or(isNull(coupons.expiresAt), gt(coupons.expiresAt, books.now)));
  const [coupon] = await books.db
    .update(coupons)
    .set({ redeemedBy: books.accountId, redeemedAt: books.now, attemptId })
    .where(and(hasCode, isUsable))
    .returning();
  if (!coupon) throw new Refusal('invalid-code');
  const { credits, expiresAt } = coupon;
  await appendEntries(books, { delta: credits, reason: 'coupon', bucket: 'coupon', expiresAt });
  return credits;
}
