import { z } from 'zod';
import { accountSummarySchema, offlineSpendSchema, saleSchema, voucherSchema } from '@embroidery/server/contract';
import { savedList } from '@/services/saved-state';

const sessionSchema = z.object({ accountId: z.string(), token: z.string() });

export const sessionsSchema = z.object({
  current: sessionSchema.nullable(),
  /** Signed out on this device, but the server has not heard yet. */
  ending: z.array(sessionSchema),
});

/** What this device knows of one account. It outlives sign-out. */
const walletSchema = z.object({
  // The server can send it again, so a change of its shape must not cost the queue.
  summary: accountSummarySchema.nullable().catch(null),
  vouchers: savedList(voucherSchema),
  voucherKey: z.string().nullable(),
  queue: savedList(offlineSpendSchema),
  paidHashes: savedList(z.string()),
  /** Confirmed in the store, and not yet answered by the server. */
  pendingSales: savedList(saleSchema),
  /** The id of each unanswered attempt, by its coupon code. */
  couponAttempts: z.record(z.string(), z.string()),
});

export const walletsSchema = z.record(z.string(), walletSchema);

export type Session = z.infer<typeof sessionSchema>;
export type Wallet = z.infer<typeof walletSchema>;
export type Wallets = z.infer<typeof walletsSchema>;
