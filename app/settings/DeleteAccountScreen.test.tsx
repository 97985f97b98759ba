import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addRecentSearch, useRecentSearchesStore } from '@/stores/recentSearches';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { renderScreen } from '@/test/renderScreen';

import { DeleteAccountScreen } from './DeleteAccountScreen';

async function answerDialog(buttonName: string) {
  await fireEvent.press(screen.getByRole('button', { name: 'Delete account' }));
  await fireEvent.press(await screen.findByRole('button', { name: buttonName }));
}

test('DeleteAccountScreen erases the token, the stores and the shared file after the deletion', async () => {
  const { services } = await renderScreen(DeleteAccountScreen, {
    api: new FakeApi().on('delete', '/me', undefined),
    beforeRender: () => addRecentSearch('perovskite'),
  });

  await answerDialog('Delete for good');

  await waitFor(async () => expect(await services.tokenStorage.getToken()).toBeNull());
  expect(useRecentSearchesStore.getState().texts).toEqual([]);
  expect(services.sharing.deleteSharedFile).toHaveBeenCalled();
});

test('DeleteAccountScreen sends no request when the user keeps the account', async () => {
  const api = new FakeApi();
  await renderScreen(DeleteAccountScreen, { api });

  await answerDialog('Keep my account');

  expect(api.getRequests('delete', '/me')).toEqual([]);
});

test('DeleteAccountScreen keeps the session when the request fails', async () => {
  const { services } = await renderScreen(DeleteAccountScreen, {
    api: new FakeApi().on('delete', '/me', createErrorResponse(503, { message: 'Etal is busy' })),
  });

  await answerDialog('Delete for good');

  expect(await screen.findByText('Etal is busy')).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).not.toBeNull();
});
