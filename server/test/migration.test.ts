import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { sign } from '@noble/ed25519';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MIGRATIONS } from '../src/db/database';
import { buildApp } from '../src/http/build-app';
import { hashSecret } from '../src/secrets';
import { developmentSettings } from '../src/settings';
import { call, ENVIRONMENT, hashOf } from './support/harness';

const FIRST_RELEASE_MIGRATIONS = 2;
const [ACCOUNT, GRANT, VOUCHER] = [randomUUID(), randomUUID(), randomUUID()];
const MONTH_END = '2030-02-28T22:00:00.000Z';

/** Two phones on a monthly plan, with one design made, a coupon used, and a voucher that both phones hold. */
const FIRST_RELEASE_ROWS = `
  insert into accounts values ('${ACCOUNT}', '2030-01-31', true, 2);
  insert into passkeys values ('key', '${ACCOUNT}', '', 0);
  insert into sessions values
    ('${hashSecret('first')}', '${ACCOUNT}', '2030-07-01'), ('${hashSecret('second')}', '${ACCOUNT}', '2030-07-01');
  insert into entitlements (account_id, kind, status, anchor, period_start, period_end)
    values ('${ACCOUNT}', 'monthly', 'active', '2030-01-31 22:00Z', '2030-01-31 22:00Z', '${MONTH_END}');
  insert into ledger_entries (id, account_id, delta, reason, bucket, expires_at, created_at)
    values ('${GRANT}', '${ACCOUNT}', 30, 'period', 'plan', '${MONTH_END}', '2030-01-31 22:00Z');
  insert into ledger_entries (account_id, delta, reason, bucket, content_hash, grant_id, created_at)
    values ('${ACCOUNT}', -1, 'spend', 'plan', '${hashOf('old')}', '${GRANT}', '2030-02-01');
  insert into coupons values ('AAAA', 2, null, '${ACCOUNT}', '2030-02-01');
  insert into vouchers values ('${VOUCHER}', '${ACCOUNT}', '${GRANT}', 'open', '2030-02-01');`;

const client = new PGlite();
let app;

beforeAll(async () => {
  const folder = mkdtempSync(join(tmpdir(), 'migrations-'));
  cpSync(MIGRATIONS.migrationsFolder, folder, { recursive: true });
  const journalFile = join(folder, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(journalFile, 'utf8'));
  writeFileSync(journalFile, JSON.stringify({ entries: journal.entries.slice(0, FIRST_RELEASE_MIGRATIONS) }));
  const db = drizzle(client);
  await migrate(db, { migrationsFolder: folder });
  rmSync(folder, { recursive: true });
  await client.exec(FIRST_RELEASE_ROWS);
  await migrate(db, MIGRATIONS);
  app = await buildApp(db, developmentSettings(ENVIRONMENT), () => new Date('2030-02-03'));
});

afterAll(() => client.close());

test("the first release's account opens whole, and its phone gets vouchers of its own", async () => {
  const { account, paidHashes, vouchers } = await call(app, 'refreshVouchers', {}, 'first');
  expect(account).toMatchObject({ balance: 29, plan: { kind: 'monthly', periodEnd: MONTH_END } });
  expect([paidHashes, vouchers.length]).toEqual([[hashOf('old')], 3]);
  expect((await call(app, 'redeemCoupon', { code: 'AAAA' }, 'first')).reason).toBe('invalid-code');
});

test('its plan renews on the day that it did before', async () => {
  const sale = { productId: 'monthly', purchaseId: randomUUID(), timeZone: 'Australia/Sydney' };
  expect((await call(app, 'testPurchase', sale, 'first')).account.plan.periodEnd).toBe('2030-03-31T22:00:00.000Z');
});

test('a voucher that both of its phones held pays for a design on each, and no more', async () => {
  const message = Buffer.from(`voucher ${VOUCHER} of ${ACCOUNT} until ${MONTH_END}`);
  const signature = Buffer.from(sign(message, Buffer.from(ENVIRONMENT.VOUCHER_SECRET_KEY, 'hex'))).toString('hex');
  const spends = ['a', 'a', 'b', 'c'].map((design) => ({
    voucher: { id: VOUCHER, expiresAt: MONTH_END, signature },
    contentHash: hashOf(design),
    spentAt: '2030-02-02T00:00:00.000Z',
  }));
  const { outcomes } = await call(app, 'syncSpends', { spends }, 'second');
  expect(outcomes).toEqual(['charged', 'already-paid', 'charged', 'rejected']);
});
