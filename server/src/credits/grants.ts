import { tz } from '@date-fns/tz';
import { endOfDay, startOfDay } from 'date-fns';
import { PLAN_SPENDS_PER_DAY } from '../contract';
import type { LedgerEntry } from '../db/schema';
import type { Books } from './books';
import { renewedEnd } from './plans';

/** What has become of one entry that gave credits. */
export interface Grant {
  id: string;
  bucket: LedgerEntry['bucket'];
  expiresAt: Date | null;
  expired: boolean;
  unspent: number;
}

/** A calendar day, as a device sees it. */
export interface Day {
  at: Date;
  timeZone: string;
}

export function hasBegun(entry: LedgerEntry, now: Date): boolean {
  return entry.startsAt === null || entry.startsAt <= now;
}

export function listGrants(books: Books): Grant[] {
  const spent = new Map<string | null, number>();
  for (const { grantId, delta } of books.entries) spent.set(grantId, (spent.get(grantId) ?? 0) - delta);
  return books.entries
    .filter((entry) => entry.delta > 0 && hasBegun(entry, books.now))
    .map(({ id, bucket, delta, expiresAt: recordedEnd }) => {
      const expiresAt = bucket === 'topup' && recordedEnd ? renewedEnd(books, recordedEnd) : recordedEnd;
      const expired = expiresAt !== null && expiresAt <= books.now;
      return { id, bucket, expiresAt, expired, unspent: delta - (spent.get(id) ?? 0) };
    });
}

function bySpendOrder(a: Grant, b: Grant): number {
  const isWelcome = (grant: Grant) => Number(grant.bucket === 'welcome');
  const endMs = (grant: Grant) => grant.expiresAt?.getTime() ?? Number.MAX_SAFE_INTEGER;
  return isWelcome(a) - isWelcome(b) || endMs(a) - endMs(b);
}

/** The grants that make up the balance: soonest to expire first, welcome last. */
export function liveGrants(books: Books): Grant[] {
  return listGrants(books)
    .filter((grant) => !grant.expired && grant.unspent > 0)
    .sort(bySpendOrder);
}

function countPlanSpends({ entries }: Books, { at, timeZone }: Day): number {
  const [start, end] = [startOfDay(at, { in: tz(timeZone) }), endOfDay(at, { in: tz(timeZone) })];
  const refunded = new Set(entries.filter((entry) => entry.reason === 'refund').map((entry) => entry.contentHash));
  return entries
    .filter((entry) => entry.bucket === 'plan' && entry.delta < 0 && !refunded.has(entry.contentHash))
    .filter((entry) => entry.createdAt >= start && entry.createdAt <= end).length;
}

/** The live grants, with the plan's cut down to what the daily cap still allows. */
export function spendableGrants(books: Books, day: Day): Grant[] {
  let planAllowance = Math.max(0, PLAN_SPENDS_PER_DAY - countPlanSpends(books, day));
  return liveGrants(books)
    .map((grant) => {
      if (grant.bucket !== 'plan') return grant;
      const unspent = Math.min(grant.unspent, planAllowance);
      planAllowance -= unspent;
      return { ...grant, unspent };
    })
    .filter((grant) => grant.unspent > 0);
}
