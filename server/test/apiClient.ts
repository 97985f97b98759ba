export interface ApiResponse {
  status: number;
  headers: Headers;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- Tests assert on the shape.
  body: any;
}

type SendRequest = (
  path: string,
  body?: unknown,
  headers?: Record<string, string>,
) => Promise<ApiResponse>;

export type ApiClient = Record<'get' | 'post' | 'put' | 'patch' | 'delete', SendRequest>;

/** Sends a `Uint8Array` body as it is, and any other body as JSON. */
export function createApiClient(baseUrl: string, token?: string): ApiClient {
  const bindMethod =
    (method: string): SendRequest =>
    async (path, body, headers) => {
      const response = await fetch(baseUrl + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...headers,
        },
        body: body instanceof Uint8Array ? body : JSON.stringify(body),
      });
      const isJson = response.headers.get('content-type')?.startsWith('application/json');
      return {
        status: response.status,
        headers: response.headers,
        body: await (isJson ? response.json() : response.text()),
      };
    };
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}
