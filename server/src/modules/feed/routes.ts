import { createRouter, defineRoute, describeJson } from '../../http/router.ts';
import { createPageSchema, pageQuerySchema } from '../../http/schemas.ts';
import { feedTaskSchema, getFeedPage } from './getFeedPage.ts';

export const feedRouter = createRouter();

feedRouter.openapi(
  defineRoute({
    operationId: 'getFeed',
    summary: 'List other users’ open tasks, ranked by the viewer’s expertise',
    method: 'get',
    path: '/feed',
    access: 'member',
    request: { query: pageQuerySchema },
    responses: { 200: describeJson(createPageSchema(feedTaskSchema), 'A page of ranked tasks') },
  }),
  async (c) => c.json(await getFeedPage(c.var.context, c.var.viewer.id, c.req.valid('query')), 200),
);
