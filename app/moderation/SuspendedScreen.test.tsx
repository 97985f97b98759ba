import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { FakeApi } from '@/test/FakeApi';
import { createMe } from '@/test/fixtures/users';
import { renderScreen } from '@/test/renderScreen';

import { SuspendedScreen } from './SuspendedScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const me = createMe({ suspension: { reason: 'Repeated advertising.' } });

test('SuspendedScreen shows the reason', async () => {
  await renderScreen(SuspendedScreen, { me });

  expect(screen.getByText('Repeated advertising.')).toBeOnTheScreen();
});

test('SuspendedScreen says so when a status check finds the suspension in force', async () => {
  await renderScreen(SuspendedScreen, { me, api: new FakeApi().on('get', '/me', me) });

  await fireEvent.press(screen.getByRole('button', { name: 'Check my status' }));

  expect(await screen.findByText('Your account is still suspended')).toBeOnTheScreen();
});

test('SuspendedScreen leads to account deletion', async () => {
  const { getCurrentRoute } = await renderScreen(SuspendedScreen, { me });

  await fireEvent.press(screen.getByRole('button', { name: 'Delete account' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'DeleteAccount' });
});

test('SuspendedScreen opens the contact page, where a user can dispute the decision', async () => {
  const { services } = await renderScreen(SuspendedScreen, { me });

  await fireEvent.press(screen.getByRole('button', { name: 'Contact us' }));

  expect(openURL).toHaveBeenCalledWith(`${services.apiUrl}/web/contact`);
});
