import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api';
import { usePagedList } from '@/api/usePagedList';
import { useQuery } from '@/api/useQuery';
import { acceptSimilarIdeaExplanation } from '@/stores/similarIdea';
import { createErrorResponse, createPendingReply, FakeApi } from '@/test/FakeApi';
import { createTask } from '@/test/fixtures/tasks';
import { renderComponent } from '@/test/renderScreen';
import { setOnline } from '@/test/session';

import { SimilarIdeaButton } from './SimilarIdeaButton';
import { SimilarIdeaStatus } from './SimilarIdeaStatus';

const SIMILAR_PATH = '/tasks/{id}/similar';

function SimilarIdeaControls() {
  const { data: task } = useQuery('/tasks/{id}', { path: { id: 'task-xrd' } });
  return (
    task && (
      <>
        <SimilarIdeaButton task={task} variant="footer" />
        <SimilarIdeaStatus task={task} />
      </>
    )
  );
}

function FeedCardButton() {
  const task = usePagedList('/feed', {}).data?.items[0];
  return task && <SimilarIdeaButton task={task} variant="card" />;
}

function createState(active: boolean): Schemas['SimilarIdeaState'] {
  return { active, similarCount: active ? 4 : 3, conversationId: null };
}

function createApi() {
  let state = createState(false);
  return new FakeApi()
    .on('get', '/tasks/{id}', () => {
      const { similarCount, ...similarIdea } = state;
      return createTask({ similarCount, similarIdea });
    })
    .on('post', SIMILAR_PATH, ({ body }) => (state = createState(body?.active ?? false)));
}

function renderAfterExplanation(api: FakeApi) {
  return renderComponent(<SimilarIdeaControls />, {
    api,
    beforeRender: acceptSimilarIdeaExplanation,
  });
}

async function pressLightbulb() {
  await fireEvent.press(await screen.findByRole('button', { name: /^Similar idea/ }));
}

test('SimilarIdeaButton sends the first tap only after the explanation is accepted', async () => {
  const api = createApi();
  await renderComponent(<SimilarIdeaControls />, { api });

  await pressLightbulb();
  const confirmButton = await screen.findByRole('button', { name: 'I’m in' });
  expect(api.getRequests('post', SIMILAR_PATH)).toHaveLength(0);
  await fireEvent.press(confirmButton);

  expect(await screen.findByText('Waiting for a match')).toBeOnTheScreen();
  await waitFor(() => expect(api.getRequests('post', SIMILAR_PATH)).toHaveLength(1));
});

test('SimilarIdeaButton shows fast taps at once and then sends only the last state', async () => {
  let resolveFirstReply = (_state: Schemas['SimilarIdeaState']) => {};
  const firstReply = new Promise<Schemas['SimilarIdeaState']>(
    (resolve) => (resolveFirstReply = resolve),
  );
  const api = createApi().on('post', SIMILAR_PATH, ({ body }) =>
    body?.active ? firstReply : createState(false),
  );
  await renderAfterExplanation(api);

  for (const expectedCount of [4, 3, 4, 3]) {
    await pressLightbulb();
    expect(screen.getByText(`Similar idea · ${expectedCount}`)).toBeOnTheScreen();
  }
  await act(() => resolveFirstReply(createState(true)));

  await waitFor(() =>
    expect(api.getRequests('post', SIMILAR_PATH).map(({ body }) => body)).toEqual([
      { active: true },
      { active: false },
    ]),
  );
  expect(screen.getByText('Similar idea · 3')).toBeOnTheScreen();
});

test('SimilarIdeaButton restores the count and shows the reason when the tap is refused', async () => {
  const refusal = createErrorResponse(409, { message: 'This task is no longer open' });
  const api = createApi().on('post', SIMILAR_PATH, refusal);
  await renderAfterExplanation(api);
  await screen.findByText('Similar idea · 3');
  api.on('get', '/tasks/{id}', createPendingReply);

  await pressLightbulb();

  expect(await screen.findByText('This task is no longer open')).toBeOnTheScreen();
  expect(screen.getByText('Similar idea · 3')).toBeOnTheScreen();
});

test('SimilarIdeaButton shows a tap on a feed card when only its response was lost', async () => {
  let task = createTask({ similarCount: 3 });
  const api = new FakeApi()
    .on('get', '/feed', () => ({ items: [{ ...task, score: 0 }], nextCursor: null }))
    .on('post', SIMILAR_PATH, () => {
      task = createTask({ similarCount: 5, similarIdea: { active: true, conversationId: null } });
      return new Error('Connection reset');
    });
  await renderComponent(<FeedCardButton />, { api, beforeRender: acceptSimilarIdeaExplanation });

  await pressLightbulb();

  expect(await screen.findByText('5')).toBeOnTheScreen();
});

test('SimilarIdeaButton sends nothing while offline', async () => {
  const api = createApi();
  await renderAfterExplanation(api);
  await screen.findByText('Similar idea · 3');
  await setOnline(false);

  await pressLightbulb();

  expect(
    await screen.findByText('You’re offline. Your lightbulb wasn’t changed.'),
  ).toBeOnTheScreen();
  expect(api.getRequests('post', SIMILAR_PATH)).toHaveLength(0);
});

test('SimilarIdeaButton shows only the count on a card that the viewer cannot tap', async () => {
  const task = createTask({ similarCount: 2, allowedActions: [] });
  await renderComponent(<SimilarIdeaButton task={task} variant="card" />);

  expect(screen.getByLabelText('2 researchers have a similar idea')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('SimilarIdeaButton keeps its accessible name when the footer is compact', async () => {
  const task = createTask({ similarCount: 4 });
  await renderComponent(<SimilarIdeaButton task={task} variant="compactFooter" />);

  expect(
    screen.getByRole('button', { name: 'Similar idea, who’s in? 4 researchers' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('4')).toBeOnTheScreen();
});

test('SimilarIdeaButton omits a count of zero when the footer is compact', async () => {
  const task = createTask({ similarCount: 0 });
  await renderComponent(<SimilarIdeaButton task={task} variant="compactFooter" />);

  expect(screen.getByRole('button', { name: /^Similar idea/ })).toBeOnTheScreen();
  expect(screen.queryByText('0')).toBeNull();
});

test('SimilarIdeaStatus opens the conversation of a match', async () => {
  const task = createTask({ similarIdea: { active: true, conversationId: 'conversation-1' } });
  const { getCurrentRoute } = await renderComponent(<SimilarIdeaStatus task={task} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Open chat' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Conversation',
    params: { conversationId: 'conversation-1' },
  });
});
