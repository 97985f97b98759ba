import { createCacheKey, readCacheData, type CachedList } from './entries';
import { unloadCache } from './persistence';
import { commitCacheData, patchEntity } from './updates';

interface Task {
  id: string;
  similarCount: number;
  objective?: string;
}

const listKey = createCacheKey('list', '/feed', {});
const detailKey = createCacheKey('query', '/proposals/{id}', { path: { id: 'proposal-1' } });
const items: Task[] = [
  { id: 'task-1', similarCount: 0 },
  { id: 'task-2', similarCount: 5 },
];

function readItems() {
  return readCacheData<CachedList<Task>>(listKey)?.items;
}

beforeEach(() => commitCacheData(listKey, { items, nextCursor: null, pageCount: 1 }));
afterEach(unloadCache);

test('patchEntity updates the entity in lists and in nested objects', () => {
  commitCacheData(detailKey, { id: 'proposal-1', task: items[0] });

  patchEntity<Task>('task-1', { similarCount: 1 });

  expect(readItems()?.[0]?.similarCount).toBe(1);
  expect(readCacheData(detailKey)).toMatchObject({ task: { similarCount: 1 } });
});

test('patchEntity adds no property that the cached object lacks', () => {
  patchEntity<Task>('task-1', { similarCount: 1, objective: 'Measure' });

  expect(readItems()?.[0]).toEqual({ id: 'task-1', similarCount: 1 });
});

test('patchEntity keeps the identity of other items', () => {
  patchEntity<Task>('task-1', { similarCount: 1 });

  expect(readItems()?.[1]).toBe(items[1]);
});

test('patchEntity returns a function that restores the previous values', () => {
  const undo = patchEntity<Task>('task-1', { similarCount: 1 });

  undo();

  expect(readItems()).toEqual(items);
});

test('createCacheKey ignores the order of query parameters and undefined values', () => {
  expect(
    createCacheKey('list', '/search', { query: { scope: 'tasks', q: 'x ray', type: undefined } }),
  ).toBe(createCacheKey('list', '/search', { query: { q: 'x ray', scope: 'tasks' } }));
});
