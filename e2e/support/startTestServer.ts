import { startDevServer, type DevServer } from '../../server/dev/startDevServer';
import { cloneDatabase, dropDatabase } from '../../server/test/databases';
import { FakeMailer, TestClock } from '../../server/test/fakes';

export interface TestServer extends DevServer {
  clock: TestClock;
  mailer: FakeMailer;
}

/** Starts the server on a clone of the template database, which `stop` drops. */
export async function startTestServer(templateDatabaseUrl: string): Promise<TestServer> {
  const databaseUrl = await cloneDatabase(templateDatabaseUrl);
  const clock = new TestClock();
  const mailer = new FakeMailer();
  const server = await startDevServer({ databaseUrl, clock, mailer });

  return {
    ...server,
    clock,
    mailer,
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
