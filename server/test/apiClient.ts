import type { HttpMethod, ResponseBody } from './responseBody.ts';

export interface ApiResponse<Body = ResponseBody<HttpMethod, string>> {
  status: number;
  headers: Headers;
  body: Body;
}

type SendRequest<Method extends HttpMethod> = <Path extends string>(
  path: Path,
  body?: unknown,
  headers?: Record<string, string>,
) => Promise<ApiResponse<ResponseBody<Method, Path>>>;

export type ApiClient = { [Method in HttpMethod]: SendRequest<Method> };

async function readBody<Body>(response: Response): Promise<Body> {
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return (await (isJson ? response.json() : response.text())) as Body;
}

/** Sends a `Uint8Array` body as it is, and any other body as JSON. */
export function createApiClient(baseUrl: string, token?: string): ApiClient {
  const bindMethod =
    <Method extends HttpMethod>(method: Method): SendRequest<Method> =>
    async (path, body, headers) => {
      const response = await fetch(baseUrl + path, {
        method: method.toUpperCase(),
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...headers,
        },
        body: body instanceof Uint8Array ? Buffer.from(body) : JSON.stringify(body),
      });
      return { status: response.status, headers: response.headers, body: await readBody(response) };
    };
  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}
