import { isGenuineVoucher, type OfflineSpend, type Voucher } from '@embroidery/server/contract';
import { isRefusal } from '@/services/api/errors';
import { deviceTimeZone } from '@/services/time-zone';
import { callAs } from './call-as';
import { usableVouchers } from './standing';
import { inWallet, keepSummary, walletOf, wallets } from './stores/wallets';
import type { Session, Wallet } from './types';

/** A reply that was slow on its way may list a voucher that has since been used, and even synced. */
const usedSinceLaunch = new Set<string>();

export function withoutUsed(vouchers: Voucher[], { queue }: Wallet): Voucher[] {
  return vouchers.filter(({ id }) => !usedSinceLaunch.has(id) && !queue.some(({ voucher }) => voucher.id === id));
}

function findUsableVoucher(accountId: string): Voucher | undefined {
  const wallet = walletOf(accountId);
  const key = process.env.EXPO_PUBLIC_VOUCHER_KEY || wallet.voucherKey;
  return key ? usableVouchers(wallet).find((voucher) => isGenuineVoucher(voucher, accountId, key)) : undefined;
}

/** Says whether there was a voucher. One write uses it up, queues the spend and marks the design as paid. */
export async function spendVoucher(accountId: string, contentHash: string): Promise<boolean> {
  const voucher = findUsableVoucher(accountId);
  if (!voucher) return false;
  const spend = { voucher, contentHash, spentAt: new Date().toISOString(), timeZone: deviceTimeZone() };
  await wallets.commit(
    inWallet(accountId, ({ vouchers, queue, paidHashes }) => ({
      vouchers: vouchers.filter(({ id }) => id !== voucher.id),
      queue: [...queue, spend],
      paidHashes: [...paidHashes, contentHash],
    })),
  );
  usedSinceLaunch.add(voucher.id);
  return true;
}

/** The server no longer takes the voucher, as after a change of its key. The design is kept whether or not a credit is left for it. */
async function spendWithoutVoucher(session: Session, { contentHash, timeZone }: OfflineSpend) {
  try {
    return await callAs(session, 'spend', { contentHash, timeZone });
  } catch (error) {
    if (!isRefusal(error, 'no-credits', 'daily-limit')) throw error;
  }
}

/** A spend leaves the queue only once the server has answered. Sending it twice charges once. */
export async function sendQueuedSpends(session: Session): Promise<void> {
  for (const spend of walletOf(session.accountId).queue) {
    const synced = await callAs(session, 'syncSpends', { spends: [spend] });
    const respent = synced.outcomes[0] === 'rejected' ? await spendWithoutVoucher(session, spend) : undefined;
    await keepSummary(session.accountId, (respent ?? synced).account, ({ queue }) => ({
      queue: queue.filter(({ contentHash }) => contentHash !== spend.contentHash),
    }));
  }
}
