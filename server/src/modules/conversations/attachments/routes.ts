import { createOnce, idempotencyHeadersSchema } from '../../../http/idempotency.ts';
import { createRouter, defineRoute, describeJson } from '../../../http/router.ts';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../../http/schemas.ts';
import { getAttachment } from '../../attachments/getAttachment.ts';
import { receiveUpload } from '../../attachments/receiveUpload.ts';
import {
  attachmentSchema,
  binaryContent,
  UPLOAD_SIZE_LIMIT,
  uploadQuerySchema,
} from '../../attachments/schemas.ts';
import { deleteAttachment } from './deleteAttachment.ts';
import { getAttachmentPage } from './getAttachments.ts';
import { assertCanUpload, uploadAttachment } from './uploadAttachment.ts';

export const attachmentsRouter = createRouter();

attachmentsRouter.openapi(
  defineRoute({
    operationId: 'uploadAttachment',
    summary: 'Upload a file for a later message.send frame to carry',
    method: 'post',
    path: '/conversations/{id}/attachments',
    access: 'listed',
    bodySizeLimit: UPLOAD_SIZE_LIMIT,
    request: {
      params: idParamsSchema,
      query: uploadQuerySchema,
      headers: idempotencyHeadersSchema,
      body: { required: true, content: binaryContent },
    },
    responses: { 201: describeJson(attachmentSchema, 'The stored file') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const file = { ...c.req.valid('query'), conversationId: c.req.valid('param').id };
    await assertCanUpload(context, viewer.id, file);
    const id = await receiveUpload(c.req.raw, (content) =>
      createOnce(
        c,
        (context) => uploadAttachment(context, viewer.id, { ...file, content }),
        content,
      ),
    );
    return c.json(await getAttachment(context, viewer.id, id), 201);
  },
);

attachmentsRouter.openapi(
  defineRoute({
    operationId: 'listAttachments',
    summary: 'List the files of a conversation, newest first',
    method: 'get',
    path: '/conversations/{id}/attachments',
    access: 'member',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: { 200: describeJson(createPageSchema(attachmentSchema), 'A page of files') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    return c.json(await getAttachmentPage(context, viewer.id, id, c.req.valid('query')), 200);
  },
);

attachmentsRouter.openapi(
  defineRoute({
    operationId: 'deleteAttachment',
    summary: 'Delete a file that the viewer sent in a conversation or has not used yet',
    description:
      'A message that carried the file keeps its caption and gets `isAttachmentDeleted`.',
    method: 'delete',
    path: '/attachments/{id}',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The file is deleted' } },
  }),
  async (c) => {
    await deleteAttachment(c.var.context, c.var.viewer.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
