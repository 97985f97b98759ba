import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createBlock, createUser } from '../../../test/factories.ts';
import {
  createImage,
  createProfilePhoto,
  downloadBytes,
  PNG_CONTENT,
} from '../../../test/imageFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { profilePhotos } from '../../db/schema/index.ts';
import { UPLOAD_SIZE_LIMIT } from '../attachments/schemas.ts';

const server = setUpTestServer();

function putPhoto(user: { token: string }, content: Buffer = PNG_CONTENT) {
  return server.as(user).put('/me/photo', content, { 'content-type': 'application/octet-stream' });
}

async function createUserWithPhoto() {
  const ada = await createUser(server.context);
  const photoId = await createProfilePhoto(server.context, ada);
  return { ada, photoId, path: `/users/${ada.id}/photos/${photoId}` };
}

describe('PUT /me/photo', () => {
  test('stores a resized photo that another member can download', async () => {
    const ada = await createUser(server.context);
    const ben = await createUser(server.context);

    await putPhoto(ada, await createImage(1200, 900).jpeg().toBuffer());

    const { photoId } = (await server.as(ben).get(`/users/${ada.id}`)).body;
    const photo = await downloadBytes(`${server.url}/users/${ada.id}/photos/${photoId}`, ben);
    expect(await sharp(photo).metadata()).toMatchObject({ width: 384, height: 384 });
  });

  test('invalidates the id of the photo that it replaces', async () => {
    const { ada, path } = await createUserWithPhoto();

    await putPhoto(ada, await createImage(8, 8, 'red').png().toBuffer());

    expect((await server.as(ada).get(path)).status).toBe(404);
  });

  test('returns 422 and keeps the photo for a file that is no image', async () => {
    const { ada, path } = await createUserWithPhoto();

    expect((await putPhoto(ada, Buffer.from('A1,soil'))).status).toBe(422);
    expect((await server.as(ada).get(path)).status).toBe(200);
  });

  test('returns 413 for more than 10 MB', async () => {
    const content = Buffer.alloc(UPLOAD_SIZE_LIMIT.maxBytes + 1);

    expect((await putPhoto(await createUser(server.context), content)).status).toBe(413);
  });

  test('returns 429 after 20 uploads, refused ones included', async () => {
    const ada = await createUser(server.context);
    await Promise.all(Array.from({ length: 20 }, () => putPhoto(ada, Buffer.from('A1,soil'))));

    expect((await putPhoto(ada)).status).toBe(429);
  });
});

test('DELETE /me/photo deletes the content and the id', async () => {
  const { ada } = await createUserWithPhoto();

  const { body } = await server.as(ada).delete('/me/photo');

  expect(body.photoId).toBeNull();
  expect(await server.context.db.$count(profilePhotos)).toBe(0);
});

describe('GET /users/:id/photos/:photoId', () => {
  test('returns their own photo to a user in profile setup', async () => {
    const newcomer = await createUser(server.context, { profileCompletedAt: null });
    const { photoId } = (await putPhoto(newcomer)).body;

    const response = await server.as(newcomer).get(`/users/${newcomer.id}/photos/${photoId}`);

    expect(response.status).toBe(200);
  });

  test('returns 404 for another’s photo to a user in profile setup', async () => {
    const { path } = await createUserWithPhoto();
    const newcomer = await createUser(server.context, { profileCompletedAt: null });

    expect((await server.as(newcomer).get(path)).status).toBe(404);
  });

  test('returns 404 to the user’s blocker', async () => {
    const { ada, path } = await createUserWithPhoto();
    const ben = await createUser(server.context);
    await createBlock(server.context, ben, ada);

    expect((await server.as(ben).get(path)).status).toBe(404);
  });
});
