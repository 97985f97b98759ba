import type { Task } from '@/api/tasks';
import { useObsoleteDraftCleanup } from '@/components/forms/useObsoleteDraftCleanup';
import { getQuestionDraftId } from '@/components/questions/questionDrafts';
import type { DraftId } from '@/stores/drafts';

export function getTaskEditDraftId(taskId: string): DraftId {
  return `task:${taskId}`;
}

/** Deletes the edit of a task that has ended, and a question on it. A task in progress can reopen. */
export function useTaskDraftCleanup({ id, status }: Pick<Task, 'id' | 'status'>): void {
  const hasEnded = status === 'closed' || status === 'completed';
  useObsoleteDraftCleanup(getTaskEditDraftId(id), hasEnded);
  useObsoleteDraftCleanup(getQuestionDraftId(id), hasEnded);
}
