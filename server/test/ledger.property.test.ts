import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withBooks } from '../src/credits/books';
import { createCoupon } from '../src/credits/coupons';
import { drawStatement } from '../src/credits/statement';
import { hashOf, START, startTestServer } from './support/harness';

const server = startTestServer();
const DAY_MS = 86_400_000;

/** The rules once more, in another form: a purse of single credits, with no ledger. */
class Purse {
  credits = [];
  paid = new Set();
  planSpendDays = [];
  planEndMs = 0;

  constructor() {
    this.add(3, 'welcome');
  }

  get nowMs() {
    return server.now.getTime();
  }

  get live() {
    return this.credits.filter(({ fromMs, untilMs }) => fromMs <= this.nowMs && this.nowMs < untilMs);
  }

  get spendable() {
    const spentToday = this.planSpendDays.filter((day) => day === Math.floor(this.nowMs / DAY_MS)).length;
    let planSeen = 0;
    return this.live.filter(({ bucket }) => bucket !== 'plan' || spentToday + planSeen++ < 6);
  }

  add(count, bucket, untilMs = 1e15, fromMs = 0) {
    for (let made = 0; made < count; made++) this.credits.push({ bucket, fromMs, untilMs });
  }

  buy(product) {
    const hasPlan = this.planEndMs > this.nowMs;
    if (product === 'pass7') return this.add(5, 'pass', this.nowMs + 7 * DAY_MS);
    if (product === 'topup') return hasPlan && this.add(10, 'topup', this.planEndMs);
    if (!hasPlan) Object.assign(this, { anchor: server.now, months: 0, planEndMs: this.nowMs });
    const topUps = this.live.filter(({ bucket }) => bucket === 'topup');
    for (let month = 0; month < (product === 'yearly' ? 12 : 1); month++) {
      const fromMs = this.planEndMs;
      const [year, nextMonth] = [this.anchor.getUTCFullYear(), this.anchor.getUTCMonth() + ++this.months];
      const day = Math.min(this.anchor.getUTCDate(), new Date(Date.UTC(year, nextMonth + 1, 0)).getUTCDate());
      this.planEndMs = Date.UTC(year, nextMonth, day) + (this.anchor.getTime() % DAY_MS);
      this.add(30, 'plan', this.planEndMs, fromMs);
    }
    for (const credit of topUps) credit.untilMs = this.planEndMs;
  }

  spend(design, { byVoucher }) {
    if (this.paid.has(design)) return;
    const choices = byVoucher && this.spendable.length === 0 ? this.live : this.spendable;
    const rank = ({ bucket, untilMs }) => (bucket === 'welcome' ? 2e15 : untilMs);
    const [credit] = choices.sort((a, b) => rank(a) - rank(b));
    this.credits = this.credits.filter((other) => other !== credit);
    if (credit?.bucket === 'plan') this.planSpendDays.push(Math.floor(this.nowMs / DAY_MS));
    if (credit || byVoucher) this.paid.add(design);
  }
}

const STEPS = {
  async buy({ user, purse, send }, { product }) {
    const purchaseId = randomUUID();
    await send(() => user.buy(product, purchaseId));
    purse.buy(product);
  },
  async coupon({ user, purse, send }, { number }) {
    const untilMs = number % 2 ? purse.nowMs + number * DAY_MS : undefined;
    const code = await createCoupon(server.db, { credits: 2, expiresAt: untilMs && new Date(untilMs) });
    await send(() => user.call('redeemCoupon', { code }));
    purse.add(2, 'coupon', untilMs);
  },
  async spend({ user, purse, send }, { number }) {
    for (let design = number; design <= number + (number % 5); design++) {
      await send(() => user.spend(design));
      purse.spend(design, { byVoucher: false });
    }
  },
  async refresh({ user, purse, send, held }) {
    const vouchers = await send(() => user.vouchers());
    expect(vouchers).toHaveLength(Math.min(3, purse.spendable.length));
    // Withdrawn ones are kept too, as on a second phone that stayed offline.
    for (const voucher of vouchers) held.set(voucher.id, voucher);
  },
  async sync({ user, purse, send, held }, { number }) {
    const [voucher] = held.values();
    if (!voucher) return;
    held.delete(voucher.id);
    await send(() => user.sync(voucher, number));
    purse.spend(number, { byVoucher: true });
  },
  wait: ({ purse }, { hours }) => server.setClock(purse.nowMs + hours * 3_600_000),
};

const anyStep = fc.record({
  kind: fc.constantFrom(...Object.keys(STEPS), 'spend', 'sync'),
  product: fc.constantFrom('pass7', 'monthly', 'yearly', 'topup'),
  number: fc.integer({ min: 1, max: 60 }),
  hours: fc.constantFrom(1, 11, 24, 7 * 24, 21 * 24, 31 * 24, 400 * 24),
  isReplyLost: fc.boolean(),
});

test('no credit is made or lost, and a lost reply never charges twice', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 10, maxLength: 25 }), async (steps) => {
      server.setClock(START);
      const world = { user: await server.newUser(), purse: new Purse(), held: new Map() };
      for (const step of steps) {
        const send = (attempt) => (step.isReplyLost ? attempt().then(attempt) : attempt());
        await STEPS[step.kind]({ ...world, send }, step);
        const { balance, ledger } = await withBooks(server.db, { ...world.user, now: server.now }, drawStatement);
        expect(balance).toBe(world.purse.live.length);
        expect(ledger.reduce((sum, { delta, lapsed }) => sum + delta - lapsed, 0)).toBe(balance);
        const spent = ledger.flatMap(({ contentHash }) => contentHash ?? []);
        expect(spent.sort()).toEqual([...world.purse.paid].map(hashOf).sort());
      }
    }),
    { numRuns: Number(process.env.PROPERTY_RUNS ?? 15) },
  );
});
