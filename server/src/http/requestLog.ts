import type { MiddlewareHandler } from 'hono';
import type { Environment } from './environment.ts';
import { getRoutePattern } from './routePattern.ts';

/** Logs the route pattern and not the URL, which can hold search text or a link's token. */
export const logRequest: MiddlewareHandler<Environment> = async (c, next) => {
  const startTime = performance.now();
  await next();
  c.var.context.logger.info(
    {
      requestId: c.var.requestId,
      method: c.req.method,
      route: getRoutePattern(c),
      status: c.res.status,
      durationMs: Math.round(performance.now() - startTime),
    },
    'request',
  );
};
