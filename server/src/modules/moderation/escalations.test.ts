import { expect, test } from 'vitest';
import {
  AMENDMENT_INPUT,
  cancelAfterDelivery,
  countNotificationEvents,
  createActiveCollaboration,
  STATEMENT_INPUT,
} from '../../../test/collaborationFixtures.ts';
import { createBlock } from '../../../test/factories.ts';
import { createModerator } from '../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { reports } from '../../db/schema/index.ts';
import { DAY_MS, HOUR_MS } from '../../utils/time.ts';
import { sendConfirmationReminders } from '../collaborations/reminders.ts';
import { sendActivityEmails } from '../notifications/sendActivityEmails.ts';
import { eraseExpiredSnapshots } from './eraseExpiredSnapshots.ts';

const server = setUpTestServer();

const OWNER_STATEMENT = { details: 'Four of the patterns are missing.' };

async function createConfirmedCollaboration() {
  server.clock.freeze();
  const fixture = await createActiveCollaboration(server.context);
  await server.as(fixture.collaborator).post(`${fixture.path}/confirm`);
  return fixture;
}

async function createEscalation() {
  const fixture = await createConfirmedCollaboration();
  const moderator = await createModerator(server.context);
  server.clock.advance(14 * DAY_MS);
  const report = await server
    .as(fixture.collaborator)
    .post(`${fixture.path}/escalate`, STATEMENT_INPUT);
  return {
    ...fixture,
    report: report.body,
    getCase: async () =>
      (
        await server
          .as(moderator)
          .get(`/moderation/cases/collaboration/${fixture.collaboration.id}`)
      ).body,
    decide: (action) =>
      server
        .as(moderator)
        .post(`/moderation/reports/${report.body.id}/resolve`, { action, reason: 'Checked.' }),
  };
}

test('getCollaboration says when the owner was last reminded', async () => {
  const { collaborator, path } = await createConfirmedCollaboration();
  server.clock.advance(5 * DAY_MS);

  await sendConfirmationReminders(server.context);

  const { body } = await server.as(collaborator).get(path);
  expect(body.confirmationRemindedAt).toBe(server.clock.now().toISOString());
});

test.each([
  [14 * DAY_MS - 1, 409],
  [14 * DAY_MS, 201],
])('escalateCollaboration %i ms after confirming returns %i', async (elapsedMs, status) => {
  const { collaborator, path } = await createConfirmedCollaboration();

  server.clock.advance(elapsedMs);

  const response = await server.as(collaborator).post(`${path}/escalate`, STATEMENT_INPUT);
  expect(response.status).toBe(status);
});

test.each([
  ['owner', 201],
  ['collaborator', 409],
])('escalateCollaboration just after the %s cancelled returns %i', async (role, status) => {
  const fixture = await createConfirmedCollaboration();
  await server.as(fixture[role]).post(`${fixture.path}/cancel`, {});

  const response = await server
    .as(fixture.collaborator)
    .post(`${fixture.path}/escalate`, STATEMENT_INPUT);

  expect(response.status).toBe(status);
});

test('escalateCollaboration returns 409 if the collaborator never confirmed', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);
  await server.as(owner).post(`${path}/cancel`, {});

  expect((await server.as(collaborator).post(`${path}/escalate`, STATEMENT_INPUT)).status).toBe(
    409,
  );
});

test('escalateCollaboration emails an owner who has blocked the collaborator', async () => {
  const { owner, collaborator, collaboration, path } = await createActiveCollaboration(
    server.context,
  );
  await cancelAfterDelivery(server.context, collaboration);
  await createBlock(server.context, owner, collaborator);

  await server.as(collaborator).post(`${path}/escalate`, STATEMENT_INPUT);
  server.clock.advance(HOUR_MS);
  await sendActivityEmails(server.context);

  const email = server.mailer.sentEmails.find(({ to }) => to === owner.email);
  expect(email?.subject).toContain('you have 7 days to answer');
});

test('createReport refuses a collaboration as its target', async () => {
  const { collaborator, collaboration } = await createConfirmedCollaboration();

  const input = { targetType: 'collaboration', targetId: collaboration.id, reason: 'other' };

  expect((await server.as(collaborator).post('/reports', input)).status).toBe(422);
});

test('getModerationCase has the agreement and both statements', async () => {
  const { owner, collaboration, path, getCase } = await createEscalation();

  await server.as(owner).post(`${path}/statement`, OWNER_STATEMENT);

  expect(await getCase()).toMatchObject({
    escalation: { statement: OWNER_STATEMENT.details },
    reports: [{ ...STATEMENT_INPUT, snapshot: { agreement: { terms: collaboration.terms } } }],
    allowedActions: ['dismiss', 'close_as_delivered'],
  });
});

test('getCollaboration gives each member only their own statement', async () => {
  const { owner, collaborator, path } = await createEscalation();

  const ownerView = await server.as(owner).post(`${path}/statement`, OWNER_STATEMENT);
  const collaboratorView = await server.as(collaborator).get(path);

  expect(JSON.stringify(ownerView.body)).not.toContain(STATEMENT_INPUT.details);
  expect(JSON.stringify(collaboratorView.body)).not.toContain(OWNER_STATEMENT.details);
});

test('giveStatement returns 409 for a second, different text', async () => {
  const { owner, path } = await createEscalation();
  await server.as(owner).post(`${path}/statement`, OWNER_STATEMENT);

  const response = await server.as(owner).post(`${path}/statement`, { details: 'Five are.' });

  expect(response.status).toBe(409);
});

test.each(['dismiss', 'close_as_delivered'])(
  '%s waits 7 days for a silent owner',
  async (action) => {
    const { decide } = await createEscalation();

    server.clock.advance(7 * DAY_MS - 1);
    expect((await decide(action)).status).toBe(409);
    server.clock.advance(1);
    expect((await decide(action)).status).toBe(200);
  },
);

test('close_as_delivered cancels an active collaboration and closes its task', async () => {
  const { owner, task, path, decide } = await createEscalation();
  server.clock.advance(7 * DAY_MS);

  await decide('close_as_delivered');

  expect((await server.as(owner).get(path)).body).toMatchObject({
    status: 'cancelled',
    deliveredAt: server.clock.now().toISOString(),
    cancellation: null,
    escalation: { status: 'delivered' },
    allowedActions: [],
  });
  expect((await server.as(owner).get(`/tasks/${task.id}`)).body.status).toBe('closed');
  expect(await countNotificationEvents(server.context, owner, 'collaboration_delivered')).toBe(1);
});

test('close_as_delivered leaves the task that a cancellation reopened', async () => {
  const { owner, task, path, decide } = await createEscalation();
  await server.as(owner).post(`${path}/cancel`, {});
  server.clock.advance(7 * DAY_MS);

  await decide('close_as_delivered');

  expect((await server.as(owner).get(path)).body.deliveredAt).not.toBeNull();
  expect((await server.as(owner).get(`/tasks/${task.id}`)).body.status).toBe('open');
});

test('close_as_delivered credits only the collaborator, and not as completed', async () => {
  const { owner, collaborator, decide } = await createEscalation();
  server.clock.advance(7 * DAY_MS);

  await decide('close_as_delivered');

  const api = server.as(owner);
  expect((await api.get(`/users/${collaborator.id}/collaborations`)).body.items).toMatchObject([
    { role: 'collaborator', deliveredAt: server.clock.now().toISOString() },
  ]);
  expect((await api.get(`/users/${collaborator.id}`)).body.completedCount).toBe(0);
  expect((await api.get(`/users/${owner.id}/collaborations`)).body.items).toEqual([]);
});

test('dismiss leaves the collaboration active, without a second escalation', async () => {
  const { collaborator, path, decide } = await createEscalation();
  server.clock.advance(7 * DAY_MS);

  await decide('dismiss');

  const { body } = await server.as(collaborator).get(path);
  expect(body).toMatchObject({ status: 'active', escalation: { status: 'dismissed' } });
  expect(body.allowedActions).not.toContain('escalate');
});

test.each([
  ['the owner confirms', ({ owner, path }) => server.as(owner).post(`${path}/confirm`)],
  [
    'the collaborator withdraws',
    ({ collaborator, path }) => server.as(collaborator).delete(`${path}/confirm`),
  ],
  ['the collaborator leaves', ({ collaborator }) => server.as(collaborator).delete('/me')],
  [
    'both amend the agreement',
    async ({ owner, collaborator, path }) => {
      const { body } = await server.as(owner).post(`${path}/amendments`, AMENDMENT_INPUT);
      await server.as(collaborator).post(`/amendments/${body.id}/accept`);
    },
  ],
])('the case resolves without a decision when %s', async (_name, settle) => {
  const fixture = await createEscalation();

  await settle(fixture);

  expect(await fixture.getCase()).toMatchObject({ status: 'resolved', allowedActions: [] });
});

test('eraseExpiredSnapshots erases the owner’s statement', async () => {
  const { owner, path, decide, report } = await createEscalation();
  await server.as(owner).post(`${path}/statement`, OWNER_STATEMENT);
  await decide('dismiss');
  server.clock.advance(90 * DAY_MS);

  await eraseExpiredSnapshots(server.context);

  expect(await server.context.db.select().from(reports)).toMatchObject([
    { id: report.id, statement: null },
  ]);
});

test('close_as_delivered sets isDelivered on the proposal, the task and the conversation', async () => {
  const { collaborator, collaboration, decide } = await createEscalation();
  server.clock.advance(7 * DAY_MS);

  await decide('close_as_delivered');

  const client = server.as(collaborator);
  const proposal = await client.get(`/proposals/${collaboration.proposalId}`);
  const task = await client.get(`/tasks/${collaboration.taskId}`);
  const conversation = await client.get(`/conversations/${collaboration.conversationId}`);
  for (const resource of [proposal.body, task.body.viewerProposal, conversation.body]) {
    expect(resource).toMatchObject({ collaborationStatus: 'cancelled', isDelivered: true });
  }
});
