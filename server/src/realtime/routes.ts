import { upgradeWebSocket } from '@hono/node-server';
import { Hono } from 'hono';
import type { WebSocket } from 'ws';
import { ApiError } from '../errors.ts';
import { requireAccess } from '../http/access.ts';
import type { Environment, RequestContext } from '../http/environment.ts';
import type { SocketHub } from './SocketHub.ts';

/** The frames are described by the OpenAPI components ClientFrame and ServerFrame. */
export function createSocketRouter(socketHub: SocketHub): Hono<Environment> {
  return new Hono<Environment>().get(
    '/ws',
    requireAccess('member'),
    upgradeWebSocket((c: RequestContext) => {
      const { viewer } = c.var;
      return { onOpen: (_event, socket) => socketHub.accept(socket.raw as WebSocket, viewer) };
    }),
    () => {
      throw new ApiError('malformed_request', 'This address takes WebSocket connections only');
    },
  );
}
