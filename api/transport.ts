import createClient, {
  createFinalURL,
  createQuerySerializer,
  defaultPathSerializer,
} from 'openapi-fetch';

import type { Services } from '@/services';
import { useSessionStore } from '@/stores/session';

import { createConnectionError, createResponseError } from './errors';
import type { HttpMethod, UntypedParams } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;
const FILE_TRANSFER_TIMEOUT_MS = 120_000;

interface TransportConfig extends Pick<Services, 'apiUrl' | 'fetch'> {
  onUnauthorized(): void;
  onSuspended(): void;
}

export interface TransportRequest {
  method: HttpMethod;
  pathTemplate: string;
  params: UntypedParams;
  /** A Uint8Array is sent as is, and any other value as JSON. */
  body?: unknown;
  headers?: Record<string, string | undefined>;
  parseAs?: 'json' | 'arrayBuffer';
  /** Replaces the current session's token. */
  token?: string;
}

/** client.ts applies the generated types. This layer handles all operations alike. */
type AnyPaths = Record<
  string,
  Record<HttpMethod, { requestBody?: { content: { 'application/json': unknown } } }>
>;

let config: TransportConfig | undefined;
const pendingControllers = new Set<AbortController>();

export function configureTransport(nextConfig: TransportConfig): void {
  config = nextConfig;
}

export function abortPendingRequests(): void {
  pendingControllers.forEach((controller) => controller.abort());
}

/** Returns the path and query string of a request, without the origin. */
export function buildRelativeUrl(pathTemplate: string, params: UntypedParams): string {
  return createFinalURL(pathTemplate, {
    baseUrl: '',
    params,
    querySerializer: createQuerySerializer(),
    pathSerializer: defaultPathSerializer,
  });
}

async function fetchWithTimeout(
  { apiUrl, fetch }: TransportConfig,
  { method, pathTemplate, params, body, headers, parseAs = 'json' }: TransportRequest,
): Promise<{ data?: unknown; error?: unknown; response: Response }> {
  const isFileTransfer = body instanceof Uint8Array || parseAs === 'arrayBuffer';
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(),
    isFileTransfer ? FILE_TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
  );
  pendingControllers.add(controller);
  try {
    return await createClient<AnyPaths>({ baseUrl: apiUrl, fetch }).request(method, pathTemplate, {
      params,
      body,
      bodySerializer: () => (body instanceof Uint8Array ? body : JSON.stringify(body)),
      headers,
      parseAs,
      signal: controller.signal,
    });
  } catch (cause) {
    // expo/fetch rejects an aborted request with the same error class as a network failure.
    throw createConnectionError(controller.signal.aborted ? 'timeout' : 'network_error', cause);
  } finally {
    clearTimeout(timer);
    pendingControllers.delete(controller);
  }
}

/** Resolves with the body of a 2xx response and rejects with an `ApiError` otherwise. */
export async function sendRequest(request: TransportRequest): Promise<unknown> {
  if (!config) throw new Error('sendRequest was called before configureTransport');

  const token = request.token ?? useSessionStore.getState().token;
  const headers = { ...request.headers, Authorization: token ? `Bearer ${token}` : undefined };
  const result = await fetchWithTimeout(config, { ...request, headers });
  if (result.response.ok) return result.data;

  const error = createResponseError(result.response, result.error);
  // A late response to an earlier session's request must not affect the current session.
  if (token && token === useSessionStore.getState().token) {
    if (error.status === 401) config.onUnauthorized();
    if (error.code === 'account_suspended') config.onSuspended();
  }
  throw error;
}
