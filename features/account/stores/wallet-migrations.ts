import { z } from 'zod';
import type { Migration } from '@/services/saved-state';

const firstWalletSchema = z.looseObject({ summary: z.looseObject({ balance: z.int() }).nullable().catch(null) });

/** The first release knew only the balance, so until the next sync none of it lapses. */
function addCreditDates(saved: unknown): object {
  const { summary, ...wallet } = firstWalletSchema.parse(saved);
  const credits = [{ count: summary?.balance, startsAt: null, expiresAt: null }];
  return {
    ...wallet,
    summary: summary && { ...summary, credits, queuedPlans: [], passEnd: null, olderLineCount: 0 },
    pendingSales: [],
    couponAttempts: {},
  };
}

const toVersion2: Migration = (all) =>
  Object.fromEntries(Object.entries(all).map(([accountId, wallet]) => [accountId, addCreditDates(wallet)]));

export const WALLET_MIGRATIONS = [toVersion2];
