import { signInThroughBrowser } from '@/services/api/browser-sign-in';
import { callAs, requireSession } from './call-as';
import { useCodeToSave } from './stores/code-to-save';
import { forgetSession, sessions } from './stores/sessions';
import { EMPTY_WALLET, inWallet, keepSummary, wallets } from './stores/wallets';
import { syncInBackground } from './sync-account';

export async function signIn(): Promise<void> {
  const reply = await signInThroughBrowser();
  if (!reply) return;
  const { accountId, token, account, nextSignInCode } = reply;
  await keepSummary(accountId, account);
  useCodeToSave.setState({ code: nextSignInCode });
  await sessions.cache(({ ending }) => ({ current: { accountId, token }, ending }));
  syncInBackground();
}

/** Works offline too: the token is kept only to send the account's queued spends and end the session. */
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
  useCodeToSave.setState({ code });
}

export async function confirmSignInCode(code: string): Promise<void> {
  const session = requireSession();
  await keepSummary(session.accountId, (await callAs(session, 'confirmSignInCode', { code })).account);
  useCodeToSave.setState({ code: null });
}

/** Returns the credits added. */
export async function redeemCoupon(code: string): Promise<number> {
  const session = requireSession();
  try {
    const { credits, account } = await callAs(session, 'redeemCoupon', { code });
    await keepSummary(session.accountId, account);
    return credits;
  } finally {
    // Also after a failure: a reply may have been lost with the credits already added.
    syncInBackground();
  }
}
