import { expect, test } from 'vitest';
import { createCollaboration, createTask, createUser } from '../../../test/factories.ts';
import {
  createModerator,
  createOpenCase,
  createSpamReport,
  createTarget,
} from '../../../test/moderationFactories.ts';
import { createTestOffering } from '../../../test/offeringFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { reports } from '../../db/schema/index.ts';
import { setModeratorRole } from './moderatorRole.ts';

const server = setUpTestServer();

function postAction(moderator, { targetType, targetId }, overrides = {}, headers = {}) {
  const body = { targetType, targetId, action: 'hide', reason: 'Abusive.', ...overrides };
  return server.as(moderator).post('/moderation/actions', body, headers);
}

async function setUp(targetType) {
  const moderator = await createModerator(server.context);
  return { moderator, target: await createTarget(server.context, targetType) };
}

test.each(['task', 'user', 'review', 'review_reply', 'answer'])(
  'actDirectly hides a %s and logs the reason',
  async (targetType) => {
    const { moderator, target } = await setUp(targetType);

    const { body } = await postAction(moderator, target);

    expect(body).toMatchObject({ status: 'resolved', hiddenReason: 'Abusive.' });
    expect((await server.as(moderator).get('/moderation/audit-log')).body.items).toMatchObject([
      { action: 'hide', targetType, reason: 'Abusive.', author: { id: target.author.id } },
    ]);
  },
);

test('actDirectly hides an offering', async () => {
  const moderator = await createModerator(server.context);
  const targetId = await createTestOffering(server.context, await createUser(server.context));

  const { body } = await postAction(moderator, { targetType: 'offering', targetId });

  expect(body.hiddenReason).toBe('Abusive.');
});

test('actDirectly suspends the author', async () => {
  const { moderator, target } = await setUp('task');

  await postAction(moderator, target, { action: 'suspend' });

  expect((await server.as(target.author).get('/me')).body.suspension.reason).toBe('Abusive.');
});

test('actDirectly leaves a case that restores the target', async () => {
  const { moderator, target } = await setUp('task');
  const { body } = await postAction(moderator, target);

  await server
    .as(moderator)
    .post(`/moderation/reports/${body.id}/reverse`, { action: 'restore', reason: 'A mistake.' });

  expect((await server.as(target.reader).get(`/tasks/${target.targetId}`)).status).toBe(200);
});

test('actDirectly resolves the moderator’s own open report without notifying them', async () => {
  const { moderator, target } = await setUp('task');
  await createSpamReport(server.context, moderator, target);

  const { body } = await postAction(moderator, target);

  expect(body.reports).toMatchObject([{ reason: 'spam', status: 'resolved' }]);
  expect((await server.as(moderator).get('/notifications')).body.items).toEqual([]);
});

test('actDirectly acts once when the request is repeated with its key', async () => {
  const { moderator, target } = await setUp('task');
  const headers = { 'idempotency-key': crypto.randomUUID() };
  await postAction(moderator, target, {}, headers);

  expect((await postAction(moderator, target, {}, headers)).body.history).toHaveLength(1);
});

test.each(['message', 'proposal', 'review', 'question', 'answer', 'amendment', 'review_reply'])(
  'actDirectly returns 403 and stores nothing for the other party to a %s',
  async (targetType) => {
    const target = await createTarget(server.context, targetType);
    await setModeratorRole(server.context, target.reader.email, true);

    expect((await postAction(target.reader, target)).status).toBe(403);
    expect(await server.context.db.$count(reports)).toBe(0);
  },
);

test('actDirectly returns 403 for a task on which the moderator collaborates', async () => {
  const moderator = await createModerator(server.context);
  const task = await createTask(server.context, await createUser(server.context));
  await createCollaboration(server.context, task, moderator);

  const response = await postAction(moderator, { targetType: 'task', targetId: task.id });

  expect(response.status).toBe(403);
});

test.each(['message', 'proposal'])(
  'actDirectly returns 404 for a %s that the moderator cannot read',
  async (targetType) => {
    const { moderator, target } = await setUp(targetType);

    expect((await postAction(moderator, target)).status).toBe(404);
  },
);

test('listModerationCases lists a case that the moderator only reported', async () => {
  const { moderator, target } = await setUp('task');
  await createSpamReport(server.context, moderator, target);

  const { body } = await server.as(moderator).get('/moderation/reports');

  expect(body).toMatchObject({ items: [{ targetId: target.targetId }], withheldCount: 0 });
});

test('listModerationCases counts a case that needs another moderator', async () => {
  const moderator = await createModerator(server.context);
  const { id: targetId } = await createTask(server.context, moderator);
  const reporter = await createUser(server.context);
  await createSpamReport(server.context, reporter, { targetType: 'task', targetId });

  const { body } = await server.as(moderator).get('/moderation/reports');

  expect(body).toMatchObject({ items: [], withheldCount: 1 });
});

test.each([
  [true, 'Abusive.'],
  [false, null],
])(
  'resolveReport with a suspension and hideContent %s leaves hiddenReason %s',
  async (hideContent, hiddenReason) => {
    const { moderator, resolvePath } = await createOpenCase(server.context, 'review');

    const { body } = await server
      .as(moderator)
      .post(resolvePath, { action: 'suspend', reason: 'Abusive.', hideContent });

    expect(body).toMatchObject({ hiddenReason, suspensionReason: 'Abusive.' });
  },
);
