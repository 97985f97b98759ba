import { z } from '@hono/zod-openapi';
import {
  getIdempotencyKeyStatus,
  idempotencyKeyStatusSchema,
  MAX_KEY_LENGTH,
} from './idempotency.ts';
import { createRouter, defineRoute, describeJson } from './router.ts';
import { createTextSchema } from './schemas.ts';

export const idempotencyRouter = createRouter();

idempotencyRouter.openapi(
  defineRoute({
    operationId: 'getIdempotencyKeyStatus',
    summary: 'Tell whether a create with one of your Idempotency-Keys went through',
    method: 'get',
    path: '/me/idempotency-key',
    access: 'unsuspended',
    request: { query: z.object({ key: createTextSchema(1, MAX_KEY_LENGTH) }) },
    responses: { 200: describeJson(idempotencyKeyStatusSchema, 'The status of the key') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    return c.json(await getIdempotencyKeyStatus(context, viewer.id, c.req.valid('query').key), 200);
  },
);
