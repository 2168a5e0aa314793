import { createHash, randomBytes, randomInt } from 'node:crypto';

// Crockford's base 32: no letter that is mistaken for a digit.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_GROUP_LENGTH = 4;

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Also PKCE's S256. Every secret here is long and random, so a slow hash would add nothing. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

/** A code for people to keep, such as `7K2M-Q9XD-41BT`, with 20 bits to a group. */
export function randomCode(groupCount: number): string {
  const character = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  const group = () => Array.from({ length: CODE_GROUP_LENGTH }, character).join('');
  return Array.from({ length: groupCount }, group).join('-');
}
