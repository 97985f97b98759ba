import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.ts';
import { amendmentsRouter } from './amendments/routes.ts';
import { cancelCollaboration } from './cancelCollaboration.ts';
import { confirmCompletion, withdrawConfirmation } from './confirmCompletion.ts';
import { getCollaboration } from './getCollaboration.ts';
import { listCollaborations, listUserCollaborations } from './listCollaborations.ts';
import { milestonesRouter } from './milestoneRoutes.ts';
import { reviewsRouter } from './reviews/routes.ts';
import {
  cancellationRequestSchema,
  collaborationSchema,
  collaborationSummarySchema,
  confirmationRequestSchema,
  publicCollaborationSchema,
} from './schemas.ts';

export const collaborationsRouter = createRouter();

const collaborationResponses = { 200: describeJson(collaborationSchema, 'The collaboration') };

collaborationsRouter.route('/', amendmentsRouter);
collaborationsRouter.route('/', milestonesRouter);
collaborationsRouter.route('/', reviewsRouter);

collaborationsRouter.openapi(
  defineRoute({
    operationId: 'listCollaborations',
    summary: 'List your collaborations: those that need you, the active, then the finished',
    method: 'get',
    path: '/collaborations',
    access: 'member',
    request: { query: pageQuerySchema },
    responses: {
      200: describeJson(createPageSchema(collaborationSummarySchema), 'A page of collaborations'),
    },
  }),
  async (c) =>
    c.json(await listCollaborations(c.var.context, c.var.viewer.id, c.req.valid('query')), 200),
);

collaborationsRouter.openapi(
  defineRoute({
    operationId: 'getCollaboration',
    summary: 'Get one of your collaborations',
    method: 'get',
    path: '/collaborations/{id}',
    access: 'member',
    request: { params: idParamsSchema },
    responses: collaborationResponses,
  }),
  async (c) =>
    c.json(await getCollaboration(c.var.context, c.var.viewer.id, c.req.valid('param').id), 200),
);

collaborationsRouter.openapi(
  defineRoute({
    operationId: 'confirmCompletion',
    summary: 'Confirm that the work is complete',
    method: 'post',
    path: '/collaborations/{id}/confirm',
    access: 'member',
    request: {
      params: idParamsSchema,
      body: { ...describeJsonBody(confirmationRequestSchema), required: false },
    },
    responses: collaborationResponses,
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    await confirmCompletion(context, viewer.id, id, c.req.valid('json'));
    return c.json(await getCollaboration(context, viewer.id, id), 200);
  },
);

collaborationsRouter.openapi(
  defineRoute({
    operationId: 'withdrawConfirmation',
    summary: 'Withdraw your confirmation before the other member confirms',
    method: 'delete',
    path: '/collaborations/{id}/confirm',
    access: 'member',
    request: { params: idParamsSchema },
    responses: collaborationResponses,
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    await withdrawConfirmation(context, viewer.id, id);
    return c.json(await getCollaboration(context, viewer.id, id), 200);
  },
);

collaborationsRouter.openapi(
  defineRoute({
    operationId: 'cancelCollaboration',
    summary: 'Cancel a collaboration and reopen its task',
    method: 'post',
    path: '/collaborations/{id}/cancel',
    access: 'member',
    request: {
      params: idParamsSchema,
      body: { ...describeJsonBody(cancellationRequestSchema), required: false },
    },
    responses: collaborationResponses,
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    await cancelCollaboration(context, viewer.id, id, c.req.valid('json').reason);
    return c.json(await getCollaboration(context, viewer.id, id), 200);
  },
);

collaborationsRouter.openapi(
  defineRoute({
    operationId: 'listUserCollaborations',
    summary: "List a researcher's completed and delivered collaborations",
    method: 'get',
    path: '/users/{id}/collaborations',
    access: 'member',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: {
      200: describeJson(createPageSchema(publicCollaborationSchema), 'A page, newest first'),
    },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    return c.json(await listUserCollaborations(context, viewer.id, id, c.req.valid('query')), 200);
  },
);
