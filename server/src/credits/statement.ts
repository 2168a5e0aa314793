import type { AccountSummary, Credits, LedgerLine } from '../contract';
import type { Books } from './books';
import { grantsInSpendOrder, hasExpired, listGrants, liveGrants } from './grants';
import { describePlans } from './plans';

function ledgerLines(books: Books): LedgerLine[] {
  const grants = new Map(listGrants(books).map((grant) => [grant.id, grant]));
  return books.entries
    .filter(({ startsAt }) => startsAt === null || startsAt <= books.now)
    .map(({ id, delta, reason, bucket, contentHash, startsAt, createdAt }) => {
      const grant = grants.get(id);
      return {
        id,
        delta,
        reason,
        bucket,
        contentHash,
        createdAt: (startsAt ?? createdAt).toISOString(),
        expiresAt: grant?.expiresAt?.toISOString() ?? null,
        lapsed: grant && hasExpired(grant, books.now) ? grant.unspent : 0,
      };
    })
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .reverse();
}

function creditsLeft(books: Books): Credits[] {
  return grantsInSpendOrder(books)
    .filter((grant) => !hasExpired(grant, books.now))
    .map(({ unspent, startsAt, expiresAt }) => ({
      count: unspent,
      startsAt: startsAt > books.now ? startsAt.toISOString() : null,
      expiresAt: expiresAt?.toISOString() ?? null,
    }));
}

export function drawStatement(books: Books): Omit<AccountSummary, 'olderLineCount' | 'recoverable' | 'testPurchases'> {
  return {
    balance: liveGrants(books).reduce((sum, grant) => sum + grant.unspent, 0),
    credits: creditsLeft(books),
    ...describePlans(books),
    ledger: ledgerLines(books),
  };
}
