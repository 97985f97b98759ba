import type { MiddlewareHandler } from 'hono';
import type { Environment } from './environment.ts';

/** A write locks its viewer's row and, as a rule, the row that its path names. */
export const setQueueKeys: MiddlewareHandler<Environment> = async (c, next) => {
  const resourceId = c.req.param('id');
  const queueKeys = [
    `viewer ${c.var.viewer.id}`,
    ...(resourceId ? [`resource ${resourceId}`] : []),
  ];
  c.set('context', { ...c.var.context, queueKeys });
  await next();
};
