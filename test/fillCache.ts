import { setQueryData } from '@/api/cache/updates';

import { createTask } from './fixtures/tasks';

/** Caches more non-Latin text than can be saved. */
export function fillCache(): void {
  for (let index = 0; index < 100; index += 1) {
    const task = createTask({ id: `large-task-${index}`, objective: '研'.repeat(20_000) });
    setQueryData('/tasks/{id}', { path: { id: task.id } }, task);
  }
}
