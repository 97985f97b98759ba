import { client, readData } from './client';
import type { Schemas } from './types';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export type TaskAccess = Schemas['TaskAccess'];

export function useTaskAccess(taskId: string): PagedList<TaskAccess> {
  return usePagedList('/tasks/{id}/access', { path: { id: taskId } });
}

/** Bypasses the cache, and reads every page after `cursor`. */
export async function fetchInvitees(taskId: string, cursor?: string): Promise<TaskAccess[]> {
  const params = { path: { id: taskId }, query: { cursor } };
  const { items, nextCursor } = await readData(client.GET('/tasks/{id}/access', { params }));
  const invitees = items.filter((person) => person.isInvited);
  return nextCursor ? [...invitees, ...(await fetchInvitees(taskId, nextCursor))] : invitees;
}

/** The input is true to grant the private details, and false to revoke them. */
export function useSetDetailGrant(taskId: string, userId: string): Write<boolean> {
  const params = { path: { id: taskId, userId } };
  return useWrite(
    (hasDetailGrant: boolean) =>
      hasDetailGrant
        ? client.PUT('/tasks/{id}/detail-grants/{userId}', { params })
        : client.DELETE('/tasks/{id}/detail-grants/{userId}', { params }),
    { action: 'save', changes: ['task'] },
  );
}
