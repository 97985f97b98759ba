import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import { createApp } from './app.ts';
import type { Context } from './context.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  port: number;
  /** Stops accepting connections and resolves once the requests in progress have ended. */
  stop(): Promise<void>;
}

export async function startServer(
  context: Context,
  entryMiddleware?: MiddlewareHandler[],
): Promise<RunningServer> {
  const app = createApp(context, entryMiddleware);
  const server = serve({
    fetch: app.fetch,
    hostname: context.config.HOST,
    port: context.config.PORT,
  }) as Server;
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await server[Symbol.asyncDispose]();
      clearTimeout(timeout);
    },
  };
}
