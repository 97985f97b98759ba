import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { offerings, tags, tasks, users } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { hasAnyTag } from './tagOverlap.ts';

// The cost of `&&` grows with the number of ids that it compares with each row.
const BATCH_SIZE = 200;

/** Selects the tag ids of every user, offering and task, or of those that have any of `tagIds`. */
function selectUsedTagIds(tagIds?: number[]): SQL {
  const queries = [users, offerings, tasks].map(
    (table) =>
      sql`select unnest(${table.tagIds}) from ${table} where ${tagIds ? hasAnyTag(table.tagIds, tagIds) : sql`true`}`,
  );
  return sql.join(queries, sql` union all `);
}

function deleteUnusedBatch(context: Context, candidateIds: number[]): Promise<void> {
  return runTransaction(context, async ({ db }) => {
    const lockedTags = await db
      .select({ id: tags.id })
      .from(tags)
      .where(
        and(
          sql`${tags.id} = any(${sql.param(candidateIds)})`,
          tags.isCustom,
          eq(tags.userCount, 0),
        ),
      )
      .orderBy(tags.id)
      .for('update', { skipLocked: true });
    const tagIds = lockedTags.map((tag) => tag.id);
    if (tagIds.length === 0) {
      return;
    }
    // A separate statement, so that it sees every use that committed before the locks were taken.
    const unusedIds = sql`select unnest(${sql.param(tagIds)}::int[]) except (${selectUsedTagIds(tagIds)})`;
    await db.delete(tags).where(sql`${tags.id} in (${unusedIds})`);
  });
}

/**
 * Deletes those of `candidateIds` that are custom tags which no user, task or offering has, since a
 * label can hold erased words. It skips the tags that `resolveTags` has locked and never waits.
 */
export async function deleteUnusedCustomTags(
  context: Context,
  candidateIds: number[],
): Promise<void> {
  for (let start = 0; start < candidateIds.length; start += BATCH_SIZE) {
    await deleteUnusedBatch(context, candidateIds.slice(start, start + BATCH_SIZE));
  }
}

/** Deletes every unused custom tag. It finds them without locks, so it never holds a tag in use. */
export async function purgeUnusedCustomTags(context: Context): Promise<void> {
  const { rows } = await context.db.execute<{ id: number }>(
    sql`select id from ${tags} where is_custom except (${selectUsedTagIds()})`,
  );
  await deleteUnusedCustomTags(
    context,
    rows.map((row) => row.id),
  );
}
