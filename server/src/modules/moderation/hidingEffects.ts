import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { collaborations, conversationMembers, proposals } from '../../db/schema/index.ts';
import { isUnblocked } from '../../db/visibility.ts';
import { publishChanges } from '../../realtime/events.ts';
import { getMemberIds } from '../collaborations/members.ts';
import { sendNotifications } from '../notifications/notifyUsers.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';

/** Makes both members refetch the collaborations that satisfy `condition`, and their chats. */
export async function publishAgreementChanges(context: Context, condition: SQL): Promise<void> {
  const rows = await context.db.select().from(collaborations).where(condition);
  await publishChanges(
    context,
    rows.flatMap((row) => [
      { resource: 'collaboration', id: row.id, userIds: getMemberIds(row) },
      { resource: 'conversation', id: row.conversationId, userIds: getMemberIds(row) },
    ]),
  );
}

/** Makes the people who have a conversation with the user refetch their name and photo. */
export async function publishNameChange(context: Context, userId: string): Promise<void> {
  const { conversationId, otherUserId } = conversationMembers;
  const rows = await context.db
    .select({ conversationId, otherUserId })
    .from(conversationMembers)
    .where(and(eq(conversationMembers.userId, userId), isUnblocked(userId, otherUserId)));
  await publishChanges(context, [
    { resource: 'user', id: userId, userIds: [...new Set(rows.map((row) => row.otherUserId))] },
    ...rows.map((row) => ({
      resource: 'conversation' as const,
      id: row.conversationId,
      userIds: [userId, row.otherUserId],
    })),
  ]);
}

/** Tells the task's pending proposers that they are on hold, or resolves that notice. */
export async function announceHold(
  context: Context,
  taskId: string,
  isOnHold: boolean,
): Promise<void> {
  const rows = await context.db
    .select({ userId: proposals.proposerId, refId: proposals.id })
    .from(proposals)
    .where(and(eq(proposals.taskId, taskId), eq(proposals.status, 'pending')));
  if (isOnHold) {
    await sendNotifications(
      context,
      rows.map((row) => ({ ...row, type: 'proposal_on_hold' })),
    );
  } else {
    const refIds = rows.map((row) => row.refId);
    await resolveNotifications(context, { types: ['proposal_on_hold'], refIds });
  }
}
