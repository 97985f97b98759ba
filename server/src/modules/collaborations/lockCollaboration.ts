import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { lockActor, lockTask, lockUsers } from '../../db/locks.ts';
import { collaborations, type CollaborationRow } from '../../db/schema/index.ts';
import { getCollaborationRecord, type CollaborationRecord } from './collaborationRecords.ts';
import { getMemberIds } from './members.ts';

/** The caller holds the lock of a member. Returns the current row. */
export async function lockTaskAndCollaboration(
  context: Context,
  { id, taskId }: CollaborationRow,
): Promise<CollaborationRow> {
  await lockTask(context, taskId);
  return getFirstRow(
    await context.db
      .select()
      .from(collaborations)
      .where(eq(collaborations.id, id))
      .for('no key update'),
  );
}

/** Locks both members, the task and the collaboration for a job, and returns the current row. */
export async function lockCollaboration(
  context: Context,
  collaboration: CollaborationRow,
): Promise<CollaborationRow> {
  await lockUsers(context, getMemberIds(collaboration));
  return lockTaskAndCollaboration(context, collaboration);
}

/** Takes the same locks for a member's request, and returns the state read under them. */
export async function lockCollaborationAsMember(
  context: Context,
  viewerId: string,
  collaborationId: string,
): Promise<CollaborationRecord> {
  const { collaboration } = await getCollaborationRecord(context, viewerId, collaborationId);
  await lockActor(context, viewerId, getMemberIds(collaboration));
  await lockTaskAndCollaboration(context, collaboration);
  return getCollaborationRecord(context, viewerId, collaborationId);
}

export async function updateLockedCollaboration(
  context: Context,
  collaborationId: string,
  changes: Partial<CollaborationRow>,
): Promise<void> {
  await context.db
    .update(collaborations)
    .set(changes)
    .where(eq(collaborations.id, collaborationId));
}
