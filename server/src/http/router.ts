import { OpenAPIHono, type RouteConfig, type z } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../errors.ts';
import { requireAccess, type AccessLevel } from './access.ts';
import type { Environment } from './environment.ts';
import { createValidationError } from './errorResponses.ts';
import { errorSchema } from './schemas.ts';
import { setQueueKeys } from './setQueueKeys.ts';

export interface BodySizeLimit {
  maxBytes: number;
  userMessage: string;
}

const DEFAULT_BODY_SIZE_LIMIT: BodySizeLimit = {
  maxBytes: 256 * 1024,
  userMessage: 'This is too much to send at once. The limit is 256 kB.',
};

interface RouteDefinition extends Omit<RouteConfig, 'middleware' | 'security'> {
  operationId: string;
  summary: string;
  access: AccessLevel;
  bodySizeLimit?: BodySizeLimit;
  /** Runs after the access check and the size limit, before the body is parsed. */
  middleware?: MiddlewareHandler[];
}

interface JsonContent<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

export function createRouter(): OpenAPIHono<Environment> {
  return new OpenAPIHono<Environment>({
    defaultHook: (result) => {
      if (!result.success) {
        throw createValidationError(result.error);
      }
    },
  });
}

export function describeJson<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): Omit<JsonContent<Schema>, 'description'> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function limitBodySize({
  maxBytes,
  userMessage,
}: BodySizeLimit = DEFAULT_BODY_SIZE_LIMIT): MiddlewareHandler {
  function refuseBody(): never {
    throw new ApiError('payload_too_large', userMessage, {
      detail: `request body exceeds ${maxBytes} bytes`,
    });
  }
  const limitStreamedBody = bodyLimit({ maxSize: maxBytes, onError: refuseBody });
  // `bodyLimit` opens the body's stream before it reads Content-Length. Node then cannot discard a
  // body that this or a handler refuses, and closes the connection during the client's next request.
  return async (c, next) => {
    const contentLength = c.req.header('content-length');
    if (contentLength === undefined) {
      return limitStreamedBody(c, next);
    }
    return Number(contentLength) > maxBytes ? refuseBody() : next();
  };
}

/** Adds to a route its access check, its body size limit and the error response. */
export function defineRoute<const Definition extends RouteDefinition>(
  definition: Definition,
): Definition {
  const { access, bodySizeLimit, middleware = [], ...route } = definition;
  const guardedRoute: RouteConfig = {
    ...route,
    security: access === 'public' ? [] : [{ bearer: [] }],
    middleware: [
      ...(access === 'public' ? [] : [requireAccess(access), setQueueKeys]),
      ...(route.method === 'get' ? [] : [limitBodySize(bodySizeLimit)]),
      ...middleware,
    ],
    responses: { ...route.responses, default: describeJson(errorSchema, 'A refusal or failure') },
  };
  // Handlers throw errors instead of returning them, so their types need only the definition.
  return guardedRoute as Definition;
}
