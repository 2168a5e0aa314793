import { deleteAccount } from '../auth/accounts';
import { redeemAttempt, startAttempt } from '../auth/attempts';
import { endSession, startSession } from '../auth/sessions';
import { confirmSignInCode, serveSignInCode } from '../auth/sign-in-codes';
import { Refusal } from '../contract';
import { withBooks } from '../credits/books';
import { withdrawVouchersOf } from '../credits/vouchers';
import type { Context } from './context';
import { limitTries } from './rate-limits';
import { serveAccountCall, serveCall, summarize } from './serve-call';

export function serveSignIn(context: Context): void {
  const { db, settings, clock } = context;

  serveCall(context, 'startSignIn', {
    rateLimit: limitTries(context),
    async answer(body) {
      if (!settings.allowsRedirect(body.redirectUri)) throw new Refusal('redirect-not-allowed');
      // A fragment is not sent back to the server, so no proxy logs it.
      return { pagePath: `/sign-in#${await startAttempt(db, body, clock())}` };
    },
  });

  serveCall(context, 'verifySignIn', {
    rateLimit: limitTries(context),
    async answer(body) {
      const now = clock();
      const { accountId, method } = await redeemAttempt(db, body, now);
      return withBooks(db, { accountId, now }, async (books) => ({
        accountId,
        token: await startSession(books.db, accountId, now),
        nextSignInCode: method === 'code' ? await serveSignInCode(books) : null,
        account: await summarize(context, books),
      }));
    },
  });
}

export function serveAccount(context: Context): void {
  serveAccountCall(context, 'getAccount', { answer: (_, { books }) => summarize(context, books) });

  serveAccountCall(context, 'serveSignInCode', {
    rateLimit: limitTries(context),
    answer: async (_, { books }) => ({ code: await serveSignInCode(books) }),
  });

  serveAccountCall(context, 'confirmSignInCode', {
    async answer({ code }, { books }) {
      await confirmSignInCode(books, code);
      return { account: await summarize(context, books) };
    },
  });

  serveAccountCall(context, 'signOut', {
    async answer(_, { books, session }) {
      await withdrawVouchersOf(books, session.tokenHash);
      await endSession(books.db, session);
      return {};
    },
  });

  serveAccountCall(context, 'deleteAccount', {
    async answer(_, { books }) {
      await deleteAccount(books.db, books.accountId);
      return {};
    },
  });
}
