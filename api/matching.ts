import { updateListItems } from './cache/updates';
import { client } from './client';
import type { Schemas } from './types';
import { type PagedList, usePagedList } from './usePagedList';
import { useQuery, type Query } from './useQuery';
import { useWrite, type Write } from './useWrite';

type Invitation = Record<'taskId' | 'userId', string>;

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

export function useInviteResearcher(): Write<Invitation> {
  return useWrite(
    ({ taskId, userId }: Invitation, headers) =>
      client.POST('/tasks/{id}/invitations', {
        params: { path: { id: taskId } },
        body: { userId },
        headers,
      }),
    {
      action: 'invite',
      changes: ['task'],
      updateCache: ({ taskId, userId }) => {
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
