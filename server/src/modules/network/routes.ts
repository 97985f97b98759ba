import { createOnce, idempotencyHeadersSchema } from '../../http/idempotency.ts';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { changeConnection } from './changeConnection.ts';
import { getConnection, getNetworkCounts, listConnections } from './connectionQueries.ts';
import { followRouter } from './followRoutes.ts';
import { requestConnection } from './requestConnection.ts';
import {
  connectionPageSchema,
  connectionQuerySchema,
  connectionRequestSchema,
  connectionSchema,
  networkCountsSchema,
} from './schemas.ts';

export const networkRouter = createRouter();

networkRouter.route('/', followRouter);

networkRouter.openapi(
  defineRoute({
    operationId: 'listConnections',
    summary: 'List the viewer’s connections, incoming requests or outgoing requests',
    method: 'get',
    path: '/connections',
    access: 'member',
    request: { query: connectionQuerySchema },
    responses: { 200: describeJson(connectionPageSchema, 'Connections, newest first') },
  }),
  async (c) =>
    c.json(await listConnections(c.var.context, c.var.viewer.id, c.req.valid('query')), 200),
);

networkRouter.openapi(
  defineRoute({
    operationId: 'getNetworkCounts',
    summary: 'Count the viewer’s connections and incoming requests',
    method: 'get',
    path: '/connections/counts',
    access: 'member',
    responses: { 200: describeJson(networkCountsSchema, 'The counts') },
  }),
  async (c) => c.json(await getNetworkCounts(c.var.context, c.var.viewer.id), 200),
);

networkRouter.openapi(
  defineRoute({
    operationId: 'requestConnection',
    summary: 'Request a connection',
    description:
      'Two people who ask each other are connected at once. A declined request still looks ' +
      'pending to its requester.',
    method: 'post',
    path: '/connections',
    access: 'listed',
    request: { headers: idempotencyHeadersSchema, body: describeJsonBody(connectionRequestSchema) },
    responses: { 201: describeJson(connectionSchema, 'Accepted if the requests crossed') },
  }),
  async (c) => {
    const id = await createOnce(c, (context) =>
      requestConnection(context, c.var.viewer.id, c.req.valid('json').addresseeId),
    );
    return c.json(await getConnection(c.var.context, c.var.viewer.id, id), 201);
  },
);

networkRouter.openapi(
  defineRoute({
    operationId: 'acceptConnection',
    summary: 'Accept an incoming request',
    method: 'post',
    path: '/connections/{id}/accept',
    access: 'listed',
    request: { params: idParamsSchema },
    responses: { 200: describeJson(connectionSchema, 'The connection') },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    await changeConnection(c.var.context, c.var.viewer.id, id, 'accept');
    return c.json(await getConnection(c.var.context, c.var.viewer.id, id), 200);
  },
);

networkRouter.openapi(
  defineRoute({
    operationId: 'declineConnection',
    summary: 'Decline an incoming request without telling its requester',
    method: 'post',
    path: '/connections/{id}/decline',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The request is no longer incoming' } },
  }),
  async (c) => {
    await changeConnection(c.var.context, c.var.viewer.id, c.req.valid('param').id, 'decline');
    return c.body(null, 204);
  },
);

networkRouter.openapi(
  defineRoute({
    operationId: 'withdrawConnection',
    summary: 'Withdraw an outgoing request',
    method: 'post',
    path: '/connections/{id}/withdraw',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The request is no longer outgoing' } },
  }),
  async (c) => {
    await changeConnection(c.var.context, c.var.viewer.id, c.req.valid('param').id, 'withdraw');
    return c.body(null, 204);
  },
);

networkRouter.openapi(
  defineRoute({
    operationId: 'removeConnection',
    summary: 'Remove an accepted connection',
    method: 'delete',
    path: '/connections/{id}',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The users are not connected' } },
  }),
  async (c) => {
    await changeConnection(c.var.context, c.var.viewer.id, c.req.valid('param').id, 'remove');
    return c.body(null, 204);
  },
);
