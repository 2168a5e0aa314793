import { deviceTimeZone } from '@/services/time-zone';
import { createTurns } from '@/utils/in-turn';
import { callAs } from './call-as';
import { sendQueuedSpends, withoutUsed } from './offline-spends';
import { sendPendingSales } from './pending-sales';
import { forgetSession, sessions } from './stores/sessions';
import { keepSummary } from './stores/wallets';
import type { Session } from './types';

const inTurn = createTurns();
let waiting: Promise<void> | undefined;
let failedLastTime = false;

async function sendUnsent(session: Session): Promise<void> {
  await sendQueuedSpends(session);
  await sendPendingSales(session);
}

async function refresh(session: Session): Promise<void> {
  await sendUnsent(session);
  const reply = await callAs(session, 'refreshVouchers', { timeZone: deviceTimeZone() });
  await keepSummary(session.accountId, reply.account, (wallet) => ({
    vouchers: withoutUsed(reply.vouchers, wallet),
    voucherKey: reply.publicKey,
    paidHashes: [...wallet.paidHashes, ...reply.paidHashes],
  }));
}

async function finishSignOut(session: Session): Promise<void> {
  await sendUnsent(session);
  await callAs(session, 'signOut', {});
  await forgetSession(session);
}

async function syncEverySession(): Promise<void> {
  const { current, ending } = sessions.use.getState();
  failedLastTime = true;
  // First, since a sign-out frees vouchers that the same account may now ask for.
  const signOuts = await Promise.allSettled(ending.map(finishSignOut));
  if (current) await refresh(current);
  failedLastTime = signOuts.some(({ status }) => status === 'rejected');
}

/** Sends queued spends and sales, then fetches the balance and vouchers. Calls made during a run share the next one. */
export function syncAccount(): Promise<void> {
  waiting ??= inTurn(() => {
    waiting = undefined;
    return syncEverySession();
  });
  return waiting;
}

/** Being offline is normal: the next occasion, or `retryFailedSync`, tries again. */
export function syncInBackground(): void {
  syncAccount().catch(() => {});
}

export function retryFailedSync(): void {
  if (failedLastTime) syncInBackground();
}
