import { once } from 'node:events';
import { migrateDatabase } from './db/migrate.ts';
import { startJobRunner } from './jobs/jobRunner.ts';
import { createProductionContext } from './productionContext.ts';
import { startServer } from './startServer.ts';

const { context, pool } = createProductionContext();

await migrateDatabase(pool);
const jobRunner = await startJobRunner(context);
const server = await startServer(context);
const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
context.logger.info({ port: server.port }, 'server listening');

await shutdownSignal;
context.logger.info('server stopping');
await Promise.all([server.stop(), jobRunner.stop()]);
await pool.end();
