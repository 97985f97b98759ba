import { fireEvent, screen } from '@testing-library/react-native';

import { createMe } from '@/test/fixtures/users';
import { renderScreen } from '@/test/renderScreen';

import { ReportButton } from './ReportButton';

const target = {
  targetType: 'review',
  targetId: 'review-1',
  authorId: 'author-1',
  authorName: 'Victor Hale',
  otherPartyId: 'subject-1',
} as const;

function Screen() {
  return <ReportButton label="Report review" target={target} />;
}

test.each([
  ['a member', { isModerator: false }],
  ['a moderator who is a party', { isModerator: true, id: 'subject-1' }],
])('ReportButton opens the report form for %s', async (_name, overrides) => {
  const { getCurrentRoute } = await renderScreen(Screen, { me: createMe(overrides) });

  await fireEvent.press(screen.getByRole('button', { name: 'Report review' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Report' });
});

test('ReportButton offers a moderator to hide the target', async () => {
  const { getCurrentRoute } = await renderScreen(Screen, { me: createMe({ isModerator: true }) });

  await fireEvent.press(screen.getByRole('button', { name: 'More for Victor Hale’s review' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Hide review' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'StaffAction',
    params: { targetType: 'review', targetId: 'review-1', action: 'hide' },
  });
});
