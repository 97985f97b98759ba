import {
  prefetchList,
  removeListItem,
  seedQueryData,
  updateListItem,
  updateListItems,
  updateQueryData,
} from './cache/updates';
import { client, readData } from './client';
import { fetchInvitees } from './taskAccess';
import { setToggle } from './toggle';
import type { RequestBody, Schemas } from './types';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery, type Query } from './useQuery';
import { useWrite, type Write } from './useWrite';

export type Task = Schemas['Task'];
export type TaskSummary = Schemas['TaskSummary'];

interface CopySource {
  task: Task;
  invitees: Schemas['UserSummary'][];
}

type TaskInput = RequestBody<'post', '/tasks'>;

const OPEN_TASK_LIST_PATHS = ['/feed', '/search', '/users/{id}/tasks'] as const;
const TASK_LIST_PATHS = [...OPEN_TASK_LIST_PATHS, '/me/tasks', '/me/saved-tasks'] as const;

function updateTaskCards(id: string, changes: Partial<Task>): void {
  updateListItem(TASK_LIST_PATHS, id, changes);
  if (changes.status && changes.status !== 'open') removeListItem(OPEN_TASK_LIST_PATHS, id);
}

/** A null `taskId` disables the request. */
export function useTask(taskId: string | null): Query<Task> {
  return useQuery('/tasks/{id}', taskId === null ? null : { path: { id: taskId } }, {
    onFetched: (task) => updateTaskCards(task.id, task),
    onUnavailable: () => taskId && removeListItem(TASK_LIST_PATHS, taskId),
  });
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
  seedQueryData(
    '/tasks/{id}',
    { path: { id: task.id } },
    {
      alertCount: null,
      collaborationId: null,
      hasPrivateDetails: false,
      privateDetails: null,
      files: [],
      ...task,
    },
  );
}

/** Changes the task in its detail and on its cards. */
export function updateCachedTask(id: string, changes: Partial<Task>): void {
  updateQueryData('/tasks/{id}', { path: { id } }, (task) => ({ ...task, ...changes }));
  updateTaskCards(id, changes);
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

export function useDeleteTask(id: string): Write {
  return useWrite(() => client.DELETE('/tasks/{id}', { params: { path: { id } } }), {
    action: 'delete',
    changes: ['task', 'proposal'],
    updateCache: () => removeListItem(TASK_LIST_PATHS, id),
  });
}

/** Fetches what a copy starts from. A cached task can lack its private details. */
export function useFetchCopySource(id: string): Write<void, CopySource> {
  return useWrite(
    async () => {
      const [task, invitees] = await Promise.all([fetchTask(id), fetchInvitees(id)]);
      return { data: { task, invitees } };
    },
    { action: 'copyTask', changes: [] },
  );
}

function setCachedSaved(task: Task, isSaved: boolean): void {
  updateCachedTask(task.id, { isSaved });
  updateListItems('/me/saved-tasks', 'all', (items) => {
    if (!isSaved) return items.filter(({ id }) => id !== task.id);
    return items.some(({ id }) => id === task.id) ? items : [{ ...task, isSaved }, ...items];
  });
}

/** A saved task is also put in the cached list of saved tasks, so that it is there offline. */
export function setTaskSaved(task: Task, value: boolean): Promise<boolean> {
  const { id } = task;
  const params = { path: { id } };
  return setToggle({
    key: `savedTask:${id}`,
    value,
    apply: (isSaved) => setCachedSaved(task, isSaved),
    send: async (isSaved) => {
      if (isSaved) await client.PUT('/me/saved-tasks/{id}', { params });
      else await client.DELETE('/me/saved-tasks/{id}', { params });
      await prefetchList('/me/saved-tasks', {}, () => readData(client.GET('/me/saved-tasks')));
    },
    action: 'saveTask',
    changes: ['task'],
  });
}
