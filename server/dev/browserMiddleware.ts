import type { MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';

/** A browser cannot set headers on a socket, so the preview sends the subprotocols "bearer, TOKEN". */
const translateBearerSubprotocol: MiddlewareHandler = async (c, next) => {
  const token = c.req.header('sec-websocket-protocol')?.match(/^bearer,\s*(\S+)$/)?.[1];
  if (token) {
    c.req.raw.headers.set('authorization', `Bearer ${token}`);
  }
  await next();
};

/** Lets the browser preview call the API as a phone does. */
export const browserMiddleware: MiddlewareHandler[] = [
  cors({ exposeHeaders: ['Retry-After', 'Content-Disposition', 'X-Request-Id'], maxAge: 600 }),
  translateBearerSubprotocol,
];
