export const DAY_MS = 86_400_000;
const NEVER_MS = 1e15;

const dayOf = (atMs) => Math.floor(atMs / DAY_MS);

/** The credit rules once more, in another form: single credits in UTC, with no ledger and no vouchers. */
export class Purse {
  credits = [];
  /** The bucket that paid for each design. */
  paid = new Map();
  planSpendDays = [];
  planEndMs = 0;
  isRenewing = false;

  constructor(nowMs) {
    this.nowMs = nowMs;
    this.add(3, 'welcome');
  }

  add(count, bucket, untilMs = NEVER_MS, fromMs = this.nowMs()) {
    for (let made = 0; made < count; made++) this.credits.push({ bucket, fromMs, untilMs });
  }

  rank({ bucket, untilMs }) {
    if (bucket === 'welcome') return NEVER_MS + 1;
    if (bucket === 'topup' && this.isRenewing && untilMs > this.nowMs()) return NEVER_MS - 1;
    return bucket === 'plan' ? untilMs - 0.5 : untilMs;
  }

  live(atMs) {
    return this.credits
      .filter(({ fromMs, untilMs }) => fromMs <= atMs && atMs < untilMs)
      .sort((a, b) => this.rank(a) - this.rank(b));
  }

  spendable(atMs) {
    let planSpends = this.planSpendDays.filter((day) => day === dayOf(atMs)).length;
    return this.live(atMs).filter(({ bucket }) => bucket !== 'plan' || planSpends++ < 6);
  }

  onlyTomorrow(atMs) {
    const todays = this.spendable(atMs);
    return this.live((dayOf(atMs) + 1) * DAY_MS).filter((credit) => !todays.includes(credit));
  }

  buy(product) {
    const nowMs = this.nowMs();
    const hasPlan = this.planEndMs > nowMs;
    if (product === 'pass7') return this.add(5, 'pass', nowMs + 7 * DAY_MS);
    if (product === 'topup') return hasPlan && this.add(10, 'topup', this.planEndMs);
    if (!hasPlan) Object.assign(this, { anchor: new Date(nowMs), months: 0, planEndMs: nowMs });
    const topUps = this.live(nowMs).filter(({ bucket }) => bucket === 'topup');
    for (let month = 0; month < (product === 'yearly' ? 12 : 1); month++) {
      const fromMs = this.planEndMs;
      const [year, nextMonth] = [this.anchor.getUTCFullYear(), this.anchor.getUTCMonth() + ++this.months];
      const day = Math.min(this.anchor.getUTCDate(), new Date(Date.UTC(year, nextMonth + 1, 0)).getUTCDate());
      this.planEndMs = Date.UTC(year, nextMonth, day) + (this.anchor.getTime() % DAY_MS);
      this.add(30, 'plan', this.planEndMs, fromMs);
    }
    for (const credit of topUps) credit.untilMs = this.planEndMs;
    this.isRenewing = true;
  }

  charge(design, credit, atMs) {
    if (this.paid.has(design)) return;
    this.paid.set(design, credit?.bucket ?? 'none');
    this.credits = this.credits.filter((other) => other !== credit);
    if (credit?.bucket === 'plan') this.planSpendDays.push(dayOf(atMs));
  }

  spend(design) {
    const [credit] = this.spendable(this.nowMs());
    if (credit) this.charge(design, credit, this.nowMs());
  }

  syncSpend(design, madeAtMs) {
    const credit = this.spendable(madeAtMs)[0] ?? this.live(madeAtMs)[0] ?? this.live(this.nowMs())[0];
    this.charge(design, credit, madeAtMs);
  }
}
