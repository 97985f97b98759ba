import { migrateDatabase } from '../src/db/migrate.ts';
import { startJobRunner } from '../src/jobs/jobRunner.ts';
import {
  createDevDatabaseIfMissing,
  describeConnectionError,
  DEV_DATABASE_URL,
} from './devDatabase.ts';
import { createDevContext, startDevServer } from './startDevServer.ts';

await createDevDatabaseIfMissing().catch((error: Error) => {
  console.error(describeConnectionError(error));
  process.exit(1);
});

const { pool } = createDevContext({ databaseUrl: DEV_DATABASE_URL });
await migrateDatabase(pool);
await pool.end();

const server = await startDevServer({
  databaseUrl: DEV_DATABASE_URL,
  port: Number(process.env.PORT ?? 3000),
  // A phone on the same network has to reach the API.
  environment: { HOST: process.env.HOST ?? '0.0.0.0' },
});
await startJobRunner(server.context);
console.log(`Etal API: ${server.url}`);
