import { appendEntries, type Books } from './books';
import { hasExpired, listGrants } from './grants';

/** Gives the credit back on its old terms or, if those have run out, as a coupon credit. The design stays paid for. */
export async function refundSpend(books: Books, spendId: string): Promise<void> {
  const spend = books.entries.find((entry) => entry.id === spendId && entry.delta < 0);
  if (!spend) throw new Error(`This account has no charged spend ${spendId}.`);
  const { contentHash, grantId } = spend;
  if (books.entries.some((entry) => entry.reason === 'refund' && entry.contentHash === contentHash)) {
    throw new Error('This spend has already been refunded.');
  }
  const grant = listGrants(books).find((each) => each.id === grantId && !hasExpired(each, books.now));
  await appendEntries(books, {
    delta: 1,
    reason: 'refund',
    bucket: grant?.bucket ?? 'coupon',
    expiresAt: grant?.expiresAt,
    contentHash,
  });
}
