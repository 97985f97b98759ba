import { createRouter, defineRoute, describeJson } from '../../http/router.ts';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.ts';
import { listSessions, revokeOtherSessions, revokeOwnSession } from './devices.ts';
import { sessionSchema } from './schemas.ts';

export const deviceRouter = createRouter();

deviceRouter.openapi(
  defineRoute({
    operationId: 'listSessions',
    summary: 'List the devices on which the user is signed in',
    method: 'get',
    path: '/me/sessions',
    access: 'unsuspended',
    request: { query: pageQuerySchema },
    responses: { 200: describeJson(createPageSchema(sessionSchema), 'The latest sign-in first') },
  }),
  async (c) =>
    c.json(
      await listSessions(
        c.var.context,
        c.var.viewer.id,
        c.var.viewer.sessionId,
        c.req.valid('query'),
      ),
      200,
    ),
);

deviceRouter.openapi(
  defineRoute({
    operationId: 'revokeOtherSessions',
    summary: 'Sign out every other device',
    method: 'delete',
    path: '/me/sessions',
    access: 'unsuspended',
    responses: { 204: { description: 'Only the current session remains' } },
  }),
  async (c) => {
    await revokeOtherSessions(c.var.context, c.var.viewer.id, c.var.viewer.sessionId);
    return c.body(null, 204);
  },
);

deviceRouter.openapi(
  defineRoute({
    operationId: 'revokeSession',
    summary: 'Sign out one device',
    method: 'delete',
    path: '/me/sessions/{id}',
    access: 'unsuspended',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The session has ended' } },
  }),
  async (c) => {
    await revokeOwnSession(c.var.context, c.var.viewer.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
