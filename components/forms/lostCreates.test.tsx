import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { AskSheet } from '@/components/questions/QuestionSheets';
import { getDraft, saveDraft, updateDraft } from '@/stores/drafts';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { pressButton } from '@/test/pressButton';
import { renderComponent } from '@/test/renderScreen';
import { setOnline } from '@/test/session';

import { recordAttempt } from './createAttempts';

const DRAFT_ID = 'question:task-1';
const CREATE_PATH = '/tasks/{id}/questions';
const LOOKUP_PATH = '/me/idempotency-key';
const SUBMIT_LABEL = 'Send question';
const SENT_MESSAGE = 'Your earlier question was posted';
const FIRST_TEXT = 'Are the samples air-sensitive?';
const LATER_TEXT = 'How many samples are there?';
const USED = { isUsed: true, createdId: 'question-1', lifetimeDays: 7 };
const UNUSED = { isUsed: false, createdId: null, lifetimeDays: 7 };

function renderSheet(api, beforeRender) {
  return renderComponent(<AskSheet taskId="task-1" onClose={jest.fn()} />, { api, beforeRender });
}

function saveSentDraft() {
  saveDraft(DRAFT_ID, { values: { text: FIRST_TEXT } });
  recordAttempt(DRAFT_ID);
}

function typeText(text) {
  return fireEvent.changeText(screen.getByLabelText('Your question'), text);
}

async function loseResponse() {
  const api = new FakeApi().on('post', CREATE_PATH, new Error('Connection reset'));
  await renderSheet(api);
  await typeText(FIRST_TEXT);
  await pressButton(SUBMIT_LABEL);
  await screen.findByRole('button', { name: 'Retry' });
  return api;
}

async function waitForKeys(api, expectedCount) {
  await waitFor(() => expect(api.getRequests('post', CREATE_PATH)).toHaveLength(expectedCount));
  return api.getRequests('post', CREATE_PATH).map(({ headers }) => headers.get('Idempotency-Key'));
}

test('a form announces and deletes a draft whose create went through, without sending it', async () => {
  const api = new FakeApi().on('get', LOOKUP_PATH, USED);

  await renderSheet(api, saveSentDraft);

  expect(await screen.findByText(SENT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  expect(getDraft(DRAFT_ID)).toBeUndefined();
  expect(api.getRequests('post', CREATE_PATH)).toEqual([]);
});

test('a form keeps later text, under a new key, when the earlier text went through', async () => {
  const api = new FakeApi().on('get', LOOKUP_PATH, USED);

  await renderSheet(api, () => {
    saveSentDraft();
    saveDraft(DRAFT_ID, { values: { text: LATER_TEXT } });
  });

  expect(await screen.findByText('An earlier version went through')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(LATER_TEXT)).toBeOnTheScreen();
  expect(getDraft(DRAFT_ID)?.idempotencyKey).not.toBe(
    api.getRequests('get', LOOKUP_PATH)[0].query.key,
  );
});

test('a form looks up no draft that was never sent', async () => {
  const api = new FakeApi();

  await renderSheet(api, () => saveDraft(DRAFT_ID, { values: { text: FIRST_TEXT } }));

  await screen.findByDisplayValue(FIRST_TEXT);
  expect(api.getRequests('get', LOOKUP_PATH)).toEqual([]);
});

test('a form keeps the key of a request that can still be in flight', async () => {
  const api = new FakeApi().on('get', LOOKUP_PATH, UNUSED);
  await renderSheet(api, saveSentDraft);
  await waitFor(() => expect(api.getRequests('get', LOOKUP_PATH)).toHaveLength(1));

  await pressButton(SUBMIT_LABEL);

  expect(await waitForKeys(api, 1)).toEqual([api.getRequests('get', LOOKUP_PATH)[0].query.key]);
});

test('a form warns that a draft may have gone through when its key has expired', async () => {
  const sentAt = dayjs().subtract(8, 'day').toISOString();

  await renderSheet(new FakeApi().on('get', LOOKUP_PATH, UNUSED), () => {
    saveSentDraft();
    updateDraft(DRAFT_ID, { attempt: { ...getDraft(DRAFT_ID).attempt, sentAt } });
  });

  expect(await screen.findByText('This may have gone through')).toBeOnTheScreen();
});

test('an open form recognises its lost create when the connection returns', async () => {
  const api = await loseResponse();
  api.on('get', LOOKUP_PATH, USED);

  await setOnline(false);
  await setOnline(true);

  expect(await screen.findByText(SENT_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a form repeats the key when it is edited after a lost response', async () => {
  const api = await loseResponse();

  await typeText(LATER_TEXT);
  await pressButton('Retry');

  const [firstKey, secondKey] = await waitForKeys(api, 2);
  expect(secondKey).toBe(firstKey);
});

test('a form sends later text under a new key once it has told the user of the earlier create', async () => {
  const api = await loseResponse();
  api.on('post', CREATE_PATH, createErrorResponse(409, { code: 'idempotency_key_reused' }));
  await typeText(LATER_TEXT);
  await pressButton('Retry');
  await screen.findByText('An earlier version went through');

  await pressButton(SUBMIT_LABEL);

  const [firstKey, , thirdKey] = await waitForKeys(api, 3);
  expect(thirdKey).not.toBe(firstKey);
});

test('a form leaves no attempt to look up when the create is refused', async () => {
  await renderSheet(new FakeApi().on('post', CREATE_PATH, createErrorResponse(403)));
  await typeText(FIRST_TEXT);

  await pressButton(SUBMIT_LABEL);

  await screen.findByText('Failed with 403');
  expect(getDraft(DRAFT_ID)?.attempt).toBeUndefined();
});
