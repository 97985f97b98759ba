import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '@/test/FakeApi';
import { createProposal } from '@/test/fixtures/proposals';
import { renderComponent } from '@/test/renderScreen';

import { MyProposalsList } from './MyProposalsList';

test('MyProposalsList opens a proposal when its task is no longer available', async () => {
  const proposal = createProposal({ task: null, allowedActions: ['withdraw'] });
  const api = new FakeApi().on('get', '/me/proposals', { items: [proposal], nextCursor: null });
  const { getCurrentRoute } = await renderComponent(<MyProposalsList />, { api });

  await fireEvent.press(await screen.findByText('A task that is no longer available'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Proposal',
    params: { proposalId: proposal.id },
  });
});
