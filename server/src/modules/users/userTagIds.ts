import { eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { users } from '../../db/schema/index.ts';
import type { UserIdExpression } from '../../db/visibility.ts';

// The ids of a user's fields, methods and instruments. A tag id is unique across kinds.

export function selectUserTagIds(userId: UserIdExpression): SQL<number[]> {
  return sql<number[]>`(select tagged.tag_ids from ${users} tagged where tagged.id = ${userId})`;
}

export async function getUserTagIds(context: Context, userId: string): Promise<number[]> {
  const rows = await context.db
    .select({ tagIds: users.tagIds })
    .from(users)
    .where(eq(users.id, userId));
  return getFirstRow(rows).tagIds;
}
