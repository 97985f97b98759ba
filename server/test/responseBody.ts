import type { components, paths } from '../../api/generated/schema.ts';

// Derives the body of a response from the request's method and path, through the OpenAPI file.

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Turns `/tasks/{id}` into `['', 'tasks', string]`, and drops a query string. */
type Segments<Path> = Path extends `${infer Pathname}?${string}`
  ? Segments<Pathname>
  : Path extends `${infer Head}/${infer Tail}`
    ? [...Segments<Head>, ...Segments<Tail>]
    : [Path extends `{${string}}` ? string : Path];

type MatchingRoute<Path> = {
  [Route in keyof paths]: Segments<Path> extends Segments<Route> ? Route : never;
}[keyof paths];

/** A route without parameters wins over one whose parameter would match the same segment. */
type Route<Path> = Path extends keyof paths ? Path : MatchingRoute<Path>;

type JsonResponse<Body> = { content: { 'application/json': Body } };

type SuccessBody<Operation> = Operation extends {
  responses: { 200: JsonResponse<infer Body> } | { 201: JsonResponse<infer Body> };
}
  ? Body
  : unknown;

/** The operation's successful body, if `Path` names one, with the properties of a refusal. */
export type ResponseBody<Method extends HttpMethod, Path> = ([Route<Path>] extends [never]
  ? unknown
  : SuccessBody<paths[Route<Path>][Method]>) &
  Partial<components['schemas']['Error']>;
