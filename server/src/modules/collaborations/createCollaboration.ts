import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { collaborations, type ProposalRow, type TaskRow } from '../../db/schema/index.ts';
import { openCollaborationConversation } from '../conversations/openCollaborationConversation.ts';

/** Copies the agreement from the locked task and its accepted proposal. Returns the new id. */
export async function createCollaboration(
  context: Context,
  task: TaskRow,
  proposal: ProposalRow,
): Promise<string> {
  const conversationId = await openCollaborationConversation(
    context,
    [task.ownerId, proposal.proposerId],
    task.id,
  );
  const rows = await context.db
    .insert(collaborations)
    .values({
      taskId: task.id,
      proposalId: proposal.id,
      ownerId: task.ownerId,
      collaboratorId: proposal.proposerId,
      conversationId,
      title: task.title,
      deliverables: proposal.deliverables,
      approach: proposal.approach,
      terms: proposal.terms,
      dueDate: proposal.estimatedDate,
      contributionRoles: proposal.contributionRoles,
      createdAt: context.clock.now(),
    })
    .returning({ id: collaborations.id });
  return getFirstRow(rows).id;
}
