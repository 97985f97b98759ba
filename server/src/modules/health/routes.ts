import { z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { ApiError } from '../../errors.ts';
import { createRouter, defineRoute, describeJson } from '../../http/router.ts';

const healthSchema = z.object({ status: z.literal('ok') });

export const healthRouter = createRouter();

healthRouter.openapi(
  defineRoute({
    operationId: 'getLiveness',
    summary: 'Check that the process is running',
    method: 'get',
    path: '/healthz',
    access: 'public',
    responses: { 200: describeJson(healthSchema, 'The process is running') },
  }),
  (c) => c.json({ status: 'ok' as const }, 200),
);

healthRouter.openapi(
  defineRoute({
    operationId: 'getReadiness',
    summary: 'Check that the database is reachable',
    method: 'get',
    path: '/readyz',
    access: 'public',
    responses: { 200: describeJson(healthSchema, 'The server can take requests') },
  }),
  async (c) => {
    await c.var.context.db.execute(sql`select 1`).catch((cause: unknown) => {
      throw new ApiError('unavailable', 'The database is unreachable', { cause });
    });
    return c.json({ status: 'ok' as const }, 200);
  },
);
