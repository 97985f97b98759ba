import { createRouter, defineRoute, describeJson } from '../../http/router.ts';
import { getSearchPage } from './getSearchPage.ts';
import { searchPageSchema, searchQuerySchema } from './schemas.ts';

export const searchRouter = createRouter();

searchRouter.openapi(
  defineRoute({
    operationId: 'search',
    summary: 'Search open tasks, researchers or available offerings',
    description:
      'Tasks match on title, tags, objective and deliverables; researchers on name, ' +
      'affiliation, tags, skills, capabilities and publication titles; offerings on title, tags ' +
      'and description. The first 400 characters count, and 24 words other than small ones. Up ' +
      'to 4 words without a match are corrected by one edit, or by two from 7 letters.',
    method: 'get',
    path: '/search',
    access: 'member',
    request: { query: searchQuerySchema },
    responses: { 200: describeJson(searchPageSchema, 'The best matches first') },
  }),
  async (c) =>
    c.json(await getSearchPage(c.var.context, c.var.viewer.id, c.req.valid('query')), 200),
);
