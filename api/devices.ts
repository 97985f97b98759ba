import { updateListItems } from './cache/updates';
import type { Schemas } from './types';
import { usePagedList, type PagedList } from './usePagedList';

export type DeviceSession = Schemas['Session'];

export function useDeviceSessions(): PagedList<DeviceSession> {
  return usePagedList('/me/sessions', {});
}

export function removeCachedSessions(isRevoked: (session: DeviceSession) => boolean): void {
  updateListItems('/me/sessions', 'all', (items) => items.filter((item) => !isRevoked(item)));
}
