import { once } from 'node:events';
import type { Pool } from 'pg';
import type { Config } from './config.ts';
import { migrateDatabase } from './migrate.ts';
import { startJobRunner } from './jobs/jobRunner.ts';
import type { MetricsServer } from './metrics/startMetricsServer.ts';
import { createProductionContexts } from './productionContext.ts';
import { startServer } from './startServer.ts';
import { describeError } from './utils/describeError.ts';

/** Without METRICS_PORT, prom-client is not even loaded. */
async function startOptionalMetricsServer(
  { METRICS_HOST, METRICS_PORT }: Config,
  pool: Pool,
): Promise<MetricsServer | undefined> {
  if (METRICS_PORT === undefined) {
    return undefined;
  }
  const { startMetricsServer } = await import('./metrics/startMetricsServer.ts');
  return startMetricsServer(pool, METRICS_HOST, METRICS_PORT);
}

async function runUntilShutdownSignal(): Promise<void> {
  const { context, pool, jobContext, jobPool, closeConnections } = createProductionContexts();
  await migrateDatabase(jobPool);
  const metrics = await startOptionalMetricsServer(context.config, pool);
  const jobRunner = await startJobRunner(jobContext, metrics?.recordJobResult);
  const server = await startServer(context, metrics ? [metrics.measureRequest] : []);
  metrics?.trackSocketCount(server.getSocketCount);
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  context.logger.info({ port: server.port, metricsPort: metrics?.port }, 'server listening');

  await shutdownSignal;
  context.logger.info('server stopping');
  await Promise.all([server.stop(), jobRunner.stop(), metrics?.stop()]);
  await closeConnections();
}

await runUntilShutdownSignal().catch((error: unknown) => {
  console.error(describeError(error));
  process.exit(1);
});
