import { beforeEach, describe, expect, test } from 'vitest';
import { createProposal, createTask, createUser } from '../../../test/factories.ts';
import { buildTaskRequest } from '../../../test/taskRequest.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { tasks } from '../../db/schema/index.ts';

const server = setUpTestServer();
const DETAILS = 'We expect a second phase.';
let owner, collaborator, otherProposer, invitee;

beforeEach(async () => {
  server.clock.freeze('2030-03-10T12:00:00Z');
  [owner, collaborator, otherProposer, invitee] = await Promise.all(
    [1, 2, 3, 4].map(() => createUser(server.context)),
  );
});

async function readTask(user, taskId) {
  return (await server.as(user).get(`/tasks/${taskId}`)).body;
}

/** Creates a task with an invitee and two proposals, and returns a function that accepts the first. */
async function setUpTask(overrides) {
  const task = await createTask(server.context, owner, { privateDetails: DETAILS, ...overrides });
  const proposal = await createProposal(server.context, task, collaborator);
  const otherProposal = await createProposal(server.context, task, otherProposer);
  await server.as(owner).post(`/tasks/${task.id}/invitations`, { userId: invitee.id });
  const acceptProposal = async (shouldRepublishTask = true) =>
    (
      await server
        .as(owner)
        .post(`/proposals/${proposal.id}/accept`, { version: 1, shouldRepublishTask })
    ).body;
  return { task, otherProposal, acceptProposal };
}

describe('POST /proposals/{id}/accept with shouldRepublishTask', () => {
  test('starts the collaboration and links the task to an open copy', async () => {
    const { task, acceptProposal } = await setUpTask({ visibility: 'link', country: 'SE' });

    const { status, nextTaskId } = await acceptProposal();

    expect(status).toBe('active');
    expect(await readTask(owner, task.id)).toMatchObject({ status: 'in_progress', nextTaskId });
    expect(await readTask(owner, nextTaskId)).toMatchObject({
      status: 'open',
      title: task.title,
      fields: ['Materials chemistry'],
      country: 'SE',
      visibility: 'link',
      privateDetails: DETAILS,
      proposalCount: 0,
    });
  });

  test('publishes no copy when the flag is false', async () => {
    const { acceptProposal } = await setUpTask();

    expect((await acceptProposal(false)).nextTaskId).toBeNull();
    expect(await server.context.db.$count(tasks)).toBe(1);
  });

  test('publishes one copy for simultaneous requests', async () => {
    const { acceptProposal } = await setUpTask();

    const [first, second] = await Promise.all([acceptProposal(), acceptProposal()]);

    expect(second.nextTaskId).toBe(first.nextTaskId);
    expect(await server.context.db.$count(tasks)).toBe(2);
  });

  test('tells another proposer of the copy, on their declined proposal', async () => {
    const { otherProposal, acceptProposal } = await setUpTask();

    const { nextTaskId } = await acceptProposal();

    const client = server.as(otherProposer);
    expect((await client.get('/notifications')).body.items).toMatchObject([
      { type: 'task_republished', link: `proposals/${otherProposal.id}` },
    ]);
    expect((await client.get(`/proposals/${otherProposal.id}`)).body).toMatchObject({
      status: 'declined',
      openNextTask: { id: nextTaskId },
    });
  });

  test('stops offering the copy once the proposer has resent', async () => {
    const { otherProposal, acceptProposal } = await setUpTask();
    const { nextTaskId } = await acceptProposal();

    await createProposal(server.context, { id: nextTaskId }, otherProposer);

    expect(
      (await server.as(otherProposer).get(`/proposals/${otherProposal.id}`)).body.openNextTask,
    ).toBeNull();
  });

  test('keeps the grants of invitees and drops those of proposers', async () => {
    const { task, acceptProposal } = await setUpTask();
    await server.as(owner).put(`/tasks/${task.id}/detail-grants/${otherProposer.id}`);

    const { nextTaskId } = await acceptProposal();

    const copies = await Promise.all(
      [invitee, otherProposer, collaborator].map((user) => readTask(user, nextTaskId)),
    );
    expect(copies.map((copy) => copy.privateDetails)).toEqual([DETAILS, null, null]);
  });

  test('does not restore the revoked grant of an invitee', async () => {
    const { task, acceptProposal } = await setUpTask();
    await server.as(owner).delete(`/tasks/${task.id}/detail-grants/${invitee.id}`);

    const { nextTaskId } = await acceptProposal();

    expect((await readTask(invitee, nextTaskId)).privateDetails).toBeNull();
  });

  test('opens an invited-only copy to the invitees and the other proposers alone', async () => {
    const { task, acceptProposal } = await setUpTask({ visibility: 'invited' });

    const { nextTaskId } = await acceptProposal();

    const originals = await Promise.all(
      [invitee, otherProposer, collaborator].map((user) => readTask(user, task.id)),
    );
    expect(originals.map((original) => original.nextTaskId)).toEqual([
      nextTaskId,
      nextTaskId,
      null,
    ]);
  });

  test.each([
    [
      ['2030-03-12', '2030-03-20'],
      ['2030-03-12', '2030-03-20'],
    ],
    [
      ['2030-03-01', '2030-03-20'],
      ['2030-03-10', '2030-03-20'],
    ],
    [
      ['2030-02-01', '2030-03-01'],
      ['2030-03-10', '2030-04-07'],
    ],
  ])(
    'on 10 March gives the copy of %j the dates %j',
    async ([startDate, dueDate], expectedDates) => {
      const { acceptProposal } = await setUpTask({ startDate, dueDate });

      const copy = await readTask(owner, (await acceptProposal()).nextTaskId);

      expect([copy.startDate, copy.dueDate]).toEqual(expectedDates);
    },
  );
});

describe('POST /tasks with sourceTaskId', () => {
  async function publishCopy(user, source) {
    const request = buildTaskRequest(server.context, { sourceTaskId: source.id });
    return (await server.as(user).post('/tasks', request)).body;
  }

  test('points a closed source to the copy for a user who saved it', async () => {
    const source = await createTask(server.context, owner, { status: 'closed' });
    await server.as(invitee).put(`/me/saved-tasks/${source.id}`);

    const copy = await publishCopy(owner, source);

    expect((await server.as(invitee).get('/me/saved-tasks')).body.items).toMatchObject([
      { nextTaskId: copy.id },
    ]);
  });

  test.each([
    ['is still open', 'open', () => owner],
    ['belongs to another user', 'closed', () => invitee],
  ])('publishes without a link when the source %s', async (_, status, getPublisher) => {
    const source = await createTask(server.context, owner, { status });

    expect((await publishCopy(getPublisher(), source)).status).toBe('open');
    expect((await readTask(owner, source.id)).nextTaskId).toBeNull();
  });

  test('grants the details to its invitees, except one whose grant on the source was revoked', async () => {
    const { task } = await setUpTask();
    await server.as(owner).delete(`/tasks/${task.id}/detail-grants/${invitee.id}`);
    const request = buildTaskRequest(server.context, {
      sourceTaskId: task.id,
      privateDetails: DETAILS,
      inviteeIds: [invitee.id, collaborator.id],
    });

    const { body } = await server.as(owner).post('/tasks', request);

    expect((await readTask(invitee, body.id)).privateDetails).toBeNull();
    expect((await readTask(collaborator, body.id)).privateDetails).toBe(DETAILS);
  });

  test('stops pointing to a copy that was deleted', async () => {
    const source = await createTask(server.context, owner, { status: 'closed' });

    await server.as(owner).delete(`/tasks/${(await publishCopy(owner, source)).id}`);

    expect((await readTask(owner, source.id)).nextTaskId).toBeNull();
  });
});
