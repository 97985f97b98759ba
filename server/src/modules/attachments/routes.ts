import { createRouter, defineRoute, describeJson } from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getAttachment } from './getAttachment.ts';
import { putAttachment } from './putAttachment.ts';
import { receiveUpload } from './receiveUpload.ts';
import {
  attachmentSchema,
  binaryContent,
  programExtensionSchema,
  UPLOAD_SIZE_LIMIT,
  uploadQuerySchema,
} from './schemas.ts';
import { assertFileNameAllowed } from './storeAttachment.ts';
import { buildDownloadHeaders, streamAttachmentContent } from './streamAttachmentContent.ts';

export const attachmentsRouter = createRouter();

attachmentsRouter.openAPIRegistry.register('ProgramExtension', programExtensionSchema);

attachmentsRouter.openapi(
  defineRoute({
    operationId: 'putAttachment',
    summary: 'Upload a file, under a new UUID, for a task or proposal to carry',
    description:
      'List the id in a task’s `files` or a proposal’s `fileIds`. Several of them can share it, ' +
      'and it counts once towards the quota. It is erased when the last one drops it, or after ' +
      '7 days if none lists it. An upload that exceeds the quota first evicts such unused files ' +
      'that are over an hour old.',
    method: 'put',
    path: '/attachments/{id}',
    access: 'member',
    bodySizeLimit: UPLOAD_SIZE_LIMIT,
    request: {
      params: idParamsSchema,
      query: uploadQuerySchema,
      body: { required: true, content: binaryContent },
    },
    responses: { 200: describeJson(attachmentSchema, 'The stored file') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const file = { ...c.req.valid('query'), id: c.req.valid('param').id };
    assertFileNameAllowed(file.fileName);
    const attachment = await receiveUpload(c.req.raw, (content) =>
      putAttachment(context, viewer.id, { ...file, content }),
    );
    return c.json(attachment, 200);
  },
);

attachmentsRouter.openapi(
  defineRoute({
    operationId: 'getAttachment',
    summary: 'Get the name, type and size of a file',
    method: 'get',
    path: '/attachments/{id}',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 200: describeJson(attachmentSchema, 'The file') },
  }),
  async (c) =>
    c.json(await getAttachment(c.var.context, c.var.viewer.id, c.req.valid('param').id), 200),
);

attachmentsRouter.openapi(
  defineRoute({
    operationId: 'downloadAttachment',
    summary: 'Download a file',
    method: 'get',
    path: '/attachments/{id}/content',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 200: { description: 'The bytes of the file', content: binaryContent } },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    const attachment = await getAttachment(context, viewer.id, id);
    return c.body(
      streamAttachmentContent(context, attachment),
      200,
      buildDownloadHeaders(attachment),
    );
  },
);
