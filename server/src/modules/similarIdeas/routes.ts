import { z } from '@hono/zod-openapi';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { setSimilarIdea } from './setSimilarIdea.ts';

const similarIdeaStateSchema = z
  .object({ similarCount: z.int(), active: z.boolean(), conversationId: idSchema.nullable() })
  .openapi('SimilarIdeaState');

export const similarIdeasRouter = createRouter();

similarIdeasRouter.openapi(
  defineRoute({
    operationId: 'setSimilarIdea',
    summary: 'Tap or untap "Similar idea" on a task',
    description:
      'Nobody is paired twice on one task, unless their partner deletes their account. ' +
      'Untapping lowers the count and keeps the conversation.',
    method: 'post',
    path: '/tasks/{id}/similar',
    access: 'listed',
    request: { params: idParamsSchema, body: describeJsonBody(z.object({ active: z.boolean() })) },
    responses: { 200: describeJson(similarIdeaStateSchema, 'The state after the request') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { active } = c.req.valid('json');
    return c.json(await setSimilarIdea(context, viewer.id, c.req.valid('param').id, active), 200);
  },
);
