import { createOnce, idempotencyHeadersSchema } from '../../../http/idempotency.ts';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../../http/router.ts';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../../http/schemas.ts';
import { getOverview } from './getOverview.ts';
import {
  alertCandidateSchema,
  alertInputSchema,
  alertResultSchema,
  overviewSchema,
} from './schemas.ts';
import { listAlertCandidates, sendStaffAlerts } from './staffAlerts.ts';

export const overviewRouter = createRouter();

overviewRouter.openapi(
  defineRoute({
    operationId: 'getModerationOverview',
    summary: 'Get sign-ups, the progress of the last 30 days’ tasks, and the tasks still waiting',
    description:
      'Invited-only tasks are included and hidden ones are not. The median leaves out tasks ' +
      'without a proposal.',
    method: 'get',
    path: '/moderation/overview',
    access: 'moderator',
    request: { query: pageQuerySchema },
    responses: {
      200: describeJson(
        overviewSchema,
        'The figures, and a page of the waiting tasks, oldest first',
      ),
    },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    return c.json(await getOverview(context, viewer.id, c.req.valid('query')), 200);
  },
);

overviewRouter.openapi(
  defineRoute({
    operationId: 'listAlertCandidates',
    summary: 'List the suggested researchers of an open task',
    method: 'get',
    path: '/moderation/tasks/{id}/researchers',
    access: 'moderator',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: {
      200: describeJson(createPageSchema(alertCandidateSchema), 'The best matches first'),
    },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    return c.json(await listAlertCandidates(context, viewer.id, id, c.req.valid('query')), 200);
  },
);

overviewRouter.openapi(
  defineRoute({
    operationId: 'sendStaffAlerts',
    summary: 'Alert suggested researchers about an open task, each at most once',
    description:
      'They get the usual match alert, under its limits and their settings. It does not mention ' +
      'staff.',
    method: 'post',
    path: '/moderation/tasks/{id}/alerts',
    access: 'moderator',
    request: {
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(alertInputSchema),
    },
    responses: { 200: describeJson(alertResultSchema, 'How many were alerted') },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    const { userIds } = c.req.valid('json');
    const result = await createOnce(c, async (context) =>
      String(await sendStaffAlerts(context, c.var.viewer.id, id, userIds)),
    );
    return c.json({ alertedCount: Number(result) }, 200);
  },
);
