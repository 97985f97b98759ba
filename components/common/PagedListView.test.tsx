import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import type { ListItem } from '@/api/types';
import { invalidate } from '@/api/cache/revalidation';
import { updateListItems } from '@/api/cache/updates';
import { usePagedList } from '@/api/usePagedList';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { renderScreen } from '@/test/renderScreen';
import { Button } from '@/ui/Button';
import { RowsSkeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import { PagedListView } from './PagedListView';

function createTag(label: string): ListItem<'/tags'> {
  return { label, aliases: [], userCount: 0, isExactMatch: false };
}

/** Serves one label per page, so that the list's end is visible and the next page loads. */
function getPage(labels: string[], cursor = '0') {
  const index = Number(cursor);
  return {
    items: labels.slice(index, index + 1).map(createTag),
    nextCursor: index + 1 < labels.length ? String(index + 1) : null,
  };
}

function createTagApi(labels: string[], api = new FakeApi()) {
  return api.on('get', '/tags', ({ query }) => getPage(labels, query.cursor));
}

function ExampleList() {
  const [q, setQ] = useState<string>();
  const list = usePagedList('/tags', { query: { kind: 'field', q } }, { keepPreviousData: true });
  return (
    <PagedListView
      list={list}
      header={<Button label="Search" onPress={() => setQ('bot')} />}
      keyExtractor={({ label }) => label}
      renderItem={({ item }) => <Text>{item.label}</Text>}
      skeleton={<RowsSkeleton count={1} />}
      empty={<Text>Nothing here</Text>}
    />
  );
}

test('PagedListView shows the empty state when the list has no items', async () => {
  await renderScreen(ExampleList, { api: createTagApi([]) });

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

test('PagedListView appends pages while the end of the list is visible', async () => {
  await renderScreen(ExampleList, { api: createTagApi(['Botany', 'Geology', 'History']) });

  expect(await screen.findByText('History')).toBeOnTheScreen();
  expect(screen.getByText('Botany')).toBeOnTheScreen();
});

test('PagedListView keeps its rows and offers Retry when a later page fails', async () => {
  const labels = ['Botany', 'Geology'];
  const api = new FakeApi().on('get', '/tags', ({ query }) =>
    query.cursor ? createErrorResponse(500) : getPage(labels),
  );
  await renderScreen(ExampleList, { api });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  createTagApi(labels, api);

  await fireEvent.press(retryButton);

  expect(await screen.findByText('Geology')).toBeOnTheScreen();
  expect(screen.getByText('Botany')).toBeOnTheScreen();
});

test('invalidate refetches every loaded page of a list', async () => {
  const api = createTagApi(['Botany', 'Geology']);
  await renderScreen(ExampleList, { api });
  await screen.findByText('Geology');
  createTagApi(['Botany', 'Zoology'], api);

  await act(() => invalidate('/tags'));

  expect(screen.getByText('Zoology')).toBeOnTheScreen();
});

test('invalidate refetches a later page whose earlier request was still pending', async () => {
  const api = createTagApi(['Botany', 'Geology']);
  await renderScreen(ExampleList, { api });
  await screen.findByText('Geology');
  const [outdatedPage, firstPage] = [Promise.withResolvers(), Promise.withResolvers()];
  const labels = ['Botany', 'Zoology'];
  api.on('get', '/tags', ({ query }) => (query.cursor ? outdatedPage.promise : getPage(labels)));
  await act(async () => void invalidate('/tags'));
  await waitFor(() => expect(api.getRequests('get', '/tags')).toHaveLength(4));
  api.on('get', '/tags', ({ query }) => (query.cursor ? getPage(labels, '1') : firstPage.promise));

  await act(async () => void invalidate('/tags'));
  await act(async () => outdatedPage.resolve(getPage(['Botany', 'Geology'], '1')));
  await act(async () => firstPage.resolve(getPage(labels)));

  expect(await screen.findByText('Zoology')).toBeOnTheScreen();
});

test('updateListItems removes an item from a later page without a request', async () => {
  const api = createTagApi(['Botany', 'Geology']);
  await renderScreen(ExampleList, { api });
  await screen.findByText('Geology');

  await act(async () => updateListItems('/tags', 'all', (items) => items.slice(0, 1)));

  expect(screen.queryByText('Geology')).not.toBeOnTheScreen();
  expect(api.getRequests('get', '/tags')).toHaveLength(2);
});

test('PagedListView stops dimming when new parameters return the same items', async () => {
  const api = createTagApi(['Botany']);
  await renderScreen(ExampleList, { api });
  await screen.findByText('Botany');
  const reply = Promise.withResolvers<ReturnType<typeof getPage>>();
  api.on('get', '/tags', () => reply.promise);
  await fireEvent.press(screen.getByRole('button', { name: 'Search' }));
  await screen.findByTestId('previous-results');

  await act(async () => reply.resolve(getPage(['Botany'])));

  await waitFor(() => expect(screen.queryByTestId('previous-results')).toBeNull());
});
