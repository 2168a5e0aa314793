import { getPublicKey, sign } from '@noble/ed25519';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { addDays } from 'date-fns';
import { and, asc, eq, inArray } from 'drizzle-orm';
import { MAX_OPEN_VOUCHERS, voucherMessage, type Voucher } from '../contract';
import { vouchers, type VoucherRow } from '../db/schema';
import type { Books } from './books';
import { hasExpired, listGrants, liveGrants, nextMidnight, spendableGrants, type Grant } from './grants';

/** A phone that is silent for longer may be lost or reinstalled, and must not keep the account's next phone waiting. */
const HOLD_DAYS = 7;

/** A signed-in device. `holder` is its session's token hash. */
interface Device {
  holder: string;
  timeZone: string;
}

/** One credit that a voucher can stand for. */
interface Backing {
  grant: Grant;
  usableFrom?: Date;
}

export function voucherPublicKey(secretKey: string): string {
  return bytesToHex(getPublicKey(hexToBytes(secretKey)));
}

/** The next credits that would be spent: today's, then those that the daily cap keeps for tomorrow. */
function nextCredits(books: Books, timeZone: string): Backing[] {
  const today = { at: books.now, timeZone };
  const spendable = spendableGrants(books, today);
  const midnight = nextMidnight(today);
  const tomorrows = liveGrants(books, midnight)
    .filter(({ bucket }) => bucket === 'plan')
    .map((grant) => ({
      ...grant,
      unspent: grant.unspent - (spendable.find(({ id }) => id === grant.id)?.unspent ?? 0),
    }));
  const singly = (grants: Grant[], usableFrom?: Date) =>
    grants.flatMap((grant) => Array<Backing>(Math.min(grant.unspent, MAX_OPEN_VOUCHERS)).fill({ grant, usableFrom }));
  return [...singly(spendable), ...singly(tomorrows, midnight)].slice(0, MAX_OPEN_VOUCHERS);
}

function isOpenIn({ accountId }: Books) {
  return and(eq(vouchers.accountId, accountId), eq(vouchers.status, 'open'));
}

function mayStillBeUsed(books: Books, { grantId, heldAt }: VoucherRow): boolean {
  const grant = listGrants(books).find(({ id }) => id === grantId)!;
  return heldAt !== null && addDays(heldAt, HOLD_DAYS) > books.now && !hasExpired(grant, books.now);
}

/** Issues a voucher, or moves one that the device holds to the credit that is now next. Returns its id. */
async function backVoucher(books: Books, holder: string, { grant }: Backing, id?: string): Promise<string> {
  const hold = { grantId: grant.id, heldAt: books.now };
  const [row] = await books.db
    .insert(vouchers)
    .values({ ...hold, id, holder, accountId: books.accountId, status: 'open', issuedAt: books.now })
    .onConflictDoUpdate({ target: vouchers.id, set: hold })
    .returning();
  return row.id;
}

function signVoucher(id: string, { grant, usableFrom }: Backing, accountId: string, secretKey: string): Voucher {
  const terms = { id, usableFrom: usableFrom?.toISOString(), expiresAt: grant.expiresAt?.toISOString() ?? null };
  return { ...terms, signature: bytesToHex(sign(voucherMessage(terms, accountId), hexToBytes(secretKey))) };
}

/** The device's unused vouchers, and new ones for what other devices do not hold. Any without a credit is withdrawn. */
export async function refreshVouchers(
  books: Books,
  { holder, timeZone }: Device,
  secretKey: string,
): Promise<Voucher[]> {
  const open = await books.db
    .select()
    .from(vouchers)
    .where(isOpenIn(books))
    .orderBy(asc(vouchers.issuedAt), asc(vouchers.id));
  const credits = nextCredits(books, timeZone);
  const elsewhere = open.filter((row) => row.holder !== holder && mayStillBeUsed(books, row)).slice(0, credits.length);
  const free = credits.slice(elsewhere.length);
  const own = open.filter((row) => row.holder === holder).slice(0, free.length);

  const unbackedIds = open.filter((row) => !elsewhere.includes(row) && !own.includes(row)).map(({ id }) => id);
  if (unbackedIds.length > 0) {
    await books.db.update(vouchers).set({ status: 'withdrawn' }).where(inArray(vouchers.id, unbackedIds));
  }
  const signed: Voucher[] = [];
  for (const [index, backing] of free.entries()) {
    const id = await backVoucher(books, holder, backing, own[index]?.id);
    signed.push(signVoucher(id, backing, books.accountId, secretKey));
  }
  return signed;
}

export async function withdrawVouchersOf(books: Books, holder: string): Promise<void> {
  await books.db
    .update(vouchers)
    .set({ status: 'withdrawn' })
    .where(and(isOpenIn(books), eq(vouchers.holder, holder)));
}
