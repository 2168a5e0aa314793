import { randomUUID } from 'node:crypto';
import { getPublicKey, sign } from '@noble/ed25519';
import { bytesToHex } from '@noble/hashes/utils.js';
import { MAX_OPEN_VOUCHERS, normalizeCode, Refusal, voucherMessage } from '@embroidery/server/contract';
import { Unreachable } from '@/services/api/errors';

const SECRET_KEY = new Uint8Array(32).fill(7);

export const PLAIN_SUMMARY = {
  balance: 0,
  credits: [],
  plan: null,
  queuedPlans: [],
  passEnd: null,
  ledger: [],
  olderLineCount: 0,
  recoverable: true,
  testPurchases: true,
};

/** Stands in for `callApi`: a fixed starting balance, single-use vouchers, and one spend per hash. A token is its account's id. */
export function createStandIn(startingBalance = 3) {
  const accounts = new Map();

  function accountOf(id) {
    if (!accounts.has(id))
      accounts.set(id, {
        id,
        spent: [],
        vouchers: [],
        usedIds: [],
        sales: new Map(),
        couponAttempts: new Map(),
        isSignedOut: false,
      });
    return accounts.get(id);
  }

  const balanceOf = (account) => Math.max(0, startingBalance - account.spent.length);

  function summaryOf(account) {
    const line = {
      delta: -1,
      reason: 'spend',
      bucket: 'welcome',
      createdAt: new Date().toISOString(),
      expiresAt: null,
      lapsed: 0,
    };
    const ledger = account.spent.map((contentHash) => ({ ...line, id: contentHash, contentHash }));
    const balance = balanceOf(account);
    return {
      ...PLAIN_SUMMARY,
      balance,
      credits: [{ count: balance, startsAt: null, expiresAt: null }],
      ledger,
      ...account.summary,
    };
  }

  function openVouchers(account) {
    return account.vouchers.filter(({ id }) => !account.usedIds.includes(id)).slice(0, balanceOf(account));
  }

  const answers = {
    spend(account, { contentHash }) {
      const charged = !account.spent.includes(contentHash);
      if (charged && balanceOf(account) === 0) throw new Refusal('no-credits');
      if (charged) account.spent.push(contentHash);
      return { charged, vouchers: openVouchers(account) };
    },
    syncSpends: (account, { spends }) => ({
      outcomes: spends.map(({ voucher, contentHash }) => {
        const wasUsed = account.usedIds.includes(voucher.id);
        account.usedIds.push(voucher.id);
        if (account.spent.includes(contentHash)) return 'already-paid';
        if (wasUsed) return 'rejected';
        account.spent.push(contentHash);
        return 'charged';
      }),
    }),
    refreshVouchers(account) {
      while (openVouchers(account).length < Math.min(MAX_OPEN_VOUCHERS, balanceOf(account))) {
        const terms = { id: randomUUID(), expiresAt: null, ...account.voucherTerms };
        account.vouchers.push({ ...terms, signature: bytesToHex(sign(voucherMessage(terms, account.id), SECRET_KEY)) });
      }
      return {
        vouchers: openVouchers(account),
        publicKey: bytesToHex(getPublicKey(SECRET_KEY)),
        paidHashes: account.spent,
      };
    },
    redeemCoupon(account, { code, attemptId }) {
      const key = normalizeCode(code);
      if (account.couponAttempts.has(key) && account.couponAttempts.get(key) !== attemptId)
        throw new Refusal('invalid-code');
      account.couponAttempts.set(key, attemptId);
      return { credits: 5 };
    },
    getStore: () => ({ testPurchases: true }),
    testPurchase(account, { purchaseId, productId }) {
      if (productId === 'topup') throw new Refusal('needs-plan');
      account.sales.set(purchaseId, productId);
    },
    confirmSignInCode: (account, { code }) => void (account.confirmedCode = code),
    signOut: (account) => void (account.isSignedOut = true),
  };

  const standIn = {
    accountOf,
    /** 'up', 'down', or 'deaf': the server acts, and its reply is lost. */
    network: 'up',
    async callApi(name, body, token) {
      if (standIn.network === 'down') throw new Unreachable();
      const account = accountOf(token);
      if (account.isSignedOut) throw new Refusal('signed-out');
      const reply = answers[name](account, body);
      if (standIn.network === 'deaf') throw new Unreachable();
      return { ...reply, account: summaryOf(account) };
    },
  };
  return standIn;
}
