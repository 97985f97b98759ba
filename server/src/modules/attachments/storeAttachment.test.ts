import { expect, test } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { attachments } from '../../db/schema/index.ts';
import { DAY_MS } from '../../utils/time.ts';
import { purgeUnclaimedAttachments } from './deleteAttachments.ts';
import { UPLOAD_SIZE_LIMIT } from './schemas.ts';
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
