import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createErrorResponse, createPendingReply, FakeApi } from '@/test/FakeApi';
import { createResearcher } from '@/test/fixtures/search';
import { createTask } from '@/test/fixtures/tasks';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { TAB_ROLE } from '@/ui/accessibility/tabRole';

import { SearchScreen } from './SearchScreen';

const task = createTask();
const EMPTY_PAGE = { items: [], nextCursor: null, isCorrected: false };

async function renderSearch() {
  const api = new FakeApi().on('get', '/search', ({ query }) => ({
    ...EMPTY_PAGE,
    items: [query.scope === 'tasks' ? task : createResearcher()],
  }));
  const rendered = await renderScreen(SearchScreen, { api });
  await screen.findByText(task.title);
  const listQueries = () => api.getRequests('get', '/search').map(({ query }) => query);
  return { ...rendered, api, listQueries };
}

function typeText(text: string) {
  return fireEvent.changeText(screen.getByLabelText('Search tasks'), text);
}

async function filterByCoauthor() {
  await pressButton('Filters');
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Co-author' }));
  await pressButton('Show results');
}

test('SearchScreen searches for one of the user’s tags from the start page', async () => {
  const { listQueries } = await renderSearch();

  await pressButton('Search for Materials chemistry');

  await waitFor(() => expect(listQueries().at(-1)?.q).toBe('Materials chemistry'));
});

test('SearchScreen sends one request for text that is typed without a pause', async () => {
  jest.useFakeTimers();
  const { listQueries } = await renderSearch();

  await typeText('x');
  await typeText('xr');
  await typeText('xrd');

  await waitFor(() => expect(listQueries().map(({ q }) => q)).toEqual(['', 'xrd']));
  jest.useRealTimers();
});

test('SearchScreen lists a submitted text under Recent until it is cleared', async () => {
  await renderSearch();
  await typeText('zeolite');
  await fireEvent(screen.getByLabelText('Search tasks'), 'submitEditing');
  await typeText('');
  await screen.findByRole('button', { name: 'Search for zeolite' });

  await pressButton('Clear recent searches');

  expect(screen.queryByRole('button', { name: 'Search for zeolite' })).toBeNull();
});

test('SearchScreen opens the profile of a researcher', async () => {
  const { getCurrentRoute } = await renderSearch();
  await fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Researchers' }));

  await pressButton(/^Lena Brandt/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Profile', params: { userId: 'user-lena' } });
});

test('SearchScreen applies a task filter to tasks only', async () => {
  const { listQueries } = await renderSearch();
  await filterByCoauthor();

  await fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Researchers' }));

  await waitFor(() =>
    expect(listQueries().slice(1)).toEqual([
      { scope: 'tasks', q: '', type: 'coauthor' },
      { scope: 'researchers', q: '' },
    ]),
  );
});

test('SearchScreen offers to clear the filters when they leave no result', async () => {
  const { api } = await renderSearch();
  api.on('get', '/search', EMPTY_PAGE);
  await filterByCoauthor();
  await screen.findByText('No tasks found');

  await pressButton('Clear filters');

  expect(screen.queryByRole('button', { name: 'Remove Co-author' })).toBeNull();
});

test('SearchScreen divides the partial matches from the full ones', async () => {
  const { api } = await renderSearch();
  const items = ['Fossil bones', 'Fossil leaves', 'Bird bones'].map((title, index) => ({
    ...createTask({ id: `task-${index}`, title }),
    isPartialMatch: index > 0,
  }));
  api.on('get', '/search', { ...EMPTY_PAGE, items });

  await typeText('fossil bones');

  await screen.findByText('Bird bones');
  expect(screen.getAllByText(/^Fossil|^Bird|^With some/).map((text) => text.children)).toEqual([
    ['Fossil bones'],
    ['With some of your words'],
    ['Fossil leaves'],
    ['Bird bones'],
  ]);
});

test('SearchScreen says so when the results match a close spelling', async () => {
  const { api } = await renderSearch();
  api.on('get', '/search', { ...EMPTY_PAGE, items: [task], isCorrected: true });

  await typeText('oxyde');

  expect(await screen.findByText(/Nothing matches “oxyde” exactly/)).toBeOnTheScreen();
});

test('SearchScreen replaces the previous results with Retry when a search fails', async () => {
  const { api } = await renderSearch();
  api.on('get', '/search', createErrorResponse(422));

  await typeText('zeolite');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText(task.title)).toBeNull();
});

test('SearchScreen dims the previous results under a spinner while a search hangs', async () => {
  const { api } = await renderSearch();
  expect(screen.queryByLabelText('Loading')).toBeNull();
  api.on('get', '/search', createPendingReply);

  await typeText('zeolite');

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(within(screen.getByTestId('previous-results')).getByText(task.title)).toBeOnTheScreen();
});
