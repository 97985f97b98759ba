import { fireEvent, screen } from '@testing-library/react-native';

import type { CollaborationSummary } from '@/api/collaborations';
import { FakeApi } from '@/test/FakeApi';
import { createCollaborationSummary, REVIEW_DUE } from '@/test/fixtures/collaborations';
import { renderScreen } from '@/test/renderScreen';

import { CollaborationsScreen } from './CollaborationsScreen';

function renderList(items: CollaborationSummary[]): ReturnType<typeof renderScreen> {
  const api = new FakeApi().on('get', '/collaborations', { items, nextCursor: null });
  return renderScreen(CollaborationsScreen, { api });
}

test('CollaborationsScreen labels each group once when it has several items', async () => {
  await renderList([
    createCollaborationSummary({ id: 'a', ...REVIEW_DUE }),
    createCollaborationSummary({ id: 'b', nextAction: 'confirm' }),
    createCollaborationSummary({ id: 'c' }),
    createCollaborationSummary({ id: 'd', ...REVIEW_DUE, nextAction: null, receivedRating: 5 }),
  ]);

  expect(await screen.findAllByText('Needs you')).toHaveLength(1);
  expect(screen.getByText('Active')).toBeOnTheScreen();
  expect(screen.getByText('2 of 4 milestones')).toBeOnTheScreen();
  expect(screen.getByText('Finished')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /rated 5 of 5/ })).toBeOnTheScreen();
});

test('CollaborationsScreen opens the review form when a review is due', async () => {
  const { getCurrentRoute } = await renderList([createCollaborationSummary(REVIEW_DUE)]);

  await fireEvent.press(await screen.findByRole('button', { name: /^Write review/ }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'ReviewForm',
    params: { collaborationId: 'collaboration-1' },
  });
});

test('CollaborationsScreen warns that completion is final when the partner has confirmed', async () => {
  await renderList([createCollaborationSummary({ nextAction: 'confirm' })]);

  await fireEvent.press(await screen.findByRole('button', { name: /^Confirm completion/ }));

  expect(await screen.findByText(/2 milestones are still open.*can’t be undone/)).toBeOnTheScreen();
});

test('CollaborationsScreen leads to the feed when there is no collaboration', async () => {
  const { getCurrentRoute } = await renderList([]);

  await fireEvent.press(await screen.findByRole('button', { name: 'Browse tasks' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'ForYou' } });
});
