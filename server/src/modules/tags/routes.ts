import { createRouter, defineRoute, describeJson } from '../../http/router.ts';
import { createPageSchema } from '../../http/schemas.ts';
import { listTags } from './listTags.ts';
import { tagQuerySchema, tagSchema } from './schemas.ts';

export const tagsRouter = createRouter();

tagsRouter.openapi(
  defineRoute({
    operationId: 'listTags',
    summary: 'Suggest tags for typed text, or the most used tags without it',
    method: 'get',
    path: '/tags',
    access: 'unsuspended',
    request: { query: tagQuerySchema },
    responses: { 200: describeJson(createPageSchema(tagSchema), 'The best matches first') },
  }),
  async (c) => c.json(await listTags(c.var.context, c.req.valid('query')), 200),
);
