import { STATEMENT_INPUT } from '../collaborationFixtures.ts';
import { getFutureDate } from '../factories.ts';
import {
  defineCommand,
  pickItem,
  type Command,
  type CommandInput,
  type Outcome,
} from './command.ts';
import { recordSeenValues } from './seenValues.ts';

// A command records what its user wrote or read before it sends the request that commits them.

const ROLE_LISTS = [[], ['investigation'], ['formal_analysis', 'software']];

async function sendProposal({
  model,
  otherUser,
  otherUserId,
  id,
  variant,
}: CommandInput): Promise<Outcome> {
  const task = await otherUser.get(`/tasks/${id}`);
  if (task.status !== 200) {
    return task;
  }
  const { deliverables, version: taskVersion } = task.body;
  const dueDate = getFutureDate(model.server.context, 20 + (variant % 30));
  const values = { terms: `Terms ${variant}`, contributionRoles: pickItem(ROLE_LISTS, variant) };
  recordSeenValues(model, otherUserId, id, { ...values, deliverables, dueDate });
  return otherUser.post(`/tasks/${id}/proposals`, {
    ...values,
    approach: 'I can measure all of the powders next week and fit each pattern.',
    estimatedDate: dueDate,
    taskVersion,
  });
}

async function editProposal({ model, user, userId, id, variant }: CommandInput): Promise<Outcome> {
  const { body } = await user.get(`/proposals/${id}`);
  const changes = { terms: `Option ${variant}` };
  recordSeenValues(model, userId, body.taskId, changes);
  return user.patch(`/proposals/${id}`, changes);
}

async function acceptProposal({
  model,
  otherUser,
  otherUserId,
  id,
}: CommandInput): Promise<Outcome> {
  const { body } = await otherUser.get(`/proposals/${id}`);
  recordSeenValues(model, otherUserId, body.taskId, { ...body, dueDate: body.estimatedDate });
  return otherUser.post(`/proposals/${id}/accept`, { version: body.version ?? 1 });
}

async function proposeAmendment({
  model,
  user,
  userId,
  id,
  variant,
}: CommandInput): Promise<Outcome> {
  const { body } = await user.get(`/collaborations/${id}`);
  const changes = pickItem<object>(
    [
      { terms: `Amended terms ${variant}` },
      { deliverables: `Amended deliverables ${variant}` },
      { dueDate: getFutureDate(model.server.context, 60 + (variant % 300)) },
      { terms: `Amended terms ${variant}`, contributionRoles: ['validation'] },
    ],
    variant,
  );
  recordSeenValues(model, userId, body.taskId, changes);
  return user.post(`/collaborations/${id}/amendments`, { ...changes, note: 'Plans changed.' });
}

/** Reads the collaboration's pending amendment, which can be a later one than the target. */
async function answerAmendment({
  model,
  user,
  userId,
  id,
  variant,
}: CommandInput): Promise<Outcome> {
  const { body } = await user.get(`/collaborations/${id}`);
  if (!body.pendingAmendment) {
    return { status: 409 };
  }
  recordSeenValues(model, userId, body.taskId, body.pendingAmendment);
  const action = pickItem(['accept', 'accept', 'decline'], variant);
  return user.post(`/amendments/${body.pendingAmendment.id}/${action}`);
}

function decideEscalation({ model, id, variant }: CommandInput): Promise<Outcome> {
  return model.server.as(model.moderator).post(`/moderation/reports/${id}/resolve`, {
    action: pickItem(['close_as_delivered', 'close_as_delivered', 'dismiss'], variant),
    reason: 'Checked.',
  });
}

/** The commands that make, amend and dispute an agreement. */
export const AGREEMENT_COMMANDS = {
  editDeliverables: defineCommand(4, 'openTasks', ({ user, id, variant }) =>
    user.patch(`/tasks/${id}`, { deliverables: `Deliverables ${variant}` }),
  ),
  sendProposal: defineCommand(20, 'openTasks', sendProposal),
  editProposal: defineCommand(3, 'pendingProposals', editProposal),
  acceptProposal: defineCommand(18, 'pendingProposals', acceptProposal),

  proposeAmendment: defineCommand(18, 'confirmingMembers', proposeAmendment),
  answerAmendment: defineCommand(30, 'answeringMembers', answerAmendment),
  withdrawAmendment: defineCommand(2, 'pendingAmendments', ({ user, id }) =>
    user.post(`/amendments/${id}/withdraw`),
  ),

  cancelAfterDelivery: defineCommand(8, 'unansweredConfirmations', ({ otherUser, id }) =>
    otherUser.post(`/collaborations/${id}/cancel`, {}),
  ),
  escalate: defineCommand(16, 'unansweredConfirmations', ({ user, id }) =>
    user.post(`/collaborations/${id}/escalate`, STATEMENT_INPUT),
  ),
  giveStatement: defineCommand(20, 'escalatedOwners', ({ user, id }) =>
    user.post(`/collaborations/${id}/statement`, STATEMENT_INPUT),
  ),
  decideEscalation: defineCommand(10, 'openEscalations', decideEscalation),
} satisfies Record<string, Command>;
