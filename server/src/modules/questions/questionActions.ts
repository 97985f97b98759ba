import type { questions, TaskRow } from '../../db/schema/index.ts';
import { ApiError } from '../../errors.ts';

export const QUESTION_ACTIONS = ['answer', 'delete', 'report'] as const;

type QuestionAction = (typeof QUESTION_ACTIONS)[number];

export interface QuestionState {
  question: typeof questions.$inferSelect;
  task: Pick<TaskRow, 'ownerId' | 'status'>;
}

/** An answer publishes the question and is final. Until then the asker or the owner can delete it. */
export function getAllowedQuestionActions(
  { question, task }: QuestionState,
  viewerId: string,
): QuestionAction[] {
  const isOwner = task.ownerId === viewerId;
  const isAsker = question.askerId === viewerId;
  const isUnanswered = question.answeredAt === null;
  const isAllowed: Record<QuestionAction, boolean> = {
    answer: isOwner && isUnanswered && task.status === 'open',
    delete: (isOwner || isAsker) && isUnanswered,
    report: !isAsker,
  };
  return QUESTION_ACTIONS.filter((action) => isAllowed[action]);
}

export function assertQuestionAction(
  state: QuestionState,
  viewerId: string,
  action: 'answer' | 'delete',
): void {
  if (getAllowedQuestionActions(state, viewerId).includes(action)) {
    return;
  }
  const { question, task } = state;
  const detail = `user ${viewerId} may not ${action} question ${question.id}`;
  const hasRole =
    task.ownerId === viewerId || (action === 'delete' && question.askerId === viewerId);
  if (!hasRole) {
    throw new ApiError('forbidden', `You can’t ${action} this question`, { detail });
  }
  throw question.answeredAt
    ? new ApiError('conflict', 'This question was already answered', { detail })
    : new ApiError('task_not_open', 'This task is no longer open', { detail });
}
