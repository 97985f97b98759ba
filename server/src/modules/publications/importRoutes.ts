import { createOnce, idempotencyHeadersSchema } from '../../http/idempotency.ts';
import {
  createRouter,
  defineRoute,
  describeJson,
  describeJsonBody,
  type BodySizeLimit,
} from '../../http/router.ts';
import { previewImport } from './previewImport.ts';
import { importPublications } from './savePublications.ts';
import { importPreviewSchema, importResultSchema, publicationImportSchema } from './schemas.ts';

const IMPORT_SIZE_LIMIT: BodySizeLimit = {
  maxBytes: 5 * 1024 * 1024,
  userMessage: 'An import can be up to 5 MB. Split the file, or export it without abstracts.',
};

export const importRouter = createRouter();

importRouter.openapi(
  defineRoute({
    operationId: 'parsePublications',
    summary: 'Read a BibTeX or RIS file without storing anything',
    method: 'post',
    path: '/me/publications/parse',
    access: 'unsuspended',
    bodySizeLimit: IMPORT_SIZE_LIMIT,
    request: {
      body: {
        required: true,
        content: { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } },
      },
    },
    responses: { 200: describeJson(importPreviewSchema, 'The entries that were read and skipped') },
  }),
  async (c) => {
    const bytes = new Uint8Array(await c.req.arrayBuffer());
    return c.json(await previewImport(c.var.context, c.var.viewer.id, bytes), 200);
  },
);

importRouter.openapi(
  defineRoute({
    operationId: 'importPublications',
    summary: 'Add many publications, leaving out duplicates',
    method: 'post',
    path: '/me/publications/import',
    access: 'unsuspended',
    bodySizeLimit: IMPORT_SIZE_LIMIT,
    request: { headers: idempotencyHeadersSchema, body: describeJsonBody(publicationImportSchema) },
    responses: { 201: describeJson(importResultSchema, 'How many were added and left out') },
  }),
  async (c) => {
    const resultJson = await createOnce(c, async (context) =>
      JSON.stringify(await importPublications(context, c.var.viewer.id, c.req.valid('json').items)),
    );
    return c.json(importResultSchema.parse(JSON.parse(resultJson)), 201);
  },
);
