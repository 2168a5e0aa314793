import { clamp } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import { isGenuineVoucher, type OfflineSpend, type SyncOutcome, type Voucher } from '../contract';
import { vouchers, type VoucherRow } from '../db/schema';
import { appendEntries, type Books } from './books';
import { liveGrants, spendableGrants } from './grants';
import { chargeGrant, isPaidFor } from './spend';

async function findVoucher(books: Books, voucher: Voucher, publicKey: string): Promise<VoucherRow | undefined> {
  if (!isGenuineVoucher(voucher, books.accountId, publicKey)) return undefined;
  const isOwn = and(eq(vouchers.id, voucher.id), eq(vouchers.accountId, books.accountId));
  return (await books.db.select().from(vouchers).where(isOwn))[0];
}

/**
 * Charges what an online spend would have taken when the design was made, even if that has lapsed since: the voucher's
 * own credit, or one that came later and lapses sooner. Failing that, any credit left.
 */
async function recordDesign(books: Books, spend: OfflineSpend, voucher: VoucherRow): Promise<SyncOutcome> {
  const { contentHash, timeZone } = spend;
  // The device's clock is believed only within the voucher's life.
  const createdAt = clamp(new Date(spend.spentAt), { start: voucher.issuedAt, end: books.now });
  const [grant] = [
    ...spendableGrants(books, { at: createdAt, timeZone }),
    ...liveGrants(books, createdAt),
    ...liveGrants(books),
  ];
  if (grant) {
    await chargeGrant(books, grant, { contentHash, createdAt });
    return 'charged';
  }
  const { bucket } = books.entries.find((entry) => entry.id === voucher.grantId)!;
  await appendEntries(books, { delta: 0, reason: 'spend', bucket, contentHash, createdAt });
  return 'uncovered';
}

/** Records a design that was made offline. It is never refused for want of a credit, nor for a withdrawn voucher. */
export async function syncSpend(books: Books, spend: OfflineSpend, publicKey: string): Promise<SyncOutcome> {
  const voucher = await findVoucher(books, spend.voucher, publicKey);
  const update = (change: Partial<VoucherRow>) =>
    books.db.update(vouchers).set(change).where(eq(vouchers.id, spend.voucher.id));
  if (voucher && voucher.status !== 'used') await update({ status: 'used' });
  if (isPaidFor(books, spend.contentHash)) return 'already-paid';
  if (!voucher) return 'rejected';
  if (voucher.status === 'used') {
    if (voucher.spareUses === 0) return 'rejected';
    await update({ spareUses: voucher.spareUses - 1 });
  }
  return recordDesign(books, spend, voucher);
}
