import { beforeEach, describe, expect, test } from 'vitest';
import type { ApiResponse } from '../../../test/apiClient.ts';
import { createBlock, createTask, createUser, type TestUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import {
  conversationMembers,
  conversations,
  notifications,
  tasks,
  type TaskRow,
} from '../../db/schema/index.ts';
import { updateUser } from '../users/updateUser.ts';

const server = setUpTestServer();
let owner: TestUser;
let task: TaskRow;
let first: TestUser;
let second: TestUser;

beforeEach(async () => {
  owner = await createUser(server.context);
  task = await createTask(server.context, owner);
  first = await createUser(server.context);
  second = await createUser(server.context);
});

function setTap(user: TestUser, active = true): Promise<ApiResponse> {
  server.clock.advance(1000);
  return server.as(user).post(`/tasks/${task.id}/similar`, { active });
}

async function listMemberIds(): Promise<string[]> {
  const members = await server.context.db.select().from(conversationMembers);
  return members.map((member) => member.userId).sort();
}

describe('POST /tasks/{id}/similar', () => {
  test('counts a repeated tap once', async () => {
    await setTap(first);

    expect((await setTap(first)).body).toEqual({
      similarCount: 1,
      active: true,
      conversationId: null,
    });
  });

  test('opens one conversation and notifies both when a second user taps', async () => {
    await setTap(first);

    const { conversationId } = (await setTap(second)).body as { conversationId: string };

    expect(await server.context.db.select().from(conversations)).toMatchObject([
      { id: conversationId, kind: 'similar_idea', taskId: task.id },
    ]);
    const notification = { type: 'similar_idea_match', refId: conversationId };
    const rows = await server.context.db.select().from(notifications);
    expect(rows).toHaveLength(2);
    expect(rows).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ ...notification, userId: first.id, actorId: second.id }),
        expect.objectContaining({ ...notification, userId: second.id, actorId: first.id }),
      ]),
    );
  });

  test('counts 11 and opens five disjoint conversations for eleven simultaneous tappers', async () => {
    const tappers = await Promise.all(Array.from({ length: 11 }, () => createUser(server.context)));

    await Promise.all(tappers.map((tapper) => setTap(tapper)));

    expect(await server.context.db.select().from(tasks)).toMatchObject([{ similarCount: 11 }]);
    expect(await server.context.db.$count(conversations)).toBe(5);
    expect(new Set(await listMemberIds()).size).toBe(10);
  });

  test('lowers the count and keeps the conversation when a matched user untaps', async () => {
    await setTap(first);
    const { conversationId } = (await setTap(second)).body as { conversationId: string };

    expect((await setTap(first, false)).body).toEqual({
      similarCount: 1,
      active: false,
      conversationId,
    });
  });

  test('does not match a user again after they untap and tap', async () => {
    await setTap(first);
    await setTap(second);
    await setTap(await createUser(server.context));
    await setTap(first, false);

    await setTap(first);

    expect(await listMemberIds()).toEqual([first.id, second.id].sort());
  });

  test('skips a user who has untapped', async () => {
    await setTap(first);
    await setTap(first, false);

    expect((await setTap(second)).body).toMatchObject({ similarCount: 1, conversationId: null });
  });

  test('skips a suspended user', async () => {
    await setTap(first);
    await updateUser(server.context, first, { suspendedAt: server.clock.now() });

    expect((await setTap(second)).body.conversationId).toBeNull();
  });

  test('skips a blocked pair and matches the next tapper with the earlier of them', async () => {
    const third = await createUser(server.context);
    await createBlock(server.context, first, second);
    await setTap(first);
    await setTap(second);

    await setTap(third);

    expect(await listMemberIds()).toEqual([first.id, third.id].sort());
  });

  test('returns 403 to the owner', async () => {
    expect((await setTap(owner)).status).toBe(403);
  });

  test.each([
    [409, { status: 'closed' as const }],
    [404, { hiddenAt: new Date() }],
  ])('returns %i for a tap on a task with %o', async (status, changes) => {
    await server.context.db.update(tasks).set(changes);

    expect((await setTap(first)).status).toBe(status);
  });

  test.each([{ status: 'closed' as const }, { hiddenAt: new Date() }])(
    'accepts untapping, also when repeated, on a task with %o',
    async (changes) => {
      await setTap(first);
      await server.context.db.update(tasks).set(changes);
      await setTap(first, false);

      expect((await setTap(first, false)).body).toMatchObject({ similarCount: 0, active: false });
    },
  );

  test('returns 404 for untapping a hidden task that the user never tapped', async () => {
    await server.context.db.update(tasks).set({ hiddenAt: new Date() });

    expect((await setTap(first, false)).status).toBe(404);
  });
});

describe('a matched user whose partner deletes their account', () => {
  let formerConversationId;

  beforeEach(async () => {
    await setTap(first);
    formerConversationId = (await setTap(second)).body.conversationId;
    await server.as(second).delete('/me');
  });

  test('waits for a match again', async () => {
    const { body } = await server.as(first).get(`/tasks/${task.id}`);

    expect(body.similarIdea).toEqual({ active: true, conversationId: null });
  });

  test('is paired with the next tapper in a new conversation', async () => {
    const { conversationId } = (await setTap(await createUser(server.context))).body;

    const { body } = await server.as(first).get('/conversations');
    expect(body.items.map((item) => item.id)).toEqual([conversationId, formerConversationId]);
  });
});
