import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createConversationPair, createMessage } from '../../test/conversationFactories.ts';
import { createConnection, createUser } from '../../test/factories.ts';
import { connectSocket } from '../../test/socketClient.ts';
import { setUpTestServer } from '../../test/testServer.ts';
import { messages } from '../db/schema/index.ts';
import { createSession } from '../modules/auth/sessions.ts';
import { LISTENER_APPLICATION_NAME } from './eventListener.ts';
import { publishEvents } from './events.ts';
import { CLOSE_CODES, MAX_FRAME_BYTES } from './frames.ts';
import { MAX_SOCKETS_PER_USER } from './SocketHub.ts';

const server = setUpTestServer();

describe('GET /ws', () => {
  test('refuses an unknown token with 401', async () => {
    await expect(connectSocket(server.url, { token: 'unknown' })).rejects.toThrow('401');
  });

  test.each([
    ['is suspended', { suspendedAt: new Date() }],
    ['has an incomplete profile', { profileCompletedAt: null }],
  ])('refuses a user who %s with 403', async (_condition, overrides) => {
    const user = await createUser(server.context, overrides);

    await expect(connectSocket(server.url, user)).rejects.toThrow('403');
  });

  test('closes only the oldest sockets of a user who exceeds the limit', async () => {
    const { ada, ben, conversationId } = await createConversationPair(server.context);
    const clients = [await connectSocket(server.url, ada)];
    while (clients.length <= MAX_SOCKETS_PER_USER + 2) {
      clients.push(await connectSocket(server.url, ben));
    }
    const evictedClients = clients.splice(1, 2);

    await createMessage(server.context, conversationId, ada);

    expect(await Promise.all(evictedClients.map(({ closed }) => closed))).toEqual([4429, 4429]);
    await Promise.all(clients.map((client) => client.waitForFrames('message.new')));
  });

  test('returns 400 without an upgrade', async () => {
    expect((await server.as(await createUser(server.context)).get('/ws')).status).toBe(400);
  });

  test('closes only the socket of the session that signs out', async () => {
    const user = await createUser(server.context);
    const phone = await connectSocket(server.url, user);
    const tablet = await connectSocket(server.url, {
      token: await createSession(server.context, user.id),
    });

    await server.as(user).post('/auth/signout');

    expect(await phone.closed).toBe(CLOSE_CODES.sessionEnded);
    tablet.send({ type: 'ping' });
    expect(await tablet.waitForFrames('pong')).toHaveLength(1);
  });

  test('closes the socket with 1009 when a frame exceeds 64 kB', async () => {
    const client = await connectSocket(server.url, await createUser(server.context));

    client.socket.send('x'.repeat(MAX_FRAME_BYTES + 1));

    expect(await client.closed).toBe(1009);
  });

  test.each([
    ['is not JSON', '{"type":'],
    ['is null', 'null'],
    ['is binary', Buffer.from([0, 255, 1])],
    ['has an unknown type', '{"type":"message.edit"}'],
    ['is deeply nested', '['.repeat(20_000) + ']'.repeat(20_000)],
    [
      'has a negative sequence',
      JSON.stringify({ type: 'conversation.read', conversationId: randomUUID(), sequence: -1 }),
    ],
  ])('answers a frame that %s with an error and stays open', async (_condition, data) => {
    const client = await connectSocket(server.url, await createUser(server.context));

    client.socket.send(data);
    client.send({ type: 'ping' });

    await client.waitForFrames('pong');
    expect(client.getFrames('message.error')).toEqual([
      {
        type: 'message.error',
        clientId: null,
        error: expect.objectContaining({
          code: expect.stringMatching(/malformed_request|invalid_input/),
          message: expect.any(String),
        }),
      },
    ]);
  });
});

describe('message.send', () => {
  test('is acknowledged and reaches every device of both members', async () => {
    const { ada, ben, conversationId } = await createConversationPair(server.context);
    const [adaPhone, ...otherDevices] = await Promise.all(
      [ada, ada, ben, ben].map((user) => connectSocket(server.url, user)),
    );

    const reply = await adaPhone.sendMessage(conversationId, '  Hello  ');

    const message = expect.objectContaining({ senderId: ada.id, body: 'Hello', sequence: 1 });
    expect(reply).toMatchObject({ type: 'message.ack', message });
    for (const device of otherDevices) {
      expect(await device.waitForFrames('message.new')).toEqual([{ type: 'message.new', message }]);
    }
  });

  test('delivers 4,000 characters that each take four bytes', async () => {
    const { ada, ben, conversationId } = await createConversationPair(server.context);
    const recipient = await connectSocket(server.url, ben);
    const body = '🧪'.repeat(4000);

    await (await connectSocket(server.url, ada)).sendMessage(conversationId, body);

    expect((await recipient.waitForFrames('message.new'))[0].message.body).toBe(body);
  });

  test.each([
    ['blank', '  '],
    ['too long', 'x'.repeat(4001)],
    ['a NUL byte', 'a\0b'],
    ['a lone surrogate', '\ud800'],
  ])('is refused when the body is %s', async (_condition, body) => {
    const { ada, conversationId } = await createConversationPair(server.context);

    const reply = await (await connectSocket(server.url, ada)).sendMessage(conversationId, body);

    expect(reply).toMatchObject({ type: 'message.error', error: { code: 'invalid_input' } });
    expect(reply).not.toHaveProperty('retryAfterSeconds');
    expect(await server.context.db.$count(messages)).toBe(0);
  });

  test('keeps the order of frames that are sent without waiting', async () => {
    const { ada, ben, conversationId } = await createConversationPair(server.context);
    const [sender, recipient] = await Promise.all(
      [ada, ben].map((user) => connectSocket(server.url, user)),
    );
    const bodies = Array.from({ length: 60 }, (_, index) => `Message ${index}`);

    await Promise.all(bodies.map((body) => sender.sendMessage(conversationId, body)));

    const frames = await recipient.waitForFrames('message.new', bodies.length);
    expect(frames.map((frame) => frame.message.body)).toEqual(bodies);
  });

  test('reports a database failure as transient and lets no later frame overtake it', async () => {
    const { ada, conversationId } = await createConversationPair(server.context);
    const { db } = server.context;
    await db.execute(
      sql`alter table messages add constraint failure_check check (body <> 'First')`,
    );
    onTestFinished(() =>
      db.execute(sql`alter table messages drop constraint failure_check`).then(),
    );
    const logError = vi.spyOn(server.context.logger, 'error').mockImplementation(() => undefined);
    onTestFinished(() => logError.mockRestore());
    const client = await connectSocket(server.url, ada);

    const reply = client.sendMessage(conversationId, 'First');
    client.send({ type: 'message.send', clientId: randomUUID(), conversationId, body: 'Second' });

    expect(await reply).toMatchObject({ error: { code: 'internal_error' }, retryAfterSeconds: 1 });
    expect(await client.closed).toBe(CLOSE_CODES.interrupted);
    expect(await db.$count(messages)).toBe(0);
  });
});

describe('events', () => {
  test('conversation.read reaches the other member', async () => {
    const { ada, ben, conversationId } = await createConversationPair(server.context);
    await createMessage(server.context, conversationId, ada);
    const [sender, reader] = await Promise.all(
      [ada, ben].map((user) => connectSocket(server.url, user)),
    );

    reader.send({ type: 'conversation.read', conversationId, sequence: 1 });

    expect(await sender.waitForFrames('conversation.read')).toEqual([
      { type: 'conversation.read', conversationId, userId: ben.id, sequence: 1 },
    ]);
  });

  test('notification.new tells the recipient of a message', async () => {
    const { ada, ben, conversationId } = await createConversationPair(server.context);
    const client = await connectSocket(server.url, ben);

    await createMessage(server.context, conversationId, ada);

    expect(await client.waitForFrames('notification.new')).toMatchObject([
      { notification: { type: 'message', refId: conversationId } },
    ]);
  });

  test('conversation.new describes the conversation from the recipient’s side', async () => {
    const [ada, ben] = [await createUser(server.context), await createUser(server.context)];
    await createConnection(server.context, ada, ben);
    const client = await connectSocket(server.url, ben);

    await server.as(ada).post('/conversations', { userId: ben.id });

    const [frame] = await client.waitForFrames('conversation.new');
    expect(frame.conversation.otherMember.id).toBe(ada.id);
  });

  test('a user receives only the events that list them, without the list', async () => {
    const { ada, conversationId } = await createConversationPair(server.context);
    const unrelatedUser = await createUser(server.context);
    const client = await connectSocket(server.url, unrelatedUser);
    const change = { type: 'resource.changed', resource: 'task', id: randomUUID() } as const;

    await createMessage(server.context, conversationId, ada);
    await publishEvents(server.context, [{ ...change, userIds: [unrelatedUser.id, ada.id] }]);

    expect(await client.waitForFrames('resource.changed')).toEqual([change]);
    expect(client.getFrames('message.new')).toEqual([]);
  });

  test('a lost LISTEN connection closes the sockets, and delivery resumes by itself', async () => {
    const { ada, ben, conversationId } = await createConversationPair(server.context);
    const firstClient = await connectSocket(server.url, ben);

    await server.context.db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${LISTENER_APPLICATION_NAME}`);

    expect(await firstClient.closed).toBe(CLOSE_CODES.interrupted);
    const secondClient = await vi.waitFor(
      async () => {
        const client = await connectSocket(server.url, ben);
        client.send({ type: 'ping' });
        await vi.waitFor(() => expect(client.getFrames('pong')).toHaveLength(1));
        return client;
      },
      { timeout: 20_000 },
    );
    await createMessage(server.context, conversationId, ada);
    expect(await secondClient.waitForFrames('message.new')).toHaveLength(1);
  });
});
