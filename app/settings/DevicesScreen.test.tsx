import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { DeviceSession } from '@/api/devices';
import { FakeApi } from '@/test/FakeApi';
import { renderScreen } from '@/test/renderScreen';

import { DevicesScreen } from './DevicesScreen';

const TIMES = { createdAt: '2026-11-02T09:00:00Z', lastUsedAt: '2026-11-20T09:00:00Z' };
const PHONE = { ...TIMES, id: 'phone', deviceName: 'Pixel 9', isCurrent: true };
const TABLET = { ...TIMES, id: 'tablet', deviceName: 'iPad Air', isCurrent: false };

async function renderDevices(initialItems: DeviceSession[]) {
  let items = initialItems;
  function revokeTablet(): undefined {
    items = [PHONE];
  }
  const api = new FakeApi()
    .on('get', '/me/sessions', () => ({ items, nextCursor: null }))
    .on('delete', '/me/sessions', revokeTablet)
    .on('delete', '/me/sessions/{id}', revokeTablet);
  await renderScreen(DevicesScreen, { api });
  await screen.findByText('This device');
  return api;
}

async function confirmRevocation(buttonName: string) {
  await fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await waitFor(() => expect(screen.queryByText('iPad Air')).toBeNull());
}

test('DevicesScreen offers no sign-out when only the current device is signed in', async () => {
  await renderDevices([PHONE]);

  expect(screen.queryByRole('button', { name: /Sign out/ })).toBeNull();
});

test('DevicesScreen revokes one device once the user confirms', async () => {
  const api = await renderDevices([TABLET, PHONE]);

  await confirmRevocation('Sign out iPad Air');

  expect(api.getRequests('delete', '/me/sessions/{id}')).toMatchObject([
    { path: { id: 'tablet' } },
  ]);
});

test('DevicesScreen revokes all other devices once the user confirms', async () => {
  const api = await renderDevices([TABLET, PHONE]);

  await confirmRevocation('Sign out other devices');

  expect(api.getRequests('delete', '/me/sessions')).toHaveLength(1);
});
