import { addMinutes } from 'date-fns';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import { Refusal, type CallBody } from '../contract';
import type { Database } from '../db/database';
import { signInAttempts, type SignInAttempt } from '../db/schema';
import { hashSecret, randomToken } from '../secrets';

const ATTEMPT_MINUTES = 15;

export interface Identity {
  accountId: string;
  method: NonNullable<SignInAttempt['method']>;
}

export async function startAttempt(db: Database, request: CallBody<'startSignIn'>, now: Date): Promise<string> {
  await db.delete(signInAttempts).where(lte(signInAttempts.expiresAt, now));
  const [attempt] = await db
    .insert(signInAttempts)
    .values({ ...request, passkeyChallenge: randomToken(), expiresAt: addMinutes(now, ATTEMPT_MINUTES) })
    .returning();
  return attempt.id;
}

export async function findOpenAttempt(db: Database, id: string, now: Date): Promise<SignInAttempt> {
  const [attempt] = await db
    .select()
    .from(signInAttempts)
    .where(and(eq(signInAttempts.id, id), isNull(signInAttempts.accountId), gt(signInAttempts.expiresAt, now)))
    .for('update');
  if (!attempt) throw new Refusal('sign-in-expired');
  return attempt;
}

/** Returns the address that takes the browser back to the app. */
export async function completeAttempt(db: Database, attempt: SignInAttempt, identity: Identity): Promise<string> {
  const authorization = randomToken();
  await db
    .update(signInAttempts)
    .set({ ...identity, authorizationHash: hashSecret(authorization) })
    .where(eq(signInAttempts.id, attempt.id));
  const redirect = new URL(attempt.redirectUri);
  redirect.searchParams.set('code', authorization);
  redirect.searchParams.set('state', attempt.state);
  return redirect.href;
}

/** Works once, and only for the app that holds the PKCE verifier. */
export async function redeemAttempt(db: Database, request: CallBody<'verifySignIn'>, now: Date): Promise<Identity> {
  const [attempt] = await db
    .delete(signInAttempts)
    .where(
      and(
        eq(signInAttempts.authorizationHash, hashSecret(request.code)),
        eq(signInAttempts.codeChallenge, hashSecret(request.codeVerifier)),
        gt(signInAttempts.expiresAt, now),
      ),
    )
    .returning();
  if (!attempt?.accountId || !attempt.method) throw new Refusal('sign-in-expired');
  return { accountId: attempt.accountId, method: attempt.method };
}
