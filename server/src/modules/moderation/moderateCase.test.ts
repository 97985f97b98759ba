import { expect, test } from 'vitest';
import { countNotificationEvents } from '../../../test/collaborationFixtures.ts';
import { createUser } from '../../../test/factories.ts';
import {
  createModerator,
  createOpenCase,
  createSpamReport,
} from '../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { moderationActions, tasks } from '../../db/schema/index.ts';
import { setModeratorRole } from './moderatorRole.ts';

const server = setUpTestServer();

const reason = 'Advertising is not allowed.';

test.each([
  ['dismiss', 'report_dismissed'],
  ['hide', 'report_actioned'],
  ['suspend', 'report_actioned'],
] as const)(
  'resolveReport with "%s" sends %s to every reporter of the target',
  async (action, outcome) => {
    const fixture = await createOpenCase(server.context, 'task');
    const secondReporter = await createUser(server.context);
    await createSpamReport(server.context, secondReporter, fixture);

    const response = await server
      .as(fixture.moderator)
      .post(fixture.resolvePath, { action, reason });

    expect(response.body.reports).toMatchObject([{ status: 'resolved' }, { status: 'resolved' }]);
    expect(await countNotificationEvents(server.context, fixture.reader, outcome)).toBe(1);
    expect(await countNotificationEvents(server.context, secondReporter, outcome)).toBe(1);
  },
);

test('resolveReport leaves another moderator only the notifications of open cases unread', async () => {
  const otherModerator = await createModerator(server.context);
  const { moderator, resolvePath } = await createOpenCase(server.context, 'task');
  const openCase = await createOpenCase(server.context, 'user');

  await server.as(moderator).post(resolvePath, { action: 'dismiss', reason });

  const { items } = (await server.as(otherModerator).get('/notifications')).body;
  expect(items.filter((item) => !item.read)).toMatchObject([{ refId: openCase.reportId }]);
});

test('resolveReport with "dismiss" leaves the target visible', async () => {
  const { moderator, reader, resolvePath, taskId } = await createOpenCase(server.context, 'task');

  await server.as(moderator).post(resolvePath, { action: 'dismiss', reason });

  expect((await server.as(reader).get(`/tasks/${taskId}`)).status).toBe(200);
});

test('resolveReport returns 422 when the reason is blank', async () => {
  const { moderator, resolvePath } = await createOpenCase(server.context, 'task');

  expect(
    (await server.as(moderator).post(resolvePath, { action: 'hide', reason: ' ' })).status,
  ).toBe(422);
});

test.each(['author', 'reader'] as const)(
  'resolveReport returns 403 when the moderator is the case’s %s',
  async (role) => {
    const fixture = await createOpenCase(server.context, 'message');
    await setModeratorRole(server.context, fixture[role].email, true);

    const response = await server
      .as(fixture[role])
      .post(fixture.resolvePath, { action: 'dismiss', reason });

    expect(response.status).toBe(403);
  },
);

test('resolveReport returns 200 when the moderator sent another report of the target', async () => {
  const fixture = await createOpenCase(server.context, 'task');
  await createSpamReport(server.context, fixture.moderator, fixture);

  const response = await server
    .as(fixture.moderator)
    .post(fixture.resolvePath, { action: 'hide', reason });

  expect(response.status).toBe(200);
});

test('resolveReport logs one action when it is repeated', async () => {
  const { moderator, resolvePath } = await createOpenCase(server.context, 'task');
  const first = await server.as(moderator).post(resolvePath, { action: 'hide', reason });

  const repeat = await server.as(moderator).post(resolvePath, { action: 'hide', reason });

  expect(repeat.body).toEqual(first.body);
  expect(await server.context.db.$count(moderationActions)).toBe(1);
});

test('resolveReport returns 409 to one of two moderators who dismiss at once', async () => {
  const { moderator, resolvePath } = await createOpenCase(server.context, 'task');
  const moderators = [moderator, await createModerator(server.context)];

  const responses = await Promise.all(
    moderators.map((user) => server.as(user).post(resolvePath, { action: 'dismiss', reason })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('resolveReport returns 409 for "hide" when the target is deleted', async () => {
  const { moderator, resolvePath } = await createOpenCase(server.context, 'task');
  await server.context.db.update(tasks).set({ deletedAt: server.clock.now() });

  expect((await server.as(moderator).post(resolvePath, { action: 'hide', reason })).status).toBe(
    409,
  );
});

test('resolveReport can suspend the author after hiding the target', async () => {
  const { moderator, resolvePath } = await createOpenCase(server.context, 'task');
  await server.as(moderator).post(resolvePath, { action: 'hide', reason });

  const response = await server.as(moderator).post(resolvePath, { action: 'suspend', reason });

  expect(response.body.allowedActions).toEqual(['restore', 'reinstate']);
});

test.each(['restore', 'reinstate'])(
  'reverseResolution returns 409 when there is nothing to %s',
  async (action) => {
    const { moderator, reversePath } = await createOpenCase(server.context, 'task');

    expect((await server.as(moderator).post(reversePath, { action, reason })).status).toBe(409);
  },
);
