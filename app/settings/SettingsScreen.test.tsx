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

async function pressExport(response: Response, append = jest.fn().mockResolvedValue(undefined)) {
  const file = { append, share: jest.fn().mockResolvedValue(undefined) };
  const api = new FakeApi().on('get', '/me/export', response);
  const { services } = await renderScreen(SettingsScreen, { api });
  jest.mocked(services.sharing.createSharedFile).mockResolvedValue(file);
  await pressButton('Export my data');
  return { file, sharing: services.sharing };
}

test('SettingsScreen writes the export to a JSON file chunk by chunk, and shares it', async () => {
  const chunks = ['{"files":', '[]}'];
  const body = new ReadableStream({
    start(controller) {
      chunks.forEach((chunk) => controller.enqueue(new TextEncoder().encode(chunk)));
      controller.close();
    },
  });

  const { file, sharing } = await pressExport(new Response(body));

  await waitFor(() => expect(file.share).toHaveBeenCalled());
  expect(sharing.createSharedFile).toHaveBeenCalledWith({
    name: expect.stringMatching(/^etal-export-\d{4}-\d\d-\d\d\.json$/),
    mimeType: 'application/json',
  });
  expect(file.append.mock.calls.map(([chunk]) => String.fromCharCode(...chunk))).toEqual(chunks);
});

test('SettingsScreen shows the error and shares nothing when the export fails', async () => {
  const { file } = await pressExport(createErrorResponse(503, { message: 'Etal is busy' }));

  expect(await screen.findByText('Etal is busy')).toBeOnTheScreen();
  expect(file.share).not.toHaveBeenCalled();
});

test('SettingsScreen asks for free space and shares nothing when the file cannot be written', async () => {
  const append = jest.fn().mockRejectedValue(new Error('ENOSPC'));

  const { file } = await pressExport(new Response('{}'), append);

  expect(await screen.findByText(/free space/)).toBeOnTheScreen();
  expect(file.share).not.toHaveBeenCalled();
});
