import { z } from '@hono/zod-openapi';
import { collaborationStatus, declineCause, proposalStatus } from '../../db/schema/index.ts';
import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  MAX_INTEGER,
} from '../../http/schemas.ts';
import { attachmentSchema } from '../attachments/schemas.ts';
import { contributionRolesSchema } from '../collaborations/contributionRoles.ts';
import { collaborationSchema } from '../collaborations/schemas.ts';
import { taskStatusSchema, taskTypeSchema } from '../tasks/schemas.ts';
import { userSummarySchema } from '../users/userSummary.ts';
import { proposalFileIdsSchema } from './proposalFiles.ts';
import { PROPOSAL_ACTIONS } from './proposalPolicy.ts';

const proposalStatusSchema = z.enum(proposalStatus.enumValues);

const versionSchema = z.int().min(1).max(MAX_INTEGER);

const proposalInputSchema = z.object({
  approach: createTextSchema(50, 3000),
  terms: createTextSchema(0, 1000).optional(),
  estimatedDate: dateSchema,
  contributionRoles: contributionRolesSchema.optional(),
  fileIds: proposalFileIdsSchema.optional(),
  taskVersion: versionSchema.optional().openapi({
    description:
      'The `version` of the task that the proposer read; 409 if it is stale. In an edit, it adopts the deliverables of that version.',
  }),
});

export const newProposalSchema = proposalInputSchema.openapi('NewProposal');

export const proposalChangesSchema = proposalInputSchema.partial().openapi('ProposalChanges');

export const acceptRequestSchema = z
  .object({
    version: versionSchema,
    shouldRepublishTask: z.boolean().optional().openapi({
      description: 'Also publishes a copy of the task, and tells the other proposers.',
    }),
  })
  .openapi('AcceptRequest');

export const acceptanceSchema = z
  .object({
    ...collaborationSchema.shape,
    nextTaskId: idSchema
      .nullable()
      .openapi({ description: 'The copy that `shouldRepublishTask` published.' }),
  })
  .openapi('Acceptance');

const openNextTaskSchema = z.object({ id: idSchema, deliverables: z.string(), version: z.int() });

export const proposalListQuerySchema = pageQuerySchema.extend({
  status: proposalStatusSchema.optional(),
});

export const proposalSchema = z
  .object({
    id: idSchema,
    taskId: idSchema,
    /** Null if the task is no longer available to the proposer. */
    task: z
      .object({
        title: z.string(),
        type: taskTypeSchema,
        status: taskStatusSchema,
        dueDate: dateSchema,
        deliverables: z.string(),
        version: z.int(),
        proposalCount: z.int(),
        hasPrivateDetails: z.boolean(),
      })
      .nullable(),
    openNextTask: openNextTaskSchema.nullable().openapi({
      description:
        'For the proposer: the task’s successor, while it is open and has no proposal of theirs.',
    }),
    hasDetailGrant: z.boolean().openapi({ description: 'The proposer has a grant on the task.' }),
    proposerId: idSchema,
    proposer: userSummarySchema,
    proposerCompletedCount: z.int(),
    proposerPublicationCount: z.int(),
    /** The task's tags that the proposer also has. */
    sharedTags: z.array(z.string()),
    approach: z.string(),
    terms: z.string(),
    estimatedDate: dateSchema,
    deliverables: z.string().openapi({
      description: 'The task’s, as the proposer read them. Empty if `task` is null.',
    }),
    contributionRoles: contributionRolesSchema,
    files: z.array(attachmentSchema),
    status: proposalStatusSchema,
    isOnHold: z.boolean().openapi({
      description: 'It is pending, but cannot be accepted while its task is unavailable.',
    }),
    declineCause: z.enum(declineCause.enumValues).nullable(),
    version: z.int(),
    createdAt: instantSchema,
    /** Only the proposer can read a hidden proposal. */
    hiddenReason: z.string().nullable(),
    collaborationId: idSchema.nullable(),
    collaborationStatus: z.enum(collaborationStatus.enumValues).nullable(),
    isDelivered: z
      .boolean()
      .openapi({ description: 'True if staff closed the collaboration as delivered.' }),
    allowedActions: z.array(z.enum(PROPOSAL_ACTIONS)),
  })
  .openapi('Proposal');

export const proposalPageSchema = createPageSchema(proposalSchema);

export type OpenNextTask = z.infer<typeof openNextTaskSchema>;
export type NewProposal = z.infer<typeof newProposalSchema>;
export type ProposalChanges = z.infer<typeof proposalChangesSchema>;
export type ProposalListQuery = z.infer<typeof proposalListQuerySchema>;
export type Proposal = z.infer<typeof proposalSchema>;
