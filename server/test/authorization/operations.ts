import type { RouteConfig } from '@hono/zod-openapi';
import { z } from 'zod';
import { createApiRouter } from '../../src/routes.ts';
import type { ApiClient, ApiResponse } from '../apiClient.ts';
import type { OperationRequest } from './requests.ts';

/** The definitions that the OpenAPI document is generated from. */
export const OPERATIONS: RouteConfig[] = createApiRouter().openAPIRegistry.definitions.flatMap(
  (definition) => (definition.type === 'route' ? [definition.route] : []),
);

export function sendOperation(
  client: ApiClient,
  operation: RouteConfig,
  { path = {}, query, body }: OperationRequest,
  headers?: Record<string, string>,
): Promise<ApiResponse> {
  const pathname = operation.path.replace(/\{(\w+)\}/g, (_match, name: string) => {
    const value = path[name];
    if (value === undefined) {
      throw new Error(`the request of ${operation.operationId} has no path parameter "${name}"`);
    }
    return value;
  });
  const bodyHeaders =
    body instanceof Uint8Array ? { 'content-type': 'application/octet-stream' } : undefined;
  return client[operation.method as keyof ApiClient](
    `${pathname}?${new URLSearchParams(query)}`,
    body,
    { ...bodyHeaders, ...headers },
  );
}

/** Returns a JSON body without the properties that its schema lacks. Throws if it does not fit. */
export function parseResponseBody(operation: RouteConfig, { status, body }: ApiResponse): unknown {
  const response = operation.responses[status] ?? operation.responses.default;
  const content =
    response && 'content' in response ? response.content?.['application/json'] : undefined;
  if (!(content && 'schema' in content && content.schema instanceof z.ZodType)) {
    throw new Error(`${operation.operationId} documents no JSON response for status ${status}`);
  }
  return content.schema.parse(body);
}
