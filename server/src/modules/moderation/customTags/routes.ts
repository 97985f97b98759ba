import { createOnce, idempotencyHeadersSchema } from '../../../http/idempotency.ts';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../../http/router.ts';
import { createPageSchema } from '../../../http/schemas.ts';
import { mergeCustomTag, removeCustomTag, renameCustomTag } from './changeCustomTag.ts';
import { listCustomTags } from './listCustomTags.ts';
import {
  customTagQuerySchema,
  customTagSchema,
  tagChangeSchema,
  tagParamsSchema,
  tagRemovalSchema,
} from './schemas.ts';

export const customTagsRouter = createRouter();

customTagsRouter.openapi(
  defineRoute({
    operationId: 'listCustomTags',
    summary: 'List the tags that users added',
    method: 'get',
    path: '/moderation/tags',
    access: 'moderator',
    request: { query: customTagQuerySchema },
    responses: { 200: describeJson(createPageSchema(customTagSchema), 'The most used first') },
  }),
  async (c) => {
    const { context } = c.var;
    return c.json(await listCustomTags(context, c.req.valid('query')), 200);
  },
);

customTagsRouter.openapi(
  defineRoute({
    operationId: 'mergeCustomTag',
    summary: 'Replace a custom tag everywhere with the tag named `label`, and make it an alias',
    description: 'The alias survives upgrades unless the vocabulary claims it.',
    method: 'post',
    path: '/moderation/tags/{id}/merge',
    access: 'moderator',
    request: {
      params: tagParamsSchema,
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(tagChangeSchema),
    },
    responses: { 204: { description: 'The tag is merged' } },
  }),
  async (c) => {
    await createOnce(c, (context) =>
      mergeCustomTag(context, c.var.viewer.id, c.req.valid('param').id, c.req.valid('json')),
    );
    return c.body(null, 204);
  },
);

customTagsRouter.openapi(
  defineRoute({
    operationId: 'renameCustomTag',
    summary: 'Correct the spelling of a custom tag',
    description: 'The old spelling becomes an alias.',
    method: 'post',
    path: '/moderation/tags/{id}/rename',
    access: 'moderator',
    request: {
      params: tagParamsSchema,
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(tagChangeSchema),
    },
    responses: { 204: { description: 'The tag is renamed' } },
  }),
  async (c) => {
    await createOnce(c, (context) =>
      renameCustomTag(context, c.var.viewer.id, c.req.valid('param').id, c.req.valid('json')),
    );
    return c.body(null, 204);
  },
);

customTagsRouter.openapi(
  defineRoute({
    operationId: 'removeCustomTag',
    summary: 'Remove a custom tag from every profile, task and offering',
    description: 'A user can add it again.',
    method: 'post',
    path: '/moderation/tags/{id}/remove',
    access: 'moderator',
    request: {
      params: tagParamsSchema,
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(tagRemovalSchema),
    },
    responses: { 204: { description: 'The tag is removed' } },
  }),
  async (c) => {
    await createOnce(c, (context) =>
      removeCustomTag(context, c.var.viewer.id, c.req.valid('param').id, c.req.valid('json')),
    );
    return c.body(null, 204);
  },
);
