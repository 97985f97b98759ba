import { expect, test } from 'vitest';
import {
  countNotificationEvents,
  createCompletedCollaboration,
  REVIEW_INPUT,
} from '../../../../test/collaborationFixtures.ts';
import { createBlock, createUser } from '../../../../test/factories.ts';
import { createOpenCase, createReviewTarget } from '../../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';
import { DAY_MS } from '../../../utils/time.ts';

const server = setUpTestServer();

const REPLY = { body: 'The samples arrived two weeks late.' };

async function createReleasedReview() {
  const { targetId, author, reader } = await createReviewTarget(server.context);
  return { author, subject: reader, replyPath: `/reviews/${targetId}/reply` };
}

async function getProfileReview(viewer, subject) {
  return (await server.as(viewer).get(`/users/${subject.id}/reviews`)).body.items[0];
}

test('replyToReview shows the reply under the unchanged review', async () => {
  server.clock.freeze('2030-06-01T12:00:00.000Z');
  const { subject, replyPath } = await createReleasedReview();

  await server.as(subject).post(replyPath, REPLY);

  expect(await getProfileReview(await createUser(server.context), subject)).toMatchObject({
    ...REVIEW_INPUT,
    reply: { ...REPLY, createdAt: '2030-06-01T12:00:00.000Z' },
  });
});

test('replyToReview returns 409 for a second reply', async () => {
  const { subject, replyPath } = await createReleasedReview();
  await server.as(subject).post(replyPath, REPLY);

  expect((await server.as(subject).post(replyPath, { body: 'Also this.' })).status).toBe(409);
});

test.each([
  [28 * DAY_MS - 1, 201],
  [28 * DAY_MS, 409],
])('replyToReview %i ms after the release returns %i', async (elapsedMs, status) => {
  server.clock.freeze();
  const { subject, replyPath } = await createReleasedReview();

  server.clock.advance(elapsedMs);

  expect((await server.as(subject).post(replyPath, REPLY)).status).toBe(status);
});

test('replyToReview returns 404 before the release', async () => {
  const { targetId, reader } = await createReviewTarget(server.context, { releasedAt: null });

  expect((await server.as(reader).post(`/reviews/${targetId}/reply`, REPLY)).status).toBe(404);
});

test('replyToReview notifies an author who has blocked the subject', async () => {
  const { author, subject, replyPath } = await createReleasedReview();
  await createBlock(server.context, author, subject);

  await server.as(subject).post(replyPath, REPLY);

  expect(await countNotificationEvents(server.context, author, 'review_replied')).toBe(1);
});

test('a hidden reply is shown only to its author, who cannot reply again', async () => {
  const { author, reader, moderator, resolvePath } = await createOpenCase(
    server.context,
    'review_reply',
  );

  await server.as(moderator).post(resolvePath, { action: 'hide', reason: 'Abuse.' });

  expect(await getProfileReview(reader, author)).toMatchObject({
    reply: null,
    replyHiddenReason: null,
  });
  expect(await getProfileReview(author, author)).toMatchObject({
    reply: REPLY,
    replyHiddenReason: 'Abuse.',
    allowedActions: [],
  });
});

test.each([
  ['2030-06-01T02:00:00Z', '2030-06-15T03:00:00.000Z'],
  ['2030-06-01T12:00:00Z', '2030-06-16T03:00:00.000Z'],
])(
  'a collaboration completed at %s releases a lone review at %s',
  async (completedAt, expected) => {
    server.clock.freeze(completedAt);
    const { owner, path } = await createCompletedCollaboration(server.context);

    expect((await server.as(owner).get(path)).body.reviewReleaseAt).toBe(expected);
  },
);
