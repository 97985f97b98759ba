import { Client, escapeIdentifier } from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/etal_dev';

const INVALID_CATALOG_NAME = '3D000';

/** Returns the URL of another database on the server of `DEV_DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Runs a statement such as CREATE DATABASE, which needs a connection to another database. */
export function runMaintenanceStatement(statement: string): Promise<void> {
  return runStatement(getDatabaseUrl('postgres'), statement);
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  try {
    await runStatement(DEV_DATABASE_URL, 'select 1');
  } catch (error) {
    if ((error as { code?: string }).code !== INVALID_CATALOG_NAME) {
      throw error;
    }
    await runMaintenanceStatement(
      `create database ${escapeIdentifier(getDatabaseName(DEV_DATABASE_URL))}`,
    );
  }
}

/** Describes a failed connection in one line, without the password. */
export function describeConnectionError(error: Error & { code?: string }): string {
  const { host } = new URL(DEV_DATABASE_URL);
  return `Cannot use PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL to its address.`;
}
