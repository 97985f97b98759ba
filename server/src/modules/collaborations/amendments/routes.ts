import { createOnce, idempotencyHeadersSchema } from '../../../http/idempotency.ts';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../../http/router.ts';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../../http/schemas.ts';
import { getAmendment, listAmendments } from './getAmendments.ts';
import { proposeAmendment } from './proposeAmendment.ts';
import { resolveAmendment, type AmendmentResolution } from './resolveAmendment.ts';
import { amendmentSchema, newAmendmentSchema } from './schemas.ts';

export const amendmentsRouter = createRouter();

amendmentsRouter.openapi(
  defineRoute({
    operationId: 'proposeAmendment',
    summary: 'Propose a change to the agreement of an active collaboration',
    method: 'post',
    path: '/collaborations/{id}/amendments',
    access: 'listed',
    request: {
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(newAmendmentSchema),
    },
    responses: { 201: describeJson(amendmentSchema, 'The pending amendment') },
  }),
  async (c) => {
    const { viewer } = c.var;
    const amendmentId = await createOnce(c, (context) =>
      proposeAmendment(context, viewer.id, c.req.valid('param').id, c.req.valid('json')),
    );
    return c.json(await getAmendment(c.var.context, viewer.id, amendmentId), 201);
  },
);

amendmentsRouter.openapi(
  defineRoute({
    operationId: 'listAmendments',
    summary: 'List the amendments of one of your collaborations',
    method: 'get',
    path: '/collaborations/{id}/amendments',
    access: 'member',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: { 200: describeJson(createPageSchema(amendmentSchema), 'A page, newest first') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { id } = c.req.valid('param');
    return c.json(await listAmendments(context, viewer.id, id, c.req.valid('query')), 200);
  },
);

const RESOLUTIONS: { action: AmendmentResolution; summary: string }[] = [
  { action: 'accept', summary: 'Agree to the other member’s amendment, which then takes effect' },
  { action: 'decline', summary: 'Decline the other member’s amendment' },
  { action: 'withdraw', summary: 'Withdraw your pending amendment' },
];

for (const { action, summary } of RESOLUTIONS) {
  amendmentsRouter.openapi(
    defineRoute({
      operationId: `${action}Amendment`,
      summary,
      method: 'post',
      path: `/amendments/{id}/${action}`,
      access: 'member',
      request: { params: idParamsSchema },
      responses: { 200: describeJson(amendmentSchema, 'The amendment') },
    }),
    async (c) => {
      const { context, viewer } = c.var;
      const { id } = c.req.valid('param');
      await resolveAmendment(context, viewer.id, id, action);
      return c.json(await getAmendment(context, viewer.id, id), 200);
    },
  );
}
