import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, createPendingReply, FakeApi } from '@/test/FakeApi';
import { createSuggestedResearcher } from '@/test/fixtures/search';
import { renderScreen } from '@/test/renderScreen';

import { SuggestedResearchersScreen } from './SuggestedResearchersScreen';

const LIST_PATH = '/tasks/{id}/suggested-researchers';
const params = { taskId: 'task-xrd' };

function createApi(items = [createSuggestedResearcher()]) {
  return new FakeApi().on('get', LIST_PATH, { items, nextCursor: null });
}

test('SuggestedResearchersScreen marks a researcher as invited without waiting for a refetch', async () => {
  const api = createApi().on('post', '/tasks/{id}/invitations', {
    id: 'invitation-1',
    taskId: 'task-xrd',
    userId: 'user-lena',
    createdAt: '2027-01-10T09:00:00.000Z',
  });
  await renderScreen(SuggestedResearchersScreen, { api, params });
  const inviteButton = await screen.findByRole('button', { name: 'Invite Lena Brandt' });
  api.on('get', LIST_PATH, createPendingReply);

  await fireEvent.press(inviteButton);

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
});

test('SuggestedResearchersScreen keeps the button and shows the limit on a 429', async () => {
  const refusal = createErrorResponse(429, { message: 'You can send up to 50 invitations a day' });
  const api = createApi().on('post', '/tasks/{id}/invitations', refusal);
  await renderScreen(SuggestedResearchersScreen, { api, params });

  await fireEvent.press(await screen.findByRole('button', { name: 'Invite Lena Brandt' }));

  expect(await screen.findByText(/up to 50 invitations a day/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite Lena Brandt' })).toBeEnabled();
});

test('SuggestedResearchersScreen leads to Edit task when nobody matches', async () => {
  const { getCurrentRoute } = await renderScreen(SuggestedResearchersScreen, {
    api: createApi([]),
    params,
  });

  await fireEvent.press(await screen.findByRole('button', { name: 'Edit task' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'EditTask', params });
});

test('SuggestedResearchersScreen explains when the task is no longer open', async () => {
  const api = new FakeApi().on(
    'get',
    LIST_PATH,
    createErrorResponse(409, { code: 'task_not_open' }),
  );
  await renderScreen(SuggestedResearchersScreen, { api, params });

  expect(await screen.findByText('This task is no longer open')).toBeOnTheScreen();
});
