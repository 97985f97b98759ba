import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import {
  collaborations,
  conversationMembers,
  type CollaborationRow,
} from '../../db/schema/index.ts';
import { publishChanges, publishEvents } from '../../realtime/events.ts';
import {
  getPartnerId,
  isCollaborationMember,
  publishCollaborationChange,
} from '../collaborations/members.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { updateListing } from './updateListing.ts';

// The caller of these functions holds the user's lock.

function listActiveCollaborations(context: Context, userId: string): Promise<CollaborationRow[]> {
  return context.db
    .select()
    .from(collaborations)
    .where(and(eq(collaborations.status, 'active'), isCollaborationMember(userId)));
}

/** Makes the other members' open threads refetch whether they are read-only. */
async function publishConversationChanges(context: Context, userId: string): Promise<void> {
  const memberships = await context.db
    .select({
      id: conversationMembers.conversationId,
      otherUserId: conversationMembers.otherUserId,
    })
    .from(conversationMembers)
    .where(eq(conversationMembers.userId, userId));
  await publishChanges(
    context,
    memberships.map(({ id, otherUserId }) => ({
      resource: 'conversation',
      id,
      userIds: [otherUserId],
    })),
  );
}

/** The notice replaces an unread one about the opposite decision. */
async function notifyPartners(
  context: Context,
  userId: string,
  type: 'partner_suspended' | 'partner_reinstated',
): Promise<void> {
  await publishConversationChanges(context, userId);
  for (const collaboration of await listActiveCollaborations(context, userId)) {
    const { id, taskId } = collaboration;
    const userIds = [getPartnerId(collaboration, userId)];
    await resolveNotifications(context, {
      types: ['partner_suspended', 'partner_reinstated'],
      refIds: [id],
      userIds,
    });
    await notifyUsers(context, userIds, { type, refId: id, taskId });
    await publishCollaborationChange(context, collaboration);
  }
}

/** Keeps the user's sessions, so that they can read the reason, export and delete the account. */
export async function suspendUser(context: Context, userId: string, reason: string): Promise<void> {
  await updateListing(context, userId, {
    suspendedAt: context.clock.now(),
    suspensionReason: reason,
  });
  await publishEvents(context, [{ type: 'sockets.close', userIds: [userId] }]);
  await notifyPartners(context, userId, 'partner_suspended');
}

export async function reinstateUser(context: Context, userId: string): Promise<void> {
  await updateListing(context, userId, { suspendedAt: null, suspensionReason: null });
  await notifyPartners(context, userId, 'partner_reinstated');
}
