import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { FakePushGateway } from '@/dev/fakes/FakePushGateway';
import { createErrorResponse, createPendingReply, FakeApi } from '@/test/FakeApi';
import { createNotificationPreferences } from '@/test/fixtures/notifications';
import { renderScreen } from '@/test/renderScreen';
import { setOnline } from '@/test/session';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => undefined) }));

const PATH = '/notification-preferences';

function createApi(): FakeApi {
  const preferences = createNotificationPreferences();
  return new FakeApi().on('get', PATH, preferences).on('patch', PATH, preferences);
}

test('NotificationSettingsScreen sends only the changed switch', async () => {
  const api = createApi().on('patch', PATH, createPendingReply);
  await renderScreen(NotificationSettingsScreen, { api });

  await fireEvent.press(await screen.findByRole('switch', { name: 'Messages: Email' }));

  expect(screen.getByRole('switch', { name: 'Messages: Email' })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: 'Messages: Alert' })).toBeChecked();
  await waitFor(() =>
    expect(api.getRequests('patch', PATH).map(({ body }) => body)).toEqual([
      { categories: [{ category: 'messages', email: false }] },
    ]),
  );
});

test('NotificationSettingsScreen restores the switch when the save fails', async () => {
  const api = createApi().on('patch', PATH, createErrorResponse(500, { message: 'Not saved' }));
  await renderScreen(NotificationSettingsScreen, { api });

  await fireEvent.press(await screen.findByRole('switch', { name: 'Weekly email' }));

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Weekly email' })).not.toBeChecked();
});

test('NotificationSettingsScreen changes nothing while offline', async () => {
  const api = createApi();
  await renderScreen(NotificationSettingsScreen, { api });
  const weeklySwitch = await screen.findByRole('switch', { name: 'Weekly email' });
  await act(() => setOnline(false));

  await fireEvent.press(weeklySwitch);

  expect(weeklySwitch).not.toBeChecked();
  expect(api.getRequests('patch', PATH)).toEqual([]);
});

test('NotificationSettingsScreen requests the permission when it is undetermined', async () => {
  await renderScreen(NotificationSettingsScreen, { api: createApi() });

  await fireEvent.press(await screen.findByRole('button', { name: 'Turn on notifications' }));

  expect(await screen.findByText('Notifications are on')).toBeOnTheScreen();
});

test("NotificationSettingsScreen opens the phone's settings when the permission is denied", async () => {
  const services = { pushGateway: new FakePushGateway('denied') };
  await renderScreen(NotificationSettingsScreen, { api: createApi(), services });

  await fireEvent.press(await screen.findByRole('button', { name: 'Open phone settings' }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('NotificationSettingsScreen ticks an offer and sends only that offer', async () => {
  const api = createApi().on('patch', PATH, createPendingReply);
  await renderScreen(NotificationSettingsScreen, { api });

  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Paid work' }));

  expect(screen.getByRole('checkbox', { name: 'Paid work' })).toBeChecked();
  await waitFor(() =>
    expect(api.getRequests('patch', PATH).map(({ body }) => body)).toEqual([
      { offers: [{ offer: 'paid_work', isSelected: true }] },
    ]),
  );
});
