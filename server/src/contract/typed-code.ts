import { z } from 'zod';

export const MAX_TYPED_CODE_LENGTH = 100;

export const typedCodeSchema = z.string().max(MAX_TYPED_CODE_LENGTH);

/** Forgives letter case, spaces, dashes, and O, I or L typed for a digit. */
export function normalizeCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Dash}\p{C}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}
