import { expect, test } from 'vitest';
import {
  createActiveCollaboration,
  type CollaborationFixture,
} from '../../../test/collaborationFixtures.ts';
import { createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { milestones } from '../../db/schema/index.ts';
import type { Milestone } from './schemas.ts';

const server = setUpTestServer();

async function addMilestone(fixture: CollaborationFixture, body: object): Promise<Milestone> {
  return (await server.as(fixture.owner).post(`${fixture.path}/milestones`, body)).body;
}

async function getPartnerMilestones(fixture: CollaborationFixture): Promise<Milestone[]> {
  return (await server.as(fixture.collaborator).get(fixture.path)).body.milestones;
}

test('createMilestone appends the milestone with its optional date', async () => {
  const fixture = await createActiveCollaboration(server.context);

  await addMilestone(fixture, { title: 'Samples received' });
  await addMilestone(fixture, { title: 'All measured', dueDate: '2027-03-15' });

  expect(await getPartnerMilestones(fixture)).toMatchObject([
    { title: 'Samples received', dueDate: null, done: false },
    { title: 'All measured', dueDate: '2027-03-15', done: false },
  ]);
});

test('createMilestone restores the id and order when given a deleted milestone', async () => {
  const fixture = await createActiveCollaboration(server.context);
  const deleted = await addMilestone(fixture, { title: 'First', done: true });
  await addMilestone(fixture, { title: 'Second' });
  await server.as(fixture.owner).delete(`/milestones/${deleted.id}`);

  await addMilestone(fixture, deleted);

  expect(await getPartnerMilestones(fixture)).toMatchObject([deleted, { title: 'Second' }]);
});

test('createMilestone returns 409 when the id is in use', async () => {
  const fixture = await createActiveCollaboration(server.context);
  const milestone = await addMilestone(fixture, { title: 'First' });

  const response = await server.as(fixture.owner).post(`${fixture.path}/milestones`, milestone);

  expect(response.status).toBe(409);
});

test('createMilestone adds one milestone when the Idempotency-Key is repeated', async () => {
  const fixture = await createActiveCollaboration(server.context);
  const request = [
    `${fixture.path}/milestones`,
    { title: 'A' },
    { 'idempotency-key': 'k' },
  ] as const;

  await server.as(fixture.owner).post(...request);
  await server.as(fixture.owner).post(...request);

  expect(await getPartnerMilestones(fixture)).toHaveLength(1);
});

test('createMilestone accepts only one when both members add the hundredth', async () => {
  const { owner, collaborator, collaboration, path } = await createActiveCollaboration(
    server.context,
  );
  const row = { collaborationId: collaboration.id, title: 'Step', createdAt: server.clock.now() };
  await server.context.db.insert(milestones).values(Array.from({ length: 99 }, () => row));

  const responses = await Promise.all(
    [owner, collaborator].map((user) => server.as(user).post(`${path}/milestones`, { title: 'A' })),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([201, 422]);
});

test.each([{ title: '  ' }, { title: 'x'.repeat(121) }, { title: 'A', dueDate: '2027-02-30' }])(
  'createMilestone returns 422 for invalid input %#',
  async (body) => {
    const { owner, path } = await createActiveCollaboration(server.context);

    expect((await server.as(owner).post(`${path}/milestones`, body)).status).toBe(422);
  },
);

test('updateMilestone changes only the given properties when the partner ticks it', async () => {
  const fixture = await createActiveCollaboration(server.context);
  const milestone = await addMilestone(fixture, { title: 'Scan', dueDate: '2027-03-15' });

  const response = await server
    .as(fixture.collaborator)
    .patch(`/milestones/${milestone.id}`, { done: true });

  expect(response.body).toEqual({ ...milestone, done: true });
});

test('updateMilestone returns the milestone unchanged when the body is empty', async () => {
  const fixture = await createActiveCollaboration(server.context);
  const milestone = await addMilestone(fixture, { title: 'Scan' });

  const response = await server.as(fixture.owner).patch(`/milestones/${milestone.id}`, {});

  expect(response.body).toEqual(milestone);
});

test('milestone writes return 409 when the collaboration is cancelled', async () => {
  const fixture = await createActiveCollaboration(server.context);
  const { id } = await addMilestone(fixture, { title: 'Scan' });
  const client = server.as(fixture.owner);
  await client.post(`${fixture.path}/cancel`);

  expect((await client.post(`${fixture.path}/milestones`, { title: 'A' })).status).toBe(409);
  expect((await client.patch(`/milestones/${id}`, { done: true })).status).toBe(409);
  expect((await client.delete(`/milestones/${id}`)).status).toBe(409);
});

test('milestone writes return 404 when the viewer is not a member', async () => {
  const fixture = await createActiveCollaboration(server.context);
  const { id } = await addMilestone(fixture, { title: 'Scan' });
  const client = server.as(await createUser(server.context));

  expect((await client.post(`${fixture.path}/milestones`, { title: 'A' })).status).toBe(404);
  expect((await client.patch(`/milestones/${id}`, { done: true })).status).toBe(404);
  expect((await client.delete(`/milestones/${id}`)).status).toBe(404);
});
