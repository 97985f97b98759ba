import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnFreePort } from './listenOnFreePort';

/** A TCP proxy between one device and the API. Disconnecting it affects HTTP and WebSockets alike. */
export class NetworkProxy {
  private readonly server = createServer({ noDelay: true }, (socket) =>
    this.forwardConnection(socket),
  );
  private readonly openSockets = new Set<Socket>();
  private isConnected = true;

  constructor(private readonly targetUrl: URL) {}

  /** Returns the origin that the device uses as its API address. */
  start(): Promise<string> {
    return listenOnFreePort(this.server);
  }

  stop(): void {
    this.setConnected(false);
    this.server.close();
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    if (!isConnected) this.openSockets.forEach((socket) => socket.destroy());
  }

  private forwardConnection(socket: Socket): void {
    if (!this.isConnected) {
      socket.destroy();
      return;
    }
    const upstream = connect({
      host: this.targetUrl.hostname,
      port: Number(this.targetUrl.port),
      noDelay: true,
    });
    this.openSockets.add(socket);
    pipeline(socket, upstream, socket, () => this.openSockets.delete(socket));
  }
}
