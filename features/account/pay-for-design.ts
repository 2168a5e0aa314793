import { PLAN_SPENDS_PER_DAY, refusalMessage } from '@embroidery/server/contract';
import { isRefusal } from '@/services/api/errors';
import { deviceTimeZone } from '@/services/time-zone';
import { createTurns } from '@/utils/in-turn';
import { callAs } from './call-as';
import { sendQueuedSpends, spendVoucher, withoutUsed } from './offline-spends';
import { sendPendingSales } from './pending-sales';
import { hasVouchersForTomorrow } from './standing';
import { currentSession } from './stores/sessions';
import { hasPaid, keepSummary, walletOf, wallets } from './stores/wallets';
import { syncInBackground } from './sync-account';
import type { Session } from './types';

const DAILY_LIMIT = `${refusalMessage('daily-limit')}. Your plan's ${PLAN_SPENDS_PER_DAY} designs a day start again at midnight. For more today, buy a top-up or a 7-day pass.`;

const REFUSALS = {
  'signed-out': { message: 'Sign in to make a new design', remedy: 'sign-in' },
  'no-credits': { message: refusalMessage('no-credits'), remedy: 'shop' },
  'daily-limit': { message: DAILY_LIMIT, remedy: 'shop' },
  offline: { message: 'Go online to make a new design', remedy: null },
  'disk-full': { message: 'This device is out of space. Free some and try again', remedy: null },
} as const;

export interface PaymentRefusal {
  paid: false;
  reason: keyof typeof REFUSALS;
  message: string;
  remedy: 'shop' | 'sign-in' | null;
}

export type Payment = { paid: true } | PaymentRefusal;

const PAID: Payment = { paid: true };
const inTurn = createTurns();

function refuse(reason: PaymentRefusal['reason']): Payment {
  return { paid: false, reason, ...REFUSALS[reason] };
}

export function isPaid(contentHash: string): boolean {
  return hasPaid(wallets.use.getState(), currentSession()?.accountId, contentHash);
}

async function spendOnline(session: Session, contentHash: string): Promise<void> {
  // Earlier offline designs have first call on the credits.
  await sendQueuedSpends(session);
  await sendPendingSales(session);
  const { account, vouchers } = await callAs(session, 'spend', { contentHash, timeZone: deviceTimeZone() });
  await keepSummary(session.accountId, account, (wallet) => ({
    vouchers: withoutUsed(vouchers, wallet),
    paidHashes: [...wallet.paidHashes, contentHash],
  }));
}

async function spendOffline({ accountId }: Session, contentHash: string): Promise<Payment> {
  try {
    if (await spendVoucher(accountId, contentHash)) return PAID;
    return refuse(hasVouchersForTomorrow(walletOf(accountId)) ? 'daily-limit' : 'offline');
  } catch {
    return refuse('disk-full');
  }
}

async function pay(contentHash: string): Promise<Payment> {
  if (isPaid(contentHash)) return PAID;
  const session = currentSession();
  if (!session) return refuse('signed-out');
  try {
    await spendOnline(session, contentHash);
    return PAID;
  } catch (error) {
    if (isRefusal(error, 'signed-out', 'no-credits', 'daily-limit')) return refuse(error.reason);
    return await spendOffline(session, contentHash);
  } finally {
    syncInBackground();
  }
}

/** Resolves as paid once the server has granted the spend or it is queued on disk. Repeats are free. */
export function payForDesign(contentHash: string): Promise<Payment> {
  return inTurn(() => pay(contentHash));
}
