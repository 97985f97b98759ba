import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildTaskRequest,
  getTaskValues,
  type TaskFormValues,
} from '@/components/tasks/form/taskFormValues';
import { getDraft, saveDraft } from '@/stores/drafts';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { createOwnedTask } from '@/test/fixtures/tasks';
import { createUserSummary } from '@/test/fixtures/users';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { setOnline } from '@/test/session';
import { addDays, getToday } from '@/utils/dates';

import { TaskWizardScreen } from './TaskWizardScreen';

const TASK = createOwnedTask();

function renderDraft(
  step: string,
  overrides: Partial<TaskFormValues> = {},
  api = new FakeApi(),
): ReturnType<typeof renderScreen> {
  const values = { ...getTaskValues(TASK), ...overrides };
  return renderScreen(TaskWizardScreen, {
    api,
    beforeRender: () => saveDraft('newTask', { values, step }),
  });
}

test('TaskWizardScreen stays on step 1 with errors when it is empty', async () => {
  await renderScreen(TaskWizardScreen);

  await pressButton('Next');

  expect(await screen.findByText('Use at least 5 characters')).toBeOnTheScreen();
  expect(screen.getByText('Choose a task type')).toBeOnTheScreen();
  expect(getDraft('newTask')).toBeUndefined();
});

test('TaskWizardScreen names the invitee of a prefill on step 1', async () => {
  const invitees = [createUserSummary({ displayName: 'Lena Brandt' })];

  await renderScreen(TaskWizardScreen, { params: { prefill: { invitees } } });

  expect(screen.getByText('Lena Brandt is invited when you publish.')).toBeOnTheScreen();
});

test('TaskWizardScreen stores the typed text and the step in the draft', async () => {
  await renderDraft('basics');

  await fireEvent.changeText(screen.getByLabelText('Title'), 'A better title');
  expect(getDraft('newTask')?.values.title).toBe('A better title');
  await pressButton('Next');

  expect(getDraft('newTask')).toMatchObject({ step: 'objective' });
});

test('TaskWizardScreen shows the hint of the chosen task type', async () => {
  await renderDraft('objective', { type: 'statistical_analysis' });

  expect(screen.getByText(/the design and the size of the data/)).toBeOnTheScreen();
});

test('TaskWizardScreen appends a suggested deliverable as a line', async () => {
  await renderDraft('deliverables', { type: 'instrument_run', deliverables: 'Peak lists' });

  await pressButton('Add Raw data files');

  expect(getDraft('newTask')?.values.deliverables).toBe('Peak lists\nRaw data files');
});

test('TaskWizardScreen requires a field on step 3', async () => {
  await renderDraft('expertise', { fields: [], techniques: [] });

  await pressButton('Next');

  expect(await screen.findByText('Choose at least one field')).toBeOnTheScreen();
});

test.each([
  ['The due date can’t be before the start date', { dueDate: getToday() }],
  ['The start date can’t be in the past', { startDate: addDays(getToday(), -1) }],
])('TaskWizardScreen disables Publish with the error "%s"', async (message, dates) => {
  await renderDraft('review', dates);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('TaskWizardScreen returns to the review after a step is edited from it', async () => {
  await renderDraft('review');

  await pressButton('Edit Objective');
  await fireEvent.changeText(screen.getByLabelText('Objective'), 'A sharper objective');
  await pressButton('Review');

  expect(await screen.findByText('A sharper objective')).toBeOnTheScreen();
});

test('TaskWizardScreen publishes with the draft’s key, clears the draft and opens the task', async () => {
  const api = new FakeApi().on('post', '/tasks', TASK);
  const { getCurrentRoute } = await renderDraft('review', {}, api);
  const draftKey = getDraft('newTask')?.idempotencyKey;

  await pressButton('Publish');

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ params: { taskId: TASK.id } }));
  const [request] = api.getRequests('post', '/tasks');
  expect(request?.body).toEqual(buildTaskRequest(getTaskValues(TASK)));
  expect(request?.headers.get('Idempotency-Key')).toBe(draftKey);
  expect(getDraft('newTask')).toBeUndefined();
});

test('TaskWizardScreen keeps the draft and offers Retry when the request fails', async () => {
  await renderDraft('review', {}, new FakeApi().on('post', '/tasks', new Error('network')));

  await pressButton('Publish');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(getDraft('newTask')?.values.title).toBe(TASK.title);
});

test('TaskWizardScreen sends nothing when offline', async () => {
  const api = new FakeApi().on('post', '/tasks', TASK);
  await renderDraft('review', {}, api);
  await act(() => setOnline(false));

  await pressButton('Publish');

  expect(await screen.findByText('You’re offline. Nothing was published.')).toBeOnTheScreen();
  expect(api.getRequests('post', '/tasks')).toEqual([]);
});

test('TaskWizardScreen opens the step of a property that the server refuses', async () => {
  const refusal = createErrorResponse(422, { fieldErrors: { techniques: 'Choose one meaning' } });
  await renderDraft('review', {}, new FakeApi().on('post', '/tasks', refusal));

  await pressButton('Publish');

  expect(await screen.findByText('Choose one meaning')).toBeOnTheScreen();
});

test('TaskWizardScreen erases the draft when the user discards it', async () => {
  await renderDraft('objective');

  await pressButton('Close');
  await pressButton('Discard draft');

  await waitFor(() => expect(getDraft('newTask')).toBeUndefined());
});

test('TaskWizardScreen stores the prefilled values with the first edit', async () => {
  const prefill = { title: TASK.title, objective: TASK.objective };
  await renderScreen(TaskWizardScreen, { params: { prefill } });

  await fireEvent.changeText(await screen.findByDisplayValue(TASK.title), 'A second run');

  expect(getDraft('newTask')?.values).toMatchObject({
    title: 'A second run',
    objective: TASK.objective,
  });
});

test.each([
  ['Keep draft', 'Half a task'],
  ['Replace draft', TASK.title],
])(
  'TaskWizardScreen asks before a copy replaces the draft, and obeys "%s"',
  async (label, expectedTitle) => {
    await renderScreen(TaskWizardScreen, {
      params: { prefill: { title: TASK.title } },
      beforeRender: () => saveDraft('newTask', { values: { title: 'Half a task' } }),
    });

    await pressButton(label);

    expect(await screen.findByDisplayValue(expectedTitle)).toBeOnTheScreen();
    expect(getDraft('newTask')?.values.title).toBe(expectedTitle);
  },
);

test('TaskWizardScreen stops at a tag that is typed and not chosen', async () => {
  await renderDraft('expertise');
  await pressButton('Add to Instruments');
  await fireEvent.changeText(screen.getByLabelText('Search Instruments'), 'Raman');

  await pressButton('Next');

  expect(await screen.findByText(/^Choose a suggestion/)).toBeOnTheScreen();
});

test('TaskWizardScreen stops at a country that is typed and not chosen', async () => {
  await renderDraft('timeline', { country: null });
  await fireEvent.changeText(screen.getByLabelText('Search countries'), 'Swe');

  await pressButton('Review');

  expect(await screen.findByText(/^Choose a country/)).toBeOnTheScreen();
});

test('TaskWizardScreen continues once the typed country is chosen', async () => {
  await renderDraft('timeline', { country: null });
  await fireEvent.changeText(screen.getByLabelText('Search countries'), 'Swe');
  await pressButton('Review');

  await pressButton('Sweden');
  await pressButton('Review');

  expect(await screen.findByRole('button', { name: 'Publish' })).toBeOnTheScreen();
});

test('TaskWizardScreen leaves the tabs in place when the response arrives after it was closed', async () => {
  const response = Promise.withResolvers<typeof TASK>();
  const api = new FakeApi().on('post', '/tasks', () => response.promise);
  const { getCurrentRoute } = await renderDraft('review', {}, api);
  await pressButton('Publish');
  await pressButton('Close');
  await fireEvent.press(screen.getByRole('button', { name: /^Keep/ }));
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'));

  await act(() => response.resolve(TASK));

  await waitFor(() => expect(getDraft('newTask')).toBeUndefined());
  expect(getCurrentRoute()?.name).toBe('Tabs');
});
