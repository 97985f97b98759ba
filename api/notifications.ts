import { useConnectivityStore } from '@/stores/connectivity';

import { setQueryData, updateListItem, updateListItems, updateQueryData } from './cache/updates';
import { client } from './client';
import { invalidateResources } from './resources';
import { setToggle } from './toggle';
import type { Schemas } from './types';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery, type Query } from './useQuery';
import { useWrite, type Write } from './useWrite';

export type Notification = Schemas['Notification'];
export type NotificationPreferences = Schemas['NotificationPreferences'];
type PreferenceChanges = Schemas['NotificationPreferenceChanges'];

export function useNotifications(): PagedList<Notification> {
  return usePagedList('/notifications', {});
}

export function useUnreadNotificationCount(): number {
  return useQuery('/notifications/unread-count', {}).data?.unreadCount ?? 0;
}

export function refreshNotifications(): Promise<void> {
  return invalidateResources(['notification']);
}

/** Offline the row stays unread without a toast, because the user is opening its target. */
export async function markNotificationRead(id: string): Promise<void> {
  if (!useConnectivityStore.getState().isOnline) return;
  await setToggle({
    key: `notificationRead:${id}`,
    value: true,
    apply: (read) => updateListItem(['/notifications'], id, { read }),
    send: () => client.POST('/notifications/{id}/read', { params: { path: { id } } }),
    action: 'markRead',
    changes: ['notification'],
  });
}

/** Marks the notifications about one resource as read. After a failure they stay unread. */
export async function markResourceRead(refId: string): Promise<void> {
  await client.POST('/notifications/read', { body: { refId } }).catch(() => undefined);
}

export function useMarkAllNotificationsRead(): Write {
  return useWrite((_: void, headers) => client.POST('/notifications/read', { body: {}, headers }), {
    action: 'markRead',
    changes: ['notification'],
    updateCache: () => {
      setQueryData('/notifications/unread-count', {}, { unreadCount: 0 });
      updateListItems('/notifications', 'all', (items) =>
        items.map((item) => (item.read ? item : { ...item, read: true })),
      );
    },
  });
}

export function useNotificationPreferences(): Query<NotificationPreferences> {
  return useQuery('/notification-preferences', {});
}

export function useEnableWeeklyEmail(): Write {
  return useWrite(
    () => client.PATCH('/notification-preferences', { body: { weeklyEmail: true } }),
    {
      action: 'save',
      changes: ['account'],
      updateCache: (preferences) => setQueryData('/notification-preferences', {}, preferences),
    },
  );
}

function applyToCache(changes: PreferenceChanges): void {
  updateQueryData('/notification-preferences', {}, (preferences) => ({
    weeklyEmail: changes.weeklyEmail ?? preferences.weeklyEmail,
    openTo: (changes.offers ?? []).reduce(
      (openTo, { offer, isSelected }) => [
        ...openTo.filter((other) => other !== offer),
        ...(isSelected ? [offer] : []),
      ],
      preferences.openTo,
    ),
    categories: preferences.categories.map((channels) => ({
      ...channels,
      ...changes.categories?.find(({ category }) => category === channels.category),
    })),
  }));
}

/** `buildChanges` returns the request body that turns one switch on or off. */
export function setPreference(
  buildChanges: (isOn: boolean) => PreferenceChanges,
  value: boolean,
): Promise<boolean> {
  return setToggle({
    key: `preference:${JSON.stringify(buildChanges(true))}`,
    value,
    apply: (isOn) => applyToCache(buildChanges(isOn)),
    send: (isOn) => client.PATCH('/notification-preferences', { body: buildChanges(isOn) }),
    action: 'save',
    changes: ['account'],
  });
}
