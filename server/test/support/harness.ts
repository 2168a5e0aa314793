import { createHash, randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { createAccount } from '../../src/auth/accounts';
import { prolongSession, startSession } from '../../src/auth/sessions';
import { CALLS } from '../../src/contract';
import { createCoupon } from '../../src/credits/coupons';
import { openEmbedded } from '../../src/db/open-embedded';
import { passkeys } from '../../src/db/schema';
import { buildApp } from '../../src/http/build-app';
import { hashSecret } from '../../src/secrets';
import { developmentSettings } from '../../src/settings';

export const ENVIRONMENT = {
  VOUCHER_SECRET_KEY: '11'.repeat(32),
  SIGN_UPS_PER_HOUR: '99999',
  TRIES_PER_MINUTE: '99999',
};
export const START = '2030-01-10T12:00:00.000Z';

export const times = (count, value) => Array(count).fill(value);

export const hashOf = (content) => createHash('sha256').update(String(content)).digest('hex');

export async function request(app, method, url, payload?, token?) {
  const response = await app.inject({
    method,
    url,
    payload,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
  return { status: response.statusCode, ...response.json() };
}

export const call = (app, name, body?, token?) => request(app, CALLS[name].method, CALLS[name].url, body, token);

async function newAccount(server) {
  const accountId = await createAccount(server.db, server.now);
  await server.db.insert(passkeys).values({ id: randomUUID(), accountId, publicKey: '', counter: 0 });
  return accountId;
}

/** One signed-in phone. */
async function signedInUser(server, accountId) {
  const token = await startSession(server.db, accountId, server.now);
  const user = {
    accountId,
    token,
    secondPhone: () => signedInUser(server, accountId),
    async call(name, body?) {
      // Tests of credits move the clock by years, which no session outlasts.
      await prolongSession(server.db, { tokenHash: hashSecret(token) }, server.now);
      return call(server.app, name, body, token);
    },
    account: () => user.call('getAccount'),
    balance: async () => (await user.account()).balance,
    spend: (content = randomUUID(), timeZone = 'UTC') => user.call('spend', { contentHash: hashOf(content), timeZone }),
    buy: (productId, purchaseId = randomUUID()) => user.call('testPurchase', { productId, purchaseId }),
    redeem: async (terms) => user.call('redeemCoupon', { code: await createCoupon(server.db, terms) }),
    vouchers: async (timeZone = 'UTC') => (await user.call('refreshVouchers', { timeZone })).vouchers,
    async sync(voucher, content = randomUUID(), spentAt = server.now.toISOString()) {
      const spend = { voucher, contentHash: hashOf(content), spentAt, timeZone: 'UTC' };
      return (await user.call('syncSpends', { spends: [spend] })).outcomes[0];
    },
    /** Returns the bucket of each spend. */
    async spendMany(count, timeZone?) {
      const buckets = [];
      while (buckets.length < count) {
        const reply = await user.spend(undefined, timeZone);
        expect(reply.charged).toBe(true);
        buckets.push(reply.account.ledger[0].bucket);
      }
      return buckets;
    },
  };
  return user;
}

/** One embedded database for the test file, and a clock that tests can set. */
export function startTestServer() {
  const server = {
    now: new Date(START),
    setClock: (time) => (server.now = new Date(time)),
    newUser: async () => signedInUser(server, await newAccount(server)),
  };
  beforeAll(async () => {
    const { db, close } = await openEmbedded();
    Object.assign(server, { db, close, app: await buildApp(db, developmentSettings(ENVIRONMENT), () => server.now) });
  });
  beforeEach(() => void server.setClock(START));
  afterAll(() => server.close());
  return server;
}
