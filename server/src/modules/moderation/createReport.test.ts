import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import type { ApiResponse } from '../../../test/apiClient.ts';
import { countNotificationEvents } from '../../../test/collaborationFixtures.ts';
import { createConversationPair, createMessage } from '../../../test/conversationFactories.ts';
import { createBlock, createTask, createUser, type TestUser } from '../../../test/factories.ts';
import {
  createModerator,
  createOpenCase,
  createReviewTarget,
  createSpamReport,
  createTarget,
} from '../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { reports, tasks } from '../../db/schema/index.ts';
import { getCase } from './readCases.ts';
import type { Target } from './schemas.ts';
import { reportInputSchema } from './schemas.ts';

const server = setUpTestServer();

function sendReport(
  reporter: TestUser,
  { targetType, targetId }: Target,
  overrides?: object,
): Promise<ApiResponse> {
  return server
    .as(reporter)
    .post('/reports', { targetType, targetId, reason: 'spam', ...overrides });
}

test.each(reportInputSchema.shape.targetType.options)(
  'createReport opens a report of a visible %s',
  async (targetType) => {
    const target = await createTarget(server.context, targetType);

    const response = await sendReport(target.reader, target);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: 'open',
      blockableUser: { id: target.author.id, displayName: target.author.displayName },
    });
  },
);

test.each(reportInputSchema.shape.targetType.options)(
  'createReport returns 403 for the reporter’s own %s',
  async (targetType) => {
    const target = await createTarget(server.context, targetType);

    expect((await sendReport(target.author, target)).status).toBe(403);
  },
);

test.each(['message', 'proposal', 'question'] as const)(
  'createReport returns 404 when an unrelated user reports a private %s',
  async (targetType) => {
    const target = await createTarget(server.context, targetType);

    expect((await sendReport(await createUser(server.context), target)).status).toBe(404);
  },
);

test('createReport returns 404 when the subject reports an unreleased review', async () => {
  const target = await createReviewTarget(server.context, { releasedAt: null });

  expect((await sendReport(target.reader, target)).status).toBe(404);
});

test.each(['message', 'user'] as const)(
  'createReport accepts a %s whose author has blocked the reporter',
  async (targetType) => {
    const target = await createTarget(server.context, targetType);
    await createBlock(server.context, target.author, target.reader);

    expect((await sendReport(target.reader, target)).status).toBe(201);
  },
);

test('createReport offers no block when the reporter has already blocked the author', async () => {
  const target = await createTarget(server.context, 'message');
  await createBlock(server.context, target.reader, target.author);

  expect((await sendReport(target.reader, target)).body.blockableUser).toBeNull();
});

test('createReport accepts a review whose author is deleted', async () => {
  const target = await createReviewTarget(server.context, { authorId: null });

  expect((await sendReport(target.reader, target)).body).toMatchObject({
    status: 'open',
    blockableUser: null,
  });
});

test('createReport stores one report when the same one is sent twice at once', async () => {
  const target = await createTarget(server.context, 'task');

  const responses = await Promise.all([
    sendReport(target.reader, target),
    sendReport(target.reader, target),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(await server.context.db.$count(reports)).toBe(1);
});

test('createReport accepts a new report when the earlier one is resolved', async () => {
  const fixture = await createOpenCase(server.context, 'task');
  await server
    .as(fixture.moderator)
    .post(fixture.resolvePath, { action: 'dismiss', reason: 'Not spam.' });

  expect((await sendReport(fixture.reader, fixture)).status).toBe(201);
});

test.each([{ reason: 'boring' }, { details: 'x'.repeat(1001) }, { targetId: '7' }])(
  'createReport returns 422 for invalid input %#',
  async (overrides) => {
    const target = await createTarget(server.context, 'task');

    expect((await sendReport(target.reader, target, overrides)).status).toBe(422);
  },
);

test('createReport returns 429 for the 51st report of a day', async () => {
  const target = await createTarget(server.context, 'task');
  for (let index = 0; index < 50; index += 1) {
    const task = await createTask(server.context, target.author);
    await createSpamReport(server.context, target.reader, {
      targetType: 'task',
      targetId: task.id,
    });
  }

  expect((await sendReport(target.reader, target)).status).toBe(429);
});

test('createReport keeps the reported text when the author edits it afterwards', async () => {
  const fixture = await createOpenCase(server.context, 'task');
  await server.context.db
    .update(tasks)
    .set({ title: 'A harmless title' })
    .where(eq(tasks.id, fixture.targetId));

  const response = await server.as(fixture.moderator).get(fixture.casePath);

  expect(response.body.reports[0].snapshot.headline).toBe('Phase analysis of eight oxide powders');
});

test('createReport captures a message with the five before it and no others', async () => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  for (const body of ['1', '2', '3', '4', '5', '6']) {
    await createMessage(server.context, conversationId, ada, body);
  }
  const { id: targetId } = await createMessage(server.context, conversationId, ben, '7');
  await createMessage(server.context, conversationId, ada, '8');
  const target = { targetType: 'message', targetId } as const;

  await sendReport(ada, target);

  const moderationCase = await getCase(
    server.context,
    (await createModerator(server.context)).id,
    target,
  );
  expect(moderationCase.reports[0]?.snapshot?.messages).toMatchObject([
    ...['2', '3', '4', '5', '6'].map((body) => ({ body, isByReporter: true, isReported: false })),
    { body: '7', isByReporter: false, isReported: true },
  ]);
});

test('createReport notifies the moderators except the reported one', async () => {
  const [reportedModerator, otherModerator] = [
    await createModerator(server.context),
    await createModerator(server.context),
  ];

  await sendReport(await createUser(server.context), {
    targetType: 'user',
    targetId: reportedModerator.id,
  });

  expect(await countNotificationEvents(server.context, otherModerator, 'report_received')).toBe(1);
  expect(await countNotificationEvents(server.context, reportedModerator, 'report_received')).toBe(
    0,
  );
});
