import { describe, expect, test } from 'vitest';
import { createUpload } from '../../../test/attachmentFactories.ts';
import { createConversationPair } from '../../../test/conversationFactories.ts';
import { createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { attachments, conversationAttachments } from '../../db/schema/index.ts';
import { DAY_MS, HOUR_MS } from '../../utils/time.ts';
import { purgeUnclaimedAttachments } from './deleteAttachments.ts';
import { BYTES_PER_MB, UPLOAD_SIZE_LIMIT } from './schemas.ts';
import { claimAttachment, storeAttachment } from './storeAttachment.ts';

const server = setUpTestServer();

async function storeFile(content = Buffer.from('1,2')) {
  const { id: viewerId } = await createUser(server.context);
  const file = { fileName: 'pattern.csv', mediaType: 'text/csv', content };
  return { viewerId, id: (await storeAttachment(server.context, viewerId, file)).id };
}

test('storeAttachment throws 413 for content over the size limit', async () => {
  const content = Buffer.alloc(UPLOAD_SIZE_LIMIT.maxBytes + 1);

  await expect(storeFile(content)).rejects.toMatchObject({ status: 413 });
});

describe('storeAttachment at the user’s quota', () => {
  async function fillQuota(user: { id: string }) {
    const id = await createUpload(server.context, user);
    await server.context.db.update(attachments).set({ byteCount: 100 * BYTES_PER_MB });
    return id;
  }

  test('evicts the upload of an earlier draft', async () => {
    const user = await createUser(server.context);
    await fillQuota(user);
    server.clock.advance(2 * HOUR_MS);

    const id = await createUpload(server.context, user);

    expect(await server.context.db.select().from(attachments)).toMatchObject([{ id }]);
  });

  test('throws 413 if the upload is recent', async () => {
    const user = await createUser(server.context);
    await fillQuota(user);

    await expect(createUpload(server.context, user)).rejects.toMatchObject({ status: 413 });
  });

  test('throws 413 if the upload is claimed', async () => {
    const user = await createUser(server.context);
    await claimAttachment(server.context, user.id, await fillQuota(user));
    server.clock.advance(2 * HOUR_MS);

    await expect(createUpload(server.context, user)).rejects.toMatchObject({ status: 413 });
  });

  test('throws 413 if the upload is for a conversation', async () => {
    const { ada, conversationId } = await createConversationPair(server.context);
    const attachmentId = await fillQuota(ada);
    await server.context.db
      .insert(conversationAttachments)
      .values({ attachmentId, conversationId, createdAt: server.clock.now() });
    server.clock.advance(2 * HOUR_MS);

    await expect(createUpload(server.context, ada)).rejects.toMatchObject({ status: 413 });
  });
});

test('claimAttachment throws 404 for another user’s upload', async () => {
  const { id } = await storeFile();
  const otherUser = await createUser(server.context);

  await expect(claimAttachment(server.context, otherUser.id, id)).rejects.toMatchObject({
    status: 404,
  });
});

test('claimAttachment throws 404 for an upload that is already claimed', async () => {
  const { viewerId, id } = await storeFile();
  await claimAttachment(server.context, viewerId, id);

  await expect(claimAttachment(server.context, viewerId, id)).rejects.toMatchObject({
    status: 404,
  });
});

test('purgeUnclaimedAttachments keeps a claimed file that belongs to no conversation', async () => {
  const { viewerId, id } = await storeFile();
  await claimAttachment(server.context, viewerId, id);
  server.clock.advance(8 * DAY_MS);

  await purgeUnclaimedAttachments(server.context);

  expect(await server.context.db.$count(attachments)).toBe(1);
});
