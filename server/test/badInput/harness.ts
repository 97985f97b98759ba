import { sql } from 'drizzle-orm';
import { beforeAll, beforeEach, inject } from 'vitest';
import { createDevContext } from '../../dev/startDevServer.ts';
import type { Context } from '../../src/context.ts';
import { startServer } from '../../src/startServer.ts';
import type { ApiResponse } from '../apiClient.ts';
import { createDataset, type Dataset } from '../authorization/dataset.ts';
import type { OperationId } from '../authorization/expectedStatuses.ts';
import { REQUEST_BUILDERS } from '../authorization/requests.ts';
import { cloneDatabase, dropDatabase } from '../databases.ts';
import { FakeMailer } from '../fakes.ts';
import type { Operation } from './openApi.ts';
import { encodeUrlValue, sendRawRequest, type RawRequest } from './request.ts';
import type { RequestCase } from './requestCases.ts';
import { createSnapshotStore, type SnapshotStore } from './tableSnapshot.ts';

const BATCH_SIZE = 8;

export interface Harness extends SnapshotStore {
  url: string;
  context: Context;
  mailer: FakeMailer;
  dataset: Dataset;
}

/**
 * Gives a test file a server with the authorization dataset, which is restored before each test.
 * Requests commit and roll back as in production. The properties are set once the tests start.
 */
export function setUpHarness(extendDataset?: (harness: Harness) => Promise<void>): Harness {
  const harness = { mailer: new FakeMailer() } as Harness;
  let restoreDataset: () => Promise<unknown>;

  beforeAll(async () => {
    const databaseUrl = await cloneDatabase(inject('templateDatabaseUrl'));
    const { context, pool } = createDevContext({ databaseUrl, mailer: harness.mailer });
    const server = await startServer(context);
    const url = `http://127.0.0.1:${server.port}`;
    const dataset = await createDataset(context, url);
    Object.assign(harness, { url, context, dataset }, await createSnapshotStore(context));
    await extendDataset?.(harness);
    // The vocabulary would make up most of each snapshot.
    await context.db.execute(sql`delete from tags where user_count = 0 and id > 5`);
    const snapshot = await harness.readSnapshot();
    restoreDataset = () => harness.restoreSnapshot(snapshot);

    return async () => {
      await server.stop();
      await pool.end();
      await dropDatabase(databaseUrl);
    };
  });

  beforeEach(async () => {
    await restoreDataset();
  });
  return harness;
}

/** Returns a request that the operation has just accepted, having undone its changes. */
export async function findValidRequest(
  harness: Harness,
  operation: Operation,
): Promise<RawRequest> {
  const { context, mailer, dataset } = harness;
  const buildRequest = REQUEST_BUILDERS[operation.operationId as OperationId];
  const { path, query, body } = (await buildRequest?.({ ...dataset, context, mailer })) ?? {};
  const [contentType] = Object.keys(operation.requestBody?.content ?? {});
  const snapshot = await harness.readSnapshot();

  for (const user of Object.values(dataset.users)) {
    const request: RawRequest = {
      method: operation.method,
      pathTemplate: operation.path,
      path: path ?? {},
      query: Object.fromEntries(
        Object.entries(query ?? {}).map(([name, value]) => [name, encodeUrlValue(value)]),
      ),
      header: {
        authorization: `Bearer ${user.token}`,
        ...(contentType && { 'content-type': contentType }),
      },
      body: body instanceof Uint8Array ? new Uint8Array(body) : JSON.stringify(body),
    };
    if ((await sendRawRequest(harness.url, request)).status < 300) {
      await harness.restoreSnapshot(snapshot);
      return request;
    }
  }
  throw new Error(`REQUEST_BUILDERS has no request that ${operation.operationId} accepts`);
}

/** Returns what is wrong with `response`, if anything. */
function findResponseDefect(
  { expected, fieldName, expectedStatus }: RequestCase,
  { status, body }: ApiResponse,
): string | undefined {
  const minStatus = expected === 'refusal' ? 400 : 200;
  if (status < minStatus || status >= 500 || status !== (expectedStatus ?? status)) {
    return `status ${status}`;
  }
  const isPage = typeof body === 'string' && body.includes('<h1');
  if (status >= 400 && !isPage && !(body.code && body.message)) {
    return `status ${status} without an explanation`;
  }
  const fieldNames = Object.keys(body.fieldErrors ?? {});
  const isFieldNamed = fieldNames.some((name) => `${name}.`.startsWith(`${fieldName}.`));
  if (expected === 'refusal' && fieldName && !isFieldNamed) {
    return `status ${status} with fieldErrors for [${fieldNames.join(', ')}]`;
  }
  return undefined;
}

/** Sends every case and returns a line for each defect. */
export async function findDefects(harness: Harness, cases: RequestCase[]): Promise<string[]> {
  const snapshot = await harness.readSnapshot();
  const defects: string[] = [];

  async function sendCase(requestCase: RequestCase): Promise<ApiResponse> {
    const response = await sendRawRequest(harness.url, requestCase.request);
    const defect = findResponseDefect(requestCase, response);
    if (defect) {
      defects.push(`${requestCase.name}: ${defect}`);
    }
    return response;
  }

  // One comparison covers all the cases that must store nothing.
  const canWriteRows = ({ expected, request }: RequestCase): boolean =>
    expected === 'noFailure' && request.method !== 'GET';
  const readOnlyCases = cases.filter((requestCase) => !canWriteRows(requestCase));
  for (let index = 0; index < readOnlyCases.length; index += BATCH_SIZE) {
    await Promise.all(readOnlyCases.slice(index, index + BATCH_SIZE).map(sendCase));
  }
  for (const table of await harness.restoreSnapshot(snapshot)) {
    defects.push(`a request that must store nothing changed ${table}`);
  }

  for (const requestCase of cases.filter(canWriteRows)) {
    const { status } = await sendCase(requestCase);
    const changedTables = await harness.restoreSnapshot(snapshot);
    if (status >= 400 && changedTables.length > 0) {
      defects.push(`${requestCase.name}: status ${status} changed ${changedTables.join(', ')}`);
    }
  }
  return defects;
}
