import { eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery, getFirstRow } from '../../db/database.ts';
import { users } from '../../db/schema/index.ts';
import type { UserIdExpression } from '../../db/visibility.ts';

// The ids of a user's fields, methods and instruments. A tag id is unique across kinds.

export function selectUserTagIds(userId: UserIdExpression): SQL<number[]> {
  return sql<number[]>`(select tagged.tag_ids from ${users} tagged where tagged.id = ${userId})`;
}

const getUserTagIdsQuery = cachePreparedQuery((db) =>
  db
    .select({ tagIds: users.tagIds })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('get_user_tag_ids'),
);

export async function getUserTagIds(context: Context, userId: string): Promise<number[]> {
  return getFirstRow(await getUserTagIdsQuery(context.db).execute({ userId })).tagIds;
}
