import { z } from '@hono/zod-openapi';
import { collaborationStatus, taskType } from '../../db/schema/index.ts';
import { createTextSchema, dateSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { participantSchema } from '../users/userSummary.ts';
import { amendmentSchema } from './amendments/schemas.ts';
import { COLLABORATION_ACTIONS, NEXT_ACTIONS } from './collaborationPolicy.ts';
import { contributionRolesSchema } from './contributionRoles.ts';
import { reviewSchema } from './reviews/schemas.ts';

export const MAX_MILESTONE_COUNT = 100;

const memberRoleSchema = z.enum(['owner', 'collaborator']);

export const milestoneSchema = z
  .object({
    id: idSchema,
    collaborationId: idSchema,
    title: z.string(),
    dueDate: dateSchema.nullable(),
    done: z.boolean(),
    position: z.int(),
  })
  .openapi('Milestone');

const milestoneInputShape = {
  title: createTextSchema(1, 120),
  dueDate: dateSchema.nullable().optional(),
  done: z.boolean().optional(),
};

export const newMilestoneSchema = z
  .object({
    ...milestoneInputShape,
    id: idSchema.optional(),
    position: z.int().min(0).max(1_000_000).optional(),
  })
  .openapi('NewMilestone', {
    description: 'To undo a deletion, send the deleted milestone with its id and position.',
  });

export const milestoneChangesSchema = z
  .object(milestoneInputShape)
  .partial()
  .openapi('MilestoneChanges');

export const confirmationRequestSchema = z
  .object({
    isFinal: z.boolean().optional().openapi({
      description:
        'If false, the request fails with `stale_version` once the partner has confirmed.',
    }),
  })
  .openapi('ConfirmationRequest');

export const cancellationRequestSchema = z
  .object({ reason: createTextSchema(0, 500).optional() })
  .openapi('CancellationRequest');

const collaborationSummaryShape = {
  id: idSchema,
  taskId: idSchema,
  title: z.string(),
  taskType: z.enum(taskType.enumValues),
  status: z.enum(collaborationStatus.enumValues),
  viewerRole: memberRoleSchema,
  partner: participantSchema,
  dueDate: dateSchema,
  createdAt: instantSchema,
  ownerConfirmedAt: instantSchema.nullable(),
  collaboratorConfirmedAt: instantSchema.nullable(),
  completedAt: instantSchema.nullable(),
  cancelledAt: instantSchema.nullable(),
  deliveredAt: instantSchema.nullable().openapi({
    description: 'When staff closed it as delivered, although the owner did not confirm.',
  }),
  conversationId: idSchema,
  reviewDeadline: instantSchema.nullable(),
  nextAction: z.enum(NEXT_ACTIONS).nullable(),
  allowedActions: z.array(z.enum(COLLABORATION_ACTIONS)),
};

export const collaborationSummarySchema = z
  .object({
    ...collaborationSummaryShape,
    milestoneCount: z.int(),
    doneMilestoneCount: z.int(),
    receivedRating: z.int().nullable().openapi({ description: 'Null until it is released.' }),
  })
  .openapi('CollaborationSummary');

const escalationSchema = z
  .object({
    status: z.enum(['open', 'dismissed', 'delivered']),
    createdAt: instantSchema,
    statementDeadline: instantSchema,
    statementAt: instantSchema.nullable(),
    viewerStatement: z.string().nullable().openapi({
      description: 'What the viewer told staff. Neither member reads the other’s text.',
    }),
  })
  .openapi('Escalation');

export const collaborationSchema = z
  .object({
    ...collaborationSummaryShape,
    proposalId: idSchema,
    ownerId: idSchema.nullable(),
    collaboratorId: idSchema.nullable(),
    deliverables: z.string(),
    approach: z.string(),
    terms: z.string(),
    contributionRoles: contributionRolesSchema,
    pendingAmendment: z.union([amendmentSchema, z.null()]),
    amendedAt: instantSchema
      .nullable()
      .openapi({ description: 'When an amendment was last accepted.' }),
    milestones: z.array(milestoneSchema).max(MAX_MILESTONE_COUNT),
    cancellation: z.object({ isByViewer: z.boolean(), reason: z.string().nullable() }).nullable(),
    confirmationRemindedAt: instantSchema.nullable().openapi({
      description: 'When the member who has not confirmed was last reminded.',
    }),
    escalationOpensAt: instantSchema.nullable(),
    escalation: z.union([escalationSchema, z.null()]),
    reviewReleaseAt: instantSchema.nullable().openapi({
      description: 'When the daily job releases a review that is still alone at `reviewDeadline`.',
    }),
    isTaskVisible: z.boolean(),
    isPartnerVisible: z.boolean(),
    isPartnerSuspended: z.boolean(),
    viewerReview: z.union([reviewSchema, z.null()]),
    partnerReview: z.union([reviewSchema, z.null()]),
    partnerReviewStatus: z.enum(['none', 'submitted', 'released', 'removed']),
  })
  .openapi('Collaboration');

/** What a profile shows of a completed or delivered collaboration. */
export const publicCollaborationSchema = z
  .object({
    id: idSchema,
    taskId: idSchema.nullable().openapi({ description: 'Null if the viewer cannot open it.' }),
    title: z
      .string()
      .nullable()
      .openapi({ description: 'Null if the task was invited-only or is deleted.' }),
    taskType: z.enum(taskType.enumValues),
    role: memberRoleSchema,
    completedAt: instantSchema.openapi({ description: 'Equals `deliveredAt` if that is set.' }),
    deliveredAt: instantSchema.nullable().openapi({
      description: 'Set if the work was delivered but not confirmed.',
    }),
  })
  .openapi('PublicCollaboration');

export type Milestone = z.infer<typeof milestoneSchema>;
export type NewMilestone = z.infer<typeof newMilestoneSchema>;
export type MilestoneChanges = z.infer<typeof milestoneChangesSchema>;
export type CollaborationSummary = z.infer<typeof collaborationSummarySchema>;
export type Collaboration = z.infer<typeof collaborationSchema>;
export type PublicCollaboration = z.infer<typeof publicCollaborationSchema>;
