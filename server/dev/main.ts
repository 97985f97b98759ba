import { migrateDatabase } from '../src/migrate.ts';
import { users } from '../src/db/schema/index.ts';
import { startJobRunner } from '../src/jobs/jobRunner.ts';
import { DEV_DATABASE_URL } from './devDatabase.ts';
import { getNetworkHostname } from './getNetworkHostname.ts';
import { createPreviewLinkMiddleware } from './previewLinks.ts';
import { printTestLogins } from './printTestLogins.ts';
import { seedCommunity } from './seed/seedCommunity.ts';
import { createDevContext, startDevServer } from './startDevServer.ts';

const { context, pool } = createDevContext({ databaseUrl: DEV_DATABASE_URL });
await migrateDatabase(pool);
if ((await context.db.$count(users)) === 0) {
  console.log('Seeding the sample community…');
  await seedCommunity(context);
}
await pool.end();

// A phone on the same network has to reach the API and open the links in printed emails.
const port = Number(process.env.PORT ?? 3000);
const server = await startDevServer({
  databaseUrl: DEV_DATABASE_URL,
  port,
  middleware: [createPreviewLinkMiddleware(Number(process.env.RCT_METRO_PORT ?? 8081))],
  environment: {
    HOST: process.env.HOST ?? '0.0.0.0',
    PUBLIC_URL: process.env.PUBLIC_URL ?? `http://${getNetworkHostname()}:${port}`,
  },
});
await startJobRunner(server.context);
console.log(`Etal API: ${server.context.config.PUBLIC_URL}`);
printTestLogins();
