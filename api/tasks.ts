import { seedQueryData, updateListItem, updateQueryData } from './cache/updates';
import { client, readData } from './client';
import { setToggle } from './toggle';
import type { RequestBody, Schemas } from './types';
import type { Query } from './useCachedRequest';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery } from './useQuery';
import { useWrite, type Write } from './useWrite';

export type Task = Schemas['Task'];
export type TaskSummary = Schemas['TaskSummary'];

type TaskInput = RequestBody<'post', '/tasks'>;

const TASK_LIST_PATHS = [
  '/feed',
  '/search',
  '/me/tasks',
  '/me/saved-tasks',
  '/users/{id}/tasks',
] as const;

/** A null `taskId` disables the request. */
export function useTask(taskId: string | null): Query<Task> {
  return useQuery('/tasks/{id}', taskId === null ? null : { path: { id: taskId } });
}

/** Bypasses the cache. */
export function fetchTask(id: string): Promise<Task> {
  return readData(client.GET('/tasks/{id}', { params: { path: { id } } }));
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

export function seedTask(task: TaskSummary): void {
  seedQueryData('/tasks/{id}', { path: { id: task.id } }, { collaborationId: null, ...task });
}

/** Changes the task in its detail and on its cards. */
export function updateCachedTask(id: string, changes: Partial<Task>): void {
  updateQueryData('/tasks/{id}', { path: { id } }, (task) => ({ ...task, ...changes }));
  updateListItem([...TASK_LIST_PATHS], id, changes);
}

export function usePublishTask(): Write<TaskInput, Task> {
  return useWrite((body: TaskInput, headers) => client.POST('/tasks', { body, headers }), {
    action: 'publish',
    changes: ['task'],
    updateCache: seedTask,
  });
}

export function useUpdateTask(id: string): Write<Partial<TaskInput>, Task> {
  return useWrite(
    (body: Partial<TaskInput>) => client.PATCH('/tasks/{id}', { params: { path: { id } }, body }),
    { action: 'save', changes: ['task'], updateCache: (task) => updateCachedTask(id, task) },
  );
}

export function useCloseTask(id: string): Write {
  return useWrite(
    (_: void, headers) => client.POST('/tasks/{id}/close', { params: { path: { id } }, headers }),
    {
      action: 'closeTask',
      changes: ['task', 'proposal'],
      updateCache: (task) => updateCachedTask(id, task),
    },
  );
}

export function setTaskSaved({ id }: Task, value: boolean): Promise<boolean> {
  const params = { path: { id } };
  return setToggle({
    key: `savedTask:${id}`,
    value,
    apply: (isSaved) => updateCachedTask(id, { isSaved }),
    send: (isSaved) =>
      isSaved
        ? client.PUT('/me/saved-tasks/{id}', { params })
        : client.DELETE('/me/saved-tasks/{id}', { params }),
    action: 'saveTask',
    changes: ['task'],
  });
}
