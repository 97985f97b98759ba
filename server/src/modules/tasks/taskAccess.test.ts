import { beforeEach, describe, expect, test } from 'vitest';
import { createProposal, createTask, createUser } from '../../../test/factories.ts';
import { createModerator, createSpamReport } from '../../../test/moderationFactories.ts';
import { buildTaskRequest } from '../../../test/taskRequest.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
const DETAILS = 'We expect the drought plots to lose nitrifiers first.';
let owner, proposer, outsider, task, proposal, grantPath;

beforeEach(async () => {
  [owner, proposer, outsider] = await Promise.all([1, 2, 3].map(() => createUser(server.context)));
  task = await createTask(server.context, owner, { privateDetails: DETAILS });
  proposal = await createProposal(server.context, task, proposer);
  grantPath = `/tasks/${task.id}/detail-grants/${proposer.id}`;
});

async function readDetails(user, taskId = task.id) {
  return (await server.as(user).get(`/tasks/${taskId}`)).body.privateDetails;
}

async function listNotifications(user) {
  return (await server.as(user).get('/notifications')).body.items;
}

test('GET /tasks/{id} tells a user without a grant only that there are private details', async () => {
  expect((await server.as(proposer).get(`/tasks/${task.id}`)).body).toMatchObject({
    hasPrivateDetails: true,
    privateDetails: null,
  });
  expect(await readDetails(owner)).toBe(DETAILS);
});

test('PATCH /tasks/{id} returns 422 for private details of 4,001 characters', async () => {
  const { body } = await server
    .as(owner)
    .patch(`/tasks/${task.id}`, { privateDetails: 'a'.repeat(4001) });

  expect(Object.keys(body.fieldErrors)).toEqual(['privateDetails']);
});

test('PATCH /tasks/{id} of the private details alone notifies only the proposers with a grant', async () => {
  await createProposal(server.context, task, outsider);
  await server.as(owner).put(grantPath);

  await server.as(owner).patch(`/tasks/${task.id}`, { privateDetails: 'The controls too.' });

  expect(await listNotifications(proposer)).toContainEqual(
    expect.objectContaining({ type: 'task_edited' }),
  );
  expect(await listNotifications(outsider)).toEqual([]);
});

describe('PUT /tasks/{id}/detail-grants/{userId}', () => {
  test('opens the details to that user alone', async () => {
    await server.as(owner).put(grantPath);

    expect([await readDetails(proposer), await readDetails(outsider)]).toEqual([DETAILS, null]);
  });

  test('sets hasDetailGrant on the proposal', async () => {
    await server.as(owner).put(grantPath);

    expect((await server.as(owner).get(`/proposals/${proposal.id}`)).body.hasDetailGrant).toBe(
      true,
    );
  });

  test('notifies once when the request is repeated', async () => {
    await server.as(owner).put(grantPath);
    await server.as(proposer).post('/notifications/read', {});
    await server.as(owner).put(grantPath);

    expect(await listNotifications(proposer)).toMatchObject([
      { type: 'details_shared', read: true },
    ]);
  });

  test('returns 404 for a user who is neither invited nor a proposer', async () => {
    const { status } = await server.as(owner).put(`/tasks/${task.id}/detail-grants/${outsider.id}`);

    expect(status).toBe(404);
  });
});

describe('a grant ends', () => {
  beforeEach(() => server.as(owner).put(grantPath));

  test('with its notification when the owner revokes it', async () => {
    await server.as(owner).delete(grantPath);

    expect(await readDetails(proposer)).toBeNull();
    expect(await listNotifications(proposer)).toEqual([]);
  });

  test.each(['owner', 'proposer'])('for good when the %s blocks the other', async (blockerName) => {
    const [blocker, blocked] = blockerName === 'owner' ? [owner, proposer] : [proposer, owner];

    await server.as(blocker).put(`/users/${blocked.id}/block`);
    await server.as(blocker).delete(`/users/${blocked.id}/block`);

    expect(await readDetails(proposer)).toBeNull();
  });
});

describe('an invitation', () => {
  test('grants the private details', async () => {
    await server.as(owner).post(`/tasks/${task.id}/invitations`, { userId: outsider.id });

    expect(await readDetails(outsider)).toBe(DETAILS);
  });

  test('grants them when it is sent with the task', async () => {
    const request = buildTaskRequest(server.context, {
      privateDetails: DETAILS,
      inviteeIds: [outsider.id],
    });

    const { body } = await server.as(owner).post('/tasks', request);

    expect(await readDetails(outsider, body.id)).toBe(DETAILS);
  });

  test('does not grant details that are added later', async () => {
    const { id } = await createTask(server.context, owner);
    await server.as(owner).post(`/tasks/${id}/invitations`, { userId: outsider.id });

    await server.as(owner).patch(`/tasks/${id}`, { privateDetails: DETAILS });

    expect(await readDetails(outsider, id)).toBeNull();
  });

  test('does not restore a revoked grant when it is repeated', async () => {
    await server.as(owner).post(`/tasks/${task.id}/invitations`, { userId: outsider.id });
    await server.as(owner).delete(`/tasks/${task.id}/detail-grants/${outsider.id}`);

    await server.as(owner).post(`/tasks/${task.id}/invitations`, { userId: outsider.id });

    expect(await readDetails(outsider)).toBeNull();
  });
});

test('accepting a proposal grants the details until the collaboration is cancelled', async () => {
  const { body } = await server.as(owner).post(`/proposals/${proposal.id}/accept`, { version: 1 });
  expect(await readDetails(proposer)).toBe(DETAILS);

  await server.as(proposer).post(`/collaborations/${body.id}/cancel`, {});

  expect(await readDetails(proposer)).toBeNull();
});

test('GET /tasks/{id}/access lists invitees and granted proposers across pages', async () => {
  await server.as(owner).put(grantPath);
  await server.as(owner).post(`/tasks/${task.id}/invitations`, { userId: outsider.id });
  await server.as(owner).delete(`/tasks/${task.id}/detail-grants/${outsider.id}`);
  const path = `/tasks/${task.id}/access?limit=1`;

  const firstPage = (await server.as(owner).get(path)).body;
  const lastPage = (await server.as(owner).get(`${path}&cursor=${firstPage.nextCursor}`)).body;

  expect(lastPage.nextCursor).toBeNull();
  expect([...firstPage.items, ...lastPage.items]).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ id: proposer.id, isInvited: false, hasDetailGrant: true }),
      expect.objectContaining({ id: outsider.id, isInvited: true, hasDetailGrant: false }),
    ]),
  );
});

test.each([
  ['has', true],
  ['lacks', false],
])('a report by a user who %s a grant shows staff the details: %s', async (_, hasGrant) => {
  if (hasGrant) {
    await server.as(owner).put(grantPath);
  }
  await createSpamReport(server.context, proposer, { targetType: 'task', targetId: task.id });
  const moderator = await createModerator(server.context);

  const { status, body } = await server.as(moderator).get(`/moderation/cases/task/${task.id}`);

  expect([status, JSON.stringify(body).includes(DETAILS)]).toEqual([200, hasGrant]);
});
