import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { proposals } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { assertAllowed } from '../../policy.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { withdrawLockedProposal } from '../tasks/declinePendingProposals.ts';
import { updateProposalCount } from '../tasks/proposalCount.ts';
import { proposalPolicy } from './proposalPolicy.ts';
import { lockProposal } from './proposalRecords.ts';

// Repeating either request changes nothing and succeeds, so a client can retry after a lost response.

export function withdrawProposal(
  context: Context,
  viewerId: string,
  proposalId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const record = await lockProposal(context, viewerId, proposalId);
    const { proposal, task } = record;
    if (proposal.status === 'withdrawn' && proposal.proposerId === viewerId) {
      return;
    }
    assertAllowed(proposalPolicy, record, 'withdraw');
    await withdrawLockedProposal(context, task, proposal);
  });
}

export function declineProposal(
  context: Context,
  viewerId: string,
  proposalId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const record = await lockProposal(context, viewerId, proposalId);
    const { proposal, task } = record;
    if (proposal.declineCause === 'owner' && task.ownerId === viewerId) {
      return;
    }
    assertAllowed(proposalPolicy, record, 'decline');

    await context.db
      .update(proposals)
      .set({ status: 'declined', declineCause: 'owner' })
      .where(eq(proposals.id, proposalId));
    await updateProposalCount(context, task.id);
    await notifyUsers(context, [proposal.proposerId], {
      type: 'proposal_declined',
      refId: proposalId,
      actorId: viewerId,
      taskId: task.id,
    });
  });
}
