import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { proposals, tasks, users } from '../../db/schema/index.ts';

/**
 * Sets `proposalCount` to the number of accepted proposals plus the pending ones that are neither
 * hidden nor from an unlisted user. The task must be locked.
 */
export async function updateProposalCount(context: Context, taskId: string): Promise<void> {
  const proposalCount = sql`(
    select count(*) from ${proposals} join ${users} on ${users.id} = ${proposals.proposerId}
    where ${proposals.taskId} = ${taskId} and (
      ${proposals.status} = 'accepted'
      or (${proposals.status} = 'pending' and ${proposals.hiddenAt} is null and ${users.isListed})
    ))`;
  await context.db.update(tasks).set({ proposalCount }).where(eq(tasks.id, taskId));
}
