import { updateListItems, updateQueryData } from './cache/updates';
import { client } from './client';
import { setToggle } from './toggle';
import type { Schemas } from './types';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery } from './useQuery';
import { useWrite, type Write } from './useWrite';

export type Connection = Schemas['Connection'];
type ConnectionState = Schemas['ConnectionState'];
export type Follow = Schemas['Follow'];
export type FollowDirection = 'followers' | 'following';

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

function setCachedFollow(userId: string, isFollowing: boolean): void {
  updateQueryData('/users/{id}', { path: { id: userId } }, (profile) => ({
    ...profile,
    isFollowing,
    followerCount: profile.followerCount + Number(isFollowing) - Number(profile.isFollowing),
  }));
  for (const path of ['/me/followers', '/me/following'] as const) {
    updateListItems(path, 'all', (items) =>
      items.map((item) => (item.user.id === userId ? { ...item, isFollowing } : item)),
    );
  }
}

export function setFollowing(id: string, value: boolean): Promise<boolean> {
  const params = { path: { id } };
  return setToggle({
    key: `follow:${id}`,
    value,
    apply: (isFollowing) => setCachedFollow(id, isFollowing),
    send: (isFollowing) =>
      isFollowing
        ? client.PUT('/users/{id}/follow', { params })
        : client.DELETE('/users/{id}/follow', { params }),
    action: 'follow',
    changes: ['user'],
  });
}

/** Puts a changed connection on the profile, and takes it out of the list in which it was. */
function setCachedConnection(userId: string, connection: ConnectionState | null): void {
  updateQueryData('/users/{id}', { path: { id: userId } }, (profile) => ({
    ...profile,
    connection,
  }));
  updateListItems('/connections', 'all', (items) =>
    items.filter((item) => item.user.id !== userId),
  );
}

export function useRequestConnection(userId: string): Write<void, Connection> {
  return useWrite(
    (_: void, headers) => client.POST('/connections', { body: { addresseeId: userId }, headers }),
    {
      action: 'sendRequest',
      changes: ['connection'],
      updateCache: (connection) => setCachedConnection(userId, connection),
    },
  );
}

export function useAcceptConnection(userId: string): Write<string, Connection> {
  return useWrite(
    (id: string, headers) =>
      client.POST('/connections/{id}/accept', { params: { path: { id } }, headers }),
    {
      action: 'accept',
      changes: ['connection'],
      updateCache: (connection) => setCachedConnection(userId, connection),
    },
  );
}

export interface ConnectionEnding {
  id: string;
  action: 'decline' | 'withdraw' | 'remove';
}

export function useEndConnection(userId: string): Write<ConnectionEnding> {
  return useWrite(
    async ({ id, action }: ConnectionEnding, headers) =>
      action === 'remove'
        ? client.DELETE('/connections/{id}', { params: { path: { id } } })
        : client.POST(`/connections/{id}/${action}`, { params: { path: { id } }, headers }),
    {
      action: 'endConnection',
      changes: ['connection'],
      updateCache: () => setCachedConnection(userId, null),
    },
  );
}
