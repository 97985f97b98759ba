import { create as createContentDisposition } from 'content-disposition';
import { createOnce, idempotencyHeadersSchema } from '../../http/idempotency.ts';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { idParamsSchema, pageQuerySchema } from '../../http/schemas.ts';
import { binaryContent } from '../attachments/schemas.ts';
import { actDirectly } from './actDirectly.ts';
import { listAuditLog } from './auditLog.ts';
import { createReport, getOwnReport } from './createReport.ts';
import { escalationsRouter } from './escalationRoutes.ts';
import { moderateCase } from './moderateCase.ts';
import { requestProfileReview } from './profileReview.ts';
import { overviewRouter } from './overview/routes.ts';
import { getCase, listCases } from './readCases.ts';
import { getReportedFile } from './reportedFiles.ts';
import {
  auditPageSchema,
  casePageSchema,
  caseQuerySchema,
  caseSchema,
  directActionSchema,
  reportedFileQuerySchema,
  reportInputSchema,
  reportSchema,
  resolutionSchema,
  reversalSchema,
  targetSchema,
} from './schemas.ts';
import { customTagsRouter } from './customTags/routes.ts';

export const moderationRouter = createRouter();

moderationRouter.route('/', escalationsRouter);
moderationRouter.route('/', overviewRouter);
moderationRouter.route('/', customTagsRouter);

moderationRouter.openapi(
  defineRoute({
    operationId: 'requestProfileReview',
    summary: 'Ask staff for another look at your hidden profile',
    method: 'put',
    path: '/me/profile-review',
    access: 'member',
    responses: { 204: { description: 'Staff have an open case' } },
  }),
  async (c) => {
    await requestProfileReview(c.var.context, c.var.viewer.id);
    return c.body(null, 204);
  },
);

moderationRouter.openapi(
  defineRoute({
    operationId: 'createReport',
    summary:
      'Report a task, user, message, proposal, review, reply, question, answer, offering or amendment',
    description: 'To report a reply, use the target type `review_reply` with the id of its review.',
    method: 'post',
    path: '/reports',
    access: 'member',
    request: { headers: idempotencyHeadersSchema, body: describeJsonBody(reportInputSchema) },
    responses: { 201: describeJson(reportSchema, 'The open report') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const id = await createOnce(c, (context) =>
      createReport(context, viewer.id, c.req.valid('json')),
    );
    return c.json(await getOwnReport(context, viewer.id, id), 201);
  },
);

moderationRouter.openapi(
  defineRoute({
    operationId: 'listModerationCases',
    summary: 'List reports, grouped by target',
    method: 'get',
    path: '/moderation/reports',
    access: 'moderator',
    request: { query: caseQuerySchema },
    responses: { 200: describeJson(casePageSchema, 'The cases that do not involve the viewer') },
  }),
  async (c) => c.json(await listCases(c.var.context, c.var.viewer.id, c.req.valid('query')), 200),
);

moderationRouter.openapi(
  defineRoute({
    operationId: 'getModerationCase',
    summary: 'Get the reports, snapshots and history of a target',
    method: 'get',
    path: '/moderation/cases/{targetType}/{targetId}',
    access: 'moderator',
    request: { params: targetSchema },
    responses: { 200: describeJson(caseSchema, 'The case') },
  }),
  async (c) => c.json(await getCase(c.var.context, c.var.viewer.id, c.req.valid('param')), 200),
);

moderationRouter.openapi(
  defineRoute({
    operationId: 'resolveReport',
    summary:
      'Dismiss, hide, remove a photo, suspend or close as delivered, resolving every open report of the same target',
    method: 'post',
    path: '/moderation/reports/{id}/resolve',
    access: 'moderator',
    request: { params: idParamsSchema, body: describeJsonBody(resolutionSchema) },
    responses: { 200: describeJson(caseSchema, 'The resolved case') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const target = await moderateCase(
      context,
      viewer.id,
      c.req.valid('param').id,
      c.req.valid('json'),
    );
    return c.json(await getCase(context, viewer.id, target), 200);
  },
);

moderationRouter.openapi(
  defineRoute({
    operationId: 'actDirectly',
    summary:
      'Hide something that you can see, remove a photo or suspend an author, without a report',
    method: 'post',
    path: '/moderation/actions',
    access: 'moderator',
    request: { headers: idempotencyHeadersSchema, body: describeJsonBody(directActionSchema) },
    responses: { 201: describeJson(caseSchema, 'The resolved case') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const input = c.req.valid('json');
    await createOnce(c, (context) => actDirectly(context, viewer.id, input));
    return c.json(await getCase(context, viewer.id, input), 201);
  },
);

moderationRouter.openapi(
  defineRoute({
    operationId: 'reverseResolution',
    summary: 'Restore the target of a report or reinstate its author',
    method: 'post',
    path: '/moderation/reports/{id}/reverse',
    access: 'moderator',
    request: { params: idParamsSchema, body: describeJsonBody(reversalSchema) },
    responses: { 200: describeJson(caseSchema, 'The case') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const target = await moderateCase(
      context,
      viewer.id,
      c.req.valid('param').id,
      c.req.valid('json'),
    );
    return c.json(await getCase(context, viewer.id, target), 200);
  },
);

moderationRouter.openapi(
  defineRoute({
    operationId: 'downloadReportedAttachment',
    summary:
      'Download a file of a reported message, task or proposal, or a reported profile’s photo',
    method: 'get',
    path: '/moderation/reports/{id}/attachment',
    access: 'moderator',
    request: { params: idParamsSchema, query: reportedFileQuerySchema },
    responses: {
      200: {
        description: 'The bytes of the file',
        content: binaryContent,
      },
    },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    const { fileName, content } = await getReportedFile(
      context,
      viewer.id,
      c.req.valid('param').id,
      c.req.valid('query').fileIndex,
    );
    return c.body(new Uint8Array(content), 200, {
      'Content-Type': 'application/octet-stream',
      'Content-Disposition': createContentDisposition(fileName),
    });
  },
);

moderationRouter.openapi(
  defineRoute({
    operationId: 'listAuditLog',
    summary: 'List moderators’ actions, newest first',
    description: 'An entry about a tag has `tagLabel` instead of a target.',
    method: 'get',
    path: '/moderation/audit-log',
    access: 'moderator',
    request: { query: pageQuerySchema },
    responses: {
      200: describeJson(auditPageSchema, 'The actions on cases that do not involve the viewer'),
    },
  }),
  async (c) =>
    c.json(await listAuditLog(c.var.context, c.var.viewer.id, c.req.valid('query')), 200),
);
