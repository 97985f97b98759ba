import { createOnce, idempotencyHeadersSchema } from '../../http/idempotency.ts';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { createMilestone, deleteMilestone, updateMilestone } from './editMilestones.ts';
import { getMilestone } from './getMilestones.ts';
import { milestoneChangesSchema, milestoneSchema, newMilestoneSchema } from './schemas.ts';

export const milestonesRouter = createRouter();

milestonesRouter.openapi(
  defineRoute({
    operationId: 'createMilestone',
    summary: 'Add a milestone to an active collaboration',
    method: 'post',
    path: '/collaborations/{id}/milestones',
    access: 'listed',
    request: {
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(newMilestoneSchema),
    },
    responses: { 201: describeJson(milestoneSchema, 'The milestone') },
  }),
  async (c) => {
    const { viewer } = c.var;
    const milestoneId = await createOnce(c, (context) =>
      createMilestone(context, viewer.id, c.req.valid('param').id, c.req.valid('json')),
    );
    return c.json(await getMilestone(c.var.context, viewer.id, milestoneId), 201);
  },
);

milestonesRouter.openapi(
  defineRoute({
    operationId: 'updateMilestone',
    summary: 'Tick, untick, rename or reschedule a milestone',
    method: 'patch',
    path: '/milestones/{id}',
    access: 'listed',
    request: { params: idParamsSchema, body: describeJsonBody(milestoneChangesSchema) },
    responses: { 200: describeJson(milestoneSchema, 'The milestone') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    return c.json(await updateMilestone(context, viewer.id, id, c.req.valid('json')), 200);
  },
);

milestonesRouter.openapi(
  defineRoute({
    operationId: 'deleteMilestone',
    summary: 'Delete a milestone',
    method: 'delete',
    path: '/milestones/{id}',
    access: 'member',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The milestone was deleted' } },
  }),
  async (c) => {
    await deleteMilestone(c.var.context, c.var.viewer.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
