import type { components, paths } from './generated/schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type JsonMessage<Body> = { content: { 'application/json': Body } };
type JsonOperation<Data> = { responses: { 200: JsonMessage<Data> } };
export type JsonContent<Message> = Message extends JsonMessage<infer Body> ? Body : undefined;

export type RequestBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { requestBody?: infer Body }
  ? JsonContent<NonNullable<Body>>
  : never;

/** The path templates, such as `/tasks/{id}`, whose GET returns `Data` as JSON. */
type PathReturning<Data> = {
  [Path in keyof paths]: paths[Path]['get'] extends JsonOperation<Data> ? Path : never;
}[keyof paths];

export type QueryPath = PathReturning<unknown>;
export type QueryParams<Path extends QueryPath> = Omit<
  paths[Path]['get']['parameters'],
  'header' | 'cookie'
>;
export type QueryData<Path extends QueryPath> = JsonContent<paths[Path]['get']['responses'][200]>;

export interface Page<Item = unknown> {
  items: Item[];
  nextCursor: string | null;
}

export type ListPath = PathReturning<Page>;
export type ListItem<Path extends ListPath> =
  QueryData<Path> extends Page<infer Item> ? Item : never;

export interface UntypedParams {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** Only changes the cache key, and is not sent. */
  version?: number;
}

/** Widens every GET that returns `Data` to one type, so that one hook can implement them all. */
export type UntypedPaths<Data> = Record<
  PathReturning<Data>,
  { get: JsonOperation<Data> & { parameters: UntypedParams } }
>;

/** The input of a write that creates or edits: a creation sends `values`, and an edit `changes`. */
export interface SaveInput<Body> {
  values: Body;
  changes: Partial<Body>;
}
