import { z } from '@hono/zod-openapi';
import {
  moderationActionType,
  reportReason,
  reportStatus,
  reportTargetType,
} from '../../db/schema/index.ts';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../../http/schemas.ts';
import { attachmentSchema } from '../attachments/schemas.ts';
import { participantSchema } from '../users/userSummary.ts';

const targetTypeSchema = z.enum(reportTargetType.enumValues).openapi('ReportTargetType');
const reportReasonSchema = z
  .enum(reportReason.enumValues, 'Choose a reason')
  .openapi('ReportReason');
const reportStatusSchema = z.enum(reportStatus.enumValues).openapi('ReportStatus');
const actionSchema = z.enum(moderationActionType.enumValues).openapi('ModerationAction');

export const targetSchema = z.object({ targetType: targetTypeSchema, targetId: idSchema });

export const reportInputSchema = targetSchema
  .extend({ reason: reportReasonSchema, details: createTextSchema(0, 1000).optional() })
  .openapi('ReportInput');

/** A report as its reporter sees it. */
export const reportSchema = targetSchema
  .extend({
    id: idSchema,
    reason: reportReasonSchema,
    status: reportStatusSchema,
    createdAt: instantSchema,
    /** The target's author, unless they are deleted or the reporter has blocked them. */
    blockableUser: z.object({ id: idSchema, displayName: z.string() }).nullable(),
  })
  .openapi('Report');

const snapshotPropertySchema = z.object({
  name: z.enum([
    'objective',
    'deliverables',
    'tags',
    'affiliation',
    'orcid',
    'bio',
    'skills',
    'education',
    'publications',
    'task',
    'approach',
    'terms',
    'subject',
    'rating',
    'comment',
    'question',
    'answer',
  ]),
  text: z.string(),
});

const snapshotMessageSchema = z
  .object({
    id: idSchema,
    isByReporter: z.boolean(),
    isReported: z.boolean(),
    /** Empty for a message that was hidden or erased, or that is only a file. */
    body: z.string(),
    attachment: z.union([attachmentSchema, z.null()]),
    sentAt: instantSchema,
  })
  .openapi('SnapshotMessage');

/** The target as it was when reported. Stored as JSON, so a change must still parse older rows. */
export const snapshotSchema = z
  .object({
    headline: z.string(),
    properties: z.array(snapshotPropertySchema),
    /** Oldest first. Empty unless the target is a message. */
    messages: z.array(snapshotMessageSchema),
  })
  .openapi('ReportSnapshot');

export const auditEntrySchema = targetSchema
  .extend({
    id: idSchema,
    action: actionSchema,
    reason: z.string(),
    moderator: participantSchema,
    author: participantSchema,
    createdAt: instantSchema,
  })
  .openapi('AuditEntry');

/** A case is all the reports of one target. `id` and `createdAt` are those of the latest. */
const caseSummarySchema = targetSchema
  .extend({
    id: idSchema,
    status: reportStatusSchema,
    /** Null once the snapshot is erased. */
    headline: z.string().nullable(),
    author: participantSchema,
    /** `reasons` and `reportCount` cover the reports that have the case's status. */
    reasons: z.array(reportReasonSchema),
    reportCount: z.int(),
    latestAction: z.union([actionSchema, z.null()]),
    createdAt: instantSchema,
  })
  .openapi('ModerationCaseSummary');

const caseReportSchema = z
  .object({
    id: idSchema,
    reporter: participantSchema,
    reason: reportReasonSchema,
    details: z.string().nullable(),
    snapshot: z.union([snapshotSchema, z.null()]),
    status: reportStatusSchema,
    createdAt: instantSchema,
  })
  .openapi('CaseReport');

export const caseSchema = caseSummarySchema
  .extend({
    isTargetDeleted: z.boolean(),
    hiddenReason: z.string().nullable(),
    suspensionReason: z.string().nullable(),
    /** The latest 50 of each, newest first. */
    reports: z.array(caseReportSchema),
    history: z.array(auditEntrySchema),
    allowedActions: z.array(actionSchema),
  })
  .openapi('ModerationCase');

export const caseQuerySchema = pageQuerySchema.extend({
  status: z.enum(reportStatus.enumValues).default('open'),
});
export const casePageSchema = createPageSchema(caseSummarySchema);
export const auditPageSchema = createPageSchema(auditEntrySchema);

const actionReasonSchema = createTextSchema(1, 500);

export const resolutionSchema = z
  .object({ action: z.enum(['dismiss', 'hide', 'suspend']), reason: actionReasonSchema })
  .openapi('ResolutionInput');

export const reversalSchema = z
  .object({ action: z.enum(['restore', 'reinstate']), reason: actionReasonSchema })
  .openapi('ReversalInput');

export type Target = z.infer<typeof targetSchema>;
export type TargetType = Target['targetType'];
export type ModerationAction = z.infer<typeof actionSchema>;
export type ReportInput = z.infer<typeof reportInputSchema>;
export type Report = z.infer<typeof reportSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type CaseSummary = z.infer<typeof caseSummarySchema>;
export type CaseReport = z.infer<typeof caseReportSchema>;
export type ModerationCase = z.infer<typeof caseSchema>;
export type CaseQuery = z.infer<typeof caseQuerySchema>;
