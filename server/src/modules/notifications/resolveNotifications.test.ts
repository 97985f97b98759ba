import { describe, expect, test } from 'vitest';
import {
  createActiveCollaboration,
  createCompletedCollaboration,
  REVIEW_INPUT,
} from '../../../test/collaborationFixtures.ts';
import {
  createProposal,
  createTask,
  createUser,
  getFutureDate,
  type TestUser,
} from '../../../test/factories.ts';
import {
  createModerator,
  createOpenCase,
  createSpamReport,
} from '../../../test/moderationFactories.ts';
import { createProposalNotification } from '../../../test/notificationFactories.ts';
import { connectSocket } from '../../../test/socketClient.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { runDailyJobs } from '../../jobs/scheduledJobs.ts';
import { DAY_MS, HOUR_MS } from '../../utils/time.ts';
import { expireReviewReminders } from '../collaborations/reminders.ts';
import { setModeratorRole } from '../moderation/moderatorRole.ts';
import { reinstateUser, suspendUser } from '../moderation/suspendUser.ts';
import type { NotificationType } from './notificationTypes.ts';
import { resolveNotifications } from './resolveNotifications.ts';
import { sendActivityEmails } from './sendActivityEmails.ts';

const server = setUpTestServer();

/** Returns `read` of each of the user's notifications of `type`. */
async function listReadStates(user: TestUser, type: NotificationType): Promise<boolean[]> {
  const { items } = (await server.as(user).get('/notifications')).body;
  return items.filter((item) => item.type === type).map((item) => item.read);
}

/** Checks that `dealWithSubject` is what turns the user's one notification of `type` to read. */
async function expectResolved(
  user: TestUser,
  type: NotificationType,
  dealWithSubject: () => Promise<unknown>,
): Promise<void> {
  expect(await listReadStates(user, type)).toEqual([false]);
  await dealWithSubject();
  expect(await listReadStates(user, type)).toEqual([true]);
}

async function createOpenTask() {
  const [owner, other] = [await createUser(server.context), await createUser(server.context)];
  const task = await createTask(server.context, owner);
  return { owner, other, task, path: `/tasks/${task.id}` };
}

async function createQuestion() {
  const fixture = await createOpenTask();
  const { body } = await server
    .as(fixture.other)
    .post(`${fixture.path}/questions`, { body: 'How large is a sample?' });
  const answerQuestion = () =>
    server.as(fixture.owner).post(`/questions/${body.id}/answer`, { answer: 'Two grams.' });
  return { ...fixture, answerQuestion };
}

function sendProposal(proposer: TestUser, taskId: string) {
  return server.as(proposer).post(`/tasks/${taskId}/proposals`, {
    approach: 'I can measure all eight powders next week and fit each pattern.',
    estimatedDate: getFutureDate(server.context, 14),
  });
}

async function createReopenedTask() {
  const { owner, other, task } = await createOpenTask();
  await createProposal(server.context, task, other);
  const accepted = await createProposal(server.context, task, await createUser(server.context));
  const { body } = await server.as(owner).post(`/proposals/${accepted.id}/accept`, { version: 1 });
  await server.as(owner).post(`/collaborations/${body.id}/cancel`, {});
  return { owner, formerProposer: other, task };
}

async function createReviewReminder() {
  const fixture = await createCompletedCollaboration(server.context);
  server.clock.advance(8 * DAY_MS);
  await runDailyJobs(server.context);
  return fixture;
}

describe('resolveNotifications', () => {
  test('cancels the email', async () => {
    const { owner, other, answerQuestion } = await createQuestion();
    await answerQuestion();

    server.clock.advance(HOUR_MS);
    await sendActivityEmails(server.context);

    expect(server.mailer.sentEmails.filter((email) => email.to === owner.email)).toEqual([]);
    expect(server.mailer.sentEmails.filter((email) => email.to === other.email)).toHaveLength(1);
  });

  test('tells the recipient’s devices', async () => {
    const { owner, proposal } = await createProposalNotification(server.context);
    const socket = await connectSocket(server.url, owner);

    await resolveNotifications(server.context, {
      types: ['proposal_received'],
      refIds: [proposal.id],
    });

    expect(await socket.waitForFrames('resource.changed')).toMatchObject([
      { resource: 'notification' },
    ]);
  });

  test('leaves the notifications of other subjects unread', async () => {
    const { owner, proposal } = await createProposalNotification(server.context);
    await createProposalNotification(server.context, owner);

    await resolveNotifications(server.context, {
      types: ['proposal_received'],
      refIds: [proposal.id],
    });

    expect((await listReadStates(owner, 'proposal_received')).sort()).toEqual([false, true]);
  });
});

test('question_asked is resolved by the answer', async () => {
  const { owner, answerQuestion } = await createQuestion();

  await expectResolved(owner, 'question_asked', answerQuestion);
});

test('question_asked is resolved when the task closes', async () => {
  const { owner, path } = await createQuestion();

  await expectResolved(owner, 'question_asked', () => server.as(owner).post(`${path}/close`));
});

test('question_asked stays unread when the owner only opens the task', async () => {
  const { owner, task } = await createQuestion();

  await server.as(owner).post('/notifications/read', { refId: task.id });

  expect(await listReadStates(owner, 'question_asked')).toEqual([false]);
});

test('question_answered is resolved when the asker opens the task', async () => {
  const { other, task, answerQuestion } = await createQuestion();
  await answerQuestion();

  await expectResolved(other, 'question_answered', () =>
    server.as(other).post('/notifications/read', { refId: task.id }),
  );
});

test.each([
  ['withdraw', 'proposer'],
  ['decline', 'owner'],
  ['accept', 'owner'],
] as const)('proposal_received is resolved by "%s"', async (action, actor) => {
  const fixture = await createProposalNotification(server.context);

  await expectResolved(fixture.owner, 'proposal_received', () =>
    server.as(fixture[actor]).post(`/proposals/${fixture.proposal.id}/${action}`, { version: 1 }),
  );
});

test('proposal_received is resolved when staff hide the proposal', async () => {
  const { owner, proposal } = await createProposalNotification(server.context);
  const moderator = await createModerator(server.context);
  const reportId = await createSpamReport(server.context, owner, {
    targetType: 'proposal',
    targetId: proposal.id,
  });

  await expectResolved(owner, 'proposal_received', () =>
    server
      .as(moderator)
      .post(`/moderation/reports/${reportId}/resolve`, { action: 'hide', reason: 'Spam.' }),
  );
});

test('invitation is resolved by the invitee’s proposal', async () => {
  const { owner, other, task, path } = await createOpenTask();
  await server.as(owner).post(`${path}/invitations`, { userId: other.id });

  await expectResolved(other, 'invitation', () => sendProposal(other, task.id));
});

test('invitation stays unread after someone else’s proposal', async () => {
  const { owner, other, task, path } = await createOpenTask();
  await server.as(owner).post(`${path}/invitations`, { userId: other.id });

  await sendProposal(await createUser(server.context), task.id);

  expect(await listReadStates(other, 'invitation')).toEqual([false]);
});

test('task_edited is resolved when the proposer withdraws', async () => {
  const { owner, proposer, task, proposal } = await createProposalNotification(server.context);
  await server.as(owner).patch(`/tasks/${task.id}`, { title: 'Phase analysis of nine powders' });

  await expectResolved(proposer, 'task_edited', () =>
    server.as(proposer).post(`/proposals/${proposal.id}/withdraw`),
  );
});

test('task_overdue is resolved by a new due date', async () => {
  const owner = await createUser(server.context);
  const date = getFutureDate(server.context, 1);
  const task = await createTask(server.context, owner, { startDate: date, dueDate: date });
  server.clock.advance(4 * DAY_MS);
  await runDailyJobs(server.context);

  await expectResolved(owner, 'task_overdue', () =>
    server.as(owner).patch(`/tasks/${task.id}`, { dueDate: getFutureDate(server.context, 9) }),
  );
});

test('task_reopened is resolved by a new proposal', async () => {
  const { formerProposer, task } = await createReopenedTask();

  await expectResolved(formerProposer, 'task_reopened', () =>
    sendProposal(formerProposer, task.id),
  );
});

test('task_reopened is resolved when someone else is accepted', async () => {
  const { owner, formerProposer, task } = await createReopenedTask();
  const proposal = await createProposal(server.context, task, await createUser(server.context));

  await expectResolved(formerProposer, 'task_reopened', () =>
    server.as(owner).post(`/proposals/${proposal.id}/accept`, { version: 1 }),
  );
});

test.each(['confirm', 'cancel'])('confirmation_needed is resolved by "%s"', async (action) => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);
  await server.as(owner).post(`${path}/confirm`);

  await expectResolved(collaborator, 'confirmation_needed', () =>
    server.as(collaborator).post(`${path}/${action}`, {}),
  );
});

test('partner_suspended is resolved when the partner is reinstated', async () => {
  const { owner, collaborator } = await createActiveCollaboration(server.context);
  await suspendUser(server.context, collaborator.id, 'Spam.');

  await expectResolved(owner, 'partner_suspended', () =>
    reinstateUser(server.context, collaborator.id),
  );
});

test('review_due is resolved by the review', async () => {
  const { owner, path } = await createReviewReminder();

  await expectResolved(owner, 'review_due', () =>
    server.as(owner).post(`${path}/reviews`, REVIEW_INPUT),
  );
});

test('review_due is resolved after the window, though nobody wrote a review', async () => {
  const { owner } = await createReviewReminder();
  server.clock.advance(7 * DAY_MS);

  await expectResolved(owner, 'review_due', () => expireReviewReminders(server.context));
});

test('report_received is resolved when its moderator loses the role', async () => {
  const { moderator } = await createOpenCase(server.context, 'task');

  await expectResolved(moderator, 'report_received', () =>
    setModeratorRole(server.context, moderator.email, false),
  );
});

test('content_hidden is resolved when the content is restored', async () => {
  const { author, moderator, resolvePath, reportId } = await createOpenCase(server.context, 'task');
  await server.as(moderator).post(resolvePath, { action: 'hide', reason: 'Spam.' });

  await expectResolved(author, 'content_hidden', () =>
    server
      .as(moderator)
      .post(`/moderation/reports/${reportId}/reverse`, { action: 'restore', reason: 'A mistake.' }),
  );
});
