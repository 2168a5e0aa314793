import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { WELCOME_CREDITS } from '../contract';
import { appendEntries, withBooks } from '../credits/books';
import type { Database } from '../db/database';
import { accounts, passkeys, signInCodes } from '../db/schema';

export function createAccount(database: Database, now: Date): Promise<string> {
  return database.transaction(async (db) => {
    const accountId = randomUUID();
    await db.insert(accounts).values({ id: accountId, createdAt: now, welcomeGranted: true });
    await withBooks(db, { accountId, now }, (books) =>
      appendEntries(books, { delta: WELCOME_CREDITS, reason: 'welcome', bucket: 'welcome' }),
    );
    return accountId;
  });
}

/** Takes every record of the account with it. Its coupons stay used. */
export async function deleteAccount(db: Database, accountId: string): Promise<void> {
  await db.delete(accounts).where(eq(accounts.id, accountId));
}

export async function isRecoverable(db: Database, accountId: string): Promise<boolean> {
  const confirmedCodes = and(eq(signInCodes.accountId, accountId), eq(signInCodes.confirmed, true));
  const ways = await db
    .select({ id: passkeys.id })
    .from(passkeys)
    .where(eq(passkeys.accountId, accountId))
    .unionAll(db.select({ id: signInCodes.codeHash }).from(signInCodes).where(confirmedCodes));
  return ways.length > 0;
}
