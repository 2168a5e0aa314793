import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createAccount } from '../src/auth/accounts';
import { startSession } from '../src/auth/sessions';
import { CALLS } from '../src/contract';
import { withBooks } from '../src/credits/books';
import { cancelPlan, recordPurchase } from '../src/credits/purchases';
import { openPostgres } from '../src/db/open-postgres';
import { ENVIRONMENT, hashOf } from './support/harness';
import { startPostgres } from './support/postgres';

const AT_ONCE = 50;
const processes = [];
let postgres, database, addresses;

const commandLine = (name) => [
  '--import',
  'tsx',
  fileURLToPath(new URL(`../src/commands/${name}.ts`, import.meta.url)),
];

function startServerProcess() {
  const env = {
    ...ENVIRONMENT,
    DATABASE_URL: postgres.url,
    API_HOST: '127.0.0.1',
    API_PORT: '0',
    PUBLIC_URL: 'https://credits.example',
    REDIRECT_URIS: 'photoembroidery://signed-in',
  };
  const child = spawn(process.execPath, commandLine('start'), { env, stdio: ['ignore', 'pipe', 'pipe'] });
  let complaints = '';
  child.stderr.on('data', (text) => (complaints += text));
  processes.push({ child, exited: once(child, 'exit') });
  return new Promise((resolve, reject) => {
    child.stdout.once('data', (line) => resolve(String(line).match(/http:\S+/)[0]));
    child.once('exit', () => reject(new Error(`The server did not start. ${complaints}`)));
  });
}

async function operator(...args) {
  const options = { env: { DATABASE_URL: postgres.url } };
  return (await promisify(execFile)(process.execPath, [...commandLine('operator'), ...args], options)).stdout.trim();
}

beforeAll(async () => {
  postgres = await startPostgres();
  // Both start on an empty database, so they race to migrate it too.
  addresses = await Promise.all([startServerProcess(), startServerProcess()]);
  database = await openPostgres(postgres.url);
});

afterAll(async () => {
  for (const { child } of processes) child.kill();
  await Promise.all([...processes.map(({ exited }) => exited), database?.close()]);
  postgres?.stop();
});

let callCount = 0;

/** Its calls go to the two servers by turns. */
async function newUser() {
  const accountId = await createAccount(database.db, new Date());
  const token = await startSession(database.db, accountId, new Date());
  async function call(name, body?) {
    const response = await fetch(addresses[callCount++ % 2] + CALLS[name].url, {
      method: CALLS[name].method,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    return response.json();
  }
  const inBooks = (work) => withBooks(database.db, { accountId, now: new Date() }, work);
  return { accountId, call, inBooks, balance: async () => (await call('getAccount')).balance };
}

const together = (work) => Promise.all(Array.from({ length: AT_ONCE }, (_, index) => work(index)));

function expectOneWinner(outcomes, winner, loser) {
  expect(outcomes.sort()).toEqual([winner, ...Array(AT_ONCE - 1).fill(loser)].sort());
}

test('a last credit is spent once', async () => {
  const user = await newUser();
  for (const design of ['a', 'b']) await user.call('spend', { contentHash: hashOf(design) });
  const replies = await together((index) => user.call('spend', { contentHash: hashOf(index) }));
  expectOneWinner(
    replies.map((reply) => reply.reason ?? reply.charged),
    true,
    'no-credits',
  );
  expect(await user.balance()).toBe(0);
});

test('one design is charged once', async () => {
  const user = await newUser();
  const replies = await together(() => user.call('spend', { contentHash: hashOf('a') }));
  expectOneWinner(
    replies.map((reply) => reply.charged),
    true,
    false,
  );
  expect(await user.balance()).toBe(2);
});

test("an operator's coupon is redeemed once", async () => {
  const code = await operator('coupon', '--credits', '7', '--expires', '2999-01-01');
  const users = await together(newUser);
  const replies = await together((index) => users[index].call('redeemCoupon', { code }));
  expectOneWinner(
    replies.map((reply) => reply.message ?? reply.credits),
    7,
    'Code not valid',
  );
  expectOneWinner(await together((index) => users[index].balance()), 10, 3);
});

test.each([
  ['the same design', () => 'a', 'already-paid'],
  ['different designs', (index) => index, 'rejected'],
])('a voucher sent for %s is synced once', async (_, designOf, loser) => {
  const user = await newUser();
  const refreshes = await together(() => user.call('refreshVouchers', {}));
  expect(new Set(refreshes.flatMap(({ vouchers }) => vouchers.map(({ id }) => id))).size).toBe(3);
  const spend = { voucher: refreshes[0].vouchers[0], spentAt: new Date().toISOString(), timeZone: 'UTC' };
  const replies = await together((index) =>
    user.call('syncSpends', { spends: [{ ...spend, contentHash: hashOf(designOf(index)) }] }),
  );
  expectOneWinner(
    replies.map((reply) => reply.outcomes[0]),
    'charged',
    loser,
  );
  expect(await user.balance()).toBe(2);
});

test('the operator finds a spend and refunds it once', async () => {
  const user = await newUser();
  await user.call('spend', { contentHash: hashOf('a') });
  const [, spendId] = (await operator('ledger', user.accountId)).match(/'([\w-]{36})'.*'spend'/);
  expect(await operator('refund', user.accountId, spendId)).toBe('Refunded. Balance: 3');
  await expect(operator('refund', user.accountId, spendId)).rejects.toMatchObject({
    stderr: 'This spend has already been refunded.\n',
  });
});

test("production sells nothing itself, and a store's cancelled plan keeps its credits and its refund", async () => {
  const user = await newUser();
  const sale = { productId: 'monthly', purchaseId: user.accountId, timeZone: 'UTC' };
  expect(await user.call('testPurchase', sale)).toMatchObject({ statusCode: 404 });
  expect(await user.call('getStore')).toEqual({ testPurchases: false });
  await together(() => user.inBooks((books) => recordPurchase(books, sale)));
  await user.inBooks(cancelPlan);
  const { account } = await user.call('spend', { contentHash: hashOf('a') });
  expect(account).toMatchObject({ balance: 32, plan: { status: 'cancelled' } });
  await operator('refund', user.accountId, account.ledger[0].id);
  const { balance, ledger } = await user.call('getAccount');
  expect([balance, ledger[0]]).toMatchObject([33, { reason: 'refund', expiresAt: account.plan.periodEnd }]);
});

test('a query has a time limit', async () => {
  expect((await database.db.execute(sql`show statement_timeout`)).rows).toEqual([{ statement_timeout: '8s' }]);
});

test('connections that die before their transaction begins go back to the pool', async () => {
  const user = await newUser();
  const countEntries = () => user.inBooks(async ({ entries }) => entries.length);
  await together(countEntries);
  postgres.halt();
  postgres.start();
  await together(() => countEntries().catch(() => {}));
  expect(await together(countEntries)).toEqual(Array(AT_ONCE).fill(1));
});

test('a restart under load shows in /health, and charges each design once', async () => {
  const health = () => Promise.all(addresses.map(async (address) => (await fetch(`${address}/health`)).status));
  const users = await together(newUser);
  const spend = (user, design) => user.call('spend', { contentHash: hashOf(design) });
  const load = users.flatMap((user) => ['a', 'b'].map((design) => spend(user, design)));
  await Promise.race(load);
  postgres.halt();
  await Promise.all(load);
  const healthWhileDown = await health();
  postgres.start();
  expect([healthWhileDown, await health()]).toEqual([
    [503, 503],
    [200, 200],
  ]);
  for (const design of ['a', 'b']) await together((index) => spend(users[index], design));
  expect(await together((index) => users[index].balance())).toEqual(Array(AT_ONCE).fill(1));
});
