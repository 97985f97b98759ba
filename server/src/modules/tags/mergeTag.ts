import { and, arrayContains, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { offerings, tags, tasks, users } from '../../db/schema/index.ts';
import { applyStaffAliases, type Queries } from './applyStaffAliases.ts';
import { isTaskWithTag, isUserWithTag } from './tagUsage.ts';

export type TagMerge = { sourceId: number; targetId: number };

/**
 * Waits for running writers and holds back new ones, which could otherwise store the id of a tag that
 * is being replaced. Call it before any other lock.
 */
export async function lockTagWriters(transaction: Queries): Promise<void> {
  await transaction.execute(sql`lock table ${users} in exclusive mode`);
}

/** Gives the target the staff aliases of the deleted source, and counts its users again. */
async function updateTarget(
  transaction: Queries,
  targetId: number,
  staffAliases: string[],
): Promise<void> {
  const userCount = await transaction.$count(
    users,
    and(eq(users.isListed, true), arrayContains(users.tagIds, [targetId])),
  );
  await transaction
    .update(tags)
    .set({
      userCount,
      staffAliases: sql`${tags.staffAliases} || ${sql.param(staffAliases)}::text[]`,
    })
    .where(eq(tags.id, targetId));
  await applyStaffAliases(transaction, eq(tags.id, targetId));
}

/**
 * Deletes the source tag, and gives the target, if any, to everything that had it. Returns the ids of
 * the users whose profile, task or offering changed. The caller has called `lockTagWriters`.
 */
export async function replaceTag(
  transaction: Queries,
  sourceId: number,
  targetId: number | null,
): Promise<string[]> {
  const replaceId = (tagIds: SQLWrapper): SQL => sql`
    case when ${targetId}::int is null or ${targetId} = any(${tagIds}) then array_remove(${tagIds}, ${sourceId})
    else array_replace(${tagIds}, ${sourceId}, ${targetId}) end`;
  const changedUsers = await transaction
    .update(users)
    .set({
      fieldIds: replaceId(users.fieldIds),
      methodIds: replaceId(users.methodIds),
      instrumentIds: replaceId(users.instrumentIds),
    })
    .where(isUserWithTag(sourceId))
    .returning({ userId: users.id });
  const changedTasks = await transaction
    .update(tasks)
    .set({
      fieldIds: replaceId(tasks.fieldIds),
      techniqueIds: replaceId(tasks.techniqueIds),
      instrumentIds: replaceId(tasks.instrumentIds),
    })
    .where(isTaskWithTag(sourceId))
    .returning({ userId: tasks.ownerId });
  const changedOfferings = await transaction
    .update(offerings)
    .set({
      fieldIds: replaceId(offerings.fieldIds),
      methodIds: replaceId(offerings.methodIds),
      instrumentIds: replaceId(offerings.instrumentIds),
    })
    .where(arrayContains(offerings.tagIds, [sourceId]))
    .returning({ userId: offerings.ownerId });
  const [source] = await transaction.delete(tags).where(eq(tags.id, sourceId)).returning();
  if (targetId !== null) {
    await updateTarget(transaction, targetId, source?.staffAliases ?? []);
  }
  return [
    ...new Set([...changedUsers, ...changedTasks, ...changedOfferings].map((row) => row.userId)),
  ];
}

/** Runs `replaceTag` in a transaction of its own. */
export async function mergeTag(db: Database, { sourceId, targetId }: TagMerge): Promise<void> {
  await db.transaction(async (transaction) => {
    await lockTagWriters(transaction);
    await replaceTag(transaction, sourceId, targetId);
  });
}
