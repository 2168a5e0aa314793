import { and, eq, ne } from 'drizzle-orm';
import { normalizeCode, Refusal } from '../contract';
import { withBooks, type Books } from '../credits/books';
import type { Database } from '../db/database';
import { signInCodes } from '../db/schema';
import { hashSecret, randomCode } from '../secrets';

const SIGN_IN_CODE_GROUPS = 6;

const hashCode = (typed: string) => hashSecret(normalizeCode(typed));

/** The code works at once. Earlier ones work too, until this one is confirmed. */
export async function serveSignInCode({ db, accountId }: Books): Promise<string> {
  const code = randomCode(SIGN_IN_CODE_GROUPS);
  await db.insert(signInCodes).values({ codeHash: hashCode(code), accountId });
  return code;
}

/** The user holds this code, so every other one ends. */
export async function confirmSignInCode({ db, accountId }: Books, typed: string): Promise<void> {
  const codeHash = hashCode(typed);
  const ofAccount = eq(signInCodes.accountId, accountId);
  const confirmed = await db
    .update(signInCodes)
    .set({ confirmed: true })
    .where(and(ofAccount, eq(signInCodes.codeHash, codeHash)))
    .returning();
  if (confirmed.length === 0) throw new Refusal('invalid-code');
  await db.delete(signInCodes).where(and(ofAccount, ne(signInCodes.codeHash, codeHash)));
}

/** Returns the code's account. Typing a code proves that it was saved. */
export async function signInWithCode(db: Database, typed: string, now: Date): Promise<string> {
  const [code] = await db
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.codeHash, hashCode(typed)));
  if (!code) throw new Refusal('invalid-code');
  await withBooks(db, { accountId: code.accountId, now }, (books) => confirmSignInCode(books, typed));
  return code.accountId;
}
