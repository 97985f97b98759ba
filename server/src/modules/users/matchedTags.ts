import { sql, type SQL } from 'drizzle-orm';
import { offerings, users } from '../../db/schema/index.ts';
import { isOfferingAvailable } from '../../db/visibility.ts';

// The tags by which a person is matched for alerts: those of their profile and of their available
// offerings. Both fragments read the query's `users` row.

export function selectMatchedTagIds(): SQL<number[]> {
  return sql<number[]>`(${users.tagIds} | array(
    select unnest(${offerings.tagIds}) from ${offerings}
    where ${offerings.ownerId} = ${users.id} and ${isOfferingAvailable()}))`;
}

/** Equals `selectMatchedTagIds() && tagIds`, in a form that an index can serve. */
export function hasMatchedTag(tagIds: number[]): SQL {
  const tagIdArray = sql`${sql.param(tagIds)}::int[]`;
  return sql`(${users.tagIds} && ${tagIdArray} or ${users.id} = any(array(
    select ${offerings.ownerId} from ${offerings}
    where ${offerings.tagIds} && ${tagIdArray} and ${isOfferingAvailable()})))`;
}
