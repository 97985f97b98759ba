import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createPendingReply, FakeApi } from '@/test/FakeApi';
import { createTask } from '@/test/fixtures/tasks';
import { renderReads } from '@/test/renderReads';
import { setOnline, setUpSession } from '@/test/session';

import { CacheProvider } from './cache/CacheProvider';
import { seedTask, setTaskSaved, useFeed, useSavedTasks, useTask } from './tasks';

const task = createTask({ similarCount: 3 });
const closedTask = { ...task, status: 'closed', allowedActions: [] };
const createPage = (...items) => ({ items, nextCursor: null });

function openCard() {
  seedTask(task);
  return renderHook(() => useTask(task.id), { wrapper: CacheProvider });
}

/** Opens the feed's card, whose detail the server answers with `reply`. */
async function openFromFeed(reply) {
  const api = new FakeApi().on('get', '/feed', createPage(task)).on('get', '/tasks/{id}', reply);
  const { result: feed } = await renderReads(api, useFeed);
  await waitFor(() => expect(feed.current.data).toBeDefined());
  return { api, feed, detail: await openCard() };
}

test('useTask shows the card until the detail has loaded', async () => {
  const { detail } = await openFromFeed(createPendingReply);

  expect(detail.result.current.data).toEqual(task);
});

test('useTask updates the lightbulb count of the card', async () => {
  const { feed } = await openFromFeed({ ...task, similarCount: 4 });

  await waitFor(() => expect(feed.current.data.items[0].similarCount).toBe(4));
});

test.each([
  ['is closed', closedTask],
  ['has a collaborator', { ...closedTask, status: 'in_progress' }],
  ['is gone', createErrorResponse(404)],
])('useTask removes the card from the feed when the task %s', async (_condition, reply) => {
  const { feed } = await openFromFeed(reply);

  await waitFor(() => expect(feed.current.data.items).toEqual([]));
});

test.each([
  ['closed', closedTask, closedTask],
  ['unavailable', createErrorResponse(404), undefined],
])(
  'useTask keeps a task %s when an older card is opened offline',
  async (_state, reply, expected) => {
    const { api, detail } = await openFromFeed(reply);
    await waitFor(() => expect(detail.result.current.data).toEqual(expected));
    await detail.unmount();
    api.on('get', '/tasks/{id}', createPendingReply);
    await setOnline(false);

    const { result } = await openCard();

    expect(result.current.data).toEqual(expected);
  },
);

async function openSavedTasksOffline(api) {
  api.on('get', '/me/saved-tasks', createPendingReply);
  await setOnline(false);
  return (
    await renderHook(useSavedTasks, { wrapper: CacheProvider })
  ).result.current.data.items.map(({ id }) => id);
}

test('setTaskSaved adds the task to a list of saved tasks that was opened before', async () => {
  const api = new FakeApi()
    .on('get', '/me/saved-tasks', createPage(createTask({ id: 'earlier' })))
    .on('put', '/me/saved-tasks/{id}', undefined);
  const { result, unmount } = await renderReads(api, useSavedTasks);
  await waitFor(() => expect(result.current.data).toBeDefined());
  await unmount();

  await act(() => setTaskSaved(task, true));

  expect(await openSavedTasksOffline(api)).toEqual([task.id, 'earlier']);
});

test('setTaskSaved caches the list of saved tasks when it was never opened', async () => {
  const api = new FakeApi()
    .on('get', '/me/saved-tasks', createPage(task, createTask({ id: 'earlier' })))
    .on('put', '/me/saved-tasks/{id}', undefined);
  await setUpSession({ api });

  await setTaskSaved(task, true);

  expect(await openSavedTasksOffline(api)).toEqual([task.id, 'earlier']);
});
