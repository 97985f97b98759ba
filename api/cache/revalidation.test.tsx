import { useNavigation } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { createTask } from '@/test/fixtures/tasks';
import { renderScreen } from '@/test/renderScreen';
import { setOnline } from '@/test/session';
import { Text } from '@/ui/Text';

import { invalidateResources } from '../resources';
import { useFeed } from '../tasks';
import { RECONNECT_JITTER_MS, THROTTLE_MS } from './revalidation';

const task = createTask();
const RETRY_AFTER_MS = 60_000;
/** SWR's delay when `Math.random` returns 0.5. */
const FIRST_RETRY_DELAY_MS = 10_000;

let api;
let navigation;

function FeedScreen({ onRender = (value) => (navigation = value) }) {
  onRender(useNavigation());
  return <Text>{useFeed().data?.items[0].title}</Text>;
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const countRefetches = () => api.getRequests('get', '/feed').length - 1;
const coverScreen = () => act(async () => navigation.navigate('Settings'));

async function returnToScreen() {
  await act(async () => navigation.pop());
  await advanceTime(0);
}

async function reconnect() {
  await setOnline(false);
  await setOnline(true);
}

async function shedLoad() {
  const headers = { 'Retry-After': String(RETRY_AFTER_MS / 1_000) };
  api.on('get', '/feed', createErrorResponse(503, {}, headers));
  await act(() => invalidateResources(['task']));
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  api = new FakeApi().on('get', '/feed', { items: [task], nextCursor: null });
  await renderScreen(FeedScreen, { api });
  await screen.findByText(task.title);
});

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  ['refetches after the throttle interval', THROTTLE_MS + 1, 1],
  ['does not refetch within the throttle interval', 0, 0],
])('a screen that regains focus %s', async (_result, absenceMs, expectedCount) => {
  await coverScreen();
  await advanceTime(absenceMs);

  await returnToScreen();

  expect(countRefetches()).toBe(expectedCount);
});

test('a return to the foreground refetches a visible screen', async () => {
  await advanceTime(THROTTLE_MS + 1);

  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));
  await advanceTime(0);

  expect(countRefetches()).toBe(1);
});

test('a reconnect refetches a visible screen whose query a covered screen read first', async () => {
  jest.mocked(Math.random).mockRestore();
  await act(async () => navigation.push('ScreenUnderTest'));
  await advanceTime(THROTTLE_MS);
  const previousCount = countRefetches();

  await reconnect();
  await advanceTime(THROTTLE_MS + RECONNECT_JITTER_MS);

  expect(countRefetches()).toBe(previousCount + 1);
});

test('a reconnect refetches a visible screen only after the jitter', async () => {
  await reconnect();
  await advanceTime(RECONNECT_JITTER_MS / 4);
  expect(countRefetches()).toBe(0);

  await advanceTime(RECONNECT_JITTER_MS);

  expect(countRefetches()).toBe(1);
});

test('a reconnect refetches a covered screen only when it regains focus', async () => {
  await coverScreen();
  await reconnect();
  await advanceTime(RECONNECT_JITTER_MS);
  expect(countRefetches()).toBe(0);

  await returnToScreen();

  expect(countRefetches()).toBe(1);
});

test('a read keeps its content after a 503', async () => {
  await shedLoad();

  expect(screen.getByText(task.title)).toBeOnTheScreen();
});

test('a read sends no request during Retry-After, although its resource changes', async () => {
  await shedLoad();

  await act(() => invalidateResources(['task']));
  await advanceTime(RETRY_AFTER_MS - 1);

  expect(countRefetches()).toBe(1);
});

test('a read is retried after Retry-After', async () => {
  await shedLoad();
  api.on('get', '/feed', { items: [{ ...task, title: 'New title' }], nextCursor: null });

  await advanceTime(2 * RETRY_AFTER_MS);

  expect(screen.getByText('New title')).toBeOnTheScreen();
});

test('several failures of a read are followed by one retry', async () => {
  api.on('get', '/feed', createErrorResponse(500));
  for (let count = 0; count < 3; count += 1) await act(() => invalidateResources(['task']));

  await advanceTime(FIRST_RETRY_DELAY_MS + 1);

  expect(countRefetches()).toBe(3 + 1);
});

test('a read is retried after a 503 that arrived while its screen was covered', async () => {
  await coverScreen();
  await shedLoad();
  await advanceTime(THROTTLE_MS + 1);
  await returnToScreen();
  api.on('get', '/feed', { items: [{ ...task, title: 'New title' }], nextCursor: null });

  await advanceTime(2 * RETRY_AFTER_MS);

  expect(screen.getByText('New title')).toBeOnTheScreen();
});

test('the content that a 404 removed stays removed when the next request fails', async () => {
  api.on('get', '/feed', createErrorResponse(404));
  await act(() => invalidateResources(['task']));

  api.on('get', '/feed', createErrorResponse(500));
  await act(() => invalidateResources(['task']));

  expect(screen.queryByText(task.title)).toBeNull();
});
