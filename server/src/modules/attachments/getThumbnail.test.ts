import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createConversationPair } from '../../../test/conversationFactories.ts';
import { createImage, createImageMessage, downloadBytes } from '../../../test/imageFactories.ts';
import { createFileMessage } from '../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { attachments, attachmentThumbnails, messages } from '../../db/schema/index.ts';

const server = setUpTestServer();

async function sendImage(content?: Buffer) {
  const { ada, conversationId } = await createConversationPair(server.context);
  const id = await createImageMessage(server.context, conversationId, ada, content);
  return { ada, id, path: `/attachments/${id}/thumbnail` };
}

test('getThumbnail resizes an image that was stored without a thumbnail', async () => {
  const { ada, path } = await sendImage(await createImage(2000, 1000).png().toBuffer());

  const thumbnail = await downloadBytes(server.url + path, ada);

  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 660, height: 495 });
});

test('getThumbnail does not decode the original again', async () => {
  const { ada, path } = await sendImage();
  const thumbnail = await downloadBytes(server.url + path, ada);
  await server.context.db.update(attachments).set({ content: Buffer.from('overwritten') });

  expect(await downloadBytes(server.url + path, ada)).toEqual(thumbnail);
});

test('getThumbnail answers concurrent first requests', async () => {
  const { ada, path } = await sendImage();

  const responses = await Promise.all([1, 2, 3].map(() => server.as(ada).get(path)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('getThumbnail returns 404 for a corrupt image, and records the attempt', async () => {
  const { ada, path } = await sendImage(Buffer.from('A1,soil'));

  expect((await server.as(ada).get(path)).status).toBe(404);
  expect(await server.context.db.select().from(attachmentThumbnails)).toMatchObject([
    { content: null },
  ]);
});

test('getThumbnail returns 404 for a document', async () => {
  const { ada, conversationId } = await createConversationPair(server.context);
  const { attachmentId } = await createFileMessage(server.context, conversationId, ada, 'a.txt');

  expect((await server.as(ada).get(`/attachments/${attachmentId}/thumbnail`)).status).toBe(404);
});

test('getThumbnail returns 404 once the message is hidden', async () => {
  const { ada, path } = await sendImage();
  await server.as(ada).get(path);

  await server.context.db.update(messages).set({ hiddenAt: server.clock.now() });

  expect((await server.as(ada).get(path)).status).toBe(404);
});

test('DELETE /attachments/:id deletes the thumbnail', async () => {
  const { ada, id, path } = await sendImage();
  await server.as(ada).get(path);

  await server.as(ada).delete(`/attachments/${id}`);

  expect(await server.context.db.$count(attachmentThumbnails)).toBe(0);
});
