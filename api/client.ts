import createClient, { type Middleware } from 'openapi-fetch';

import type { Services } from '@/services';
import { useSessionStore } from '@/stores/session';

import { ApiError, createConnectionError, readResponseError } from './errors';
import type { paths } from './generated/schema';

export const REQUEST_TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 300_000;
export const FILE_CONTENT_TYPE = 'application/octet-stream';

interface ClientConfig extends Pick<Services, 'apiUrl' | 'fetch'> {
  /** Runs for each response to the current session, with its error unless it is a success. */
  onSessionResponse(error?: ApiError): void;
}

let config: ClientConfig;
let sessionController = new AbortController();

export function configureClient(nextConfig: ClientConfig): void {
  config = nextConfig;
}

export function abortPendingRequests(): void {
  sessionController.abort();
  sessionController = new AbortController();
}

/** expo/fetch rejects an aborted request with the same error class as a network failure. */
function createFailure(request: Request, cause: unknown): Error {
  if (cause instanceof ApiError) return cause;
  return createConnectionError(request.signal.aborted ? 'timeout' : 'network_error', cause);
}

/** The entry point supplies the origin after this module has loaded, so it is not a `baseUrl`. */
class ApiRequest extends Request {
  constructor(input: RequestInfo | URL, init?: RequestInit) {
    super(input instanceof Request ? input : `${config.apiUrl}${input}`, init);
  }
}

const timeoutMiddleware: Middleware = {
  onRequest({ request, options }) {
    if (request.signal.aborted) throw createConnectionError('network_error');
    const isFileTransfer =
      options.parseAs !== 'json' || request.headers.get('Content-Type') === FILE_CONTENT_TYPE;
    const timeout = AbortSignal.timeout(isFileTransfer ? FILE_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
    const signal = AbortSignal.any([request.signal, sessionController.signal, timeout]);
    return new ApiRequest(request, { signal });
  },
  /** Reads the body here, because a connection can also stall or drop after the headers. */
  async onResponse({ request, response, options }) {
    const { ok, status, headers } = response;
    if (status === 204) return undefined;
    try {
      const isBinary = ok && options.parseAs !== 'json';
      const body = await (isBinary ? response.arrayBuffer() : response.text());
      // A captive portal answers 200 with a page.
      if (ok && typeof body === 'string' && body) JSON.parse(body);
      return new Response(body, { status, headers });
    } catch (cause) {
      throw createFailure(request, cause);
    }
  },
  onError: ({ request, error }) => createFailure(request, error),
};

function getAuthorization(): string | undefined {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

const sessionMiddleware: Middleware = {
  onRequest({ request: { headers } }) {
    const authorization = headers.get('Authorization') ?? getAuthorization();
    if (authorization) headers.set('Authorization', authorization);
  },
  async onResponse({ request, response, schemaPath }) {
    // A resource that is already gone counts as deleted, so a retry after a lost response succeeds.
    if (response.status === 404 && request.method === 'DELETE' && schemaPath.endsWith('/{id}')) {
      return new Response(null, { status: 204 });
    }
    const error = response.ok ? undefined : await readResponseError(response);
    // A late response to an earlier session's request must not affect the current session.
    if (request.headers.get('Authorization') === getAuthorization())
      config.onSessionResponse(error);
    if (error) throw error;
    return undefined;
  },
};

/** Every method rejects with an `ApiError` unless the status is 2xx. */
export const client = createClient<paths>({
  Request: ApiRequest,
  fetch: (request) => config.fetch(request),
});
client.use(sessionMiddleware, timeoutMiddleware);

type Success<Result> = Extract<Result, { data: unknown }>;
export type DataOf<Result> = Success<Result>['data'];

function isSuccess<Result extends object>(result: Result): result is Success<Result> {
  return 'data' in result;
}

/** Resolves with the response body of a call to `client`. */
export async function readData<Result extends object>(
  call: Promise<Result>,
): Promise<DataOf<Result>> {
  const result = await call;
  if (!isSuccess(result)) throw new Error('client resolved with an error, expected it to reject');
  return result.data;
}
