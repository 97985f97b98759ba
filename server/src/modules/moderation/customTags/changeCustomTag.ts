import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import { getFirstRow } from '../../../db/database.ts';
import { lockActor } from '../../../db/locks.ts';
import { moderationActions, tags } from '../../../db/schema/index.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { createFieldError, createNotFoundError } from '../../../errors.ts';
import { publishChanges } from '../../../realtime/events.ts';
import { lockTagWriters, replaceTag } from '../../tags/mergeTag.ts';
import { findTagIds, resolveTags } from '../../tags/resolveTags.ts';
import { selectTagKeyColumns } from '../../tags/tagKeys.ts';
import { findModeratorIds } from '../findModeratorIds.ts';
import type { TagChange } from './schemas.ts';

type TagRow = typeof tags.$inferSelect;

type TagAuditEntry = Pick<
  typeof moderationActions.$inferInsert,
  'action' | 'reason' | 'newTagLabel'
>;

// Every write queues behind a pending `lockTagWriters`, so the tag change must time out well before
// those writes reach `REQUEST_TIMEOUTS.lockMs`.
const TAG_LOCK_TIMEOUT = '1s';

/** Applies `change`, which returns the ids of the tag's users, and returns the audit entry's id. */
function changeCustomTag(
  context: Context,
  viewerId: string,
  tagId: number,
  change: (context: Context, tag: TagRow) => Promise<TagAuditEntry & { userIds: string[] }>,
): Promise<string> {
  return runTransaction(context, async (context) => {
    await context.db.execute(sql`select set_config('lock_timeout', ${TAG_LOCK_TIMEOUT}, true)`);
    await lockTagWriters(context.db);
    await lockActor(context, viewerId);
    const [tag] = await context.db
      .select()
      .from(tags)
      .where(and(eq(tags.id, tagId), tags.isCustom))
      .for('update');
    if (!tag) {
      throw createNotFoundError('tag', String(tagId));
    }
    const { userIds, ...entry } = await change(context, tag);
    const id = randomUUID();
    await context.db.insert(moderationActions).values({
      ...entry,
      id,
      moderatorId: viewerId,
      tagLabel: tag.label,
      createdAt: context.clock.now(),
    });
    await publishChanges(context, [
      { resource: 'moderation', id, userIds: await findModeratorIds(context) },
      ...userIds.map((userId) => ({ resource: 'user' as const, id: userId, userIds: [userId] })),
    ]);
    return id;
  });
}

/** Replaces `source` with the target, which keeps its label as an alias. */
async function mergeWithAlias(
  { db }: Context,
  source: TagRow,
  targetId: number,
): Promise<{ userIds: string[]; newTagLabel: string }> {
  await db
    .update(tags)
    .set({ staffAliases: [source.label, ...source.staffAliases] })
    .where(eq(tags.id, source.id));
  const userIds = await replaceTag(db, source.id, targetId);
  const target = getFirstRow(await db.select().from(tags).where(eq(tags.id, targetId)));
  return { userIds, newTagLabel: target.label };
}

export function mergeCustomTag(
  context: Context,
  viewerId: string,
  tagId: number,
  { label, reason }: TagChange,
): Promise<string> {
  return changeCustomTag(context, viewerId, tagId, async (context, tag) => {
    const [targetId] = await findTagIds(context, tag.kind, [label], 'label');
    if (targetId === undefined) {
      throw createFieldError('label', `No ${tag.kind} is called “${label}”`);
    }
    if (targetId === tag.id) {
      throw createFieldError('label', 'Choose a different tag');
    }
    return { action: 'merge_tag', reason, ...(await mergeWithAlias(context, tag, targetId)) };
  });
}

/** A new spelling becomes a new tag, so that the triggers of the search index see the change. */
export function renameCustomTag(
  context: Context,
  viewerId: string,
  tagId: number,
  { label, reason }: TagChange,
): Promise<string> {
  return changeCustomTag(context, viewerId, tagId, async (context, tag) => {
    if (label === tag.label) {
      throw createFieldError('label', 'This is already its spelling');
    }
    const [existingId] = await findTagIds(context, tag.kind, [label], 'label');
    if (existingId !== undefined && existingId !== tag.id) {
      throw createFieldError('label', `“${label}” already exists. Merge the two instead.`);
    }
    // Frees the tag's keys, which `label` can share if it differs only in case or is an alias.
    await context.db
      .update(tags)
      .set({ ...selectTagKeyColumns(''), key: `#${tag.id}` })
      .where(eq(tags.id, tag.id));
    const targetId = getFirstRow(await resolveTags(context, tag.kind, [label], 'label'));
    return { action: 'rename_tag', reason, ...(await mergeWithAlias(context, tag, targetId)) };
  });
}

export function removeCustomTag(
  context: Context,
  viewerId: string,
  tagId: number,
  { reason }: Pick<TagChange, 'reason'>,
): Promise<string> {
  return changeCustomTag(context, viewerId, tagId, async ({ db }) => ({
    action: 'remove_tag',
    reason,
    userIds: await replaceTag(db, tagId, null),
  }));
}
