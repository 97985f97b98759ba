import { and, desc, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockActor } from '../../db/locks.ts';
import { buildPage, isAfterTimeCursor, type Page, type PageRequest } from '../../db/pagination.ts';
import {
  blocks,
  collaborations,
  conversationMembers,
  proposals,
  tasks,
  users,
} from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { agreementTextColumns, isUserListed } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import { assertAllowed } from '../../policy.ts';
import { publishChanges } from '../../realtime/events.ts';
import { isCollaborationMember } from '../collaborations/members.ts';
import { profilePolicy } from '../network/profilePolicy.ts';
import { getRelationship } from '../network/relationship.ts';
import { removeRelations } from '../network/removeRelations.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { deleteGrantsBetween } from '../tasks/detailGrants.ts';
import { endPendingProposals } from '../tasks/endPendingProposals.ts';
import { selectParticipantName } from '../users/userSummary.ts';
import type { BlockedUser, BlockResult } from './schemas.ts';

async function assertBlockable(context: Context, viewerId: string, userId: string): Promise<void> {
  assertAllowed(profilePolicy, await getRelationship(context, viewerId, userId), 'block');
  // Not isUserVisible: a user who blocked the viewer first, or is suspended, can be blocked too.
  const isBlockable = and(
    eq(users.id, userId),
    isNotNull(users.profileCompletedAt),
    isNull(users.deletedAt),
  );
  if ((await context.db.$count(users, isBlockable)) === 0) {
    throw createNotFoundError('profile', userId);
  }
}

/**
 * Withdraws the blocker's pending proposals and declines the other user's, who would otherwise find a
 * withdrawal that only a block explains. Returns their ids. The caller holds both users' locks.
 */
async function endProposalsBetween(
  context: Context,
  userId: string,
  otherUserId: string,
): Promise<string[]> {
  const isSent = and(eq(proposals.proposerId, userId), eq(tasks.ownerId, otherUserId));
  const isReceived = and(eq(proposals.proposerId, otherUserId), eq(tasks.ownerId, userId));
  await context.db
    .select({ id: tasks.id })
    .from(tasks)
    .innerJoin(proposals, eq(proposals.taskId, tasks.id))
    .where(and(eq(proposals.status, 'pending'), or(isSent, isReceived)))
    .orderBy(tasks.id)
    .for('no key update', { of: tasks });
  const endedProposals = [
    ...(await endPendingProposals(context, isSent, { status: 'withdrawn' })),
    ...(await endPendingProposals(context, isReceived, {
      status: 'declined',
      declineCause: 'owner',
    })),
  ];
  return endedProposals.map((proposal) => proposal.id);
}

async function findSharedConversationIds(
  context: Context,
  userId: string,
  otherUserId: string,
): Promise<string[]> {
  const rows = await context.db
    .select({ id: conversationMembers.conversationId })
    .from(conversationMembers)
    .where(
      and(eq(conversationMembers.userId, userId), eq(conversationMembers.otherUserId, otherUserId)),
    );
  return rows.map((row) => row.id);
}

/** A block is silent: only the viewer's devices are told. */
export function blockUser(
  context: Context,
  viewerId: string,
  userId: string,
): Promise<BlockResult> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId, [userId]);
    await assertBlockable(context, viewerId, userId);
    await context.db
      .insert(blocks)
      .values({
        blockerId: viewerId,
        blockedId: userId,
        blockedName: sql`(select display_name from ${users} where id = ${userId} and ${isUserListed(viewerId, userId)})`,
        createdAt: context.clock.now(),
      })
      .onConflictDoNothing();
    const proposalIds = await endProposalsBetween(context, viewerId, userId);
    await removeRelations(context, viewerId, userId);
    await deleteGrantsBetween(context, viewerId, userId);
    const userIds = [viewerId];
    await resolveNotifications(context, {
      types: ['proposal_received', 'proposal_edited'],
      refIds: proposalIds,
      userIds,
    });
    await publishChanges(context, [
      { resource: 'user', id: userId, userIds },
      ...proposalIds.map((id) => ({ resource: 'proposal' as const, id, userIds })),
    ]);

    const activeCollaborations = await context.db
      .select({ id: collaborations.id, title: agreementTextColumns.title })
      .from(collaborations)
      .where(
        and(
          eq(collaborations.status, 'active'),
          isCollaborationMember(viewerId),
          isCollaborationMember(userId),
        ),
      )
      .orderBy(collaborations.createdAt, collaborations.id);
    return { activeCollaborations };
  });
}

/** Restores no follow, connection, proposal or grant. */
export function unblockUser(context: Context, viewerId: string, userId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId, [userId]);
    const { rowCount } = await context.db
      .delete(blocks)
      .where(and(eq(blocks.blockerId, viewerId), eq(blocks.blockedId, userId)));
    // The other member's open threads become writable again.
    const conversationIds =
      rowCount === 0 ? [] : await findSharedConversationIds(context, viewerId, userId);
    const memberIds = [viewerId, userId];
    await publishChanges(context, [
      { resource: 'user', id: userId, userIds: [viewerId] },
      ...conversationIds.map((id) => ({
        resource: 'conversation' as const,
        id,
        userIds: memberIds,
      })),
    ]);
  });
}

export async function listBlockedUsers(
  context: Context,
  viewerId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<BlockedUser>> {
  const rows = await context.db
    .select({
      id: users.id,
      displayName: selectParticipantName(viewerId),
      blockedAt: blocks.createdAt,
    })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, viewerId),
        isNull(users.deletedAt),
        isAfterTimeCursor(cursor, blocks.createdAt, blocks.blockedId),
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
    .limit(limit + 1);
  return buildPage(
    rows,
    limit,
    (row) => [row.blockedAt, row.id],
    (row) => ({ id: row.id, displayName: row.displayName, blockedAt: row.blockedAt.toISOString() }),
  );
}
