import type { Context as HonoContext } from 'hono';
import { matchedRoutes } from 'hono/route';

/**
 * Returns the pattern of the route that answers the request, such as `/tasks/:id`. Inside a
 * middleware, Hono's `routePath` returns the middleware's own pattern.
 */
export function getRoutePattern(c: HonoContext): string {
  return matchedRoutes(c).find(({ method }) => method !== 'ALL')?.path ?? 'unmatched';
}
