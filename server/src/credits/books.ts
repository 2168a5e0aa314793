import { asc, eq } from 'drizzle-orm';
import { Refusal } from '../contract';
import type { Database } from '../db/database';
import { accounts, entitlements, ledgerEntries, type Entitlement, type LedgerEntry } from '../db/schema';

/** One account's records, inside a transaction that holds its lock. */
export interface Books {
  db: Database;
  accountId: string;
  now: Date;
  entries: LedgerEntry[];
  entitlements: Entitlement[];
}

type NewEntry = Omit<typeof ledgerEntries.$inferInsert, 'accountId' | 'createdAt'> & { createdAt?: Date };

/** Every change to credits goes through here, so an account's changes run one at a time on any number of servers. */
export function withBooks<T>(
  database: Database,
  { accountId, now }: { accountId: string; now: Date },
  work: (books: Books) => Promise<T>,
): Promise<T> {
  return database.transaction(async (db) => {
    const [account] = await db.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update');
    if (!account) throw new Refusal('signed-out');
    const entries = await db
      .select()
      .from(ledgerEntries)
      .where(eq(ledgerEntries.accountId, accountId))
      .orderBy(asc(ledgerEntries.position));
    const periods = await db
      .select()
      .from(entitlements)
      .where(eq(entitlements.accountId, accountId))
      .orderBy(asc(entitlements.periodStart));
    return work({ db, accountId, now, entries, entitlements: periods });
  });
}

export async function appendEntries(books: Books, ...entries: NewEntry[]): Promise<void> {
  const rows = entries.map((entry) => ({ createdAt: books.now, ...entry, accountId: books.accountId }));
  books.entries.push(...(await books.db.insert(ledgerEntries).values(rows).returning()));
}
