import { hashes, verify } from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

// Hermes has no WebCrypto for the library to hash with.
hashes.sha512 = sha512;

export const MAX_OPEN_VOUCHERS = 3;

export const voucherSchema = z.strictObject({
  id: z.uuid(),
  /** Set when the daily cap is reached, and the credit behind it is tomorrow's. */
  usableFrom: z.iso.datetime().optional(),
  expiresAt: z.iso.datetime().nullable(),
  /** Ed25519, over `voucherMessage`. */
  signature: z.hex().length(128),
});

export type Voucher = z.infer<typeof voucherSchema>;

export function voucherMessage(voucher: Omit<Voucher, 'signature'>, accountId: string): Uint8Array {
  const from = voucher.usableFrom ? ` from ${voucher.usableFrom}` : '';
  return utf8ToBytes(`voucher ${voucher.id} of ${accountId}${from} until ${voucher.expiresAt ?? 'used'}`);
}

export function isGenuineVoucher(voucher: Voucher, accountId: string, publicKeyHex: string): boolean {
  return verify(hexToBytes(voucher.signature), voucherMessage(voucher, accountId), hexToBytes(publicKeyHex));
}
