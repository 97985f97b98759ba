import { z } from '@hono/zod-openapi';
import { createOnce, idempotencyHeadersSchema } from '../../http/idempotency.ts';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema } from '../../http/schemas.ts';
import { countAudience } from './countAudience.ts';
import { getInvitation, inviteResearcher, listInvitableTasks } from './invitations.ts';
import { listSuggestedOfferings } from './listSuggestedOfferings.ts';
import { listSuggestedResearchers } from './listSuggestedResearchers.ts';
import {
  audienceQuerySchema,
  audienceSchema,
  invitableTaskSchema,
  invitationSchema,
  suggestedOfferingSchema,
  suggestedResearcherSchema,
} from './schemas.ts';

export const matchingRouter = createRouter();

matchingRouter.openapi(
  defineRoute({
    operationId: 'getAudience',
    summary: 'Count the researchers who have any of the given tags',
    method: 'get',
    path: '/audience',
    access: 'member',
    request: { query: audienceQuerySchema },
    responses: { 200: describeJson(audienceSchema, 'The count') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const researcherCount = await countAudience(context, viewer.id, c.req.valid('query'));
    return c.json({ researcherCount }, 200);
  },
);

matchingRouter.openapi(
  defineRoute({
    operationId: 'listSuggestedResearchers',
    summary: 'List the researchers who share tags with an open task of the viewer',
    method: 'get',
    path: '/tasks/{id}/suggested-researchers',
    access: 'member',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: {
      200: describeJson(createPageSchema(suggestedResearcherSchema), 'The highest score first'),
    },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    return c.json(
      await listSuggestedResearchers(context, viewer.id, id, c.req.valid('query')),
      200,
    );
  },
);

matchingRouter.openapi(
  defineRoute({
    operationId: 'listSuggestedOfferings',
    summary: 'List the available offerings that match an open task of the viewer',
    description:
      'An offering matches if it shares a method or an instrument with the task, or a field if ' +
      'either names neither.',
    method: 'get',
    path: '/tasks/{id}/suggested-offerings',
    access: 'member',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: {
      200: describeJson(createPageSchema(suggestedOfferingSchema), 'The best match first'),
    },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    return c.json(await listSuggestedOfferings(context, viewer.id, id, c.req.valid('query')), 200);
  },
);

matchingRouter.openapi(
  defineRoute({
    operationId: 'inviteResearcher',
    summary: 'Invite a researcher to an open task of the viewer',
    description: 'A person can be invited once to a task.',
    method: 'post',
    path: '/tasks/{id}/invitations',
    access: 'listed',
    request: {
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(z.object({ userId: idSchema })),
    },
    responses: { 201: describeJson(invitationSchema, 'The new or the earlier invitation') },
  }),
  async (c) => {
    const { id: taskId } = c.req.valid('param');
    const { userId } = c.req.valid('json');
    const invitationId = await createOnce(c, (context) =>
      inviteResearcher(context, c.var.viewer.id, taskId, userId),
    );
    return c.json(await getInvitation(c.var.context, invitationId), 201);
  },
);

matchingRouter.openapi(
  defineRoute({
    operationId: 'listInvitableTasks',
    summary: 'List the open tasks of the viewer with the invitation state of a researcher',
    method: 'get',
    path: '/users/{id}/invitable-tasks',
    access: 'member',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: { 200: describeJson(createPageSchema(invitableTaskSchema), 'The newest first') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    return c.json(await listInvitableTasks(context, viewer.id, id, c.req.valid('query')), 200);
  },
);
