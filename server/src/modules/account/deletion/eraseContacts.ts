import { and, eq, or, sql } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import {
  attachments,
  blocks,
  connections,
  conversationMembers,
  follows,
  messages,
  users,
} from '../../../db/schema/index.ts';
import { publishChanges } from '../../../realtime/events.ts';
import { resolveNotifications } from '../../notifications/resolveNotifications.ts';
import type { LockedAccount } from './deletionLocks.ts';

/** Keeps the message rows as placeholders, so that a conversation's sequence has no gaps. */
export async function eraseMessages(context: Context, { user }: LockedAccount): Promise<void> {
  const { db } = context;
  await db.delete(attachments).where(eq(attachments.uploaderId, user.id));
  await db
    .update(messages)
    .set({ body: '', hiddenReason: null, deletedAt: context.clock.now() })
    .where(eq(messages.senderId, user.id));

  const memberships = await db
    .select()
    .from(conversationMembers)
    .where(eq(conversationMembers.userId, user.id));
  await resolveNotifications(context, {
    types: ['message', 'similar_idea_match'],
    refIds: memberships.map((membership) => membership.conversationId),
  });
  await publishChanges(
    context,
    memberships.map(({ conversationId, otherUserId }) => ({
      resource: 'conversation',
      id: conversationId,
      userIds: [otherUserId],
    })),
  );
}

async function eraseFollows(context: Context, userId: string): Promise<void> {
  const { db } = context;
  await db
    .update(users)
    .set({ followerCount: sql`${users.followerCount} - 1` })
    .from(follows)
    .where(and(eq(follows.followerId, userId), eq(follows.followeeId, users.id)));
  await db
    .update(users)
    .set({ followingCount: sql`${users.followingCount} - 1` })
    .from(follows)
    .where(and(eq(follows.followeeId, userId), eq(follows.followerId, users.id)));
  const deletedFollows = await db
    .delete(follows)
    .where(or(eq(follows.followerId, userId), eq(follows.followeeId, userId)))
    .returning();
  const userIds = deletedFollows.flatMap((follow) => [follow.followerId, follow.followeeId]);
  await publishChanges(context, [{ resource: 'user', id: userId, userIds }]);
}

async function eraseConnections(context: Context, userId: string): Promise<void> {
  const deletedConnections = await context.db
    .delete(connections)
    .where(or(eq(connections.requesterId, userId), eq(connections.addresseeId, userId)))
    .returning();
  await resolveNotifications(context, {
    types: ['connection_request'],
    refIds: deletedConnections.map((connection) => connection.id),
  });
  await publishChanges(
    context,
    deletedConnections.map(({ id, requesterId, addresseeId }) => ({
      resource: 'connection',
      id,
      userIds: [requesterId, addresseeId],
    })),
  );
}

export async function eraseNetwork(context: Context, { user }: LockedAccount): Promise<void> {
  await eraseFollows(context, user.id);
  await eraseConnections(context, user.id);
  await context.db
    .delete(blocks)
    .where(or(eq(blocks.blockerId, user.id), eq(blocks.blockedId, user.id)));
}
