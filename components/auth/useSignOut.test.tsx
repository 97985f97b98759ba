import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUserStore } from '@/stores/userStores';
import { renderScreen } from '@/test/renderScreen';
import { Button } from '@/ui/Button';

import { useSignOut } from './useSignOut';

const useDraftStore = createUserStore({
  name: 'draft',
  initialState: { text: '' },
  hasUnsentWork: ({ text }) => text !== '',
});

function LeaveButton() {
  const signOut = useSignOut();
  return <Button label="Leave" onPress={() => void signOut()} />;
}

test('useSignOut warns when a store holds unsent work', async () => {
  await renderScreen(LeaveButton, {
    beforeRender: () => useDraftStore.setState({ text: 'Unsent' }),
  });

  await fireEvent.press(screen.getByRole('button', { name: 'Leave' }));

  expect(await screen.findByText('Sign out and lose unsent work?')).toBeOnTheScreen();
});

test('useSignOut deletes the token once the user confirms', async () => {
  const { services } = await renderScreen(LeaveButton);

  await fireEvent.press(screen.getByRole('button', { name: 'Leave' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  await waitFor(async () => expect(await services.tokenStorage.getToken()).toBeNull());
});
