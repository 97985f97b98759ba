import { setImmediate } from 'node:timers/promises';
import type { MiddlewareHandler } from 'hono';

/**
 * Holds back new requests while connections wait to be accepted. Node accepts one connection in each
 * turn of the event loop, and a busy server's turns are long. Connections would otherwise wait in the
 * kernel's queue, where `shedLoad` cannot refuse them, until the app's timeout.
 */
export class AcceptQueueGate {
  private hasAcceptedInTurn = false;
  private emptyQueue: Promise<void> | undefined;

  /** The listener of the server's "connection" event. */
  readonly handleConnection = (): void => {
    this.hasAcceptedInTurn = true;
    this.emptyQueue ??= this.waitForEmptyQueue();
  };

  readonly holdRequest: MiddlewareHandler = async (_, next) => {
    if (this.emptyQueue) {
      await this.emptyQueue;
      // Each request resumes in a callback of its own, so that `shedLoad` counts the earlier ones.
      await setImmediate();
    }
    await next();
  };

  private async waitForEmptyQueue(): Promise<void> {
    await setImmediate();
    while (this.hasAcceptedInTurn) {
      this.hasAcceptedInTurn = false;
      await setImmediate();
    }
    this.emptyQueue = undefined;
  }
}
