import { loadPendingSignIn, startPendingSignIn, usePendingSignInStore } from './pendingSignIn';

afterEach(() => jest.useRealTimers());

test('loadPendingSignIn deletes a sign-in whose code has expired', async () => {
  startPendingSignIn('ada@example.org');
  jest.useFakeTimers({ now: Date.now() + 11 * 60_000, advanceTimers: true });

  await loadPendingSignIn();

  expect(usePendingSignInStore.getState().signIn).toBeNull();
});
