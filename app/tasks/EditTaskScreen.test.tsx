import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateCachedTask, type Task } from '@/api/tasks';
import { getDraft, saveDraft } from '@/stores/drafts';
import { FakeApi } from '@/test/FakeApi';
import { createOwnedTask } from '@/test/fixtures/tasks';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { EditTaskScreen } from './EditTaskScreen';

function renderEditTask(task: Task, api = new FakeApi()): ReturnType<typeof renderScreen> {
  api.on('get', '/tasks/{id}', task);
  return renderScreen(EditTaskScreen, { params: { taskId: task.id }, api });
}

test('EditTaskScreen saves and goes back when past dates are unchanged', async () => {
  const task = createOwnedTask({ startDate: '2020-01-01', dueDate: '2020-02-01' });
  const api = new FakeApi().on('patch', '/tasks/{id}', task);
  const { getCurrentRoute } = await renderEditTask(task, api);

  await fireEvent.changeText(await screen.findByLabelText('Title'), 'A better title');
  await fireEvent.press(screen.getByRole('button', { name: 'Save changes' }));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'));
  expect(api.getRequests('patch', '/tasks/{id}')[0]?.body).toEqual({ title: 'A better title' });
});

test('EditTaskScreen keeps typed text when the task changes elsewhere', async () => {
  const task = createOwnedTask();
  await renderEditTask(task);
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'A better title');

  await act(() => void updateCachedTask(task.id, { objective: 'Changed elsewhere' }));

  expect(await screen.findByDisplayValue('Changed elsewhere')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('A better title')).toBeOnTheScreen();
});

test('EditTaskScreen keeps an edit as a draft, and says so, when the user goes back', async () => {
  const task = createOwnedTask();
  await renderEditTask(task);
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'A better title');
  await act(() => void updateCachedTask(task.id, { objective: 'Changed elsewhere' }));

  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText(/^Not saved yet/)).toBeOnTheScreen();
  expect(getDraft(`task:${task.id}`)?.values).toEqual({ title: 'A better title' });
});

test('EditTaskScreen shows the saved task again when a restored draft is discarded', async () => {
  const task = createOwnedTask();
  await renderScreen(EditTaskScreen, {
    params: { taskId: task.id },
    api: new FakeApi().on('get', '/tasks/{id}', task),
    beforeRender: () => saveDraft(`task:${task.id}`, { values: { title: 'A better title' } }),
  });
  await screen.findByDisplayValue('A better title');

  await pressButton('Discard draft');
  await pressButton('Discard');

  expect(await screen.findByDisplayValue(task.title)).toBeOnTheScreen();
});

test('EditTaskScreen shows no form when the task is closed', async () => {
  await renderEditTask(createOwnedTask({ status: 'closed', allowedActions: ['repost'] }));

  expect(await screen.findByText('This task can’t be edited')).toBeOnTheScreen();
});
