import { createRouter, defineRoute, describeJson } from '../../http/router.ts';
import { getMe } from './getMe.ts';
import { meSchema } from './schemas.ts';

export const usersRouter = createRouter();

usersRouter.openapi(
  defineRoute({
    operationId: 'getMe',
    summary: 'Get the signed-in user',
    method: 'get',
    path: '/me',
    access: 'session',
    responses: { 200: describeJson(meSchema, 'The signed-in user') },
  }),
  async (c) => c.json(await getMe(c.var.context, c.var.viewer.id), 200),
);
