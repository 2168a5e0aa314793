import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { Refusal } from '../contract';
import { MIGRATIONS, type Database, type OpenDatabase } from './database';

const MIGRATION_LOCK = 1;

// The app stops waiting after 10 s, so nothing is gained by working for longer.
const WAIT_MS = 8000;
const CONNECTION = { connectionTimeoutMillis: WAIT_MS, keepAlive: true, keepAliveInitialDelayMillis: WAIT_MS };
const TIME_LIMITS = {
  statement_timeout: WAIT_MS,
  // For a database that has gone silent, and so cannot report the limit above.
  query_timeout: WAIT_MS + 1000,
  // For a copy of this server that has gone silent while it holds an account's lock.
  idle_in_transaction_session_timeout: 2 * WAIT_MS,
};

/** Copies of the server that start together take turns. The lock ends with the connection, which has no time limits. */
async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, ...CONNECTION });
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    await client.end();
  }
}

/** Given the pool itself, Drizzle never releases a client whose `begin` fails. */
function transactionsOn(pool: pg.Pool): Database['transaction'] {
  return async (work, config) => {
    const client = await pool.connect();
    const db: Database = drizzle(client);
    let isSound = true;
    try {
      return await db.transaction(work, config);
    } catch (error) {
      // A refusal gets here only through a rollback that worked. After anything else the client may be mid-query.
      isSound = error instanceof Refusal;
      throw error;
    } finally {
      client.release(!isSound);
    }
  };
}

export async function openPostgres(connectionString: string): Promise<OpenDatabase> {
  await migrateAlone(connectionString);
  const pool = new pg.Pool({ connectionString, ...CONNECTION, ...TIME_LIMITS });
  // Without listeners, a database restart would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (error) => console.error(`Lost a database connection: ${error.message}`));
  const db: Database = drizzle(pool);
  db.transaction = transactionsOn(pool);
  return { db, close: () => pool.end() };
}
