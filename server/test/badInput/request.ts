import type { ApiResponse } from '../apiClient.ts';

/** Path and query values are already percent-encoded, so that a case can hold invalid UTF-8. */
export interface RawRequest {
  method: string;
  pathTemplate: string;
  path: Record<string, string>;
  query: Record<string, string | string[] | undefined>;
  header: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

/** Encodes the lone surrogate U+D800 as the three bytes that a lenient encoder would emit. */
export function encodeUrlValue(value: unknown): string {
  return String(value).split('\ud800').map(encodeURIComponent).join('%ED%A0%80');
}

export async function sendRawRequest(baseUrl: string, request: RawRequest): Promise<ApiResponse> {
  const pathname = request.pathTemplate.replace(
    /\{(\w+)\}/g,
    (_, name) => request.path[name] ?? '',
  );
  const query = Object.entries(request.query)
    .flatMap(([name, values = []]) => [values].flat().map((value) => `${name}=${value}`))
    .join('&');
  const response = await fetch(`${baseUrl}${pathname}?${query}`, {
    method: request.method,
    headers: request.header,
    body: request.body,
  });
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    body: await (isJson ? response.json() : response.text()),
  };
}
