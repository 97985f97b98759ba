import AsyncStorage from '@react-native-async-storage/async-storage';

import { createUserStore, eraseUserStores, hasUnsentUserWork, loadUserStores } from './userStores';

const useOutboxStore = createUserStore({
  name: 'outbox',
  initialState: { bodies: [] as string[] },
  migrations: [(state: { body: string }) => ({ bodies: [state.body] })],
  hasUnsentWork: ({ bodies }) => bodies.length > 0,
});

beforeEach(loadUserStores);
afterEach(eraseUserStores);

test('loadUserStores migrates the state of an earlier version', async () => {
  await AsyncStorage.setItem(
    'user:outbox',
    JSON.stringify({ version: 0, state: { body: 'Hello' } }),
  );

  await loadUserStores();

  expect(useOutboxStore.getState()).toEqual({ bodies: ['Hello'] });
});

test.each([
  [true, ['Hello']],
  [false, []],
])('hasUnsentUserWork returns %s when the outbox holds %j', (expected, bodies) => {
  useOutboxStore.setState({ bodies });

  expect(hasUnsentUserWork()).toBe(expected);
});

test('eraseUserStores keeps a later write off the device', async () => {
  await eraseUserStores();

  useOutboxStore.setState({ bodies: ['Late'] });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
