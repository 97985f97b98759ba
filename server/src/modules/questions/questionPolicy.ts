import type { questions, TaskRow } from '../../db/schema/index.ts';
import type { Policy, Refusal } from '../../policy.ts';
import { TASK_NOT_OPEN } from '../tasks/taskPolicy.ts';
import { reportPolicy } from '../users/reportPolicy.ts';

export const QUESTION_ACTIONS = ['answer', 'delete', 'report', 'report_answer'] as const;

type QuestionAction = (typeof QUESTION_ACTIONS)[number];

export interface QuestionState {
  viewerId: string;
  question: typeof questions.$inferSelect;
  task: Pick<TaskRow, 'ownerId' | 'status'>;
}

/** An answer publishes the question and is final. Until then the asker or the owner can delete it. */
function findQuestionRefusal(
  { viewerId, question, task }: QuestionState,
  action: QuestionAction,
): Refusal | undefined {
  if (action === 'report') {
    return reportPolicy.findRefusal({ viewerId, authorId: question.askerId }, action);
  }
  if (action === 'report_answer') {
    return question.answeredAt && !question.answerHiddenAt
      ? reportPolicy.findRefusal({ viewerId, authorId: task.ownerId }, 'report')
      : { code: 'conflict', userMessage: 'This question has no answer' };
  }
  const hasRole =
    task.ownerId === viewerId || (action === 'delete' && question.askerId === viewerId);
  if (!hasRole) {
    return { code: 'forbidden', userMessage: `You can’t ${action} this question` };
  }
  if (question.answeredAt) {
    return { code: 'conflict', userMessage: 'This question was already answered' };
  }
  return action === 'answer' && task.status !== 'open' ? TASK_NOT_OPEN : undefined;
}

export const questionPolicy: Policy<QuestionState, QuestionAction> = {
  actions: QUESTION_ACTIONS,
  findRefusal: findQuestionRefusal,
  describeState: ({ question }) => `question ${question.id}`,
};
