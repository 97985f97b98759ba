import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createConversationPair, createMessage } from '../../../test/conversationFactories.ts';
import {
  createBlock,
  createCollaboration,
  createConnection,
  createProposal,
  createTask,
  createUser,
} from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import {
  connections,
  conversations,
  messages,
  proposals,
  tasks,
  users,
} from '../../db/schema/index.ts';
import type { Conversation, Message } from './schemas.ts';

const server = setUpTestServer();

async function createProposalPair() {
  const [owner, proposer] = [await createUser(server.context), await createUser(server.context)];
  const task = await createTask(server.context, owner);
  return { owner, proposer, task, proposal: await createProposal(server.context, task, proposer) };
}

async function getConversation(viewer: { token: string }, id: string): Promise<Conversation> {
  return (await server.as(viewer).get(`/conversations/${id}`)).body;
}

describe('POST /conversations', () => {
  test('creates one conversation when both connected users ask at once', async () => {
    const [ada, ben] = [await createUser(server.context), await createUser(server.context)];
    await createConnection(server.context, ada, ben);

    const [first, second] = await Promise.all([
      server.as(ada).post('/conversations', { userId: ben.id }),
      server.as(ben).post('/conversations', { userId: ada.id }),
    ]);

    expect(first.body).toMatchObject({ kind: 'direct', taskId: null, readOnlyReason: null });
    expect(second.body.id).toBe(first.body.id);
  });

  test('returns 403 "Connect to message" for an unrelated user and stores nothing', async () => {
    const [ada, ben] = [await createUser(server.context), await createUser(server.context)];

    const response = await server.as(ada).post('/conversations', { userId: ben.id });

    expect(response).toMatchObject({ status: 403, body: { message: 'Connect to message' } });
    expect(await server.context.db.$count(conversations)).toBe(0);
  });

  test('returns 404 for a user who blocked the viewer', async () => {
    const { ada, ben } = await createConversationPair(server.context);
    await createBlock(server.context, ben, ada);

    expect((await server.as(ada).post('/conversations', { userId: ben.id })).status).toBe(404);
  });

  test('returns 422 for the viewer’s own id', async () => {
    const ada = await createUser(server.context);

    expect((await server.as(ada).post('/conversations', { userId: ada.id })).status).toBe(422);
  });

  test('gives an owner and a proposer one conversation with the task', async () => {
    const { owner, proposer, task, proposal } = await createProposalPair();

    const first = await server.as(owner).post('/conversations', { proposalId: proposal.id });
    const second = await server.as(proposer).post('/conversations', { proposalId: proposal.id });

    expect(first.body).toMatchObject({ kind: 'direct', taskId: task.id, readOnlyReason: null });
    expect(second.body.id).toBe(first.body.id);
  });

  test('returns 404 for someone else’s proposal', async () => {
    const { proposal } = await createProposalPair();
    const unrelatedUser = await createUser(server.context);

    expect(
      (await server.as(unrelatedUser).post('/conversations', { proposalId: proposal.id })).status,
    ).toBe(404);
  });
});

describe('readOnlyReason', () => {
  test('is "not_connected" after the connection is removed', async () => {
    const { ada, conversationId } = await createConversationPair(server.context);
    await server.context.db.delete(connections);

    expect((await getConversation(ada, conversationId)).readOnlyReason).toBe('not_connected');
  });

  test.each([
    ['declined', false, 'proposal_ended'],
    ['withdrawn', false, 'proposal_ended'],
    ['declined', true, null],
    ['accepted', false, null],
  ] as const)('for a %s proposal, connected: %s, is %s', async (status, isConnected, expected) => {
    const { owner, proposer, proposal } = await createProposalPair();
    const { body } = await server.as(owner).post('/conversations', { proposalId: proposal.id });
    await server.context.db.update(proposals).set({ status });
    if (isConnected) await createConnection(server.context, owner, proposer);

    expect((await getConversation(proposer, body.id)).readOnlyReason).toBe(expected);
  });

  test('names a block to the blocker only', async () => {
    const { ada, ben, conversationId } = await createConversationPair(server.context);
    await createBlock(server.context, ada, ben);

    expect((await getConversation(ada, conversationId)).readOnlyReason).toBe('blocked');
    expect((await getConversation(ben, conversationId)).readOnlyReason).toBe('unavailable');
  });

  test('is "account_deleted", with no id of the other member, after their deletion', async () => {
    const { ada, ben, conversationId } = await createConversationPair(server.context);
    await createMessage(server.context, conversationId, ben);
    await server.context.db
      .update(users)
      .set({ deletedAt: new Date() })
      .where(eq(users.id, ben.id));
    await server.context.db.update(messages).set({ deletedAt: new Date(), body: '' });

    const conversation = await getConversation(ada, conversationId);

    expect(conversation).toMatchObject({
      readOnlyReason: 'account_deleted',
      lastMessage: { status: 'deleted' },
    });
    expect(JSON.stringify(conversation)).not.toContain(ben.id);
  });
});

describe('GET /conversations', () => {
  async function createInbox() {
    const { ada, ben, conversationId } = await createConversationPair(server.context);
    server.clock.advance(1000);
    const collaboration = await createCollaboration(
      server.context,
      await createTask(server.context, ada),
      ben,
    );
    server.clock.advance(1000);
    await createMessage(server.context, conversationId, ben, 'Any news?');
    return { ada, directId: conversationId, collaboration };
  }

  test('pages by latest activity, with the last message and the unread count', async () => {
    const { ada, directId, collaboration } = await createInbox();

    const first = await server.as(ada).get('/conversations?limit=1');
    const second = await server
      .as(ada)
      .get(`/conversations?limit=1&cursor=${first.body.nextCursor}`);

    expect(first.body.items).toMatchObject([
      { id: directId, unreadCount: 1, lastMessage: { body: 'Any news?' } },
    ]);
    expect(second.body).toMatchObject({
      items: [{ collaborationId: collaboration.id, lastMessage: null }],
      nextCursor: null,
    });
  });

  test('filters by kind', async () => {
    const { ada, collaboration } = await createInbox();

    const { body } = await server.as(ada).get('/conversations?kind=collaboration');

    expect(body.items).toMatchObject([{ id: collaboration.conversationId }]);
  });

  test('omits the title of a hidden task', async () => {
    const { owner, proposer, proposal } = await createProposalPair();
    await server.as(owner).post('/conversations', { proposalId: proposal.id });
    await server.context.db.update(tasks).set({ hiddenAt: new Date() });

    const { body } = await server.as(proposer).get('/conversations');

    expect(body.items).toMatchObject([{ taskId: null, taskTitle: null }]);
  });

  test.each(['', '/messages', '/attachments'])(
    '/:id%s returns 404 to a non-member',
    async (suffix) => {
      const { conversationId } = await createConversationPair(server.context);
      const moderator = await createUser(server.context, { isModerator: true });

      expect(
        (await server.as(moderator).get(`/conversations/${conversationId}${suffix}`)).status,
      ).toBe(404);
    },
  );
});

describe('GET /conversations/:id/messages', () => {
  test('pages newest first through the messages after afterSequence', async () => {
    const { ada, conversationId } = await createConversationPair(server.context);
    for (let index = 0; index < 5; index += 1)
      await createMessage(server.context, conversationId, ada);
    const path = `/conversations/${conversationId}/messages?limit=2&afterSequence=2`;

    const first = await server.as(ada).get(path);
    const second = await server.as(ada).get(`${path}&cursor=${first.body.nextCursor}`);

    const items: Message[] = [...first.body.items, ...second.body.items];
    expect(items.map((message) => message.sequence)).toEqual([5, 4, 3]);
    expect(second.body.nextCursor).toBeNull();
  });

  test('withholds the text of a hidden message and gives the reason to its sender only', async () => {
    const { ada, ben, conversationId } = await createConversationPair(server.context);
    await createMessage(server.context, conversationId, ada);
    await server.context.db.update(messages).set({ hiddenAt: new Date(), hiddenReason: 'Spam' });
    const path = `/conversations/${conversationId}/messages`;

    expect((await server.as(ada).get(path)).body.items).toMatchObject([
      { status: 'hidden', body: '', hiddenReason: 'Spam' },
    ]);
    expect((await server.as(ben).get(path)).body.items).toMatchObject([
      { status: 'hidden', body: '', hiddenReason: null },
    ]);
  });
});
