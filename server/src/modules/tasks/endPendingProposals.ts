import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { proposals, tasks, type ProposalRow } from '../../db/schema/index.ts';
import { updateProposalCounts } from './proposalCount.ts';

export type DeclineCause = NonNullable<ProposalRow['declineCause']>;

export type ProposalOutcome =
  { status: 'withdrawn' } | { status: 'declined'; declineCause: DeclineCause };

export interface EndedProposal {
  id: string;
  proposerId: string;
  taskId: string;
  ownerId: string;
}

/**
 * Declines or withdraws, in one statement, the pending proposals that satisfy `condition`, and
 * recounts their tasks. The caller holds the locks of those tasks, and tells the parties.
 */
export async function endPendingProposals(
  context: Context,
  condition: SQL | undefined,
  outcome: ProposalOutcome,
): Promise<EndedProposal[]> {
  const endedProposals = await context.db
    .update(proposals)
    .set(outcome)
    .from(tasks)
    .where(and(eq(tasks.id, proposals.taskId), eq(proposals.status, 'pending'), condition))
    .returning({
      id: proposals.id,
      proposerId: proposals.proposerId,
      taskId: proposals.taskId,
      ownerId: tasks.ownerId,
    });
  const taskIds = new Set(endedProposals.map((proposal) => proposal.taskId));
  await updateProposalCounts(context, [...taskIds]);
  return endedProposals;
}
