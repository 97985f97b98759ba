import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { offerings, tags, tasks, users } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { hasAnyTag } from './tagOverlap.ts';

/**
 * Deletes the custom tags that no user, task or offering has, since a label can hold the words of
 * a deleted account. It skips the tags that `resolveTags` has locked and never waits.
 */
export function deleteUnusedCustomTags(context: Context): Promise<void> {
  return runTransaction(context, async ({ db }) => {
    const candidates = await db
      .select({ id: tags.id })
      .from(tags)
      .where(and(tags.isCustom, eq(tags.userCount, 0)))
      .for('update', { skipLocked: true });
    const tagIds = candidates.map((tag) => tag.id);
    if (tagIds.length === 0) {
      return;
    }
    // A separate statement, so that it sees every use that committed before the locks were taken.
    await db.delete(tags).where(
      and(
        sql`${tags.id} = any(${sql.param(tagIds)})`,
        sql`${tags.id} not in (
          select unnest(${users.tagIds}) from ${users} where ${hasAnyTag(users.tagIds, tagIds)}
          union
          select unnest(${offerings.tagIds}) from ${offerings} where ${hasAnyTag(offerings.tagIds, tagIds)}
          union
          select unnest(${tasks.tagIds}) from ${tasks} where ${hasAnyTag(tasks.tagIds, tagIds)})`,
      ),
    );
  });
}
