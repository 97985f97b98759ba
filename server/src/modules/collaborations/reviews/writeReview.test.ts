import { expect, test } from 'vitest';
import {
  createActiveCollaboration,
  createCompletedCollaboration,
  markUserDeleted,
  REVIEW_INPUT,
} from '../../../../test/collaborationFixtures.ts';
import { createBlock, createUser } from '../../../../test/factories.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';
import { DAY_MS } from '../../../utils/time.ts';
import { updateUser } from '../../users/updateUser.ts';

const server = setUpTestServer();

test('submitReview shows the subject only that a review exists when it is the first', async () => {
  const { owner, collaborator, path } = await createCompletedCollaboration(server.context);

  const response = await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT);

  expect(response.body).toMatchObject({ ...REVIEW_INPUT, releasedAt: null });
  expect((await server.as(collaborator).get(path)).body).toMatchObject({
    partnerReview: null,
    partnerReviewStatus: 'submitted',
  });
  expect((await server.as(owner).get(path)).body).toMatchObject({
    viewerReview: REVIEW_INPUT,
    partner: { ratingAvg: null, reviewCount: 0 },
    allowedActions: ['edit_review'],
  });
});

test('submitReview releases both at one instant when it is the second', async () => {
  const { owner, collaborator, path } = await createCompletedCollaboration(server.context);
  await server.as(owner).post(`${path}/reviews`, { ...REVIEW_INPUT, rating: 2 });

  const { body: review } = await server.as(collaborator).post(`${path}/reviews`, REVIEW_INPUT);

  expect(review.releasedAt).toEqual(expect.any(String));
  expect((await server.as(collaborator).get(path)).body).toMatchObject({
    partnerReview: { rating: 2, releasedAt: review.releasedAt, author: { id: owner.id } },
    partner: { ratingAvg: 4, reviewCount: 1 },
    allowedActions: [],
  });
});

test.each([
  { elapsedMs: 14 * DAY_MS - 1, status: 201 },
  { elapsedMs: 14 * DAY_MS, status: 409 },
])(
  'submitReview returns $status at $elapsedMs ms after completion when the job has not run',
  async ({ elapsedMs, status }) => {
    server.clock.freeze();
    const { owner, path } = await createCompletedCollaboration(server.context);
    server.clock.advance(elapsedMs);

    expect((await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT)).status).toBe(status);
  },
);

test('submitReview returns 409 when the collaboration is active', async () => {
  const { owner, path } = await createActiveCollaboration(server.context);

  expect((await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT)).status).toBe(409);
});

test('submitReview returns the same review when the Idempotency-Key is repeated', async () => {
  const { owner, path } = await createCompletedCollaboration(server.context);
  const request = [`${path}/reviews`, REVIEW_INPUT, { 'idempotency-key': 'k' }] as const;
  const first = await server.as(owner).post(...request);

  const repeat = await server.as(owner).post(...request);

  expect(repeat.body).toEqual(first.body);
});

test('submitReview returns 404 when the viewer is not a member', async () => {
  const { path } = await createCompletedCollaboration(server.context);
  const unrelatedUser = await createUser(server.context);

  expect((await server.as(unrelatedUser).post(`${path}/reviews`, REVIEW_INPUT)).status).toBe(404);
});

test.each([
  { name: 'rating 0', input: { rating: 0 }, status: 422 },
  { name: 'rating 6', input: { rating: 6 }, status: 422 },
  { name: 'rating 3.5', input: { rating: 3.5 }, status: 422 },
  { name: '19 characters and spaces', input: { comment: ` ${'x'.repeat(19)} ` }, status: 422 },
  { name: '1,001 characters', input: { comment: 'x'.repeat(1001) }, status: 422 },
  { name: '1,000 astral characters', input: { comment: '🔬'.repeat(1000) }, status: 201 },
])('submitReview returns $status for $name', async ({ input, status }) => {
  const { owner, path } = await createCompletedCollaboration(server.context);

  const response = await server.as(owner).post(`${path}/reviews`, { ...REVIEW_INPUT, ...input });

  expect(response.status).toBe(status);
});

test('submitReview releases both reviews when one member has blocked the other', async () => {
  const { owner, collaborator, path } = await createCompletedCollaboration(server.context);
  await createBlock(server.context, owner, collaborator);

  await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT);
  await server.as(collaborator).post(`${path}/reviews`, REVIEW_INPUT);

  expect((await server.as(owner).get(`/users/${owner.id}/reviews`)).body.items).toMatchObject([
    { author: { id: collaborator.id } },
  ]);
});

test('submitReview succeeds when the partner is suspended', async () => {
  const { owner, collaborator, path } = await createCompletedCollaboration(server.context);
  await updateUser(server.context, collaborator, { suspendedAt: server.clock.now() });

  expect((await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT)).status).toBe(201);
});

test('submitReview returns 409 when the partner is deleted', async () => {
  const { owner, collaborator, path } = await createCompletedCollaboration(server.context);
  await markUserDeleted(server.context, collaborator);

  expect((await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT)).status).toBe(409);
});

test('updateReview changes the review when it is unreleased', async () => {
  const { owner, path } = await createCompletedCollaboration(server.context);
  const { body: review } = await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT);

  const response = await server.as(owner).patch(`/reviews/${review.id}`, { rating: 5 });

  expect(response.body).toEqual({ ...review, rating: 5 });
});

test('updateReview returns 409 when the review window has ended', async () => {
  const { owner, path } = await createCompletedCollaboration(server.context);
  const { body: review } = await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT);
  server.clock.advance(14 * DAY_MS);

  expect((await server.as(owner).patch(`/reviews/${review.id}`, { rating: 5 })).status).toBe(409);
});

test('updateReview returns 200 when an applied edit is repeated after release', async () => {
  const { owner, collaborator, path } = await createCompletedCollaboration(server.context);
  const { body: review } = await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT);
  await server.as(owner).patch(`/reviews/${review.id}`, { rating: 5 });
  await server.as(collaborator).post(`${path}/reviews`, REVIEW_INPUT);

  expect((await server.as(owner).patch(`/reviews/${review.id}`, { rating: 5 })).status).toBe(200);
});

test('updateReview returns 403 when the subject edits a released review', async () => {
  const { owner, collaborator, path } = await createCompletedCollaboration(server.context);
  await server.as(collaborator).post(`${path}/reviews`, REVIEW_INPUT);
  const { body: review } = await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT);

  const response = await server.as(collaborator).patch(`/reviews/${review.id}`, { rating: 5 });

  expect(response.status).toBe(403);
});
