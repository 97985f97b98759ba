import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { describe, expect, test } from 'vitest';
import { createConversationPair, createMessage } from '../../../../test/conversationFactories.ts';
import { createUser } from '../../../../test/factories.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';
import { attachments, connections, messages } from '../../../db/schema/index.ts';
import { DAY_MS } from '../../../utils/time.ts';
import { purgeUnclaimedAttachments } from '../../attachments/deleteAttachments.ts';
import { BYTES_PER_MB, MAX_ATTACHMENT_BYTES } from '../../attachments/schemas.ts';
import { CHUNK_BYTES, streamAttachmentContent } from '../../attachments/streamAttachmentContent.ts';

const server = setUpTestServer({ ATTACHMENT_TOTAL_MB: '150' });

function uploadFile(
  user: { token: string },
  conversationId: string,
  {
    fileName = 'scan.xy',
    mediaType = 'text/plain',
    content = Buffer.from('10.0 153'),
    headers = {},
  } = {},
) {
  const query = new URLSearchParams({ fileName, mediaType });
  return server.as(user).post(`/conversations/${conversationId}/attachments?${query}`, content, {
    'content-type': 'application/octet-stream',
    ...headers,
  });
}

async function createSentFile(file?: Parameters<typeof uploadFile>[2]) {
  const pair = await createConversationPair(server.context);
  const { body } = await uploadFile(pair.ada, pair.conversationId, file);
  const message = await createMessage(server.context, pair.conversationId, pair.ada, '', body.id);
  return { ...pair, message, path: `/attachments/${body.id}` };
}

describe('POST /conversations/:id/attachments', () => {
  test('accepts a file of exactly 10 MB', async () => {
    const { ada, conversationId } = await createConversationPair(server.context);

    const response = await uploadFile(ada, conversationId, {
      content: Buffer.alloc(MAX_ATTACHMENT_BYTES),
    });

    expect(response).toMatchObject({ status: 201, body: { byteCount: MAX_ATTACHMENT_BYTES } });
  });

  test('returns 413 for a larger file before any of its bytes are sent', async () => {
    const { ada, conversationId } = await createConversationPair(server.context);
    const outgoing = request(
      `${server.url}/conversations/${conversationId}/attachments?fileName=a.pdf`,
      {
        method: 'POST',
        headers: {
          authorization: `Bearer ${ada.token}`,
          'content-length': MAX_ATTACHMENT_BYTES + 1,
        },
      },
    );

    outgoing.flushHeaders();

    const [response]: IncomingMessage[] = await once(outgoing, 'response');
    outgoing.destroy();
    expect(response.statusCode).toBe(413);
  });

  test.each([
    ['an empty file', { content: Buffer.alloc(0) }],
    ['a program', { fileName: 'Setup.EXE' }],
    ['a media type with a line break', { mediaType: 'text/plain\r\nX: 1' }],
  ])('returns 422 for %s', async (_condition, file) => {
    const { ada, conversationId } = await createConversationPair(server.context);

    expect((await uploadFile(ada, conversationId, file)).status).toBe(422);
  });

  test('returns 404 to a non-member', async () => {
    const { conversationId } = await createConversationPair(server.context);

    expect((await uploadFile(await createUser(server.context), conversationId)).status).toBe(404);
  });

  test('returns 403 in a read-only conversation', async () => {
    const { ada, conversationId } = await createConversationPair(server.context);
    await server.context.db.delete(connections);

    expect((await uploadFile(ada, conversationId)).status).toBe(403);
  });

  test('stores one file when the Idempotency-Key is repeated', async () => {
    const { ada, conversationId } = await createConversationPair(server.context);
    const file = { headers: { 'idempotency-key': 'key' } };

    await uploadFile(ada, conversationId, file);
    await uploadFile(ada, conversationId, file);

    expect(await server.context.db.$count(attachments)).toBe(1);
  });

  test('returns 413 only to the user who already stores 100 MB', async () => {
    const { ada, ben, conversationId } = await createSentFile();
    await server.context.db.update(attachments).set({ byteCount: 100 * BYTES_PER_MB });

    expect(await uploadFile(ada, conversationId)).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('100 MB') },
    });
    expect((await uploadFile(ben, conversationId)).status).toBe(201);
  });

  test('returns 413 when the server stores ATTACHMENT_TOTAL_MB', async () => {
    const { ben, conversationId } = await createSentFile();
    await server.context.db.update(attachments).set({ byteCount: 150 * BYTES_PER_MB });

    expect((await uploadFile(ben, conversationId)).status).toBe(413);
  });
});

describe('sendMessage with an attachment', () => {
  test('shows the file to the other member and lists it', async () => {
    const { ben, conversationId, message } = await createSentFile();

    const { body } = await server.as(ben).get(`/conversations/${conversationId}/attachments`);

    expect(message.attachment).toMatchObject({ fileName: 'scan.xy', byteCount: 8, isImage: false });
    expect(body.items).toEqual([message.attachment]);
  });

  test('refuses a file that a message already carries', async () => {
    const { ada, conversationId, message } = await createSentFile();

    await expect(
      createMessage(server.context, conversationId, ada, '', message.attachment?.id),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('refuses another user’s upload', async () => {
    const { ada, ben, conversationId } = await createConversationPair(server.context);
    const { body } = await uploadFile(ada, conversationId);

    await expect(
      createMessage(server.context, conversationId, ben, '', body.id),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

test('streamAttachmentContent fails when the file is deleted before its next chunk is read', async () => {
  const { message } = await createSentFile({ content: Buffer.alloc(3 * CHUNK_BYTES) });
  const reader = streamAttachmentContent(server.context, message.attachment).getReader();
  await reader.read();

  await server.context.db.delete(attachments);

  await expect(reader.read()).rejects.toMatchObject({ code: 'not_found' });
});

describe('GET /attachments/:id/content', () => {
  test('returns every byte of a file that spans several chunks', async () => {
    const content = randomBytes(2 * CHUNK_BYTES + 1);
    const { ben, path } = await createSentFile({ content });

    const response = await fetch(`${server.url}${path}/content`, {
      headers: { authorization: `Bearer ${ben.token}` },
    });

    expect(content.equals(await response.bytes())).toBe(true);
  });

  test('serves a page as a download that a browser cannot run', async () => {
    const { ben, path } = await createSentFile({ fileName: 'page.html', mediaType: 'text/html' });

    const { body, headers } = await server.as(ben).get(`${path}/content`);

    expect(body).toBe('10.0 153');
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment; filename="?page\.html/),
      'x-content-type-options': 'nosniff',
    });
  });

  test('encodes the name and replaces its path and control characters', async () => {
    const { ben, path } = await createSentFile({ fileName: '../試料\r\n\u202e"1".pdf' });

    const { headers } = await server.as(ben).get(`${path}/content`);

    expect(headers.get('content-disposition')).toContain(
      `filename*=UTF-8''${encodeURIComponent('.._試料___"1".pdf')}`,
    );
  });

  test('returns 404 to a non-member', async () => {
    const { path } = await createSentFile();

    expect((await server.as(await createUser(server.context)).get(`${path}/content`)).status).toBe(
      404,
    );
  });

  test('returns 404 to the other member until the file is sent', async () => {
    const { ada, ben, conversationId } = await createConversationPair(server.context);
    const { body } = await uploadFile(ada, conversationId);

    expect((await server.as(ben).get(`/attachments/${body.id}/content`)).status).toBe(404);
  });

  test('returns 404, and the list omits the file, once its message is hidden', async () => {
    const { ben, conversationId, path } = await createSentFile();
    await server.context.db.update(messages).set({ hiddenAt: new Date() });

    expect((await server.as(ben).get(`${path}/content`)).status).toBe(404);
    expect(
      (await server.as(ben).get(`/conversations/${conversationId}/attachments`)).body.items,
    ).toEqual([]);
  });
});

test('DELETE /attachments/:id deletes the file for its uploader only', async () => {
  const { ada, ben, path } = await createSentFile();

  expect((await server.as(ben).delete(path)).status).toBe(403);
  expect((await server.as(ada).delete(path)).status).toBe(204);
  expect(await server.context.db.$count(attachments)).toBe(0);
});

test('DELETE /attachments/:id marks the message and keeps its caption', async () => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  const { body: file } = await uploadFile(ada, conversationId, { fileName: 'scan.csv' });
  await createMessage(server.context, conversationId, ada, 'Without a file');
  await createMessage(server.context, conversationId, ada, 'The first run', file.id);

  await server.as(ada).delete(`/attachments/${file.id}`);

  const { body } = await server.as(ben).get(`/conversations/${conversationId}/messages`);
  expect(body.items).toMatchObject([
    { body: 'The first run', attachment: null, isAttachmentDeleted: true },
    { body: 'Without a file', attachment: null, isAttachmentDeleted: false },
  ]);
});

test('purgeUnclaimedAttachments deletes only uploads that stayed unsent for a week', async () => {
  const { ada, conversationId } = await createSentFile({ fileName: 'sent.csv' });
  await uploadFile(ada, conversationId, { fileName: 'abandoned.csv' });
  server.clock.advance(8 * DAY_MS);
  await uploadFile(ada, conversationId, { fileName: 'recent.csv' });

  await purgeUnclaimedAttachments(server.context);

  const rows = await server.context.db.select().from(attachments).orderBy(attachments.createdAt);
  expect(rows.map((row) => row.fileName)).toEqual(['sent.csv', 'recent.csv']);
});
