import { z } from '@hono/zod-openapi';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../../http/schemas.ts';
import { userSummarySchema } from '../users/userSummary.ts';
import { QUESTION_ACTIONS } from './questionPolicy.ts';

export const newQuestionSchema = z
  .object({ body: createTextSchema(5, 300) })
  .openapi('NewQuestion');

export const newAnswerSchema = z.object({ answer: createTextSchema(1, 1000) }).openapi('NewAnswer');

export const questionListQuerySchema = pageQuerySchema.extend({
  status: z.enum(['unanswered']).optional(),
});

export const questionSchema = z
  .object({
    id: idSchema,
    taskId: idSchema,
    taskOwnerId: idSchema,
    asker: userSummarySchema,
    body: z.string(),
    /** Null in spite of `answeredAt` if staff hid it. Only the owner reads it then, with the reason. */
    answer: z.string().nullable(),
    answerHiddenReason: z.string().nullable(),
    createdAt: instantSchema,
    answeredAt: instantSchema.nullable(),
    /** Only the asker can read a hidden question. */
    hiddenReason: z.string().nullable(),
    allowedActions: z.array(z.enum(QUESTION_ACTIONS)),
  })
  .openapi('Question');

export const questionPageSchema = createPageSchema(questionSchema).extend({
  /** False also while the viewer's last question on the task is unanswered. */
  canAsk: z.boolean(),
});

export type Question = z.infer<typeof questionSchema>;
export type QuestionListQuery = z.infer<typeof questionListQuerySchema>;
export type QuestionPage = z.infer<typeof questionPageSchema>;
