import { act, screen } from '@testing-library/react-native';

import { getDraft, saveDraft } from '@/stores/drafts';
import { FakeApi } from '@/test/FakeApi';
import { createOwnedTask } from '@/test/fixtures/tasks';
import { createUserSummary } from '@/test/fixtures/users';
import { renderScreen } from '@/test/renderScreen';

import { TaskQuestions } from './TaskQuestions';

const task = createOwnedTask();

function createQuestion(body, answer) {
  return {
    id: body,
    taskId: task.id,
    asker: createUserSummary(),
    body,
    answer,
    createdAt: '2026-12-02T09:00:00.000Z',
    answeredAt: answer && '2026-12-03T09:00:00.000Z',
    hiddenReason: null,
    allowedActions: [],
  };
}

const answeredQuestions = ['First?', 'Second?', 'Third?'].map((body) =>
  createQuestion(body, 'Yes.'),
);
const unansweredQuestion = createQuestion('Still open?', null);

function renderQuestions(getPage) {
  const api = new FakeApi().on('get', '/tasks/{id}/questions', getPage);
  return renderScreen(() => <TaskQuestions task={task} />, { api });
}

test('TaskQuestions shows an unanswered question that is older than the answered ones', async () => {
  await renderQuestions({
    items: [...answeredQuestions, unansweredQuestion],
    nextCursor: null,
    canAsk: false,
  });

  expect(await screen.findByText('Still open?')).toBeOnTheScreen();
  expect(screen.queryByText('Third?')).toBeNull();
});

test('TaskQuestions shows an unanswered question that is beyond the first page', async () => {
  await renderQuestions(({ query }) =>
    query.status === 'unanswered'
      ? { items: [unansweredQuestion], nextCursor: null, canAsk: false }
      : { items: answeredQuestions, nextCursor: 'next', canAsk: false },
  );

  expect(await screen.findByText('Still open?')).toBeOnTheScreen();
});

test('TaskQuestions deletes the draft of an answer once the question has that answer', async () => {
  await renderQuestions({ items: answeredQuestions, nextCursor: null, canAsk: false });
  await screen.findByText('First?');

  await act(async () => saveDraft(`answer:${task.id}:First?`, { values: { text: 'Yes.' } }));

  expect(getDraft(`answer:${task.id}:First?`)).toBeUndefined();
});

test('TaskQuestions shows the draft of an answer when the question has another answer', async () => {
  await renderQuestions({ items: answeredQuestions, nextCursor: null, canAsk: false });
  await screen.findByText('First?');

  await act(async () =>
    saveDraft(`answer:${task.id}:First?`, { values: { text: 'Only in May.' } }),
  );

  expect(screen.getByText('Only in May.')).toBeOnTheScreen();
});

test('TaskQuestions shows the draft of an answer to a deleted question', async () => {
  await renderQuestions({ items: [], nextCursor: null, canAsk: false });

  await act(async () => saveDraft(`answer:${task.id}:deleted`, { values: { text: 'In May.' } }));

  expect(await screen.findByText('In May.')).toBeOnTheScreen();
});

test.each([
  [[], 1],
  [['answer'], 0],
])(
  'TaskQuestions with the allowed actions %j shows an answer draft %i times',
  async (allowedActions, expectedCount) => {
    await renderQuestions({
      items: [{ ...unansweredQuestion, allowedActions }],
      nextCursor: null,
      canAsk: false,
    });
    await screen.findByText('Still open?');

    await act(async () =>
      saveDraft(`answer:${task.id}:Still open?`, { values: { text: 'In May.' } }),
    );

    expect(screen.queryAllByText('In May.')).toHaveLength(expectedCount);
  },
);
