import { describe, expect, test } from 'vitest';
import { isGenuineVoucher } from '../src/contract';
import { startTestServer, times } from './support/harness';

const server = startTestServer();
const ids = (vouchers) => vouchers.map(({ id }) => id).sort();

describe('one phone', () => {
  test('a refresh returns the same three, and leaves the balance alone', async () => {
    const user = await server.newUser();
    await user.buy('pass7');
    const { vouchers, publicKey, account } = await user.call('refreshVouchers', {});
    expect([vouchers.length, account.balance]).toEqual([3, 8]);
    expect(ids(await user.vouchers())).toEqual(ids(vouchers));
    expect(isGenuineVoucher(vouchers[0], user.accountId, publicKey)).toBe(true);
    expect(isGenuineVoucher({ ...vouchers[0], expiresAt: null }, user.accountId, publicKey)).toBe(false);
  });

  test('each is backed by a credit', async () => {
    const user = await server.newUser();
    await user.vouchers();
    expect((await user.spend()).vouchers).toHaveLength(2);
    await user.spendMany(2);
    expect(await user.vouchers()).toEqual([]);
  });

  test("past the daily cap they are for tomorrow, in the phone's time zone", async () => {
    const user = await server.newUser();
    await user.spendMany(3);
    await user.buy('monthly');
    await user.spendMany(5, 'Asia/Tokyo');
    const midnight = '2030-01-10T15:00:00.000Z';
    const starts = (vouchers) => vouchers.map(({ usableFrom }) => usableFrom);
    expect(starts(await user.vouchers('Asia/Tokyo'))).toEqual([undefined, midnight, midnight]);
    const { vouchers } = await user.spend('sixth', 'Asia/Tokyo');
    expect(starts(vouchers)).toEqual(times(3, midnight));
    server.setClock('2030-01-11T12:00:00Z');
    const { usableFrom, ...forToday } = vouchers[0];
    expect([await user.sync(forToday), await user.sync({ ...forToday, usableFrom })]).toEqual(['rejected', 'charged']);
  });

  test.each(['before', 'after'])(
    'a design made during a pass is charged to it however late, with a voucher from %s the purchase',
    async (when) => {
      const user = await server.newUser();
      const earlier = await user.vouchers();
      await user.buy('pass7');
      const vouchers = when === 'before' ? earlier : await user.vouchers();
      server.setClock('2030-03-01');
      for (const voucher of vouchers) await user.sync(voucher, undefined, '2030-01-12T00:00:00.000Z');
      const { balance, ledger } = await user.account();
      expect([balance, ledger.map(({ bucket }) => bucket)]).toEqual([3, [...times(4, 'pass'), 'welcome']]);
      expect(ledger[3].lapsed).toBe(2);
    },
  );

  test('a design is not charged to a pass that was bought after it was made', async () => {
    const user = await server.newUser();
    const [voucher] = await user.vouchers();
    server.setClock('2030-01-12');
    await user.buy('pass7');
    await user.sync(voucher, 'a', '2030-01-11T00:00:00.000Z');
    expect((await user.account()).ledger[1]).toMatchObject({ delta: -1, bucket: 'welcome' });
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

describe('two phones', () => {
  async function twoPhones() {
    const first = await server.newUser();
    return [first, await first.secondPhone()];
  }

  test('never hold the same voucher, nor more than there are credits', async () => {
    const [first, second] = await twoPhones();
    await first.spend();
    const held = await first.vouchers();
    expect([held.length, await second.vouchers()]).toEqual([2, []]);
    await second.buy('pass7');
    const added = await second.vouchers();
    expect([added.length, ids(await first.vouchers())]).toEqual([1, ids(held)]);
    expect(ids(held)).not.toContain(added[0].id);
  });

  test("a spend on one does not hand the other's credits out again", async () => {
    const [first, second] = await twoPhones();
    await first.buy('pass7');
    const held = await first.vouchers();
    await second.spendMany(5);
    expect(await second.vouchers()).toEqual([]);
    for (const voucher of held) expect(await first.sync(voucher)).toBe('charged');
  });

  test('signing out frees the vouchers at once', async () => {
    const [first, second] = await twoPhones();
    await first.vouchers();
    await first.call('signOut', {});
    expect(await second.vouchers()).toHaveLength(3);
  });

  test('a phone that is silent for a week gives way, and its designs still get their lines', async () => {
    const [lost, second] = await twoPhones();
    await lost.vouchers();
    server.setClock('2030-01-15');
    const held = await lost.vouchers();
    server.setClock('2030-01-21');
    expect(await second.vouchers()).toEqual([]);
    server.setClock('2030-01-22');
    const outcomes = [];
    for (const voucher of await second.vouchers()) outcomes.push(await second.sync(voucher));
    outcomes.push(await lost.sync(held[0]));
    expect(outcomes).toEqual([...times(3, 'charged'), 'uncovered']);
    expect((await lost.account()).ledger).toHaveLength(5);
  });
});
