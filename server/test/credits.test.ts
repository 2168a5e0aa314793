import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { withBooks } from '../src/credits/books';
import { createCoupon } from '../src/credits/coupons';
import { refundSpend } from '../src/credits/refund';
import { ledgerEntries } from '../src/db/schema';
import { call, hashOf, startTestServer, times } from './support/harness';

const server = startTestServer();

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

  test("a renewed month's credits go before the top-up, which the next renewal carries on", async () => {
    const user = await server.newUser();
    for (const product of ['monthly', 'topup', 'monthly']) await user.buy(product);
    server.setClock('2030-02-11');
    expect(await user.spendMany(6)).toEqual(times(6, 'plan'));
    await user.buy('monthly');
    server.setClock('2030-03-11');
    expect(await user.balance()).toBe(3 + 10 + 30);
  });

  test.each([
    ['renews', 'pass'],
    ['is cancelled', 'topup'],
  ])('where a pass outlasts the period of a plan that %s, the %s goes first', async (fate, bucket) => {
    const user = await server.newUser();
    for (const product of ['monthly', 'topup']) await user.buy(product);
    if (fate === 'is cancelled') await user.call('testCancelPlan', {});
    server.setClock('2030-02-08');
    await user.buy('pass7');
    expect(await user.spendMany(7)).toEqual([...times(6, 'plan'), bucket]);
  });

  test('a long ledger says how much is left off, and a second phone learns of every paid design', async () => {
    const user = await server.newUser();
    await user.redeem({ credits: 101 });
    for (let design = 0; design < 101; design++) await user.spend(design);
    const { account, paidHashes } = await (await user.secondPhone()).call('refreshVouchers', {});
    expect([account.ledger.length, account.olderLineCount, paidHashes.length]).toEqual([100, 3, 101]);
    expect(paidHashes).toContain(hashOf(0));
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
    expect(await user.account()).toMatchObject({ balance: 8, plan: null, passEnd: '2030-01-17T12:00:00.000Z' });
    server.setClock('2030-01-17T12:00:00Z');
    expect(await user.account()).toMatchObject({ balance: 3, passEnd: null, ledger: [{ lapsed: 5 }, { lapsed: 0 }] });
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

  test('a plan bought during another is told apart from the one that runs', async () => {
    const user = await server.newUser();
    for (const product of ['yearly', 'monthly', 'monthly']) await user.buy(product);
    const monthly = { kind: 'monthly', status: 'active', periodEnd: '2031-03-10T12:00:00.000Z' };
    expect(await user.account()).toMatchObject({
      plan: { kind: 'yearly', periodEnd: '2031-01-10T12:00:00.000Z' },
      queuedPlans: [monthly],
    });
    server.setClock('2031-01-10T12:00:00Z');
    expect(await user.account()).toMatchObject({ plan: monthly, queuedPlans: [] });
  });

  test.each([
    ['Australia/Sydney', '2030-03-01T09:00+11:00', ['2030-04-01T09:00+11:00', '2030-05-01T09:00+10:00']],
    ['America/Los_Angeles', '2030-01-31T20:00-08:00', ['2030-02-28T20:00-08:00', '2030-03-31T20:00-07:00']],
  ])("in %s a plan's months follow the buyer's calendar, wherever it is renewed", async (timeZone, bought, ends) => {
    server.setClock(bought);
    const user = await server.newUser();
    for (const [index, zone] of [timeZone, 'UTC'].entries()) {
      const sale = { productId: 'monthly', purchaseId: randomUUID(), timeZone: zone };
      expect((await user.call('testPurchase', sale)).account.plan.periodEnd).toBe(new Date(ends[index]).toISOString());
    }
  });

  test('the account lists when each credit begins and lapses', async () => {
    const user = await server.newUser();
    for (const product of ['monthly', 'monthly']) await user.buy(product);
    const [february, march] = ['2030-02-10T12:00:00.000Z', '2030-03-10T12:00:00.000Z'];
    expect((await user.spend()).account.credits).toEqual([
      { count: 29, startsAt: null, expiresAt: february },
      { count: 30, startsAt: february, expiresAt: march },
      { count: 3, startsAt: null, expiresAt: null },
    ]);
  });

  test('a guest can learn whether there is a store', async () => {
    expect(await call(server.app, 'getStore')).toEqual({ status: 200, testPurchases: true });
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

  test('the same attempt succeeds again and adds nothing, and any other fails', async () => {
    const [user, other] = [await server.newUser(), await server.newUser()];
    const attempt = { code: await createCoupon(server.db, { credits: 4 }), attemptId: randomUUID() };
    await user.call('redeemCoupon', attempt);
    expect(await user.call('redeemCoupon', attempt)).toMatchObject({ credits: 4, account: { balance: 7 } });
    for (const [caller, attemptId] of [
      [user, randomUUID()],
      [user, undefined],
      [other, attempt.attemptId],
    ]) {
      expect(await caller.call('redeemCoupon', { ...attempt, attemptId })).toMatchObject({ reason: 'invalid-code' });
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
