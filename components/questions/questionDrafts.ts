import type { DraftId } from '@/stores/drafts';

export function getQuestionDraftId(taskId: string): DraftId {
  return `question:${taskId}`;
}

export function getAnswerDraftId(questionId: string): DraftId {
  return `answer:${questionId}`;
}
