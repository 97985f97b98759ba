import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '@/test/FakeApi';
import { renderScreen } from '@/test/renderScreen';

import { BlockedUsersScreen } from './BlockedUsersScreen';

test('BlockedUsersScreen removes a user when the unblock is confirmed', async () => {
  let items = [
    { id: 'user-victor', displayName: 'Victor Hale', blockedAt: '2027-01-05T09:00:00.000Z' },
  ];
  const api = new FakeApi()
    .on('get', '/me/blocks', () => ({ items, nextCursor: null }))
    .on('delete', '/users/{id}/block', ({ path }) => {
      items = items.filter(({ id }) => id !== path.id);
    });
  await renderScreen(BlockedUsersScreen, { api });

  await fireEvent.press(await screen.findByRole('button', { name: 'Unblock Victor Hale' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Unblock' }));

  expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
});
