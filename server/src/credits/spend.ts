import { Refusal } from '../contract';
import { appendEntries, type Books } from './books';
import { liveGrants, spendableGrants, type Grant } from './grants';

export function listPaidHashes({ entries }: Books): string[] {
  return entries.flatMap(({ reason, contentHash }) => (reason === 'spend' && contentHash ? [contentHash] : []));
}

export function isPaidFor(books: Books, contentHash: string): boolean {
  return listPaidHashes(books).includes(contentHash);
}

export function chargeGrant(
  books: Books,
  grant: Grant,
  design: { contentHash: string; createdAt: Date },
): Promise<void> {
  return appendEntries(books, { delta: -1, reason: 'spend', bucket: grant.bucket, grantId: grant.id, ...design });
}

/** Says whether a credit was taken: content that is already paid for is free. */
export async function spendCredit(books: Books, contentHash: string, timeZone: string): Promise<boolean> {
  if (isPaidFor(books, contentHash)) return false;
  const [grant] = spendableGrants(books, { at: books.now, timeZone });
  if (!grant) throw new Refusal(liveGrants(books).length > 0 ? 'daily-limit' : 'no-credits');
  await chargeGrant(books, grant, { contentHash, createdAt: books.now });
  return true;
}
