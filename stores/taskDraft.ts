import type { Schemas } from '@/api/types';

import { createUserStore } from './userStores';

type TaskRequest = Required<Schemas['CreateTaskRequest']>;

/** A date that has not been chosen is an empty string. */
export type TaskFormValues = Omit<TaskRequest, 'type'> & { type: TaskRequest['type'] | null };

export interface TaskDraft {
  values: TaskFormValues;
  step: 'basics' | 'objective' | 'expertise' | 'deliverables' | 'timeline' | 'review';
  /** Stored with the draft, so that publishing again after a restart creates no second task. */
  idempotencyKey: string;
}

export const useTaskDraftStore = createUserStore<{ draft: TaskDraft | null }>({
  name: 'taskDraft',
  initialState: { draft: null },
  hasUnsentWork: (state) => state.draft !== null,
});

export function saveTaskDraft(draft: TaskDraft): void {
  useTaskDraftStore.setState({ draft });
}

export function clearTaskDraft(): void {
  useTaskDraftStore.setState({ draft: null });
}
