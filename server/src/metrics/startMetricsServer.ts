import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import type { Pool } from 'pg';
import { createMetrics, type Metrics } from './createMetrics.ts';

export interface MetricsServer extends Metrics {
  port: number;
  stop(): Promise<void>;
}

/** Serves GET /metrics, without authentication, on a port of its own. */
export async function startMetricsServer(
  pool: Pool,
  hostname: string,
  port: number,
): Promise<MetricsServer> {
  const metrics = createMetrics(pool);
  const app = new Hono().get('/metrics', async (c) =>
    c.body(await metrics.registry.metrics(), 200, { 'Content-Type': metrics.registry.contentType }),
  );
  const server = serve({ fetch: app.fetch, hostname, port }) as Server;
  await once(server, 'listening');
  return {
    ...metrics,
    port: (server.address() as AddressInfo).port,
    async stop() {
      const closing = server[Symbol.asyncDispose]();
      server.closeAllConnections();
      await closing;
    },
  };
}
