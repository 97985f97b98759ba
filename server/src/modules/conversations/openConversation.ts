import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockActor } from '../../db/locks.ts';
import { conversations, proposals, tasks, users } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { isProposalVisible, isUserListed } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import { assertAllowed } from '../../policy.ts';
import { profilePolicy } from '../network/profilePolicy.ts';
import { getRelationship } from '../network/relationship.ts';
import { conversationPolicy } from './conversationPolicy.ts';
import { buildDirectKey, createConversation } from './createConversation.ts';
import { getConversation } from './getConversations.ts';
import type { OpenConversationRequest } from './schemas.ts';

interface Recipient {
  userId: string;
  taskId?: string;
}

async function getUserRecipient(
  context: Context,
  viewerId: string,
  userId: string,
): Promise<Recipient> {
  const [recipient] = await context.db
    .select({ userId: users.id })
    .from(users)
    .where(and(eq(users.id, userId), isUserListed(viewerId, userId)));
  if (!recipient) {
    throw createNotFoundError('profile', userId);
  }
  return recipient;
}

async function getProposalRecipient(
  context: Context,
  viewerId: string,
  proposalId: string,
): Promise<Recipient> {
  const [proposal] = await context.db
    .select({ taskId: tasks.id, ownerId: tasks.ownerId, proposerId: proposals.proposerId })
    .from(proposals)
    .innerJoin(tasks, eq(tasks.id, proposals.taskId))
    .where(and(eq(proposals.id, proposalId), isProposalVisible(viewerId)));
  if (!proposal) {
    throw createNotFoundError('proposal', proposalId);
  }
  const { taskId, ownerId, proposerId } = proposal;
  return { userId: viewerId === ownerId ? proposerId : ownerId, taskId };
}

/**
 * Returns the id of the direct conversation with a user, or about a proposal's task. An existing one
 * is returned even if it is read-only; a new one is created only if the viewer could write in it.
 */
export function openConversation(
  context: Context,
  viewerId: string,
  request: OpenConversationRequest,
): Promise<string> {
  return runTransaction(context, async (context) => {
    const { userId, taskId } =
      'userId' in request
        ? await getUserRecipient(context, viewerId, request.userId)
        : await getProposalRecipient(context, viewerId, request.proposalId);
    await lockActor(context, viewerId, [userId]);

    const memberIds: [string, string] = [viewerId, userId];
    const [existing] = await context.db
      .select({ id: conversations.id })
      .from(conversations)
      .where(eq(conversations.directKey, buildDirectKey(memberIds, taskId)));
    if (existing) {
      return existing.id;
    }
    if ('userId' in request) {
      assertAllowed(profilePolicy, await getRelationship(context, viewerId, userId), 'message');
    }
    const id = await createConversation(context, { kind: 'direct', memberIds, taskId });
    // The rule reads the conversation's rows. A refusal rolls them back.
    assertAllowed(conversationPolicy, await getConversation(context, viewerId, id), 'send');
    return id;
  });
}
