import { and, desc, eq, isNotNull, isNull, or } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockActor, lockTask } from '../../db/locks.ts';
import { buildPage, isAfterTimeCursor, type Page, type PageRequest } from '../../db/pagination.ts';
import { blocks, collaborations, proposals, tasks, users } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { createNotFoundError } from '../../errors.ts';
import { assertAllowed } from '../../policy.ts';
import { publishEvents } from '../../realtime/events.ts';
import { isCollaborationMember } from '../collaborations/members.ts';
import { profilePolicy } from '../network/profilePolicy.ts';
import { getRelationship } from '../network/relationship.ts';
import { removeRelations } from '../network/removeRelations.ts';
import { withdrawLockedProposal } from '../tasks/declinePendingProposals.ts';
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

/** The owner could no longer answer these proposals. The caller holds both users' locks. */
async function withdrawProposalsBetween(
  context: Context,
  userId: string,
  otherUserId: string,
): Promise<void> {
  const pendingProposals = await context.db
    .select({ id: proposals.id, taskId: proposals.taskId })
    .from(proposals)
    .innerJoin(tasks, eq(tasks.id, proposals.taskId))
    .where(
      and(
        eq(proposals.status, 'pending'),
        or(
          and(eq(proposals.proposerId, userId), eq(tasks.ownerId, otherUserId)),
          and(eq(proposals.proposerId, otherUserId), eq(tasks.ownerId, userId)),
        ),
      ),
    )
    .orderBy(tasks.id);
  for (const proposal of pendingProposals) {
    await withdrawLockedProposal(context, await lockTask(context, proposal.taskId), proposal);
  }
}

async function publishBlockChange(
  context: Context,
  viewerId: string,
  userId: string,
): Promise<void> {
  await publishEvents(context, [
    { type: 'resource.changed', resource: 'user', id: userId, userIds: [viewerId] },
  ]);
}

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
      .values({ blockerId: viewerId, blockedId: userId, createdAt: context.clock.now() })
      .onConflictDoNothing();
    await withdrawProposalsBetween(context, viewerId, userId);
    await removeRelations(context, viewerId, userId);
    await publishBlockChange(context, viewerId, userId);

    const activeCollaborations = await context.db
      .select({ id: collaborations.id, title: collaborations.title })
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

/** Restores no follow, connection or proposal. */
export function unblockUser(context: Context, viewerId: string, userId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId, [userId]);
    await context.db
      .delete(blocks)
      .where(and(eq(blocks.blockerId, viewerId), eq(blocks.blockedId, userId)));
    await publishBlockChange(context, viewerId, userId);
  });
}

export async function listBlockedUsers(
  context: Context,
  viewerId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<BlockedUser>> {
  const rows = await context.db
    .select({ id: users.id, displayName: users.displayName, blockedAt: blocks.createdAt })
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
