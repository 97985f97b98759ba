import { Hono, type MiddlewareHandler } from 'hono';
import { requestId } from 'hono/request-id';
import type { Context } from './context.ts';
import { ApiError } from './errors.ts';
import type { Environment } from './http/environment.ts';
import { sendErrorResponse } from './http/errorResponses.ts';
import { logRequest } from './http/requestLog.ts';
import { shedLoad } from './http/shedLoad.ts';
import { authenticateToken } from './modules/auth/sessions.ts';
import { buildOpenApiDocument } from './openapi.ts';
import { createSocketRouter } from './realtime/routes.ts';
import type { SocketHub } from './realtime/SocketHub.ts';
import { createApiRouter } from './routes.ts';

/** `entryMiddleware` runs before every route. */
export function createApp(
  context: Context,
  socketHub: SocketHub,
  entryMiddleware: MiddlewareHandler[] = [],
): Hono<Environment> {
  const app = new Hono<Environment>();
  let openApiDocument: object | undefined;

  app.use(async (c, next) => {
    c.set('context', context);
    c.set('authenticateToken', authenticateToken);
    c.header('Cache-Control', 'no-store');
    c.header('X-Content-Type-Options', 'nosniff');
    await next();
  });
  app.use(requestId(), logRequest, ...entryMiddleware, shedLoad);
  app.get('/openapi.json', (c) => c.json((openApiDocument ??= buildOpenApiDocument())));
  app.route('/', createApiRouter());
  app.route('/', createSocketRouter(socketHub));
  app.notFound((c) => sendErrorResponse(new ApiError('not_found', 'This page does not exist'), c));
  app.onError(sendErrorResponse);
  return app;
}
