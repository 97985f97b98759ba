import { z } from '@hono/zod-openapi';
import { createPageSchema, dateSchema, idSchema, instantSchema } from '../../../http/schemas.ts';
import { userSummaryShape } from '../../users/userSummary.ts';

const taskStatisticsSchema = z
  .object({
    postedCount: z.int(),
    proposedToCount: z.int(),
    acceptedCount: z.int(),
    completedCount: z.int(),
    shareProposedWithinWeek: z
      .number()
      .nullable()
      .describe('From 0 to 1, of the tasks that are at least a week old'),
    medianSecondsToFirstProposal: z.number().nullable(),
  })
  .openapi('TaskStatistics');

const signUpWeekSchema = z
  .object({ startDate: dateSchema.describe('A Monday, in UTC'), userCount: z.int() })
  .openapi('SignUpWeek');

const waitingTaskSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    createdAt: instantSchema,
    matchCount: z.int().describe('Researchers who share a tag with the task, counted up to 100'),
  })
  .openapi('WaitingTask');

export const overviewSchema = createPageSchema(waitingTaskSchema).extend({
  tasks: taskStatisticsSchema,
  signUps: z.array(signUpWeekSchema).describe('The last 8 weeks, oldest first'),
  invitedOnlyWaitingCount: z.int(),
});

export const alertCandidateSchema = z
  .object({
    ...userSummaryShape,
    sharedTags: z.array(z.string()),
    /** "unavailable": already invited or proposing, at the daily limit, or limited to other offers. */
    alertState: z.enum(['alertable', 'alerted', 'unavailable']),
  })
  .openapi('AlertCandidate');

export const alertInputSchema = z
  .object({ userIds: z.array(idSchema).min(1).max(50) })
  .openapi('AlertInput');

export const alertResultSchema = z.object({ alertedCount: z.int() }).openapi('AlertResult');

export type TaskStatistics = z.infer<typeof taskStatisticsSchema>;
export type SignUpWeek = z.infer<typeof signUpWeekSchema>;
export type WaitingTask = z.infer<typeof waitingTaskSchema>;
export type Overview = z.infer<typeof overviewSchema>;
export type AlertCandidate = z.infer<typeof alertCandidateSchema>;
