import { expect, test } from 'vitest';
import {
  countNotificationEvents,
  createActiveCollaboration,
  createCompletedCollaboration,
  getUserRow,
} from '../../../test/collaborationFixtures.ts';
import { createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { lockTask } from '../../db/locks.ts';

const server = setUpTestServer();

test('confirmCompletion keeps the status active when only the owner has confirmed', async () => {
  const { owner, path } = await createActiveCollaboration(server.context);

  const response = await server.as(owner).post(`${path}/confirm`);

  expect(response.body).toMatchObject({
    status: 'active',
    ownerConfirmedAt: expect.any(String),
    collaboratorConfirmedAt: null,
    allowedActions: [
      'edit_milestones',
      'tick_milestones',
      'withdraw_confirmation',
      'cancel',
      'amend',
    ],
  });
});

test('confirmCompletion asks the partner once when the first confirmation is repeated', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);
  const first = await server.as(owner).post(`${path}/confirm`);

  const repeat = await server.as(owner).post(`${path}/confirm`);

  expect(repeat.body).toEqual(first.body);
  expect((await server.as(collaborator).get(path)).body.nextAction).toBe('confirm');
  expect(await countNotificationEvents(server.context, collaborator, 'confirmation_needed')).toBe(
    1,
  );
});

test('confirmCompletion returns 409 when isFinal is false and the partner has confirmed', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);
  await server.as(owner).post(`${path}/confirm`, { isFinal: false });

  const response = await server.as(collaborator).post(`${path}/confirm`, { isFinal: false });

  expect(response.status).toBe(409);
  expect((await server.as(collaborator).get(path)).body.status).toBe('active');
});

test('confirmCompletion completes the collaboration and its task when both have confirmed', async () => {
  const { owner, collaborator, task, path } = await createActiveCollaboration(server.context);
  server.clock.freeze('2027-03-01T10:00:00Z');
  await server.as(owner).post(`${path}/confirm`);

  const response = await server.as(collaborator).post(`${path}/confirm`);

  expect(response.body).toMatchObject({
    status: 'completed',
    completedAt: '2027-03-01T10:00:00.000Z',
    reviewDeadline: '2027-03-15T10:00:00.000Z',
    allowedActions: ['review'],
  });
  expect((await lockTask(server.context, task.id)).status).toBe('completed');
  expect(await countNotificationEvents(server.context, owner, 'collaboration_completed')).toBe(1);
});

test('confirmCompletion counts one completion per member when repeated after completion', async () => {
  const { owner, collaborator, path } = await createCompletedCollaboration(server.context);

  const response = await server.as(collaborator).post(`${path}/confirm`);

  expect(response.status).toBe(200);
  expect((await getUserRow(server.context, owner)).completedCount).toBe(1);
  expect((await getUserRow(server.context, collaborator)).completedCount).toBe(1);
});

test('confirmCompletion succeeds when a milestone is open', async () => {
  const { owner, path } = await createActiveCollaboration(server.context);
  await server.as(owner).post(`${path}/milestones`, { title: 'Send the files' });

  expect((await server.as(owner).post(`${path}/confirm`)).status).toBe(200);
});

test('confirmCompletion returns 409 when the collaboration is cancelled', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);
  await server.as(collaborator).post(`${path}/cancel`);

  const response = await server.as(owner).post(`${path}/confirm`);

  expect(response.status).toBe(409);
  expect(response.body.message).toBe('This collaboration was cancelled');
});

test('confirmCompletion returns 404 when the viewer is not a member', async () => {
  const { path } = await createActiveCollaboration(server.context);
  const unrelatedUser = await createUser(server.context);

  expect((await server.as(unrelatedUser).post(`${path}/confirm`)).status).toBe(404);
});

test('withdrawConfirmation keeps the status active when the partner confirms afterwards', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);
  await server.as(owner).post(`${path}/confirm`);

  await server.as(owner).delete(`${path}/confirm`);
  const response = await server.as(collaborator).post(`${path}/confirm`);

  expect(response.body).toMatchObject({ status: 'active', ownerConfirmedAt: null });
});

test('withdrawConfirmation returns 200 when repeated', async () => {
  const { owner, path } = await createActiveCollaboration(server.context);
  await server.as(owner).post(`${path}/confirm`);
  await server.as(owner).delete(`${path}/confirm`);

  expect((await server.as(owner).delete(`${path}/confirm`)).status).toBe(200);
});

test('withdrawConfirmation returns 409 when the partner has confirmed too', async () => {
  const { owner, path } = await createCompletedCollaboration(server.context);

  expect((await server.as(owner).delete(`${path}/confirm`)).status).toBe(409);
});

test('withdrawConfirmation deletes the request to confirm when the partner has not read it', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);
  await server.as(owner).post(`${path}/confirm`);

  await server.as(owner).delete(`${path}/confirm`);

  expect(await countNotificationEvents(server.context, collaborator, 'confirmation_needed')).toBe(
    0,
  );
});
