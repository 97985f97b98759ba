import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { Transform } from 'node:stream';

function createDelayStream(delayMs: number): Transform {
  return new Transform({
    transform: (chunk, _encoding, callback) => setTimeout(callback, delayMs, null, chunk),
  });
}

/** Forwards loopback connections to the address that `getTarget` returns, or resets them if none. */
export class TcpProxy {
  private readonly upstreamsByClient = new Map<Socket, Socket>();
  private readonly server = createServer({ noDelay: true }, (client) =>
    this.forwardConnection(client),
  );
  private readonly getTarget: () => { host?: string; port: number } | undefined;
  private readonly responseDelayMs: number;

  constructor(getTarget: TcpProxy['getTarget'], { responseDelayMs = 0 } = {}) {
    this.getTarget = getTarget;
    this.responseDelayMs = responseDelayMs;
  }

  /** Resolves to the port. */
  async start(): Promise<number> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return (this.server.address() as AddressInfo).port;
  }

  /** From now on, the open connections carry requests but no responses. */
  discardResponses(): void {
    this.upstreamsByClient.forEach((upstream) => upstream.unpipe().resume());
  }

  destroyConnections(): void {
    this.upstreamsByClient.forEach((_upstream, client) => client.destroy());
  }

  stop(): void {
    this.server.close();
    this.destroyConnections();
  }

  private forwardConnection(client: Socket): void {
    const target = this.getTarget();
    if (!target) {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect({ host: '127.0.0.1', noDelay: true, ...target });
    this.upstreamsByClient.set(client, upstream);
    client.pipe(upstream);
    const responses =
      this.responseDelayMs === 0
        ? upstream
        : upstream.pipe(createDelayStream(this.responseDelayMs));
    responses.pipe(client);
    upstream.on('error', () => client.destroy());
    client.on('error', () => upstream.destroy());
    client.on('close', () => {
      upstream.destroy();
      this.upstreamsByClient.delete(client);
    });
  }
}
