import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getQueryData } from '@/api/cache/updates';
import type { ScreenProps } from '@/app/navigation/types';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { createMe } from '@/test/fixtures/users';
import { renderScreen } from '@/test/renderScreen';

import { ChangeEmailCodeScreen } from './ChangeEmailCodeScreen';
import { ChangeEmailScreen } from './ChangeEmailScreen';

const email = 'ada@new.example.org';

async function submitEmail(text: string) {
  await fireEvent.changeText(screen.getByLabelText('New email'), text);
  await fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

test('ChangeEmailScreen opens the code screen with the normalised address', async () => {
  const { getCurrentRoute } = await renderScreen(ChangeEmailScreen, {
    api: new FakeApi().on('post', '/me/email/code', undefined),
  });

  await submitEmail(' Ada@New.example.org');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'ChangeEmailCode', params: { email } }),
  );
});

test('ChangeEmailScreen shows the server’s refusal and keeps the address', async () => {
  const refusal = createErrorResponse(422, { fieldErrors: { email: 'Already your address' } });
  await renderScreen(ChangeEmailScreen, {
    api: new FakeApi().on('post', '/me/email/code', refusal),
  });

  await submitEmail(email);

  expect(await screen.findByText('Already your address')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(email)).toBeOnTheScreen();
});

test('ChangeEmailCodeScreen stores the new address and returns to Settings', async () => {
  const { getCurrentRoute } = await renderScreen(ChangeEmailCodeScreen, {
    params: { email },
    api: new FakeApi().on('post', '/me/email', createMe({ email })),
  });

  await fireEvent.changeText(screen.getByLabelText('Six-digit code'), '004217');

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Settings' }));
  expect(getQueryData('/me', {})?.email).toBe(email);
});

test('ChangeEmailCodeScreen does not navigate when the user has left before the response', async () => {
  let openNotifications = () => {};
  function Screen(props: ScreenProps<'ChangeEmailCode'>) {
    openNotifications = () => props.navigation.navigate('Notifications');
    return <ChangeEmailCodeScreen {...props} />;
  }
  const { getCurrentRoute } = await renderScreen(Screen, {
    params: { email },
    api: new FakeApi().on('post', '/me/email', () => {
      openNotifications();
      return createMe({ email });
    }),
  });

  await fireEvent.changeText(screen.getByLabelText('Six-digit code'), '004217');

  await screen.findByText(`Your email is now ${email}`);
  expect(getCurrentRoute()).toMatchObject({ name: 'Notifications' });
});
