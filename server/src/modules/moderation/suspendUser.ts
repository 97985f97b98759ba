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

/** Keeps the user's sessions, so that they can read the reason, export and delete the account. */
export async function suspendUser(context: Context, userId: string, reason: string): Promise<void> {
  await updateListing(context, userId, {
    suspendedAt: context.clock.now(),
    suspensionReason: reason,
  });
  await publishEvents(context, [{ type: 'sockets.close', userIds: [userId] }]);
  await publishConversationChanges(context, userId);
  for (const collaboration of await listActiveCollaborations(context, userId)) {
    await notifyUsers(context, [getPartnerId(collaboration, userId)], {
      type: 'partner_suspended',
      refId: collaboration.id,
      taskId: collaboration.taskId,
    });
    await publishCollaborationChange(context, collaboration);
  }
}

export async function reinstateUser(context: Context, userId: string): Promise<void> {
  await updateListing(context, userId, { suspendedAt: null, suspensionReason: null });
  await publishConversationChanges(context, userId);
  for (const collaboration of await listActiveCollaborations(context, userId)) {
    await resolveNotifications(context, {
      types: ['partner_suspended'],
      refIds: [collaboration.id],
      userIds: [getPartnerId(collaboration, userId)],
    });
    await publishCollaborationChange(context, collaboration);
  }
}
