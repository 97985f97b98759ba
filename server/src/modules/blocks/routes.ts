import { createRouter, defineRoute, describeJson } from '../../http/router.ts';
import { idParamsSchema, pageQuerySchema } from '../../http/schemas.ts';
import { blockUser, listBlockedUsers, unblockUser } from './blocks.ts';
import { blockedUserPageSchema, blockResultSchema } from './schemas.ts';

export const blocksRouter = createRouter();

blocksRouter.openapi(
  defineRoute({
    operationId: 'blockUser',
    summary: 'Block a user, ending the pair’s follows, connection and pending proposals',
    method: 'put',
    path: '/users/{id}/block',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 200: describeJson(blockResultSchema, 'The viewer has blocked the user') },
  }),
  async (c) =>
    c.json(await blockUser(c.var.context, c.var.viewer.id, c.req.valid('param').id), 200),
);

blocksRouter.openapi(
  defineRoute({
    operationId: 'unblockUser',
    summary: 'Remove the viewer’s block of a user',
    method: 'delete',
    path: '/users/{id}/block',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The viewer has not blocked the user' } },
  }),
  async (c) => {
    await unblockUser(c.var.context, c.var.viewer.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

blocksRouter.openapi(
  defineRoute({
    operationId: 'listBlockedUsers',
    summary: 'List the users whom the viewer has blocked',
    method: 'get',
    path: '/me/blocks',
    access: 'member',
    request: { query: pageQuerySchema },
    responses: { 200: describeJson(blockedUserPageSchema, 'Blocked users, newest first') },
  }),
  async (c) =>
    c.json(await listBlockedUsers(c.var.context, c.var.viewer.id, c.req.valid('query')), 200),
);
