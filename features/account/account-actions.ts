import { randomUUID } from 'expo-crypto';
import { normalizeCode } from '@embroidery/server/contract';
import { signInThroughBrowser } from '@/services/api/browser-sign-in';
import { isRefusal } from '@/services/api/errors';
import { callAs, requireSession } from './call-as';
import { useCodeToSave } from './stores/code-to-save';
import { forgetSession, sessions } from './stores/sessions';
import { EMPTY_WALLET, inWallet, keepSummary, walletOf, wallets } from './stores/wallets';
import { syncInBackground } from './sync-account';
import type { Wallet } from './types';

export async function signIn(): Promise<void> {
  const reply = await signInThroughBrowser();
  if (!reply) return;
  const { accountId, token, account, nextSignInCode } = reply;
  // Any vouchers belonged to an earlier session, and may be another phone's by now.
  await keepSummary(accountId, account, () => ({ vouchers: [] }));
  useCodeToSave.setState({ code: nextSignInCode, isReplacement: account.recoverable });
  await sessions.cache(({ ending }) => ({ current: { accountId, token }, ending }));
  syncInBackground();
}

/** Works offline too: the token is kept only to send the account's queued spends and sales, and end the session. */
export async function signOut(): Promise<void> {
  const session = requireSession();
  await sessions.commit(({ ending }) => ({ current: null, ending: [...ending, session] }));
  syncInBackground();
}

export async function deleteAccount(): Promise<void> {
  const session = requireSession();
  await callAs(session, 'deleteAccount', undefined);
  await forgetSession(session);
  await wallets.cache(inWallet(session.accountId, ({ paidHashes }) => ({ ...EMPTY_WALLET, paidHashes })));
}

export async function requestSignInCode(): Promise<void> {
  const { code } = await callAs(requireSession(), 'serveSignInCode', {});
  useCodeToSave.setState({ code, isReplacement: true });
}

export async function confirmSignInCode(code: string): Promise<void> {
  const session = requireSession();
  await keepSummary(session.accountId, (await callAs(session, 'confirmSignInCode', { code })).account);
  useCodeToSave.setState({ code: null });
}

/** Returns the credits added. A code keeps its attempt's id until it is answered, so a retry after a lost reply succeeds. */
export async function redeemCoupon(typed: string): Promise<number> {
  const session = requireSession();
  const { accountId } = session;
  const code = normalizeCode(typed);
  const attemptId = walletOf(accountId).couponAttempts[code] ?? randomUUID();
  const settle = ({ couponAttempts }: Wallet) => ({
    couponAttempts: Object.fromEntries(Object.entries(couponAttempts).filter(([other]) => other !== code)),
  });
  await wallets.cache(
    inWallet(accountId, ({ couponAttempts }) => ({ couponAttempts: { ...couponAttempts, [code]: attemptId } })),
  );
  try {
    const { credits, account } = await callAs(session, 'redeemCoupon', { code: typed, attemptId });
    await keepSummary(accountId, account, settle);
    return credits;
  } catch (error) {
    if (isRefusal(error, 'invalid-code')) await wallets.cache(inWallet(accountId, settle));
    throw error;
  } finally {
    // Also after a failure: a reply may have been lost with the credits already added.
    syncInBackground();
  }
}
