import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { escapeIdentifier } from 'pg';
import {
  describeConnectionError,
  getDatabaseName,
  getDatabaseUrl,
  runMaintenanceStatement,
} from '../dev/devDatabase.ts';
import { createDevContext } from '../dev/startDevServer.ts';
import type { Context } from '../src/context.ts';
import { migrateDatabase } from '../src/migrate.ts';

async function createDatabaseFrom(templateName: string): Promise<string> {
  const name = `etal_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(
    `create database ${name} template ${escapeIdentifier(templateName)}`,
  );
  return getDatabaseUrl(name);
}

/** Creates a database without tables and returns its URL. */
export function createEmptyDatabase(): Promise<string> {
  return createDatabaseFrom('template0').catch((error: Error) => {
    throw new Error(describeConnectionError(error));
  });
}

/** Creates a migrated database for `cloneDatabase` and returns its URL. */
export async function createTemplateDatabase(): Promise<string> {
  const databaseUrl = await createEmptyDatabase();
  const { pool } = createDevContext({ databaseUrl });
  await migrateDatabase(pool).finally(() => pool.end());
  return databaseUrl;
}

/** Returns the URL of the copy. */
export function cloneDatabase(templateUrl: string): Promise<string> {
  return createDatabaseFrom(getDatabaseName(templateUrl));
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    `drop database if exists ${escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}

/** Deletes everything but the loaded data files. One statement, so that foreign keys are checked last. */
export async function clearDatabase({ db }: Context): Promise<void> {
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' and tablename not in ('tags', 'word_forms')`,
  );
  const deletions = rows.map(({ name }) => `deleted_${name} as (delete from ${name})`).join(', ');
  await db.execute(sql.raw(`with ${deletions} delete from tags where is_custom`));
  await db.execute(sql`update tags set user_count = 0 where user_count <> 0`);
}
