import { getQueryData, patchEntity, updateListItems, type PathPattern } from './cache/updates';
import type { Schemas } from './types';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery } from './useQuery';
import type { Profile } from './users';

export type Connection = Schemas['Connection'];
export type ConnectionState = Schemas['ConnectionState'];
export type Follow = Schemas['Follow'];
export type FollowDirection = 'followers' | 'following';

export const CONNECTION_DEPENDENT_PATHS: PathPattern[] = [
  '/connections*',
  '/users/{id}',
  '/conversations*',
  '/notifications*',
];

export const FOLLOW_DEPENDENT_PATHS: PathPattern[] = ['/me/following', '/users/{id}', '/search*'];

export function useConnections(
  filter: 'accepted' | 'incoming' | 'outgoing',
): PagedList<Connection> {
  return usePagedList('/connections', { query: { filter } });
}

export function useFollows(direction: FollowDirection): PagedList<Follow> {
  return usePagedList(`/me/${direction}`, {});
}

export function useIncomingRequestCount(): number {
  return useQuery('/connections/counts', {}).data?.incomingCount ?? 0;
}

export function setCachedFollow(userId: string, isFollowing: boolean): void {
  const profile = getQueryData('/users/{id}', { path: { id: userId } });
  if (profile && profile.isFollowing !== isFollowing) {
    const followerCount = profile.followerCount + (isFollowing ? 1 : -1);
    patchEntity<Profile>(userId, { isFollowing, followerCount });
  }
  for (const path of ['/me/followers', '/me/following'] as const) {
    updateListItems(path, 'all', (items) =>
      items.map((item) => (item.user.id === userId ? { ...item, isFollowing } : item)),
    );
  }
}

/** Puts a changed connection on the profile, and takes it out of the list in which it was. */
export function setCachedConnection(userId: string, connection: ConnectionState | null): void {
  patchEntity<Profile>(userId, { connection });
  updateListItems('/connections', 'all', (items) =>
    items.filter((item) => item.user.id !== userId),
  );
}
