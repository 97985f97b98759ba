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
  MAX_INTEGER,
  pageQuerySchema,
} from '../../http/schemas.ts';
import { attachmentSchema } from '../attachments/schemas.ts';
import { agreementSchema } from '../collaborations/amendments/schemas.ts';
import { participantSchema, photoIdSchema } from '../users/userSummary.ts';

const targetTypeSchema = z.enum(reportTargetType.enumValues).openapi('ReportTargetType');
const reportReasonSchema = z.enum(reportReason.enumValues).openapi('ReportReason');
const reportStatusSchema = z.enum(reportStatus.enumValues).openapi('ReportStatus');
const auditActionSchema = z.enum(moderationActionType.enumValues);
const actionSchema = auditActionSchema
  .exclude(['merge_tag', 'rename_tag', 'remove_tag'])
  .openapi('ModerationAction');

export const CASE_ACTIONS = actionSchema.options;

export const targetSchema = z.object({ targetType: targetTypeSchema, targetId: idSchema });

export const reportedFileQuerySchema = z.object({
  fileIndex: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_INTEGER)
    .default(0)
    .describe('The index in the snapshot’s `files`'),
});

/** A collaboration is reported by escalating it, which has its own route and reason. */
export const reportInputSchema = z
  .object({
    targetType: z.enum(reportTargetType.enumValues).exclude(['collaboration']),
    targetId: idSchema,
    reason: z
      .enum(reportReason.enumValues)
      .exclude(['unconfirmed_delivery', 'found_by_staff', 'profile_corrected'], 'Choose a reason'),
    details: createTextSchema(0, 1000).optional(),
  })
  .openapi('ReportInput');

export const statementInputSchema = z
  .object({ details: createTextSchema(1, 2000) })
  .openapi('StatementInput');

/** A report as its reporter sees it. */
export const reportSchema = targetSchema
  .extend({
    id: idSchema,
    reason: reportReasonSchema,
    status: reportStatusSchema,
    createdAt: instantSchema,
    /** The target's author, unless they are deleted or the reporter has blocked them. */
    blockableUser: z
      .object({ id: idSchema, displayName: z.string(), photoId: photoIdSchema })
      .nullable(),
  })
  .openapi('Report');

const snapshotPropertySchema = z.object({
  name: z.enum([
    'objective',
    'deliverables',
    'privateDetails',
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
    'description',
    'note',
    'reply',
    'milestones',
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
    /** Those of a task's or proposal's files that the reporter could read. */
    files: z.array(attachmentSchema).optional(),
    /** The photo of a reported profile. The report's copy has `fileIndex` 0. */
    photoId: idSchema.optional(),
    /** Present if the target is a collaboration. */
    agreement: agreementSchema.optional(),
  })
  .openapi('ReportSnapshot');

export const auditEntrySchema = z
  .object({
    id: idSchema,
    /** An action on a tag has no target. It has `tagLabel`, and `newTagLabel` unless it is a removal. */
    targetType: z.union([targetTypeSchema, z.null()]),
    targetId: idSchema.nullable(),
    tagLabel: z.string().nullable(),
    newTagLabel: z.string().nullable(),
    action: auditActionSchema,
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

const caseEscalationSchema = z
  .object({
    confirmedAt: instantSchema.nullable(),
    remindedAt: instantSchema.nullable(),
    cancellation: z.object({ isByOwner: z.boolean(), createdAt: instantSchema }).nullable(),
    statementDeadline: instantSchema,
    /** `statement` is null until `statementAt`, and once it is erased. */
    statement: z.string().nullable(),
    statementAt: instantSchema.nullable(),
  })
  .openapi('CaseEscalation');

export const caseSchema = caseSummarySchema
  .extend({
    isTargetDeleted: z.boolean(),
    hiddenReason: z.string().nullable(),
    suspensionReason: z.string().nullable(),
    /** Null unless the target is a collaboration. */
    escalation: z.union([caseEscalationSchema, z.null()]),
    /** The latest 50 of each, newest first. */
    reports: z.array(caseReportSchema),
    history: z.array(auditEntrySchema),
    allowedActions: z.array(actionSchema),
  })
  .openapi('ModerationCase');

export const caseQuerySchema = pageQuerySchema.extend({
  status: z.enum(reportStatus.enumValues).default('open'),
});
export const casePageSchema = createPageSchema(caseSummarySchema).extend({
  withheldCount: z.int().describe('The open cases that need another moderator'),
});
export const auditPageSchema = createPageSchema(auditEntrySchema);

export const actionReasonSchema = createTextSchema(1, 500);

const hideContentSchema = z.boolean().optional().describe('With `suspend`: hide the target too');

export const resolutionSchema = z
  .object({
    action: z.enum(['dismiss', 'hide', 'remove_photo', 'suspend', 'close_as_delivered']),
    reason: actionReasonSchema,
    hideContent: hideContentSchema,
  })
  .openapi('ResolutionInput');

export const directActionSchema = reportInputSchema
  .pick({ targetType: true, targetId: true })
  .extend({
    action: z.enum(['hide', 'remove_photo', 'suspend']),
    reason: actionReasonSchema,
    hideContent: hideContentSchema,
  })
  .openapi('DirectActionInput');

export const reversalSchema = z
  .object({ action: z.enum(['restore', 'reinstate']), reason: actionReasonSchema })
  .openapi('ReversalInput');

export type Target = z.infer<typeof targetSchema>;
export type TargetType = Target['targetType'];
/** The targets that have an author and can be hidden. */
export type ContentType = Exclude<TargetType, 'collaboration'>;
export type ModerationAction = z.infer<typeof actionSchema>;
export type ReportInput = z.infer<typeof reportInputSchema>;
export type ContentTarget = Pick<ReportInput, 'targetType' | 'targetId'>;
export type DirectAction = z.infer<typeof directActionSchema>;
export type Report = z.infer<typeof reportSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type CaseSummary = z.infer<typeof caseSummarySchema>;
export type CaseReport = z.infer<typeof caseReportSchema>;
export type ModerationCase = z.infer<typeof caseSchema>;
export type CaseQuery = z.infer<typeof caseQuerySchema>;
