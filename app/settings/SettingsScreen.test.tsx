import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferences';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { createMe } from '@/test/fixtures/users';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { SettingsScreen } from './SettingsScreen';

test.each([
  ['Notifications', 'NotificationSettings'],
  ['Change email', 'ChangeEmail'],
  ['Signed-in devices', 'Devices'],
  ['Blocked people', 'BlockedUsers'],
  ['Staff', 'Staff'],
  ['Data deletion request', 'DeleteAccount'],
])('SettingsScreen navigates from "%s" to %s', async (label, name) => {
  const { getCurrentRoute } = await renderScreen(SettingsScreen, {
    me: createMe({ isModerator: true }),
  });

  await pressButton(label);

  expect(getCurrentRoute()).toMatchObject({ name });
});

test('SettingsScreen has no Staff row when the user is not a moderator', async () => {
  await renderScreen(SettingsScreen);

  expect(screen.queryByText('Staff')).toBeNull();
});

test('SettingsScreen stores and applies the appearance that the user chooses', async () => {
  const { services } = await renderScreen(SettingsScreen);

  await pressButton('Appearance, System');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(usePreferencesStore.getState().appearance).toBe('dark');
  expect(services.setNativeColorScheme).toHaveBeenLastCalledWith('dark');
});

test('SettingsScreen shares the export as a JSON file', async () => {
  const api = new FakeApi().on('get', '/me/export', new Response('{"files":[]}'));
  const { services } = await renderScreen(SettingsScreen, { api });

  await pressButton('Export my data');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      name: expect.stringMatching(/^etal-export-\d{4}-\d\d-\d\d\.json$/),
      mimeType: 'application/json',
      bytes: Uint8Array.from(new TextEncoder().encode('{"files":[]}')),
    }),
  );
});

test('SettingsScreen shows the error and shares nothing when the export fails', async () => {
  const failure = createErrorResponse(503, { message: 'Etal is busy' });
  const { services } = await renderScreen(SettingsScreen, {
    api: new FakeApi().on('get', '/me/export', failure),
  });

  await pressButton('Export my data');

  expect(await screen.findByText('Etal is busy')).toBeOnTheScreen();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});
