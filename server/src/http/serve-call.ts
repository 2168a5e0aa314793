import type { RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { isRecoverable } from '../auth/accounts';
import { findSession, type Session } from '../auth/sessions';
import { CALLS, type AccountSummary, type CallBody, type CallName, type CallReply } from '../contract';
import { withBooks, type Books } from '../credits/books';
import { drawStatement } from '../credits/statement';
import type { Context } from './context';

const LEDGER_LINES_SENT = 100;

interface Call<Name extends CallName, Caller> {
  rateLimit?: RateLimitOptions;
  answer(body: CallBody<Name>, caller: Caller): Promise<CallReply<Name>>;
}

export function serveCall<Name extends CallName>(context: Context, name: Name, call: Call<Name, FastifyRequest>): void {
  const { method, url, body, reply } = CALLS[name];
  context.app.route({
    method,
    url,
    schema: { ...(method === 'POST' && { body }), response: { 200: reply } },
    config: { rateLimit: call.rateLimit },
    handler: (request) => call.answer(request.body as CallBody<Name>, request),
  });
}

/** A call that needs a session. It runs in one transaction, with the books of the token's account. */
export function serveAccountCall<Name extends CallName>(
  context: Context,
  name: Name,
  call: Call<Name, { books: Books; session: Session }>,
): void {
  serveCall(context, name, {
    rateLimit: call.rateLimit,
    async answer(body, request) {
      const now = context.clock();
      const session = await findSession(context.db, request.headers.authorization?.replace(/^Bearer /, '') ?? '', now);
      return withBooks(context.db, { accountId: session.accountId, now }, (books) =>
        call.answer(body, { books, session }),
      );
    },
  });
}

export async function summarize({ settings }: Context, books: Books): Promise<AccountSummary> {
  const statement = drawStatement(books);
  return {
    ...statement,
    ledger: statement.ledger.slice(0, LEDGER_LINES_SENT),
    olderLineCount: Math.max(0, statement.ledger.length - LEDGER_LINES_SENT),
    recoverable: await isRecoverable(books.db, books.accountId),
    testPurchases: settings.testPurchases,
  };
}
