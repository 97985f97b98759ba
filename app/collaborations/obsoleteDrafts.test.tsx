import { act, screen } from '@testing-library/react-native';

import { getDraft, saveDraft } from '@/stores/drafts';
import { hasUnsentUserWork } from '@/stores/userStores';
import { FakeApi } from '@/test/FakeApi';
import { createCollaboration } from '@/test/fixtures/collaborations';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { CollaborationScreen } from './CollaborationScreen';

const TEXT = 'Eight more films';
const CANCELLED = { status: 'cancelled', allowedActions: [] };

async function renderWithDraft(overrides, draftId, values) {
  const collaboration = createCollaboration(overrides);
  await renderScreen(CollaborationScreen, {
    params: { collaborationId: collaboration.id },
    api: new FakeApi().on('get', '/collaborations/{id}', collaboration),
  });
  await screen.findByText(collaboration.title);
  await act(() => saveDraft(draftId, { values }));
}

test.each([
  ['milestone:collaboration-1:', { title: TEXT }],
  ['amendment:collaboration-1', { note: TEXT }],
  ['cancellation:collaboration-1', { reason: TEXT }],
  ['statement:collaboration-1', { details: TEXT }],
])('an ended collaboration shows the draft %s, which is not unsent work', async (id, values) => {
  await renderWithDraft(CANCELLED, id, values);

  expect(screen.getByText(TEXT)).toBeOnTheScreen();
  expect(hasUnsentUserWork()).toBe(false);
});

test('an active collaboration keeps the draft of a new milestone as unsent work', async () => {
  await renderWithDraft({}, 'milestone:collaboration-1:', { title: TEXT });

  expect(screen.queryByText(TEXT)).toBeNull();
  expect(hasUnsentUserWork()).toBe(true);
});

test('the draft of a deleted milestone can be discarded', async () => {
  const draftId = 'milestone:collaboration-1:deleted';
  await renderWithDraft({}, draftId, { title: TEXT });

  await pressButton('Discard draft');

  expect(getDraft(draftId)).toBeUndefined();
});

test('a cancellation draft is deleted when the server holds its text', async () => {
  const draftId = 'cancellation:collaboration-1';
  const cancellation = { isByViewer: true, reason: TEXT };

  await renderWithDraft({ ...CANCELLED, cancellation }, draftId, { reason: TEXT });

  expect(getDraft(draftId)).toBeUndefined();
});

test('a completed collaboration shows the draft of a review once reviewing has closed', async () => {
  await renderWithDraft({ status: 'completed', allowedActions: [] }, 'review:collaboration-1', {
    comment: TEXT,
  });

  expect(screen.getByText(TEXT)).toBeOnTheScreen();
});
