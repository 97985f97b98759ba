import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { createErrorResponse, createPendingReply, FakeApi } from '@/test/FakeApi';
import { renderScreen } from '@/test/renderScreen';
import { setOnline } from '@/test/session';

import { SignInEmailScreen } from './SignInEmailScreen';

async function submitEmail(email: string) {
  await fireEvent.changeText(screen.getByLabelText('Email'), email);
  await fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

test('SignInEmailScreen opens the code screen with the normalized address', async () => {
  const api = new FakeApi().on('post', '/auth/code', undefined);
  const { getCurrentRoute } = await renderScreen(SignInEmailScreen, { api, me: null });

  await submitEmail('Ada@Example.org ');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'SignInCode',
      params: { email: 'ada@example.org' },
    }),
  );
});

test('SignInEmailScreen shows an inline error and sends nothing when the address is invalid', async () => {
  const api = new FakeApi();
  await renderScreen(SignInEmailScreen, { api, me: null });

  await submitEmail('ada@example');

  expect(await screen.findByText('Enter a valid email address')).toBeOnTheScreen();
  expect(api.getRequests('post', '/auth/code')).toHaveLength(0);
});

test('SignInEmailScreen shows the time to wait when the server answers 429', async () => {
  const response = createErrorResponse(
    429,
    { message: 'Too many codes' },
    { 'Retry-After': '700' },
  );
  await renderScreen(SignInEmailScreen, {
    api: new FakeApi().on('post', '/auth/code', response),
    me: null,
  });

  await submitEmail('ada@example.org');

  expect(await screen.findByText('Too many codes. Try again in 12 minutes.')).toBeOnTheScreen();
});

test('SignInEmailScreen keeps the address and offers Retry when the request times out', async () => {
  jest.useFakeTimers();
  const api = new FakeApi().on('post', '/auth/code', createPendingReply);
  await renderScreen(SignInEmailScreen, { api, me: null });
  await fireEvent.changeText(screen.getByLabelText('Email'), 'ada@example.org');
  await fireEvent.press(screen.getByRole('button', { name: 'Send code' }));

  await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.org');
});

test('SignInEmailScreen shows the offline toast and sends nothing while offline', async () => {
  const api = new FakeApi();
  await renderScreen(SignInEmailScreen, { api, me: null });
  await setOnline(false);

  await submitEmail('ada@example.org');

  expect(await screen.findByText('You’re offline. No code was sent.')).toBeOnTheScreen();
  expect(api.getRequests('post', '/auth/code')).toHaveLength(0);
});
