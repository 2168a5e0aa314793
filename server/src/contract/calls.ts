import { z } from 'zod';
import { accountSummarySchema as account } from './account';
import { PRODUCT_IDS } from './products';
import { typedCodeSchema } from './typed-code';
import { voucherSchema } from './voucher';

export const DEFAULT_API_PORT = 8787;
/** The path of the app that the sign-in page returns to. */
export const SIGN_IN_RETURN_PATH = 'signed-in';
export const MAX_SPENDS_PER_SYNC = 20;

function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

const nothing = z.strictObject({});
const contentHash = z.string().regex(/^[0-9a-f]{64}$/);
// A phone may name a zone that this server has never heard of, and its spends must still go through.
const timeZone = z.string().refine(isTimeZone).catch('UTC');

/** A plan's months follow the calendar of `timeZone`. */
export const saleSchema = z.strictObject({ productId: z.enum(PRODUCT_IDS), purchaseId: z.uuid(), timeZone });

export const offlineSpendSchema = z.strictObject({
  voucher: voucherSchema,
  contentHash,
  spentAt: z.iso.datetime(),
  timeZone,
});

/** `uncovered`: no credit was left, so the design is recorded at no charge. `rejected`: the voucher is no good. */
const syncOutcome = z.enum(['charged', 'already-paid', 'uncovered', 'rejected']);

export const CALLS = {
  startSignIn: {
    method: 'POST',
    url: '/auth/start',
    body: z.strictObject({
      redirectUri: z.url().max(300),
      codeChallenge: z.base64url().length(43),
      state: z.string().regex(/^[\w-]{1,128}$/),
    }),
    reply: z.object({ pagePath: z.string() }),
  },
  verifySignIn: {
    method: 'POST',
    url: '/auth/verify',
    body: z.strictObject({ code: z.string().max(128), codeVerifier: z.string().min(43).max(128) }),
    reply: z.object({ accountId: z.string(), token: z.string(), nextSignInCode: z.string().nullable(), account }),
  },
  serveSignInCode: { method: 'POST', url: '/auth/code', body: nothing, reply: z.object({ code: z.string() }) },
  confirmSignInCode: {
    method: 'POST',
    url: '/auth/code/confirm',
    body: z.strictObject({ code: typedCodeSchema }),
    reply: z.object({ account }),
  },
  signOut: { method: 'POST', url: '/auth/sign-out', body: nothing, reply: nothing },
  getAccount: { method: 'GET', url: '/account', body: z.undefined(), reply: account },
  deleteAccount: { method: 'DELETE', url: '/account', body: z.undefined(), reply: nothing },
  spend: {
    method: 'POST',
    url: '/spend',
    body: z.strictObject({ contentHash, timeZone }),
    reply: z.object({ charged: z.boolean(), vouchers: z.array(voucherSchema), account }),
  },
  syncSpends: {
    method: 'POST',
    url: '/spend/sync',
    body: z.strictObject({ spends: z.array(offlineSpendSchema).max(MAX_SPENDS_PER_SYNC) }),
    reply: z.object({ outcomes: z.array(syncOutcome), account }),
  },
  refreshVouchers: {
    method: 'POST',
    url: '/vouchers/refresh',
    body: z.strictObject({ timeZone }),
    reply: z.object({
      vouchers: z.array(voucherSchema),
      publicKey: z.hex().length(64),
      paidHashes: z.array(z.string()),
      account,
    }),
  },
  redeemCoupon: {
    method: 'POST',
    url: '/coupons/redeem',
    // An attempt that is sent again, because its reply was lost, gets the same answer.
    body: z.strictObject({ code: typedCodeSchema, attemptId: z.uuid().optional() }),
    reply: z.object({ credits: z.int(), account }),
  },
  getStore: { method: 'GET', url: '/store', body: z.undefined(), reply: account.pick({ testPurchases: true }) },
  testPurchase: { method: 'POST', url: '/test/purchases', body: saleSchema, reply: z.object({ account }) },
  testCancelPlan: { method: 'POST', url: '/test/cancel-plan', body: nothing, reply: z.object({ account }) },
} as const;

export type CallName = keyof typeof CALLS;
export type CallBody<Name extends CallName> = z.output<(typeof CALLS)[Name]['body']>;
export type CallReply<Name extends CallName> = z.output<(typeof CALLS)[Name]['reply']>;
export type OfflineSpend = z.infer<typeof offlineSpendSchema>;
export type Sale = z.infer<typeof saleSchema>;
export type SyncOutcome = z.infer<typeof syncOutcome>;
