import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { createAmendment, createCollaboration, REVIEW_DUE } from '@/test/fixtures/collaborations';
import { createMe } from '@/test/fixtures/users';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { AgreementHistoryScreen } from './AgreementHistoryScreen';
import { AmendmentFormScreen } from './AmendmentFormScreen';
import { CollaborationScreen } from './CollaborationScreen';

const AMENDMENTS_PATH = '/collaborations/{id}/amendments';

async function renderWithCollaboration(Screen, overrides, api = new FakeApi()) {
  const collaboration = createCollaboration(overrides);
  api.on('get', '/collaborations/{id}', collaboration);
  return {
    api,
    ...(await renderScreen(Screen, { params: { collaborationId: collaboration.id }, api })),
  };
}

test('CollaborationScreen shows only the changed values of a pending amendment', async () => {
  await renderWithCollaboration(CollaborationScreen, { pendingAmendment: createAmendment() });

  expect(await screen.findByLabelText('Before: Co-authorship.')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Now: /)).toHaveLength(1);
  expect(screen.getByLabelText('Now: Second author.')).toBeOnTheScreen();
});

test('CollaborationScreen says why an amendment could not be accepted', async () => {
  const { api } = await renderWithCollaboration(CollaborationScreen, {
    pendingAmendment: createAmendment(),
  });
  api.on('post', '/amendments/{id}/accept', () =>
    createErrorResponse(409, { code: 'conflict', message: 'This change was withdrawn' }),
  );

  await fireEvent.press(await screen.findByRole('button', { name: 'Agree' }));

  expect(await screen.findByText('This change was withdrawn')).toBeOnTheScreen();
});

test('CollaborationScreen offers staff, and no review, after the owner cancelled delivered work', async () => {
  await renderWithCollaboration(CollaborationScreen, {
    status: 'cancelled',
    collaboratorConfirmedAt: '2027-01-05T12:00:00.000Z',
    allowedActions: ['escalate'],
  });

  expect(await screen.findByRole('button', { name: 'Ask Etal staff' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Write review' })).toBeNull();
});

test('CollaborationScreen dates a lone review by its release, not by the deadline', async () => {
  await renderWithCollaboration(CollaborationScreen, {
    ...REVIEW_DUE,
    reviewReleaseAt: '2099-01-20T12:00:00.000Z',
  });

  expect(await screen.findByText(/or until 20 January 2099/)).toBeOnTheScreen();
});

test('AmendmentFormScreen sends only the edited values', async () => {
  const { api } = await renderWithCollaboration(AmendmentFormScreen, { allowedActions: ['amend'] });
  api.on('post', AMENDMENTS_PATH, createAmendment({ isByViewer: true }));

  await fireEvent.changeText(await screen.findByDisplayValue('Co-authorship.'), 'Second author.');
  await pressButton('Send for agreement');

  await waitFor(() => expect(api.getRequests('post', AMENDMENTS_PATH)).toHaveLength(1));
  expect(api.getRequests('post', AMENDMENTS_PATH)[0].body).toEqual({ terms: 'Second author.' });
});

test('AgreementHistoryScreen shares the agreement and its history with full dates', async () => {
  const amendment = createAmendment({ status: 'accepted', resolvedAt: '2027-01-07T12:00:00.000Z' });
  const api = new FakeApi().on('get', AMENDMENTS_PATH, { items: [amendment], nextCursor: null });
  const { services } = await renderWithCollaboration(
    AgreementHistoryScreen,
    { terms: 'Second author.' },
    api,
  );

  await fireEvent.press(await screen.findByRole('button', { name: 'Share agreement' }));

  await waitFor(() =>
    expect(services.sharing.shareText).toHaveBeenCalledWith(`Powder XRD on 12 thin films
Task owner: Lena Brandt
Collaborator: ${createMe().displayName}
Agreed in Etal on 4 January 2027

Current agreement
Terms: Second author.
Deliverables: Raw files and a methods paragraph.
Due: 12 February 2099
Approach: Grazing incidence scans of all twelve films.

Original agreement
Terms: Co-authorship.
Deliverables: Raw files and a methods paragraph.
Due: 12 February 2099

Change proposed by Lena Brandt on 6 January 2027
Note: Eight more films.
Terms, before: Co-authorship.
Terms, proposed: Second author.
Agreed on 7 January 2027`),
  );
});

test('CollaborationScreen asks before a withdrawal that would end the request to staff', async () => {
  const createdAt = '2027-01-05T12:00:00.000Z';
  const { api } = await renderWithCollaboration(CollaborationScreen, {
    collaboratorConfirmedAt: createdAt,
    escalation: {
      status: 'open',
      createdAt,
      statementDeadline: createdAt,
      statementAt: null,
      viewerStatement: 'All sent.',
    },
    allowedActions: ['withdraw_confirmation'],
  });

  await fireEvent.press(await screen.findByRole('button', { name: 'Withdraw confirmation' }));

  expect(await screen.findByText('Withdraw your request too?')).toBeOnTheScreen();
  expect(api.getRequests('delete', '/collaborations/{id}/confirm')).toEqual([]);
});
