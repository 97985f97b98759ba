import type { MiddlewareHandler } from 'hono';
import { addQueueKeys } from '../db/transaction.ts';
import type { Environment } from './environment.ts';

export const setQueueKeys: MiddlewareHandler<Environment> = async (c, next) => {
  c.set('context', addQueueKeys(c.var.context, c.var.viewer.id, c.req.param('id')));
  await next();
};
