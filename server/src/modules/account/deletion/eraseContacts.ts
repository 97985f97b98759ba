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
import { publishEvents } from '../../../realtime/events.ts';

/** Keeps the message rows as placeholders, so that a conversation's sequence has no gaps. */
export async function eraseMessages(context: Context, userId: string): Promise<void> {
  const { db } = context;
  await db.delete(attachments).where(eq(attachments.uploaderId, userId));
  await db
    .update(messages)
    .set({ body: '', hiddenReason: null, deletedAt: context.clock.now() })
    .where(eq(messages.senderId, userId));

  const memberships = await db
    .select()
    .from(conversationMembers)
    .where(eq(conversationMembers.userId, userId));
  await publishEvents(
    context,
    memberships.map(({ conversationId, otherUserId }) => ({
      type: 'resource.changed',
      resource: 'conversation',
      id: conversationId,
      userIds: [otherUserId],
    })),
  );
}

async function eraseFollows({ db }: Context, userId: string): Promise<void> {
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
  await db
    .delete(follows)
    .where(or(eq(follows.followerId, userId), eq(follows.followeeId, userId)));
}

async function eraseConnections(context: Context, userId: string): Promise<void> {
  const deletedConnections = await context.db
    .delete(connections)
    .where(or(eq(connections.requesterId, userId), eq(connections.addresseeId, userId)))
    .returning();
  await publishEvents(
    context,
    deletedConnections.map(({ id, requesterId, addresseeId }) => ({
      type: 'resource.changed',
      resource: 'connection',
      id,
      userIds: [requesterId, addresseeId],
    })),
  );
}

/** The caller holds the lock of every user on the other side of these rows. */
export async function eraseNetwork(context: Context, userId: string): Promise<void> {
  await eraseFollows(context, userId);
  await eraseConnections(context, userId);
  await context.db
    .delete(blocks)
    .where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
}
