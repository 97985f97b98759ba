import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { clearDatabase } from '../../../../test/databases.ts';
import {
  createCollaboration,
  createTask,
  createUser,
  type TestUser,
} from '../../../../test/factories.ts';
import { connectSocket } from '../../../../test/socketClient.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';
import { SCHEDULED_JOBS } from '../../../jobs/scheduledJobs.ts';
import { publishEvents } from '../../../realtime/events.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../utils/time.ts';
import type { NewReview } from './schemas.ts';

const server = setUpTestServer();

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const TOKEN_PATTERN = /[\w-]{40,}/g;

/** Reads that need a query string or that the OpenAPI document does not list. */
const EXTRA_PATHS = [
  '/search?scope=researchers',
  '/search?scope=researchers&q=Kwame',
  '/search?scope=tasks',
  '/web/users/{id}',
  '/web/tasks/{id}',
];

interface Observation {
  responses: Record<string, string>;
  frames: string[];
  emails: string[];
}

/** Every GET route that the server documents, so that a route added later is covered too. */
async function listReadPaths(): Promise<string[]> {
  const paths: Record<string, object> = (await server.anonymous.get('/openapi.json')).body.paths;
  const documentedPaths = Object.keys(paths).filter((path) => 'get' in (paths[path] ?? {}));
  return [...documentedPaths, ...EXTRA_PATHS];
}

/** Reads every path, with each of `ids` in turn as the value of its path parameters. */
async function readEveryPath(user: TestUser, ids: string[]): Promise<[string, unknown][]> {
  const templates = await listReadPaths();
  const paths = new Set(templates.flatMap((path) => ids.map((id) => path.replace(/{\w+}/g, id))));
  const responses: [string, unknown][] = [];
  for (const path of paths) {
    const { status, body } = await server.as(user).get(path);
    responses.push([`${user.displayName} ${path}`, { status, body }]);
  }
  return responses;
}

/** Records the frames of `user`. The returned function resolves once all have been delivered. */
async function recordFrames(user: TestUser): Promise<() => Promise<string[]>> {
  const { socket } = await connectSocket(server.url, user);
  const frames: string[] = [];
  socket.on('message', (data) => frames.push(`${user.displayName} ${String(data)}`));
  return async () => {
    const sentinelId = randomUUID();
    await publishEvents(server.context, [
      { type: 'resource.changed', resource: 'user', id: sentinelId, userIds: [user.id] },
    ]);
    await vi.waitUntil(() => frames.some((frame) => frame.includes(sentinelId)), 20_000);
    return frames;
  };
}

/** Users with equal `createdAt` would be listed in the order of their random ids. */
function createNextUser(displayName: string, isModerator = false): Promise<TestUser> {
  server.clock.advance(MINUTE_MS);
  return createUser(server.context, { displayName, isModerator });
}

async function runAllJobsAfter(delayMs: number): Promise<void> {
  server.clock.advance(delayMs);
  for (const job of SCHEDULED_JOBS) {
    await job.run(server.context);
  }
}

/** Replaces the values that are random in every run. A known id becomes its index in `ids`. */
function normalizeOutput(value: unknown, ids: string[]): string {
  return JSON.stringify(value)
    .replace(UUID_PATTERN, (id) => `<id ${ids.indexOf(id)}>`)
    .replace(TOKEN_PATTERN, '<token>');
}

/**
 * On an empty database, completes a collaboration, submits `review`, edits it and lets 13 days pass.
 * Returns all that its subject, an unrelated user and a moderator could read in that time.
 */
async function observeUnreleasedReview(review: NewReview): Promise<Observation> {
  await clearDatabase(server.context);
  server.mailer.reset();
  server.clock.freeze('2027-03-01T10:00:00Z');
  const author = await createNextUser('Lena Brandt');
  const subject = await createNextUser('Kwame Asante');
  const unrelatedUser = await createNextUser('Unrelated user');
  const moderator = await createNextUser('Staff', true);
  const task = await createTask(server.context, author);
  const collaboration = await createCollaboration(server.context, task, subject);
  const path = `/collaborations/${collaboration.id}`;
  const observers = [subject, unrelatedUser, moderator];
  const frameReaders = await Promise.all(observers.map(recordFrames));

  await server.as(subject).post(`${path}/confirm`);
  await server.as(author).post(`${path}/confirm`);
  const { id: reviewId } = (await server.as(author).post(`${path}/reviews`, review)).body;
  await server.as(author).patch(`/reviews/${reviewId}`, { comment: `${review.comment} Edited.` });
  await runAllJobsAfter(HOUR_MS);
  await runAllJobsAfter(13 * DAY_MS);
  await runAllJobsAfter(HOUR_MS);
  expect((await server.as(author).get(path)).body.viewerReview.rating).toBe(review.rating);

  const frames = (await Promise.all(frameReaders.map((readFrames) => readFrames()))).flat();
  const ids = [
    author.id,
    subject.id,
    task.id,
    collaboration.id,
    collaboration.conversationId,
    reviewId,
  ];
  const responses = (await Promise.all(observers.map((user) => readEveryPath(user, ids)))).flat();
  return {
    responses: Object.fromEntries(
      responses.map(([name, response]) => [
        normalizeOutput(name, ids),
        normalizeOutput(response, ids),
      ]),
    ),
    frames: frames.map((frame) => normalizeOutput(frame, ids)).sort(),
    emails: server.mailer.sentEmails.map((email) => normalizeOutput(email, ids)).sort(),
  };
}

test('responses, socket frames and emails are identical whether the hidden rating is 1 or 5', async () => {
  const lowest = await observeUnreleasedReview({
    rating: 1,
    comment: 'Late, careless and hard to reach.',
  });
  const highest = await observeUnreleasedReview({
    rating: 5,
    comment: 'Early, careful and a pleasure to work with throughout.',
  });

  expect(highest).toEqual(lowest);
  expect(Object.values(lowest.responses)).toContainEqual(expect.stringContaining('"submitted"'));
  expect(lowest.frames).toContainEqual(expect.stringContaining('review_due'));
  expect(lowest.emails).not.toEqual([]);
}, 120_000);
