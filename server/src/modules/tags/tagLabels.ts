import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { tags } from '../../db/schema/index.ts';

/** Selects the labels of an integer array of tag ids, in the array's order. */
export function selectTagLabels(tagIds: SQLWrapper): SQL<string[]> {
  const labels = sql`select (select tag.label from ${tags} tag where tag.id = tag_id) from unnest(${tagIds}) tag_id`;
  return sql<string[]>`array(${labels})`;
}
