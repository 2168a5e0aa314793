import type { Refusal, Sale } from '@embroidery/server/contract';
import { isRefusal } from '@/services/api/errors';
import { callAs } from './call-as';
import { inWallet, keepSummary, walletOf, wallets } from './stores/wallets';
import type { Session, Wallet } from './types';

export function keepSale({ accountId }: Session, sale: Sale): Promise<void> {
  return wallets.commit(inWallet(accountId, ({ pendingSales }) => ({ pendingSales: [...pendingSales, sale] })));
}

async function sendSale(session: Session, sale: Sale): Promise<Refusal | undefined> {
  const settle = ({ pendingSales }: Wallet) => ({
    pendingSales: pendingSales.filter(({ purchaseId }) => purchaseId !== sale.purchaseId),
  });
  try {
    await keepSummary(session.accountId, (await callAs(session, 'testPurchase', sale)).account, settle);
  } catch (error) {
    if (!isRefusal(error, 'needs-plan', 'needs-saved-sign-in')) throw error;
    await wallets.cache(inWallet(session.accountId, settle));
    return error;
  }
}

/**
 * A sale stays with the account that made it until the server has answered. Sending it twice buys once.
 * Gives the refusals of those that the server would not take.
 */
export async function sendPendingSales(session: Session): Promise<Refusal[]> {
  const refusals: (Refusal | undefined)[] = [];
  for (const sale of walletOf(session.accountId).pendingSales) refusals.push(await sendSale(session, sale));
  return refusals.filter((refusal) => refusal !== undefined);
}
