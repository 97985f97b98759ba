import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { tags } from '../../db/schema/index.ts';
import { mergeTag, type TagMerge } from './mergeTag.ts';

/**
 * Replaces each custom tag whose key is an alias of exactly one tag with that tag. An alias of
 * several tags stays, because only its users know which one they meant.
 */
export async function mergeAliasedTags(db: Database): Promise<void> {
  const { rows } = await db.execute<TagMerge>(sql`
    select source.id as "sourceId", min(target.id) as "targetId"
    from ${tags} source
    join ${tags} target on target.kind = source.kind and target.alias_keys @> array[source.key]
    where source.is_custom
    group by source.id
    having count(*) = 1`);
  for (const merge of rows) {
    await mergeTag(db, merge);
  }
}
