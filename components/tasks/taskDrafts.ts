import type { Task } from '@/api/tasks';
import type { DraftId } from '@/stores/drafts';

export function getTaskEditDraftId(taskId: string): DraftId {
  return `task:${taskId}`;
}

const TASK_DRAFT_ID_PATTERN = /^(?:task|question|answer):([^:]+)/;

/** The ids of the tasks on which `draftIds` hold an edit, a question or an answer. */
export function listDraftTaskIds(draftIds: DraftId[]): string[] {
  return [...new Set(draftIds.flatMap((id) => TASK_DRAFT_ID_PATTERN.exec(id)?.[1] ?? []))];
}

/** A task in progress has not ended, because it can reopen. */
export function hasTaskEnded({ status }: Pick<Task, 'status'>): boolean {
  return status === 'closed' || status === 'completed';
}
