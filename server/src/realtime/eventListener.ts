import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';
import type { Context } from '../context.ts';
import { EVENT_CHANNEL, type ServerEvent } from './events.ts';

export const LISTENER_APPLICATION_NAME = 'etal_event_listener';

const RECONNECT_DELAY_MS = 500;
const HEALTH_CHECK_INTERVAL_MS = 15_000;
const QUERY_TIMEOUT_MS = 10_000;

export interface EventSubscriber {
  handleEvent(event: ServerEvent): void;
  /** Every event from now on will be received. */
  handleListening(): void;
  /** Events are lost until the next `handleListening`. */
  handleInterruption(): void;
}

export interface EventListener {
  stop(): Promise<void>;
}

/** Listens on one connection, and rejects when it fails or `stopSignal` aborts. */
async function listenUntilFailure(
  context: Context,
  subscriber: Omit<EventSubscriber, 'handleInterruption'>,
  stopSignal: AbortSignal,
): Promise<never> {
  const client = new Client({
    connectionString: context.config.DATABASE_URL,
    application_name: LISTENER_APPLICATION_NAME,
    connectionTimeoutMillis: QUERY_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  const failure = new AbortController();
  const signal = AbortSignal.any([stopSignal, failure.signal]);
  client.on('error', (error) => failure.abort(error));
  client.on('notification', ({ payload = '' }) => {
    try {
      subscriber.handleEvent(JSON.parse(payload) as ServerEvent);
    } catch (error) {
      context.logger.error({ error }, 'event payload is invalid');
    }
  });
  try {
    await client.connect();
    await client.query(`listen ${EVENT_CHANNEL}`);
    signal.throwIfAborted();
    subscriber.handleListening();
    // A connection that the network dropped silently fails only when it is used.
    for (;;) {
      await sleep(HEALTH_CHECK_INTERVAL_MS, undefined, { signal });
      await client.query('select 1');
    }
  } catch (error) {
    throw failure.signal.reason ?? error;
  } finally {
    await client.end();
  }
}

/** Keeps one LISTEN connection open, reconnecting as needed. Resolves after the first attempt. */
export async function startEventListener(
  context: Context,
  subscriber: EventSubscriber,
): Promise<EventListener> {
  const stopController = new AbortController();
  const { signal } = stopController;
  let finishFirstAttempt: () => void;
  const firstAttempt = new Promise<void>((resolve) => (finishFirstAttempt = resolve));

  async function listenUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      const error: unknown = await listenUntilFailure(
        context,
        {
          handleEvent: (event) => subscriber.handleEvent(event),
          handleListening: () => {
            subscriber.handleListening();
            finishFirstAttempt();
          },
        },
        signal,
      ).catch((error: unknown) => error);
      if (!signal.aborted) {
        context.logger.warn({ error }, 'event listener disconnected');
        subscriber.handleInterruption();
        finishFirstAttempt();
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  const listening = listenUntilStopped();
  await firstAttempt;
  return {
    async stop() {
      stopController.abort();
      await listening;
    },
  };
}
