import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { consumeRateLimit } from '../../db/rateLimits.ts';
import { proposals } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { createFieldError } from '../../errors.ts';
import { assertAllowed } from '../../policy.ts';
import { publishChanges } from '../../realtime/events.ts';
import { getEarliestCurrentDate } from '../../utils/time.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { updateProposalCounts } from '../tasks/proposalCount.ts';
import { taskPolicy } from '../tasks/taskPolicy.ts';
import { lockVisibleTask } from '../tasks/visibleTask.ts';
import { proposalPolicy } from './proposalPolicy.ts';
import { lockProposal } from './proposalRecords.ts';
import type { NewProposal, ProposalChanges } from './schemas.ts';

function assertDateNotPast(context: Context, estimatedDate: string): void {
  if (estimatedDate < getEarliestCurrentDate(context.clock.now())) {
    throw createFieldError('estimatedDate', 'The estimated date can’t be in the past');
  }
}

/** Returns the new proposal's id. */
export function sendProposal(
  context: Context,
  viewerId: string,
  taskId: string,
  input: NewProposal,
): Promise<string> {
  return runTransaction(context, async (context) => {
    const task = await lockVisibleTask(context, viewerId, taskId);
    assertAllowed(taskPolicy, task, 'propose');
    assertDateNotPast(context, input.estimatedDate);
    await consumeRateLimit(context, 'proposals', viewerId);

    const { id } = getFirstRow(
      await context.db
        .insert(proposals)
        .values({ ...input, taskId, proposerId: viewerId, createdAt: context.clock.now() })
        .returning({ id: proposals.id }),
    );
    await updateProposalCounts(context, [taskId]);
    await resolveNotifications(context, {
      types: ['invitation', 'task_reopened'],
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
    const {
      approach = proposal.approach,
      terms = proposal.terms,
      estimatedDate = proposal.estimatedDate,
    } = changes;
    if (estimatedDate !== proposal.estimatedDate) {
      assertDateNotPast(context, estimatedDate);
    } else if (approach === proposal.approach && terms === proposal.terms) {
      return;
    }

    await context.db
      .update(proposals)
      .set({ approach, terms, estimatedDate, version: proposal.version + 1 })
      .where(eq(proposals.id, proposalId));
    await resolveNotifications(context, {
      types: ['task_edited'],
      refIds: [task.id],
      userIds: [viewerId],
    });
    await publishChanges(context, [
      { resource: 'proposal', id: proposalId, userIds: [viewerId, task.ownerId] },
    ]);
  });
}
