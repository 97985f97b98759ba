import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Pool } from 'pg';
import { loadWordForms } from './modules/search/loadWordForms.ts';
import { loadVocabulary } from './modules/tags/loadVocabulary.ts';
import { createDatabase } from './db/database.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies pending migrations and loads the data files. Concurrent callers run one at a time. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    // A migration can rewrite a large table, and another process waits here until it has ended.
    await client.query('set lock_timeout = 0; set statement_timeout = 0');
    await client.query(`select pg_advisory_lock(hashtext('etal migrations'))`);
    const db = createDatabase(client);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await loadWordForms(db);
    await loadVocabulary(db);
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
