import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { tags } from '../../db/schema/index.ts';
import { mergeTag, type TagMerge } from './mergeTag.ts';
import { selectTagKey, selectTagKeyColumns } from './tagKeys.ts';

const isStale = sql`${tags.foldedNames} = '{}'`;

/**
 * Computes the stale keys again. Tags whose keys become equal are merged into the one of the
 * vocabulary, or else the most used, or else the oldest.
 */
export async function refreshTagKeys(db: Database): Promise<void> {
  const { rows: merges } = await db.execute<TagMerge>(sql`
    select * from (
      select id as "sourceId", first_value(id) over (
        partition by kind, case when ${isStale} then ${selectTagKey(tags.label)} else key end
        order by is_custom, user_count desc, id) as "targetId"
      from ${tags}) pairs
    where "sourceId" <> "targetId"`);
  for (const merge of merges) {
    await mergeTag(db, merge);
  }
  await db.transaction(async (transaction) => {
    // Uniqueness is checked row by row, and a tag's new key can be the stale key of another.
    await transaction
      .update(tags)
      .set({ key: sql`'#' || ${tags.id}` })
      .where(isStale);
    await transaction
      .update(tags)
      .set(selectTagKeyColumns(tags.label, tags.aliases))
      .where(isStale);
  });
}
