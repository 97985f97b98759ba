import { inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { isAcceptedAndNotCancelled } from '../../db/acceptedProposal.ts';
import { proposals, tasks, users } from '../../db/schema/index.ts';
import { isProposalVisible, type UserIdExpression } from '../../db/visibility.ts';

/**
 * Sets each task's `proposalCount` to the number of accepted proposals plus the pending ones that
 * are neither hidden nor from an unlisted user. The tasks must be locked.
 */
export async function updateProposalCounts(context: Context, taskIds: string[]): Promise<void> {
  const proposalCount = sql`(
    select count(*) from ${proposals} join ${users} on ${users.id} = ${proposals.proposerId}
    where ${proposals.taskId} = ${tasks.id} and (
      ${isAcceptedAndNotCancelled}
      or (${proposals.status} = 'pending' and ${proposals.hiddenAt} is null and ${users.isListed})
    ))`;
  await context.db.update(tasks).set({ proposalCount }).where(inArray(tasks.id, taskIds));
}

/** The stored count of the row of `tasks`. Its owner's omits what their list of proposals omits. */
export function selectProposalCount(viewerId: UserIdExpression): SQL<number> {
  const omittedCount = sql`
    select count(*)::int from ${proposals}
    where ${proposals.taskId} = ${tasks.id} and ${isAcceptedAndNotCancelled}
      and not ${isProposalVisible(viewerId)}`;
  return sql<number>`${tasks.proposalCount}
    - case when ${tasks.ownerId} = ${viewerId} then (${omittedCount}) else 0 end`;
}
