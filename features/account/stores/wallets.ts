import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AccountSummary } from '@embroidery/server/contract';
import { walletsSchema, type Wallet, type Wallets } from '../types';
import { createDurableStore } from './durable-store';
import { WALLET_MIGRATIONS } from './wallet-migrations';

const KEY = 'wallets';

export const EMPTY_WALLET: Wallet = {
  summary: null,
  vouchers: [],
  voucherKey: null,
  queue: [],
  paidHashes: [],
  pendingSales: [],
  couponAttempts: {},
};

export const wallets = createDurableStore({
  schema: walletsSchema,
  migrations: WALLET_MIGRATIONS,
  empty: {},
  read: () => AsyncStorage.getItem(KEY),
  write: (json) => AsyncStorage.setItem(KEY, json),
});

export function walletOf(accountId: string): Wallet {
  return wallets.use.getState()[accountId] ?? EMPTY_WALLET;
}

type Change = (wallet: Wallet) => Partial<Wallet>;

export function inWallet(accountId: string, change: Change): (all: Wallets) => Wallets {
  return (all) => {
    const wallet = all[accountId] ?? EMPTY_WALLET;
    return { ...all, [accountId]: { ...wallet, ...change(wallet) } };
  };
}

/** Keeps the server's latest word, with any other change that the same reply brings. */
export function keepSummary(accountId: string, summary: AccountSummary, alsoChange?: Change): Promise<void> {
  const spentHashes = summary.ledger.flatMap((line) => line.contentHash ?? []);
  return wallets.cache(
    inWallet(accountId, (wallet) => {
      const changed = { ...wallet, ...alsoChange?.(wallet) };
      return { ...changed, summary, paidHashes: [...new Set([...changed.paidHashes, ...spentHashes])] };
    }),
  );
}

/** A guest may go on with what any account paid for on this device, so signing out locks nothing. */
export function hasPaid(all: Wallets, accountId: string | undefined, contentHash: string): boolean {
  const payers = accountId ? [all[accountId] ?? EMPTY_WALLET] : Object.values(all);
  return payers.some((wallet) => wallet.paidHashes.includes(contentHash));
}
