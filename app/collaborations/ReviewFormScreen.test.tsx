import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { invalidate } from '@/api/cache/revalidation';
import type { Collaboration } from '@/api/collaborations';
import { getDraft } from '@/stores/drafts';
import { FakeApi } from '@/test/FakeApi';
import { createCollaboration, createReview, REVIEW_DUE } from '@/test/fixtures/collaborations';
import { renderScreen } from '@/test/renderScreen';

import { ReviewFormScreen } from './ReviewFormScreen';

const COMMENT = 'Explained every modelling choice.';
const SUBMIT_PATH = '/collaborations/{id}/reviews';

async function renderReviewForm(
  overrides: Partial<Collaboration> = {},
): Promise<{ api: FakeApi } & Awaited<ReturnType<typeof renderScreen>>> {
  const collaboration = createCollaboration({ ...REVIEW_DUE, ...overrides });
  const api = new FakeApi().on('get', '/collaborations/{id}', collaboration);
  const params = { collaborationId: collaboration.id };
  return { api, ...(await renderScreen(ReviewFormScreen, { params, api })) };
}

async function fillForm(): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
  await fireEvent.changeText(screen.getByLabelText('Your review'), COMMENT);
}

test('ReviewFormScreen names the release date when the partner has not submitted', async () => {
  await renderReviewForm();

  expect(await screen.findByText(/or until 19 January 2099\. Then it appears/)).toBeOnTheScreen();
});

test('ReviewFormScreen warns of an immediate release when the partner has submitted', async () => {
  await renderReviewForm({ partnerReviewStatus: 'submitted' });

  expect(await screen.findByText(/both reviews appear as soon as you do/)).toBeOnTheScreen();
});

test('ReviewFormScreen sends nothing when the rating and the comment are missing', async () => {
  const { api } = await renderReviewForm();

  await fireEvent.press(await screen.findByRole('button', { name: 'Submit review' }));

  expect(await screen.findByText('Choose from 1 to 5 stars')).toBeOnTheScreen();
  expect(screen.getByText('Use at least 20 characters')).toBeOnTheScreen();
  expect(api.getRequests('post', SUBMIT_PATH)).toEqual([]);
});

test('ReviewFormScreen closes and deletes the draft when the review is accepted', async () => {
  const { api, getCurrentRoute } = await renderReviewForm();
  api.on('post', SUBMIT_PATH, createReview({ releasedAt: null }));
  await fillForm();

  await fireEvent.press(screen.getByRole('button', { name: 'Submit review' }));

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Tabs' }));
  expect(api.getRequests('post', SUBMIT_PATH)).toMatchObject([
    { body: { rating: 4, comment: COMMENT } },
  ]);
  expect(getDraft('review:collaboration-1')).toBeUndefined();
});

test('ReviewFormScreen keeps the draft with the sent Idempotency-Key when the response is lost', async () => {
  const { api } = await renderReviewForm();
  api.on('post', SUBMIT_PATH, new Error('network'));
  await fillForm();

  await fireEvent.press(screen.getByRole('button', { name: 'Submit review' }));

  await screen.findByRole('button', { name: 'Retry' });
  const draft = getDraft('review:collaboration-1');
  const [request] = api.getRequests('post', SUBMIT_PATH);
  expect(draft?.values).toEqual({ rating: 4, comment: COMMENT });
  expect(request?.headers.get('Idempotency-Key')).toBe(draft?.idempotencyKey);
});

test('ReviewFormScreen edits the existing review when it is unreleased', async () => {
  const viewerReview = createReview({ releasedAt: null });
  const { api } = await renderReviewForm({ viewerReview, allowedActions: ['edit_review'] });
  api.on('patch', '/reviews/{id}', viewerReview);

  await fireEvent.press(await screen.findByRole('radio', { name: '3 stars' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Save changes' }));

  await screen.findByText('Review saved. It’s hidden for now.');
  expect(api.getRequests('patch', '/reviews/{id}')[0]?.body).toEqual({ rating: 3 });
});

test('ReviewFormScreen keeps the text when reviewing closes while it is open', async () => {
  const { api } = await renderReviewForm();
  await fillForm();
  api.on('get', '/collaborations/{id}', createCollaboration({ ...REVIEW_DUE, allowedActions: [] }));

  await act(() => invalidate('/collaborations/{id}'));

  expect(screen.getByLabelText('Your review')).toHaveDisplayValue(COMMENT);
});

test('ReviewFormScreen explains instead of showing the form when reviewing has closed', async () => {
  await renderReviewForm({ allowedActions: [] });

  expect(await screen.findByText('Reviewing has closed')).toBeOnTheScreen();
});

test('ReviewFormScreen stops offering to save when the review is released during an edit', async () => {
  const { api } = await renderReviewForm({
    viewerReview: createReview({ releasedAt: null }),
    allowedActions: ['edit_review'],
  });
  await fillForm();
  const released = createCollaboration({
    ...REVIEW_DUE,
    viewerReview: createReview(),
    partnerReviewStatus: 'released',
    allowedActions: [],
  });
  api.on('get', '/collaborations/{id}', released);

  await act(() => invalidate('/collaborations/{id}'));

  expect(await screen.findByText('Your review is published')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
});
