import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { countNotificationEvents } from '../../../test/collaborationFixtures.ts';
import { getFutureDate } from '../../../test/factories.ts';
import { createOpenCase, type CaseFixture } from '../../../test/moderationFactories.ts';
import { connectSocket } from '../../../test/socketClient.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { tags } from '../../db/schema/index.ts';
import type { TargetType } from './schemas.ts';
import { reportInputSchema } from './schemas.ts';

const server = setUpTestServer();

const reason = 'Advertising is not allowed.';

async function hideContent({ moderator, resolvePath }: CaseFixture): Promise<void> {
  expect((await server.as(moderator).post(resolvePath, { action: 'hide', reason })).status).toBe(
    200,
  );
}

async function restoreContent({ moderator, reversePath }: CaseFixture): Promise<void> {
  const response = await server
    .as(moderator)
    .post(reversePath, { action: 'restore', reason: 'A mistake.' });
  expect(response.status).toBe(200);
}

/** Returns the values that `measure` has before hiding, while hidden and after restoring. */
async function measureAroundHiding<Value>(
  fixture: CaseFixture,
  measure: () => Promise<Value>,
): Promise<Value[]> {
  const before = await measure();
  await hideContent(fixture);
  const whileHidden = await measure();
  await restoreContent(fixture);
  return [before, whileHidden, await measure()];
}

test.each<[TargetType, string, (fixture: CaseFixture) => string]>([
  ['task', 'the feed', () => '/feed'],
  ['task', 'search', () => '/search?scope=tasks&q=oxide'],
  ['task', 'its owner’s profile', ({ author }) => `/users/${author.id}/tasks`],
  ['task', 'its link', ({ targetId }) => `/tasks/${targetId}`],
  ['user', 'search', () => '/search?scope=researchers&q=Ben'],
  ['user', 'their link', ({ targetId }) => `/users/${targetId}`],
  ['proposal', 'the owner’s list', ({ taskId }) => `/tasks/${taskId}/proposals`],
  ['review', 'its subject’s profile', ({ reader }) => `/users/${reader.id}/reviews`],
  ['question', 'the task', ({ taskId }) => `/tasks/${taskId}/questions`],
])(
  'hideTarget removes a %s from %s until it is restored',
  async (targetType, _description, getPath) => {
    const fixture = await createOpenCase(server.context, targetType);

    const presence = await measureAroundHiding(fixture, async () => {
      const response = await server.as(fixture.reader).get(getPath(fixture));
      return JSON.stringify(response.body).includes(fixture.targetId);
    });

    expect(presence).toEqual([true, false, true]);
  },
);

test('hideTarget replaces a message with a placeholder', async () => {
  const fixture = await createOpenCase(server.context, 'message');

  await hideContent(fixture);

  const response = await server
    .as(fixture.reader)
    .get(`/conversations/${fixture.conversationId}/messages`);
  expect(response.body.items).toMatchObject([{ status: 'hidden', body: '', hiddenReason: null }]);
});

test('hideTarget makes the open chat of a hidden message refetch', async () => {
  const fixture = await createOpenCase(server.context, 'message');
  const socket = await connectSocket(server.url, fixture.reader);

  await hideContent(fixture);

  const [frame] = await socket.waitForFrames('resource.changed');
  expect(frame).toMatchObject({ resource: 'conversation', id: fixture.conversationId });
});

test('hideTarget makes a task refuse proposals and taps', async () => {
  const fixture = await createOpenCase(server.context, 'task');
  const client = server.as(fixture.reader);

  await hideContent(fixture);

  const proposal = {
    approach: 'x'.repeat(50),
    terms: '',
    estimatedDate: getFutureDate(server.context, 9),
  };
  expect((await client.post(`/tasks/${fixture.taskId}/proposals`, proposal)).status).toBe(404);
  expect((await client.post(`/tasks/${fixture.taskId}/similar`, { active: true })).status).toBe(
    404,
  );
});

test('hideTarget takes a review out of the average until it is restored', async () => {
  const fixture = await createOpenCase(server.context, 'review');

  const profiles = await measureAroundHiding(
    fixture,
    async () => (await server.as(fixture.reader).get('/me')).body,
  );

  expect(profiles).toMatchObject([
    { ratingAvg: 4, reviewCount: 1 },
    { ratingAvg: null, reviewCount: 0 },
    { ratingAvg: 4, reviewCount: 1 },
  ]);
});

test('hideTarget takes a proposal out of proposalCount until it is restored', async () => {
  const fixture = await createOpenCase(server.context, 'proposal');

  const counts = await measureAroundHiding(
    fixture,
    async () =>
      (await server.as(fixture.reader).get(`/tasks/${fixture.taskId}`)).body.proposalCount,
  );

  expect(counts).toEqual([1, 0, 1]);
});

test('hideTarget takes a user out of the tag counts until they are restored', async () => {
  const fixture = await createOpenCase(server.context, 'user');

  const counts = await measureAroundHiding(fixture, async () => {
    const [tag] = await server.context.db
      .select()
      .from(tags)
      .where(eq(tags.label, 'Materials chemistry'));
    return tag?.userCount;
  });

  expect(counts).toEqual([3, 2, 3]);
});

test.each(reportInputSchema.shape.targetType.options)(
  'hideTarget and restoreTarget notify the author of a %s',
  async (targetType) => {
    const fixture = await createOpenCase(server.context, targetType);

    await hideContent(fixture);
    await restoreContent(fixture);

    expect(await countNotificationEvents(server.context, fixture.author, 'content_hidden')).toBe(1);
    expect(await countNotificationEvents(server.context, fixture.author, 'content_restored')).toBe(
      1,
    );
  },
);

test.each(reportInputSchema.shape.targetType.options)(
  'hideTarget tells the author of a %s the reason',
  async (targetType) => {
    const fixture = await createOpenCase(server.context, targetType);

    await hideContent(fixture);

    const response = await server.as(fixture.author).get('/notifications');
    expect(JSON.stringify(response.body)).toContain(reason);
  },
);
