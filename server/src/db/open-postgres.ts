import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS, type OpenDatabase } from './database';

const MIGRATION_LOCK = 1;
const CONNECT_TIMEOUT_MS = 8000;

/** Copies of the server that start together take turns. The lock ends with the connection. */
async function migrateAlone(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    client.release(true);
  }
}

export async function openPostgres(connectionString: string): Promise<OpenDatabase> {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // Without listeners, a database restart would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (error) => console.error(`Lost a database connection: ${error.message}`));
  await migrateAlone(pool);
  return { db: drizzle(pool), close: () => pool.end() };
}
