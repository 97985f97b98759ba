import type { PickedFile } from '@/services';

import { removeListItem, setQueryData, updateListItem, updateQueryData } from './cache/updates';
import { client } from './client';
import type { RequestBody, Schemas } from './types';
import { createUploadOptions } from './upload';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery, type Query } from './useQuery';
import { useWrite, type Write } from './useWrite';

export type Profile = Schemas['Profile'];

type ProfileChanges = RequestBody<'patch', '/me'>;

const RESEARCHER_LIST_PATHS = ['/search', '/tasks/{id}/suggested-researchers'] as const;

/** A null `id` disables the request. */
export function useUser(id: string | null): Query<Profile> {
  return useQuery('/users/{id}', id === null ? null : { path: { id } }, {
    onFetched: (profile) => updateListItem(RESEARCHER_LIST_PATHS, profile.id, profile),
    onUnavailable: () => id && removeListItem(RESEARCHER_LIST_PATHS, id),
  });
}

/** The open tasks on a profile. */
export function useUserTasks(userId: string): PagedList<Schemas['TaskSummary']> {
  return usePagedList('/users/{id}/tasks', { path: { id: userId } });
}

function setCachedMe(me: Schemas['Me']): void {
  setQueryData('/me', {}, me);
  updateQueryData('/users/{id}', { path: { id: me.id } }, (profile) => ({ ...profile, ...me }));
}

export function useUpdateProfile(): Write<ProfileChanges, Schemas['Me']> {
  return useWrite((body: ProfileChanges) => client.PATCH('/me', { body }), {
    action: 'save',
    changes: ['user'],
    updateCache: setCachedMe,
  });
}

export function useSetPhoto(
  onProgress: (fraction: number) => void,
): Write<PickedFile, Schemas['Me']> {
  return useWrite(
    async (file: PickedFile) =>
      client.PUT('/me/photo', createUploadOptions(await file.readBytes(), { onProgress })),
    { action: 'save', changes: ['user'], updateCache: setCachedMe },
  );
}

export function useDeletePhoto(): Write<void, Schemas['Me']> {
  return useWrite(() => client.DELETE('/me/photo'), {
    action: 'delete',
    changes: ['user'],
    updateCache: setCachedMe,
  });
}
