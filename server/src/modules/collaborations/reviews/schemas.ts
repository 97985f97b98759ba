import { z } from '@hono/zod-openapi';
import { createTextSchema, idSchema, instantSchema } from '../../../http/schemas.ts';
import { participantSchema } from '../../users/userSummary.ts';
import { REVIEW_ACTIONS } from './reviewPolicy.ts';

const RATING_MESSAGE = 'Choose from 1 to 5 stars';

const reviewInputShape = {
  rating: z.int(RATING_MESSAGE).min(1, RATING_MESSAGE).max(5, RATING_MESSAGE),
  comment: createTextSchema(20, 1000),
};

export const newReviewSchema = z.object(reviewInputShape).openapi('NewReview');

export const reviewChangesSchema = z.object(reviewInputShape).partial().openapi('ReviewChanges');

export const newReplySchema = z
  .object({ body: createTextSchema(1, 1000) })
  .openapi('NewReviewReply');

export const reviewSchema = z
  .object({
    id: idSchema,
    collaborationId: idSchema,
    authorId: idSchema.nullable(),
    author: participantSchema,
    subjectId: idSchema,
    taskTitle: z.string().nullable().openapi({ description: 'Null if the task is hidden.' }),
    rating: z.int(),
    comment: z.string(),
    submittedAt: instantSchema,
    releasedAt: instantSchema.nullable(),
    hiddenReason: z.string().nullable().openapi({
      description: 'Why a moderator hid the review. Only its author receives a hidden review.',
    }),
    reply: z.object({ body: z.string(), createdAt: instantSchema }).nullable(),
    replyHiddenReason: z.string().nullable().openapi({
      description: 'Why a moderator hid the reply. Only its author receives a hidden reply.',
    }),
    replyDeadline: instantSchema.nullable(),
    allowedActions: z.array(z.enum(REVIEW_ACTIONS)),
  })
  .openapi('Review');

export type NewReview = z.infer<typeof newReviewSchema>;
export type ReviewChanges = z.infer<typeof reviewChangesSchema>;
export type Review = z.infer<typeof reviewSchema>;
