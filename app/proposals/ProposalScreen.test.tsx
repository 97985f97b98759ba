import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { invalidateResources } from '@/api/resources';
import { saveDraft } from '@/stores/drafts';
import { hasUnsentUserWork } from '@/stores/userStores';
import { FakeApi } from '@/test/FakeApi';
import { createProposal } from '@/test/fixtures/proposals';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { ProposalScreen } from './ProposalScreen';

function renderProposal(proposal, api = new FakeApi()) {
  return renderScreen(ProposalScreen, {
    params: { proposalId: proposal.id },
    api: api.on('get', '/proposals/{id}', proposal),
  });
}

test('ProposalScreen opens the collaboration once the owner confirms the acceptance', async () => {
  const api = new FakeApi().on('post', '/proposals/{id}/accept', { id: 'collaboration-1' });
  const { getCurrentRoute } = await renderProposal(createProposal(), api);

  await pressButton('Accept');
  expect(api.getRequests('post', '/proposals/{id}/accept')).toEqual([]);
  await pressButton('Accept proposal');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'Collaboration',
      params: { collaborationId: 'collaboration-1' },
    }),
  );
});

async function editBehindAcceptSheet() {
  const api = new FakeApi().on('post', '/proposals/{id}/accept', { id: 'collaboration-1' });
  await renderProposal(createProposal(), api);
  await pressButton('Accept');
  api.on('get', '/proposals/{id}', createProposal({ version: 2, terms: 'First authorship' }));
  await act(() => invalidateResources(['proposal']));
  return api;
}

test('ProposalScreen shows the change and disables acceptance when an edit arrives', async () => {
  await editBehindAcceptSheet();

  expect(await screen.findAllByLabelText('Now: First authorship')).not.toEqual([]);
  expect(screen.getByRole('button', { name: 'Accept proposal' })).toBeDisabled();
});

test('ProposalScreen accepts the edited version once the owner has read the changes', async () => {
  const api = await editBehindAcceptSheet();

  await fireEvent.press((await screen.findAllByText('I’ve read the changes')).at(-1));
  await pressButton('Accept proposal');

  expect(api.getRequests('post', '/proposals/{id}/accept')).toMatchObject([
    { body: { version: 2 } },
  ]);
});

test('ProposalScreen adopts the task version that the proposer was shown', async () => {
  const task = { ...createProposal().task, deliverables: 'Fitted patterns too.', version: 3 };
  const proposal = createProposal({ proposerId: 'user-me', task, allowedActions: ['edit'] });
  const api = new FakeApi().on('patch', '/proposals/{id}', proposal);
  await renderProposal(proposal, api);

  await pressButton('Adopt the new deliverables');

  expect(api.getRequests('patch', '/proposals/{id}')).toMatchObject([{ body: { taskVersion: 3 } }]);
});

test('ProposalScreen shows an accepted proposal as cancelled when its collaboration is', async () => {
  await renderProposal(
    createProposal({ status: 'accepted', collaborationStatus: 'cancelled', allowedActions: [] }),
  );

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.queryByText('Accepted')).toBeNull();
});

test('ProposalScreen tells the proposer why a proposal was declined and offers to resend it', async () => {
  await renderProposal(
    createProposal({
      proposerId: 'user-me',
      status: 'declined',
      declineCause: 'other_accepted',
      allowedActions: ['resend'],
    }),
  );

  expect(await screen.findByText('Another proposal was accepted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send again' })).toBeOnTheScreen();
});

test('ProposalScreen tells the proposer that an unavailable task may have been deleted', async () => {
  await renderProposal(
    createProposal({
      proposerId: 'user-me',
      status: 'declined',
      declineCause: 'task_closed',
      task: null,
      allowedActions: [],
    }),
  );

  expect(await screen.findByText(/The task was closed or deleted/)).toBeOnTheScreen();
});

test('ProposalScreen shows the unsent edit of a declined proposal, which is not unsent work', async () => {
  const proposal = createProposal({ status: 'declined', allowedActions: [] });
  await renderProposal(proposal);

  await act(() => saveDraft(`proposal:${proposal.id}`, { values: { terms: 'Last author' } }));

  expect(await screen.findByText('Last author')).toBeOnTheScreen();
  expect(hasUnsentUserWork()).toBe(false);
});

test('ProposalScreen shows work that staff closed as delivered, not as cancelled', async () => {
  await renderProposal(
    createProposal({ status: 'accepted', collaborationStatus: 'cancelled', isDelivered: true }),
  );

  expect(await screen.findByText('Delivered, not confirmed')).toBeOnTheScreen();
  expect(screen.queryByText(/cancelled/i)).toBeNull();
});
