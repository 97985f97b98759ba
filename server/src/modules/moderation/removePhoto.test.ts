import { expect, test } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { createProfilePhoto, downloadBytes } from '../../../test/imageFactories.ts';
import {
  createModerator,
  createOpenCase,
  createSpamReport,
} from '../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { profilePhotos } from '../../db/schema/index.ts';

const server = setUpTestServer();

const DECISION = { action: 'remove_photo', reason: 'It shows someone else.' };

async function reportProfile() {
  const ada = await createUser(server.context);
  const photoId = await createProfilePhoto(server.context, ada);
  const reporter = await createUser(server.context);
  const target = { targetType: 'user', targetId: ada.id } as const;
  const reportId = await createSpamReport(server.context, reporter, target);
  const moderator = await createModerator(server.context);
  const resolve = () =>
    server.as(moderator).post(`/moderation/reports/${reportId}/resolve`, DECISION);
  return { ada, photoId, reportId, moderator, resolve };
}

test('a report keeps a copy of a photo that its user then deletes', async () => {
  const { ada, photoId, reportId, moderator } = await reportProfile();
  const photo = await downloadBytes(`${server.url}/users/${ada.id}/photos/${photoId}`, ada);

  await server.as(ada).delete('/me/photo');

  const copyUrl = `${server.url}/moderation/reports/${reportId}/attachment`;
  expect(await downloadBytes(copyUrl, moderator)).toEqual(photo);
});

test('removePhoto deletes the photo and resolves the case, without hiding the profile', async () => {
  const { resolve } = await reportProfile();

  const { body } = await resolve();

  expect(body).toMatchObject({ status: 'resolved', hiddenReason: null, author: { photoId: null } });
  expect(await server.context.db.$count(profilePhotos)).toBe(0);
});

test('removePhoto tells the user the reason', async () => {
  const { ada, resolve } = await reportProfile();

  await resolve();

  expect((await server.as(ada).get('/notifications')).body.items).toMatchObject([
    { type: 'photo_removed', explanation: expect.stringContaining(DECISION.reason) },
  ]);
});

test('actDirectly removes a photo without a report', async () => {
  const ada = await createUser(server.context);
  await createProfilePhoto(server.context, ada);

  await server
    .as(await createModerator(server.context))
    .post('/moderation/actions', { ...DECISION, targetType: 'user', targetId: ada.id });

  expect((await server.as(ada).get('/me')).body.photoId).toBeNull();
});

test('resolveReport returns 409 for remove_photo on a profile without one', async () => {
  const { moderator, resolvePath } = await createOpenCase(server.context, 'user');

  expect((await server.as(moderator).post(resolvePath, DECISION)).status).toBe(409);
});

test('resolveReport returns 409 for remove_photo on a task', async () => {
  const { author, moderator, resolvePath } = await createOpenCase(server.context, 'task');
  await createProfilePhoto(server.context, author);

  expect((await server.as(moderator).post(resolvePath, DECISION)).status).toBe(409);
});
