import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../../context.ts';
import { buildPage, decodeCursor, type Page } from '../../../db/pagination.ts';
import { offerings, tags, tasks } from '../../../db/schema/index.ts';
import { selectTagKey } from '../../tags/tagKeys.ts';
import type { CustomTag, CustomTagQuery } from './schemas.ts';

/** The number of `table`'s rows that have each tag, as the columns `id` and `row_count`. */
function selectUseCounts(table: typeof tasks | typeof offerings): SQL {
  return sql`(
    select id, count(*)::int as row_count
    from (select unnest(${table.tagIds}) as id from ${table}) uses group by id)`;
}

/** Lists the custom tags whose key contains that of `q`, the most used first. */
export async function listCustomTags(
  { db }: Context,
  { q, cursor, limit }: CustomTagQuery,
): Promise<Page<CustomTag>> {
  const offset = cursor === undefined ? 0 : decodeCursor(cursor, z.int32().min(0));
  const { rows } = await db.execute<CustomTag>(sql`
    select * from (
      select id, kind, label, user_count as "userCount",
        coalesce(task_uses.row_count, 0) as "taskCount",
        coalesce(offering_uses.row_count, 0) as "offeringCount"
      from ${tags}
      left join ${selectUseCounts(tasks)} task_uses using (id)
      left join ${selectUseCounts(offerings)} offering_uses using (id)
      where is_custom and strpos(key, (select ${selectTagKey(q)})) > 0) custom_tags
    order by "userCount" + "taskCount" + "offeringCount" desc, label, id
    offset ${offset} limit ${limit + 1}`);
  return buildPage(
    rows,
    limit,
    () => offset + limit,
    (row) => row,
  );
}
