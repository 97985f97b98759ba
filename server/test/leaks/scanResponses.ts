import { sql } from 'drizzle-orm';
import { createApiRouter } from '../../src/routes.ts';
import { createApiClient, type ApiClient, type ApiResponse } from '../apiClient.ts';
import type { DatasetServer } from '../authorization/datasetServer.ts';
import { OPERATIONS as ROUTE_DEFINITIONS, sendOperation } from '../authorization/operations.ts';
import { OPERATIONS, type Operation, type Parameter } from '../badInput/openApi.ts';
import type { TestUser } from '../factories.ts';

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
  marker: string;
  ids: string[];
}

/** The routes that serve browsers, which the OpenAPI document omits. */
const WEB_PATHS = createApiRouter()
  .routes.filter(({ method, path }) => method === 'GET' && /^\/(web\/|$)/.test(path))
  .map(({ path }) => path);

function containsMarker({ headers, body }: ApiResponse, marker: string): boolean {
  return JSON.stringify([[...headers], body])
    .toLowerCase()
    .includes(marker);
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

async function hasMarkerOnAnyPage(
  url: string,
  inputs: ScanInputs,
  cursor?: string,
): Promise<boolean> {
  const response = await inputs.client.get(cursor ? `${url}&cursor=${cursor}` : url);
  if (response.status >= 500) {
    throw new Error(`GET ${url} returned ${response.status}, so its content was not scanned`);
  }
  const { nextCursor } = response.body as { nextCursor?: string };
  return (
    containsMarker(response, inputs.marker) ||
    (Boolean(nextCursor) && hasMarkerOnAnyPage(url, inputs, nextCursor))
  );
}

/** Requests each read with every id and search text, and each web page with every id. */
async function scanReads(inputs: ScanInputs): Promise<string[]> {
  const urlsByName = new Map([
    ...OPERATIONS.filter(({ method }) => method === 'GET').map(
      (operation) => [operation.operationId, listOperationUrls(operation, inputs)] as const,
    ),
    ...WEB_PATHS.map((path) => [path, inputs.ids.map((id) => path.replace(/:\w+/, id))] as const),
  ]);
  const names: string[] = [];
  for (const [name, urls] of urlsByName) {
    for (const url of new Set(urls)) {
      if (await hasMarkerOnAnyPage(url, inputs)) {
        names.push(name);
        break;
      }
    }
  }
  return names;
}

/** Sends each operation, writes included, as the authorization suite does. */
async function scanValidRequests(
  server: DatasetServer,
  { client, marker }: ScanInputs,
): Promise<string[]> {
  const names: string[] = [];
  for (const operation of ROUTE_DEFINITIONS) {
    const request = await server.resetAndBuildRequest(operation);
    if (containsMarker(await sendOperation(client, operation, request), marker)) {
      names.push(String(operation.operationId));
    }
  }
  return names;
}

/** Returns the id of each operation, and the path of each web page, that gives `viewer` the marker. */
export async function findMarkedResponses(
  server: DatasetServer,
  { marker, setUp, viewer }: Scan,
): Promise<string[]> {
  const { db } = server.context;
  const { users, ...resourceIds } = server.dataset;
  await db.execute(sql`rollback to savepoint dataset`);
  const ids = [users.owner.id, users.member.id, ...Object.values(resourceIds), ...(await setUp())];
  // Until it is released, this savepoint replaces the dataset's, so each reset keeps the set-up.
  await db.execute(sql`savepoint dataset`);
  try {
    const inputs = { client: createApiClient(server.url, viewer?.token), marker, ids };
    const names = [...(await scanReads(inputs)), ...(await scanValidRequests(server, inputs))];
    return [...new Set(names)];
  } finally {
    await db.execute(sql`rollback to savepoint dataset; release savepoint dataset`);
  }
}
