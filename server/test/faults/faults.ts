import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient } from '../apiClient.ts';
import type { Deployment } from './Deployment.ts';
import type { ShutdownMode } from './postgresCluster.ts';

const DATABASE_DOWNTIME_MS = 1000;
const RESPONSE_LOSS_MS = 500;

export interface Fault {
  name: string;
  /** Resolves once the cause has been removed. `token` belongs to a signed-in user. */
  inject(deployment: Deployment, token: string): Promise<void>;
}

async function killProcess(deployment: Deployment): Promise<void> {
  await deployment.stopProcess(0, 'SIGKILL');
  await deployment.startProcess(0);
}

async function replaceProcess(deployment: Deployment): Promise<void> {
  assert.equal(await deployment.stopProcess(1, 'SIGTERM'), 0, 'SIGTERM must exit with code 0');
  await deployment.startProcess(1);
}

/** The messages in flight are stored, but their senders never learn it. */
async function dropConnections({ loadBalancer }: Deployment): Promise<void> {
  loadBalancer.discardResponses();
  await sleep(RESPONSE_LOSS_MS);
  loadBalancer.destroyConnections();
}

async function restartDatabase(
  { cluster, processes }: Deployment,
  token: string,
  mode: ShutdownMode,
): Promise<void> {
  await cluster.stop(mode);
  for (const { url } of processes.values()) {
    const api = createApiClient(url, token);
    assert.equal((await api.get('/healthz')).status, 200);
    assert.equal((await api.get('/readyz')).status, 503);
    assert.equal((await api.get('/conversations')).body.code, 'unavailable');
  }
  await sleep(DATABASE_DOWNTIME_MS);
  await cluster.start();
}

/** The crash comes last, so that the later checks run on processes that lived through it. */
export const FAULTS: Fault[] = [
  { name: 'process killed (SIGKILL)', inject: killProcess },
  {
    name: 'PostgreSQL restarted',
    inject: (deployment, token) => restartDatabase(deployment, token, 'fast'),
  },
  { name: 'process replaced (SIGTERM)', inject: replaceProcess },
  { name: 'responses lost, connections dropped', inject: dropConnections },
  {
    name: 'PostgreSQL crashed',
    inject: (deployment, token) => restartDatabase(deployment, token, 'immediate'),
  },
];
