import { sql } from 'drizzle-orm';
import type { Context } from '../../src/context.ts';
import { getFirstRow } from '../../src/db/database.ts';
import { runTransaction } from '../../src/db/transaction.ts';

/** The rows of each table as JSON text, by table name. */
export type Snapshot = Record<string, string>;

export interface SnapshotStore {
  readSnapshot(): Promise<Snapshot>;
  /** Returns the names of the tables that differ from `snapshot`, and restores those tables. */
  restoreSnapshot(snapshot: Snapshot): Promise<string[]>;
}

/** Covers every table but rate_limits, where a refused request may count. */
export async function createSnapshotStore(context: Context): Promise<SnapshotStore> {
  const { rows: tables } = await context.db.execute<{ name: string; columns: string }>(sql`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns join pg_tables on (schemaname, tablename) = (table_schema, table_name)
    where table_schema = 'public' and table_name <> 'rate_limits' and is_generated = 'NEVER'
    group by table_name`);
  const selections = tables.map(
    ({ name }) =>
      `(select coalesce(json_agg(t order by t::text), '[]')::text from ${name} t) as ${name}`,
  );
  const snapshotQuery = { name: 'read_snapshot', text: `select ${selections.join(', ')}` };

  async function readSnapshot(): Promise<Snapshot> {
    return getFirstRow((await context.db.$client.query<Snapshot>(snapshotQuery)).rows);
  }

  async function restoreSnapshot(snapshot: Snapshot): Promise<string[]> {
    const currentSnapshot = await readSnapshot();
    const changedTables = tables.filter(({ name }) => currentSnapshot[name] !== snapshot[name]);
    if (changedTables.length === 0) {
      return [];
    }
    await runTransaction(context, async ({ db }) => {
      // The replica role turns off foreign keys and triggers, so the tables need no order. Setting
      // it requires a superuser.
      await db.execute(sql`set local session_replication_role = replica; delete from rate_limits`);
      for (const { name, columns } of changedTables) {
        const [table, columnList] = [sql.raw(name), sql.raw(columns)];
        await db.execute(sql`delete from ${table}`);
        await db.execute(sql`
          insert into ${table} (${columnList}) overriding system value
          select ${columnList} from json_populate_recordset(null::${table}, ${snapshot[name]})`);
      }
    });
    return changedTables.map(({ name }) => name);
  }

  return { readSnapshot, restoreSnapshot };
}
