import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/services';
import { FakeApi } from '@/test/FakeApi';
import { setOnline, setUpSession } from '@/test/session';

import { client } from './client';
import { useWrite } from './useWrite';

async function setUpWrite(server: FakeApi) {
  const services = await setUpSession({ api: server });
  const { result } = await renderHook(
    () =>
      useWrite(
        (email: string, headers) => client.POST('/auth/code', { body: { email }, headers }),
        { action: 'save', changes: [] },
      ),
    { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> },
  );
  return (...emails: string[]) =>
    act(() => Promise.all(emails.map((email) => result.current.run(email))));
}

function countIdempotencyKeys(server: FakeApi) {
  const requests = server.getRequests('post', '/auth/code');
  return {
    requestCount: requests.length,
    keyCount: new Set(requests.map(({ headers }) => headers.get('Idempotency-Key'))).size,
  };
}

test('useWrite sends one request for a double tap', async () => {
  const server = new FakeApi().on('post', '/auth/code', undefined);
  const runWrites = await setUpWrite(server);

  await runWrites('ada@example.org', 'ada@example.org');

  expect(server.getRequests('post', '/auth/code')).toHaveLength(1);
});

test('useWrite sends nothing while offline', async () => {
  const server = new FakeApi();
  const runWrites = await setUpWrite(server);
  await setOnline(false);

  await runWrites('ada@example.org');

  expect(server.getRequests('post', '/auth/code')).toHaveLength(0);
});

test('useWrite repeats the Idempotency-Key when a lost request is retried', async () => {
  const server = new FakeApi().on('post', '/auth/code', new Error('Connection reset'));
  const runWrites = await setUpWrite(server);

  await runWrites('ada@example.org');
  await runWrites('ada@example.org');

  expect(countIdempotencyKeys(server)).toEqual({ requestCount: 2, keyCount: 1 });
});

test('useWrite uses a new Idempotency-Key for a different request after a failure', async () => {
  const server = new FakeApi().on('post', '/auth/code', new Error('Connection reset'));
  const runWrites = await setUpWrite(server);

  await runWrites('ada@example.org');
  await runWrites('grace@example.org');

  expect(countIdempotencyKeys(server)).toEqual({ requestCount: 2, keyCount: 2 });
});

test('useWrite uses a new Idempotency-Key after a success', async () => {
  const server = new FakeApi().on('post', '/auth/code', undefined);
  const runWrites = await setUpWrite(server);

  await runWrites('ada@example.org');
  await runWrites('ada@example.org');

  expect(countIdempotencyKeys(server)).toEqual({ requestCount: 2, keyCount: 2 });
});
