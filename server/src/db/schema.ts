import { bigint, boolean, index, integer, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { BUCKETS, LEDGER_REASONS } from '../contract/account';
import { PLAN_KINDS } from '../contract/products';

const moment = (name: string) => timestamp(name, { withTimezone: true });
const accountReference = () => uuid('account_id').references(() => accounts.id, { onDelete: 'cascade' });

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey(),
  createdAt: moment('created_at').notNull(),
  welcomeGranted: boolean('welcome_granted').notNull(),
  signInCount: integer('sign_in_count').notNull().default(0),
});

export const entitlements = pgTable(
  'entitlements',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    accountId: accountReference().notNull(),
    kind: text('kind', { enum: ['pass7', ...PLAN_KINDS] }).notNull(),
    // "Expired" follows from the clock, so it is never stored.
    status: text('status', { enum: ['active', 'cancelled'] }).notNull(),
    // When the unbroken run of renewals began. Months count from here, so a 31st survives February.
    anchor: moment('anchor').notNull(),
    // The buyer's, at the anchor. Months follow its calendar.
    timeZone: text('time_zone').notNull().default('UTC'),
    periodStart: moment('period_start').notNull(),
    periodEnd: moment('period_end').notNull(),
  },
  (table) => [index().on(table.accountId)],
);

/** Append-only: a trigger refuses any change but the deletion of the whole account. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    position: bigint('position', { mode: 'number' }).generatedAlwaysAsIdentity(),
    accountId: accountReference().notNull(),
    delta: integer('delta').notNull(),
    reason: text('reason', { enum: LEDGER_REASONS }).notNull(),
    bucket: text('bucket', { enum: BUCKETS }).notNull(),
    // Set on months of a plan that are paid for but have not begun.
    startsAt: moment('starts_at'),
    expiresAt: moment('expires_at'),
    contentHash: text('content_hash'),
    // The entry that a spend took its credit from.
    grantId: uuid('grant_id'),
    purchaseId: text('purchase_id'),
    createdAt: moment('created_at').notNull(),
  },
  (table) => [unique('one_spend_and_refund_per_hash').on(table.accountId, table.contentHash, table.reason)],
);

export const coupons = pgTable('coupons', {
  code: text('code').primaryKey(),
  credits: integer('credits').notNull(),
  expiresAt: moment('expires_at'),
  redeemedBy: uuid('redeemed_by').references(() => accounts.id, { onDelete: 'set null' }),
  redeemedAt: moment('redeemed_at'),
  attemptId: uuid('attempt_id'),
});

export const vouchers = pgTable(
  'vouchers',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    accountId: accountReference().notNull(),
    grantId: uuid('grant_id').notNull(),
    status: text('status', { enum: ['open', 'withdrawn', 'used'] }).notNull(),
    issuedAt: moment('issued_at').notNull(),
    // The token hash of the one session that was given it, and when that session last asked for it.
    holder: text('holder'),
    heldAt: moment('held_at'),
    // The first release gave each voucher to every phone of the account, so one of those may be used once by each.
    spareUses: integer('spare_uses').notNull().default(0),
  },
  (table) => [index().on(table.accountId, table.status)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    accountId: accountReference().notNull(),
    expiresAt: moment('expires_at').notNull(),
  },
  (table) => [index().on(table.accountId)],
);

export const passkeys = pgTable(
  'passkeys',
  {
    id: text('id').primaryKey(),
    accountId: accountReference().notNull(),
    publicKey: text('public_key').notNull(),
    counter: bigint('counter', { mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.accountId)],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    codeHash: text('code_hash').primaryKey(),
    accountId: accountReference().notNull(),
    confirmed: boolean('confirmed').notNull().default(false),
  },
  (table) => [index().on(table.accountId)],
);

/** One trip through the browser, from `/auth/start` to `/auth/verify`. */
export const signInAttempts = pgTable(
  'sign_in_attempts',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    redirectUri: text('redirect_uri').notNull(),
    state: text('state').notNull(),
    codeChallenge: text('code_challenge').notNull(),
    passkeyChallenge: text('passkey_challenge').notNull(),
    accountId: accountReference(),
    method: text('method', { enum: ['passkey', 'code'] }),
    authorizationHash: text('authorization_hash').unique(),
    expiresAt: moment('expires_at').notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

export type Entitlement = typeof entitlements.$inferSelect;
export type LedgerEntry = typeof ledgerEntries.$inferSelect;
export type VoucherRow = typeof vouchers.$inferSelect;
export type SignInAttempt = typeof signInAttempts.$inferSelect;
