import { sessions } from '../stores/sessions';
import { balanceOf, EMPTY_WALLET, hasPaid, wallets } from '../stores/wallets';
import type { Wallet } from '../types';

export function useAccountId(): string | undefined {
  return sessions.use((state) => state.current?.accountId);
}

export function useIsSignedIn(): boolean {
  return useAccountId() !== undefined;
}

/** Empty for a guest. */
export function useWallet(): Wallet {
  const accountId = useAccountId();
  return wallets.use((all) => all[accountId ?? ''] ?? EMPTY_WALLET);
}

export function useBalance(): number | null {
  return balanceOf(useWallet());
}

export function useIsPaid(contentHash: string | undefined): boolean {
  const accountId = useAccountId();
  return wallets.use((all) => contentHash !== undefined && hasPaid(all, accountId, contentHash));
}
