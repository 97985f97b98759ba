import { createRouter, defineRoute, describeJson } from '../../http/router.ts';
import { idParamsSchema, pageQuerySchema } from '../../http/schemas.ts';
import { followUser, listFollows, unfollowUser } from './follows.ts';
import { followPageSchema } from './schemas.ts';

export const followRouter = createRouter();

followRouter.openapi(
  defineRoute({
    operationId: 'followUser',
    summary: 'Follow a user',
    method: 'put',
    path: '/users/{id}/follow',
    access: 'listed',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The viewer follows the user' } },
  }),
  async (c) => {
    await followUser(c.var.context, c.var.viewer.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

followRouter.openapi(
  defineRoute({
    operationId: 'unfollowUser',
    summary: 'Stop following a user',
    method: 'delete',
    path: '/users/{id}/follow',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The viewer does not follow the user' } },
  }),
  async (c) => {
    await unfollowUser(c.var.context, c.var.viewer.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

followRouter.openapi(
  defineRoute({
    operationId: 'listFollowers',
    summary: 'List the viewer’s followers',
    method: 'get',
    path: '/me/followers',
    access: 'member',
    request: { query: pageQuerySchema },
    responses: { 200: describeJson(followPageSchema, 'Followers, newest first') },
  }),
  async (c) =>
    c.json(
      await listFollows(c.var.context, c.var.viewer.id, 'followers', c.req.valid('query')),
      200,
    ),
);

followRouter.openapi(
  defineRoute({
    operationId: 'listFollowing',
    summary: 'List the users whom the viewer follows',
    method: 'get',
    path: '/me/following',
    access: 'member',
    request: { query: pageQuerySchema },
    responses: { 200: describeJson(followPageSchema, 'Followed users, newest first') },
  }),
  async (c) =>
    c.json(
      await listFollows(c.var.context, c.var.viewer.id, 'following', c.req.valid('query')),
      200,
    ),
);
