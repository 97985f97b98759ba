import { updateListItems } from './cache/updates';
import type { Schemas } from './types';
import type { Query } from './useCachedRequest';
import { type PagedList, usePagedList } from './usePagedList';
import { useQuery } from './useQuery';
import { useWrite, type Write } from './useWrite';

export type AudienceTags = Record<'fields' | 'techniques' | 'instruments', string[]>;

export function useAudience(tags: AudienceTags | null): Query<Schemas['Audience']> {
  return useQuery('/audience', tags && { query: tags }, { keepPreviousData: true });
}

export function useSuggestedResearchers(taskId: string): PagedList<Schemas['SuggestedResearcher']> {
  return usePagedList('/tasks/{id}/suggested-researchers', { path: { id: taskId } });
}

export function useInvitableTasks(userId: string): PagedList<Schemas['InvitableTask']> {
  return usePagedList('/users/{id}/invitable-tasks', { path: { id: userId } });
}

function markInvited<Item extends { id: string; invitationState: Schemas['InvitationState'] }>(
  items: Item[],
  id: string,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, invitationState: 'invited' } : item));
}

export function useInviteResearcher(): Write<[taskId: string, userId: string]> {
  return useWrite(
    (api, taskId: string, userId: string) =>
      api.post('/tasks/{id}/invitations', { path: { id: taskId }, body: { userId } }),
    {
      invalidates: ['/tasks/{id}/suggested-researchers', '/users/{id}/invitable-tasks'],
      onSuccess: ({ taskId, userId }) => {
        updateListItems('/tasks/{id}/suggested-researchers', { path: { id: taskId } }, (users) =>
          markInvited(users, userId),
        );
        updateListItems('/users/{id}/invitable-tasks', { path: { id: userId } }, (tasks) =>
          markInvited(tasks, taskId),
        );
      },
    },
  );
}
