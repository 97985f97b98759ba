import { and, desc, eq, isNull, ne, or } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockActor } from '../../db/locks.ts';
import {
  collaborations,
  conversationMembers,
  conversations,
  proposals,
  tasks,
  users,
} from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { isProposalVisible, isUserListed } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import { assertAllowed } from '../../policy.ts';
import { profilePolicy } from '../network/profilePolicy.ts';
import { getRelationship } from '../network/relationship.ts';
import { selectPendingProposalTaskId } from '../network/sharedWork.ts';
import { conversationPolicy } from './conversationPolicy.ts';
import { buildDirectKey, createConversation } from './createConversation.ts';
import { getConversation } from './getConversations.ts';
import { readOnlyReason } from './readOnlyReason.ts';
import type { OpenConversationRequest } from './schemas.ts';

interface DirectConversation {
  /** The viewer is the first. */
  memberIds: [string, string];
  taskId?: string;
}

async function findDirectConversationId(
  context: Context,
  { memberIds, taskId }: DirectConversation,
): Promise<string | undefined> {
  const [conversation] = await context.db
    .select({ id: conversations.id })
    .from(conversations)
    .where(eq(conversations.directKey, buildDirectKey(memberIds, taskId)));
  return conversation?.id;
}

async function createDirectConversation(
  context: Context,
  direct: DirectConversation,
): Promise<string> {
  const id = await createConversation(context, { kind: 'direct', ...direct });
  // The rule reads the conversation's rows. A refusal rolls them back.
  assertAllowed(
    conversationPolicy,
    await getConversation(context, direct.memberIds[0], id),
    'send',
  );
  return id;
}

/** Finds the most recently active conversation with `userId` in which the viewer may write. */
async function findWritableConversationId(
  context: Context,
  viewerId: string,
  userId: string,
): Promise<string | undefined> {
  const [conversation] = await context.db
    .select({ id: conversations.id })
    .from(conversationMembers)
    .innerJoin(conversations, eq(conversations.id, conversationMembers.conversationId))
    .innerJoin(users, eq(users.id, conversationMembers.otherUserId))
    .where(
      and(eq(conversationMembers.userId, viewerId), eq(users.id, userId), isNull(readOnlyReason)),
    )
    .orderBy(desc(conversationMembers.lastMessageAt))
    .limit(1);
  return conversation?.id;
}

async function openUserConversation(
  context: Context,
  viewerId: string,
  userId: string,
): Promise<string> {
  await lockActor(context, viewerId, [userId]);
  const [recipient] = await context.db
    .select({ proposalTaskId: selectPendingProposalTaskId(viewerId, userId) })
    .from(users)
    .where(and(eq(users.id, userId), isUserListed(viewerId, userId)));
  if (!recipient) {
    throw createNotFoundError('profile', userId);
  }

  const relationship = await getRelationship(context, viewerId, userId);
  const direct: DirectConversation = { memberIds: [viewerId, userId] };
  if (relationship.connection?.status !== 'accepted') {
    const writableId = await findWritableConversationId(context, viewerId, userId);
    if (writableId) {
      return writableId;
    }
    direct.taskId = recipient.proposalTaskId ?? undefined;
  }
  const existingId = await findDirectConversationId(context, direct);
  if (existingId) {
    return existingId;
  }
  assertAllowed(profilePolicy, relationship, 'message');
  return createDirectConversation(context, direct);
}

async function openProposalConversation(
  context: Context,
  viewerId: string,
  proposalId: string,
): Promise<string> {
  const [proposal] = await context.db
    .select({ taskId: tasks.id, ownerId: tasks.ownerId, proposerId: proposals.proposerId })
    .from(proposals)
    .innerJoin(tasks, eq(tasks.id, proposals.taskId))
    .where(and(eq(proposals.id, proposalId), isProposalVisible(viewerId)));
  if (!proposal) {
    throw createNotFoundError('proposal', proposalId);
  }
  const { taskId, ownerId, proposerId } = proposal;
  const userId = viewerId === ownerId ? proposerId : ownerId;
  await lockActor(context, viewerId, [userId]);

  // Read under the lock, because a simultaneous acceptance converts the direct conversation.
  const [collaboration] = await context.db
    .select({ conversationId: collaborations.conversationId })
    .from(collaborations)
    .where(
      and(
        eq(collaborations.taskId, taskId),
        eq(collaborations.collaboratorId, proposerId),
        or(eq(collaborations.proposalId, proposalId), ne(collaborations.status, 'cancelled')),
      ),
    )
    .orderBy(collaborations.createdAt)
    .limit(1);
  const direct: DirectConversation = { memberIds: [viewerId, userId], taskId };
  return (
    collaboration?.conversationId ??
    (await findDirectConversationId(context, direct)) ??
    createDirectConversation(context, direct)
  );
}

/**
 * Returns the id of the conversation about a proposal, or with a user: the direct one if the two are
 * connected, and otherwise one that their shared work allows. An existing one is returned even if it
 * is read-only; a new one is created only if the viewer could write in it.
 */
export function openConversation(
  context: Context,
  viewerId: string,
  request: OpenConversationRequest,
): Promise<string> {
  return runTransaction(context, (context) =>
    'userId' in request
      ? openUserConversation(context, viewerId, request.userId)
      : openProposalConversation(context, viewerId, request.proposalId),
  );
}
