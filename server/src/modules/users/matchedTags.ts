import { sql, type SQL } from 'drizzle-orm';
import { users } from '../../db/schema/index.ts';

// The tags by which a person is matched for alerts. Both fragments read the query's `users` row.

export function selectMatchedTagIds(): SQL<number[]> {
  return sql<number[]>`${users.tagIds}`;
}

/** Equals `selectMatchedTagIds() && tagIds`, in a form that an index can serve. */
export function hasMatchedTag(tagIds: number[]): SQL {
  return sql`${users.tagIds} && ${sql.param(tagIds)}::int[]`;
}
