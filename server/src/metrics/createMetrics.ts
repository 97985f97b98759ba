import type { MiddlewareHandler } from 'hono';
import type { Pool } from 'pg';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { getRoutePattern } from '../http/routePattern.ts';
import type { JobResult } from '../jobs/jobRunner.ts';

export interface Metrics {
  registry: Registry;
  /** Labels by route pattern and not by URL, so that the number of series is bounded. */
  measureRequest: MiddlewareHandler;
  recordJobResult(jobName: string, result: JobResult): void;
  trackSocketCount(getSocketCount: () => number): void;
}

export function createMetrics(pool: Pool): Metrics {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requestDuration = new Histogram({
    name: 'etal_http_request_duration_seconds',
    help: 'Time from the start of a request to its response headers',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  const jobRuns = new Counter({
    name: 'etal_job_runs_total',
    help: 'Runs of scheduled jobs in this process',
    labelNames: ['name', 'result'],
    registers,
  });
  new Gauge({
    name: 'etal_database_pool_connections',
    help: 'Open connections of the database pool',
    labelNames: ['state'],
    registers,
    collect() {
      this.set({ state: 'idle' }, pool.idleCount);
      this.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
    },
  });
  new Gauge({
    name: 'etal_database_pool_waiting_queries',
    help: 'Queries and transactions that are waiting for a connection of the pool',
    registers,
    collect() {
      this.set(pool.waitingCount);
    },
  });

  return {
    registry,
    async measureRequest(c, next) {
      const stopTimer = requestDuration.startTimer();
      await next();
      stopTimer({ method: c.req.method, route: getRoutePattern(c), status: c.res.status });
    },
    recordJobResult: (name, result) => jobRuns.inc({ name, result }),
    trackSocketCount(getSocketCount) {
      new Gauge({
        name: 'etal_open_sockets',
        help: 'Open WebSocket connections of this process',
        registers,
        collect() {
          this.set(getSocketCount());
        },
      });
    },
  };
}
