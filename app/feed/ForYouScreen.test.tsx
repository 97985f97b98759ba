import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api';
import { getQueryData } from '@/api/cache/updates';
import { updateCachedTask } from '@/api/tasks';
import * as tagLineModule from '@/components/tasks/TaskTagLine';
import { acceptSimilarIdeaExplanation } from '@/stores/similarIdea';
import { createErrorResponse, createPendingReply, FakeApi } from '@/test/FakeApi';
import { createTask } from '@/test/fixtures/tasks';
import { createMe } from '@/test/fixtures/users';
import { renderScreen } from '@/test/renderScreen';
import { setOnline } from '@/test/session';

import { ForYouScreen } from './ForYouScreen';

const PROMPT = 'Add methods or instruments to improve matches';
const MATCH = { ...createTask({ id: 'match', title: 'Matching task' }), score: 4 };
const OTHER = {
  ...createTask({ id: 'other', title: 'Other task', fields: ['History'], sharedTags: [] }),
  score: 1,
};
const EXPERT = createMe({ methods: ['X-ray diffraction'] });

function createFeedApi(items: Schemas['FeedTask'][]): FakeApi {
  return new FakeApi().on('get', '/feed', { items, nextCursor: null });
}

/** Renders two cards and returns a getter for the first tag of each card that renders afterwards. */
async function trackCardRenders(api: FakeApi): Promise<() => Set<string | undefined>> {
  const spy = jest.spyOn(tagLineModule, 'TaskTagLine');
  await renderScreen(ForYouScreen, { api, beforeRender: acceptSimilarIdeaExplanation });
  await screen.findByText('Other task');
  spy.mockClear();
  return () => new Set(spy.mock.calls.map(([props]) => props.task.fields[0]));
}

afterEach(() => jest.restoreAllMocks());

test('ForYouScreen lists matches and other tasks under their own labels', async () => {
  await renderScreen(ForYouScreen, { api: createFeedApi([MATCH, OTHER]), me: EXPERT });

  const texts = await screen.findAllByText(/^Matches your|^Other open|task$/);

  expect(texts.map((text) => text.children[0])).toEqual([
    'Matches your expertise',
    'Matching task',
    'Other open tasks',
    'Other task',
  ]);
  expect(screen.queryByText(PROMPT)).toBeNull();
});

test.each([
  ['the user has no methods or instruments', createMe(), [MATCH]],
  ['no task overlaps', EXPERT, [OTHER]],
  ['there are no tasks', EXPERT, []],
])('ForYouScreen shows a prompt that opens Edit profile when %s', async (_, me, items) => {
  const { getCurrentRoute } = await renderScreen(ForYouScreen, { api: createFeedApi(items), me });
  await screen.findByText(PROMPT);

  await fireEvent.press(screen.getByRole('button', { name: 'Edit profile' }));

  expect(getCurrentRoute()?.name).toBe('EditProfile');
});

test('ForYouScreen marks a task that the user applied to', async () => {
  await renderScreen(ForYouScreen, { api: createFeedApi([{ ...MATCH, hasApplied: true }]) });

  expect(await screen.findByText('Applied')).toBeOnTheScreen();
});

test('ForYouScreen keeps its tasks under a banner when offline', async () => {
  await renderScreen(ForYouScreen, { api: createFeedApi([MATCH]) });
  await screen.findByText('Matching task');

  await act(() => setOnline(false));

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('Matching task')).toBeOnTheScreen();
});

test('ForYouScreen caches a task’s detail when its card is pressed', async () => {
  const { getCurrentRoute } = await renderScreen(ForYouScreen, { api: createFeedApi([MATCH]) });

  await fireEvent.press(await screen.findByRole('button', { name: /^Matching task/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Task', params: { taskId: 'match' } });
  expect(getQueryData('/tasks/{id}', { path: { id: 'match' } })).toMatchObject(MATCH);
});

test('ForYouScreen renders only the affected card when a task is saved', async () => {
  const getRenderedCards = await trackCardRenders(createFeedApi([MATCH, OTHER]));

  await act(() => void updateCachedTask('other', { isSaved: true }));

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(getRenderedCards()).toEqual(new Set(['History']));
});

test('ForYouScreen renders only the affected card when a lightbulb is tapped and the feed is refetched', async () => {
  const api = createFeedApi([MATCH, { ...OTHER, similarCount: 5 }]).on(
    'post',
    '/tasks/{id}/similar',
    {
      active: true,
      similarCount: 7,
      conversationId: null,
    },
  );
  const getRenderedCards = await trackCardRenders(api);
  api.on('get', '/feed', { items: [MATCH, { ...OTHER, similarCount: 8 }], nextCursor: null });

  await fireEvent.press(screen.getByText('5'));

  expect(await screen.findByText('8')).toBeOnTheScreen();
  expect(getRenderedCards()).toEqual(new Set(['History']));
});

test.each([
  ['has tasks', createFeedApi([MATCH]), 'Matching task'],
  ['is empty', createFeedApi([]), PROMPT],
  ['is loading', new FakeApi().on('get', '/feed', createPendingReply), 'Open tasks'],
  ['failed', new FakeApi().on('get', '/feed', createErrorResponse(500)), 'Retry'],
])('ForYouScreen opens Saved tasks when the feed %s', async (_, api, expectedText) => {
  const { getCurrentRoute } = await renderScreen(ForYouScreen, { api, me: EXPERT });
  await screen.findByText(expectedText);

  await fireEvent.press(screen.getByRole('button', { name: 'Saved tasks' }));

  expect(getCurrentRoute()?.name).toBe('SavedTasks');
});
