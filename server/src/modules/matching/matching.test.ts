import { beforeEach, describe, expect, test } from 'vitest';
import type { ApiResponse } from '../../../test/apiClient.ts';
import {
  createBlock,
  createProposal,
  createTask,
  createUser,
  type TestUser,
} from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { consumeRateLimit } from '../../db/rateLimits.ts';
import { notifications, tags, tasks, type TaskRow } from '../../db/schema/index.ts';

const server = setUpTestServer();
let owner: TestUser;
let chemist: TestUser;
let task: TaskRow;

beforeEach(async () => {
  owner = await createUser(server.context);
  chemist = await createUser(server.context);
  task = await createTask(server.context, owner, { techniques: ['XRD'] });
});

function inviteUser(user: { id: string }, actor = owner): Promise<ApiResponse> {
  return server.as(actor).post(`/tasks/${task.id}/invitations`, { userId: user.id });
}

function listSuggestions(actor = owner): Promise<ApiResponse> {
  return server.as(actor).get(`/tasks/${task.id}/suggested-researchers`);
}

describe('GET /audience', () => {
  test('counts each other user with any of the tags once', async () => {
    await createUser(server.context, { methods: ['XRD'] });
    await createUser(server.context, { fields: ['History'] });
    await createUser(server.context, { fields: ['Ecology'] });

    const { body } = await server
      .as(owner)
      .get('/audience?fields=Materials%20chemistry&fields=History&techniques=pxrd');

    expect(body).toEqual({ researcherCount: 3 });
  });

  test('returns 0 and creates no tag for an unknown label', async () => {
    const { body } = await server.as(owner).get('/audience?fields=Moth%20tickling');

    expect(body).toEqual({ researcherCount: 0 });
    expect(await server.context.db.$count(tags, tags.isCustom.getSQL())).toBe(0);
  });
});

describe('GET /tasks/{id}/suggested-researchers', () => {
  test('ranks by the weights of the shared tags and names them', async () => {
    await createUser(server.context, { fields: ['History'], methods: ['XRD'] });
    await createUser(server.context, { methods: ['XRD'] });
    await createUser(server.context, { fields: ['History'] });

    expect((await listSuggestions()).body.items).toMatchObject([
      { score: 5, sharedTags: ['Materials chemistry', 'X-ray diffraction'] },
      { score: 3, sharedTags: ['Materials chemistry'] },
      { score: 2, sharedTags: ['X-ray diffraction'] },
    ]);
  });

  test('marks a researcher who has a pending proposal', async () => {
    await createProposal(server.context, task, chemist);

    expect((await listSuggestions()).body.items).toMatchObject([{ invitationState: 'applied' }]);
  });

  test('returns 403 to anyone but the owner', async () => {
    expect((await listSuggestions(chemist)).status).toBe(403);
  });
});

describe('POST /tasks/{id}/invitations', () => {
  test('notifies the researcher once for simultaneous invitations', async () => {
    const [first, second] = await Promise.all([inviteUser(chemist), inviteUser(chemist)]);

    expect(first).toMatchObject({ status: 201, body: second.body as object });
    expect(await server.context.db.select().from(notifications)).toMatchObject([
      { userId: chemist.id, type: 'invitation', refId: task.id, eventCount: 1 },
    ]);
  });

  test('marks the researcher as invited in the suggestions', async () => {
    await inviteUser(chemist);

    expect((await listSuggestions()).body.items).toMatchObject([{ invitationState: 'invited' }]);
  });

  test('returns 403 to anyone but the owner', async () => {
    expect((await inviteUser(await createUser(server.context), chemist)).status).toBe(403);
  });

  test('returns 422 when the owner invites themselves', async () => {
    expect((await inviteUser(owner)).status).toBe(422);
  });

  test('returns 404 when the researcher has blocked the owner', async () => {
    await createBlock(server.context, chemist, owner);

    expect((await inviteUser(chemist)).status).toBe(404);
  });

  test('returns 404 when the researcher does not exist', async () => {
    expect((await inviteUser({ id: task.id })).status).toBe(404);
  });

  test('returns 409 when the task is closed', async () => {
    await server.context.db.update(tasks).set({ status: 'closed' });

    expect(await inviteUser(chemist)).toMatchObject({
      status: 409,
      body: { code: 'task_not_open' },
    });
  });

  test('returns 409 when the owner has declined the researcher', async () => {
    await createProposal(server.context, task, chemist, {
      status: 'declined',
      declineCause: 'owner',
    });

    expect((await inviteUser(chemist)).status).toBe(409);
  });

  test('returns 429 for the 51st invitation of a day', async () => {
    for (let index = 0; index < 50; index++) {
      await consumeRateLimit(server.context, 'invitations', owner.id);
    }

    expect((await inviteUser(chemist)).status).toBe(429);
  });
});

describe('GET /users/{id}/invitable-tasks', () => {
  test('lists the open tasks of the viewer with the state of that user', async () => {
    await inviteUser(chemist);
    server.clock.advance(1000);
    const newerTask = await createTask(server.context, owner);
    await createTask(server.context, owner, { status: 'closed' });
    await createTask(server.context, chemist);

    expect((await server.as(owner).get(`/users/${chemist.id}/invitable-tasks`)).body.items).toEqual(
      [
        expect.objectContaining({ id: newerTask.id, invitationState: 'invitable' }),
        expect.objectContaining({ id: task.id, invitationState: 'invited' }),
      ],
    );
  });
});
