import { isRecoverable } from '../auth/accounts';
import { prolongSession } from '../auth/sessions';
import { Refusal, type SyncOutcome } from '../contract';
import { redeemCoupon } from '../credits/coupons';
import { cancelPlan, recordPurchase } from '../credits/purchases';
import { listPaidHashes, spendCredit } from '../credits/spend';
import { syncSpend } from '../credits/sync-spend';
import { refreshVouchers, voucherPublicKey } from '../credits/vouchers';
import type { Context } from './context';
import { limitTries } from './rate-limits';
import { serveAccountCall, serveCall, summarize } from './serve-call';

export function serveCredits(context: Context): void {
  const secretKey = context.settings.voucherSecretKey;
  const publicKey = voucherPublicKey(secretKey);

  serveCall(context, 'getStore', { answer: async () => ({ testPurchases: context.settings.testPurchases }) });

  serveAccountCall(context, 'spend', {
    async answer({ contentHash, timeZone }, { books, session }) {
      const charged = await spendCredit(books, contentHash, timeZone);
      const vouchers = await refreshVouchers(books, { holder: session.tokenHash, timeZone }, secretKey);
      return { charged, vouchers, account: await summarize(context, books) };
    },
  });

  serveAccountCall(context, 'syncSpends', {
    async answer({ spends }, { books }) {
      const outcomes: SyncOutcome[] = [];
      for (const spend of spends) outcomes.push(await syncSpend(books, spend, publicKey));
      return { outcomes, account: await summarize(context, books) };
    },
  });

  serveAccountCall(context, 'refreshVouchers', {
    async answer({ timeZone }, { books, session }) {
      await prolongSession(books.db, session, books.now);
      const vouchers = await refreshVouchers(books, { holder: session.tokenHash, timeZone }, secretKey);
      return { vouchers, publicKey, paidHashes: listPaidHashes(books), account: await summarize(context, books) };
    },
  });

  serveAccountCall(context, 'redeemCoupon', {
    rateLimit: limitTries(context),
    async answer(attempt, { books }) {
      return { credits: await redeemCoupon(books, attempt), account: await summarize(context, books) };
    },
  });
}

/** Stands in for a store's receipts. It gives credits away, so only the development start serves it. */
export function serveTestPurchases(context: Context): void {
  serveAccountCall(context, 'testPurchase', {
    async answer(sale, { books }) {
      if (!(await isRecoverable(books.db, books.accountId))) throw new Refusal('needs-saved-sign-in');
      await recordPurchase(books, sale);
      return { account: await summarize(context, books) };
    },
  });

  serveAccountCall(context, 'testCancelPlan', {
    async answer(_, { books }) {
      await cancelPlan(books);
      return { account: await summarize(context, books) };
    },
  });
}
