import { act, fireEvent, screen } from '@testing-library/react-native';

import { unloadCache } from '@/api/cache/persistence';
import { invalidate } from '@/api/cache/revalidation';
import { useQuery } from '@/api/useQuery';
import { createErrorResponse, createPendingReply, FakeApi } from '@/test/FakeApi';
import { createMe } from '@/test/fixtures/users';
import { renderScreen } from '@/test/renderScreen';
import { setOnline } from '@/test/session';

import { QueryScreen } from './QueryScreen';
import { StackScrollScreen } from './StackScreen';

function ExampleScreen() {
  const query = useQuery('/me', {});
  return (
    <QueryScreen query={query}>
      {(user) => <StackScrollScreen query={query} title={user.displayName} />}
    </QueryScreen>
  );
}

function renderWithEmptyCache(api: FakeApi) {
  return renderScreen(ExampleScreen, { api, me: null, beforeRender: unloadCache });
}

test('QueryScreen shows a skeleton while nothing is cached', async () => {
  await renderWithEmptyCache(new FakeApi().on('get', '/me', createPendingReply));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('QueryScreen shows cached data on the first render', async () => {
  await renderScreen(ExampleScreen, { api: new FakeApi().on('get', '/me', createPendingReply) });

  expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
});

test('QueryScreen loads the data when Retry is pressed after a failure', async () => {
  const api = new FakeApi().on('get', '/me', createErrorResponse(500));
  await renderWithEmptyCache(api);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.on('get', '/me', createMe());

  await fireEvent.press(retryButton);

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});

test('QueryScreen replaces cached data with "No longer available" after a 404', async () => {
  await renderScreen(ExampleScreen, {
    api: new FakeApi().on('get', '/me', createErrorResponse(404)),
  });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('QueryScreen keeps cached data under the offline banner', async () => {
  await renderScreen(ExampleScreen, { api: new FakeApi().on('get', '/me', new Error('Offline')) });

  await setOnline(false);

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
});

test('QueryScreen loads uncached data when the connection returns', async () => {
  const api = new FakeApi().on('get', '/me', new Error('Offline'));
  await setOnline(false);
  await renderWithEmptyCache(api);
  await screen.findByText('Not saved on this phone yet');
  api.on('get', '/me', createMe());

  await setOnline(true);

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});

test('QueryScreen shows new data after its path is invalidated', async () => {
  const api = new FakeApi().on('get', '/me', createMe());
  await renderWithEmptyCache(api);
  await screen.findByText('Maya Okafor');
  api.on('get', '/me', createMe({ displayName: 'Maya O.' }));

  await act(() => invalidate('/me'));

  expect(screen.getByText('Maya O.')).toBeOnTheScreen();
});
