import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createApiClient } from './apiClient.ts';
import { createUser } from './factories.ts';
import { startProductionProcess, type ProductionProcess } from './productionProcess.ts';
import { scrapeMetrics } from './scrapeMetrics.ts';
import { startSmtpServer, type TestSmtpServer } from './smtpServer.ts';
import { connectSocket } from './socketClient.ts';
import { setUpTestServer } from './testServer.ts';

const POLL_OPTIONS = { timeout: 30_000 };

const server = setUpTestServer();
let smtpServer: TestSmtpServer;
let serverProcess: ProductionProcess;

beforeAll(async () => {
  smtpServer = await startSmtpServer();
  serverProcess = await startProductionProcess({
    DATABASE_URL: server.context.config.DATABASE_URL,
    SMTP_URL: smtpServer.url,
    METRICS_PORT: '0',
  });
});

afterAll(() => Promise.all([serverProcess.stop(), smtpServer.stop()]));

function pollMetrics() {
  return expect.poll(() => scrapeMetrics(serverProcess), POLL_OPTIONS);
}

test('GET /metrics counts requests by route pattern and status', async () => {
  const api = createApiClient(serverProcess.url, (await createUser(server.context)).token);

  await api.get(`/tasks/${randomUUID()}`);
  await api.get(`/tasks/${randomUUID()}`);

  expect(await scrapeMetrics(serverProcess)).toMatchObject({
    'etal_http_request_duration_seconds_count{method="GET",route="/tasks/:id",status="404"}': 2,
  });
});

test('GET /metrics has no series named after an unknown path', async () => {
  await createApiClient(serverProcess.url).get('/unknown-path');

  expect(Object.keys(await scrapeMetrics(serverProcess)).join()).not.toContain('unknown-path');
});

test('GET /metrics counts a socket only while it is open', async () => {
  const client = await connectSocket(serverProcess.url, await createUser(server.context));
  await pollMetrics().toMatchObject({ etal_open_sockets: 1 });

  client.socket.close();

  await pollMetrics().toMatchObject({ etal_open_sockets: 0 });
});

test('GET /metrics counts the job runs that follow start-up', async () => {
  await pollMetrics().toMatchObject({
    'etal_job_runs_total{name="purge-sessions",result="success"}': expect.any(Number),
  });
});

test('GET /metrics reports the process and the database pool', async () => {
  expect(await scrapeMetrics(serverProcess)).toMatchObject({
    process_resident_memory_bytes: expect.any(Number),
    'etal_database_pool_connections{state="busy"}': expect.any(Number),
    etal_database_pool_waiting_queries: expect.any(Number),
  });
});

test('GET /metrics returns 404 on the public port', async () => {
  expect((await createApiClient(serverProcess.url).get('/metrics')).status).toBe(404);
});
