import { createRouter, defineRoute, describeJson } from '../../http/router.ts';
import { getSearchPage } from './getSearchPage.ts';
import { searchPageSchema, searchQuerySchema } from './schemas.ts';

export const searchRouter = createRouter();

searchRouter.openapi(
  defineRoute({
    operationId: 'search',
    summary: 'Search open tasks, researchers or available offerings',
    method: 'get',
    path: '/search',
    access: 'member',
    request: { query: searchQuerySchema },
    responses: { 200: describeJson(searchPageSchema, 'The best matches first') },
  }),
  async (c) =>
    c.json(await getSearchPage(c.var.context, c.var.viewer.id, c.req.valid('query')), 200),
);
