import { sql, type SQL } from 'drizzle-orm';
import { conversationMembers, conversations, proposals, tasks } from '../../db/schema/index.ts';
import type { UserIdExpression } from '../../db/visibility.ts';

/** Selects the task of a pending proposal from either user to the other, or null. */
export function selectPendingProposalTaskId(
  userId: UserIdExpression,
  otherUserId: UserIdExpression,
): SQL<string | null> {
  const query = sql`
    select ${proposals.taskId} from ${proposals} join ${tasks} on ${tasks.id} = ${proposals.taskId}
    where (${proposals.proposerId}, ${tasks.ownerId}) in ((${userId}, ${otherUserId}), (${otherUserId}, ${userId}))
      and ${proposals.status} = 'pending' and ${proposals.hiddenAt} is null and ${tasks.hiddenAt} is null
    order by ${proposals.createdAt} desc limit 1`;
  return sql<string | null>`(${query})`;
}

/** A collaboration, a similar-idea match or a pending proposal lets two users talk unconnected. */
export function selectHasSharedWork(
  userId: UserIdExpression,
  otherUserId: UserIdExpression,
): SQL<boolean> {
  const conversationQuery = sql`
    select from ${conversationMembers}
    join ${conversations} on ${conversations.id} = ${conversationMembers.conversationId}
    where ${conversationMembers.userId} = ${userId} and ${conversationMembers.otherUserId} = ${otherUserId}
      and ${conversations.kind} <> 'direct'`;
  return sql<boolean>`(exists (${conversationQuery}) or ${selectPendingProposalTaskId(userId, otherUserId)} is not null)`;
}
