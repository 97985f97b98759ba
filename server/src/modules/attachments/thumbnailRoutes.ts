import { resizedImageContent, sendResizedImage } from '../../http/resizedImage.ts';
import { createRouter, defineRoute } from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getThumbnail } from './getThumbnail.ts';

export const thumbnailsRouter = createRouter();

thumbnailsRouter.openapi(
  defineRoute({
    operationId: 'downloadThumbnail',
    summary: 'Download the thumbnail of a JPEG, PNG, WebP or GIF file',
    method: 'get',
    path: '/attachments/{id}/thumbnail',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 200: { description: 'The centre of the image', content: resizedImageContent } },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    return sendResizedImage(c, await getThumbnail(context, viewer.id, c.req.valid('param').id));
  },
);
