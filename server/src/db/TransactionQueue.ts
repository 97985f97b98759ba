import PQueue from 'p-queue';
import type { Pool } from 'pg';
import { enqueueWithTimeout } from '../utils/enqueueWithTimeout.ts';

// Transactions can all be waiting for locks. The rest of the pool stays free for reads.
const MAX_TRANSACTION_SHARE = 0.7;

/** One transaction holds a row's lock and one is ready to take it. More would only hold connections. */
export const MAX_TRANSACTIONS_PER_KEY = 2;

/** Limits the transactions of one pool, in all and for each key. */
export class TransactionQueue {
  private readonly poolQueue: PQueue;
  private readonly queuesByKey = new Map<string, PQueue>();
  private readonly timeoutMs: number | undefined;

  constructor({ options }: Pool) {
    const concurrency = Math.max(1, Math.floor(options.max * MAX_TRANSACTION_SHARE));
    this.poolQueue = new PQueue({ concurrency });
    this.timeoutMs = options.connectionTimeoutMillis;
  }

  /**
   * Calls `run` once it has a slot for each of `keys`, in order, and then one of the pool. Throws a
   * 503 if that takes longer than the pool's connection timeout.
   */
  enqueue<Result>(keys: string[], run: () => Promise<Result>): Promise<Result> {
    return enqueueWithTimeout(
      this.timeoutMs,
      (start, signal) => this.acquireSlots(keys, signal, start),
      run,
    );
  }

  private acquireSlots<Result>(
    [key, ...otherKeys]: string[],
    signal: AbortSignal,
    run: () => Promise<Result>,
  ): Promise<Result> {
    return key === undefined
      ? this.poolQueue.add(run, { signal })
      : this.getKeyQueue(key).add(() => this.acquireSlots(otherKeys, signal, run), { signal });
  }

  private getKeyQueue(key: string): PQueue {
    let queue = this.queuesByKey.get(key);
    if (!queue) {
      queue = new PQueue({ concurrency: MAX_TRANSACTIONS_PER_KEY });
      queue.addEventListener('idle', () => this.queuesByKey.delete(key));
      this.queuesByKey.set(key, queue);
    }
    return queue;
  }
}
