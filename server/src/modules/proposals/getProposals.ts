import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { buildPage, isAfterTimeCursor, type Page } from '../../db/pagination.ts';
import { proposals } from '../../db/schema/index.ts';
import { ApiError } from '../../errors.ts';
import { listAllowedActions } from '../../policy.ts';
import { getVisibleTask } from '../tasks/visibleTask.ts';
import { buildUserSummary } from '../users/userSummary.ts';
import { proposalPolicy } from './proposalPolicy.ts';
import { getProposalRecord, listProposalRecords, type ProposalRecord } from './proposalRecords.ts';
import type { Proposal, ProposalListQuery } from './schemas.ts';

function buildProposal(record: ProposalRecord): Proposal {
  const { proposal, task, proposer, isTaskVisible } = record;
  return {
    id: proposal.id,
    taskId: task.id,
    task: isTaskVisible
      ? {
          title: task.title,
          type: task.type,
          status: task.status,
          dueDate: task.dueDate,
          deliverables: task.deliverables,
          version: task.version,
          proposalCount: task.proposalCount,
          hasPrivateDetails: record.hasPrivateDetails,
        }
      : null,
    openNextTask: record.openNextTask,
    hasDetailGrant: record.hasDetailGrant,
    proposerId: proposer.id,
    proposer: buildUserSummary(proposer),
    proposerCompletedCount: proposer.completedCount,
    proposerPublicationCount: proposer.publicationCount,
    sharedTags: isTaskVisible ? record.sharedTags : [],
    approach: proposal.approach,
    terms: proposal.terms,
    estimatedDate: proposal.estimatedDate,
    deliverables: isTaskVisible ? proposal.deliverables : '',
    contributionRoles: proposal.contributionRoles,
    files: record.files,
    status: proposal.status,
    isOnHold: proposal.status === 'pending' && (!isTaskVisible || task.hiddenAt !== null),
    declineCause: proposal.declineCause,
    version: proposal.version,
    createdAt: proposal.createdAt.toISOString(),
    hiddenReason: proposal.hiddenAt ? (proposal.hiddenReason ?? '') : null,
    collaborationId: record.collaborationId,
    collaborationStatus: record.collaborationStatus,
    isDelivered: record.deliveredAt !== null,
    allowedActions: listAllowedActions(proposalPolicy, record),
  };
}

export async function getProposal(
  context: Context,
  viewerId: string,
  proposalId: string,
): Promise<Proposal> {
  return buildProposal(await getProposalRecord(context, viewerId, proposalId));
}

async function listProposals(
  context: Context,
  viewerId: string,
  condition: SQL | undefined,
  { cursor, limit, status }: ProposalListQuery,
): Promise<Page<Proposal>> {
  const records = await listProposalRecords(
    context,
    viewerId,
    and(
      condition,
      status && eq(proposals.status, status),
      isAfterTimeCursor(cursor, proposals.createdAt, proposals.id),
    ),
    limit + 1,
  );
  return buildPage(
    records,
    limit,
    ({ proposal }) => [proposal.createdAt, proposal.id],
    buildProposal,
  );
}

/** The owner's list, which leaves out withdrawn proposals. */
export async function listTaskProposals(
  context: Context,
  viewerId: string,
  taskId: string,
  query: ProposalListQuery,
): Promise<Page<Proposal>> {
  const task = await getVisibleTask(context, viewerId, taskId);
  if (task.ownerId !== viewerId) {
    throw new ApiError('forbidden', 'Only the task’s owner can read its proposals', {
      detail: `user ${viewerId} does not own task ${taskId}`,
    });
  }
  return listProposals(
    context,
    viewerId,
    and(eq(proposals.taskId, taskId), ne(proposals.status, 'withdrawn')),
    query,
  );
}

export function listOwnProposals(
  context: Context,
  viewerId: string,
  query: ProposalListQuery,
): Promise<Page<Proposal>> {
  return listProposals(context, viewerId, eq(proposals.proposerId, viewerId), query);
}
