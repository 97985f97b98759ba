import { createRouter, defineRoute, describeJson } from '../../http/router.ts';
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema } from '../../http/schemas.ts';
import { grantDetails, listTaskAccess, revokeDetails, taskAccessSchema } from './taskAccess.ts';

const grantParamsSchema = idParamsSchema.extend({ userId: idSchema });

export const taskAccessRouter = createRouter();

taskAccessRouter.openapi(
  defineRoute({
    operationId: 'listTaskAccess',
    summary: 'List who is invited to a task of the viewer or may read its private details',
    method: 'get',
    path: '/tasks/{id}/access',
    access: 'member',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: { 200: describeJson(createPageSchema(taskAccessSchema), 'A page of researchers') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    return c.json(await listTaskAccess(context, viewer.id, id, c.req.valid('query')), 200);
  },
);

taskAccessRouter.openapi(
  defineRoute({
    operationId: 'grantDetails',
    summary: 'Let an invitee or a proposer read the private details and files',
    method: 'put',
    path: '/tasks/{id}/detail-grants/{userId}',
    access: 'listed',
    request: { params: grantParamsSchema },
    responses: { 204: { description: 'The user has a grant' } },
  }),
  async (c) => {
    const { id, userId } = c.req.valid('param');
    await grantDetails(c.var.context, c.var.viewer.id, id, userId);
    return c.body(null, 204);
  },
);

taskAccessRouter.openapi(
  defineRoute({
    operationId: 'revokeDetails',
    summary: 'Revoke a user’s access to the private details and files',
    method: 'delete',
    path: '/tasks/{id}/detail-grants/{userId}',
    access: 'member',
    request: { params: grantParamsSchema },
    responses: { 204: { description: 'The user has no grant' } },
  }),
  async (c) => {
    const { id, userId } = c.req.valid('param');
    await revokeDetails(c.var.context, c.var.viewer.id, id, userId);
    return c.body(null, 204);
  },
);
