import type { Task } from '@/api/tasks';
import type { DraftId } from '@/stores/drafts';

export function getTaskEditDraftId(taskId: string): DraftId {
  return `task:${taskId}`;
}

/** A task in progress has not ended, because it can reopen. */
export function hasTaskEnded({ status }: Pick<Task, 'status'>): boolean {
  return status === 'closed' || status === 'completed';
}
