import { screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api';
import { FakeApi } from '@/test/FakeApi';
import { createConnection, createUserSummary } from '@/test/fixtures/users';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { NetworkScreen } from './NetworkScreen';

function createApi(itemsByFilter: Record<string, Schemas['Connection'][]>): FakeApi {
  return new FakeApi().on('get', '/connections', ({ query }) => ({
    items: itemsByFilter[query.filter] ?? [],
    nextCursor: null,
  }));
}

test('NetworkScreen offers Accept on a received request and Withdraw on a sent one', async () => {
  const user = createUserSummary({ id: 'user-hiro', displayName: 'Hiro Tanaka' });
  const api = createApi({
    incoming: [createConnection()],
    outgoing: [createConnection({ id: 'connection-2', user, allowedActions: ['withdraw'] })],
  });

  await renderScreen(NetworkScreen, { params: { segment: 'requests' }, api });

  expect(await screen.findByRole('button', { name: 'Accept Lena Brandt' })).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: 'Withdraw request to Hiro Tanaka' }),
  ).toBeOnTheScreen();
});

test('NetworkScreen shows the empty state after the last request is declined', async () => {
  const itemsByFilter = { incoming: [createConnection()] };
  const api = createApi(itemsByFilter).on('post', '/connections/{id}/decline', () => {
    itemsByFilter.incoming = [];
    return undefined;
  });
  await renderScreen(NetworkScreen, { params: { segment: 'requests' }, api });

  await pressButton('Decline Lena Brandt');

  expect(await screen.findByText('No requests')).toBeOnTheScreen();
});

test('NetworkScreen removes a connection only after a confirmation', async () => {
  const connection = createConnection({ status: 'accepted', allowedActions: ['remove'] });
  const api = createApi({ accepted: [connection] }).on('delete', '/connections/{id}', undefined);
  await renderScreen(NetworkScreen, { api });

  await pressButton('Remove Lena Brandt');
  expect(api.getRequests('delete', '/connections/{id}')).toEqual([]);
  await pressButton('Remove');

  await waitFor(() => expect(api.getRequests('delete', '/connections/{id}')).toHaveLength(1));
});

test('NetworkScreen follows a follower back', async () => {
  let isFollowing = false;
  const api = new FakeApi()
    .on('get', '/me/followers', () => ({
      items: [{ user: createUserSummary(), isFollowing }],
      nextCursor: null,
    }))
    .on('put', '/users/{id}/follow', () => void (isFollowing = true));
  await renderScreen(NetworkScreen, { params: { segment: 'followers' }, api });

  await pressButton('Follow Lena Brandt');

  expect(await screen.findByRole('button', { name: 'Unfollow Lena Brandt' })).toBeOnTheScreen();
});
