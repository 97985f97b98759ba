import type { RouteConfig } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { beforeAll, inject } from 'vitest';
import { createDevContext } from '../../dev/startDevServer.ts';
import type { Context } from '../../src/context.ts';
import { createDatabase } from '../../src/db/database.ts';
import { startServer } from '../../src/startServer.ts';
import { cloneDatabase, dropDatabase } from '../databases.ts';
import { FakeMailer } from '../fakes.ts';
import { createDataset, type Dataset } from './dataset.ts';
import type { OperationId } from './expectedStatuses.ts';
import { REQUEST_BUILDERS, type OperationRequest } from './requests.ts';

export interface DatasetServer {
  readonly url: string;
  readonly context: Context;
  readonly dataset: Dataset;
  /** Undoes every change to the dataset and returns a valid request for `operation`. */
  resetAndBuildRequest(operation: RouteConfig): Promise<OperationRequest>;
}

/**
 * The server runs on one connection inside one transaction. A rollback to a savepoint then gives
 * every request the same data, which is much faster than creating it again.
 */
export function setUpDatasetServer(): DatasetServer {
  const mailer = new FakeMailer();
  let context: Context;
  let url: string;
  let dataset: Dataset;

  beforeAll(async () => {
    const databaseUrl = await cloneDatabase(inject('templateDatabaseUrl'));
    const { context: poolContext, pool } = createDevContext({ databaseUrl, mailer });
    const connection = await pool.connect();
    context = { ...poolContext, db: createDatabase(connection) };
    const server = await startServer(context);
    url = `http://127.0.0.1:${server.port}`;
    await context.db.execute(sql`begin`);
    dataset = await createDataset(context, url);
    await context.db.execute(sql`savepoint dataset`);

    return async () => {
      await server.stop();
      connection.release(true);
      await pool.end();
      await dropDatabase(databaseUrl);
    };
  });

  return {
    get url() {
      return url;
    },
    get context() {
      return context;
    },
    get dataset() {
      return dataset;
    },
    async resetAndBuildRequest({ operationId }) {
      await context.db.execute(sql`rollback to savepoint dataset`);
      const buildRequest = REQUEST_BUILDERS[operationId as OperationId];
      return (await buildRequest?.({ ...dataset, context, mailer })) ?? {};
    },
  };
}
