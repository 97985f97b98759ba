import { act, screen, waitFor } from '@testing-library/react-native';

import { seedTask, type Task } from '@/api/tasks';
import { getDraft, saveDraft } from '@/stores/drafts';
import { createErrorResponse, createPendingReply, FakeApi } from '@/test/FakeApi';
import { createOwnedTask, createTask } from '@/test/fixtures/tasks';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { TaskScreen } from './TaskScreen';

async function renderTask(task: Task, api = new FakeApi()): ReturnType<typeof renderScreen> {
  api.on('get', '/tasks/{id}', task);
  const result = await renderScreen(TaskScreen, { params: { taskId: task.id }, api });
  await screen.findByText(task.title);
  return result;
}

test('TaskScreen renders a list item’s content while the request is pending', async () => {
  const task = createTask();
  await renderScreen(TaskScreen, {
    params: { taskId: task.id },
    api: new FakeApi().on('get', '/tasks/{id}', createPendingReply()),
    beforeRender: () => seedTask(task),
  });

  expect(screen.getByText(task.objective)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send proposal' })).toBeEnabled();
});

test('TaskScreen shows the task’s context', async () => {
  const openTo: Task['openTo'] = ['coauthorship', 'instrument_time', 'paid_work'];
  await renderTask(createTask({ openTo, workMode: 'on_site', country: 'KE' }));

  expect(screen.getByText('On site · Kenya')).toBeOnTheScreen();
  expect(screen.getByText('Open to co-authorship, instrument time or paid work')).toBeOnTheScreen();
});

test('TaskScreen shows the owner the lightbulb count', async () => {
  await renderTask(createOwnedTask({ similarCount: 4 }));

  expect(screen.getByText('4 similar ideas')).toBeOnTheScreen();
});

test('TaskScreen disables proposing when the viewer’s proposal is pending', async () => {
  await renderTask(
    createTask({
      viewerProposal: { id: 'proposal-1', status: 'pending', declineCause: null },
      allowedActions: ['tap'],
    }),
  );

  expect(screen.getByRole('button', { name: 'Proposal pending' })).toBeDisabled();
  expect(screen.getByText('Proposal sent')).toBeOnTheScreen();
});

test('TaskScreen prefills a new proposal after an automatic decline', async () => {
  const { getCurrentRoute } = await renderTask(
    createTask({
      viewerProposal: { id: 'proposal-1', status: 'declined', declineCause: 'other_accepted' },
    }),
  );

  await pressButton('Send proposal');

  expect(getCurrentRoute()?.params).toMatchObject({ prefillProposalId: 'proposal-1' });
});

test('TaskScreen offers no proposal when the task is closed', async () => {
  await renderTask(createTask({ status: 'closed', allowedActions: ['save', 'report'] }));

  expect(screen.getByText('This task is no longer open.')).toBeOnTheScreen();
  expect(screen.queryByText('Send proposal')).toBeNull();
});

test('TaskScreen links a member to the collaboration', async () => {
  const { getCurrentRoute } = await renderTask(
    createTask({ status: 'in_progress', allowedActions: [], collaborationId: 'collaboration-1' }),
  );

  await pressButton('Open collaboration');

  expect(getCurrentRoute()?.params).toEqual({ collaborationId: 'collaboration-1' });
});

test('TaskScreen shares the task’s web link', async () => {
  const task = createTask();
  const { services } = await renderTask(task);

  await pressButton('Share task');

  expect(services.sharing.shareLink).toHaveBeenCalledWith({
    url: `${services.apiUrl}/web/tasks/${task.id}`,
    title: task.title,
  });
});

test('TaskScreen opens Report for the task from its menu', async () => {
  const task = createTask();
  const { getCurrentRoute } = await renderTask(task);

  await pressButton('More');
  await pressButton('Report');

  await waitFor(() =>
    expect(getCurrentRoute()?.params).toEqual({ targetType: 'task', targetId: task.id }),
  );
});

test('TaskScreen reverts the bookmark when saving fails', async () => {
  const failure = createErrorResponse(500, { message: 'Saving failed' });
  await renderTask(createTask(), new FakeApi().on('put', '/me/saved-tasks/{id}', failure));

  await pressButton('Save task');

  await screen.findByText('Saving failed');
  expect(screen.getByRole('button', { name: 'Save task' })).toBeOnTheScreen();
});

test('TaskScreen links the owner to the proposals', async () => {
  const { getCurrentRoute } = await renderTask(createOwnedTask({ proposalCount: 3 }));

  await pressButton(/^3 proposals/);

  expect(getCurrentRoute()?.name).toBe('Proposals');
});

test('TaskScreen offers "Post again" once the owner has confirmed closing', async () => {
  const closedTask = createOwnedTask({ status: 'closed', allowedActions: ['repost'] });
  const api = new FakeApi().on('post', '/tasks/{id}/close', closedTask);
  await renderTask(createOwnedTask(), api);
  api.on('get', '/tasks/{id}', closedTask);

  await pressButton('Close task');
  await pressButton('Close it');

  await waitFor(() => expect(api.getRequests('post', '/tasks/{id}/close')).toHaveLength(1));
  expect(await screen.findByText('Post again')).toBeOnTheScreen();
});

test('TaskScreen tells the owner why the task is hidden', async () => {
  await renderTask(
    createOwnedTask({ hiddenReason: 'Sells authorship', allowedActions: ['close'] }),
  );

  expect(screen.getByText(/Sells authorship/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('TaskScreen explains that a task is gone when the server returns 404', async () => {
  await renderScreen(TaskScreen, { params: { taskId: 'unknown' } });

  expect(await screen.findByText('This task is no longer available')).toBeOnTheScreen();
});

test.each([
  { outcome: 'hides', status: 'in_progress', noticeCount: 0 },
  { outcome: 'shows', status: 'closed', noticeCount: 1 },
] as const)(
  'TaskScreen $outcome the unsaved edit of a task that is $status',
  async ({ status, noticeCount }) => {
    const task = createOwnedTask({ status, allowedActions: [] });
    await renderTask(task);

    await act(async () => saveDraft(`task:${task.id}`, { values: { title: 'A new title' } }));

    expect(screen.queryAllByText('A new title')).toHaveLength(noticeCount);
  },
);

test('TaskScreen deletes the edit of a closed task if the server has its text', async () => {
  const task = createOwnedTask({ status: 'closed', allowedActions: [] });
  await renderTask(task);

  await act(async () => saveDraft(`task:${task.id}`, { values: { title: task.title } }));

  expect(getDraft(`task:${task.id}`)).toBeUndefined();
});

test('TaskScreen shows the unsent question on a closed task', async () => {
  const task = createTask({ status: 'closed', allowedActions: [] });
  await renderTask(task);

  await act(async () => saveDraft(`question:${task.id}`, { values: { text: 'Is it dry?' } }));

  expect(screen.getByText('Is it dry?')).toBeOnTheScreen();
});

test('TaskScreen offers an invitee no way to share an invited-only task', async () => {
  await renderTask(createTask({ visibility: 'invited' }));

  expect(screen.getByText('Invited only')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share task' })).toBeNull();
});

test('TaskScreen opens the wizard with the task’s values on Duplicate', async () => {
  const task = createOwnedTask({ hasPrivateDetails: true, privateDetails: 'A second phase.' });
  const api = new FakeApi().on('get', '/tasks/{id}/access', { items: [], nextCursor: null });
  const { getCurrentRoute } = await renderTask(task, api);

  await pressButton('More');
  await pressButton('Duplicate');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'TaskWizard',
      params: { prefill: { title: task.title, privateDetails: 'A second phase.' } },
    }),
  );
});
