import { and, arrayContains, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { tags, tasks, users } from '../../db/schema/index.ts';

type TagMerge = { sourceId: number; targetId: number };

function replaceTagId(tagIds: SQLWrapper, { sourceId, targetId }: TagMerge): SQL {
  return sql`array_replace(
    case when ${targetId} = any(${tagIds}) then array_remove(${tagIds}, ${sourceId}) else ${tagIds} end,
    ${sourceId}, ${targetId})`;
}

async function mergeTag(db: Database, merge: TagMerge): Promise<void> {
  const { sourceId, targetId } = merge;
  await db.transaction(async (transaction) => {
    // Waits for running writers and holds back new ones, which could otherwise store sourceId.
    await transaction.execute(sql`lock table ${users} in exclusive mode`);
    await transaction
      .update(users)
      .set({
        fieldIds: replaceTagId(users.fieldIds, merge),
        methodIds: replaceTagId(users.methodIds, merge),
        instrumentIds: replaceTagId(users.instrumentIds, merge),
      })
      .where(arrayContains(users.tagIds, [sourceId]));
    await transaction
      .update(tasks)
      .set({
        fieldIds: replaceTagId(tasks.fieldIds, merge),
        techniqueIds: replaceTagId(tasks.techniqueIds, merge),
        instrumentIds: replaceTagId(tasks.instrumentIds, merge),
      })
      .where(arrayContains(tasks.tagIds, [sourceId]));
    const userCount = await transaction.$count(
      users,
      and(eq(users.isListed, true), arrayContains(users.tagIds, [targetId])),
    );
    await transaction.update(tags).set({ userCount }).where(eq(tags.id, targetId));
    await transaction.delete(tags).where(eq(tags.id, sourceId));
  });
}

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
