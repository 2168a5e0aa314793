import { balanceOf, plansOf, type Plans } from '../standing';
import { sessions } from '../stores/sessions';
import { EMPTY_WALLET, hasPaid, wallets } from '../stores/wallets';
import type { Wallet } from '../types';
import { useNowMs } from './use-now';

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
  return balanceOf(useWallet(), useNowMs());
}

export function usePlans(): Plans {
  return plansOf(useWallet(), useNowMs());
}

export function useIsPaid(contentHash: string | undefined): boolean {
  const accountId = useAccountId();
  return wallets.use((all) => contentHash !== undefined && hasPaid(all, accountId, contentHash));
}
