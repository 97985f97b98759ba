import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setCachedCollaboration } from '@/api/collaborations';
import { FakeApi } from '@/test/FakeApi';
import { createCollaboration, createMilestone } from '@/test/fixtures/collaborations';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { CollaborationScreen } from './CollaborationScreen';

const milestone = createMilestone({ dueDate: '2099-03-01' });
const collaboration = createCollaboration({ milestones: [milestone] });

/** Opens the milestone, types a title, and then receives the partner's new date. */
async function editDuringDateChange() {
  const api = new FakeApi()
    .on('get', '/collaborations/{id}', collaboration)
    .on('patch', '/milestones/{id}', milestone);
  await renderScreen(CollaborationScreen, { params: { collaborationId: collaboration.id }, api });
  await pressButton('Edit milestones');
  await pressButton(`Edit ${milestone.title}`);
  await fireEvent.changeText(screen.getByDisplayValue(milestone.title), 'Ship the samples');
  const milestones = [{ ...milestone, dueDate: '2099-04-02' }];
  await act(async () => setCachedCollaboration({ ...collaboration, milestones }));
  return api;
}

test('MilestoneSheet sends only the title when the partner has changed the date', async () => {
  const api = await editDuringDateChange();

  await pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests('patch', '/milestones/{id}')[0]?.body).toEqual({
      title: 'Ship the samples',
    }),
  );
});

test('MilestoneSheet shows the partner’s date beside the typed title', async () => {
  await editDuringDateChange();

  expect(screen.getByText(/2 Apr 2099/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Ship the samples')).toBeOnTheScreen();
});
