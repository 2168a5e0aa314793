import { z } from 'zod';
import { PLAN_KINDS } from './products';

export const LEDGER_REASONS = ['welcome', 'pass', 'period', 'topup', 'coupon', 'spend', 'refund'] as const;
export const BUCKETS = ['welcome', 'pass', 'plan', 'topup', 'coupon'] as const;

const ledgerLineSchema = z.object({
  id: z.string(),
  delta: z.int(),
  reason: z.enum(LEDGER_REASONS),
  bucket: z.enum(BUCKETS),
  contentHash: z.string().nullable(),
  createdAt: z.iso.datetime(),
  expiresAt: z.iso.datetime().nullable(),
  /** Credits of this grant that ran out unused. */
  lapsed: z.int(),
});

const planSchema = z.object({
  kind: z.enum(PLAN_KINDS),
  /** A cancelled plan still runs until `periodEnd`. */
  status: z.enum(['active', 'cancelled', 'expired']),
  periodEnd: z.iso.datetime(),
});

export const accountSummarySchema = z.object({
  balance: z.int(),
  plan: planSchema.nullable(),
  /** The latest lines, newest first. */
  ledger: z.array(ledgerLineSchema),
  /** The account has a passkey or a confirmed code, so it outlives the phone. */
  recoverable: z.boolean(),
  /** The server has its test purchase endpoint turned on. */
  testPurchases: z.boolean(),
});

export type LedgerLine = z.infer<typeof ledgerLineSchema>;
export type Plan = z.infer<typeof planSchema>;
export type AccountSummary = z.infer<typeof accountSummarySchema>;

export function isPlanRunning(plan: Plan | null): boolean {
  return plan !== null && plan.status !== 'expired';
}
