import { createOnce, idempotencyHeadersSchema } from '../../http/idempotency.ts';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getOffering, listUserOfferings } from './getOfferings.ts';
import {
  offeringInputSchema,
  offeringListSchema,
  offeringSchema,
  offeringUpdateSchema,
} from './schemas.ts';
import {
  createOffering,
  deleteOffering,
  MAX_OFFERING_COUNT,
  updateOffering,
} from './writeOffering.ts';

export const offeringsRouter = createRouter();

offeringsRouter.openapi(
  defineRoute({
    operationId: 'listUserOfferings',
    summary: 'List what a user offers',
    method: 'get',
    path: '/users/{id}/offerings',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 200: describeJson(offeringListSchema, 'Every offering, the oldest first') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    const items = await listUserOfferings(context, viewer.id, id);
    const canAdd = id === viewer.id && items.length < MAX_OFFERING_COUNT;
    return c.json({ items, nextCursor: null, canAdd }, 200);
  },
);

offeringsRouter.openapi(
  defineRoute({
    operationId: 'getOffering',
    summary: 'Get an offering',
    method: 'get',
    path: '/offerings/{id}',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 200: describeJson(offeringSchema, 'The offering') },
  }),
  async (c) =>
    c.json(await getOffering(c.var.context, c.var.viewer.id, c.req.valid('param').id), 200),
);

offeringsRouter.openapi(
  defineRoute({
    operationId: 'createOffering',
    summary: `Add an offering. A user can have ${MAX_OFFERING_COUNT}`,
    method: 'post',
    path: '/me/offerings',
    access: 'listed',
    request: { headers: idempotencyHeadersSchema, body: describeJsonBody(offeringInputSchema) },
    responses: { 201: describeJson(offeringSchema, 'The offering') },
  }),
  async (c) => {
    const id = await createOnce(c, (context) =>
      createOffering(context, c.var.viewer.id, c.req.valid('json')),
    );
    return c.json(await getOffering(c.var.context, c.var.viewer.id, id), 201);
  },
);

offeringsRouter.openapi(
  defineRoute({
    operationId: 'updateOffering',
    summary: 'Change an offering',
    method: 'patch',
    path: '/me/offerings/{id}',
    access: 'member',
    request: { params: idParamsSchema, body: describeJsonBody(offeringUpdateSchema) },
    responses: { 200: describeJson(offeringSchema, 'The offering') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    await updateOffering(context, viewer.id, id, c.req.valid('json'));
    return c.json(await getOffering(context, viewer.id, id), 200);
  },
);

offeringsRouter.openapi(
  defineRoute({
    operationId: 'deleteOffering',
    summary: 'Delete an offering',
    method: 'delete',
    path: '/me/offerings/{id}',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The viewer has no such offering' } },
  }),
  async (c) => {
    await deleteOffering(c.var.context, c.var.viewer.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
