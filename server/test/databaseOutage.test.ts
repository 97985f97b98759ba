import { expect, onTestFinished, test } from 'vitest';
import { startDevServer } from '../dev/startDevServer.ts';
import { createLogger } from '../src/logger.ts';
import { createApiClient } from './apiClient.ts';
import { createUser } from './factories.ts';
import { TcpProxy } from './TcpProxy.ts';
import { setUpTestServer } from './testServer.ts';

const server = setUpTestServer();

/** Starts a second server, whose database connections pass through a proxy. */
async function startServerBehindProxy() {
  const url = new URL(server.context.config.DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  let isReachable = true;
  const proxy = new TcpProxy(() => (isReachable ? target : undefined));
  url.host = `127.0.0.1:${await proxy.start()}`;
  const proxiedServer = await startDevServer({
    databaseUrl: url.href,
    clock: server.clock,
    logger: createLogger('silent'),
  });
  onTestFinished(() => proxiedServer.stop().finally(() => proxy.stop()));
  const user = await createUser(server.context);
  return {
    api: createApiClient(proxiedServer.url, user.token),
    disconnectDatabase() {
      isReachable = false;
      proxy.destroyConnections();
    },
    reconnectDatabase() {
      isReachable = true;
    },
  };
}

test.each(['/me', '/readyz'])('GET %s returns 503 when the database is lost', async (path) => {
  const { api, disconnectDatabase } = await startServerBehindProxy();
  await api.get(path);

  disconnectDatabase();

  expect(await api.get(path)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
});

test('GET /healthz returns 200 when the database is lost', async () => {
  const { api, disconnectDatabase } = await startServerBehindProxy();

  disconnectDatabase();

  expect((await api.get('/healthz')).status).toBe(200);
});

test('GET /me returns 200 once the database is back', async () => {
  const { api, disconnectDatabase, reconnectDatabase } = await startServerBehindProxy();
  disconnectDatabase();
  await api.get('/me');

  reconnectDatabase();

  expect((await api.get('/me')).status).toBe(200);
});
