import { expect, test } from 'vitest';
import {
  countNotificationEvents,
  createActiveCollaboration,
  createCompletedCollaboration,
  getUserRow,
  REVIEW_INPUT,
  type CollaborationFixture,
} from '../../../test/collaborationFixtures.ts';
import { runBehindLocks } from '../../../test/overlap.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { lockTask, lockUsers } from '../../db/locks.ts';
import { addMilliseconds, DAY_MS } from '../../utils/time.ts';
import { releaseDueReviews } from './reviews/releaseReviews.ts';

const server = setUpTestServer();

function runOverlapping<Result>(
  { owner, collaborator }: CollaborationFixture,
  operations: (() => Promise<Result>)[],
): Promise<Result[]> {
  const memberIds = [owner.id, collaborator.id];
  return runBehindLocks(server.context, (context) => lockUsers(context, memberIds), operations);
}

/** Runs the release job as a process whose clock has reached the deadline before the API's. */
function runReleaseJob(): Promise<void> {
  const deadline = addMilliseconds(server.clock.now(), 14 * DAY_MS);
  return releaseDueReviews({ ...server.context, clock: { now: () => deadline } });
}

test('confirm and confirm complete the collaboration once when they overlap', async () => {
  const fixture = await createActiveCollaboration(server.context);
  const { owner, collaborator, path } = fixture;

  const responses = await runOverlapping(fixture, [
    () => server.as(owner).post(`${path}/confirm`),
    () => server.as(collaborator).post(`${path}/confirm`),
  ]);

  expect(responses.map((response) => response.status)).toEqual([200, 200]);
  expect((await server.as(owner).get(path)).body.status).toBe('completed');
  expect((await getUserRow(server.context, owner)).completedCount).toBe(1);
});

test.each([
  { actions: ['confirm', 'cancel'], status: 'completed', taskStatus: 'completed' },
  { actions: ['cancel', 'confirm'], status: 'cancelled', taskStatus: 'open' },
])('$actions end as $status when they overlap', async ({ actions, status, taskStatus }) => {
  const fixture = await createActiveCollaboration(server.context);
  const { owner, collaborator, task, path } = fixture;
  await server.as(owner).post(`${path}/confirm`);

  const responses = await runOverlapping(
    fixture,
    actions.map(
      (action) => () =>
        server.as(action === 'cancel' ? owner : collaborator).post(`${path}/${action}`),
    ),
  );

  expect(responses.map((response) => response.status)).toEqual([200, 409]);
  expect((await server.as(owner).get(path)).body.status).toBe(status);
  expect((await lockTask(server.context, task.id)).status).toBe(taskStatus);
});

test.each([
  { first: 'withdraw', statuses: [200, 200], status: 'active', ownerConfirmedAt: null },
  {
    first: 'confirm',
    statuses: [200, 409],
    status: 'completed',
    ownerConfirmedAt: expect.any(String),
  },
])(
  'withdraw and confirm end as $status when $first gets the lock first',
  async ({ first, statuses, ...expectedState }) => {
    const fixture = await createActiveCollaboration(server.context);
    const { owner, collaborator, path } = fixture;
    await server.as(owner).post(`${path}/confirm`);
    const operations = [
      () => server.as(owner).delete(`${path}/confirm`),
      () => server.as(collaborator).post(`${path}/confirm`),
    ];

    const responses = await runOverlapping(
      fixture,
      first === 'withdraw' ? operations : operations.toReversed(),
    );

    expect(responses.map((response) => response.status)).toEqual(statuses);
    expect((await server.as(owner).get(path)).body).toMatchObject(expectedState);
  },
);

test('review and review release both when the two members overlap', async () => {
  const fixture = await createCompletedCollaboration(server.context);
  const { owner, collaborator, path } = fixture;

  await runOverlapping(fixture, [
    () => server.as(owner).post(`${path}/reviews`, REVIEW_INPUT),
    () => server.as(collaborator).post(`${path}/reviews`, REVIEW_INPUT),
  ]);

  for (const member of [owner, collaborator]) {
    expect((await server.as(member).get(path)).body.partnerReviewStatus).toBe('released');
    expect(await getUserRow(server.context, member)).toMatchObject({
      reviewCount: 1,
      ratingSum: 4,
    });
  }
});

test('review and review store one when the same member sends both', async () => {
  const fixture = await createCompletedCollaboration(server.context);
  const { owner, path } = fixture;

  const responses = await runOverlapping(fixture, [
    () => server.as(owner).post(`${path}/reviews`, REVIEW_INPUT),
    () => server.as(owner).post(`${path}/reviews`, REVIEW_INPUT),
  ]);

  expect(responses.map((response) => response.status)).toEqual([201, 409]);
});

test.each([
  { first: 'edit', statuses: [200, 201], rating: 1 },
  { first: 'release', statuses: [201, 409], rating: 4 },
])(
  'review edit and release publish rating $rating when $first gets the lock first',
  async ({ first, statuses, rating }) => {
    const fixture = await createCompletedCollaboration(server.context);
    const { owner, collaborator, path } = fixture;
    const { body: review } = await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT);
    const operations = [
      () => server.as(owner).patch(`/reviews/${review.id}`, { rating: 1 }),
      () => server.as(collaborator).post(`${path}/reviews`, REVIEW_INPUT),
    ];

    const responses = await runOverlapping(
      fixture,
      first === 'edit' ? operations : operations.toReversed(),
    );

    expect(responses.map((response) => response.status)).toEqual(statuses);
    expect((await server.as(collaborator).get(path)).body.partnerReview.rating).toBe(rating);
    expect((await getUserRow(server.context, collaborator)).ratingSum).toBe(rating);
  },
);

test.each([
  { first: 'review', results: [201, undefined], ownerReviewCount: 1 },
  { first: 'job', results: [undefined, 409], ownerReviewCount: 0 },
])(
  'review and job release the earlier review once when the $first gets the lock first',
  async ({ first, results, ownerReviewCount }) => {
    const fixture = await createCompletedCollaboration(server.context);
    const { owner, collaborator, path } = fixture;
    await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT);
    const operations = [
      async () => (await server.as(collaborator).post(`${path}/reviews`, REVIEW_INPUT)).status,
      runReleaseJob,
    ];

    const actualResults = await runOverlapping<unknown>(
      fixture,
      first === 'review' ? operations : operations.toReversed(),
    );

    expect(actualResults).toEqual(results);
    expect((await getUserRow(server.context, owner)).reviewCount).toBe(ownerReviewCount);
    expect((await getUserRow(server.context, collaborator)).reviewCount).toBe(1);
    expect(await countNotificationEvents(server.context, collaborator, 'review_released')).toBe(1);
  },
);

test('job and job notify the subject once when they overlap', async () => {
  const fixture = await createCompletedCollaboration(server.context);
  const { owner, collaborator, path } = fixture;
  await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT);

  await runOverlapping(fixture, [runReleaseJob, runReleaseJob]);

  expect(await countNotificationEvents(server.context, collaborator, 'review_released')).toBe(1);
});
