import { and, arrayContains, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { offerings, tags, tasks, users } from '../../db/schema/index.ts';

export type TagMerge = { sourceId: number; targetId: number };

function replaceTagId(tagIds: SQLWrapper, { sourceId, targetId }: TagMerge): SQL {
  return sql`array_replace(
    case when ${targetId} = any(${tagIds}) then array_remove(${tagIds}, ${sourceId}) else ${tagIds} end,
    ${sourceId}, ${targetId})`;
}

/** Gives the target tag to everyone who has the source tag, and deletes the source. */
export async function mergeTag(db: Database, merge: TagMerge): Promise<void> {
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
    await transaction
      .update(offerings)
      .set({
        fieldIds: replaceTagId(offerings.fieldIds, merge),
        methodIds: replaceTagId(offerings.methodIds, merge),
        instrumentIds: replaceTagId(offerings.instrumentIds, merge),
      })
      .where(arrayContains(offerings.tagIds, [sourceId]));
    const userCount = await transaction.$count(
      users,
      and(eq(users.isListed, true), arrayContains(users.tagIds, [targetId])),
    );
    await transaction.update(tags).set({ userCount }).where(eq(tags.id, targetId));
    await transaction.delete(tags).where(eq(tags.id, sourceId));
  });
}
