import { processEach } from '../../src/jobs/job.ts';
import { runJob, SCHEDULED_JOBS } from '../../src/jobs/scheduledJobs.ts';
import { DAY_MS } from '../../src/utils/time.ts';
import { REVIEW_INPUT } from '../collaborationFixtures.ts';
import { getFutureDate } from '../factories.ts';
import { connectSocket, type SocketClient } from '../socketClient.ts';
import { AGREEMENT_COMMANDS } from './agreementCommands.ts';
import {
  defineCommand,
  pickItem,
  type Command,
  type CommandInput,
  type Outcome,
} from './command.ts';
import { getUser, type TargetKind } from './model.ts';

const SUCCESS: Outcome = { status: 200 };
const REFUSAL: Outcome = { status: 409 };

// Vocabulary tags and custom tags, in opposite orders so that transactions can conflict over them.
const TAG_LISTS = [
  ['Materials chemistry', 'Ecology'],
  ['Ecology', 'Materials chemistry'],
  ['Ink history', 'Tide folklore'],
  ['Tide folklore', 'Ink history', 'Ecology'],
];

const READ_PATHS = [
  '/feed',
  '/search?q=powders',
  '/me/tasks',
  '/me/proposals',
  '/me/export',
  '/collaborations',
  '/conversations',
  '/connections',
  '/notifications',
];

function publishTask({ model, user, variant }: CommandInput): Promise<Outcome> {
  return user.post('/tasks', {
    title: 'Phase analysis of oxide powders',
    type: 'instrument_run',
    objective: 'Find out whether the powders are a single phase.',
    deliverables: 'The patterns.',
    fields: pickItem(TAG_LISTS, variant),
    startDate: getFutureDate(model.server.context, 0),
    dueDate: getFutureDate(model.server.context, variant % 20),
  });
}

async function submitReview(input: CommandInput): Promise<Outcome> {
  const { model, user, id: collaborationId, userId, otherUserId, variant } = input;
  const response = await user.post(`/collaborations/${collaborationId}/reviews`, {
    ...REVIEW_INPUT,
    rating: 1 + (variant % 5),
  });
  if (response.status === 201) {
    const { id } = response.body;
    model.reviews.push({ id, collaborationId, authorId: userId, subjectId: otherUserId });
  }
  return response;
}

/** Opens a socket for `send`. A handshake or session that the server ends counts as a refusal. */
async function sendOverSocket(
  { model, userId }: CommandInput,
  send: (client: SocketClient) => Promise<Outcome>,
): Promise<Outcome> {
  const client = await connectSocket(model.server.url, getUser(model, userId)).catch(
    (error: Error) => {
      if (!/Unexpected server response: 40[13]/.test(error.message)) {
        throw error;
      }
    },
  );
  if (!client) {
    return REFUSAL;
  }
  const outcome = await Promise.race([send(client), client.closed.then(() => REFUSAL)]);
  client.socket.terminate();
  return outcome;
}

function sendMessage(input: CommandInput): Promise<Outcome> {
  return sendOverSocket(input, async (client) => {
    const reply = await client.sendMessage(input.id, 'The samples have arrived.');
    if (reply.type === 'message.error') {
      return REFUSAL;
    }
    input.model.messageIds.add(reply.message.id);
    return SUCCESS;
  });
}

function readConversation(input: CommandInput): Promise<Outcome> {
  return sendOverSocket(input, async (client) => {
    client.send({
      type: 'conversation.read',
      conversationId: input.id,
      sequence: input.variant % 4,
    });
    // Frames are answered in order, and conversation.read has no reply of its own.
    client.send({ type: 'ping' });
    await client.waitForFrames('pong');
    return client.getFrames('message.error').length === 0 ? SUCCESS : REFUSAL;
  });
}

/** The other user reports the target, and the moderator hides it or suspends its author. */
function defineModeration(targetType: string, targetKind: TargetKind): Command {
  return defineCommand(1, targetKind, async ({ model, otherUser, id, userId, variant }) => {
    const targetId = targetType === 'user' ? userId : id;
    const report = await otherUser.post('/reports', { targetType, targetId, reason: 'spam' });
    if (report.status !== 201) {
      return report;
    }
    return model.server.as(model.moderator).post(`/moderation/reports/${report.body.id}/resolve`, {
      action: pickItem(['hide', 'suspend'], variant),
      reason: 'Spam.',
    });
  });
}

function defineReversal(action: string, targetKind: TargetKind): Command {
  return defineCommand(5, targetKind, ({ model, id }) =>
    model.server
      .as(model.moderator)
      .post(`/moderation/reports/${id}/reverse`, { action, reason: 'A mistake.' }),
  );
}

function deleteAccount({ user }: CommandInput): Promise<Outcome> {
  return user.delete('/me');
}

async function runJobs({ model: { server } }: CommandInput): Promise<Outcome> {
  await processEach(SCHEDULED_JOBS, (job) => runJob(server.context, job));
  return SUCCESS;
}

/** Moves the clock by up to 15 days, which can end a review window, and runs the jobs. */
function advanceClock(input: CommandInput): Promise<Outcome> {
  input.model.server.clock.advance(pickItem([1, 5, 13, 15], input.variant) * DAY_MS);
  return runJobs(input);
}

export const COMMANDS = {
  publishTask: defineCommand(7, 'userPairs', publishTask),
  editTask: defineCommand(2, 'openTasks', ({ user, id, variant }) =>
    user.patch(`/tasks/${id}`, { fields: pickItem(TAG_LISTS, variant) }),
  ),
  closeTask: defineCommand(1, 'openTasks', ({ user, id }) => user.post(`/tasks/${id}/close`)),
  saveTask: defineCommand(1, 'openTasks', ({ otherUser, id }) =>
    otherUser.put(`/me/saved-tasks/${id}`),
  ),
  inviteResearcher: defineCommand(1, 'openTasks', ({ user, id, otherUserId }) =>
    user.post(`/tasks/${id}/invitations`, { userId: otherUserId }),
  ),
  askQuestion: defineCommand(2, 'openTasks', ({ otherUser, id }) =>
    otherUser.post(`/tasks/${id}/questions`, { body: 'Are the powders dry?' }),
  ),
  answerQuestion: defineCommand(2, 'openQuestions', ({ otherUser, id }) =>
    otherUser.post(`/questions/${id}/answer`, { answer: 'They are.' }),
  ),
  tap: defineCommand(9, 'openTasks', ({ otherUser, id }) =>
    otherUser.post(`/tasks/${id}/similar`, { active: true }),
  ),
  untap: defineCommand(3, 'taps', ({ user, id }) =>
    user.post(`/tasks/${id}/similar`, { active: false }),
  ),

  ...AGREEMENT_COMMANDS,
  withdrawProposal: defineCommand(2, 'pendingProposals', ({ user, id }) =>
    user.post(`/proposals/${id}/withdraw`),
  ),
  declineProposal: defineCommand(2, 'pendingProposals', ({ otherUser, id }) =>
    otherUser.post(`/proposals/${id}/decline`),
  ),

  confirmCompletion: defineCommand(24, 'confirmingMembers', ({ user, id }) =>
    user.post(`/collaborations/${id}/confirm`),
  ),
  withdrawConfirmation: defineCommand(2, 'confirmingMembers', ({ otherUser, id }) =>
    otherUser.delete(`/collaborations/${id}/confirm`),
  ),
  cancelCollaboration: defineCommand(3, 'confirmingMembers', ({ user, id }) =>
    user.post(`/collaborations/${id}/cancel`, {}),
  ),
  submitReview: defineCommand(12, 'reviewingMembers', submitReview),
  editReview: defineCommand(2, 'reviews', ({ user, id, variant }) =>
    user.patch(`/reviews/${id}`, { rating: 1 + (variant % 5) }),
  ),
  replyToReview: defineCommand(2, 'reviews', ({ otherUser, id }) =>
    otherUser.post(`/reviews/${id}/reply`, { body: 'Thank you.' }),
  ),

  editProfile: defineCommand(2, 'userPairs', ({ user, variant }) =>
    user.patch('/me', { fields: pickItem(TAG_LISTS, variant) }),
  ),
  addPublication: defineCommand(1, 'userPairs', ({ user, variant }) =>
    user.post('/me/publications', { title: 'Tides', year: 2000 + (variant % 3) }),
  ),
  follow: defineCommand(3, 'userPairs', ({ user, id }) => user.put(`/users/${id}/follow`)),
  unfollow: defineCommand(1, 'follows', ({ user, id }) => user.delete(`/users/${id}/follow`)),
  requestConnection: defineCommand(3, 'userPairs', ({ user, id }) =>
    user.post('/connections', { addresseeId: id }),
  ),
  answerConnection: defineCommand(3, 'connections', ({ otherUser, id, variant }) =>
    otherUser.post(`/connections/${id}/${pickItem(['accept', 'accept', 'decline'], variant)}`),
  ),
  removeConnection: defineCommand(1, 'connections', ({ user, id }) =>
    user.delete(`/connections/${id}`),
  ),
  openConversation: defineCommand(2, 'connections', ({ user, otherUserId }) =>
    user.post('/conversations', { userId: otherUserId }),
  ),
  discussProposal: defineCommand(2, 'pendingProposals', ({ user, id }) =>
    user.post('/conversations', { proposalId: id }),
  ),
  sendMessage: defineCommand(7, 'conversations', sendMessage),
  readConversation: defineCommand(3, 'conversations', readConversation),
  readNotifications: defineCommand(2, 'userPairs', ({ user }) =>
    user.post('/notifications/read', {}),
  ),
  readList: defineCommand(3, 'userPairs', ({ user, variant }) =>
    user.get(pickItem(READ_PATHS, variant)),
  ),

  block: defineCommand(2, 'userPairs', ({ user, id }) => user.put(`/users/${id}/block`)),
  unblock: defineCommand(3, 'blocks', ({ user, id }) => user.delete(`/users/${id}/block`)),
  moderateUser: defineModeration('user', 'userPairs'),
  moderateTask: defineModeration('task', 'openTasks'),
  moderateProposal: defineModeration('proposal', 'pendingProposals'),
  moderateReview: defineModeration('review', 'reviews'),
  moderateAmendment: defineModeration('amendment', 'pendingAmendments'),
  moderateMessage: defineModeration('message', 'messages'),
  restoreTarget: defineReversal('restore', 'hiddenTargets'),
  reinstateUser: defineReversal('reinstate', 'suspensions'),
  deleteAccount: defineCommand(1, 'userPairs', deleteAccount),
  deleteCollaborator: defineCommand(1, 'confirmingMembers', deleteAccount),
  deleteReviewer: defineCommand(1, 'reviews', deleteAccount),

  runJobs: defineCommand(1, 'userPairs', runJobs),
  advanceClock: defineCommand(2, 'userPairs', advanceClock),
} satisfies Record<string, Command>;
