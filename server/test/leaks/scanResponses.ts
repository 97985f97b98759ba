import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import * as tables from '../../src/db/schema/index.ts';
import { SCHEDULED_JOBS } from '../../src/jobs/scheduledJobs.ts';
import { loadEventFrame } from '../../src/realtime/loadEventFrame.ts';
import { createApiRouter } from '../../src/routes.ts';
import { DAY_MS } from '../../src/utils/time.ts';
import { createApiClient, type ApiClient, type ApiResponse } from '../apiClient.ts';
import type { DatasetServer } from '../authorization/datasetServer.ts';
import { OPERATIONS as ROUTE_DEFINITIONS, sendOperation } from '../authorization/operations.ts';
import { OPERATIONS, type Operation, type Parameter } from '../badInput/openApi.ts';
import type { TestUser } from '../factories.ts';
import { FakeMailer, TestClock } from '../fakes.ts';

export interface Scan {
  /** A lower-case word that occurs only in the text that `viewer` must not get. */
  marker: string;
  /** Changes the dataset. It returns the ids of the rows that it adds, for the scan to request. */
  setUp(): Promise<string[]>;
  /** Undefined sends no token. */
  viewer: TestUser | undefined;
}

interface ScanInputs {
  client: ApiClient;
  viewer: TestUser | undefined;
  marker: string;
  ids: string[];
}

/** The routes that serve browsers, which the OpenAPI document omits. */
const WEB_PATHS = createApiRouter()
  .routes.filter(({ method, path }) => method === 'GET' && /^\/(web\/|$)/.test(path))
  .map(({ path }) => path);

/** Lower-case text by source: an operation's id, a web page's path, "frames" or "emails". */
type Outputs = Map<string, string>;

type Reader = (server: DatasetServer, inputs: ScanInputs) => Promise<[string, unknown][]>;

function describeResponse({ headers, body }: ApiResponse): unknown {
  return [[...headers], body];
}

/** Undefined omits the parameter. A search text is the marker, its start, or a misspelling. */
function listValues(parameter: Parameter, { marker, ids }: ScanInputs): (string | undefined)[] {
  const { name, required, schema } = parameter;
  if (parameter.in === 'path') {
    return schema.enum?.map(String) ?? ids;
  }
  if (name === 'q') {
    return [undefined, marker, marker.slice(0, -2), `${marker.slice(0, -1)}q`];
  }
  if (name === 'limit') {
    return [String(schema.maximum)];
  }
  // An optional filter with many values only narrows a list.
  const isSelector = required || ['scope', 'status', 'filter'].includes(name);
  return [undefined, ...((isSelector && schema.enum?.map(String)) || [])];
}

/** Returns a URL for each combination of the values of the operation's parameters. */
function listOperationUrls({ path, parameters }: Operation, inputs: ScanInputs): string[] {
  let urls = [`${path}?`];
  for (const parameter of parameters.filter((parameter) => parameter.in !== 'header')) {
    const { name } = parameter;
    urls = urls.flatMap((url) =>
      listValues(parameter, inputs).map((value) => {
        if (value === undefined) {
          return url;
        }
        return parameter.in === 'path'
          ? url.replace(`{${name}}`, value)
          : `${url}&${name}=${value}`;
      }),
    );
  }
  return urls;
}

async function readAllPages(client: ApiClient, url: string, cursor?: string): Promise<unknown[]> {
  const response = await client.get(cursor ? `${url}&cursor=${cursor}` : url);
  if (response.status >= 500) {
    throw new Error(`GET ${url} returned ${response.status}, so its content was not scanned`);
  }
  const { nextCursor } = response.body as { nextCursor?: string };
  const laterPages = nextCursor ? await readAllPages(client, url, nextCursor) : [];
  return [describeResponse(response), ...laterPages];
}

/** A path such as `/tasks/{id}` gets the ids of that table. Any other path gets every id. */
async function listIdsToRequest(
  { context }: DatasetServer,
  operation: Operation,
  inputs: ScanInputs,
): Promise<string[]> {
  // A refusal of an id that does not exist comes from the access level, so it holds for every id.
  const unknownIds = [randomUUID()];
  const [url = ''] = listOperationUrls(operation, { ...inputs, ids: unknownIds });
  if (!operation.path.includes('{') || [401, 403].includes((await inputs.client.get(url)).status)) {
    return unknownIds;
  }
  const tableName = operation.path.match(/(\w+)\/\{id\}/)?.[1] ?? '';
  if (!(tableName in tables)) {
    return inputs.ids;
  }
  const { rows } = await context.db.execute<{ id: string }>(sql`
    select id from ${sql.identifier(tableName)} where id = any(${sql.param(inputs.ids)})`);
  return rows.map((row) => row.id);
}

/** Requests each read with every id and search text, and each web page with every id. */
const readResponses: Reader = async (server, inputs) => {
  const urlsByName = new Map(
    WEB_PATHS.map((path) => [path, inputs.ids.map((id) => path.replace(/:\w+/, id))]),
  );
  for (const operation of OPERATIONS.filter(({ method }) => method === 'GET')) {
    const ids = await listIdsToRequest(server, operation, inputs);
    urlsByName.set(operation.operationId, listOperationUrls(operation, { ...inputs, ids }));
  }
  const entries: [string, unknown][] = [];
  for (const [name, urls] of urlsByName) {
    for (const url of new Set(urls)) {
      entries.push([name, await readAllPages(inputs.client, url)]);
    }
  }
  return entries;
};

/** Builds each frame with text that the viewer's socket could still get. The others carry ids only. */
const readFrames: Reader = async ({ context }, { viewer }) => {
  if (!viewer) {
    return [];
  }
  const { rows } = await context.db.execute<{ event: Parameters<typeof loadEventFrame>[1] }>(sql`
    select json_build_object('type', 'notification.new', 'notificationId', id) as event
      from notifications where user_id = ${viewer.id}
    union all select json_build_object('type', 'conversation.new', 'conversationId', conversation_id)
      from conversation_members where user_id = ${viewer.id}
    union all select json_build_object('type', 'message.new', 'messageId', id)
      from messages join conversation_members using (conversation_id) where user_id = ${viewer.id}`);
  const entries: [string, unknown][] = [];
  for (const { event } of rows) {
    entries.push(['frames', await loadEventFrame(context, event, viewer.id)]);
  }
  return entries;
};

/** Runs the jobs that send something, at a time when every email is due. */
const readEmails: Reader = async ({ context }, { viewer }) => {
  const mailer = new FakeMailer();
  const clock = new TestClock();
  clock.advance(8 * DAY_MS);
  for (const job of SCHEDULED_JOBS.filter(({ name }) => name.startsWith('send-'))) {
    await job.run({ ...context, mailer, clock });
  }
  return [['emails', mailer.sentEmails.filter((email) => email.to === viewer?.email)]];
};

/** Sends each operation, writes included, as the authorization suite does. */
const readValidRequests: Reader = async (server, { client }) => {
  const entries: [string, unknown][] = [];
  for (const operation of ROUTE_DEFINITIONS) {
    const request = await server.resetAndBuildRequest(operation);
    const response = await sendOperation(client, operation, request);
    entries.push([String(operation.operationId), describeResponse(response)]);
  }
  return entries;
};

const PASSIVE_READERS = [readResponses, readFrames, readEmails];

/** Returns all that `viewer` gets without writing, unless `readers` adds to it. */
export async function collectOutputs(
  server: DatasetServer,
  { marker, setUp, viewer }: Scan,
  readers = PASSIVE_READERS,
): Promise<Outputs> {
  const { db } = server.context;
  const { users, ...resourceIds } = server.dataset;
  await db.execute(sql`rollback to savepoint dataset`);
  const ids = [users.owner.id, users.member.id, ...Object.values(resourceIds), ...(await setUp())];
  // Until it is released, this savepoint replaces the dataset's, so each reset keeps the set-up.
  await db.execute(sql`savepoint dataset`);
  try {
    const inputs = { client: createApiClient(server.url, viewer?.token), viewer, marker, ids };
    const outputs: Outputs = new Map();
    for (const read of readers) {
      for (const [source, value] of await read(server, inputs)) {
        outputs.set(source, (outputs.get(source) ?? '') + JSON.stringify([value]).toLowerCase());
      }
    }
    return outputs;
  } finally {
    await db.execute(sql`rollback to savepoint dataset; release savepoint dataset`);
  }
}

/** Returns each source that gives `viewer` the marker, the responses to their writes included. */
export async function findMarkedResponses(server: DatasetServer, scan: Scan): Promise<string[]> {
  const outputs = await collectOutputs(server, scan, [...PASSIVE_READERS, readValidRequests]);
  return [...outputs].filter(([, text]) => text.includes(scan.marker)).map(([source]) => source);
}
