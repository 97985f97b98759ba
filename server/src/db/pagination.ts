import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { createFieldError } from '../errors.ts';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export interface PageRequest {
  cursor?: string;
  limit: number;
}

interface TimeCursor {
  cursorTime: string;
  cursorId: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** An instant inside a cursor. PostgreSQL rejects the year 0000 and a very long fraction. */
export const cursorInstantSchema = z.iso
  .datetime({ precision: 3 })
  .refine((instant) => !instant.startsWith('0000'));

const timeCursorSchema = z.tuple([cursorInstantSchema, z.guid()]);

export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'This list has changed. Refresh it to continue.');
  }
}

/**
 * Builds a page from a query that was limited to `limit + 1` rows; the extra row shows that another
 * page exists. `getPosition` returns the JSON value that `decodeCursor` will yield.
 */
export function buildPage<Row, Item>(
  rows: Row[],
  limit: number,
  getPosition: (row: Row) => unknown,
  buildItem: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => buildItem(row)),
    nextCursor:
      lastRow === undefined
        ? null
        : Buffer.from(JSON.stringify(getPosition(lastRow))).toString('base64url'),
  };
}

function isAfterPosition(
  time: SQLWrapper,
  id: SQLWrapper,
  { cursorTime, cursorId }: Record<keyof TimeCursor, string | SQLWrapper>,
): SQL {
  return sql`(${time}, ${id}) < (${cursorTime}::timestamptz, ${cursorId}::uuid)`;
}

/** Without `cursor`, it returns a position before every row. */
export function decodeTimeCursor(cursor: string | undefined): TimeCursor {
  const [cursorTime, cursorId] =
    cursor === undefined ? ['infinity', NIL_UUID] : decodeCursor(cursor, timeCursorSchema);
  return { cursorTime, cursorId };
}

/** Selects the rows after `cursor` in a list ordered by `time` and `id`, both descending. */
export function isAfterTimeCursor(
  cursor: string | undefined,
  time: SQLWrapper,
  id: SQLWrapper,
): SQL | undefined {
  return cursor === undefined ? undefined : isAfterPosition(time, id, decodeTimeCursor(cursor));
}

/** `isAfterTimeCursor` for a prepared query, which takes the values of `decodeTimeCursor`. */
export function isAfterTimeCursorPlaceholder(time: SQLWrapper, id: SQLWrapper): SQL {
  return isAfterPosition(time, id, {
    cursorTime: sql.placeholder('cursorTime'),
    cursorId: sql.placeholder('cursorId'),
  });
}
