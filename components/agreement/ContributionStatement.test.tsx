import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createCollaboration } from '@/test/fixtures/collaborations';
import { createMe } from '@/test/fixtures/users';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { ContributionStatement } from './ContributionStatement';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

function renderStatement(overrides) {
  return renderScreen(() => (
    <ContributionStatement collaboration={createCollaboration(overrides)} />
  ));
}

test.each([
  ['collaborator', createMe().displayName],
  ['owner', createCollaboration().partner.displayName],
])('ContributionStatement copies the collaborator’s roles for the %s', async (viewerRole, name) => {
  await renderStatement({
    viewerRole,
    contributionRoles: ['investigation', 'writing_review_editing'],
  });

  await pressButton('Copy statement');

  expect(setStringAsync).toHaveBeenLastCalledWith(
    `${name}: Investigation, Writing – review & editing.`,
  );
});

test('ContributionStatement offers nothing to copy when no roles were agreed', async () => {
  await renderStatement({ contributionRoles: [] });

  expect(screen.queryByRole('button', { name: 'Copy statement' })).toBeNull();
});
