import type { Context } from '../src/context.ts';
import type { ProposalRow, TaskRow } from '../src/db/schema/index.ts';
import { notifyUsers } from '../src/modules/notifications/notifyUsers.ts';
import { createProposal, createTask, createUser, type TestUser } from './factories.ts';

export interface ProposalNotificationFixture {
  owner: TestUser;
  proposer: TestUser;
  task: TaskRow;
  proposal: ProposalRow;
}

/** Creates a task with a proposal from "Ben Example", and its owner's unread notification. */
export async function createProposalNotification(
  context: Context,
  existingOwner?: TestUser,
): Promise<ProposalNotificationFixture> {
  const owner = existingOwner ?? (await createUser(context));
  const proposer = await createUser(context, { displayName: 'Ben Example' });
  const task = await createTask(context, owner);
  const proposal = await createProposal(context, task, proposer);
  await notifyUsers(context, [owner.id], {
    type: 'proposal_received',
    refId: proposal.id,
    actorId: proposer.id,
    taskId: task.id,
  });
  return { owner, proposer, task, proposal };
}
