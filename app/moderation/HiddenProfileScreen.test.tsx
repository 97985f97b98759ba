import { fireEvent, screen } from '@testing-library/react-native';

import { createMe } from '@/test/fixtures/users';
import { renderScreen } from '@/test/renderScreen';

import { HiddenProfileScreen } from './HiddenProfileScreen';

const hiding = { reason: 'This is not your name.', isReviewRequested: false };

test('HiddenProfileScreen leads to the profile form', async () => {
  const { getCurrentRoute } = await renderScreen(HiddenProfileScreen, { me: createMe({ hiding }) });

  await fireEvent.press(screen.getByRole('button', { name: 'Correct my profile' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'EditProfile' });
});

test('HiddenProfileScreen offers no second request while staff have one', async () => {
  const me = createMe({ hiding: { ...hiding, isReviewRequested: true } });
  await renderScreen(HiddenProfileScreen, { me });

  expect(screen.getByText(/^Staff will look at your profile again/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ask for another look' })).toBeNull();
});
