import { z } from '@hono/zod-openapi';
import { dateSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { offeringSchema } from '../offerings/schemas.ts';
import { tagListParameterSchema } from '../tags/schemas.ts';
import { userSummaryShape } from '../users/userSummary.ts';

export const audienceQuerySchema = z.object({
  fields: tagListParameterSchema,
  techniques: tagListParameterSchema,
  instruments: tagListParameterSchema,
});

export const audienceSchema = z.object({ researcherCount: z.int() }).openapi('Audience');

/** "applied": the user has a proposal that is pending or that the owner declined. */
const invitationStateSchema = z
  .enum(['invitable', 'invited', 'applied'])
  .openapi('InvitationState');

/** What an Invite button needs to know. */
const invitationShape = {
  invitationState: invitationStateSchema,
  hasPrivateDetails: z
    .boolean()
    .openapi({ description: 'Of the task. An invitation grants them.' }),
};

export const suggestedResearcherSchema = z
  .object({
    ...userSummaryShape,
    score: z.int(),
    sharedTags: z.array(z.string()),
    ...invitationShape,
  })
  .openapi('SuggestedResearcher');

export const suggestedOfferingSchema = z
  .object({ ...offeringSchema.shape, ...invitationShape })
  .openapi('SuggestedOffering');

export const invitableTaskSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    dueDate: dateSchema,
    ...invitationShape,
  })
  .openapi('InvitableTask');

export const invitationSchema = z
  .object({ id: idSchema, taskId: idSchema, userId: idSchema, createdAt: instantSchema })
  .openapi('Invitation');

export type AudienceQuery = z.infer<typeof audienceQuerySchema>;
export type InvitationState = z.infer<typeof invitationStateSchema>;
export type SuggestedResearcher = z.infer<typeof suggestedResearcherSchema>;
export type SuggestedOffering = z.infer<typeof suggestedOfferingSchema>;
export type InvitableTask = z.infer<typeof invitableTaskSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
