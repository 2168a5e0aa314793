import { tz } from '@date-fns/tz';
import { addDays, startOfDay } from 'date-fns';
import { PLAN_SPENDS_PER_DAY } from '../contract';
import type { LedgerEntry } from '../db/schema';
import type { Books } from './books';
import { lastPaidPeriod, renewedEnd } from './plans';

/** What has become of one entry that gave credits. */
export interface Grant {
  id: string;
  bucket: LedgerEntry['bucket'];
  startsAt: Date;
  expiresAt: Date | null;
  unspent: number;
}

/** A calendar day, as a device sees it. */
export interface Day {
  at: Date;
  timeZone: string;
}

export function hasExpired({ expiresAt }: Grant, at: Date): boolean {
  return expiresAt !== null && expiresAt <= at;
}

/** Every grant, past and to come, in the order of the ledger. */
export function listGrants(books: Books): Grant[] {
  const spent = new Map<string | null, number>();
  for (const { grantId, delta } of books.entries) spent.set(grantId, (spent.get(grantId) ?? 0) - delta);
  return books.entries
    .filter((entry) => entry.delta > 0)
    .map(({ id, bucket, delta, startsAt, createdAt, expiresAt: recordedEnd }) => ({
      id,
      bucket,
      // Copies of the server differ a little in their clocks, and a grant that another made has begun.
      startsAt: startsAt ?? (createdAt < books.now ? createdAt : books.now),
      expiresAt: bucket === 'topup' && recordedEnd ? renewedEnd(books, recordedEnd) : recordedEnd,
      unspent: delta - (spent.get(id) ?? 0),
    }));
}

/** Later than any date, in the order in which such credits are spent. */
const UNDATED_MS = { renewingTopUp: 1e16, coupon: 2e16, welcome: 3e16 };

/** The grants with credits left, by when they would really lapse. A plan's capped credits win a tie. */
export function grantsInSpendOrder(books: Books): Grant[] {
  const isRenewing = lastPaidPeriod(books)?.status === 'active';
  function lapseMs(grant: Grant): number {
    if (grant.bucket === 'welcome') return UNDATED_MS.welcome;
    if (grant.bucket === 'topup' && isRenewing && !hasExpired(grant, books.now)) return UNDATED_MS.renewingTopUp;
    return grant.expiresAt?.getTime() ?? UNDATED_MS.coupon;
  }
  return listGrants(books)
    .filter((grant) => grant.unspent > 0)
    .sort((a, b) => lapseMs(a) - lapseMs(b) || Number(b.bucket === 'plan') - Number(a.bucket === 'plan'));
}

/** Of the credits that are unspent now, those valid at a moment. At `books.now` they are the balance. */
export function liveGrants(books: Books, at = books.now): Grant[] {
  return grantsInSpendOrder(books).filter((grant) => grant.startsAt <= at && !hasExpired(grant, at));
}

export function nextMidnight({ at, timeZone }: Day): Date {
  const inZone = { in: tz(timeZone) };
  return new Date(startOfDay(addDays(at, 1, inZone), inZone));
}

function countPlanSpends({ entries }: Books, day: Day): number {
  const [start, end] = [startOfDay(day.at, { in: tz(day.timeZone) }), nextMidnight(day)];
  const refunded = new Set(entries.filter((entry) => entry.reason === 'refund').map((entry) => entry.contentHash));
  return entries
    .filter((entry) => entry.bucket === 'plan' && entry.delta < 0 && !refunded.has(entry.contentHash))
    .filter((entry) => entry.createdAt >= start && entry.createdAt < end).length;
}

/** The live grants, with the plan's cut down to what the daily cap still allows. */
export function spendableGrants(books: Books, day: Day): Grant[] {
  let planAllowance = Math.max(0, PLAN_SPENDS_PER_DAY - countPlanSpends(books, day));
  return liveGrants(books, day.at)
    .map((grant) => {
      if (grant.bucket !== 'plan') return grant;
      const unspent = Math.min(grant.unspent, planAllowance);
      planAllowance -= unspent;
      return { ...grant, unspent };
    })
    .filter((grant) => grant.unspent > 0);
}
