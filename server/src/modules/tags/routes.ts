import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { createPageSchema } from '../../http/schemas.ts';
import { listCommonTags } from './listCommonTags.ts';
import { listTags } from './listTags.ts';
import {
  commonTagQuerySchema,
  tagQuerySchema,
  tagSchema,
  tagSuggestionRequestSchema,
  tagSuggestionsSchema,
} from './schemas.ts';
import { suggestTags } from './suggestTags.ts';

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
  async (c) => c.json(await listTags(c.var.context, c.var.viewer.id, c.req.valid('query')), 200),
);

tagsRouter.openapi(
  defineRoute({
    operationId: 'suggestTags',
    summary: 'Find the vocabulary’s tags in a text, without storing anything',
    description:
      'It returns up to 12, the most mentioned first. A longer term hides those inside it, and ' +
      'a short acronym needs its capitals unless it has no vowel. An ambiguous alias gives each ' +
      'meaning, unless the text spells one out.',
    method: 'post',
    path: '/tags/suggestions',
    access: 'unsuspended',
    request: { body: describeJsonBody(tagSuggestionRequestSchema) },
    responses: { 200: describeJson(tagSuggestionsSchema, 'At most 12, the most telling first') },
  }),
  async (c) => c.json({ items: await suggestTags(c.var.context, c.req.valid('json').text) }, 200),
);

tagsRouter.openapi(
  defineRoute({
    operationId: 'listCommonTags',
    summary: 'List the broad disciplines, or the methods and instruments common in some fields',
    method: 'get',
    path: '/tags/common',
    access: 'unsuspended',
    request: { query: commonTagQuerySchema },
    responses: { 200: describeJson(tagSuggestionsSchema, 'By kind, the most common first') },
  }),
  async (c) => {
    const { fields = [] } = c.req.valid('query');
    return c.json({ items: await listCommonTags(c.var.context, fields) }, 200);
  },
);
