import { hash } from 'node:crypto';
import { cp, mkdtempDisposable, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Pool } from 'pg';
import { createDatabase } from '../../src/db/database.ts';

const RELEASED_MIGRATION_COUNT = 3;

/** The instant at which the rows of database-0.1.0.sql are current. */
export const RELEASED_DATABASE_TIME = '2026-06-15T00:00:00Z';

export type RowsByTable = Record<string, Record<string, unknown>[]>;

/** Returns the UUID that `pg_temp.id(name)` has in database-0.1.0.sql. */
export function getRowId(name: string): string {
  return hash('md5', name).replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}

async function applyReleasedMigrations(pool: Pool): Promise<void> {
  await using directory = await mkdtempDisposable(join(tmpdir(), 'etal-migrations-'));
  await cp(new URL('../../migrations', import.meta.url), directory.path, { recursive: true });
  const journalPath = join(directory.path, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journalPath, 'utf8'));
  const releasedEntries = entries.slice(0, RELEASED_MIGRATION_COUNT);
  await writeFile(journalPath, JSON.stringify({ entries: releasedEntries }));
  await migrate(createDatabase(pool), { migrationsFolder: directory.path });
}

/** Gives an empty database the schema and the rows of version 0.1.0. */
export async function loadReleasedDatabase(pool: Pool): Promise<void> {
  await applyReleasedMigrations(pool);
  await pool.query(await readFile(new URL('database-0.1.0.sql', import.meta.url), 'utf8'));
}

export async function readAllRows(pool: Pool): Promise<RowsByTable> {
  const { rows: tables } = await pool.query<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const rowsByTable: RowsByTable = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(`select to_jsonb(record) as record from ${name} record`);
    rowsByTable[name] = rows.map((row) => row.record);
  }
  return rowsByTable;
}
