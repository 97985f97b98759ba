import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '@/test/FakeApi';
import { createTask } from '@/test/fixtures/tasks';
import { createMe, createUserSummary } from '@/test/fixtures/users';
import { renderScreen } from '@/test/renderScreen';

import { QuestionsScreen } from './QuestionsScreen';

const question = {
  id: 'question-1',
  taskId: 'task-xrd',
  asker: createUserSummary(),
  body: 'Are the samples air-sensitive?',
  answer: null,
  createdAt: '2026-12-02T09:00:00.000Z',
  answeredAt: null,
  hiddenReason: null,
  allowedActions: ['answer', 'delete', 'report'],
};

function renderQuestions(page, api = new FakeApi()) {
  api.on('get', '/tasks/{id}/questions', { nextCursor: null, ...page });
  return renderScreen(QuestionsScreen, { params: { taskId: question.taskId }, api });
}

test('QuestionsScreen tells an asker that the question becomes public once answered', async () => {
  await renderQuestions({ items: [], canAsk: true });

  await fireEvent.press(await screen.findByRole('button', { name: 'Ask a question' }));

  expect(screen.getByText(/everyone can read your question/)).toBeOnTheScreen();
});

test('QuestionsScreen promises the asker no answer when the task is closed', async () => {
  const api = new FakeApi().on('get', '/tasks/{id}', createTask({ status: 'closed' }));
  const asker = createUserSummary({ id: createMe().id });
  const ownQuestion = { ...question, asker, allowedActions: ['delete'] };
  await renderQuestions({ items: [ownQuestion], canAsk: false }, api);

  expect(await screen.findByText('Not answered while the task was open.')).toBeOnTheScreen();
});

test('QuestionsScreen sends the owner’s answer', async () => {
  const api = new FakeApi().on('post', '/questions/{id}/answer', { ...question, answer: 'No' });
  await renderQuestions({ items: [question], canAsk: false }, api);

  await fireEvent.press(await screen.findByRole('button', { name: 'Answer' }));
  await fireEvent.changeText(screen.getByLabelText('Your answer'), 'No');
  await fireEvent.press(screen.getByRole('button', { name: 'Publish answer' }));

  expect(await screen.findByText('Answer published')).toBeOnTheScreen();
  expect(api.getRequests('post', '/questions/{id}/answer')).toMatchObject([
    { body: { answer: 'No' } },
  ]);
});
