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

const creditsSchema = z.object({
  count: z.int(),
  /** Set on a month of a plan that has not begun. */
  startsAt: z.iso.datetime().nullable(),
  expiresAt: z.iso.datetime().nullable(),
});

export const accountSummarySchema = z.object({
  balance: z.int(),
  /** What is unspent, in the order of spending, so that a phone can keep the balance right offline. */
  credits: z.array(creditsSchema),
  /** The plan that runs, or else the last that ran. */
  plan: planSchema.nullable(),
  /** Paid for, and each begins as the one before it ends. */
  queuedPlans: z.array(planSchema),
  /** When the last running pass ends. */
  passEnd: z.iso.datetime().nullable(),
  /** The latest lines, newest first. */
  ledger: z.array(ledgerLineSchema),
  olderLineCount: z.int(),
  /** The account has a passkey or a confirmed code, so it outlives the phone. */
  recoverable: z.boolean(),
  /** The server has its test purchase endpoint turned on. */
  testPurchases: z.boolean(),
});

export type LedgerLine = z.infer<typeof ledgerLineSchema>;
export type Credits = z.infer<typeof creditsSchema>;
export type Plan = z.infer<typeof planSchema>;
export type AccountSummary = z.infer<typeof accountSummarySchema>;

export function isPlanRunning(plan: Plan | null): boolean {
  return plan !== null && plan.status !== 'expired';
}
