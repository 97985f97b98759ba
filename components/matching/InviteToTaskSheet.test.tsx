import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '@/test/FakeApi';
import { createUserSummary } from '@/test/fixtures/users';
import { renderComponent } from '@/test/renderScreen';

import { InviteToTaskSheet } from './InviteToTaskSheet';

const LIST_PATH = '/users/{id}/invitable-tasks';
const sheet = <InviteToTaskSheet user={createUserSummary()} onClose={() => undefined} />;

test('InviteToTaskSheet offers only the tasks that the user can still be invited to', async () => {
  const dueDate = '2027-03-15';
  const api = new FakeApi().on('get', LIST_PATH, {
    items: [
      { id: 'task-1', title: 'Clays', dueDate, invitationState: 'invitable' },
      { id: 'task-2', title: 'Inks', dueDate, invitationState: 'invited' },
    ],
    nextCursor: null,
  });
  await renderComponent(sheet, { api });

  expect(await screen.findByRole('button', { name: 'Invite to Clays' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invite to Inks' })).toBeNull();
});

test('InviteToTaskSheet opens the wizard with the user invited when the viewer has no open task', async () => {
  const api = new FakeApi().on('get', LIST_PATH, { items: [], nextCursor: null });
  const { getCurrentRoute } = await renderComponent(sheet, { api });

  await fireEvent.press(await screen.findByRole('button', { name: 'Post a task' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'TaskWizard',
    params: { prefill: { invitees: [createUserSummary()] } },
  });
});
