import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { invalidateResources } from '@/api/resources';
import { getDraft, saveDraft } from '@/stores/drafts';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { createProposal } from '@/test/fixtures/proposals';
import { createTask } from '@/test/fixtures/tasks';
import { createMe } from '@/test/fixtures/users';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { ProposalFormScreen } from './ProposalFormScreen';

const task = createTask();
const proposal = createProposal();
const { approach, terms, estimatedDate } = proposal;
const draftId = `newProposal:${task.id}`;
const draft = { title: task.title, values: { approach, terms, estimatedDate } };

function createApi() {
  return new FakeApi().on('get', '/tasks/{id}', task).on('get', '/proposals/{id}', proposal);
}

function renderDraft(api) {
  return renderScreen(ProposalFormScreen, {
    params: { taskId: task.id },
    api,
    beforeRender: () => saveDraft(draftId, draft),
  });
}

test('ProposalFormScreen shows an error and sends nothing when the approach is too short', async () => {
  const api = createApi();
  await renderScreen(ProposalFormScreen, { params: { taskId: task.id }, api });

  await fireEvent.changeText(await screen.findByLabelText('Your approach'), 'I can do it');
  await pressButton('Send proposal');

  expect(await screen.findByText(/at least 50/)).toBeOnTheScreen();
  expect(api.getRequests('post', '/tasks/{id}/proposals')).toEqual([]);
});

test('ProposalFormScreen says on opening that a hidden profile cannot send', async () => {
  const me = createMe({ hiding: { reason: 'Spam', isReviewRequested: false } });

  await renderScreen(ProposalFormScreen, { params: { taskId: task.id }, api: createApi(), me });

  expect(await screen.findByText('Your profile is hidden')).toBeOnTheScreen();
});

test('ProposalFormScreen stores typed text as a draft', async () => {
  await renderScreen(ProposalFormScreen, { params: { taskId: task.id }, api: createApi() });

  await fireEvent.changeText(await screen.findByLabelText('Your approach'), 'First thoughts');

  expect(getDraft(draftId)?.values.approach).toBe('First thoughts');
});

test('ProposalFormScreen deletes the draft and opens the task once the proposal is sent', async () => {
  const { getCurrentRoute } = await renderDraft(
    createApi().on('post', '/tasks/{id}/proposals', proposal),
  );

  await pressButton('Send proposal');

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Task' }));
  expect(getDraft(draftId)).toBeUndefined();
});

test('ProposalFormScreen keeps the text when the task has just closed', async () => {
  const refusal = createErrorResponse(409, {
    code: 'task_not_open',
    message: 'This task is no longer open',
  });
  await renderDraft(createApi().on('post', '/tasks/{id}/proposals', refusal));

  await pressButton('Send proposal');

  expect(await screen.findByText('This task is no longer open')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(approach)).toBeOnTheScreen();
});

test('ProposalFormScreen opens a draft whose task is gone', async () => {
  await renderDraft(new FakeApi());

  expect(await screen.findByDisplayValue(approach)).toBeOnTheScreen();
});

test('ProposalFormScreen says so when a draft opens for a closed task', async () => {
  await renderDraft(createApi().on('get', '/tasks/{id}', { ...task, status: 'closed' }));

  expect(await screen.findByText('This task isn’t taking proposals')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send proposal' })).toBeDisabled();
});

test('ProposalFormScreen sends the chosen roles and the task version that was read', async () => {
  const api = createApi()
    .on('get', '/tasks/{id}', { ...task, version: 4 })
    .on('post', '/tasks/{id}/proposals', proposal);
  await renderDraft(api);

  await pressButton('Choose roles');
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Software' }));
  await pressButton('Done');
  await pressButton('Send proposal');

  await waitFor(() =>
    expect(api.getRequests('post', '/tasks/{id}/proposals')).toMatchObject([
      { body: { contributionRoles: ['software'], taskVersion: 4 } },
    ]),
  );
});

test('ProposalFormScreen disables sending when the deliverables change while it is open', async () => {
  const api = createApi();
  await renderDraft(api);
  await screen.findByText(task.deliverables);

  api.on('get', '/tasks/{id}', { ...task, deliverables: 'A full paper.', version: 2 });
  await act(() => invalidateResources(['task']));

  expect(await screen.findByLabelText('Now: A full paper.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send proposal' })).toBeDisabled();
});

test('ProposalFormScreen prefills a proposal that is being resent', async () => {
  await renderScreen(ProposalFormScreen, {
    params: { taskId: task.id, prefillProposalId: proposal.id },
    api: createApi(),
  });

  expect(await screen.findByDisplayValue(approach)).toBeOnTheScreen();
});

test('ProposalFormScreen leaves the tabs in place when the response arrives after it was closed', async () => {
  const response = Promise.withResolvers<typeof proposal>();
  const { getCurrentRoute } = await renderDraft(
    createApi().on('post', '/tasks/{id}/proposals', () => response.promise),
  );
  await pressButton('Send proposal');
  await pressButton('Close');

  await act(() => response.resolve(proposal));

  expect(await screen.findByText('Proposal sent')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('Tabs');
});

test('ProposalFormScreen updates an untouched field when the edited proposal changes elsewhere', async () => {
  const params = { taskId: task.id, proposalId: proposal.id };
  const api = createApi();
  await renderScreen(ProposalFormScreen, { params, api });
  await fireEvent.changeText(await screen.findByLabelText('Your approach'), 'Typed here');

  api.on('get', '/proposals/{id}', { ...proposal, terms: 'Changed elsewhere' });
  await act(() => invalidateResources(['proposal']));

  expect(await screen.findByDisplayValue('Changed elsewhere')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Typed here')).toBeOnTheScreen();
});

test('ProposalFormScreen sends only the changed field of an edited proposal', async () => {
  const api = createApi().on('patch', '/proposals/{id}', proposal);
  await renderScreen(ProposalFormScreen, {
    params: { taskId: task.id, proposalId: proposal.id },
    api,
  });
  await fireEvent.changeText(await screen.findByDisplayValue(terms), 'Co-authorship');

  await pressButton('Save changes');

  await waitFor(() =>
    expect(api.getRequests('patch', '/proposals/{id}')[0]?.body).toEqual({
      terms: 'Co-authorship',
    }),
  );
});

test('ProposalFormScreen retries with a new key when the unconfirmed proposal has been declined', async () => {
  const api = createApi().on('post', '/tasks/{id}/proposals', new Error('Connection reset'));
  await renderDraft(api);
  await pressButton('Send proposal');
  api.on('get', '/me/idempotency-key', { isUsed: true, createdId: proposal.id, lifetimeDays: 7 });
  api.on('get', '/proposals/{id}', { ...proposal, status: 'declined' });

  await pressButton('Retry');

  await waitFor(() => expect(api.getRequests('post', '/tasks/{id}/proposals')).toHaveLength(2));
  const [firstKey, secondKey] = api
    .getRequests('post', '/tasks/{id}/proposals')
    .map(({ headers }) => headers.get('Idempotency-Key'));
  expect(secondKey).not.toBe(firstKey);
});
