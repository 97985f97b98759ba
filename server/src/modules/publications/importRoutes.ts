import { createMiddleware } from 'hono/factory';
import { consumeRateLimit } from '../../db/rateLimits.ts';
import type { Environment } from '../../http/environment.ts';
import { createOnce, idempotencyHeadersSchema } from '../../http/idempotency.ts';
import { limitJsonValueCount } from '../../http/limitJsonValueCount.ts';
import {
  createRouter,
  defineRoute,
  describeJson,
  describeJsonBody,
  type BodySizeLimit,
} from '../../http/router.ts';
import { MAX_KEYWORD_COUNT, MAX_PUBLICATION_COUNT, PUBLICATION_LIMIT_MESSAGE } from './limits.ts';
import { previewImport } from './previewImport.ts';
import { importPublications } from './savePublications.ts';
import { importPreviewSchema, importResultSchema, publicationImportSchema } from './schemas.ts';

const IMPORT_SIZE_LIMIT: BodySizeLimit = {
  maxBytes: 5 * 1024 * 1024,
  userMessage: 'An import can be up to 5 MB. Split the file, or export it without abstracts.',
};

/** Enough for a full profile's items as the preview gives them, with their keywords. */
const MAX_JSON_VALUE_COUNT = MAX_PUBLICATION_COUNT * (MAX_KEYWORD_COUNT + 10);

const limitImportRate = createMiddleware<Environment>(async (c, next) => {
  await consumeRateLimit(c.var.context, 'publicationImports', c.var.viewer.id);
  await next();
});

export const importRouter = createRouter();

importRouter.openapi(
  defineRoute({
    operationId: 'parsePublications',
    summary: 'Read a BibTeX, RIS or PubMed file without storing anything',
    description: 'A user can have one file parsed at a time.',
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
    const preview = await previewImport(c.var.context, c.var.viewer.id, bytes, c.req.raw.signal);
    return c.json(preview, 200);
  },
);

importRouter.openapi(
  defineRoute({
    operationId: 'importPublications',
    summary: 'Add many publications; a duplicate only fills in missing fields',
    description: 'A user can send 120 batches an hour.',
    method: 'post',
    path: '/me/publications/import',
    access: 'unsuspended',
    bodySizeLimit: IMPORT_SIZE_LIMIT,
    middleware: [
      limitImportRate,
      limitJsonValueCount(MAX_JSON_VALUE_COUNT, PUBLICATION_LIMIT_MESSAGE),
    ],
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
