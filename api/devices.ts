import { removeListItem, updateListItems } from './cache/updates';
import { client } from './client';
import type { Schemas } from './types';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export type DeviceSession = Schemas['Session'];

export function useDeviceSessions(): PagedList<DeviceSession> {
  return usePagedList('/me/sessions', {});
}

export function useRevokeSession(id: string): Write {
  return useWrite(() => client.DELETE('/me/sessions/{id}', { params: { path: { id } } }), {
    action: 'signOutDevice',
    changes: ['account'],
    updateCache: () => removeListItem(['/me/sessions'], id),
  });
}

export function useRevokeOtherSessions(): Write {
  return useWrite(() => client.DELETE('/me/sessions'), {
    action: 'signOutDevice',
    changes: ['account'],
    updateCache: () =>
      updateListItems('/me/sessions', 'all', (items) => items.filter((item) => item.isCurrent)),
  });
}
