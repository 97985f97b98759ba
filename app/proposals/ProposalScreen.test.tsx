import { act, screen, waitFor } from '@testing-library/react-native';

import { seedProposal } from '@/api/proposals';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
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

test('ProposalScreen accepts the version that was shown when an edit arrives behind the dialog', async () => {
  const refusal = createErrorResponse(409, { code: 'stale_version', message: 'Just edited' });
  const api = new FakeApi().on('post', '/proposals/{id}/accept', refusal);
  await renderProposal(createProposal(), api);

  await pressButton('Accept');
  await act(() => seedProposal(createProposal({ version: 2 })));
  await pressButton('Accept proposal');

  expect(api.getRequests('post', '/proposals/{id}/accept')).toMatchObject([
    { body: { version: 1 } },
  ]);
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
