import { screen } from '@testing-library/react-native';

import { createUserSummary } from '@/test/fixtures/users';
import { renderComponent } from '@/test/renderScreen';

import { PersonAvatar } from './PersonAvatar';

test.each([
  ['Ursula Reyes', 1],
  ['Unavailable researcher', 0],
])('PersonAvatar of "%s" shows the initials %i times', async (displayName, expectedCount) => {
  await renderComponent(<PersonAvatar person={createUserSummary({ displayName })} />);

  expect(screen.queryAllByText('UR', { includeHiddenElements: true })).toHaveLength(expectedCount);
});
