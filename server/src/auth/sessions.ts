import { addDays } from 'date-fns';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { Refusal } from '../contract';
import type { Database } from '../db/database';
import { accounts, sessions } from '../db/schema';
import { hashSecret, randomToken } from '../secrets';

const SESSION_IDLE_DAYS = 180;

export type Session = typeof sessions.$inferSelect;

export async function startSession(db: Database, accountId: string, now: Date): Promise<string> {
  const token = randomToken();
  await db.delete(sessions).where(and(eq(sessions.accountId, accountId), lte(sessions.expiresAt, now)));
  await db
    .insert(sessions)
    .values({ tokenHash: hashSecret(token), accountId, expiresAt: addDays(now, SESSION_IDLE_DAYS) });
  await db
    .update(accounts)
    .set({ signInCount: sql`${accounts.signInCount} + 1` })
    .where(eq(accounts.id, accountId));
  return token;
}

export async function findSession(db: Database, token: string, now: Date): Promise<Session> {
  const [session] = await db
    .select()
    .from(sessions)
    .where(and(eq(sessions.tokenHash, hashSecret(token)), gt(sessions.expiresAt, now)));
  if (!session) throw new Refusal('signed-out');
  return session;
}

export async function prolongSession(db: Database, { tokenHash }: Session, now: Date): Promise<void> {
  await db
    .update(sessions)
    .set({ expiresAt: addDays(now, SESSION_IDLE_DAYS) })
    .where(eq(sessions.tokenHash, tokenHash));
}

export async function endSession(db: Database, { tokenHash }: Session): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
