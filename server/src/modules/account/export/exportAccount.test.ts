import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAccountFixture, MARKERS, PARTNER_MARKER } from '../../../../test/accountFixtures.ts';
import {
  createCompletedCollaboration,
  REVIEW_INPUT,
} from '../../../../test/collaborationFixtures.ts';
import { createBlock, createUser } from '../../../../test/factories.ts';
import { PNG_CONTENT } from '../../../../test/imageFactories.ts';
import { createReviewTarget } from '../../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';
import { storeAttachment } from '../../attachments/storeAttachment.ts';
import { exportAccount, FILE_CHUNK_BYTES } from './exportAccount.ts';

const server = setUpTestServer();

async function getExport(user) {
  return (await server.as(user).get('/me/export')).body;
}

test('GET /me/export contains every text that the user stored', async () => {
  const { user } = await createAccountFixture(server);
  const { fileContent, ...textMarkers } = MARKERS;

  const data = await getExport(user);

  for (const marker of Object.values(textMarkers)) {
    expect(JSON.stringify(data)).toContain(marker);
  }
  expect(data.files.map((file) => atob(file.base64Content)).sort()).toEqual([
    ...Array(3).fill(fileContent),
    PNG_CONTENT.toString('latin1'),
  ]);
});

test('GET /me/export names the tasks and proposals that carry a file', async () => {
  const { user, userTaskId } = await createAccountFixture(server);

  const { files } = await getExport(user);

  expect(files).toContainEqual(
    expect.objectContaining({
      tasks: [{ taskId: userTaskId, isPrivate: true }],
      proposalIds: [expect.any(String)],
    }),
  );
});

test('GET /me/export has records in every list when the user has used every feature', async () => {
  const { user, partner } = await createAccountFixture(server);

  const data = await getExport(user);

  expect(Object.keys(data).filter((name) => data[name].length === 0)).toEqual([
    'connectionRequestsReceived',
  ]);
  expect(data.following[0].person).toEqual({ id: partner.id, displayName: 'Lena Brandt' });
  expect(data.savedTasks[0].task.title).toBe('Task about oxides');
  expect(data.tasks[0].fields).toEqual(['Materials chemistry']);
});

test('GET /me/export omits the other party’s address, messages and pending proposals', async () => {
  const { user } = await createAccountFixture(server);

  expect(JSON.stringify(await getExport(user))).not.toContain(PARTNER_MARKER);
});

test('GET /me/export is unchanged by an unreleased review about the user', async () => {
  const { owner, collaborator, path } = await createCompletedCollaboration(server.context);
  server.clock.freeze();
  const dataBeforeReview = await getExport(owner);

  await server.as(collaborator).post(`${path}/reviews`, REVIEW_INPUT);

  expect(await getExport(owner)).toEqual(dataBeforeReview);
  expect((await getExport(collaborator)).reviewsWritten).toMatchObject([REVIEW_INPUT]);
});

test('GET /me/export omits a hidden review about the user', async () => {
  const { reader } = await createReviewTarget(server.context, { hiddenAt: new Date() });

  expect((await getExport(reader)).reviewsReceived).toEqual([]);
});

test('GET /me/export is unchanged when the user’s request is declined and they are blocked', async () => {
  const [user, addressee, blocker] = await Promise.all(
    [1, 2, 3].map(() => createUser(server.context)),
  );
  const { body } = await server.as(user).post('/connections', { addresseeId: addressee.id });
  server.clock.freeze();
  const dataBeforeRefusals = await getExport(user);

  await server.as(addressee).post(`/connections/${body.id}/decline`);
  await createBlock(server.context, blocker, user);

  expect(await getExport(user)).toEqual(dataBeforeRefusals);
});

test('GET /me/export returns a download when the user is suspended', async () => {
  const user = await createUser(server.context, { suspendedAt: new Date() });

  const { status, headers, body } = await server.as(user).get('/me/export');

  expect(status).toBe(200);
  expect(headers.get('content-disposition')).toBe('attachment; filename="etal-export.json"');
  expect(body).toMatchObject({ profile: { email: user.email }, files: [] });
});

test('exportAccount streams a large file whole, in chunks of bounded size', async () => {
  const user = await createUser(server.context);
  const content = randomBytes(5 * FILE_CHUNK_BYTES + 1);
  const file = { fileName: 'data.bin', mediaType: 'application/octet-stream', content };
  await storeAttachment(server.context, user.id, file);

  const chunks = await Array.fromAsync(await exportAccount(server.context, user.id));

  const { files } = JSON.parse(Buffer.concat(chunks).toString());
  expect(files[0].base64Content).toBe(content.toString('base64'));
  expect(Math.max(...chunks.map((chunk) => chunk.length))).toBe((FILE_CHUNK_BYTES * 4) / 3);
});
