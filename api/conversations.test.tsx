import { act, renderHook, waitFor } from '@testing-library/react-native';

import { applyMessage } from '@/realtime/conversationCache';
import { FakeApi } from '@/test/FakeApi';
import { CONVERSATION_ID, createMessage, createMessagePage } from '@/test/fixtures/messages';
import { createMe } from '@/test/fixtures/users';
import { setUpSession } from '@/test/session';

import { CacheProvider } from './cache/CacheProvider';
import { MESSAGE_PAGE_SIZE, useMessages } from './conversations';
import type { Schemas } from './types';

const MESSAGES_PATH = '/conversations/{id}/messages';
const INITIAL_MESSAGE_COUNT = 3 * MESSAGE_PAGE_SIZE;

let storedMessages: Schemas['Message'][];
let api: FakeApi;

function storeMessages(messageCount: number) {
  for (let index = 0; index < messageCount; index += 1) {
    storedMessages.push(createMessage(storedMessages.length + 1));
  }
}

beforeEach(async () => {
  storedMessages = [];
  storeMessages(INITIAL_MESSAGE_COUNT);
  api = new FakeApi().on('get', MESSAGES_PATH, ({ query }) =>
    createMessagePage(storedMessages, query),
  );
  await setUpSession({ api });
});

async function openThread() {
  const thread = await renderHook(() => useMessages(CONVERSATION_ID), { wrapper: CacheProvider });
  await waitFor(() => expect(thread.result.current.hasMore).toBe(true));
  return thread;
}

async function loadWholeThread() {
  const thread = await openThread();
  await act(() => thread.result.current.loadMore());
  await act(() => thread.result.current.loadMore());
  return thread;
}

function receiveLatestMessage() {
  return act(async () => applyMessage(storedMessages.at(-1)!, createMe().id));
}

const getQueries = () => api.getRequests('get', MESSAGES_PATH).map(({ query }) => query);

test('useMessages requests only the newest page when a long thread is reopened', async () => {
  const { unmount } = await loadWholeThread();
  await unmount();
  const requestCount = getQueries().length;

  const { result } = await openThread();

  expect(result.current.data?.items).toHaveLength(MESSAGE_PAGE_SIZE);
  await waitFor(() => expect(getQueries()).toHaveLength(requestCount + 1));
});

test('useMessages requests only the missed messages when an event skips a sequence', async () => {
  const { result } = await loadWholeThread();
  const requestCount = getQueries().length;
  storeMessages(3);

  await receiveLatestMessage();

  await waitFor(() => expect(result.current.data?.items).toEqual([...storedMessages].reverse()));
  expect(getQueries().slice(requestCount)).toMatchObject([
    { afterSequence: String(INITIAL_MESSAGE_COUNT) },
  ]);
});

test('useMessages leaves no gap when an event skips more than a page', async () => {
  const { result } = await openThread();
  storeMessages(2 * MESSAGE_PAGE_SIZE);

  await receiveLatestMessage();

  const newestPage = storedMessages.slice(-MESSAGE_PAGE_SIZE).reverse();
  await waitFor(() => expect(result.current.data?.items).toEqual(newestPage));
});

test('useMessages keeps the loaded messages when a refetch finds more than a page of new ones', async () => {
  const { result } = await loadWholeThread();
  storeMessages(2 * MESSAGE_PAGE_SIZE);

  await act(() => result.current.refresh());

  await waitFor(() => expect(result.current.data?.items).toEqual([...storedMessages].reverse()));
});
