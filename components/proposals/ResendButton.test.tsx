import { waitFor } from '@testing-library/react-native';

import type { Proposal } from '@/api/proposals';
import { FakeApi } from '@/test/FakeApi';
import { createProposal } from '@/test/fixtures/proposals';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { addDays, getToday } from '@/utils/dates';

import { ResendButton } from './ResendButton';

const NEXT_TASK = { id: 'task-next', deliverables: createProposal().deliverables, version: 3 };

function renderButton(proposal: Proposal, api = new FakeApi()): ReturnType<typeof renderScreen> {
  return renderScreen(() => <ResendButton proposal={proposal} nextTask={NEXT_TASK} />, { api });
}

test('ResendButton sends the same proposal for the version of the successor that it compared', async () => {
  const proposal = createProposal();
  const api = new FakeApi().on('post', '/tasks/{id}/proposals', createProposal({ id: 'resent' }));
  const { getCurrentRoute } = await renderButton(proposal, api);

  await pressButton('Resend proposal');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ params: { proposalId: 'resent' } }),
  );
  expect(api.getRequests('post', '/tasks/{id}/proposals')).toMatchObject([
    { body: { approach: proposal.approach, terms: proposal.terms, taskVersion: 3 } },
  ]);
});

test.each([
  ['its date has passed', { estimatedDate: addDays(getToday(), -1) }],
  ['the deliverables differ', { deliverables: 'Raw patterns only.' }],
])('ResendButton opens the form when %s', async (_, overrides) => {
  const proposal = createProposal(overrides);
  const { getCurrentRoute } = await renderButton(proposal);

  await pressButton('Review and resend');

  expect(getCurrentRoute()).toMatchObject({
    name: 'ProposalForm',
    params: { taskId: NEXT_TASK.id, prefillProposalId: proposal.id },
  });
});
