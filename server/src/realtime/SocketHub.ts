import { eq } from 'drizzle-orm';
import type { WebSocket } from 'ws';
import type { Context } from '../context.ts';
import { sessions } from '../db/schema/index.ts';
import type { Viewer } from '../http/viewer.ts';
import type { EventSubscriber } from './eventListener.ts';
import type { ServerEvent } from './events.ts';
import { CLOSE_CODES } from './frames.ts';
import { loadEventFrame } from './loadEventFrame.ts';
import { SocketConnection } from './SocketConnection.ts';

const HEARTBEAT_INTERVAL_MS = 30_000;

/** Per process. */
export const MAX_SOCKETS_PER_USER = 20;

/** The sockets of this process. It holds sockets only while it receives events. */
export class SocketHub implements EventSubscriber {
  private readonly context: Context;
  private readonly connectionsByUserId = new Map<string, Set<SocketConnection>>();
  private readonly heartbeatTimer: NodeJS.Timeout;
  private isAccepting = false;

  constructor(context: Context) {
    this.context = context;
    this.heartbeatTimer = setInterval(() => {
      this.getConnections().forEach((connection) => connection.checkHeartbeat());
    }, HEARTBEAT_INTERVAL_MS).unref();
  }

  accept(socket: WebSocket, viewer: Viewer): void {
    if (!this.isAccepting) {
      socket.close(CLOSE_CODES.interrupted);
      return;
    }
    // A revocation during the handshake was announced before this socket could hear of it.
    const sessionCheck = this.context.db.$count(sessions, eq(sessions.id, viewer.sessionId)).then(
      (sessionCount) => (sessionCount > 0 ? undefined : connection.close(CLOSE_CODES.sessionEnded)),
      () => connection.close(CLOSE_CODES.interrupted),
    );
    const connection: SocketConnection = new SocketConnection(
      this.context,
      socket,
      viewer,
      sessionCheck,
    );
    const userConnections = this.connectionsByUserId.get(viewer.id) ?? new Set<SocketConnection>();
    this.connectionsByUserId.set(viewer.id, userConnections.add(connection));
    const [oldestConnection] = userConnections;
    if (oldestConnection && userConnections.size > MAX_SOCKETS_PER_USER) {
      // Removed at once, because its closing handshake can take seconds.
      userConnections.delete(oldestConnection);
      oldestConnection.close(CLOSE_CODES.tooManySockets);
    }
    socket.once('close', () => {
      if (userConnections.delete(connection) && userConnections.size === 0) {
        this.connectionsByUserId.delete(viewer.id);
      }
    });
  }

  handleEvent(event: ServerEvent): void {
    for (const userId of new Set(event.userIds)) {
      const connections = this.connectionsByUserId.get(userId);
      if (!connections) {
        continue;
      }
      if (event.type === 'sockets.close') {
        [...connections]
          .filter(({ viewer }) => !event.sessionId || viewer.sessionId === event.sessionId)
          .forEach((connection) => connection.close(CLOSE_CODES.sessionEnded));
      } else {
        const frame = loadEventFrame(this.context, event, userId);
        connections.forEach((connection) => connection.deliver(frame));
      }
    }
  }

  handleListening(): void {
    this.isAccepting = true;
  }

  /** Events are being missed, revocations included, so every client must connect and catch up again. */
  handleInterruption(): void {
    this.isAccepting = false;
    this.getConnections().forEach((connection) => connection.close(CLOSE_CODES.interrupted));
  }

  async stop(): Promise<void> {
    this.isAccepting = false;
    clearInterval(this.heartbeatTimer);
    await Promise.all(this.getConnections().map((connection) => connection.shutDown()));
  }

  private getConnections(): SocketConnection[] {
    return [...this.connectionsByUserId.values()].flatMap((connections) => [...connections]);
  }
}
