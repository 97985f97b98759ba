import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { invalidate } from '@/api/cache/revalidation';
import type { Collaboration } from '@/api/collaborations';
import { getDraft, isDraftExpired, saveDraft } from '@/stores/drafts';
import { createErrorResponse, createPendingReply, FakeApi } from '@/test/FakeApi';
import {
  createCollaboration,
  createMilestone,
  createReview,
  REVIEW_DUE,
} from '@/test/fixtures/collaborations';
import { createMe, createUserSummary } from '@/test/fixtures/users';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { setOnline } from '@/test/session';

import { CollaborationScreen } from './CollaborationScreen';

const MILESTONE = createMilestone();

async function renderCollaboration(
  overrides: Partial<Collaboration> = {},
): Promise<{ api: FakeApi } & Awaited<ReturnType<typeof renderScreen>>> {
  const collaboration = createCollaboration({ milestones: [MILESTONE], ...overrides });
  const api = new FakeApi().on('get', '/collaborations/{id}', collaboration);
  const rendered = await renderScreen(CollaborationScreen, {
    params: { collaborationId: collaboration.id },
    api,
  });
  await screen.findByText(collaboration.title);
  return { api, ...rendered };
}

function getCheckbox(): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('checkbox', { name: MILESTONE.title });
}

test('CollaborationScreen keeps a milestone ticked when a refetch arrives before the response', async () => {
  const { api } = await renderCollaboration();
  api.on('patch', '/milestones/{id}', createPendingReply);

  await fireEvent.press(getCheckbox());
  await act(() => invalidate('/collaborations/{id}'));

  expect(getCheckbox()).toBeChecked();
  expect(screen.getByText('Milestones · 1 of 1')).toBeOnTheScreen();
});

test('CollaborationScreen sends a second tick only after the first has been answered', async () => {
  const { api } = await renderCollaboration();
  api.on('patch', '/milestones/{id}', createPendingReply);

  await fireEvent.press(getCheckbox());
  await fireEvent.press(getCheckbox());

  await waitFor(() => expect(api.getRequests('patch', '/milestones/{id}')).toHaveLength(1));
  expect(getCheckbox()).not.toBeChecked();
});

test('CollaborationScreen reverts a tick and shows why when the server refuses it', async () => {
  const { api } = await renderCollaboration();
  api.on('patch', '/milestones/{id}', createErrorResponse(409, { message: 'It was cancelled' }));

  await fireEvent.press(getCheckbox());

  expect(await screen.findByText('It was cancelled')).toBeOnTheScreen();
  expect(getCheckbox()).not.toBeChecked();
});

test('CollaborationScreen refuses a tick when the device is offline', async () => {
  await renderCollaboration();
  await act(() => setOnline(false));

  await fireEvent.press(getCheckbox());

  expect(await screen.findByText('You’re offline. Your change wasn’t saved.')).toBeOnTheScreen();
  expect(getCheckbox()).not.toBeChecked();
});

test('CollaborationScreen keeps the typed milestone when adding it fails', async () => {
  const { api } = await renderCollaboration();
  api.on('post', '/collaborations/{id}/milestones', new Error('network'));

  await pressButton('Add milestone');
  await fireEvent.changeText(await screen.findByLabelText('Milestone'), 'Test scan');
  await fireEvent(screen.getByLabelText('Milestone'), 'submitEditing');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Milestone')).toHaveDisplayValue('Test scan');
});

test('CollaborationScreen warns about open milestones before confirming', async () => {
  await renderCollaboration();

  await pressButton('Confirm completion');

  expect(await screen.findByText(/1 milestone is still open/)).toBeOnTheScreen();
});

test('CollaborationScreen offers to confirm again when the confirmation is withdrawn', async () => {
  const { api } = await renderCollaboration({ allowedActions: ['withdraw_confirmation'] });
  api.on('delete', '/collaborations/{id}/confirm', createCollaboration());
  api.on('get', '/collaborations/{id}', createCollaboration());

  await pressButton('Withdraw confirmation');

  expect(await screen.findByRole('button', { name: 'Confirm completion' })).toBeOnTheScreen();
});

test('CollaborationScreen explains a suspended partner when the work is active', async () => {
  await renderCollaboration({ isPartnerSuspended: true, isPartnerVisible: false });

  expect(screen.getByText(/Your partner’s account is suspended/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Task owner/ })).toBeNull();
});

test('CollaborationScreen offers no review when the partner is deleted', async () => {
  await renderCollaboration({
    ...REVIEW_DUE,
    nextAction: null,
    allowedActions: [],
    partner: { ...createUserSummary({ displayName: 'Former researcher' }), id: null },
  });

  expect(screen.getByText(/can no longer be reviewed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Write review' })).toBeNull();
});

test('CollaborationScreen shows its author the reason when a review is hidden', async () => {
  const viewerReview = createReview({ author: createMe(), hiddenReason: 'Names a patient' });

  await renderCollaboration({ ...REVIEW_DUE, allowedActions: [], viewerReview });

  expect(screen.getByText(/Names a patient/)).toBeOnTheScreen();
});

test('CollaborationScreen opens Report for the review of the partner', async () => {
  const { getCurrentRoute } = await renderCollaboration({
    ...REVIEW_DUE,
    partnerReview: createReview(),
    partnerReviewStatus: 'released',
  });

  await pressButton('Report the review by Lena Brandt');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Report',
    params: { targetType: 'review', targetId: 'review-1' },
  });
});

test.each([
  { outcome: 'hides', status: 'unreleased', releasedAt: null, noticeCount: 0 },
  { outcome: 'shows', status: 'released', releasedAt: '2099-01-10T09:00:00.000Z', noticeCount: 1 },
])(
  'CollaborationScreen $outcome the review draft when the review is $status',
  async ({ releasedAt, noticeCount }) => {
    await renderCollaboration({
      ...REVIEW_DUE,
      viewerReview: createReview({ releasedAt }),
      allowedActions: releasedAt ? [] : ['edit_review'],
    });

    await act(() =>
      saveDraft('review:collaboration-1', { values: { comment: 'An unsent edit.' } }),
    );

    expect(screen.queryAllByText('An unsent edit.')).toHaveLength(noticeCount);
  },
);

test('CollaborationScreen expires the draft of a released review before the review deadline', async () => {
  const expiresAt = '2099-01-10T09:00:00.000Z';
  await renderCollaboration({
    ...REVIEW_DUE,
    viewerReview: createReview({ releasedAt: expiresAt }),
    allowedActions: [],
  });

  await act(() =>
    saveDraft('review:collaboration-1', { values: { comment: 'An unsent edit.' }, expiresAt }),
  );

  expect(isDraftExpired(getDraft('review:collaboration-1'))).toBe(true);
});

/** Opens the completion dialog, after which the partner confirms on the server. */
async function openDialogBeforePartnerConfirms() {
  const { api } = await renderCollaboration();
  await pressButton('Confirm completion');
  await screen.findByText(/You can withdraw your confirmation/);
  return api.on('get', '/collaborations/{id}', createCollaboration({ nextAction: 'confirm' }));
}

test('CollaborationScreen says in the open dialog that completion is final once the partner confirms', async () => {
  await openDialogBeforePartnerConfirms();

  await act(() => invalidate('/collaborations/{id}'));

  expect(await screen.findByText(/can’t be undone/)).toBeOnTheScreen();
});

test('CollaborationScreen asks again when the partner has confirmed without a frame arriving', async () => {
  const api = await openDialogBeforePartnerConfirms();
  api.on('post', '/collaborations/{id}/confirm', () =>
    createErrorResponse(409, { code: 'stale_version' }),
  );

  await pressButton(/^Yes/);

  expect(await screen.findByText(/can’t be undone/)).toBeOnTheScreen();
  expect(api.getRequests('post', '/collaborations/{id}/confirm')).toMatchObject([
    { body: { isFinal: false } },
  ]);
});

test('CollaborationScreen opens the accepted proposal from its menu', async () => {
  const { getCurrentRoute } = await renderCollaboration({ proposalId: 'proposal-7' });

  await pressButton('More');
  await pressButton('View proposal');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'Proposal',
      params: { proposalId: 'proposal-7' },
    }),
  );
});
