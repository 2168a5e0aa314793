import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { isGenuineVoucher } from '../src/contract';
import { withBooks } from '../src/credits/books';
import { createCoupon } from '../src/credits/coupons';
import { refundSpend } from '../src/credits/refund';
import { ledgerEntries } from '../src/db/schema';
import { startTestServer } from './support/harness';

const server = startTestServer();
const times = (count, bucket) => Array(count).fill(bucket);
const ids = (vouchers) => vouchers.map(({ id }) => id).sort();

describe('spending', () => {
  test('welcome credits buy three designs, and each stays free', async () => {
    const user = await server.newUser();
    for (const design of ['a', 'b', 'a', 'c']) await user.spend(design);
    expect(await user.spend('d')).toMatchObject({ status: 402, message: 'You have no credits left' });
    expect(await user.spend('a')).toMatchObject({ charged: false, account: { balance: 0 } });
    expect(await (await server.newUser()).spend('a')).toMatchObject({ charged: true });
  });

  test('the soonest expiry goes first, and welcome last', async () => {
    const user = await server.newUser();
    await user.redeem({ credits: 1 });
    await user.buy('yearly');
    await user.buy('topup');
    await user.buy('pass7');
    await user.redeem({ credits: 1, expiresAt: new Date('2030-01-12') });
    expect(await user.spendMany(26)).toEqual([
      'coupon',
      ...times(5, 'pass'),
      ...times(6, 'plan'),
      ...times(10, 'topup'),
      'coupon',
      ...times(3, 'welcome'),
    ]);
    expect(await user.spend()).toMatchObject({ message: 'Daily limit reached' });
    expect(await user.balance()).toBe(24);
  });

  test.each([
    ['Unknown/Zone', '2030-01-11T00:00:00Z'],
    ['Asia/Tokyo', '2030-01-10T15:00:00Z'],
    ['America/Los_Angeles', '2030-01-11T08:00:00Z'],
    ['Asia/Kathmandu', '2030-01-10T18:15:00Z'],
  ])('the daily cap lifts at midnight in %s', async (timeZone, midnight) => {
    const user = await server.newUser();
    await user.buy('monthly');
    await user.spendMany(9, timeZone);
    server.setClock(Date.parse(midnight) - 1);
    expect(await user.spend('x', timeZone)).toMatchObject({ reason: 'daily-limit' });
    server.setClock(midnight);
    expect(await user.spend('x', timeZone)).toMatchObject({ charged: true });
  });

  test('the ledger cannot be rewritten', async () => {
    const own = eq(ledgerEntries.accountId, (await server.newUser()).accountId);
    const refused = { cause: { message: 'The ledger is append-only' } };
    await expect(server.db.update(ledgerEntries).set({ delta: 9 }).where(own)).rejects.toMatchObject(refused);
    await expect(server.db.delete(ledgerEntries).where(own)).rejects.toMatchObject(refused);
  });

  test('a spend is refunded once, also after its credit has expired', async () => {
    const user = await server.newUser();
    await user.buy('pass7');
    await user.spendMany(2);
    const [second, first] = (await user.account()).ledger;
    const refund = ({ id }) => withBooks(server.db, { ...user, now: server.now }, (books) => refundSpend(books, id));
    await refund(first);
    await expect(refund(first)).rejects.toThrow('already been refunded');
    expect(await user.balance()).toBe(7);
    server.setClock('2030-02-01');
    await refund(second);
    expect(await user.balance()).toBe(4);
  });
});

describe('purchases', () => {
  test('a pass lasts seven days and is not a plan', async () => {
    const user = await server.newUser();
    await user.buy('pass7');
    expect(await user.buy('topup')).toMatchObject({ message: 'Needs an active plan' });
    server.setClock('2030-01-17T11:59:59Z');
    expect(await user.account()).toMatchObject({ balance: 8, plan: null });
    server.setClock('2030-01-17T12:00:00Z');
    expect(await user.account()).toMatchObject({ balance: 3, ledger: [{ lapsed: 5 }, { lapsed: 0 }] });
  });

  test.each([
    ['a year', ['yearly']],
    ['twelve renewals', times(12, 'monthly')],
  ])('%s begun on the 31st grants 30 in each month', async (_, products) => {
    server.setClock('2031-01-31T23:30:00Z');
    const user = await server.newUser();
    for (const product of products) await user.buy(product);
    for (let month = 1; month <= 12; month++) {
      const lastDay = new Date(Date.UTC(2031, month + 1, 0, 23, 30)).toISOString();
      const { balance, ledger } = await user.account();
      expect([balance, ledger.length, ledger[0].expiresAt]).toEqual([33, month + 1, lastDay]);
      server.setClock(lastDay);
    }
    expect(await user.account()).toMatchObject({ balance: 3, plan: { status: 'expired' } });
  });

  test('top-up credits move on with a renewal, and do not come back after a gap', async () => {
    const user = await server.newUser();
    await user.buy('monthly');
    await user.buy('topup');
    await user.buy('monthly');
    server.setClock('2030-03-01');
    expect(await user.balance()).toBe(43);
    server.setClock('2030-03-11');
    expect(await user.balance()).toBe(3);
    expect((await user.buy('monthly')).account.balance).toBe(33);
  });

  test('a cancelled plan runs to its end', async () => {
    const user = await server.newUser();
    await user.buy('monthly');
    await user.call('testCancelPlan', {});
    const plan = { status: 'cancelled', periodEnd: '2030-02-10T12:00:00.000Z' };
    expect((await user.buy('topup')).account).toMatchObject({ balance: 43, plan });
    server.setClock(plan.periodEnd);
    expect(await user.buy('topup')).toMatchObject({ reason: 'needs-plan' });
  });

  test('a purchase reported twice counts once', async () => {
    const [user, purchaseId] = [await server.newUser(), randomUUID()];
    await user.buy('pass7', purchaseId);
    expect((await user.buy('pass7', purchaseId)).account.balance).toBe(8);
  });
});

describe('coupons', () => {
  test('a code is taken as people type it, and only once, even if its account is deleted', async () => {
    const [first, second] = [await server.newUser(), await server.newUser()];
    const code = await createCoupon(server.db, { credits: 4 });
    const typed = ` ${code.toLowerCase().replace('-', ' – ').replaceAll('0', 'o').replaceAll('1', 'l')}\n`;
    expect(await first.call('redeemCoupon', { code: typed })).toMatchObject({ credits: 4, account: { balance: 7 } });
    await first.call('deleteAccount');
    for (const tried of [code, '', "' or 1=1 --", '\u0000']) {
      expect(await second.call('redeemCoupon', { code: tried })).toMatchObject({ message: 'Code not valid' });
    }
  });

  test('an expiry ends the code and its credits', async () => {
    const user = await server.newUser();
    const expiresAt = new Date('2030-02-01');
    await user.redeem({ credits: 2, expiresAt });
    await user.redeem({ credits: 1 });
    server.setClock(expiresAt);
    expect(await user.redeem({ credits: 2, expiresAt })).toMatchObject({ reason: 'invalid-code' });
    expect(await user.balance()).toBe(4);
  });
});

describe('vouchers', () => {
  test('a refresh returns the same three, and leaves the balance alone', async () => {
    const user = await server.newUser();
    await user.buy('pass7');
    const { vouchers, publicKey, account } = await user.call('refreshVouchers', {});
    expect([vouchers.length, account.balance]).toEqual([3, 8]);
    expect(ids(await user.vouchers())).toEqual(ids(vouchers));
    expect(isGenuineVoucher(vouchers[0], user.accountId, publicKey)).toBe(true);
    expect(isGenuineVoucher({ ...vouchers[0], expiresAt: null }, user.accountId, publicKey)).toBe(false);
  });

  test('each is backed by a credit that could be spent today', async () => {
    const user = await server.newUser();
    await user.vouchers();
    expect((await user.spend()).openVoucherIds).toHaveLength(2);
    await user.spendMany(2);
    await user.buy('monthly');
    await user.spendMany(5);
    expect(await user.vouchers()).toHaveLength(1);
    expect((await user.spend()).openVoucherIds).toEqual([]);
    expect(await user.vouchers()).toEqual([]);
  });

  test('a voucher pays for one design, of its own account', async () => {
    const [user, other] = [await server.newUser(), await server.newUser()];
    const [voucher] = await user.vouchers();
    expect(await other.sync(voucher)).toBe('rejected');
    expect(await user.sync({ ...voucher, signature: 'ff'.repeat(64) })).toBe('rejected');
    expect(await user.sync(voucher, 'a')).toBe('charged');
    expect(await user.sync(voucher, 'a')).toBe('already-paid');
    expect(await user.sync(voucher, 'b')).toBe('rejected');
    expect([await user.balance(), await other.balance()]).toEqual([2, 3]);
  });

  test('a spend that timed out and was then paid by voucher counts once', async () => {
    const user = await server.newUser();
    const [voucher] = await user.vouchers();
    await user.spend('a');
    expect(await user.sync(voucher, 'a')).toBe('already-paid');
    expect([await user.balance(), (await user.vouchers()).length]).toEqual([2, 2]);
  });

  test('a withdrawn voucher takes any credit left, and never goes below zero', async () => {
    const user = await server.newUser();
    await user.buy('pass7');
    const vouchers = await user.vouchers();
    server.setClock('2030-02-01');
    await user.spendMany(2);
    expect(await user.sync(vouchers[0])).toBe('charged');
    expect(await user.sync(vouchers[1], 'kept')).toBe('uncovered');
    expect(await user.spend('kept')).toMatchObject({ charged: false, account: { balance: 0 } });
  });

  test('an offline design counts against the day on which it was made', async () => {
    const user = await server.newUser();
    await user.buy('monthly');
    const [yesterdays, tomorrows] = await user.vouchers();
    server.setClock('2030-01-11T12:00:00Z');
    await user.sync(yesterdays, 'a', '2030-01-10T13:00:00.000Z');
    await user.sync(tomorrows, 'b', '2030-01-12T13:00:00.000Z');
    expect(await user.spendMany(6)).toEqual([...times(5, 'plan'), 'welcome']);
  });
});
