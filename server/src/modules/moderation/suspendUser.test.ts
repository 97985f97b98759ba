import { expect, test } from 'vitest';
import {
  countNotificationEvents,
  markUserDeleted,
  getUserRow,
} from '../../../test/collaborationFixtures.ts';
import { createCollaboration, createTask } from '../../../test/factories.ts';
import {
  createOpenCase,
  createSpamReport,
  type CaseFixture,
} from '../../../test/moderationFactories.ts';
import { connectSocket } from '../../../test/socketClient.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { CLOSE_CODES } from '../../realtime/frames.ts';

const server = setUpTestServer();

const reason = 'Repeated advertising.';

async function suspendAuthor({ moderator, resolvePath }: CaseFixture): Promise<void> {
  expect((await server.as(moderator).post(resolvePath, { action: 'suspend', reason })).status).toBe(
    200,
  );
}

test('suspendUser lets the user read the reason and refuses their other requests', async () => {
  const fixture = await createOpenCase(server.context, 'user');

  await suspendAuthor(fixture);

  expect((await server.as(fixture.author).get('/me')).body.suspension).toEqual({ reason });
  expect((await server.as(fixture.author).get('/feed')).body.code).toBe('account_suspended');
});

test('suspendUser closes the user’s sockets and refuses new ones', async () => {
  const fixture = await createOpenCase(server.context, 'user');
  const socket = await connectSocket(server.url, fixture.author);

  await suspendAuthor(fixture);

  expect(await socket.closed).toBe(CLOSE_CODES.sessionEnded);
  await expect(connectSocket(server.url, fixture.author)).rejects.toThrow('403');
});

test('suspendUser makes the other member’s open chat refetch', async () => {
  const fixture = await createOpenCase(server.context, 'user');
  const socket = await connectSocket(server.url, fixture.reader);

  await suspendAuthor(fixture);

  const [frame] = await socket.waitForFrames('resource.changed');
  expect(frame).toMatchObject({ resource: 'conversation', id: fixture.conversationId });
});

test('suspendUser unlists the user and their open tasks', async () => {
  const fixture = await createOpenCase(server.context, 'task');

  await suspendAuthor(fixture);

  expect((await server.as(fixture.reader).get('/feed')).body.items).toEqual([]);
  expect((await server.as(fixture.reader).get(`/users/${fixture.author.id}`)).status).toBe(404);
});

test('suspendUser unlists and uncounts the user’s pending proposals', async () => {
  const fixture = await createOpenCase(server.context, 'proposal');
  const owner = server.as(fixture.reader);

  await suspendAuthor(fixture);

  expect((await owner.get(`/tasks/${fixture.taskId}/proposals`)).body.items).toEqual([]);
  expect((await owner.get(`/tasks/${fixture.taskId}`)).body.proposalCount).toBe(0);
});

test('suspendUser tells the partner of an active collaboration', async () => {
  const fixture = await createOpenCase(server.context, 'user');
  await createCollaboration(
    server.context,
    await createTask(server.context, fixture.reader),
    fixture.author,
  );

  await suspendAuthor(fixture);

  expect(await countNotificationEvents(server.context, fixture.reader, 'partner_suspended')).toBe(
    1,
  );
});

test('suspendUser suspends an author who has deleted their account', async () => {
  const fixture = await createOpenCase(server.context, 'message');
  await markUserDeleted(server.context, fixture.author);

  await suspendAuthor(fixture);

  expect((await getUserRow(server.context, fixture.author)).suspensionReason).toBe(reason);
});

test('resolveReport keeps the first reason when a second case suspends the same user', async () => {
  const fixture = await createOpenCase(server.context, 'task');
  const reportId = await createSpamReport(server.context, fixture.reader, {
    targetType: 'user',
    targetId: fixture.author.id,
  });
  await suspendAuthor(fixture);

  const response = await server
    .as(fixture.moderator)
    .post(`/moderation/reports/${reportId}/resolve`, {
      action: 'suspend',
      reason: 'See the other case.',
    });

  expect(response.body).toMatchObject({ status: 'resolved', suspensionReason: reason });
});

test('reinstateUser gives back access and relists pending proposals', async () => {
  const fixture = await createOpenCase(server.context, 'proposal');
  await suspendAuthor(fixture);

  await server
    .as(fixture.moderator)
    .post(fixture.reversePath, { action: 'reinstate', reason: 'Appeal upheld.' });

  expect((await server.as(fixture.author).get('/feed')).status).toBe(200);
  expect((await server.as(fixture.reader).get(`/tasks/${fixture.taskId}`)).body.proposalCount).toBe(
    1,
  );
});
