import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getInitialURL } from 'expo-linking';
import { getLastNotificationResponse, type NotificationResponse } from 'expo-notifications';

import { startSession } from '@/api/session';
import { App } from '@/app/App';
import type { Services } from '@/services';
import { createPushGateway } from '@/services/device/pushGateway';
import { useSessionStore } from '@/stores/session';
import { FakeApi } from '@/test/FakeApi';
import { CONVERSATION_ID, createConversation, createMessage } from '@/test/fixtures/messages';
import { createMe } from '@/test/fixtures/users';
import { setUpSession, TEST_TOKEN, type SessionOptions } from '@/test/session';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: () => ({ remove: jest.fn() }),
}));

jest.mock('expo-notifications', () => ({
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationReceivedListener: () => ({ remove: jest.fn() }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

const CONVERSATION_URL = `etal://conversations/${CONVERSATION_ID}`;

function setLaunchNotification() {
  const request = { identifier: 'notification-7', content: { data: { url: CONVERSATION_URL } } };
  jest
    .mocked(getLastNotificationResponse)
    .mockReturnValueOnce({ notification: { request } } as unknown as NotificationResponse);
}

/** Renders the whole app over the device's push gateway. `me` is the stored session's user. */
async function launchApp(me: SessionOptions['me']) {
  const api = new FakeApi()
    .on('get', '/me', createMe())
    .on('get', '/feed', { items: [], nextCursor: null })
    .on('get', '/conversations/{id}', createConversation())
    .on('get', '/conversations/unread-count', { unreadCount: 0 })
    .on('get', '/conversations/{id}/messages', { items: [createMessage(1)], nextCursor: null })
    .on('post', '/notifications/{id}/read', undefined);
  const services = await setUpSession({ api, me, services: { pushGateway: createPushGateway() } });
  useSessionStore.setState({ token: null, userId: null });
  await render(<App services={services} />);
  return { api, services };
}

async function signIn(services: Services) {
  await screen.findByRole('button', { name: /email/i });
  await act(() => startSession(services, { token: TEST_TOKEN, user: createMe() }));
}

const findThread = () => screen.findByText('Message 1', {}, { timeout: 30_000 });

test('App opens the target of the notification that launched it, above the tabs', async () => {
  setLaunchNotification();

  await launchApp(createMe());

  expect(await findThread()).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('App marks the notification that launched it as read', async () => {
  setLaunchNotification();

  const { api } = await launchApp(createMe());

  await findThread();
  await waitFor(() =>
    expect(api.getRequests('post', '/notifications/{id}/read')).toMatchObject([
      { path: { id: 'notification-7' } },
    ]),
  );
});

test('App opens the target of the notification that launched it after sign-in', async () => {
  setLaunchNotification();
  const { services } = await launchApp(null);

  await signIn(services);

  expect(await findThread()).toBeOnTheScreen();
});

test('App opens the link that launched it after sign-in', async () => {
  jest.mocked(getInitialURL).mockResolvedValueOnce(CONVERSATION_URL);
  const { services } = await launchApp(null);

  await signIn(services);

  expect(await findThread()).toBeOnTheScreen();
});
