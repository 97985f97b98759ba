import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { proposals } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { assertAllowed } from '../../policy.ts';
import { publishChanges } from '../../realtime/events.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { endPendingProposals, type ProposalOutcome } from '../tasks/endPendingProposals.ts';
import { proposalPolicy } from './proposalPolicy.ts';
import { lockProposal, type ProposalRecord } from './proposalRecords.ts';

async function endLockedProposal(
  context: Context,
  { proposal, task }: ProposalRecord,
  outcome: ProposalOutcome,
): Promise<void> {
  await endPendingProposals(context, eq(proposals.id, proposal.id), outcome);
  await resolveNotifications(context, {
    types: ['proposal_received', 'proposal_edited'],
    refIds: [proposal.id],
  });
  await resolveNotifications(context, {
    types: ['task_edited'],
    refIds: [task.id],
    userIds: [proposal.proposerId],
  });
  await publishChanges(context, [
    { resource: 'proposal', id: proposal.id, userIds: [task.ownerId, proposal.proposerId] },
  ]);
}

// Repeating either request changes nothing and succeeds, so a client can retry after a lost response.

export function withdrawProposal(
  context: Context,
  viewerId: string,
  proposalId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const record = await lockProposal(context, viewerId, proposalId);
    const { proposal } = record;
    if (proposal.status === 'withdrawn' && proposal.proposerId === viewerId) {
      return;
    }
    assertAllowed(proposalPolicy, record, 'withdraw');
    await endLockedProposal(context, record, { status: 'withdrawn' });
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
    await endLockedProposal(context, record, { status: 'declined', declineCause: 'owner' });
    await notifyUsers(context, [proposal.proposerId], {
      type: 'proposal_declined',
      refId: proposalId,
      actorId: viewerId,
      taskId: task.id,
    });
  });
}
