import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createAdaptorServer } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import { WebSocketServer } from 'ws';
import { createApp } from './app.ts';
import type { Context } from './context.ts';
import { AcceptQueueGate } from './http/AcceptQueueGate.ts';
import { startEventListener } from './realtime/eventListener.ts';
import { MAX_FRAME_BYTES } from './realtime/frames.ts';
import { SocketHub } from './realtime/SocketHub.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;
// Frees a response that the client never reads. ws disables it on upgraded connections.
const INACTIVITY_TIMEOUT_MS = 120_000;
// A request that arrives as an idle connection closes is lost. Proxies commonly keep one for 60
// seconds, and must be the side that closes it.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
// Past Node's default of 511, the kernel drops connections and clients retry seconds later.
const LISTEN_BACKLOG = 4_096;
const SOCKET_OPTIONS = { noServer: true, maxPayload: MAX_FRAME_BYTES, closeTimeout: 5_000 };

export interface RunningServer {
  port: number;
  getSocketCount(): number;
  /** Stops accepting connections and resolves once the requests and frames in progress have ended. */
  stop(): Promise<void>;
}

export async function startServer(
  context: Context,
  entryMiddleware: MiddlewareHandler[] = [],
): Promise<RunningServer> {
  const socketHub = new SocketHub(context);
  const eventListener = await startEventListener(context, socketHub);
  const gate = new AcceptQueueGate();
  const app = createApp(context, socketHub, [...entryMiddleware, gate.holdRequest]);
  const socketServer = new WebSocketServer(SOCKET_OPTIONS);
  const server = createAdaptorServer({
    fetch: app.fetch,
    hostname: context.config.HOST,
    websocket: { server: socketServer },
  }) as Server;
  server.timeout = INACTIVITY_TIMEOUT_MS;
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  server.on('connection', gate.handleConnection);
  server.listen({ host: context.config.HOST, port: context.config.PORT, backlog: LISTEN_BACKLOG });
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    getSocketCount: () => socketServer.clients.size,
    async stop() {
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await Promise.all([server[Symbol.asyncDispose](), socketHub.stop(), eventListener.stop()]);
      clearTimeout(timeout);
    },
  };
}
