import { useNavigation } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppState } from 'react-native';

import type { Notification } from '@/api/notifications';
import { FakePushGateway } from '@/dev/fakes/FakePushGateway';
import { publishFrame } from '@/realtime/frames';
import type { PushPermissionStatus } from '@/services';
import { useDeepLinkStore } from '@/stores/deepLinks';
import { openPushMessage } from '@/stores/pushTaps';
import { FakeApi } from '@/test/FakeApi';
import { createNotification, createNotificationPreferences } from '@/test/fixtures/notifications';
import { pressButton } from '@/test/pressButton';
import { renderComponent } from '@/test/renderScreen';
import { Button } from '@/ui/Button';

import { NotificationListener } from './NotificationListener';
import { usePushPermissionPrompt } from './usePushPermissionPrompt';
import { useWeeklyEmailOffer } from './useWeeklyEmailOffer';

function ListenerWithTriggers(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <NotificationListener />
      <Button label="Publish" onPress={usePushPermissionPrompt()} />
      <Button label="Save profile" onPress={useWeeklyEmailOffer()} />
      <Button
        label="Open proposal"
        onPress={() => navigation.navigate('Proposal', { proposalId: 'proposal-1' })}
      />
    </>
  );
}

async function renderListener(
  status: PushPermissionStatus,
): Promise<{ api: FakeApi; pushGateway: FakePushGateway }> {
  const pushGateway = new FakePushGateway(status);
  const api = new FakeApi()
    .on('get', '/notifications/unread-count', { unreadCount: 1 })
    .on('post', '/notifications/read', undefined)
    .on('post', '/notifications/{id}/read', undefined)
    .on('patch', '/notification-preferences', createNotificationPreferences());
  await renderComponent(<ListenerWithTriggers />, {
    api,
    services: { pushGateway },
    routeNames: ['Proposal'],
  });
  return { api, pushGateway };
}

function receiveNotification(overrides?: Partial<Notification>): Promise<void> {
  const notification = createNotification(overrides);
  return act(async () => publishFrame({ type: 'notification.new', notification }));
}

beforeEach(() => {
  AppState.currentState = 'active';
});

describe('alerts', () => {
  test('NotificationListener displays a system notification when permission is granted', async () => {
    const { pushGateway } = await renderListener('granted');

    await receiveNotification();

    expect(pushGateway.displayedMessages).toEqual([
      {
        id: 'notification-1',
        title: 'Lena Brandt sent you a proposal',
        body: 'Phase analysis of eight oxide powders',
        url: 'etal://proposals/proposal-1',
      },
    ]);
  });

  test('NotificationListener shows a toast that opens the target when permission is denied', async () => {
    await renderListener('denied');

    await receiveNotification();
    await pressButton('View');

    expect(useDeepLinkStore.getState().pendingUrl).toBe('etal://proposals/proposal-1');
  });

  test('NotificationListener displays nothing for a muted category', async () => {
    const { pushGateway } = await renderListener('granted');

    await receiveNotification({ isAlertEnabled: false });

    expect(pushGateway.displayedMessages).toEqual([]);
  });

  test.each([
    ['active', 0],
    ['background', 1],
  ] as const)(
    'NotificationListener with the target open and the app %s displays %i alerts',
    async (appState, alertCount) => {
      const { pushGateway } = await renderListener('granted');
      await pressButton('Open proposal');
      AppState.currentState = appState;

      await receiveNotification();

      expect(pushGateway.displayedMessages).toHaveLength(alertCount);
    },
  );
});

describe('marking as read', () => {
  test('NotificationListener marks a notification that was tapped before it mounted', async () => {
    openPushMessage({ id: 'notification-7', title: '', body: '', url: 'etal://notifications' });

    const { api } = await renderListener('granted');

    await waitFor(() =>
      expect(api.getRequests('post', '/notifications/{id}/read')).toMatchObject([
        { path: { id: 'notification-7' } },
      ]),
    );
  });

  test('NotificationListener marks the notifications about the screen that opens', async () => {
    const { api } = await renderListener('granted');

    await pressButton('Open proposal');

    await waitFor(() =>
      expect(api.getRequests('post', '/notifications/read')).toMatchObject([
        { body: { refId: 'proposal-1' } },
      ]),
    );
  });

  test('NotificationListener marks them when the app returns from the background', async () => {
    const { api } = await renderListener('granted');
    AppState.currentState = 'background';
    await pressButton('Open proposal');
    expect(api.getRequests('post', '/notifications/read')).toEqual([]);

    AppState.currentState = 'active';
    await act(async () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'));

    await waitFor(() => expect(api.getRequests('post', '/notifications/read')).toHaveLength(1));
  });
});

describe('prompts', () => {
  test('usePushPermissionPrompt requests the permission only after the user agrees', async () => {
    const { pushGateway } = await renderListener('undetermined');
    await pressButton('Publish');
    expect(pushGateway.promptCount).toBe(0);

    await pressButton('Turn on notifications');

    expect(pushGateway.promptCount).toBe(1);
  });

  test('usePushPermissionPrompt does not ask again after "Not now"', async () => {
    await renderListener('undetermined');
    await pressButton('Publish');
    await pressButton('Not now');

    await pressButton('Publish');

    expect(screen.queryByRole('button', { name: 'Turn on notifications' })).toBeNull();
  });

  test('usePushPermissionPrompt does not ask when the permission is already decided', async () => {
    await renderListener('denied');

    await pressButton('Publish');

    expect(screen.queryByRole('button', { name: 'Turn on notifications' })).toBeNull();
  });

  test('useWeeklyEmailOffer turns the email on when the user accepts', async () => {
    const { api } = await renderListener('granted');
    await pressButton('Save profile');

    await pressButton('Email me weekly');

    expect(await screen.findByText('Weekly email is on')).toBeOnTheScreen();
    expect(api.getRequests('patch', '/notification-preferences')).toMatchObject([
      { body: { weeklyEmail: true } },
    ]);
  });
});
