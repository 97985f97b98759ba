import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { startDevServer, type DevServer } from '../dev/startDevServer.ts';
import type { Context } from '../src/context.ts';
import { createApiClient, type ApiClient } from './apiClient.ts';
import { clearDatabase, cloneDatabase, dropDatabase } from './databases.ts';
import { FakeMailer, TestClock } from './fakes.ts';

export interface TestServer {
  readonly url: string;
  readonly context: Context;
  readonly clock: TestClock;
  readonly mailer: FakeMailer;
  readonly anonymous: ApiClient;
  as(user: { token: string }): ApiClient;
}

/** Gives a test file a server on a database of its own, which is cleared before each test. */
export function setUpTestServer(environment?: Record<string, string>): TestServer {
  const clock = new TestClock();
  const mailer = new FakeMailer();
  let server: DevServer;

  beforeAll(async () => {
    const databaseUrl = await cloneDatabase(inject('templateDatabaseUrl'));
    server = await startDevServer({ databaseUrl, clock, mailer, environment });
  });

  beforeEach(async () => {
    clock.reset();
    mailer.reset();
    await clearDatabase(server.context);
  });

  afterAll(async () => {
    await server.stop();
    await dropDatabase(server.context.config.DATABASE_URL);
  });

  return {
    clock,
    mailer,
    get url() {
      return server.url;
    },
    get context() {
      return server.context;
    },
    get anonymous() {
      return createApiClient(server.url);
    },
    as: (user) => createApiClient(server.url, user.token),
  };
}
