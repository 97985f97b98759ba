import { createOnce, idempotencyHeadersSchema } from '../../http/idempotency.ts';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getCollaboration } from '../collaborations/getCollaboration.ts';
import { collaborationSchema } from '../collaborations/schemas.ts';
import { getOwnReport } from './createReport.ts';
import { escalateCollaboration, giveStatement } from './escalations.ts';
import { reportSchema, statementInputSchema } from './schemas.ts';

export const escalationsRouter = createRouter();

escalationsRouter.openapi(
  defineRoute({
    operationId: 'escalateCollaboration',
    summary: 'Ask staff about work that you delivered and the owner has not confirmed',
    description:
      'A confirmation can be escalated once. Both statements are erased with the report’s ' +
      'snapshot.',
    method: 'post',
    path: '/collaborations/{id}/escalate',
    access: 'member',
    request: {
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(statementInputSchema),
    },
    responses: { 201: describeJson(reportSchema, 'The open report') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const reportId = await createOnce(c, (context) =>
      escalateCollaboration(
        context,
        viewer.id,
        c.req.valid('param').id,
        c.req.valid('json').details,
      ),
    );
    return c.json(await getOwnReport(context, viewer.id, reportId), 201);
  },
);

escalationsRouter.openapi(
  defineRoute({
    operationId: 'giveStatement',
    summary: 'Give staff your side, as the owner of an escalated collaboration',
    method: 'post',
    path: '/collaborations/{id}/statement',
    access: 'member',
    request: { params: idParamsSchema, body: describeJsonBody(statementInputSchema) },
    responses: { 200: describeJson(collaborationSchema, 'The collaboration') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    await giveStatement(context, viewer.id, id, c.req.valid('json').details);
    return c.json(await getCollaboration(context, viewer.id, id), 200);
  },
);
