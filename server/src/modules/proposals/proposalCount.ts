import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { proposals, tasks } from '../../db/schema/index.ts';

/** Sets `proposalCount` to the number of pending and accepted proposals. The task must be locked. */
export async function updateProposalCount(context: Context, taskId: string): Promise<void> {
  const isCounted = and(
    eq(proposals.taskId, taskId),
    inArray(proposals.status, ['pending', 'accepted']),
  );
  await context.db
    .update(tasks)
    .set({ proposalCount: sql`(select count(*) from ${proposals} where ${isCounted})` })
    .where(eq(tasks.id, taskId));
}
