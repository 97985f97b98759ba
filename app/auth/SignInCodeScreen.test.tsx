import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { startPendingSignIn } from '@/stores/pendingSignIn';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { createMe } from '@/test/fixtures/users';
import { renderScreen } from '@/test/renderScreen';

import { SignInCodeScreen } from './SignInCodeScreen';

const signInResult = { token: 'new-token', user: createMe() };

function renderCodeScreen(api: FakeApi) {
  return renderScreen(SignInCodeScreen, { params: { email: 'ada@example.org' }, api, me: null });
}

function enterCode(code: string) {
  return fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
}

test('SignInCodeScreen signs in on the sixth digit', async () => {
  const { services } = await renderCodeScreen(
    new FakeApi().on('post', '/auth/verify', signInResult),
  );

  await enterCode('004217');

  await waitFor(async () => expect(await services.tokenStorage.getToken()).toBe('new-token'));
});

test('SignInCodeScreen sends the digits of a pasted code with its leading zeros', async () => {
  const api = new FakeApi().on('post', '/auth/verify', signInResult);
  await renderCodeScreen(api);

  await enterCode(' 004 217\n');

  await waitFor(() => expect(api.getRequests('post', '/auth/verify')).toHaveLength(1));
  expect(api.getRequests('post', '/auth/verify')[0]?.body).toEqual({
    email: 'ada@example.org',
    code: '004217',
    deviceName: 'Test phone',
  });
});

test('SignInCodeScreen shows the error and empties the boxes when the code is wrong', async () => {
  const refusal = createErrorResponse(422, { fieldErrors: { code: 'That code is wrong' } });
  await renderCodeScreen(new FakeApi().on('post', '/auth/verify', refusal));

  await enterCode('111111');

  expect(await screen.findByText('That code is wrong')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('SignInCodeScreen keeps the code and offers Retry when the connection fails', async () => {
  await renderCodeScreen(new FakeApi().on('post', '/auth/verify', new Error('Connection reset')));

  await enterCode('004217');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('004217');
});

test('SignInCodeScreen allows a new code once the countdown has ended', async () => {
  jest.useFakeTimers();
  const api = new FakeApi().on('post', '/auth/code', undefined);
  await renderCodeScreen(api);
  expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  await waitFor(() => expect(api.getRequests('post', '/auth/code')).toHaveLength(1));
});

test('SignInCodeScreen asks for a new code when a retry after a lost response is refused', async () => {
  startPendingSignIn('ada@example.org');
  const api = new FakeApi().on('post', '/auth/verify', new Error('Connection reset'));
  await renderCodeScreen(api);
  await enterCode('004217');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.on(
    'post',
    '/auth/verify',
    createErrorResponse(422, { fieldErrors: { code: 'That code is wrong' } }),
  );

  await fireEvent.press(retryButton);

  expect(await screen.findByText(/may have used up this code/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
