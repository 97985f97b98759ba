import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { proposals, type ProposalRow, type TaskRow } from '../../db/schema/index.ts';
import { publishEvents } from '../../realtime/events.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { updateProposalCount } from './proposalCount.ts';

// The functions here require the caller to hold the task's lock.

type LockedTask = Pick<TaskRow, 'id' | 'ownerId'>;

/** Declines every pending proposal of `task` and tells the proposers. */
export async function declinePendingProposals(
  context: Context,
  task: LockedTask,
  cause: 'other_accepted' | 'task_closed',
): Promise<void> {
  const declinedProposals = await context.db
    .update(proposals)
    .set({ status: 'declined', declineCause: cause })
    .where(and(eq(proposals.taskId, task.id), eq(proposals.status, 'pending')))
    .returning({ id: proposals.id, proposerId: proposals.proposerId });
  await updateProposalCount(context, task.id);

  const source = { actorId: task.ownerId, taskId: task.id };
  if (cause === 'task_closed') {
    const proposerIds = declinedProposals.map((proposal) => proposal.proposerId);
    await notifyUsers(context, proposerIds, { type: 'task_closed', refId: task.id, ...source });
    return;
  }
  for (const proposal of declinedProposals) {
    await notifyUsers(context, [proposal.proposerId], {
      type: 'proposal_declined',
      refId: proposal.id,
      ...source,
    });
  }
}

export async function withdrawLockedProposal(
  context: Context,
  task: LockedTask,
  proposal: Pick<ProposalRow, 'id'>,
): Promise<void> {
  await context.db
    .update(proposals)
    .set({ status: 'withdrawn' })
    .where(eq(proposals.id, proposal.id));
  await updateProposalCount(context, task.id);
  await publishEvents(context, [
    { type: 'resource.changed', userIds: [task.ownerId], resource: 'proposal', id: proposal.id },
  ]);
}
