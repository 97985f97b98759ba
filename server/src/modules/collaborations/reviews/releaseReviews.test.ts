import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import {
  countNotificationEvents,
  createCompletedCollaboration,
  getUserRow,
  markUserDeleted,
  REVIEW_INPUT,
} from '../../../../test/collaborationFixtures.ts';
import { createCollaboration, createTask, createUser } from '../../../../test/factories.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';
import { reviews } from '../../../db/schema/index.ts';
import { runDailyJobs } from '../../../jobs/scheduledJobs.ts';
import { DAY_MS } from '../../../utils/time.ts';
import { recomputeUserRating } from './recomputeUserRating.ts';
import { releaseDueReviews } from './releaseReviews.ts';

const server = setUpTestServer();

test.each([
  { elapsedMs: 14 * DAY_MS - 1, status: 'submitted' },
  { elapsedMs: 14 * DAY_MS, status: 'released' },
  { elapsedMs: 60 * DAY_MS, status: 'released' },
])(
  'runDailyJobs leaves a single review $status at $elapsedMs ms after completion',
  async ({ elapsedMs, status }) => {
    server.clock.freeze();
    const { owner, collaborator, path } = await createCompletedCollaboration(server.context);
    await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT);
    server.clock.advance(elapsedMs);

    await runDailyJobs(server.context);

    expect((await server.as(collaborator).get(path)).body.partnerReviewStatus).toBe(status);
  },
);

test('releaseDueReviews counts and notifies once when it runs twice', async () => {
  const { owner, collaborator, path } = await createCompletedCollaboration(server.context);
  await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT);
  server.clock.advance(14 * DAY_MS);

  await releaseDueReviews(server.context);
  await releaseDueReviews(server.context);

  expect((await getUserRow(server.context, collaborator)).reviewCount).toBe(1);
  expect(await countNotificationEvents(server.context, collaborator, 'review_released')).toBe(1);
});

test('releaseDueReviews credits "Former researcher" when the author is deleted', async () => {
  const { owner, collaborator, path } = await createCompletedCollaboration(server.context);
  await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT);
  await markUserDeleted(server.context, owner);
  server.clock.advance(14 * DAY_MS);

  await releaseDueReviews(server.context);

  const response = await server.as(collaborator).get(`/users/${collaborator.id}/reviews`);
  expect(response.body.items).toMatchObject([
    { authorId: null, author: { id: null, displayName: 'Former researcher' } },
  ]);
});

test('listUserReviews pages the released reviews newest first, without the unreleased one', async () => {
  const subject = await createUser(server.context);
  const author = await createUser(server.context);
  for (const rating of [5, 2, 1]) {
    server.clock.advance(14 * DAY_MS);
    await releaseDueReviews(server.context);
    const task = await createTask(server.context, author);
    const { id } = await createCollaboration(server.context, task, subject, {
      status: 'completed',
      completedAt: server.clock.now(),
    });
    await server.as(author).post(`/collaborations/${id}/reviews`, { ...REVIEW_INPUT, rating });
  }
  const path = `/users/${subject.id}/reviews?limit=1`;

  const firstPage = (await server.as(author).get(path)).body;
  const secondPage = (await server.as(author).get(`${path}&cursor=${firstPage.nextCursor}`)).body;

  expect(firstPage.items).toMatchObject([{ rating: 2 }]);
  expect(secondPage).toMatchObject({ items: [{ rating: 5 }], nextCursor: null });
  expect((await server.as(subject).get('/me')).body).toMatchObject({ ratingAvg: 3.5 });
});

test('recomputeUserRating drops a hidden review, which only its author still reads', async () => {
  const { owner, collaborator, path } = await createCompletedCollaboration(server.context);
  await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT);
  await server.as(collaborator).post(`${path}/reviews`, REVIEW_INPUT);
  await server.context.db
    .update(reviews)
    .set({ hiddenAt: server.clock.now(), hiddenReason: 'Names a patient' })
    .where(eq(reviews.authorId, owner.id));

  await recomputeUserRating(server.context, collaborator.id);

  expect((await server.as(owner).get(path)).body).toMatchObject({
    viewerReview: { hiddenReason: 'Names a patient' },
    partner: { ratingAvg: null, reviewCount: 0 },
  });
  expect((await server.as(collaborator).get(path)).body).toMatchObject({
    partnerReview: null,
    partnerReviewStatus: 'removed',
  });
  expect((await server.as(owner).get(`/users/${collaborator.id}/reviews`)).body.items).toEqual([]);
});
