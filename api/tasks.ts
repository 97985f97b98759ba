import { getQueryData, patchEntity, setQueryData, type PathPattern } from './cache/updates';
import type { Schemas } from './types';
import type { Query } from './useCachedRequest';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery } from './useQuery';
import { useWrite, type Write } from './useWrite';

export type Task = Schemas['Task'];
export type TaskSummary = Schemas['TaskSummary'];

/** The reads that change when the viewer publishes, edits or closes a task. */
export const OWN_TASK_PATHS: PathPattern[] = [
  '/tasks*',
  '/me/tasks',
  '/users/{id}/tasks',
  '/search',
];

/** A null `taskId` disables the request. */
export function useTask(taskId: string | null): Query<Task> {
  return useQuery('/tasks/{id}', taskId === null ? null : { path: { id: taskId } });
}

export function useFeed(): PagedList<Schemas['FeedTask']> {
  return usePagedList('/feed', {});
}

export function useOwnTasks(): PagedList<Schemas['OwnTask']> {
  return usePagedList('/me/tasks', {});
}

export function useSavedTasks(): PagedList<TaskSummary> {
  return usePagedList('/me/saved-tasks', {});
}

/** Stores a list item or a response as the task's detail, which then renders without a request. */
export function cacheTask(task: TaskSummary): void {
  const params = { path: { id: task.id } };
  const collaborationId = getQueryData('/tasks/{id}', params)?.collaborationId ?? null;
  setQueryData('/tasks/{id}', params, { collaborationId, ...task });
}

/** Changes the task in its detail and in every list. Returns a function that undoes the change. */
export function updateCachedTask(taskId: string, changes: Partial<Task>): () => void {
  return patchEntity<Task>(taskId, changes);
}

export function useCloseTask(taskId: string): Write<[]> {
  return useWrite((api) => api.post('/tasks/{id}/close', { path: { id: taskId } }), {
    invalidates: [...OWN_TASK_PATHS, '/proposals*', '/conversations*'],
    onSuccess: (task) => updateCachedTask(taskId, task),
  });
}

/** Updates the cache at once and reverts it if the request fails. */
export function useSetTaskSaved(taskId: string): Write<[isSaved: boolean]> {
  return useWrite(
    async (api, isSaved: boolean) => {
      const undo = updateCachedTask(taskId, { isSaved });
      const params = { path: { id: taskId } };
      try {
        if (isSaved) await api.put('/me/saved-tasks/{id}', params);
        else await api.delete('/me/saved-tasks/{id}', params);
      } catch (error) {
        undo();
        throw error;
      }
    },
    { invalidates: ['/me/saved-tasks'] },
  );
}
