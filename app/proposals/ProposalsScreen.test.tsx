import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '@/test/FakeApi';
import { createProposal } from '@/test/fixtures/proposals';
import { createOwnedTask } from '@/test/fixtures/tasks';
import { renderScreen } from '@/test/renderScreen';

import { CompareProposalsScreen } from './CompareProposalsScreen';
import { ProposalsScreen } from './ProposalsScreen';

const declinedProposal = createProposal({
  id: 'declined',
  status: 'declined',
  terms: 'First authorship',
});

function renderWithProposals(Screen, items) {
  const task = createOwnedTask();
  const api = new FakeApi()
    .on('get', '/tasks/{id}', task)
    .on('get', '/tasks/{id}/proposals', ({ query }) => ({
      items: items.filter(({ status }) => status === (query.status ?? status)),
      nextCursor: null,
    }));
  return renderScreen(Screen, { params: { taskId: task.id }, api });
}

test('ProposalsScreen offers invitations when the task has no proposals', async () => {
  await renderWithProposals(ProposalsScreen, []);

  expect(await screen.findByRole('button', { name: 'Invite researchers' })).toBeOnTheScreen();
});

test('ProposalsScreen omits Compare when only one proposal is pending', async () => {
  await renderWithProposals(ProposalsScreen, [createProposal(), declinedProposal]);

  expect(await screen.findByText('1 proposal')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Compare' })).toBeNull();
});

test('ProposalsScreen lists declined proposals only under All', async () => {
  await renderWithProposals(ProposalsScreen, [createProposal(), declinedProposal]);
  await screen.findByText('1 proposal');
  expect(screen.queryByText('Declined')).toBeNull();

  await fireEvent.press(screen.getByRole('radio', { name: 'All' }));

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
});

test('CompareProposalsScreen shows pending proposals only', async () => {
  await renderWithProposals(CompareProposalsScreen, [createProposal(), declinedProposal]);

  expect(await screen.findByText('An acknowledgement in the paper.')).toBeOnTheScreen();
  expect(screen.queryByText('First authorship')).toBeNull();
});
