import { fireEvent, screen } from '@testing-library/react-native';

import { saveDraft } from '@/stores/drafts';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { createOwnedTask } from '@/test/fixtures/tasks';
import { renderComponent } from '@/test/renderScreen';

import { MyTasksList } from './MyTasksList';

test.each([
  ['Review 2 proposals', 'Proposals'],
  ['Answer 1 question', 'Questions'],
  ['Move the due date', 'EditTask'],
])('MyTasksList opens the right screen when "%s" is pressed', async (name, expectedRoute) => {
  const task = {
    ...createOwnedTask(),
    group: 'needs_owner' as const,
    pendingProposalCount: 2,
    unansweredQuestionCount: 1,
    isOverdue: true,
  };
  const api = new FakeApi().on('get', '/me/tasks', { items: [task], nextCursor: null });
  const { getCurrentRoute } = await renderComponent(<MyTasksList />, { api });

  await fireEvent.press(await screen.findByRole('button', { name }));

  expect(getCurrentRoute()).toMatchObject({ name: expectedRoute, params: { taskId: task.id } });
});

test('MyTasksList opens the wizard when the draft is pressed', async () => {
  const { getCurrentRoute } = await renderComponent(<MyTasksList />, {
    api: new FakeApi().on('get', '/me/tasks', { items: [], nextCursor: null }),
    beforeRender: () => saveDraft('newTask', { values: { title: 'Half a task' } }),
  });
  await screen.findByText('No tasks yet');

  await fireEvent.press(screen.getByRole('button', { name: /^Half a task/ }));

  expect(getCurrentRoute()?.name).toBe('TaskWizard');
});

test.each([
  ['task:deleted', { objective: 'Unsent text' }],
  ['question:deleted', { text: 'Unsent text' }],
  ['answer:deleted:question-1', { text: 'Unsent text' }],
])('MyTasksList shows the draft %s when its task is unavailable', async (draftId, values) => {
  const api = new FakeApi()
    .on('get', '/me/tasks', { items: [], nextCursor: null })
    .on('get', '/tasks/{id}', () => createErrorResponse(404, { code: 'not_found' }));

  await renderComponent(<MyTasksList />, {
    api,
    beforeRender: () => saveDraft(draftId, { values }),
  });

  expect(await screen.findByText('Unsent text')).toBeOnTheScreen();
});
