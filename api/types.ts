import type { ApiError } from './errors';
import type { components, paths } from './generated/schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The OpenAPI path templates that support `Method`, such as `/tasks/{id}`. */
export type PathFor<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

export type ResponseBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/** The `path` and `query` parameters of an operation. */
export type RequestParams<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { parameters: infer Params }
  ? Omit<Params, 'header' | 'cookie'>
  : never;

export type RequestBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { requestBody?: infer Body }
  ? JsonContent<NonNullable<Body>>
  : never;

export interface UntypedParams {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
}

/** The GET operations as `useQuery` and `usePagedList` implement them, all alike. */
export type UntypedPaths<Data> = Record<
  string,
  {
    get: {
      parameters: UntypedParams;
      responses: {
        200: { content: { 'application/json': Data } };
        default: { content: { 'application/json': ApiError } };
      };
    };
  }
>;

export type QueryPath = PathFor<'get'>;
export type QueryParams<Path extends QueryPath> = RequestParams<'get', Path>;
export type QueryData<Path extends QueryPath> = ResponseBody<'get', Path>;

export interface Page<Item = unknown> {
  items: Item[];
  nextCursor: string | null;
}

/** The paths that return `{items, nextCursor}`. */
export type ListPath = {
  [Path in QueryPath]: QueryData<Path> extends Page ? Path : never;
}[QueryPath];

export type ListItem<Path extends ListPath> =
  QueryData<Path> extends Page<infer Item> ? Item : never;

/** The input of a write that creates or edits: a creation sends `values`, and an edit `changes`. */
export interface SaveInput<Body> {
  values: Body;
  changes: Partial<Body>;
}
