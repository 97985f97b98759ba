import { t } from 'i18next';

import { useConnectivityStore } from '@/stores/connectivity';
import { showToast } from '@/ui/Toast';

import {
  getQueryData,
  invalidate,
  patchEntity,
  setQueryData,
  updateListItems,
} from './cache/updates';
import { api } from './client';
import { getUserMessage } from './errors';
import type { Schemas } from './types';
import type { Query } from './useCachedRequest';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery } from './useQuery';
import { useWrite, type Write } from './useWrite';

export type Notification = Schemas['Notification'];
export type NotificationPreferences = Schemas['NotificationPreferences'];
type PreferenceChanges = Schemas['NotificationPreferenceChanges'];

export function useNotifications(): PagedList<Notification> {
  return usePagedList('/notifications', {});
}

export function refreshNotifications(): Promise<void> {
  return invalidate('/notifications*');
}

/** A failure is not shown, because the user is opening the target: the row stays unread. */
export async function markNotificationRead(id: string): Promise<void> {
  const undo = patchEntity<Notification>(id, { read: true });
  await api.post('/notifications/{id}/read', { path: { id } }).then(refreshNotifications, undo);
}

/** Marks the notifications about one resource as read. After a failure they stay unread. */
export async function markResourceRead(refId: string): Promise<void> {
  await api.post('/notifications/read', { body: { refId } }).catch(() => undefined);
}

export function useMarkAllNotificationsRead(): Write<[]> {
  return useWrite((api) => api.post('/notifications/read', { body: {} }), {
    invalidates: ['/notifications*'],
    onSuccess: () => {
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

export function useEnableWeeklyEmail(): Write<[]> {
  return useWrite(
    (api) => api.patch('/notification-preferences', { body: { weeklyEmail: true } }),
    { onSuccess: (preferences) => setQueryData('/notification-preferences', {}, preferences) },
  );
}

function applyToCache(changes: PreferenceChanges): void {
  const preferences = getQueryData('/notification-preferences', {});
  if (!preferences) return;
  setQueryData(
    '/notification-preferences',
    {},
    {
      weeklyEmail: changes.weeklyEmail ?? preferences.weeklyEmail,
      categories: preferences.categories.map((channels) => ({
        ...channels,
        ...changes.categories?.find(({ category }) => category === channels.category),
      })),
    },
  );
}

let latestPreferenceRequest: Promise<unknown> = Promise.resolve();

/** Shows `changes` at once. Requests are sent one at a time, so the last of several taps wins. */
export function changePreferences(changes: PreferenceChanges, previous: PreferenceChanges): void {
  if (!useConnectivityStore.getState().isOnline) {
    showToast(t('common:errors.offline'), { tone: 'offline' });
    return;
  }
  applyToCache(changes);
  latestPreferenceRequest = latestPreferenceRequest
    .then(() => api.patch('/notification-preferences', { body: changes }))
    .catch((error: unknown) => {
      applyToCache(previous);
      showToast(getUserMessage(error), { tone: 'error' });
      void invalidate('/notification-preferences');
    });
}
