import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { useSessionStore } from '@/stores/session';
import { FAKE_API_URL } from '@/test/FakeApi';
import { renderScreen } from '@/test/renderScreen';

import { WelcomeScreen } from './WelcomeScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

test('WelcomeScreen opens the email screen', async () => {
  const { getCurrentRoute } = await renderScreen(WelcomeScreen, { me: null });

  await fireEvent.press(screen.getByRole('button', { name: 'Continue with email' }));

  expect(getCurrentRoute()?.name).toBe('SignInEmail');
});

test('WelcomeScreen links to the privacy page of the server', async () => {
  await renderScreen(WelcomeScreen, { me: null });

  await fireEvent.press(screen.getByRole('link', { name: 'Privacy' }));

  expect(openURL).toHaveBeenCalledWith(`${FAKE_API_URL}/web/privacy`);
});

test('WelcomeScreen explains the sign-out when the session has expired', async () => {
  await renderScreen(WelcomeScreen, {
    me: null,
    beforeRender: () => useSessionStore.setState({ hasExpired: true }),
  });

  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});
