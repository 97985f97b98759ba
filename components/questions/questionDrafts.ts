import type { DraftId } from '@/stores/drafts';

export function getQuestionDraftId(taskId: string): DraftId {
  return `question:${taskId}`;
}

/** Without `questionId`, it is the prefix of the ids of all answer drafts on the task. */
export function getAnswerDraftId(taskId: string, questionId = ''): DraftId {
  return `answer:${taskId}:${questionId}`;
}
