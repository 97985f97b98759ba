import { act, fireEvent, screen } from '@testing-library/react-native';

import { saveDraft } from '@/stores/drafts';
import { hasUnsentUserWork } from '@/stores/userStores';
import { FakeApi } from '@/test/FakeApi';
import { createProposal } from '@/test/fixtures/proposals';
import { createTask } from '@/test/fixtures/tasks';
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

test('MyProposalsList marks the draft for a closed task, which is then not unsent work', async () => {
  const task = createTask({ status: 'closed' });
  const api = new FakeApi()
    .on('get', '/me/proposals', { items: [], nextCursor: null })
    .on('get', '/tasks/{id}', task);
  await renderComponent(<MyProposalsList />, { api });

  await act(() => saveDraft(`newProposal:${task.id}`, { values: { approach: 'By XRD.' } }));

  expect(await screen.findByText('Draft · the task has ended')).toBeOnTheScreen();
  expect(hasUnsentUserWork()).toBe(false);
});
