import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { proposals } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import { assertAllowed } from '../../policy.ts';
import { publishChanges } from '../../realtime/events.ts';
import { createCollaboration } from '../collaborations/createCollaboration.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { changeTaskStatus } from '../tasks/changeTaskStatus.ts';
import { addImpliedGrants } from '../tasks/detailGrants.ts';
import { republishTask } from '../tasks/republishTask.ts';
import { proposalPolicy } from './proposalPolicy.ts';
import { lockProposal } from './proposalRecords.ts';

/**
 * Accepts the `version` of the proposal that the owner read, and returns the collaboration's id.
 * Repeating the request returns the same id.
 */
export function acceptProposal(
  context: Context,
  viewerId: string,
  proposalId: string,
  version: number,
  { shouldRepublishTask = false } = {},
): Promise<string> {
  return runTransaction(context, async (context) => {
    const record = await lockProposal(context, viewerId, proposalId);
    const { proposal, task } = record;
    if (record.collaborationId && task.ownerId === viewerId) {
      return record.collaborationId;
    }
    assertAllowed(proposalPolicy, record, 'accept');
    if (version !== proposal.version) {
      throw new ApiError(
        'stale_version',
        'This proposal was just edited. Read it again before you accept.',
        {
          detail: `proposal ${proposalId} has version ${proposal.version}, expected ${version}`,
        },
      );
    }

    await context.db
      .update(proposals)
      .set({ status: 'accepted' })
      .where(eq(proposals.id, proposalId));
    if (shouldRepublishTask) {
      await republishTask(context, task);
    }
    await changeTaskStatus(context, [task.id], shouldRepublishTask ? 'startAndRepublish' : 'start');
    await addImpliedGrants(context, task.id, [proposal.proposerId]);
    const collaborationId = await createCollaboration(context, task, proposal);
    await notifyUsers(context, [proposal.proposerId], {
      type: 'proposal_accepted',
      refId: collaborationId,
      actorId: viewerId,
      taskId: task.id,
    });
    const userIds = [task.ownerId, proposal.proposerId];
    await publishChanges(context, [
      { resource: 'proposal', id: proposalId, userIds },
      { resource: 'collaboration', id: collaborationId, userIds },
    ]);
    return collaborationId;
  });
}
