import type { paths } from '@/api/generated/schema';
import type { HttpMethod, JsonContent, RequestBody } from '@/api/types';

type PathFor<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type ResponseBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export const FAKE_API_URL = 'https://api.etal.test';

export interface RecordedRequest<Body = unknown> {
  path: Record<string, string>;
  query: Record<string, string>;
  headers: Headers;
  body: Body;
}

type RequestFor<Method extends HttpMethod, Path extends PathFor<Method>> = RecordedRequest<
  RequestBody<Method, Path>
>;

/** A `Response` is sent as is, an `Error` is a network failure, and any other value is JSON. */
type Reply<Body> = Body | Response | Error;

interface Route {
  method: string;
  pathTemplate: string;
  handle(request: RecordedRequest): unknown;
}

export function createErrorResponse(
  status: number,
  body: {
    code?: string;
    message?: string;
    fieldErrors?: Record<string, string>;
    createdId?: string;
  } = {},
  headers?: Record<string, string>,
): Response {
  const errorBody = { code: 'error', message: `Failed with ${status}`, ...body };
  return new Response(JSON.stringify(errorBody), { status, headers });
}

/** Returns a reply that never arrives. */
export function createPendingReply(): Promise<never> {
  return new Promise(() => undefined);
}

function matchPath(pathTemplate: string, pathname: string): Record<string, string> | undefined {
  const match = new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(
    pathname,
  );
  return match ? { ...match.groups } : undefined;
}

async function readBody(request: Request): Promise<unknown> {
  const contentType = request.headers.get('Content-Type');
  if (!contentType) return undefined;
  return contentType === 'application/json'
    ? request.json()
    : new Uint8Array(await request.arrayBuffer());
}

function toResponse(reply: unknown): Response {
  if (reply instanceof Error) throw reply;
  if (reply instanceof Response) return reply.clone();
  return reply === undefined
    ? new Response(null, { status: 204 })
    : new Response(JSON.stringify(reply));
}

/** An in-memory API that is typed by the OpenAPI document. A path without a route answers 404. */
export class FakeApi {
  private readonly routes: Route[] = [];
  private readonly requests: { method: string; pathname: string; request: RecordedRequest }[] = [];

  /** A later route for the same method and path replaces an earlier one. */
  on<Method extends HttpMethod, Path extends PathFor<Method>>(
    method: Method,
    pathTemplate: Path,
    reply:
      | Reply<ResponseBody<Method, Path>>
      | ((
          request: RequestFor<Method, Path>,
        ) => Reply<ResponseBody<Method, Path>> | Promise<Reply<ResponseBody<Method, Path>>>),
  ): this {
    const handle = (typeof reply === 'function' ? reply : () => reply) as Route['handle'];
    this.routes.unshift({ method, pathTemplate, handle });
    return this;
  }

  hasRoute(method: HttpMethod, pathTemplate: string): boolean {
    return this.routes.some(
      (route) => route.method === method && route.pathTemplate === pathTemplate,
    );
  }

  getRequests<Method extends HttpMethod, Path extends PathFor<Method>>(
    method: Method,
    pathTemplate: Path,
  ): RequestFor<Method, Path>[] {
    return this.requests
      .filter((entry) => entry.method === method && matchPath(pathTemplate, entry.pathname))
      .map(({ request }) => request as RequestFor<Method, Path>);
  }

  readonly fetch = (request: Request): Promise<Response> =>
    new Promise((resolve, reject) => {
      request.signal.addEventListener('abort', () => reject(new Error('Request was aborted')));
      this.handleRequest(request).then(resolve, reject);
    });

  private async handleRequest(request: Request): Promise<Response> {
    const { pathname, searchParams } = new URL(request.url);
    const method = request.method.toLowerCase();
    const routes = this.routes.filter(
      (route) => route.method === method && matchPath(route.pathTemplate, pathname),
    );
    const route = routes.find(({ pathTemplate }) => pathTemplate === pathname) ?? routes[0];
    const recordedRequest = {
      path: matchPath(route?.pathTemplate ?? '', pathname) ?? {},
      query: Object.fromEntries(searchParams),
      headers: request.headers,
      body: await readBody(request),
    };
    this.requests.push({ method, pathname, request: recordedRequest });
    return route
      ? toResponse(await route.handle(recordedRequest))
      : createErrorResponse(404, { code: 'not_found' });
  }
}
