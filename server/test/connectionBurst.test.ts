import { once } from 'node:events';
import { get } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../src/startServer.ts';
import { setUpTestServer } from './testServer.ts';

const CONNECTION_COUNT = 50;

const server = setUpTestServer();

test('the server accepts every waiting connection before it starts a request', async () => {
  const events = [];
  const { port, stop } = await startServer(server.context, [
    async (_, next) => {
      events.push('received');
      await next();
      events.push('answered');
    },
  ]);
  onTestFinished(stop);

  await Promise.all(
    Array.from({ length: CONNECTION_COUNT }, async () => {
      const request = get(`http://127.0.0.1:${port}/healthz`, { agent: false });
      const [response] = await once(request, 'response');
      response.resume();
    }),
  );

  expect(events.indexOf('answered')).toBe(CONNECTION_COUNT);
});
