import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { consumeRateLimit } from '../../db/rateLimits.ts';
import { proposals, type TaskRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError, createFieldError } from '../../errors.ts';
import { assertAllowed } from '../../policy.ts';
import { publishChanges } from '../../realtime/events.ts';
import { getEarliestCurrentDate } from '../../utils/time.ts';
import { normalizeContributionRoles } from '../collaborations/contributionRoles.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { updateProposalCounts } from '../tasks/proposalCount.ts';
import { taskPolicy } from '../tasks/taskPolicy.ts';
import { lockVisibleTask } from '../tasks/visibleTask.ts';
import { setProposalFiles } from './proposalFiles.ts';
import { proposalPolicy } from './proposalPolicy.ts';
import { lockProposal } from './proposalRecords.ts';
import type { NewProposal, ProposalChanges } from './schemas.ts';

function assertDateNotPast(context: Context, estimatedDate: string): void {
  if (estimatedDate < getEarliestCurrentDate(context.clock.now())) {
    throw createFieldError('estimatedDate', 'The estimated date can’t be in the past');
  }
}

function assertCurrentTaskVersion(task: TaskRow, taskVersion: number | undefined): void {
  if (taskVersion !== undefined && taskVersion !== task.version) {
    throw new ApiError('stale_version', 'This task was just edited. Read it again first.', {
      detail: `task ${task.id} has version ${task.version}, expected ${taskVersion}`,
    });
  }
}

/** Returns the new proposal's id. */
export function sendProposal(
  context: Context,
  viewerId: string,
  taskId: string,
  { taskVersion, contributionRoles = [], fileIds, ...input }: NewProposal,
): Promise<string> {
  return runTransaction(context, async (context) => {
    const task = await lockVisibleTask(context, viewerId, taskId);
    assertAllowed(taskPolicy, task, 'propose');
    assertCurrentTaskVersion(task, taskVersion);
    assertDateNotPast(context, input.estimatedDate);
    await consumeRateLimit(context, 'proposals', viewerId);

    const { id } = getFirstRow(
      await context.db
        .insert(proposals)
        .values({
          ...input,
          deliverables: task.deliverables,
          contributionRoles: normalizeContributionRoles(contributionRoles),
          taskId,
          proposerId: viewerId,
          createdAt: context.clock.now(),
        })
        .returning({ id: proposals.id }),
    );
    await setProposalFiles(context, viewerId, id, fileIds);
    await updateProposalCounts(context, [taskId]);
    await resolveNotifications(context, {
      types: ['invitation', 'task_match', 'task_reopened'],
      refIds: [taskId],
      userIds: [viewerId],
    });
    await notifyUsers(context, [task.ownerId], {
      type: 'proposal_received',
      refId: id,
      actorId: viewerId,
      taskId,
    });
    await publishChanges(context, [
      { resource: 'proposal', id, userIds: [viewerId, task.ownerId] },
    ]);
    return id;
  });
}

/** Raises `version` if anything changed, so that the owner cannot accept text they have not read. */
export function editProposal(
  context: Context,
  viewerId: string,
  proposalId: string,
  changes: ProposalChanges,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const record = await lockProposal(context, viewerId, proposalId);
    assertAllowed(proposalPolicy, record, 'edit');
    const { proposal, task } = record;
    assertCurrentTaskVersion(task, changes.taskVersion);
    const edited = {
      approach: changes.approach ?? proposal.approach,
      terms: changes.terms ?? proposal.terms,
      estimatedDate: changes.estimatedDate ?? proposal.estimatedDate,
      contributionRoles: normalizeContributionRoles(
        changes.contributionRoles ?? proposal.contributionRoles,
      ),
      deliverables: changes.taskVersion === undefined ? proposal.deliverables : task.deliverables,
    };
    const hasFileChanges = await setProposalFiles(context, viewerId, proposalId, changes.fileIds);
    if (!hasFileChanges && isDeepStrictEqual({ ...proposal, ...edited }, proposal)) {
      return;
    }
    if (edited.estimatedDate !== proposal.estimatedDate) {
      assertDateNotPast(context, edited.estimatedDate);
    }

    await context.db
      .update(proposals)
      .set({ ...edited, version: proposal.version + 1 })
      .where(eq(proposals.id, proposalId));
    await resolveNotifications(context, {
      types: ['task_edited'],
      refIds: [task.id],
      userIds: [viewerId],
    });
    await notifyUsers(context, [task.ownerId], {
      type: 'proposal_edited',
      refId: proposalId,
      actorId: viewerId,
      taskId: task.id,
    });
    await publishChanges(context, [
      { resource: 'proposal', id: proposalId, userIds: [viewerId, task.ownerId] },
    ]);
  });
}
