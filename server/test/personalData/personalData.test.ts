import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createAccountFixture } from '../accountFixtures.ts';
import { setUpTestServer } from '../testServer.ts';
import { COLUMN_CLASSES, type ColumnClasses } from './columnClasses.ts';

const server = setUpTestServer();

type ClassName = Exclude<keyof ColumnClasses, 'table' | 'userIds'>;

const EXPORTED_CLASSES: ClassName[] = ['exportedAndErased', 'exportedOnly'];
const ERASED_CLASSES: ClassName[] = ['exportedAndErased', 'erasedOnly'];
const ALL_CLASSES: ClassName[] = [...EXPORTED_CLASSES, 'erasedOnly', 'retained'];

/** How the export writes a value of each PostgreSQL type that it does not write as stored. */
const EXPORT_FORMATS = {
  timestamptz: (name) => `to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  bytea: (name) => `replace(encode(${name}, 'base64'), e'\\n', '')`,
  _int4: (name) => `array(select label from tags where tags.id = any(${name}))`,
};

function listColumns(classNames: ClassName[]) {
  return COLUMN_CLASSES.flatMap((entry) =>
    classNames
      .flatMap((className) => entry[className]?.split(/\s+/) ?? [])
      .map((name) => ({ ...entry, name, path: `${entry.table}.${name}` })),
  );
}

/** Returns the type of every column in the database, by `table.column`. */
async function getColumnTypes(): Promise<Record<string, string>> {
  const { rows } = await server.context.db.execute(sql`
    select table_name || '.' || column_name as path, udt_name as type
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE'`);
  return Object.fromEntries(rows.map(({ path, type }) => [path, type]));
}

function buildRowCondition({ userIds }: ColumnClasses, user) {
  return userIds ? sql`${user.id}::uuid in (${sql.raw(userIds)})` : sql`true`;
}

function collectLeaves(value): unknown[] {
  return value instanceof Object ? Object.values(value).flatMap(collectLeaves) : [value];
}

/** Returns the non-empty values of each column in the user's rows, as the export would write them. */
async function readValues(classNames: ClassName[], user): Promise<[string, unknown[]][]> {
  const types = await getColumnTypes();
  const valuesByPath: [string, unknown[]][] = [];
  for (const column of listColumns(classNames)) {
    const expression = EXPORT_FORMATS[types[column.path]]?.(column.path) ?? column.path;
    const { rows } = await server.context.db.execute(sql`
      select to_jsonb(${sql.raw(expression)}) from ${sql.raw(column.table)}
      where ${buildRowCondition(column, user)}`);
    valuesByPath.push([column.path, collectLeaves(rows).filter(Boolean)]);
  }
  return valuesByPath;
}

/** Creates a user with a distinct value in every exported or erased text column of their rows. */
async function createFilledAccount() {
  const { user } = await createAccountFixture(server);
  const types = await getColumnTypes();
  for (const column of listColumns([...EXPORTED_CLASSES, 'erasedOnly'])) {
    if (types[column.path] === 'text') {
      const name = sql.identifier(column.name);
      await server.context.db.execute(sql`
        update ${sql.raw(column.table)} set ${name} = ${column.path}
        where coalesce(${name}, '') = '' and ${buildRowCondition(column, user)}`);
    }
  }
  return user;
}

test('COLUMN_CLASSES has every column of the database exactly once', async () => {
  const classifiedPaths = listColumns(ALL_CLASSES).map((column) => column.path);

  expect(classifiedPaths.sort()).toEqual(Object.keys(await getColumnTypes()).sort());
});

test('createAccountFixture stores a row for every entry with an exported or erased column', async () => {
  const { user } = await createAccountFixture(server);

  for (const entry of COLUMN_CLASSES) {
    if (entry.exportedAndErased ?? entry.exportedOnly ?? entry.erasedOnly) {
      const condition = buildRowCondition(entry, user);
      const rowCount = await server.context.db.$count(sql.raw(entry.table), condition);
      expect.soft(rowCount, entry.table).toBeGreaterThan(0);
    }
  }
});

test('GET /me/export contains the values of every exported column', async () => {
  const user = await createFilledAccount();

  const exportedValues = collectLeaves((await server.as(user).get('/me/export')).body);

  for (const [path, values] of await readValues(EXPORTED_CLASSES, user)) {
    const missingValues = values.filter((value) => !exportedValues.includes(value));
    expect.soft(missingValues, path).toEqual([]);
  }
});

test('DELETE /me leaves no value in an erased column', async () => {
  const user = await createFilledAccount();

  await server.as(user).delete('/me');

  for (const [path, values] of await readValues(ERASED_CLASSES, user)) {
    expect.soft(values, path).toEqual([]);
  }
});
