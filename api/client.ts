import createClient, { type Client, type Middleware } from 'openapi-fetch';

import type { Services } from '@/services';
import { useHiddenProfileStore } from '@/stores/hiddenProfile';
import { useSessionStore } from '@/stores/session';

import { ApiError, createConnectionError, createResponseError } from './errors';
import type { paths } from './generated/schema';

export const REQUEST_TIMEOUT_MS = 15_000;
const FILE_TRANSFER_TIMEOUT_MS = 300_000;
export const FILE_CONTENT_TYPE = 'application/octet-stream';

interface ClientConfig extends Pick<Services, 'apiUrl' | 'fetch'> {
  onAuthorized(): void;
  onUnauthorized(): void;
  onSuspended(): void;
}

let config: ClientConfig;
const pendingRequestsById = new Map<string, { abort(): void; clearTimer(): void }>();

export function configureClient(nextConfig: ClientConfig): void {
  config = nextConfig;
}

export function abortPendingRequests(): void {
  pendingRequestsById.forEach(({ abort }) => abort());
}

function finishRequest(id: string): void {
  pendingRequestsById.get(id)?.clearTimer();
  pendingRequestsById.delete(id);
}

/** expo/fetch rejects an aborted request with the same error class as a network failure. */
function createFailure(request: Request, cause: unknown): Error {
  return createConnectionError(request.signal.aborted ? 'timeout' : 'network_error', cause);
}

/** The entry point supplies the origin after this module has loaded, so it is not a `baseUrl`. */
class ApiRequest extends Request {
  constructor(input: RequestInfo | URL, init?: RequestInit) {
    super(input instanceof Request ? input : `${config.apiUrl}${input}`, init);
  }
}

const timeoutMiddleware: Middleware = {
  onRequest({ id, request, options }) {
    if (request.signal.aborted) throw createConnectionError('network_error');
    const isFileTransfer =
      options.parseAs !== 'json' || request.headers.get('Content-Type') === FILE_CONTENT_TYPE;
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, isFileTransfer ? FILE_TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
    request.signal.addEventListener('abort', abort);
    pendingRequestsById.set(id, { abort, clearTimer: () => clearTimeout(timer) });
    return new ApiRequest(request, { signal: controller.signal });
  },
  /** Reads the body here, because a connection can also stall or drop after the headers. */
  async onResponse({ id, request, response, options }) {
    const { ok, status, headers } = response;
    try {
      if (status === 204) return undefined;
      const body = await (ok && options.parseAs !== 'json'
        ? response.arrayBuffer()
        : response.text());
      // A captive portal answers 200 with a page.
      if (ok && typeof body === 'string' && body) JSON.parse(body);
      return new Response(body, { status, headers });
    } catch (cause) {
      throw createFailure(request, cause);
    } finally {
      finishRequest(id);
    }
  },
  onError({ id, request, error }) {
    finishRequest(id);
    return error instanceof ApiError ? error : createFailure(request, error);
  },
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
    // A late response to an earlier session's request must not affect the current session.
    const isCurrentSession = (): boolean =>
      request.headers.get('Authorization') === getAuthorization();
    if (response.ok) {
      if (isCurrentSession()) config.onAuthorized();
      return undefined;
    }
    // A resource that is already gone counts as deleted, so a retry after a lost response succeeds.
    if (response.status === 404 && request.method === 'DELETE' && schemaPath.endsWith('/{id}')) {
      return new Response(null, { status: 204 });
    }
    const error = createResponseError(response, await response.json().catch(() => undefined));
    if (isCurrentSession()) {
      if (error.status === 401) config.onUnauthorized();
      if (error.code === 'account_suspended') config.onSuspended();
      if (error.code === 'profile_hidden') useHiddenProfileStore.setState({ hasRefusal: true });
    }
    throw error;
  },
};

/** Every method rejects with an `ApiError` unless the status is 2xx. */
export function createApiClient<Paths extends object>(): Client<Paths> {
  const apiClient = createClient<Paths>({
    Request: ApiRequest,
    fetch: (request) => config.fetch(request),
  });
  apiClient.use(sessionMiddleware, timeoutMiddleware);
  return apiClient;
}

export const client = createApiClient<paths>();

/** Spread into a call to `client`, to pass its body to `saveChunk` instead of holding it in memory. */
export function createStreamOptions(saveChunk: (chunk: Uint8Array<ArrayBuffer>) => Promise<void>): {
  parseAs: 'stream';
  fetch(request: Request): Promise<Response>;
} {
  return {
    parseAs: 'stream',
    // The body is read inside `fetch`, so that the timeout and a sign-out can still abort it.
    async fetch(request) {
      const response = await config.fetch(request);
      if (!response.ok || !response.body) return response;
      const reader = response.body.getReader();
      for (let result = await reader.read(); !result.done; result = await reader.read()) {
        await saveChunk(result.value).catch((error: unknown) => {
          reader.cancel().catch(() => undefined);
          throw error;
        });
      }
      return new Response(null, { status: 204 });
    },
  };
}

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
