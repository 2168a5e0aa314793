import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withBooks } from '../src/credits/books';
import { createCoupon } from '../src/credits/coupons';
import { drawStatement } from '../src/credits/statement';
import { hashOf, START, startTestServer } from './support/harness';
import { DAY_MS, Purse } from './support/purse';

const server = startTestServer();
const nowMs = () => server.now.getTime();

function isUsable({ usableFrom, expiresAt }) {
  return !(Date.parse(usableFrom) > nowMs()) && !(Date.parse(expiresAt) <= nowMs());
}

/** Takes the vouchers of a reply, which must be this phone's alone and each stand for a credit. */
function hold({ phone, phones, purse, holders }, vouchers) {
  for (const { id } of vouchers) expect(holders.get(id) ?? phone).toBe(phone);
  for (const { id } of vouchers) holders.set(id, phone);
  Object.assign(phone, { vouchers, heardAtMs: nowMs() });
  const backable = Math.min(3, purse.spendable(nowMs()).length + purse.onlyTomorrow(nowMs()).length);
  const other = phones.find((each) => each !== phone);
  const elsewhere = nowMs() - other.heardAtMs < 7 * DAY_MS ? other.vouchers.length + other.queue.length : 0;
  expect(vouchers.length).toBeLessThanOrEqual(backable);
  expect(vouchers.length).toBeGreaterThanOrEqual(backable - elsewhere);
  expect(vouchers.filter(isUsable).length).toBeLessThanOrEqual(purse.spendable(nowMs()).length);
}

async function sendQueue({ phone, purse, send }) {
  for (const { voucher, design, atMs } of phone.queue.splice(0)) {
    expect(await send(() => phone.user.sync(voucher, design, new Date(atMs).toISOString()))).not.toBe('rejected');
    purse.syncSpend(design, atMs);
  }
}

const STEPS = {
  async buy({ phone, purse, send }, { product }) {
    const purchaseId = randomUUID();
    await send(() => phone.user.buy(product, purchaseId));
    purse.buy(product);
  },
  async cancel({ phone, purse, send }) {
    await send(() => phone.user.call('testCancelPlan', {}));
    purse.isRenewing = false;
  },
  async coupon({ phone, purse, send }, { number }) {
    const untilMs = number % 2 ? nowMs() + number * DAY_MS : undefined;
    const code = await createCoupon(server.db, { credits: 2, expiresAt: untilMs && new Date(untilMs) });
    const attempt = { code, attemptId: randomUUID() };
    expect((await send(() => phone.user.call('redeemCoupon', attempt))).credits).toBe(2);
    purse.add(2, 'coupon', untilMs);
  },
  async spend(world, { number }) {
    await sendQueue(world);
    for (let design = number; design <= number + (number % 7); design++) {
      const { vouchers } = await world.send(() => world.phone.user.spend(design));
      world.purse.spend(design);
      expect(vouchers !== undefined).toBe(world.purse.paid.has(design));
      if (vouchers) hold(world, vouchers);
    }
  },
  spendOffline({ phone }, { number }) {
    const voucher = phone.vouchers.find(isUsable);
    if (!voucher) return;
    phone.vouchers = phone.vouchers.filter((other) => other !== voucher);
    phone.queue.push({ voucher, design: number, atMs: nowMs() });
  },
  async reconnect(world) {
    await sendQueue(world);
    hold(world, await world.send(() => world.phone.user.vouchers()));
  },
  wait: (_, { hours }) => server.setClock(nowMs() + hours * 3_600_000),
};

const anyStep = fc.record({
  kind: fc.constantFrom(...Object.keys(STEPS), 'buy', 'spendOffline', 'spendOffline', 'reconnect', 'wait'),
  phoneIndex: fc.nat(1),
  product: fc.constantFrom('pass7', 'monthly', 'monthly', 'yearly', 'topup'),
  number: fc.integer({ min: 1, max: 60 }),
  hours: fc.constantFrom(1, 11, 24, 5 * 24, 7 * 24, 25 * 24, 31 * 24, 400 * 24),
  isReplyLost: fc.boolean(),
});

const bothReconnect = [0, 1].map((phoneIndex) => ({ kind: 'reconnect', phoneIndex }));

async function expectBooksToMatch({ accountId }, purse) {
  const { balance, ledger } = await withBooks(server.db, { accountId, now: server.now }, drawStatement);
  expect(balance).toBe(purse.live(nowMs()).length);
  expect(ledger.reduce((sum, { delta, lapsed }) => sum + delta - lapsed, 0)).toBe(balance);
  const lines = ledger.filter(({ reason }) => reason === 'spend');
  expect(new Map(lines.map(({ contentHash, delta, bucket }) => [contentHash, delta < 0 ? bucket : 'none']))).toEqual(
    new Map([...purse.paid].map(([design, bucket]) => [hashOf(design), bucket])),
  );
}

test('on two phones, online or not, each design is charged once, to the credit that would have lapsed first', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 20, maxLength: 35 }), async (steps) => {
      server.setClock(START);
      const user = await server.newUser();
      const phones = [user, await user.secondPhone()].map((each) => ({ user: each, vouchers: [], queue: [] }));
      const world = { phones, purse: new Purse(nowMs), holders: new Map() };
      for (const step of [...bothReconnect, ...steps, ...bothReconnect]) {
        const send = (attempt) => (step.isReplyLost ? attempt().then(attempt) : attempt());
        await STEPS[step.kind]({ ...world, phone: phones[step.phoneIndex], send }, step);
        await expectBooksToMatch(user, world.purse);
      }
    }),
    { numRuns: Number(process.env.PROPERTY_RUNS ?? 15) },
  );
});
