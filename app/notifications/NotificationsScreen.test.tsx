import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import type { Notification } from '@/api/notifications';
import { useDeepLinkStore } from '@/stores/deepLinks';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { createNotification } from '@/test/fixtures/notifications';
import { renderScreen } from '@/test/renderScreen';

import { NotificationsScreen } from './NotificationsScreen';

function createApi(items: Notification[]): FakeApi {
  let isRead = false;
  const markRead = (): undefined => void (isRead = true);
  return new FakeApi()
    .on('get', '/notifications', () => ({
      items: items.map((item) => ({ ...item, read: isRead })),
      nextCursor: null,
    }))
    .on('get', '/notifications/unread-count', () => ({ unreadCount: isRead ? 0 : items.length }))
    .on('post', '/notifications/{id}/read', markRead)
    .on('post', '/notifications/read', markRead);
}

beforeEach(() => useDeepLinkStore.setState({ pendingUrl: null }));

test('NotificationsScreen groups rows by age', async () => {
  const createdAt = dayjs().subtract(30, 'day').toISOString();
  const api = createApi([createNotification(), createNotification({ id: 'old', createdAt })]);
  await renderScreen(NotificationsScreen, { api });

  expect(await screen.findByText('Today')).toBeOnTheScreen();
  expect(screen.getByText('Earlier')).toBeOnTheScreen();
  expect(screen.queryByText('Past 7 days')).toBeNull();
});

test('NotificationsScreen opens the link and marks the row as read when it is pressed', async () => {
  const api = createApi([createNotification()]);
  await renderScreen(NotificationsScreen, { api });

  await fireEvent.press(await screen.findByRole('button', { name: /^Unread, Lena Brandt sent/ }));

  expect(useDeepLinkStore.getState().pendingUrl).toBe('etal://proposals/proposal-1');
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Mark all as read' })).toBeNull(),
  );
  expect(screen.getByRole('button', { name: /^Lena Brandt sent/ })).toBeOnTheScreen();
});

test('NotificationsScreen keeps the row unread when marking it fails', async () => {
  const api = createApi([createNotification()]);
  api.on('post', '/notifications/{id}/read', createErrorResponse(500));
  await renderScreen(NotificationsScreen, { api });

  await fireEvent.press(await screen.findByRole('button', { name: /^Unread/ }));

  await waitFor(() => expect(api.getRequests('post', '/notifications/{id}/read')).toHaveLength(1));
  expect(await screen.findByRole('button', { name: /^Unread/ })).toBeOnTheScreen();
});

test('NotificationsScreen explains instead of navigating when the target is gone', async () => {
  const explanation = 'This proposal is no longer available.';
  const api = createApi([createNotification({ link: null, explanation })]);
  await renderScreen(NotificationsScreen, { api });

  await fireEvent.press(await screen.findByRole('button', { name: /sent you a proposal/ }));

  expect(await screen.findByText(explanation)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'See it' })).toBeNull();
  expect(useDeepLinkStore.getState().pendingUrl).toBeNull();
});

test('NotificationsScreen opens hidden content from its explanation', async () => {
  const api = createApi([createNotification({ link: 'tasks/task-1', explanation: 'Spam.' })]);
  await renderScreen(NotificationsScreen, { api });
  await fireEvent.press(await screen.findByRole('button', { name: /sent you a proposal/ }));

  await fireEvent.press(await screen.findByRole('button', { name: 'See it' }));

  expect(useDeepLinkStore.getState().pendingUrl).toBe('etal://tasks/task-1');
});

test('NotificationsScreen clears every unread mark when "Mark all as read" is pressed', async () => {
  const api = createApi([createNotification(), createNotification({ id: 'notification-2' })]);
  await renderScreen(NotificationsScreen, { api });
  await screen.findAllByRole('button', { name: /^Unread/ });

  await fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await waitFor(() => expect(screen.queryAllByRole('button', { name: /^Unread/ })).toEqual([]));
});

test('NotificationsScreen shows the empty state when there are no notifications', async () => {
  await renderScreen(NotificationsScreen, { api: createApi([]) });

  expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
});
