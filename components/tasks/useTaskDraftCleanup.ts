import type { Task } from '@/api/tasks';
import { useDraftExpiry } from '@/components/forms/useDraftExpiry';
import { useObsoleteDraftCleanup } from '@/components/forms/useObsoleteDraftCleanup';
import { NEW_PROPOSAL_DRAFT_PREFIX } from '@/components/proposals/proposalDraft';
import { getQuestionDraftId } from '@/components/questions/questionDrafts';
import type { DraftId } from '@/stores/drafts';

export function getTaskEditDraftId(taskId: string): DraftId {
  return `task:${taskId}`;
}

/** A task in progress has not ended, because it can reopen. */
export function hasTaskEnded({ status }: Pick<Task, 'status'>): boolean {
  return status === 'closed' || status === 'completed';
}

/** Deletes the edit of a task that has ended and a question on it, and expires a proposal for it. */
export function useTaskDraftCleanup({ id, status }: Pick<Task, 'id' | 'status'>): void {
  const hasEnded = hasTaskEnded({ status });
  useDraftExpiry(NEW_PROPOSAL_DRAFT_PREFIX + id, hasEnded);
  useObsoleteDraftCleanup(getTaskEditDraftId(id), hasEnded);
  useObsoleteDraftCleanup(getQuestionDraftId(id), hasEnded);
}
