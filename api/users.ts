import { patchEntity, setQueryData, type PathPattern } from './cache/updates';
import type { Schemas } from './types';
import type { Query } from './useCachedRequest';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery } from './useQuery';

export type Profile = Schemas['Profile'];

/** What a change to the user's own profile can affect, since tags decide matches. */
export const PROFILE_DEPENDENT_PATHS: PathPattern[] = ['/users*', '/feed', '/tasks*', '/search*'];

export function useUser(id: string): Query<Profile> {
  return useQuery('/users/{id}', { path: { id } });
}

/** The open tasks on a profile. */
export function useUserTasks(userId: string): PagedList<Schemas['TaskSummary']> {
  return usePagedList('/users/{id}/tasks', { path: { id: userId } });
}

/** Stores the signed-in user, and updates their profile and summaries wherever they are cached. */
export function setCachedMe(me: Schemas['Me']): void {
  patchEntity<Schemas['Me']>(me.id, me);
  setQueryData('/me', {}, me);
}
