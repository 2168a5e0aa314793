import { deviceTimeZone } from '@/services/time-zone';
import { createTurns } from '@/utils/in-turn';
import { callAs } from './call-as';
import { sendQueuedSpends } from './offline-spends';
import { forgetSession, sessions } from './stores/sessions';
import { keepSummary } from './stores/wallets';
import type { Session } from './types';

const inTurn = createTurns();
let waiting: Promise<void> | undefined;
let failedLastTime = false;

async function refresh(session: Session): Promise<void> {
  await sendQueuedSpends(session);
  const { account, vouchers, publicKey } = await callAs(session, 'refreshVouchers', { timeZone: deviceTimeZone() });
  await keepSummary(session.accountId, account, ({ queue }) => ({
    // One may have been used here while the request was on its way.
    vouchers: vouchers.filter(({ id }) => !queue.some((spend) => spend.voucher.id === id)),
    voucherKey: publicKey,
  }));
}

async function finishSignOut(session: Session): Promise<void> {
  await sendQueuedSpends(session);
  await callAs(session, 'signOut', {});
  await forgetSession(session);
}

async function syncEverySession(): Promise<void> {
  const { current, ending } = sessions.use.getState();
  const results = await Promise.allSettled([current && refresh(current), ...ending.map(finishSignOut)]);
  failedLastTime = results.some(({ status }) => status === 'rejected');
  const [own] = results;
  if (own.status === 'rejected') throw own.reason;
}

/** Sends queued spends, then fetches the balance and vouchers. Calls made during a run share the next one. */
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
