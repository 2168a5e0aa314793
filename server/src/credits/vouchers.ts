import { getPublicKey, sign } from '@noble/ed25519';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { and, asc, eq, inArray } from 'drizzle-orm';
import { MAX_OPEN_VOUCHERS, voucherMessage, type Voucher } from '../contract';
import { vouchers, type VoucherRow } from '../db/schema';
import type { Books } from './books';
import { listGrants, spendableGrants, type Grant } from './grants';

export function voucherPublicKey(secretKey: string): string {
  return bytesToHex(getPublicKey(hexToBytes(secretKey)));
}

/** Withdraws each open voucher whose credit could not be spent today. `free` is what backs no voucher. */
export async function reviewVouchers(books: Books, timeZone: string): Promise<{ open: VoucherRow[]; free: Grant[] }> {
  const free = spendableGrants(books, { at: books.now, timeZone });
  const issued = await books.db
    .select()
    .from(vouchers)
    .where(and(eq(vouchers.accountId, books.accountId), eq(vouchers.status, 'open')))
    .orderBy(asc(vouchers.issuedAt), asc(vouchers.id));
  const open: VoucherRow[] = [];
  const unbackedIds: string[] = [];
  for (const voucher of issued) {
    const backing = free.find((grant) => grant.id === voucher.grantId && grant.unspent > 0);
    if (backing) {
      backing.unspent -= 1;
      open.push(voucher);
    } else {
      unbackedIds.push(voucher.id);
    }
  }
  if (unbackedIds.length > 0) {
    await books.db.update(vouchers).set({ status: 'withdrawn' }).where(inArray(vouchers.id, unbackedIds));
  }
  return { open, free };
}

async function issueVouchers(books: Books, free: Grant[], count: number): Promise<VoucherRow[]> {
  const rows = free
    .flatMap((grant) => Array<string>(Math.min(grant.unspent, count)).fill(grant.id))
    .slice(0, count)
    .map((grantId) => ({ accountId: books.accountId, grantId, status: 'open' as const, issuedAt: books.now }));
  return rows.length > 0 ? books.db.insert(vouchers).values(rows).returning() : [];
}

/** The same unused vouchers as before, and new ones up to the limit. */
export async function refreshVouchers(books: Books, timeZone: string, secretKey: string): Promise<Voucher[]> {
  const { open, free } = await reviewVouchers(books, timeZone);
  const added = await issueVouchers(books, free, MAX_OPEN_VOUCHERS - open.length);
  const grants = listGrants(books);
  return [...open, ...added].map(({ id, grantId }) => {
    const terms = { id, expiresAt: grants.find((grant) => grant.id === grantId)?.expiresAt?.toISOString() ?? null };
    return { ...terms, signature: bytesToHex(sign(voucherMessage(terms, books.accountId), hexToBytes(secretKey))) };
  });
}
