import { createOnce, idempotencyHeadersSchema } from '../../http/idempotency.ts';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getCollaboration } from '../collaborations/getCollaboration.ts';
import { getTask } from '../tasks/getTask.ts';
import { acceptProposal } from './acceptProposal.ts';
import { declineProposal, withdrawProposal } from './endProposal.ts';
import { getProposal, listOwnProposals, listTaskProposals } from './getProposals.ts';
import {
  acceptanceSchema,
  acceptRequestSchema,
  newProposalSchema,
  proposalChangesSchema,
  proposalListQuerySchema,
  proposalPageSchema,
  proposalSchema,
} from './schemas.ts';
import { editProposal, sendProposal } from './writeProposal.ts';

export const proposalsRouter = createRouter();

proposalsRouter.openapi(
  defineRoute({
    operationId: 'sendProposal',
    summary: 'Send a proposal for an open task',
    method: 'post',
    path: '/tasks/{id}/proposals',
    access: 'listed',
    request: {
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(newProposalSchema),
    },
    responses: { 201: describeJson(proposalSchema, 'The pending proposal') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const id = await createOnce(c, (context) =>
      sendProposal(context, viewer.id, c.req.valid('param').id, c.req.valid('json')),
    );
    return c.json(await getProposal(context, viewer.id, id), 201);
  },
);

proposalsRouter.openapi(
  defineRoute({
    operationId: 'listTaskProposals',
    summary: 'List the proposals on one of the viewer’s tasks',
    method: 'get',
    path: '/tasks/{id}/proposals',
    access: 'member',
    request: { params: idParamsSchema, query: proposalListQuerySchema },
    responses: { 200: describeJson(proposalPageSchema, 'Newest first, without withdrawn ones') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    return c.json(
      await listTaskProposals(context, viewer.id, c.req.valid('param').id, c.req.valid('query')),
      200,
    );
  },
);

proposalsRouter.openapi(
  defineRoute({
    operationId: 'listOwnProposals',
    summary: 'List the proposals that the viewer has sent',
    method: 'get',
    path: '/me/proposals',
    access: 'member',
    request: { query: proposalListQuerySchema },
    responses: { 200: describeJson(proposalPageSchema, 'Newest first') },
  }),
  async (c) =>
    c.json(await listOwnProposals(c.var.context, c.var.viewer.id, c.req.valid('query')), 200),
);

proposalsRouter.openapi(
  defineRoute({
    operationId: 'getProposal',
    summary: 'Read a proposal, as its proposer or the task’s owner',
    description:
      'An accepted proposal stays `accepted`. `collaborationStatus` and `isDelivered` say what ' +
      'became of the work.',
    method: 'get',
    path: '/proposals/{id}',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 200: describeJson(proposalSchema, 'The proposal') },
  }),
  async (c) =>
    c.json(await getProposal(c.var.context, c.var.viewer.id, c.req.valid('param').id), 200),
);

proposalsRouter.openapi(
  defineRoute({
    operationId: 'editProposal',
    summary: 'Edit a pending proposal',
    method: 'patch',
    path: '/proposals/{id}',
    access: 'listed',
    request: { params: idParamsSchema, body: describeJsonBody(proposalChangesSchema) },
    responses: { 200: describeJson(proposalSchema, 'The edited proposal') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    await editProposal(context, viewer.id, id, c.req.valid('json'));
    return c.json(await getProposal(context, viewer.id, id), 200);
  },
);

proposalsRouter.openapi(
  defineRoute({
    operationId: 'acceptProposal',
    summary: 'Accept a proposal, decline the others and start the collaboration',
    description:
      '`version` must be the proposal’s current one, or the answer is 409 `stale_version`. If ' +
      'an invited-only task is published again, its pending proposers become invitees of the ' +
      'copy.',
    method: 'post',
    path: '/proposals/{id}/accept',
    access: 'listed',
    request: { params: idParamsSchema, body: describeJsonBody(acceptRequestSchema) },
    responses: { 200: describeJson(acceptanceSchema, 'The collaboration') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { version, ...options } = c.req.valid('json');
    const id = await acceptProposal(context, viewer.id, c.req.valid('param').id, version, options);
    const collaboration = await getCollaboration(context, viewer.id, id);
    const nextTaskId = options.shouldRepublishTask
      ? (await getTask(context, viewer.id, collaboration.taskId)).nextTaskId
      : null;
    return c.json({ ...collaboration, nextTaskId }, 200);
  },
);

proposalsRouter.openapi(
  defineRoute({
    operationId: 'declineProposal',
    summary: 'Decline a pending proposal',
    method: 'post',
    path: '/proposals/{id}/decline',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 200: describeJson(proposalSchema, 'The declined proposal') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    await declineProposal(context, viewer.id, id);
    return c.json(await getProposal(context, viewer.id, id), 200);
  },
);

proposalsRouter.openapi(
  defineRoute({
    operationId: 'withdrawProposal',
    summary: 'Withdraw a pending proposal',
    method: 'post',
    path: '/proposals/{id}/withdraw',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 200: describeJson(proposalSchema, 'The withdrawn proposal') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    await withdrawProposal(context, viewer.id, id);
    return c.json(await getProposal(context, viewer.id, id), 200);
  },
);
