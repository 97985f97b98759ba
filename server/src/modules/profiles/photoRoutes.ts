import { resizedImageContent, sendResizedImage } from '../../http/resizedImage.ts';
import { createRouter, defineRoute, describeJson } from '../../http/router.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { createNotFoundError } from '../../errors.ts';
import { receiveUpload } from '../attachments/receiveUpload.ts';
import { binaryContent, UPLOAD_SIZE_LIMIT } from '../attachments/schemas.ts';
import { getMe } from './getMe.ts';
import { deleteOwnProfilePhoto, getProfilePhoto, setProfilePhoto } from './profilePhoto.ts';
import { meSchema } from './schemas.ts';

export const photosRouter = createRouter();

photosRouter.openapi(
  defineRoute({
    operationId: 'setProfilePhoto',
    summary: 'Add or replace your photo, from a JPEG, PNG, WebP or GIF file',
    description:
      'Up to 10 MB and 50 megapixels, 20 times an hour. Only a small square copy without metadata is kept.',
    method: 'put',
    path: '/me/photo',
    access: 'unsuspended',
    bodySizeLimit: UPLOAD_SIZE_LIMIT,
    request: { body: { required: true, content: binaryContent } },
    responses: { 200: describeJson(meSchema, 'The signed-in user') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    await receiveUpload(c.req.raw, (content) => setProfilePhoto(context, viewer.id, content));
    return c.json(await getMe(context, viewer.id), 200);
  },
);

photosRouter.openapi(
  defineRoute({
    operationId: 'deleteProfilePhoto',
    summary: 'Remove your photo',
    method: 'delete',
    path: '/me/photo',
    access: 'unsuspended',
    responses: { 200: describeJson(meSchema, 'The signed-in user') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    await deleteOwnProfilePhoto(context, viewer.id);
    return c.json(await getMe(context, viewer.id), 200);
  },
);

photosRouter.openapi(
  defineRoute({
    operationId: 'downloadProfilePhoto',
    summary: 'Download the photo that a user’s `photoId` names',
    method: 'get',
    path: '/users/{id}/photos/{photoId}',
    access: 'unsuspended',
    request: { params: idParamsSchema.extend({ photoId: idSchema }) },
    responses: { 200: { description: 'The resized photo', content: resizedImageContent } },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id, photoId } = c.req.valid('param');
    // During profile setup, users can read no profile but their own.
    if (!viewer.isProfileComplete && id !== viewer.id) {
      throw createNotFoundError('photo', photoId);
    }
    return sendResizedImage(c, await getProfilePhoto(context, viewer.id, id, photoId));
  },
);
