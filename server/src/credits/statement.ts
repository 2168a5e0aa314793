import type { AccountSummary, LedgerLine } from '../contract';
import type { Books } from './books';
import { hasBegun, listGrants, liveGrants } from './grants';
import { describePlan } from './plans';

function ledgerLines(books: Books): LedgerLine[] {
  const grants = new Map(listGrants(books).map((grant) => [grant.id, grant]));
  return books.entries
    .filter((entry) => hasBegun(entry, books.now))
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
        lapsed: grant?.expired ? grant.unspent : 0,
      };
    })
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .reverse();
}

export function drawStatement(books: Books): Pick<AccountSummary, 'balance' | 'plan' | 'ledger'> {
  return {
    balance: liveGrants(books).reduce((sum, grant) => sum + grant.unspent, 0),
    plan: describePlan(books),
    ledger: ledgerLines(books),
  };
}
