import { clamp } from 'date-fns';
import { and, eq, ne } from 'drizzle-orm';
import { isGenuineVoucher, type OfflineSpend, type SyncOutcome, type Voucher } from '../contract';
import { vouchers, type VoucherRow } from '../db/schema';
import { appendEntries, type Books } from './books';
import { liveGrants, spendableGrants } from './grants';
import { chargeGrant, isPaidFor } from './spend';

/** Uses up an open or withdrawn voucher of this account. */
async function claimVoucher(books: Books, voucher: Voucher, publicKey: string): Promise<VoucherRow | undefined> {
  if (!isGenuineVoucher(voucher, books.accountId, publicKey)) return undefined;
  const [claimed] = await books.db
    .update(vouchers)
    .set({ status: 'used' })
    .where(and(eq(vouchers.id, voucher.id), eq(vouchers.accountId, books.accountId), ne(vouchers.status, 'used')))
    .returning();
  return claimed;
}

/** Records a design that was made offline. It is never refused for want of a credit. */
export async function syncSpend(books: Books, spend: OfflineSpend, publicKey: string): Promise<SyncOutcome> {
  const { contentHash, timeZone } = spend;
  const voucher = await claimVoucher(books, spend.voucher, publicKey);
  if (isPaidFor(books, contentHash)) return 'already-paid';
  if (!voucher) return 'rejected';

  // It counts against the day on which it was made, as far as the device's clock can be believed.
  const createdAt = clamp(new Date(spend.spentAt), { start: voucher.issuedAt, end: books.now });
  const grant = spendableGrants(books, { at: createdAt, timeZone })[0] ?? liveGrants(books)[0];
  if (grant) {
    await chargeGrant(books, grant, { contentHash, createdAt });
    return 'charged';
  }
  const { bucket } = books.entries.find((entry) => entry.id === voucher.grantId)!;
  await appendEntries(books, { delta: 0, reason: 'spend', bucket, contentHash, createdAt });
  return 'uncovered';
}
